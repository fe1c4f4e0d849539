import {
  capitalizeText,
  createNumberAnswer,
  createRange,
  createRational,
  defineNoun,
  exact,
  joinValues,
  math,
  pickForLevel,
  sortAscending,
  STORY_NOUNS,
  sumNumbers,
  text,
  toFraction,
  toQuantity,
  UNITS,
  type Bilingual,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Unit,
} from '../../authoring';
import { explainReducing } from '../../common/fractions/fractionSteps';
import { excludeMixedNumbers } from '../../common/fractions/prompts';
import { createDotKey } from './measurements';

interface Params {
  denominators: number[];
}

interface PlotContext {
  noun: ReturnType<typeof defineNoun>;
  measure: Bilingual;
  unit: Unit;
}

interface Stack {
  numerator: number;
  count: number;
}

interface FractionData extends PlotContext {
  denominator: number;
  /** The ticks that have dots, in ascending order. */
  stacks: Stack[];
}

const CONTEXTS: PlotContext[] = [
  {
    noun: defineNoun('bottle', '瓶', '果汁'),
    measure: { en: 'volume', zh: '体积' },
    unit: UNITS.liter,
  },
  {
    noun: STORY_NOUNS.ribbon,
    measure: { en: 'length', zh: '长度' },
    unit: UNITS.meter,
  },
  {
    noun: defineNoun('bag of nuts', '袋', '坚果', 'bags of nuts'),
    measure: { en: 'mass', zh: '质量' },
    unit: UNITS.kilogram,
  },
  {
    noun: defineNoun('trail', '条', '步道'),
    measure: { en: 'length', zh: '长度' },
    unit: UNITS.kilometer,
  },
];

/** 2/3 × 2 = 4/6 × 2 = 8/6 */
function createStackEquation(
  { numerator, count }: Stack,
  denominator: number,
): Expression {
  const value = createRational(numerator, denominator);
  const total = toFraction(numerator * count, denominator);
  return value.denominator === denominator
    ? math`${value} × ${count} = ${total}`
    : math`${value} × ${count} = ${toFraction(numerator, denominator)} × ${count} = ${total}`;
}

function askTotal(
  _random: Random,
  { noun, measure, unit, denominator, stacks }: FractionData,
): Problem {
  const subtotals = stacks.map(({ numerator, count }) => numerator * count);
  const total = sumNumbers(subtotals);
  return {
    form: 'total',
    prompt: excludeMixedNumbers({
      en: `What is the total ${measure.en} of all the ${noun.other}?`,
      zh: `这些${noun.zh}的总${measure.zh}是多少${unit.zh}？`,
    }),
    answer: createNumberAnswer(createRational(total, denominator), { unit }),
    hint: {
      en: 'Every dot counts. Find the total of each stack first.',
      zh: '每个点都要算上。先分别算出每一列的合计。',
    },
    steps: [
      {
        en: text`Multiply each value by its number of dots. Use the denominator ${denominator}.`,
        zh: text`每个数乘它上方的点数，结果都写成分母是${denominator}的分数。`,
        equation: stacks.map(stack => createStackEquation(stack, denominator)),
      },
      {
        en: 'Add the stacks.',
        zh: '把各列的合计加起来。',
        equation: math`${joinValues(
          subtotals.map(subtotal => toFraction(subtotal, denominator)),
          '+',
        )} = ${toFraction(total, denominator)}`,
      },
      ...explainReducing(total, denominator),
    ],
    slips: {
      ignoredFrequencies: createRational(
        sumNumbers(stacks.map(({ numerator }) => numerator)),
        denominator,
      ),
      confusedValueWithFrequency: sumNumbers(stacks.map(({ count }) => count)),
    },
  };
}

function askStackTotal(
  random: Random,
  { noun, measure, unit, denominator, stacks }: FractionData,
): Problem {
  const { numerator, count } = random.pickOne(
    stacks.filter(stack => stack.count > 1),
  );
  const value = createRational(numerator, denominator);
  return {
    form: 'stackTotal',
    prompt: excludeMixedNumbers({
      en: text`What is the total ${measure.en} of the ${noun.other} that measure ${toQuantity(value, unit)} each?`,
      zh: text`${measure.zh}是${toQuantity(value, unit)}的${noun.zh}，合起来一共是多少${unit.zh}？`,
    }),
    answer: createNumberAnswer(exact`${value} × ${count}`, { unit }),
    hint: {
      en: 'Each dot above that value stands for that same amount.',
      zh: '这个数上方有几个点，就表示有几个这样的数量。',
    },
    steps: [
      {
        en: text`There are ${count} dots above ${value}.`,
        zh: text`${value}的上方有${count}个点。`,
      },
      {
        en: 'Multiply the value by the number of dots.',
        zh: '用这个数乘点数。',
        equation: math`${value} × ${count} = ${toFraction(value.numerator * count, value.denominator)}`,
      },
      ...explainReducing(value.numerator * count, value.denominator),
    ],
    slips: { confusedValueWithFrequency: count, ignoredFrequencies: value },
  };
}

function askSpread(
  _random: Random,
  { noun, measure, unit, denominator, stacks }: FractionData,
): Problem {
  const [low, high] = [
    stacks[0].numerator,
    stacks[stacks.length - 1].numerator,
  ];
  const [least, greatest] = [low, high].map(numerator =>
    createRational(numerator, denominator),
  );
  return {
    form: 'spread',
    prompt: {
      en: `What is the difference between the greatest and least ${measure.en}?`,
      zh: `这些${noun.zh}的${measure.zh}，最大的与最小的相差多少${unit.zh}？`,
    },
    answer: createNumberAnswer(createRational(high - low, denominator), {
      unit,
    }),
    hint: {
      en: 'Use only values that have dots. Give them a common denominator.',
      zh: '只看上方有点的数，先通分再相减。',
    },
    steps: [
      {
        en: text`The dots start at ${least} and end at ${greatest}.`,
        zh: text`最小的是${least}，最大的是${greatest}。`,
      },
      {
        en: 'Subtract with a common denominator.',
        zh: '写成同分母分数再相减。',
        equation: math`${toFraction(high, denominator)} - ${toFraction(low, denominator)} = ${toFraction(high - low, denominator)}`,
      },
      ...explainReducing(high - low, denominator),
    ],
    slips: {
      gaveAmountNotDifference: greatest,
      addedToCompare: createRational(high + low, denominator),
    },
  };
}

export function generateFractionLinePlots(
  random: Random,
  { denominators }: Params,
  { level }: GeneratorContext,
): Problem {
  const context = random.pickOne(CONTEXTS);
  const { noun, measure, unit } = context;
  const denominator = random.pickOne(denominators);
  const counts = random.pickMany(createRange(1, 4), 3);
  const stacks = sortAscending(
    random.pickMany(createRange(1, denominator - 1), 3),
  ).map((numerator, index) => ({ numerator, count: counts[index] }));
  const tickNumerators = createRange(0, denominator);
  const askForm = pickForLevel(
    random,
    level,
    [askStackTotal, askSpread],
    [askTotal],
  );
  return {
    ...askForm(random, { ...context, denominator, stacks }),
    diagram: {
      type: 'dotPlot',
      title: createDotKey(noun),
      axisTitle: {
        en: `${capitalizeText(measure.en)} (${unit.other})`,
        zh: `${measure.zh}（${unit.zh}）`,
      },
      ticks: tickNumerators.map(numerator =>
        createRational(numerator, denominator),
      ),
      series: [
        {
          counts: tickNumerators.map(
            tick =>
              stacks.find(({ numerator }) => numerator === tick)?.count ?? 0,
          ),
        },
      ],
    },
  };
}
