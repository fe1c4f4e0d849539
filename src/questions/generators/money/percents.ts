import { spellEachDigit } from '../../../wording/numerals';
import {
  createNumberAnswer,
  math,
  text,
  toPercent,
  type KeypadAnswer,
  type Sentence,
  type Value,
} from '../../authoring';

export function createPercentAnswer(percent: Value): KeypadAnswer {
  return createNumberAnswer(percent, { layout: math`□%` });
}

/** English names the part taken off and Chinese the part paid: 15% off is 八五折. */
export function describeDiscount(percentOff: number): Sentence {
  const paidDigits = String(100 - percentOff).replace(/0$/, '');
  return {
    en: text`${toPercent(percentOff)} off`,
    zh: `${spellEachDigit(paidDigits, 'zh')}折`,
  };
}
