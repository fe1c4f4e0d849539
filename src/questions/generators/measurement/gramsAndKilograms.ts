import type { BalanceItem } from '../../../figures/diagrams/common/balance';
import type { PicturedNoun } from '../../../figures/diagrams/common/counters';
import {
  defineNoun,
  joinValues,
  math,
  OBJECTS,
  pickForLevel,
  sumNumbers,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { askByRepeatedAddition } from '../../common/measures/conversions';
import { askEstimate } from '../../common/measures/estimates';
import {
  appendResult,
  createMeasureAnswer,
} from '../../common/measures/measures';
import {
  askExtremeMeasure,
  askFromCompound,
} from '../../common/measures/mixedUnits';
import { GRAM_BENCHMARKS } from './benchmarks';
import { KG_TO_G } from './unitPairs';

const LIGHT_FOODS = [OBJECTS.apple, OBJECTS.pear];
const HEAVY_FOODS: PicturedNoun[] = [
  { ...defineNoun('pineapple', '个', '菠萝'), icon: 'fruit-pineapple' },
  { ...defineNoun('cake', '个', '蛋糕'), icon: 'cake-variant' },
];

const HINT = {
  en: 'The pans are level, so both sides weigh the same in all.',
  zh: '天平平衡，说明左右两边一样重。',
};

function createGramWeight(grams: number): BalanceItem {
  return { label: toQuantity(grams, UNITS.gram) };
}

function createWeighingPrompt({ one, zh }: PicturedNoun): Sentence {
  return { en: `How many grams does the ${one} weigh?`, zh: `${zh}重多少克？` };
}

function askGramWeights(random: Random): Problem {
  const noun = random.pickOne(LIGHT_FOODS);
  const weights = [
    random.pickOne([100, 200]),
    ...random.pickMany([50, 20, 10, 5], random.pickInteger(1, 2)),
  ].sort((left, right) => right - left);
  const total = joinValues(weights, '+');
  return {
    form: 'gramWeights',
    prompt: createWeighingPrompt(noun),
    diagram: {
      type: 'balance',
      left: [{ noun, color: 'yellow' }],
      right: weights.map(createGramWeight),
    },
    answer: createMeasureAnswer(total, UNITS.gram),
    hint: HINT,
    steps: [
      {
        en: `The ${noun.one} weighs as much as all the weights together.`,
        zh: `${noun.zh}和右边所有的砝码一样重。`,
      },
      {
        en: 'Add the weights.',
        zh: '把砝码的质量加起来。',
        equation: appendResult(total, UNITS.gram),
      },
    ],
    slips: { leftOutOneWeight: sumNumbers(weights.slice(0, -1)) },
    identity: weights.join('+'),
  };
}

function askMixedWeights(random: Random): Problem {
  const noun = random.pickOne(HEAVY_FOODS);
  const amount = {
    largeCount: random.pickInteger(1, 2),
    smallCount: random.pickOne([20, 50, 100, 200, 500]),
  };
  const { steps, slips } = askFromCompound(KG_TO_G, amount);
  return {
    form: 'mixedWeights',
    prompt: createWeighingPrompt(noun),
    diagram: {
      type: 'balance',
      left: [{ noun, color: 'yellow' }],
      right: [
        { label: toQuantity(amount.largeCount, UNITS.kilogram) },
        createGramWeight(amount.smallCount),
      ],
    },
    answer: createMeasureAnswer(
      amount.largeCount * 1000 + amount.smallCount,
      UNITS.gram,
    ),
    hint: {
      en: 'Change the kilograms to grams, then add the weights.',
      zh: '先把千克换成克，再把砝码的质量加起来。',
    },
    steps,
    slips,
    identity: `${amount.largeCount} kg ${amount.smallCount}`,
  };
}

function askWeightsOnBothPans(random: Random): Problem {
  const noun = random.pickOne(LIGHT_FOODS);
  const extra = random.pickOne([10, 20, 50]);
  const weights = [
    200,
    random.pickOne([20, 50, 100].filter(grams => grams !== extra)),
  ];
  const difference = math`${sumNumbers(weights)} - ${extra}`;
  return {
    form: 'weightsOnBothPans',
    prompt: createWeighingPrompt(noun),
    diagram: {
      type: 'balance',
      left: [{ noun, color: 'yellow' }, createGramWeight(extra)],
      right: weights.map(createGramWeight),
    },
    answer: createMeasureAnswer(difference, UNITS.gram),
    hint: HINT,
    steps: [
      {
        en: 'Add the weights on the right.',
        zh: '先算右边一共有多重。',
        equation: appendResult(joinValues(weights, '+'), UNITS.gram),
      },
      {
        en: `Take away the weight beside the ${noun.one}.`,
        zh: `再减去${noun.zh}旁边的砝码。`,
        equation: appendResult(difference, UNITS.gram),
      },
    ],
    slips: { leftOutOneWeight: sumNumbers(weights) },
    identity: `${weights.join('+')}-${extra}`,
  };
}

function askMassEstimate(random: Random): Problem {
  return askEstimate(random, GRAM_BENCHMARKS);
}

function askWholeKilograms(random: Random): Problem {
  return askByRepeatedAddition(random, KG_TO_G);
}

function askComparison(random: Random): Problem {
  return askExtremeMeasure(random, KG_TO_G, {
    greatest: { en: 'Which is the heaviest?', zh: '哪个最重？' },
    least: { en: 'Which is the lightest?', zh: '哪个最轻？' },
  });
}

export function generateGramsAndKilograms(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askGramWeights, askMassEstimate, askWholeKilograms],
    [askMixedWeights, askWeightsOnBothPans, askComparison],
  )(random);
}
