import {
  applyColor,
  BOX,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  joinAsList,
  joinSentences,
  joinValues,
  listDigits,
  math,
  sumNumbers,
  text,
  toSequence,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { pickOptions } from './numberLists';

interface Params {
  minValue: number;
  maxValue: number;
}

type Divisor = 2 | 3 | 5;

function describeRule(divisor: Divisor): Sentence {
  if (divisor === 3) {
    return {
      en: text`The digits of a multiple of ${3} add up to a multiple of ${3}.`,
      zh: text`一个数各位上的数的和是${3}的倍数，这个数就是${3}的倍数。`,
    };
  }
  const greatestDigit = 10 - divisor;
  const otherDigits = joinAsList(
    createRange(0, greatestDigit - divisor, divisor),
  );
  return {
    en: text`A multiple of ${divisor} ends in ${otherDigits.en} or ${greatestDigit}.`,
    zh: text`个位上是${otherDigits.zh}或${greatestDigit}的数，都是${divisor}的倍数。`,
  };
}

function explainRule(value: number, divisor: Divisor): Step {
  if (divisor !== 3) {
    return {
      en: text`${value} ends in ${value % 10}, so it is a multiple of ${divisor}.`,
      zh: text`${value}的个位上是${value % 10}，所以它是${divisor}的倍数。`,
    };
  }
  const digits = listDigits(value);
  return {
    en: text`The digits of ${value} add up to a multiple of ${3}, so ${value} is one too.`,
    zh: text`${value}各位上的数的和是${3}的倍数，所以它是${3}的倍数。`,
    equation: math`${joinValues(digits, '+')} = ${sumNumbers(digits)}`,
  };
}

function askMultiple(random: Random, { minValue, maxValue }: Params): Problem {
  const divisor = random.pickOne([2, 3, 3, 5]);
  const candidates = createRange(minValue, maxValue);
  const [target, ...others] = pickOptions(
    random,
    candidates,
    value => value % divisor === 0,
  );
  const confusables = candidates.filter(
    value => value % 3 !== 0 && [3, 6, 9].includes(value % 10),
  );
  return {
    form: 'findMultiple',
    prompt: {
      en: text`Which number is divisible by ${divisor}?`,
      zh: text`不做除法，判断哪个数是${divisor}的倍数。`,
    },
    answer: createChoiceAnswer(target, others),
    hint: describeRule(divisor),
    steps: [describeRule(divisor), explainRule(target, divisor)],
    slips: {
      testedThreeByOneDigit:
        divisor === 3 ? random.pickOne(confusables) : undefined,
    },
  };
}

function askCommonMultiple(
  random: Random,
  { minValue, maxValue }: Params,
): Problem {
  const [first, second] = random.pickOne([
    [2, 3],
    [2, 5],
    [3, 5],
  ]);
  const listMatches = (
    isMultipleOfFirst: boolean,
    isMultipleOfSecond: boolean,
  ) =>
    createRange(minValue, maxValue).filter(
      value =>
        (value % first === 0) === isMultipleOfFirst &&
        (value % second === 0) === isMultipleOfSecond,
    );
  const target = random.pickOne(listMatches(true, true));
  return {
    form: 'findCommonMultiple',
    prompt: {
      en: text`Which number is divisible by both ${first} and ${second}?`,
      zh: text`哪个数既是${first}的倍数，又是${second}的倍数？`,
    },
    answer: createChoiceAnswer(
      target,
      random.pickMany(listMatches(false, true), 2),
    ),
    hint: joinSentences([first, second].map(describeRule)),
    steps: [explainRule(target, first), explainRule(target, second)],
    slips: { checkedOnlyOneDivisor: random.pickOne(listMatches(true, false)) },
  };
}

function askMissingDigit(random: Random): Problem {
  const knownDigits = [random.pickInteger(1, 9), random.pickInteger(0, 9)];
  const knownSum = sumNumbers(knownDigits);
  const validDigits = createRange(0, 9).filter(
    digit => (knownSum + digit) % 3 === 0,
  );
  const isGreatest = random.pickBoolean();
  const target = isGreatest
    ? Math.max(...validDigits)
    : Math.min(...validDigits);
  const confusable = isGreatest ? 9 : 3;
  const word = isGreatest
    ? { en: 'greatest', zh: '最大' }
    : { en: 'least', zh: '最小' };
  return {
    form: isGreatest ? 'greatestMissingDigit' : 'leastMissingDigit',
    prompt: {
      en: text`What is the ${word.en} digit that makes this three-digit number divisible by ${3}?`,
      zh: text`要使这个三位数是${3}的倍数，方框里${word.zh}能填几？`,
    },
    display: toSequence(
      knownDigits[0],
      ...random.shuffleItems([knownDigits[1], BOX]),
    ),
    answer: createNumberAnswer(target),
    hint: describeRule(3),
    steps: [
      {
        en: 'Add the digits you know.',
        zh: '先把已知的两个数字相加。',
        equation: math`${joinValues(knownDigits, '+')} = ${knownSum}`,
      },
      {
        en: text`These digits bring the sum to a multiple of ${3}. The ${word.en} is ${target}.`,
        zh: text`再加上这些数字，和都是${3}的倍数，其中${word.zh}的是${target}。`,
        equation: validDigits.map(
          digit =>
            math`${knownSum} + ${applyColor(digit, 'sky')} = ${knownSum + digit}`,
        ),
      },
    ],
    slips: {
      testedThreeByOneDigit: validDigits.includes(confusable)
        ? undefined
        : confusable,
      overlookedZeroDigit: target === 0 ? validDigits[1] : undefined,
    },
    hidesNumberWords: true,
  };
}

export function generateDivisibilityRules(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const forms =
    level === 'easy'
      ? [askMultiple, askMultiple, askCommonMultiple]
      : [askMultiple, askCommonMultiple, askMissingDigit];
  return random.pickOne(forms)(random, params);
}
