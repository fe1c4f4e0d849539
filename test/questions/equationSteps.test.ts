import {
  explainIsolating,
  explainLinearEquation,
} from '../../src/questions/common/equationSteps';
import { getFullStep } from '../../src/questions/questionText';
import { formatLine } from '../../src/wording/plainText';

function formatSteps(steps) {
  return steps.map(step => formatLine(getFullStep(step).en, 'en'));
}

test('each step names one operation, and the last substitutes the solution', () => {
  expect(
    formatSteps(explainLinearEquation({ left: [7, -5], right: [4, 16] })),
  ).toEqual([
    'Subtract 4x from both sides. 3x − 5 = 16.',
    'Add 5 to both sides. 3x = 21.',
    'Divide both sides by 3. x = 7.',
    'Check: with x = 7, both sides equal 44. 7 × 7 − 5 = 44. 4 × 7 + 16 = 44.',
  ]);
});

test('avoidsNegatives keeps the coefficient positive', () => {
  expect(
    formatSteps(
      explainIsolating({
        left: [-1, 20],
        right: [0, 8],
        avoidsNegatives: true,
      }),
    ),
  ).toEqual([
    'Swap the two sides. 8 = 20 − x.',
    'Add x to both sides. x + 8 = 20.',
    'Subtract 8 from both sides. x = 12.',
  ]);
});

test('division by a negative coefficient reverses an inequality', () => {
  expect(
    formatSteps(explainIsolating({ left: [-2, 0], right: [0, 6], sign: '>' })),
  ).toEqual([
    'Divide both sides by −2. It is negative, so reverse the inequality sign. x < −3.',
  ]);
});
