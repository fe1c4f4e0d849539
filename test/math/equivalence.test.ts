import { haveEqualValue } from '../../src/math/equivalence';
import { math } from '../../src/math/notation';

test.each([
  ['2sqrt(18)', '6sqrt(2)'],
  ['2x(2x - 8)', '4x(x - 4)'],
  ['6 : 8', '3 : 4'],
  ['(7 ± sqrt(69))/2', '(14 ± sqrt(276))/4'],
  ['(7 ± sqrt(69))/2', '(-7 ± sqrt(69))/(-2)'],
  ['(7 ± sqrt(69))/2', '(-14 ± sqrt(276))/(-4)'],
])('%s equals %s', (left, right) => {
  expect(haveEqualValue(math`${left}`, math`${right}`)).toBe(true);
});

test.each([
  ['±3', '3'],
  ['(7 ± sqrt(69))/2', '(-7 ± sqrt(69))/2'],
  ['x_1 + x_2', '2x_1'],
  ['3 : 4', '4 : 3'],
])('%s differs from %s', (left, right) => {
  expect(haveEqualValue(math`${left}`, math`${right}`)).toBe(false);
});
