import { buildSeededQuestion } from '../../../dev/gallery/formSamples';
import { getIdentity } from '../../../src/questions/question';

const DEFAULT_POOL_SIZE = 50;
const MAX_POOL_SEED = 3000;
const MAX_STANDARD_DEVIATIONS = 4;

export function* checkPoolSize(topic, { poolSize = DEFAULT_POOL_SIZE }) {
  const identities = new Set();
  // Odd seeds share one currency, as the questions of a session do.
  for (
    let seed = 1;
    seed <= MAX_POOL_SEED && identities.size < poolSize;
    seed += 2
  ) {
    identities.add(getIdentity(buildSeededQuestion(topic, seed)));
  }
  if (identities.size < poolSize) {
    yield `expected ${poolSize} distinct questions, found ${identities.size}`;
  }
}

export function* checkChoicePositions(questions) {
  const answers = questions
    .map(({ answer }) => answer)
    .filter(({ kind }) => kind === 'choice');
  for (const position of [0, 1, 2, 3]) {
    const expected = answers.reduce(
      (total, { choices }) =>
        total + (position < choices.length ? 1 / choices.length : 0),
      0,
    );
    const actual = answers.filter(
      ({ correctIndex }) => correctIndex === position,
    ).length;
    if (
      Math.abs(actual - expected) >
      MAX_STANDARD_DEVIATIONS * Math.sqrt(expected)
    ) {
      yield `the right option is at index ${position} ${actual} times, expected about ${Math.round(expected)}`;
    }
  }
}
