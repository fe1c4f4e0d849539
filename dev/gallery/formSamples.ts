import { createRange } from '../../src/math/integers';
import { buildQuestion, type Question } from '../../src/questions/question';
import type { Topic } from '../../src/types/curriculum';

const SEARCHED_SEED_COUNT = 120;

/** The seed alone picks the level and currency, so that one number names a question. */
export function buildSeededQuestion(topic: Topic, seed: number): Question {
  return buildQuestion(topic, {
    seed,
    level: seed % 3 === 0 ? 'easy' : 'full',
    currency: seed % 2 === 0 ? 'CNY' : 'USD',
  });
}

/** The first `countPerForm` questions of each form, from `firstSeed` on. */
export function listFormSamples(
  topic: Topic,
  firstSeed: number,
  countPerForm = 1,
): Question[] {
  const samples: Question[] = [];
  for (const seed of createRange(firstSeed, firstSeed + SEARCHED_SEED_COUNT)) {
    const question = buildSeededQuestion(topic, seed);
    if (
      samples.filter(({ form }) => form === question.form).length < countPerForm
    ) {
      samples.push(question);
    }
  }
  return samples;
}
