import { algebra, decimal, exact, math } from '../../src/math/notation';
import { createRational, roundRational } from '../../src/math/rational';
import { formatLine } from '../../src/wording/plainText';

test.each([
  ['0.3', decimal`0.1 + 0.2`],
  ['5 − (−3)', math`5 - ${-3}`],
  ['(−2)^3', math`${-2}^3`],
  ['2 × (3 + 4)', math`2 × ${math`3 + 4`}`],
  ['x^2 − 4x', algebra`${1}x^2 + ${-4}x + ${0}`],
  ['−x + 3', algebra`${-1}x - ${-3}`],
  ['(x + 1)/(2x)', math`(x + 1)/(2x)`],
])('%s is written as a textbook would', (expected, expression) => {
  expect(formatLine(expression, 'en')).toBe(expected);
});

test('rounding is exact, and half goes away from zero', () => {
  expect(
    [exact`1.005`, exact`-1.005`].map(value => roundRational(value, 2)),
  ).toEqual([exact`1.01`, exact`-1.01`]);
});

test('a float cannot enter a question', () => {
  expect(() => math`${0.1 + 0.2}`).toThrow(RangeError);
});

test('a denominator cannot be zero', () => {
  expect(() => createRational(1, 0)).toThrow(RangeError);
});

test('a fractional exponent has no exact value', () => {
  expect(() => exact`4^(1/2)`).toThrow(RangeError);
});

test('a ± sign has no exact value', () => {
  expect(() => exact`±3`).toThrow(RangeError);
});
