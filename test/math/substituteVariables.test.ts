import { math } from '../../src/math/notation';
import { substituteVariables } from '../../src/math/substituteVariables';
import { formatLine } from '../../src/wording/plainText';

test.each([
  ['writes the implied multiplication sign', '3x + 1', 4, '3 × 4 + 1'],
  ['parenthesizes a negative base', 'x^2', -2, '(−2)^2'],
  ['parenthesizes a negative value after a sign', '-x', -3, '−(−3)'],
  ['uses square brackets around parentheses', '2(5 - x)', -1, '2 × [5 − (−1)]'],
  ['leaves unbound variables unchanged', 'x + 2y', 1, '1 + 2y'],
])('substituteVariables %s', (_, notation, x, expected) => {
  expect(formatLine(substituteVariables(math`${notation}`, { x }), 'en')).toBe(
    expected,
  );
});
