import {
  createOperation,
  createPower,
  createSigned,
  createSuffixed,
} from './combine';
import {
  removeParentheses,
  type Expression,
  type Operator,
  type RelationSign,
} from './expression';
import { createRational } from './rational';
import { BOX, toDecimal, toWord } from './values';

/** Literal notation, or an interpolated value. */
export type Token = string | Expression;

const RELATION_SIGNS: RelationSign[] = [
  '=',
  '≠',
  '≈',
  '<',
  '>',
  '≤',
  '≥',
  '∥',
  '⊥',
  '≌',
  '∽',
  '○',
];
const SIGNS = ['+', '−', '±'] as const;
const TRIGONOMETRIC_FUNCTIONS = ['sin', 'cos', 'tan'];
const GEOMETRY_SYMBOLS = ['∠', '△', '⊙'] as const;
const OPERAND_START = /^[\w([□?…∠△⊙πΔαβθ]/;

function parseName(token: string): Expression {
  const [name, subscript] = token.split('_');
  if (/^[a-zπΔαβθ]$/.test(name)) {
    return { kind: 'variable', name, subscript };
  }
  const symbol =
    GEOMETRY_SYMBOLS.find(candidate => name.startsWith(candidate)) ?? '';
  return {
    kind: 'geometry',
    symbol,
    name: name.slice(symbol.length),
    subscript,
  };
}

function parseLiteral(token: string): Expression {
  const [whole, fraction = ''] = token.split('.');
  return toDecimal(
    createRational(Number(whole + fraction), 10 ** fraction.length),
    fraction.length,
  );
}

/** A recursive-descent parser, with one method for each precedence level from the lowest. */
export class NotationParser {
  private index = 0;

  constructor(private readonly tokens: readonly Token[]) {}

  parseAll(): Expression {
    const node = this.parseList();
    if (this.index < this.tokens.length) {
      throw this.createError();
    }
    return node;
  }

  private parseList(): Expression {
    const items = [this.parseRelation()];
    while (this.acceptToken([','])) {
      items.push(this.parseRelation());
    }
    return items.length === 1 ? items[0] : { kind: 'list', items };
  }

  private parseRelation(): Expression {
    const items = [this.parseRatio()];
    const signs: RelationSign[] = [];
    for (
      let sign = this.acceptToken(RELATION_SIGNS);
      sign;
      sign = this.acceptToken(RELATION_SIGNS)
    ) {
      signs.push(sign);
      items.push(this.parseRatio());
    }
    return signs.length === 0 ? items[0] : { kind: 'relation', signs, items };
  }

  private parseRatio(): Expression {
    return this.parseOperations([':'], () => this.parseSum());
  }

  private parseSum(): Expression {
    return this.parseOperations(SIGNS, () => this.parseProduct());
  }

  private parseProduct(): Expression {
    return this.parseOperations(['×', '÷', '·'], () => this.parseSigned());
  }

  private parseSigned(): Expression {
    const sign = this.acceptToken(SIGNS);
    return sign ? createSigned(sign, this.parseSigned()) : this.parseTerm();
  }

  /** Juxtaposition and fractions: "2x/3" is 2x over 3, and "1/2 x" is a half of x. */
  private parseTerm(): Expression {
    let node = this.parsePower();
    while (this.tokens[this.index] === '/' || this.isAtOperand()) {
      node = this.acceptToken(['/'])
        ? {
            kind: 'fraction',
            numerator: removeParentheses(node),
            denominator: removeParentheses(this.parsePower()),
          }
        : createOperation('', node, this.parsePower());
    }
    return node;
  }

  private parsePower(): Expression {
    const atom = this.parseAtom();
    const suffix = this.acceptToken(['%', '°'] as const);
    const base = suffix ? createSuffixed(suffix, atom) : atom;
    return this.acceptToken(['^'])
      ? createPower(base, removeParentheses(this.parseAtom()))
      : base;
  }

  private parseAtom(): Expression {
    if (!this.isAtOperand()) {
      throw this.createError();
    }
    const token = this.tokens[this.index++];
    if (typeof token !== 'string') {
      return token;
    }
    switch (token) {
      case '(':
      case '[':
        return this.parseGroup(token);
      case '□':
        return BOX;
      case '?':
        return toWord('?', { en: 'what', zh: '多少' });
      case '…':
        return toWord('…', { en: 'and so on', zh: '依此类推' });
      case 'sqrt':
        return {
          kind: 'root',
          degree: 2,
          operand: removeParentheses(this.parseAtom()),
        };
      case 'cbrt':
        return {
          kind: 'root',
          degree: 3,
          operand: removeParentheses(this.parseAtom()),
        };
      case 'abs':
        return {
          kind: 'group',
          bracket: '|',
          operand: removeParentheses(this.parseAtom()),
        };
      case 'arc':
        return {
          kind: 'geometry',
          symbol: 'arc',
          name: String(this.tokens[this.index++]),
        };
    }
    if (
      TRIGONOMETRIC_FUNCTIONS.includes(token) ||
      (/^[fg]$/.test(token) && this.tokens[this.index] === '(')
    ) {
      return { kind: 'call', name: token, operand: this.parsePower() };
    }
    return /^\d/.test(token) ? parseLiteral(token) : parseName(token);
  }

  private parseGroup(bracket: '(' | '['): Expression {
    const operand = this.parseList();
    if (!this.acceptToken([bracket === '(' ? ')' : ']'])) {
      throw this.createError();
    }
    return { kind: 'group', bracket, operand };
  }

  private parseOperations(
    operators: readonly Operator[],
    parseOperand: () => Expression,
  ): Expression {
    let node = parseOperand();
    for (
      let operator = this.acceptToken(operators);
      operator;
      operator = this.acceptToken(operators)
    ) {
      node = createOperation(operator, node, parseOperand());
    }
    return node;
  }

  private isAtOperand(): boolean {
    const token = this.tokens[this.index];
    return (
      token !== undefined &&
      (typeof token !== 'string' || OPERAND_START.test(token))
    );
  }

  private acceptToken<Candidate extends string>(
    candidates: readonly Candidate[],
  ): Candidate | undefined {
    const match = candidates.find(
      candidate => candidate === this.tokens[this.index],
    );
    if (match) {
      this.index++;
    }
    return match;
  }

  private createError(): SyntaxError {
    const source = this.tokens.map(token =>
      typeof token === 'string' ? token : `<${token.kind}>`,
    );
    return new SyntaxError(
      `Unexpected token at index ${this.index} of "${source.join(' ')}"`,
    );
  }
}
