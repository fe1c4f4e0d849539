import { text, type Sentence } from '../authoring';

/** The clause that says which way `nextDigit` rounds a number. */
export function describeRoundingRule(nextDigit: number): Sentence {
  return nextDigit >= 5
    ? { en: text`${5} or more, so round up`, zh: text`满${5}，向前一位进${1}` }
    : { en: text`less than ${5}, so round down`, zh: text`小于${5}，舍去` };
}
