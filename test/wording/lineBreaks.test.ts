import { math } from '../../src/math/notation';
import { toMoney, toQuantity } from '../../src/math/values';
import { breakRuns, preventBreaksInValues } from '../../src/wording/breakRuns';
import { formatRuns } from '../../src/wording/plainText';
import { text } from '../../src/wording/text';
import { typesetLine } from '../../src/wording/typeset';
import { UNITS } from '../../src/wording/units';

test.each([
  ['Let |x = 11.', 'en', text`Let ${math`x = 11`}.`],
  ['有|12只|鸭。', 'zh', text`有${12}只鸭。`],
  [
    '是|6平方厘米|吗？',
    'zh',
    text`是${toQuantity(6, UNITS.squareCentimeter)}吗？`,
  ],
  ['付|7元5角。', 'zh', text`付${toMoney(750, 'CNY')}。`],
])('a line wraps only at the bars in %s', (expected, language, line) => {
  const chunks = breakRuns(preventBreaksInValues(typesetLine(line, language)));
  expect(chunks.map(formatRuns).join('|').replaceAll('\u2060', '')).toBe(
    expected,
  );
});
