// The second solvers read English. These tests solve from the Chinese text where its notation differs.
import { getTopic } from '../../src/curriculum/catalog';
import { buildQuestion } from '../../src/questions/question';
import {
  describeAnswer,
  getFullPrompt,
} from '../../src/questions/questionText';
import { formatLine } from '../../src/wording/plainText';
import { listIntegers } from '../solvers/search';
import { listAnswerNumbers } from '../topics/checks/answerNumbers';

const SEED_COUNT = 200;
const DIGITS = '零一二三四五六七八九';
const SCALES = { 亿: 1e8, 万: 1e4, 千: 1000, 百: 100, 十: 10 };

/** Parses a number name (三十万零四) or a counting unit (十万). */
function parseNumberName(name) {
  const scale = Object.keys(SCALES).find(character => name.includes(character));
  if (!scale) {
    return DIGITS.indexOf(name.at(-1) ?? '零');
  }
  const [count, rest] = name.split(scale);
  return parseNumberName(count || '一') * SCALES[scale] + parseNumberName(rest);
}

/** 八折 is 0.8 and 八五折 is 0.85. */
function parseFractionPaid(name) {
  return Number(`0.${[...name].map(digit => DIGITS.indexOf(digit)).join('')}`);
}

function listQuestions(topicId, form, currency = 'CNY') {
  return listIntegers(1, SEED_COUNT)
    .map(seed =>
      buildQuestion(getTopic(topicId), {
        seed,
        level: seed % 2 ? 'easy' : 'full',
        currency,
      }),
    )
    .filter(question => question.form === form);
}

function matchPrompt(question, pattern) {
  return formatLine(getFullPrompt(question).zh, 'zh').match(pattern).slice(1);
}

function expectAnswer({ answer }, expected) {
  expect(listAnswerNumbers(answer)[0]).toBeCloseTo(expected, 6);
}

beforeEach(() => expect.hasAssertions());

test('a number written in words with 万 and 亿 is the answer in digits', () => {
  for (const question of listQuestions(
    'read-write-large-numbers',
    'wordsToDigits',
  )) {
    const [name] = matchPrompt(question, /(.+)写作/);
    expectAnswer(question, parseNumberName(name));
  }
});

test('the right reading of a large number names the displayed digits', () => {
  for (const question of listQuestions(
    'read-write-large-numbers',
    'digitsToWords',
  )) {
    const [digits] = matchPrompt(question, /(\d+)/);
    const name = formatLine(describeAnswer(question).zh, 'zh');
    expect(parseNumberName(name)).toBe(Number(digits));
  }
});

test('the ratio of two counting units is the answer', () => {
  for (const question of listQuestions('large-place-value', 'unitsInUnit')) {
    const [total, unit] = matchPrompt(question, /(.+)里面有多少个(.+)？/);
    expectAnswer(question, parseNumberName(total) / parseNumberName(unit));
  }
});

test('the digit in the named place is the answer', () => {
  for (const question of listQuestions('large-place-value', 'digitInPlace')) {
    const [unit, value] = matchPrompt(question, /这个数(.+)位上\D+(\d+)/);
    expectAnswer(question, Math.floor(value / parseNumberName(unit)) % 10);
  }
});

test('a number rounded to 万 or 亿 is answered as a count of that unit', () => {
  for (const question of listQuestions(
    'round-large-numbers',
    'roundToUnitCount',
  )) {
    const [value, unit] = matchPrompt(question, /(\d+).+约是多少(.)/);
    expectAnswer(question, Math.round(value / parseNumberName(unit)));
  }
});

describe.each(['CNY', 'USD'])('a discount in 折 on a price in %s', currency => {
  test.each([
    ['findSalePrice', (price, paid) => price * paid],
    ['findSaving', (price, paid) => price * (1 - paid)],
    ['findOriginalPrice', (price, paid) => price / paid],
  ])('gives the answer of %s', (form, solve) => {
    for (const question of listQuestions('discounts', form, currency)) {
      const [price] = matchPrompt(question, /([\d.]+)美?元/);
      const [discount] = matchPrompt(question, /打(.+)折/);
      expectAnswer(question, solve(price, parseFractionPaid(discount)));
    }
  });

  test('gives the cost before a markup', () => {
    for (const question of listQuestions(
      'profit-and-loss',
      'findCostBeforeMarkup',
      currency,
    )) {
      const [markup, discount, profit] = matchPrompt(
        question,
        /提高(\d+)%.+打(.+)折.+获利([\d.]+)/,
      );
      const margin = (1 + markup / 100) * parseFractionPaid(discount) - 1;
      expectAnswer(question, profit / margin);
    }
  });
});
