import {
  createBoxesAnswer,
  createNumberAnswer,
  createRange,
  exact,
  findGcd,
  math,
  pickForLevel,
  toFloat,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { equateToValue } from '../../common/fractions/calculations';
import { CALCULATE_PROMPT } from '../../common/fractions/prompts';
import {
  createRadicalAnswer,
  simplifyRadical,
  SQUARE_FREE_RADICANDS,
  writeRadical,
  writeSimplification,
} from './radicals';

interface Params {
  maxCoefficient: number;
}

const PROMPT = {
  en: 'Calculate. Use simplest radical form.',
  zh: '计算，结果化成最简二次根式。',
};

function askLikeRadicals(random: Random, { maxCoefficient }: Params): Problem {
  const radicand = random.pickOne([2, 3, 5]);
  const [first, second] = random.pickMany(createRange(1, maxCoefficient), 2);
  const operator = first - second >= 2 ? '-' : '+';
  const values = [first, second].map(
    coefficient => coefficient ** 2 * radicand,
  );
  const [left, right] = [first, second].map(coefficient =>
    writeRadical({ coefficient, radicand }),
  );
  const result = {
    coefficient: toFloat(exact`${first} ${operator} ${second}`),
    radicand,
  };
  const mergedRoot = simplifyRadical(
    toFloat(exact`${values[0]} ${operator} ${values[1]}`),
  );
  return {
    form: operator === '+' ? 'add' : 'subtract',
    prompt: PROMPT,
    display: math`sqrt(${values[0]}) ${operator} sqrt(${values[1]}) = □sqrt(□)`,
    answer: createRadicalAnswer(result),
    hint: {
      en: 'Simplify each root first. Matching roots combine just as like terms do.',
      zh: '先把各项化成最简二次根式，再合并被开方数相同的项。',
    },
    steps: [
      {
        en: 'Simplify the roots.',
        zh: '先化成最简二次根式。',
        equation: values
          .filter(value => value !== radicand)
          .map(writeSimplification),
      },
      {
        en: `The roots now match, so ${operator === '+' ? 'add' : 'subtract'} the numbers in front.`,
        zh: `被开方数相同，把系数相${operator === '+' ? '加' : '减'}，根号部分不变。`,
        equation: math`${left} ${operator} ${right} = ${writeRadical(result)}`,
      },
    ],
    slips: {
      combinedRadicands:
        operator === '+'
          ? [result.coefficient, 2 * radicand]
          : [mergedRoot.coefficient, mergedRoot.radicand],
    },
  };
}

function askProduct(random: Random): Problem {
  const [left, right] = random.pickWhere(
    () => random.pickMany([...SQUARE_FREE_RADICANDS, 14, 15, 21], 2),
    ([first, second]) => findGcd(first, second) > 1,
  );
  const result = simplifyRadical(left * right);
  return {
    form: 'multiply',
    prompt: PROMPT,
    display: math`sqrt(${left}) × sqrt(${right}) = □sqrt(□)`,
    answer: createRadicalAnswer(result),
    hint: {
      en: 'Multiply under one root sign, then look for a square factor.',
      zh: '先把被开方数相乘，再把能开得尽方的因数移到根号外。',
    },
    steps: [
      {
        en: 'Multiply the numbers under the root signs.',
        zh: '二次根式相乘，把被开方数相乘。',
        equation: math`sqrt(${left} × ${right}) = sqrt(${left * right})`,
      },
      {
        en: 'Simplify the root.',
        zh: '化成最简二次根式。',
        equation: writeSimplification(left * right),
      },
    ],
    slips: {
      movedSquareOutUnrooted: [result.coefficient ** 2, result.radicand],
    },
  };
}

function askQuotient(random: Random, { maxCoefficient }: Params): Problem {
  const divisor = random.pickOne(SQUARE_FREE_RADICANDS);
  const quotient = random.pickInteger(2, maxCoefficient);
  const square = quotient ** 2;
  return {
    form: 'divide',
    prompt: CALCULATE_PROMPT,
    display: math`sqrt(${square * divisor}) ÷ sqrt(${divisor}) = □`,
    answer: createNumberAnswer(quotient),
    hint: {
      en: 'Divide under one root sign, then take the root.',
      zh: '先把被开方数相除，再开方。',
    },
    steps: [
      {
        en: 'Divide the numbers under the root signs.',
        zh: '二次根式相除，把被开方数相除。',
        equation: math`sqrt(${square * divisor} ÷ ${divisor}) = sqrt(${square})`,
      },
      {
        en: 'Take the square root.',
        zh: '再开方。',
        equation: math`sqrt(${square}) = ${quotient}`,
      },
    ],
    slips: { movedSquareOutUnrooted: square },
  };
}

function askConjugateProduct(random: Random): Problem {
  const radicand = random.pickOne([...SQUARE_FREE_RADICANDS, 11, 13]);
  const root = math`sqrt(${radicand})`;
  const whole = random.pickInteger(2, 4);
  return {
    form: 'conjugates',
    prompt: CALCULATE_PROMPT,
    display: math`(${root} + ${whole})(${root} - ${whole}) = □`,
    answer: createNumberAnswer(radicand - whole ** 2),
    hint: {
      en: 'This is a sum times a difference. Use the difference of squares.',
      zh: '这是两个数的和乘它们的差，可以用平方差公式。',
    },
    steps: [
      {
        en: 'A sum times a difference is the difference of the squares.',
        zh: '运用平方差公式。',
        equation: math`${root}^2 - ${whole}^2`,
      },
      {
        en: 'Squaring a square root gives back the number under it.',
        zh: '二次根式的平方等于被开方数。',
        equation: equateToValue(math`${radicand} - ${whole ** 2}`),
      },
    ],
    slips: { squaredOnlyTheRadical: radicand - whole },
  };
}

function askSquaredSum(random: Random): Problem {
  const radicand = random.pickOne(SQUARE_FREE_RADICANDS);
  const root = math`sqrt(${radicand})`;
  const whole = random.pickInteger(1, 4);
  const constant = radicand + whole ** 2;
  const middleTerm = writeRadical({ coefficient: 2 * whole, radicand });
  return {
    form: 'squareOfSum',
    prompt: { en: 'Expand and simplify.', zh: '展开并化简。' },
    display: math`(${root} + ${whole})^2`,
    answer: createBoxesAnswer([constant, 2 * whole], {
      layout: math`□ + □${root}`,
    }),
    hint: {
      en: 'Square each term, and remember the middle term: twice their product.',
      zh: '用完全平方公式，不要漏掉中间的一项。',
    },
    steps: [
      {
        en: 'Square each term, and add twice their product.',
        zh: '运用完全平方公式。',
        equation: math`${root}^2 + 2 × ${root} × ${whole} + ${whole}^2`,
      },
      {
        en: 'Work out the squares and add the whole numbers.',
        zh: '算出平方，再合并有理数。',
        equation: math`${radicand} + ${middleTerm} + ${whole ** 2} = ${constant} + ${middleTerm}`,
      },
    ],
    slips: { squaredOnlyTheRadical: [radicand + whole, 2 * whole] },
  };
}

export function generateRadicalOperations(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askLikeRadicals, askLikeRadicals, askProduct, askQuotient],
    [askConjugateProduct, askSquaredSum],
  );
  return askForm(random, params);
}
