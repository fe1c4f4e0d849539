import { spellEachDigit } from '../../../wording/numerals';
import {
  decimal,
  math,
  text,
  toPercent,
  type Expression,
  type Sentence,
  type Value,
} from '../../authoring';

/** 36 ÷ 80 = 0.45 = 45%. */
export function createPercentEquation(part: Value, whole: Value): Expression {
  const share = decimal`${part} ÷ ${whole}`;
  return math`${part} ÷ ${whole} = ${share} = ${decimal`${share} × 100`}%`;
}

/** English names the part taken off and Chinese the part paid: 15% off is 八五折. */
export function describeDiscount(percentOff: number): Sentence {
  const paidDigits = String(100 - percentOff).replace(/0$/, '');
  return {
    en: text`${toPercent(percentOff)} off`,
    zh: `${spellEachDigit(paidDigits, 'zh')}折`,
  };
}
