import { joinSentences, type Sentence, type Unit } from '../../authoring';

export const CALCULATE_PROMPT = { en: 'Calculate.', zh: '计算。' };

export const PLACE: Unit = { one: 'place', other: 'places', zh: '位' };

/**
 * One box cannot hold a mixed number: 1 1/12 would be entered as 11/12.
 * Use this on every question of a form that can exceed 1, so that the note says nothing about the result.
 */
export function excludeMixedNumbers(prompt: Sentence): Sentence {
  return joinSentences([
    prompt,
    { en: 'Do not answer with a mixed number.', zh: '结果不要写成带分数。' },
  ]);
}
