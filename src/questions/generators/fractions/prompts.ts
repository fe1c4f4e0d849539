import {
  joinSentences,
  type Rational,
  type Sentence,
  type Unit,
} from '../../authoring';

export const CALCULATE_PROMPT = { en: 'Calculate.', zh: '计算。' };

export const MISSING_NUMBER_PROMPT = {
  en: 'Find the missing number.',
  zh: '在方框里填上合适的数。',
};

/** Indexed by the number of decimal places. */
export const DECIMAL_PLACE_NAMES = [
  { en: 'ones', zh: '个位' },
  { en: 'tenths', zh: '十分位' },
  { en: 'hundredths', zh: '百分位' },
  { en: 'thousandths', zh: '千分位' },
];

export const PLACE: Unit = { one: 'place', other: 'places', zh: '位' };

/** One box cannot hold a mixed number, so the prompt rules it out when the result could be one. */
export function addImproperFractionNote(
  prompt: Sentence,
  { numerator, denominator }: Rational,
): Sentence {
  return denominator > 1 && Math.abs(numerator) > denominator
    ? joinSentences([
        prompt,
        { en: 'Use an improper fraction.', zh: '结果写成假分数。' },
      ])
    : prompt;
}
