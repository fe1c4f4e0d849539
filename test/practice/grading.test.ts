import { decimal, exact, math } from '../../src/math/notation';
import { Random } from '../../src/math/random';
import {
  BOX,
  createMixedNumber,
  toQuantity,
  toRemainder,
  toSequence,
} from '../../src/math/values';
import { describeResponse } from '../../src/practice/describeResponse';
import { gradeResponse } from '../../src/practice/grading';
import { applyKey } from '../../src/practice/keypadEntry';
import {
  createBoxesAnswer,
  createMoneyAnswer,
  createNumberAnswer,
  createTimeAnswer,
} from '../../src/questions/answers';
import { speakLine } from '../../src/wording/speakLine';
import { UNITS } from '../../src/wording/units';

const ANSWERS = {
  '3/8 + 3/8': createNumberAnswer(exact`3/8 + 3/8`),
  '0.1 + 0.2': createNumberAnswer(decimal`0.1 + 0.2`),
  '1/4 + 5/6': createNumberAnswer(exact`1/4 + 5/6`),
  'a third': createNumberAnswer(exact`1/3`),
  'a third to two places': createNumberAnswer(exact`1/3`, { places: 2 }),
  '1.005 to two places': createNumberAnswer(exact`1.005`, { places: 2 }),
  'simplify 6/8': createNumberAnswer(exact`6/8`, { form: 'lowestTerms' }),
  '624 ÷ 6': createNumberAnswer(104, { form: 'integer' }),
  '1/3 = □/6': createNumberAnswer(2, { layout: math`1/3 = □/6` }),
  '7/3 as a mixed number': createBoxesAnswer([2, 1, 3], {
    layout: createMixedNumber(BOX, BOX, BOX),
  }),
  '√72': createBoxesAnswer([6, 2], { layout: math`□sqrt(□)` }),
  '18 : 24': createBoxesAnswer([3, 4], { layout: math`□ : □` }),
  '23 ÷ 4': createBoxesAnswer([5, 3], { layout: toRemainder(BOX, BOX) }),
  '145 minutes': createBoxesAnswer([2, 25], {
    layout: toSequence(
      toQuantity(BOX, UNITS.hour),
      toQuantity(BOX, UNITS.minute),
    ),
  }),
  'two roots': createBoxesAnswer([-3, 4], {
    layout: math`x_1 = □, x_2 = □`,
    isAnyOrder: true,
  }),
};

function getOutcome(answer, response) {
  const verdict = gradeResponse({ answer, slips: [] }, response);
  return verdict.reason ?? verdict.kind;
}

test.each([
  ['3/8 + 3/8', '6/8', 'correct'],
  ['3/8 + 3/8', '3/4', 'correct'],
  ['3/8 + 3/8', '0.75', 'correct'],
  ['3/8 + 3/8', '.750', 'correct'],
  ['3/8 + 3/8', '6/16', 'wrong'],
  ['3/8 + 3/8', '', 'emptyBox'],
  ['3/8 + 3/8', '-', 'incompleteNumber'],
  ['3/8 + 3/8', '.', 'incompleteNumber'],
  ['3/8 + 3/8', '3/', 'incompleteNumber'],
  ['3/8 + 3/8', '1/0', 'zeroDenominator'],
  ['0.1 + 0.2', '0.3', 'correct'],
  ['1/4 + 5/6', '11/12', 'mixedNumber'],
  ['1/4 + 5/6', '17/12', 'wrong'],
  ['a third', '0.33', 'wrong'],
  ['a third to two places', '0.333', 'correct'],
  ['1.005 to two places', '1.01', 'correct'],
  ['1.005 to two places', '1.00', 'wrong'],
  ['simplify 6/8', '6/8', 'lowestTerms'],
  ['624 ÷ 6', '624/6', 'integer'],
  ['1/3 = □/6', '2/6', 'missingNumberOnly'],
  ['7/3 as a mixed number', '2 1 3', 'correct'],
  ['7/3 as a mixed number', '1 4 3', 'equivalentForm'],
  ['√72', '2 18', 'equivalentForm'],
  ['18 : 24', '6 8', 'equivalentForm'],
  ['18 : 24', '0 0', 'wrong'],
  ['23 ÷ 4', '3 5', 'wrong'],
  ['145 minutes', '1 85', 'equivalentForm'],
  ['two roots', '4 -3', 'correct'],
  ['two roots', '4 4', 'wrong'],
])('%s answered %j is %s', (name, entries, expected) => {
  expect(getOutcome(ANSWERS[name], { entries: entries.split(' ') })).toBe(
    expected,
  );
});

test('times compare modulo 12 hours', () => {
  expect(
    getOutcome(createTimeAnswer(16, 40, 5), { time: { hour: 4, minute: 40 } }),
  ).toBe('correct');
});

test('any coins with the right total are right', () => {
  expect(
    getOutcome(createMoneyAnswer(37, 'USD', [1, 5, 10, 25]), {
      pieces: Array(37).fill(1),
    }),
  ).toBe('correct');
});

test('no sequence of keys overflows grading or the wording of the response', () => {
  const random = new Random(1);
  const typeEntry = () =>
    Array.from({ length: random.pickInteger(1, 24) }, () =>
      random.pickOne([...'00123456789999./-']),
    ).reduce(applyKey, '');
  for (let trial = 0; trial < 5000; trial++) {
    const answer = random.pickOne(Object.values(ANSWERS));
    const response = { entries: answer.values.map(typeEntry) };
    if (getOutcome(answer, response) === 'wrong') {
      expect(
        speakLine(describeResponse(answer, response).en, 'en'),
      ).not.toMatch(/undefined|NaN/);
    }
  }
});
