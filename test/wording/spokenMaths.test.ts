import { decimal, math } from '../../src/math/notation';
import {
  createMixedNumber,
  toMoney,
  toOrdinal,
  toQuantity,
  toTime,
} from '../../src/math/values';
import { defineNoun, OBJECTS } from '../../src/questions/props/nouns';
import { integerInChinese } from '../../src/wording/chineseNumbers';
import { integerInEnglish } from '../../src/wording/englishNumbers';
import { formatLine } from '../../src/wording/plainText';
import { speakLine } from '../../src/wording/speakLine';
import { text } from '../../src/wording/text';
import { UNITS } from '../../src/wording/units';
import { createWordLine } from '../../src/wording/wordLine';

test.each([
  [0, 'zero', '零'],
  [12, 'twelve', '十二'],
  [-45, 'negative forty-five', '负四十五'],
  [110, 'one hundred ten', '一百一十'],
  [205, 'two hundred five', '二百零五'],
  [1010, 'one thousand ten', '一千零一十'],
  [2000, 'two thousand', '两千'],
  [100010, 'one hundred thousand ten', '十万零一十'],
  [205000, 'two hundred five thousand', '二十万五千'],
  [3040006, 'three million forty thousand six', '三百零四万零六'],
  [100001000, 'one hundred million one thousand', '一亿零一千'],
])('%i is "%s" and %s', (value, english, chinese) => {
  expect([integerInEnglish(value), integerInChinese(value)]).toEqual([
    english,
    chinese,
  ]);
});

test.each([
  ['negative two thirds minus one', '负三分之二减一', math`-2/3 - 1`],
  ['five minus negative three', '五减负三', math`5 - ${-3}`],
  ['x is not equal to two', 'x 不等于二', math`x ≠ 2`],
  ['six plus what equals ten', '六加几等于十', math`6 + □ = 10`],
  ['zero point three', '零点三', decimal`0.1 + 0.2`],
  ['one fifth', '五分之一', math`1/5`],
  ['two and three fifths', '二又五分之三', createMixedNumber(2, 3, 5)],
  ['thirty percent', '百分之三十', math`30%`],
  ['two apples', '两个苹果', toQuantity(2, OBJECTS.apple)],
  ["two o'clock", '两点', toTime(2, 0)],
  ['how many meters', '几米', toQuantity(math`□`, UNITS.meter)],
  ['four thousand grams', '四千，克', toQuantity(4000, UNITS.gram)],
  ['zero comma negative two', '零逗号负二', math`(0, -2)`],
  ['second', '第二', toOrdinal(2)],
  ['one dollar five cents', '一美元五美分', toMoney(105, 'USD')],
  ['two yuan two jiao', '两元两角', toMoney(220, 'CNY')],
])('"%s" and %s come from one expression', (english, chinese, expression) => {
  expect([speakLine(expression, 'en'), speakLine(expression, 'zh')]).toEqual([
    english,
    chinese,
  ]);
});

describe.each(['en', 'zh'])('in %s', language => {
  test.each([
    ['3 × (4 + 9)', '3 × 4 + 9'],
    ['(-2)^2', '-2^2'],
    ['(x + 1)/2', 'x + 1/2'],
  ])('%s and %s sound different', (first, second) => {
    expect(speakLine(math`${first}`, language)).not.toBe(
      speakLine(math`${second}`, language),
    );
  });
});

test('Chinese says 两 for a count and 二 for a position', () => {
  expect(speakLine(text`第${2}排有${2}只`, 'zh')).toBe('第二排有两只');
});

test('a noun agrees with its count', () => {
  const box = defineNoun('box', '个', '盒子', 'boxes');
  expect([1, 4].map(count => formatLine(toQuantity(count, box), 'en'))).toEqual(
    ['1 box', '4 boxes'],
  );
});

test('a word line names each number once, up to 999,999', () => {
  expect(createWordLine(math`45 + 3/5 + 45 + 1000000`)).toBe(
    'forty-five · three fifths',
  );
});

test('a word line keeps signs and percents, and leaves out exponents', () => {
  expect(createWordLine(math`-1.5x^2 + 30%`)).toBe(
    'negative one point five · thirty percent',
  );
});

test('Chinese brackets the unit of a result', () => {
  expect(
    formatLine(math`180 + 50 = ${toQuantity(230, UNITS.minute)}`, 'zh'),
  ).toBe('180 + 50 = 230（分钟）');
});
