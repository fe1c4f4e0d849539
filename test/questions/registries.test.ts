import { readdirSync, readFileSync } from 'node:fs';
import { buildSeededQuestion } from '../../dev/gallery/formSamples';
import { TOPICS } from '../../src/curriculum/catalog';
import { createRange } from '../../src/math/integers';

const FAMILIES = readdirSync('src/questions/generators').filter(
  name => !name.includes('.'),
);

// In a registry, a key that two families define would hide one of them silently.
test.each([
  ['generator', family => require(`../../src/questions/generators/${family}`)],
  ['slip', family => require(`../../src/questions/slips/${family}.json`)],
])('no two families define the same %s', (_, loadFamily) => {
  const keys = FAMILIES.flatMap(family => Object.keys(loadFamily(family)));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every slip is named in the question code', () => {
  const identifiers = new Set(
    readdirSync('src/questions', { recursive: true, encoding: 'utf8' })
      .filter(path => path.endsWith('.ts'))
      .flatMap(path =>
        readFileSync(`src/questions/${path}`, 'utf8').split(/\W+/),
      ),
  );
  const slipIds = FAMILIES.flatMap(family =>
    Object.keys(require(`../../src/questions/slips/${family}.json`)),
  );
  expect(slipIds.filter(id => !identifiers.has(id))).toEqual([]);
});

test('no two families define the same diagram type', () => {
  const types = readdirSync('src/figures/diagrams')
    .filter(name => !name.includes('.'))
    .flatMap(family =>
      Object.values(require(`../../src/figures/diagrams/${family}`)).flatMap(
        Object.keys,
      ),
    );
  expect(types.filter((type, index) => types.indexOf(type) !== index)).toEqual(
    [],
  );
});

test.each([
  ['numberSense arithmetic money clock'],
  ['shapes measurement theorems'],
  ['algebra functions statistics wordProblems'],
])('at least 80%% of the topics of %s name a slip', modes => {
  const topics = TOPICS.filter(({ mode }) => modes.includes(mode));
  const topicsWithSlips = topics.filter(topic =>
    createRange(1, 50).some(
      seed => buildSeededQuestion(topic, seed).slips.length > 0,
    ),
  );
  expect(topicsWithSlips.length / topics.length).toBeGreaterThanOrEqual(0.8);
});
