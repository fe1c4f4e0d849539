import { listFormSamples } from '../../../dev/gallery/formSamples';
import { getTopic } from '../../../src/curriculum/catalog';
import { gradeResponse } from '../../../src/practice/grading';
import { evaluate } from '../../solvers/evaluate';

/** The distinct verdicts on the expected values of a form's questions after `transform`. */
function listVerdictKinds(topicId, form, transform) {
  const kinds = listFormSamples(getTopic(topicId), 1, 10)
    .filter(question => question.form === form)
    .map(question => {
      const values = question.answer.values.map(value => evaluate(value));
      const entries = transform(...values).map(String);
      return gradeResponse(question, { entries }).kind;
    });
  return [...new Set(kinds)];
}

test.each([
  ['fact-families', 'writeAddition', (a, b, sum) => [b, a, sum]],
  ['fact-families', 'writeSubtraction', (sum, a, b) => [sum, b, a]],
  ['factor-common', 'twoTerms', (k, a, b) => [-k, -a, -b]],
  ['factor-with-identities', 'perfectSquare', (a, b) => [-a, -b]],
  ['factor-trinomials', 'monic', (p, q) => [q, p]],
  ['factor-trinomials', 'commonFactorFirst', (k, p, q) => [k, q, p]],
  ['factor-trinomials', 'nonMonic', (a, p, b, q) => [-b, -q, -a, -p]],
  ['add-algebraic-fractions', 'monomialDenominators', (a, b) => [2 * a, 2 * b]],
  ['quadratic-formula', 'radicalRoots', (p, q, r) => [-p, q, -r]],
  ['quadratic-formula', 'radicalRoots', (p, q, r) => [-2 * p, 4 * q, -2 * r]],
])('%s %s accepts an equivalent filling', (topicId, form, transform) => {
  expect(listVerdictKinds(topicId, form, transform)).toEqual(['correct']);
});

test.each([
  ['factor-common', 'twoTerms', (k, a, b) => [1, k * a, k * b]],
  [
    'algebraic-fractions',
    'simplifyMonomials',
    (a, m, b, n) => [2 * a, m, 2 * b, n],
  ],
])('%s %s nudges an unsimplified filling', (topicId, form, transform) => {
  expect(listVerdictKinds(topicId, form, transform)).toEqual(['nudge']);
});
