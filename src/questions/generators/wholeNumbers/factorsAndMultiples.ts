import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  listFactors,
  math,
  text,
  toList,
  toRemainder,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { highlightInList, pickOptions, replaceWithBox } from './numberLists';

interface Params {
  maxValue: number;
}

const PAIR_HINT = {
  en: 'Find the factors in pairs, trying each divisor in turn from the smallest.',
  zh: '从小到大一个一个地试，一对一对地找因数。',
};

/** Few enough factors to list on one line, and enough to need a method. */
function pickComposite(
  random: Random,
  maxValue: number,
  maxFactorCount: number,
): number {
  return random.pickWhere(
    () => random.pickInteger(8, maxValue),
    value =>
      listFactors(value).length >= 4 &&
      listFactors(value).length <= maxFactorCount,
  );
}

function explainFactorPairs(value: number): Step {
  return {
    en: text`Find every pair that multiplies to ${value}.`,
    zh: text`找出乘积是${value}的每一对整数。`,
    equation: listFactors(value)
      .filter(factor => factor * factor <= value)
      .map(factor => math`${factor} × ${value / factor} = ${value}`),
  };
}

function explainExactDivision(dividend: number, divisor: number): Step {
  return {
    en: text`Dividing ${dividend} by ${divisor} leaves no remainder.`,
    zh: text`${dividend}除以${divisor}，商是整数，没有余数。`,
    equation: math`${dividend} ÷ ${divisor} = ${dividend / divisor}`,
  };
}

function askFactorCount(random: Random, { maxValue }: Params): Problem {
  const value = pickComposite(random, maxValue, 10);
  const factors = listFactors(value);
  return {
    form: 'countFactors',
    prompt: {
      en: text`How many factors does ${value} have?`,
      zh: text`${value}的因数一共有多少个？`,
    },
    answer: createNumberAnswer(factors.length),
    hint: PAIR_HINT,
    steps: [
      explainFactorPairs(value),
      {
        en: text`List each factor once. There are ${factors.length}.`,
        zh: text`按顺序写出来，相同的只写一次，一共${factors.length}个。`,
        equation: toList(factors),
      },
    ],
    slips: {
      forgotOneAndItself: factors.length - 2,
      countedFactorPairs: Math.ceil(factors.length / 2),
    },
  };
}

function askMissingFactor(random: Random, { maxValue }: Params): Problem {
  const value = pickComposite(random, maxValue, 6);
  const factors = listFactors(value);
  const missing = random.pickOne(factors.slice(1, -1));
  return {
    form: 'missingFactor',
    prompt: {
      en: text`Complete the list of all the factors of ${value}.`,
      zh: text`把${value}的因数补充完整。`,
    },
    display: toList(replaceWithBox(factors, missing)),
    answer: createNumberAnswer(missing, { form: 'integer' }),
    hint: PAIR_HINT,
    steps: [
      explainFactorPairs(value),
      {
        en: text`The missing factor is ${missing}.`,
        zh: text`缺少的因数是${missing}。`,
        equation: highlightInList(factors, missing),
      },
    ],
  };
}

function askFactor(random: Random, { maxValue }: Params): Problem {
  const factor = random.pickInteger(3, 9);
  const value =
    factor * random.pickInteger(3, Math.min(12, Math.floor(maxValue / factor)));
  const nonFactors = createRange(2, 13).filter(
    candidate => value % candidate !== 0,
  );
  return {
    form: 'findFactor',
    prompt: {
      en: text`Which number is a factor of ${value}?`,
      zh: text`哪个数是${value}的因数？`,
    },
    answer: createChoiceAnswer(factor, random.shuffleItems(nonFactors)),
    hint: {
      en: text`Divide ${value} by each number. A factor leaves no remainder.`,
      zh: text`用${value}分别除以这几个数，看哪个没有余数。`,
    },
    steps: [
      explainExactDivision(value, factor),
      {
        en: text`${value} makes ${factor} equal rows, so ${factor} is a factor of ${value}.`,
        zh: text`${value}个圆点正好排成${factor}行，${factor}是${value}的因数。`,
        diagram: {
          type: 'array',
          rowCount: factor,
          columnCount: value / factor,
        },
      },
    ],
    slips: { confusedFactorAndMultiple: value * 2 },
  };
}

function askMultiple(random: Random, { maxValue }: Params): Problem {
  const base = random.pickInteger(3, 9);
  const [multiple, ...others] = pickOptions(
    random,
    createRange(base + 1, maxValue),
    value => value % base === 0,
  );
  const properFactors = listFactors(base).slice(1, -1);
  return {
    form: 'findMultiple',
    prompt: {
      en: text`Which number is a multiple of ${base}?`,
      zh: text`哪个数是${base}的倍数？`,
    },
    answer: createChoiceAnswer(multiple, others),
    hint: {
      en: text`Divide each number by ${base}. A multiple leaves no remainder.`,
      zh: text`用每个数分别除以${base}，看哪个没有余数。`,
    },
    steps: [
      explainExactDivision(multiple, base),
      {
        en: text`So ${multiple} is a multiple of ${base}.`,
        zh: text`所以${multiple}是${base}的倍数。`,
      },
    ],
    slips: { confusedFactorAndMultiple: properFactors.at(-1) },
  };
}

function askGreatestMultiple(random: Random, { maxValue }: Params): Problem {
  const [base, limit] = random.pickWhere(
    () => [random.pickInteger(3, 9), random.pickInteger(20, maxValue, 10)],
    ([divisor, dividend]) => dividend % divisor !== 0,
  );
  const quotient = Math.floor(limit / base);
  return {
    form: 'greatestMultipleBelow',
    prompt: {
      en: text`What is the greatest multiple of ${base} that is less than ${limit}?`,
      zh: text`${limit}以内，${base}的倍数中最大的是多少？`,
    },
    answer: createNumberAnswer(base * quotient),
    hint: {
      en: text`How many whole times does ${base} fit into ${limit}?`,
      zh: text`想一想，${limit}里面最多有几个${base}？`,
    },
    steps: [
      {
        en: text`See how many times ${base} fits.`,
        zh: text`先看${limit}里面最多有几个${base}。`,
        equation: math`${limit} ÷ ${base} = ${toRemainder(quotient, limit % base)}`,
      },
      {
        en: 'Multiply to get that multiple.',
        zh: '再用乘法求出这个倍数。',
        equation: math`${base} × ${quotient} = ${base * quotient}`,
      },
    ],
  };
}

export function generateFactorsAndMultiples(
  random: Random,
  params: Params,
): Problem {
  return random.pickOne([
    askFactorCount,
    askMissingFactor,
    askFactor,
    askMultiple,
    askGreatestMultiple,
  ])(random, params);
}
