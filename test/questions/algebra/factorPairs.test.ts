import { math } from '../../../src/math/notation';
import { gradeResponse } from '../../../src/practice/grading';
import { createFactorsAnswer } from '../../../src/questions/generators/algebra/factorPairs';

const answer = createFactorsAnswer([2, 1], [3, -4], math`(□x + □)(□x + □)`);

test.each([
  ['the shown order', ['2', '1', '3', '-4'], 'correct'],
  ['the other order', ['3', '-4', '2', '1'], 'correct'],
  ['both factors negated', ['-2', '-1', '-3', '4'], 'correct'],
  ['an equal product with fractions', ['1', '1/2', '6', '-8'], 'nudge'],
  ['swapped constants', ['2', '-4', '3', '1'], 'wrong'],
])(
  '(2x + 1)(3x − 4) entered as %s, %j, is graded %s',
  (_, entries, expected) => {
    expect(gradeResponse({ answer, slips: [] }, { entries }).kind).toBe(
      expected,
    );
  },
);
