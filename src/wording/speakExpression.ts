import {
  isNumeral,
  readWholeNumber,
  type Expression,
  type ExpressionOf,
} from '../math/expression';
import type { Language } from '../types/language';
import { integerInChinese } from './chineseNumbers';
import {
  integerInEnglish,
  spellEnglishFraction,
  spellEnglishOrdinal,
} from './englishNumbers';
import { expandMoney } from './money';
import { formatDigits, spellDecimal, spellEachDigit } from './numerals';
import {
  SPOKEN_FUNCTIONS,
  SPOKEN_GEOMETRY,
  SPOKEN_SIGNS,
  SPOKEN_SYMBOLS,
} from './spokenSymbols';
import { getChineseUnitName, getEnglishUnitName } from './units';

const SPOKEN_BRACKETS = {
  '(': {
    en: ['open parenthesis', 'close parenthesis'],
    zh: ['左括号', '右括号'],
  },
  '[': { en: ['open bracket', 'close bracket'], zh: ['左中括号', '右中括号'] },
};
const NAMED_POWERS: Partial<Record<number, Record<Language, string>>> = {
  2: { en: 'squared', zh: '的平方' },
  3: { en: 'cubed', zh: '的立方' },
};

function speakInBrackets(
  node: Expression,
  language: Language,
  bracket: '(' | '[' = '(',
): string {
  const [opening, closing] = SPOKEN_BRACKETS[bracket][language];
  return `${opening} ${speakExpression(node, language)} ${closing}`;
}

/** A fraction bar or radical groups its content visually; speech needs brackets for that. */
function speakEnclosed(node: Expression, language: Language): string {
  return node.kind === 'operation' && node.operator !== ''
    ? speakInBrackets(node, language)
    : speakExpression(node, language);
}

function speakFraction(
  { numerator, denominator }: ExpressionOf<'fraction'>,
  language: Language,
): string {
  if (language === 'zh') {
    return `${speakEnclosed(denominator, language)} 分之 ${speakEnclosed(numerator, language)}`;
  }
  const numeratorValue = readWholeNumber(numerator);
  const denominatorValue = readWholeNumber(denominator);
  return numeratorValue !== null && denominatorValue !== null
    ? spellEnglishFraction(numeratorValue, denominatorValue)
    : `${speakEnclosed(numerator, language)} over ${speakEnclosed(denominator, language)}`;
}

function speakGroup(
  { bracket, operand }: ExpressionOf<'group'>,
  language: Language,
): string {
  if (bracket === '|') {
    const content = speakEnclosed(operand, language);
    return language === 'zh'
      ? `${content} 的绝对值`
      : `the absolute value of ${content}`;
  }
  if (operand.kind === 'list') {
    return operand.items
      .map(item => speakExpression(item, language))
      .join(language === 'zh' ? '逗号' : ' comma ');
  }
  return isNumeral(operand)
    ? speakExpression(operand, language)
    : speakInBrackets(operand, language, bracket);
}

function speakPower(
  { base, exponent }: ExpressionOf<'power'>,
  language: Language,
): string {
  // (−2)² and −2² differ, so a base's brackets are always spoken.
  const baseWords =
    base.kind === 'group' && base.bracket !== '|'
      ? speakInBrackets(base.operand, language, base.bracket)
      : speakExpression(base, language);
  const namedPower = NAMED_POWERS[readWholeNumber(exponent) ?? 0];
  if (namedPower) {
    return `${baseWords} ${namedPower[language]}`;
  }
  const exponentWords = speakEnclosed(exponent, language);
  return language === 'zh'
    ? `${baseWords} 的 ${exponentWords} 次方`
    : `${baseWords} to the power of ${exponentWords}`;
}

/** "Negative seven squared" would be heard as (−7)², so −7² and −|7| are spoken as opposites. */
function speakSigned(
  { sign, operand }: ExpressionOf<'signed'>,
  language: Language,
): string {
  const words = speakExpression(operand, language);
  const isAmbiguous =
    (operand.kind === 'power' && operand.base.kind === 'number') ||
    (operand.kind === 'group' && operand.bracket === '|');
  if (sign === '−' && isAmbiguous) {
    return language === 'zh' ? `${words} 的相反数` : `the opposite of ${words}`;
  }
  return `${SPOKEN_SIGNS[sign][language]} ${words}`;
}

function speakRoot(
  { degree, operand }: ExpressionOf<'root'>,
  language: Language,
): string {
  const prefix =
    degree === 2
      ? { en: 'the square root of', zh: '根号' }
      : { en: 'the cube root of', zh: '三次根号' };
  return `${prefix[language]} ${speakEnclosed(operand, language)}`;
}

function speakOperation(
  { operator, left, right }: ExpressionOf<'operation'>,
  language: Language,
): string {
  const isBracketedFactor =
    right.kind === 'group' && right.operand.kind !== 'list';
  const needsTimes =
    operator === '' &&
    (isBracketedFactor || (right.kind === 'root' && language === 'en'));
  const operatorWords = SPOKEN_SYMBOLS[needsTimes ? '×' : operator][language];
  return `${speakExpression(left, language)} ${operatorWords} ${speakExpression(right, language)}`;
}

function speakCall(
  { name, operand }: ExpressionOf<'call'>,
  language: Language,
): string {
  const argument = speakEnclosed(
    operand.kind === 'group' ? operand.operand : operand,
    language,
  );
  const functionName = SPOKEN_FUNCTIONS[name];
  if (language === 'en') {
    return `${functionName?.en ?? name} of ${argument}`;
  }
  return functionName
    ? `${argument} 的${functionName.zh}`
    : `${name} ${argument}`;
}

function speakSuffixed(
  { symbol, operand }: ExpressionOf<'suffix'>,
  language: Language,
): string {
  const amount = speakExpression(operand, language);
  if (symbol === '%') {
    return language === 'zh' ? `百分之 ${amount}` : `${amount} percent`;
  }
  const englishUnit = readWholeNumber(operand) === 1 ? 'degree' : 'degrees';
  return `${amount} ${language === 'zh' ? '度' : englishUnit}`;
}

function speakQuantity(
  { operand, unit }: ExpressionOf<'quantity'>,
  language: Language,
): string {
  const amount = speakExpression(operand, language);
  if (language === 'en') {
    return `${amount === 'what' ? 'how many' : amount} ${getEnglishUnitName(operand, unit)}`;
  }
  // Without a pause, 4000克 sounds like 4千克.
  const pause = amount.endsWith('千') && /^[克米]$/.test(unit.zh) ? '，' : ' ';
  return (amount === '二' ? '两' : amount) + pause + getChineseUnitName(unit);
}

function speakTime(
  { hour, minute }: ExpressionOf<'time'>,
  language: Language,
): string {
  if (language === 'zh') {
    const hourWords = `${hour === 2 ? '两' : integerInChinese(hour)}点`;
    return minute === 0
      ? hourWords
      : `${hourWords}${minute < 10 ? '零' : ''}${integerInChinese(minute)}分`;
  }
  if (minute === 0) {
    return `${integerInEnglish(hour)} ${hour > 12 || hour === 0 ? 'hundred' : "o'clock"}`;
  }
  return `${integerInEnglish(hour)} ${minute < 10 ? 'oh ' : ''}${integerInEnglish(minute)}`;
}

/** Letters one at a time, with numbers and primes as words. */
function speakName(
  name: string,
  subscript: string | undefined,
  language: Language,
): string {
  return [...name, subscript ?? '']
    .join(' ')
    .replace(/\d+/g, digits => spellDecimal(digits, language))
    .replace(/′/g, language === 'zh' ? '撇' : 'prime')
    .replace('π', language === 'zh' ? '派' : 'pi')
    .replace('Δ', language === 'zh' ? '德尔塔' : 'delta')
    .replace('α', language === 'zh' ? '阿尔法' : 'alpha')
    .replace('β', language === 'zh' ? '贝塔' : 'beta')
    .replace('θ', language === 'zh' ? '西塔' : 'theta');
}

/** The words for `node`, loosely spaced; `speakLine` normalizes the spacing. */
export function speakExpression(node: Expression, language: Language): string {
  const speakChild = (child: Expression) => speakExpression(child, language);
  const isChinese = language === 'zh';
  switch (node.kind) {
    case 'number':
      return spellDecimal(formatDigits(node), language);
    case 'fraction':
      return speakFraction(node, language);
    case 'mixed':
      return `${speakChild(node.whole)} ${isChinese ? '又' : 'and'} ${speakChild(node.fraction)}`;
    case 'repeating': {
      const digits = spellDecimal(node.prefix + node.cycle, language);
      const cycle = spellEachDigit(node.cycle, language);
      return isChinese
        ? `${digits}，${cycle}循环`
        : `${digits}, with ${cycle} repeating`;
    }
    case 'variable':
      return speakName(node.name, node.subscript, language);
    case 'geometry':
      return `${SPOKEN_GEOMETRY[node.symbol][language]} ${speakName(node.name, node.subscript, language)}`;
    case 'signed':
      return speakSigned(node, language);
    case 'operation':
      return speakOperation(node, language);
    case 'power':
      return speakPower(node, language);
    case 'root':
      return speakRoot(node, language);
    case 'group':
      return speakGroup(node, language);
    case 'suffix':
      return speakSuffixed(node, language);
    case 'call':
      return speakCall(node, language);
    case 'relation':
      return node.items
        .map(speakChild)
        .reduce(
          (words, item, index) =>
            `${words} ${SPOKEN_SYMBOLS[node.signs[index - 1]][language]} ${item}`,
        );
    case 'list':
      return node.items.map(speakChild).join(isChinese ? '，' : ', ');
    case 'system':
      return node.items.map(speakChild).join(isChinese ? '，' : ', and ');
    case 'sequence':
      return node.items.map(speakChild).join(' ');
    case 'remainder':
      return `${speakChild(node.quotient)} ${isChinese ? '余' : 'remainder'} ${speakChild(node.remainder)}`;
    case 'quantity':
      return speakQuantity(node, language);
    case 'money':
      return speakChild(expandMoney(node, language));
    case 'time':
      return speakTime(node, language);
    case 'ordinal':
      return isChinese
        ? `第${integerInChinese(node.position)}`
        : spellEnglishOrdinal(node.position);
    case 'word':
      return (node.spoken ?? node.written)[language];
    case 'box':
      return isChinese ? '几' : 'what';
  }
}
