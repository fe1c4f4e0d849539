import type {
  Expression,
  ExpressionOf,
  Operator,
  RelationSign,
} from '../math/expression';
import { toWord } from '../math/values';
import type { Bilingual } from '../types/language';

export const SPOKEN_SYMBOLS: Record<Operator | RelationSign, Bilingual> = {
  '': { en: '', zh: '' },
  '+': { en: 'plus', zh: '加' },
  '−': { en: 'minus', zh: '减' },
  '±': { en: 'plus or minus', zh: '加减' },
  '×': { en: 'times', zh: '乘' },
  '·': { en: 'times', zh: '乘' },
  '÷': { en: 'divided by', zh: '除以' },
  ':': { en: 'to', zh: '比' },
  '=': { en: 'equals', zh: '等于' },
  '≠': { en: 'is not equal to', zh: '不等于' },
  '≈': { en: 'is about', zh: '约等于' },
  '<': { en: 'is less than', zh: '小于' },
  '>': { en: 'is greater than', zh: '大于' },
  '≤': { en: 'is less than or equal to', zh: '小于或等于' },
  '≥': { en: 'is greater than or equal to', zh: '大于或等于' },
  '∥': { en: 'is parallel to', zh: '平行于' },
  '⊥': { en: 'is perpendicular to', zh: '垂直于' },
  '≌': { en: 'is congruent to', zh: '全等于' },
  '∽': { en: 'is similar to', zh: '相似于' },
  '○': { en: 'compared with', zh: '和' },
};

export const SPOKEN_SIGNS: Record<ExpressionOf<'signed'>['sign'], Bilingual> = {
  '+': { en: 'positive', zh: '正' },
  '−': { en: 'negative', zh: '负' },
  '±': { en: 'plus or minus', zh: '正负' },
};

export const SPOKEN_GEOMETRY: Record<
  ExpressionOf<'geometry'>['symbol'],
  Bilingual
> = {
  '': { en: '', zh: '' },
  '∠': { en: 'angle', zh: '角' },
  '△': { en: 'triangle', zh: '三角形' },
  '⊙': { en: 'circle', zh: '圆' },
  arc: { en: 'arc', zh: '弧' },
};

export const SPOKEN_FUNCTIONS: Partial<Record<string, Bilingual>> = {
  sin: { en: 'sine', zh: '正弦' },
  cos: { en: 'cosine', zh: '余弦' },
  tan: { en: 'tangent', zh: '正切' },
};

/** A sign on its own, as an answer option or in a sentence. */
export function toSymbol(symbol: Operator | RelationSign): Expression {
  const { en, zh } = SPOKEN_SYMBOLS[symbol];
  return toWord(symbol, { en: en.replace(/^is /, ''), zh });
}
