import { math } from '../../src/math/notation';
import { toMoney, toQuantity, toWord } from '../../src/math/values';
import { breakRuns } from '../../src/wording/breakRuns';
import { preventBreaks } from '../../src/wording/preventBreaks';
import { formatRuns } from '../../src/wording/plainText';
import { text } from '../../src/wording/text';
import { typesetLine } from '../../src/wording/typeset';
import { UNITS } from '../../src/wording/units';

test.each([
  ['Let |x = 11.', 'en', text`Let ${math`x = 11`}.`],
  ['有|12只|小鸭。', 'zh', text`有${12}只小鸭。`],
  ['不低|于|80分|的|有|多少人？', 'zh', text`不低于${80}分的有多少人？`],
  ['先|通分。', 'zh', text`先通分。`],
  [
    '给|小明|两|本书。',
    'zh',
    text`给${toWord({ en: 'Ming', zh: '小明' })}两本书。`,
  ],
  ['到|12月2日|为止。', 'zh', text`到${12}月${2}日为止。`],
  [
    '长|3/4米|的绳。',
    'zh',
    text`长${toQuantity(math`3/4`, UNITS.meter)}的绳。`,
  ],
  ['8 × 25 |= 40 × 5', 'en', math`8 × 25 = 40 × 5`],
  [
    '是|6平方厘米|对吗？',
    'zh',
    text`是${toQuantity(6, UNITS.squareCentimeter)}对吗？`,
  ],
  ['付|7元5角。', 'zh', text`付${toMoney(750, 'CNY')}。`],
])('a line wraps only at the bars in %s', (expected, language, line) => {
  const chunks = breakRuns(preventBreaks(typesetLine(line, language)));
  expect(chunks.map(formatRuns).join('|').replaceAll('\u2060', '')).toBe(
    expected,
  );
});

test('a glossary term keeps its exact text', () => {
  const term = {
    kind: 'text',
    text: '三角形',
    isProse: true,
    termId: 'triangle',
  };
  expect(preventBreaks([term])).toEqual([term]);
});
