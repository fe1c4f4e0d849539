import {
  algebra,
  createBoxesAnswer,
  createChoiceAnswer,
  createRange,
  math,
  pickForLevel,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { pickBinomial, writePolynomial } from './polynomials';
import { SIMPLIFY_PROMPT } from './prompts';

interface Params {
  maxFactor: number;
}

/** factor × (coefficient × x + constant) */
interface Product {
  factor: number;
  coefficient: number;
  constant: number;
}

const DISTRIBUTE_HINT = {
  en: 'The number outside multiplies every term inside the parentheses.',
  zh: '用乘法分配律：括号外的数要与括号里的每一项相乘。',
};

const FILL_PROMPT = {
  en: 'Fill the boxes to make an equivalent expression.',
  zh: '填一填，使两个式子相等。',
};

/** The layout shows the sign, so that no box takes a negative number. */
function writeLayout(constant: number): Expression {
  return math`□x ${constant > 0 ? '+' : '-'} □`;
}

function explainDistributing({
  factor,
  coefficient,
  constant,
}: Product): Step[] {
  return [
    {
      en: text`Multiply each term in the parentheses by ${factor}.`,
      zh: text`用${factor}分别乘括号里的每一项。`,
      equation: [
        algebra`${factor} × ${coefficient}x = ${factor * coefficient}x`,
        math`${factor} × ${Math.abs(constant)} = ${factor * Math.abs(constant)}`,
      ],
    },
    {
      en: `${constant > 0 ? 'Add' : 'Subtract'} the two products.`,
      zh: `再把两个积相${constant > 0 ? '加' : '减'}。`,
      equation: algebra`${factor}(${coefficient}x + ${constant}) = ${factor * coefficient}x + ${factor * constant}`,
    },
  ];
}

function askDistributed(product: Product): Problem {
  const { factor, coefficient, constant } = product;
  return {
    form: 'distribute',
    prompt: FILL_PROMPT,
    display: algebra`${factor}(${coefficient}x + ${constant}) = ${writeLayout(constant)}`,
    answer: createBoxesAnswer([
      factor * coefficient,
      factor * Math.abs(constant),
    ]),
    hint: DISTRIBUTE_HINT,
    steps: explainDistributing(product),
    slips: {
      distributedToFirstTermOnly: [factor * coefficient, Math.abs(constant)],
    },
  };
}

function askFactored({ factor, coefficient, constant }: Product): Problem {
  const expanded = writePolynomial([factor * coefficient, factor * constant]);
  const magnitude = Math.abs(constant);
  return {
    form: 'factor',
    prompt: FILL_PROMPT,
    display: math`${expanded} = ${factor}(${writeLayout(constant)})`,
    answer: createBoxesAnswer([coefficient, magnitude]),
    hint: {
      en: text`What must ${factor} be multiplied by to make each term?`,
      zh: text`想一想：${factor}分别乘什么，能得到左边的每一项？`,
    },
    steps: [
      {
        en: text`Write each term as ${factor} times something.`,
        zh: text`把每一项都写成${factor}与另一个因数的积。`,
        equation: [
          algebra`${factor * coefficient}x = ${factor} × ${coefficient}x`,
          math`${factor * magnitude} = ${factor} × ${magnitude}`,
        ],
      },
      {
        en: text`Write ${factor} once, outside the parentheses.`,
        zh: text`逆用乘法分配律，把${factor}写在括号外面。`,
        equation: algebra`${expanded} = ${factor}(${coefficient}x + ${constant})`,
      },
    ],
    slips: { dividedFirstTermOnly: [coefficient, factor * magnitude] },
  };
}

function askEquivalent(product: Product, random: Random): Problem {
  const { factor, coefficient, constant } = product;
  const extra = random.pickInteger(2, 6);
  const total = factor * coefficient + extra;
  const result = writePolynomial([total, factor * constant]);
  // One candidate is below `total` and one above, so the correct option is not always the largest.
  const wrongTotal = random.pickOne([1, factor]) * (coefficient + extra);
  return {
    form: 'chooseEquivalent',
    prompt: {
      en: 'Which expression is equivalent to this one?',
      zh: '哪个式子与下面的式子相等？',
    },
    display: algebra`${factor}(${coefficient}x + ${constant}) + ${extra}x`,
    answer: createChoiceAnswer(
      result,
      [factor * constant, constant].map(term =>
        writePolynomial([wrongTotal, term]),
      ),
    ),
    hint: DISTRIBUTE_HINT,
    steps: [
      ...explainDistributing(product),
      {
        en: text`Combine the terms that have ${math`x`}.`,
        zh: text`把含有${math`x`}的项合并。`,
        equation: algebra`${factor * coefficient}x + ${factor * constant} + ${extra}x = ${result}`,
      },
    ],
    slips: { distributedToFirstTermOnly: writePolynomial([total, constant]) },
  };
}

function askCombined(random: Random): Problem {
  const first = random.pickInteger(4, 12);
  const second = random.pickNonZero(first - 2);
  const [constant, otherConstant] = random.pickMany(createRange(1, 9), 2);
  const result = [first + second, constant + otherConstant];
  return {
    form: 'combine',
    prompt: SIMPLIFY_PROMPT,
    display: algebra`${first}x + ${constant} + ${second}x + ${otherConstant}`,
    answer: createBoxesAnswer(result, { layout: math`□x + □` }),
    hint: {
      en: 'Put the terms with the letter together, and put the plain numbers together.',
      zh: '含有字母的项与含有字母的项合并，数与数合并。',
    },
    steps: [
      {
        en: text`Combine the terms that have ${math`x`}.`,
        zh: text`把含有${math`x`}的项合并。`,
        equation: algebra`${first}x + ${second}x = ${result[0]}x`,
      },
      {
        en: 'Add the plain numbers.',
        zh: '再把两个数相加。',
        equation: math`${result[0]}x + ${constant} + ${otherConstant} = ${writePolynomial(result)}`,
      },
    ],
    slips: {
      droppedSignOfTerm: second < 0 ? [first - second, result[1]] : undefined,
    },
  };
}

export function generateEquivalentExpressions(
  random: Random,
  { maxFactor }: Params,
  { level }: GeneratorContext,
): Problem {
  if (random.pickBoolean(0.25)) {
    return askCombined(random);
  }
  const [coefficient, constant] = pickBinomial(random, 4, 9);
  const askForm = pickForLevel(
    random,
    level,
    [askDistributed],
    [askFactored, askEquivalent],
  );
  return askForm(
    { factor: random.pickInteger(2, maxFactor), coefficient, constant },
    random,
  );
}
