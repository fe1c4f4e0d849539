import type {
  Expression,
  ExpressionOf,
  RelationSign,
} from '../math/expression';
import type { ChalkColor } from '../types/chalk';
import type { Language } from '../types/language';
import { spellEnglishOrdinal } from './englishNumbers';
import { expandMoney, formatWithCurrencySign } from './money';
import { formatDigits, groupDigits } from './numerals';
import { listParts, type Line } from './text';
import {
  bracketResultUnit,
  getChineseUnitName,
  getEnglishUnitName,
} from './units';

type RunContent =
  | {
      kind: 'text';
      text: string;
      isVariable?: boolean;
      isProse?: boolean;
      /** Prose that fills a hole, such as a name. */
      isWord?: boolean;
      termId?: string;
    }
  | {
      kind: 'fraction';
      numerator: Run[];
      denominator: Run[];
      isMixed?: boolean;
    }
  | { kind: 'superscript' | 'subscript'; content: Run[] }
  | { kind: 'root'; degree: 2 | 3; content: Run[] }
  | { kind: 'accent'; mark: 'bar' | 'dots' | 'arc' | 'tilde'; text: string }
  | { kind: 'tallBracket'; text: '(' | ')' | '[' | ']' | '|' }
  | { kind: 'system'; rows: Run[][] }
  | { kind: 'box'; index: number };

/** One piece of a typeset line. The screen and the plain-text formatter both render runs. */
export type Run = RunContent & { color?: ChalkColor };

export type RunOf<Kind extends Run['kind']> = Run & { kind: Kind };

interface TypesetOptions {
  /** Figures write "5 cm" in both languages, where Chinese prose writes 5厘米. */
  usesUnitSymbols?: boolean;
}

interface Context extends TypesetOptions {
  language: Language;
  boxCount: number;
}

export const NO_BREAK_SPACE = '\u00a0';

const CLOSING_BRACKETS = { '(': ')', '[': ']', '|': '|' } as const;
const ENGLISH_RELATION_SIGNS: Partial<Record<RelationSign, Run>> = {
  // No bundled font has ≅.
  '≌': { kind: 'accent', mark: 'tilde', text: '=' },
  '∽': { kind: 'text', text: '~' },
};

function createText(text: string): Run {
  return { kind: 'text', text };
}

/** I takes the maths font too, because the chalk I looks like a 1. */
function createLetter(text: string): RunOf<'text'> {
  return { kind: 'text', text, isVariable: /^[a-zαβθI]$/.test(text) };
}

function createSubscript(subscript: string | undefined): Run[] {
  return subscript
    ? [{ kind: 'subscript', content: [createLetter(subscript)] }]
    : [];
}

function formatTime(
  { hour, minute, isDigital }: ExpressionOf<'time'>,
  language: Language,
): string {
  if (isDigital || language === 'en') {
    return `${hour}:${String(minute).padStart(2, '0')}`;
  }
  return minute === 0 ? `${hour}时` : `${hour}时${minute}分`;
}

/** 米每秒 is how 米/秒 is read. */
function writeRateWithSlash(unitName: string): string {
  return unitName.replace('每', '/');
}

function formatUnit(
  { operand, unit, isUnitBracketed }: ExpressionOf<'quantity'>,
  context: Context,
): string {
  if (isUnitBracketed) {
    return `（${writeRateWithSlash(unit.measureWord ?? unit.zh)}）`;
  }
  if (unit.symbol && (context.language === 'en' || context.usesUnitSymbols)) {
    return NO_BREAK_SPACE + unit.symbol;
  }
  return context.language === 'en'
    ? NO_BREAK_SPACE + getEnglishUnitName(operand, unit)
    : writeRateWithSlash(getChineseUnitName(unit));
}

function typesetRelationSign(sign: RelationSign, language: Language): Run[] {
  const signRun =
    (language === 'en' && ENGLISH_RELATION_SIGNS[sign]) || createText(sign);
  return [createText(' '), signRun, createText(NO_BREAK_SPACE)];
}

function encloseInBrackets(
  bracket: ExpressionOf<'group'>['bracket'],
  content: Run[],
): Run[] {
  const kind = content.some(run => run.kind === 'fraction')
    ? 'tallBracket'
    : 'text';
  return [
    { kind, text: bracket },
    ...content,
    { kind, text: CLOSING_BRACKETS[bracket] },
  ];
}

function typesetContent(node: Expression, context: Context): Run[] {
  const { language } = context;
  const typesetChild = (child: Expression) => typesetNode(child, context);
  const joinChildren = (
    children: Expression[],
    getSeparator: (index: number) => string,
  ) =>
    children.flatMap((child, index) =>
      index === 0
        ? typesetChild(child)
        : [createText(getSeparator(index - 1)), ...typesetChild(child)],
    );

  switch (node.kind) {
    case 'number':
      return [createText(groupDigits(formatDigits(node), language))];
    case 'fraction':
      return [
        {
          kind: 'fraction',
          numerator: typesetChild(node.numerator),
          denominator: typesetChild(node.denominator),
        },
      ];
    case 'mixed':
      return [
        ...typesetChild(node.whole),
        ...typesetChild(node.fraction).map(run => ({ ...run, isMixed: true })),
      ];
    case 'repeating':
      return [
        createText(node.prefix),
        {
          kind: 'accent',
          mark: language === 'zh' ? 'dots' : 'bar',
          text: node.cycle,
        },
      ];
    case 'variable':
      return [createLetter(node.name), ...createSubscript(node.subscript)];
    case 'geometry':
      return node.symbol === 'arc'
        ? [{ kind: 'accent', mark: 'arc', text: node.name }]
        : [
            createLetter(node.symbol + node.name),
            ...createSubscript(node.subscript),
          ];
    case 'signed':
      return [createText(node.sign), ...typesetChild(node.operand)];
    case 'operation':
      // The ordinary space comes first, so that a long line breaks before an operator.
      return joinChildren(
        [node.left, node.right],
        () => node.operator && ` ${node.operator}${NO_BREAK_SPACE}`,
      );
    case 'power':
      return [
        ...typesetChild(node.base),
        { kind: 'superscript', content: typesetChild(node.exponent) },
      ];
    case 'root':
      return [
        {
          kind: 'root',
          degree: node.degree,
          content: typesetChild(node.operand),
        },
      ];
    case 'group':
      return encloseInBrackets(node.bracket, typesetChild(node.operand));
    case 'suffix':
      return [...typesetChild(node.operand), createText(node.symbol)];
    case 'call':
      return [
        createLetter(node.name),
        createText(node.operand.kind === 'group' ? '' : NO_BREAK_SPACE),
        ...typesetChild(node.operand),
      ];
    case 'relation':
      return node.items.flatMap((item, index) => [
        ...(index === 0
          ? []
          : typesetRelationSign(node.signs[index - 1], language)),
        ...typesetChild(
          language === 'zh' && index === node.signs.length
            ? bracketResultUnit(node.items)
            : item,
        ),
      ]);
    case 'list':
      return joinChildren(node.items, () =>
        node.items.length === 2 ? `,${NO_BREAK_SPACE}` : ', ',
      );
    case 'sequence':
      return joinChildren(node.items, () =>
        language === 'en' ||
        (context.usesUnitSymbols &&
          node.items.some(item => item.kind !== 'quantity' || item.unit.symbol))
          ? ' '
          : '',
      );
    case 'system':
      return [{ kind: 'system', rows: node.items.map(typesetChild) }];
    case 'remainder':
      return joinChildren([node.quotient, node.remainder], () =>
        language === 'zh' ? '……' : `${NO_BREAK_SPACE}R${NO_BREAK_SPACE}`,
      );
    case 'quantity':
      return [
        ...typesetChild(node.operand),
        createText(formatUnit(node, context)),
      ];
    case 'money': {
      const signedText = formatWithCurrencySign(node, language);
      return signedText
        ? [createText(signedText)]
        : typesetChild(expandMoney(node, language));
    }
    case 'time':
      return [createText(formatTime(node, language))];
    case 'ordinal':
      return [
        createText(
          language === 'zh'
            ? `第${node.position}`
            : node.position + spellEnglishOrdinal(node.position).slice(-2),
        ),
      ];
    case 'word':
      return [
        {
          ...createLetter(node.written[language]),
          isProse: !/^[a-z]$/.test(node.written[language]),
          isWord: true,
        },
      ];
    case 'box':
      return [{ kind: 'box', index: context.boxCount++ }];
  }
}

function typesetNode(node: Expression, context: Context): Run[] {
  const runs = typesetContent(node, context).filter(
    run => run.kind !== 'text' || run.text !== '',
  );
  return node.color ? runs.map(run => ({ color: node.color, ...run })) : runs;
}

export function typesetLine(
  line: Line | Expression,
  language: Language,
  options: TypesetOptions = {},
): Run[] {
  const context = { ...options, language, boxCount: 0 };
  return listParts(line).flatMap<Run>(part =>
    typeof part === 'string'
      ? { kind: 'text', text: part, isProse: true }
      : typesetNode(part, context),
  );
}

/** Text runs wrap natively in one text node; stacked maths needs a view for each run. */
export function areTextRuns(runs: readonly Run[]): runs is RunOf<'text'>[] {
  return runs.every(run => run.kind === 'text');
}
