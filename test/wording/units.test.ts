import { math } from '../../src/math/notation';
import { toMoney, toQuantity } from '../../src/math/values';
import { formatLine } from '../../src/wording/plainText';
import { speakLine } from '../../src/wording/speakLine';

test('Chinese brackets the unit of money after a calculation with bare numbers', () => {
  expect(formatLine(math`40 × 23 = ${toMoney(92000, 'CNY')}`, 'zh')).toBe(
    '40 × 23 = 920（元）',
  );
});

test('a Chinese rate is written with a slash and read with 每', () => {
  const speed = toQuantity(5, { one: '', other: '', zh: '米每秒' });
  expect([formatLine(speed, 'zh'), speakLine(speed, 'zh')]).toEqual([
    '5米/秒',
    '五米每秒',
  ]);
});
