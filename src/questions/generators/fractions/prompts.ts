import {
  joinSentences,
  type Rational,
  type Sentence,
  type Unit,
} from '../../authoring';

export const CALCULATE_PROMPT = { en: 'Calculate.', zh: '计算。' };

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
