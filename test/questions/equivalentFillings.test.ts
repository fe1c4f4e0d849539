import { buildSeededQuestion } from '../../dev/gallery/formSamples';
import { getTopic } from '../../src/curriculum/catalog';
import { toRational } from '../../src/math/values';
import { gradeResponse } from '../../src/practice/grading';
import { listIntegers } from '../solvers/search';

/** An integer or a positive decimal stays a number, so that a rewrite can calculate with it. */
function toEntry(value) {
  const { numerator, denominator } = toRational(value);
  return value.places > 0 || denominator === 1
    ? numerator / denominator
    : `${numerator}/${denominator}`;
}

/** The distinct verdicts when `rewrite` turns each several-box answer of a topic into another of equal value. */
function listVerdicts(topicId, rewrite) {
  const verdicts = listIntegers(1, 200)
    .map(seed => buildSeededQuestion(getTopic(topicId), seed))
    .filter(({ answer }) => answer.values?.length > 1)
    .map(question => {
      const values = question.answer.values.map(toEntry);
      const entries = rewrite(values, question.form).map(String);
      return gradeResponse(question, { entries }).kind;
    });
  return [...new Set(verdicts)];
}

test.each([
  ['fractions-on-number-line', 'doubled terms', ([a, b]) => [2 * a, 2 * b]],
  ['fraction-as-division', 'doubled terms', ([a, b]) => [2 * a, 2 * b]],
  ['opposites-absolute-value', 'the other order', ([a, b]) => [b, a]],
  ['square-cube-roots', 'the other order', ([a, b]) => [b, a]],
  ['estimate-roots', 'decimal notation', ([a, b]) => [`${a}.0`, `${b}.0`]],
  ['system-stories', 'fractions', ([a, b]) => [`${2 * a}/2`, `${2 * b}/2`]],
])('%s accepts %s', (topicId, _, rewrite) => {
  expect(listVerdicts(topicId, rewrite)).toEqual(['correct']);
});

test.each([
  ['mixed-numbers', 'an unreduced part', ([w, a, b]) => [w, 2 * a, 2 * b]],
  ['mixed-numbers', 'an improper part', ([w, a, b]) => [w - 1, a + b, b]],
  ['simplify-ratios', 'doubled terms', ([a, b]) => [2 * a, 2 * b]],
  ['simplify-ratios', 'a fractional term', ([a, b]) => [`${2 * a}/${b}`, 2]],
  [
    'scientific-notation',
    'a large coefficient',
    ([a, n]) => [Math.round(100 * a), n - 2],
  ],
  [
    'simplify-radicals',
    'a square left under the root',
    ([a, b], form) =>
      form === 'rationalize' ? [4 * a, 2 * b] : [1, a * a * b],
  ],
])('%s spends no try on %s', (topicId, _, rewrite) => {
  expect(listVerdicts(topicId, rewrite)).toEqual(['nudge']);
});

test('radical-operations never marks a square left under the root wrong', () => {
  const verdicts = listVerdicts('radical-operations', ([a, b], form) =>
    form === 'squareOfSum' ? [a, b] : [1, a * a * b],
  );
  expect(verdicts.sort()).toEqual(['correct', 'nudge']);
});
