import {
  ANIMALS,
  createBoxesAnswer,
  createDecimal,
  createRange,
  exact,
  findGcd,
  math,
  OBJECTS,
  text,
  toFloat,
  toQuantity,
  type CountableNoun,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Value,
} from '../../authoring';
import { createUnitParts } from '../../common/fractions/fractionDiagrams';
import { findCommonDenominator } from '../../common/fractions/fractionSteps';
import {
  pickFractionUpTo,
  pickUnlikeFractions,
} from '../../common/fractions/pickFractions';

interface Params {
  maxTerm: number;
  maxFactor: number;
}

type Terms = readonly [first: number, second: number];

const PROMPT = {
  en: 'Write the ratio in simplest form, with whole numbers.',
  zh: '把下面的比化成最简单的整数比。',
};
const NOUN_PAIRS = [
  [ANIMALS.cat, ANIMALS.dog],
  [ANIMALS.duck, ANIMALS.rabbit],
  [OBJECTS.apple, OBJECTS.pear],
  [ANIMALS.bee, ANIMALS.butterfly],
];

function createRatioSolution(
  [first, second]: Terms,
  preparation: Step[] = [],
): Omit<Problem, 'form' | 'prompt'> {
  const divisor = findGcd(first, second);
  const reduced = [first / divisor, second / divisor];
  return {
    answer: createBoxesAnswer(reduced, {
      layout: math`□ : □`,
      form: 'integer',
    }),
    hint: {
      en: 'Multiply or divide both terms by the same number until they are whole numbers with no common factor but one.',
      zh: text`比的前项和后项同时乘或除以相同的数（${0}除外），比值不变。`,
    },
    steps: [
      ...preparation,
      {
        en: text`The greatest common factor of ${first} and ${second} is ${divisor}.`,
        zh: text`${first}和${second}的最大公因数是${divisor}。`,
      },
      divisor === 1
        ? {
            en: text`So ${math`${first} : ${second}`} is the simplest form.`,
            zh: text`所以${math`${first} : ${second}`}就是最简单的整数比。`,
          }
        : {
            en: text`Divide both terms by ${divisor}.`,
            zh: text`前项和后项同时除以${divisor}。`,
            equation: math`${first} : ${second} = ${reduced[0]} : ${reduced[1]}`,
          },
    ],
    slips: {
      swappedRatioTerms: [reduced[1], reduced[0]],
      scaledOneTermOnly: [reduced[0], second],
    },
  };
}

function askWholeRatio(terms: Terms): Problem {
  return {
    form: 'wholeNumbers',
    prompt: PROMPT,
    display: math`${terms[0]} : ${terms[1]} = □ : □`,
    ...createRatioSolution(terms),
  };
}

function askCountRatio(terms: Terms, nouns: CountableNoun[]): Problem {
  const [first, second] = terms.map((count, index) =>
    toQuantity(count, nouns[index]),
  );
  const divisor = findGcd(...terms);
  return {
    form: 'counts',
    prompt: {
      en: text`There are ${first} and ${second}. Write the ratio of ${nouns[0].other} to ${nouns[1].other} in simplest form.`,
      zh: text`有${first}和${second}。写出${nouns[0].zh}与${nouns[1].zh}数量的最简单的整数比。`,
    },
    ...createRatioSolution(terms, [
      {
        en: 'Write the counts in the order that the question names them.',
        zh: '按题目说的顺序写出比。',
        equation: math`${terms[0]} : ${terms[1]}`,
        diagram: {
          type: 'barModel',
          bars: nouns.map((noun, index) => ({
            name: { en: noun.other, zh: noun.zh },
            parts: createUnitParts(terms[index] / divisor),
            braces: [{ label: terms[index], isBelow: index === 1 }],
          })),
        },
      },
    ]),
  };
}

function askScaledRatio(
  form: string,
  [first, second]: readonly Value[],
  multiplier: number,
  preparation: Step[] = [],
): Problem {
  const terms: Terms = [
    toFloat(exact`${first} × ${multiplier}`),
    toFloat(exact`${second} × ${multiplier}`),
  ];
  return {
    form,
    prompt: PROMPT,
    display: math`${first} : ${second} = □ : □`,
    ...createRatioSolution(terms, [
      ...preparation,
      {
        en: text`Multiply both terms by ${multiplier} to make whole numbers.`,
        zh: text`前项和后项同时乘${multiplier}，化成整数比。`,
        equation: math`${first} : ${second} = ${terms[0]} : ${terms[1]}`,
      },
    ]),
  };
}

export function generateSimplifyRatios(
  random: Random,
  { maxTerm, maxFactor }: Params,
  { level }: GeneratorContext,
): Problem {
  const { numerator, denominator } = pickFractionUpTo(random, maxTerm);
  const factor = random.pickInteger(2, maxFactor);
  const [first, second] = random.shuffleItems([
    numerator * factor,
    denominator * factor,
  ]);
  if (level === 'easy' || random.pickBoolean()) {
    return random.pickBoolean()
      ? askWholeRatio([first, second])
      : askCountRatio([first, second], random.pickOne(NOUN_PAIRS));
  }
  if (factor !== 10 && random.pickBoolean()) {
    return askScaledRatio(
      'decimals',
      [createDecimal(first, 1), createDecimal(second, 1)],
      10,
    );
  }
  const fractions = random.shuffleItems(
    pickUnlikeFractions(random, {
      denominators: createRange(2, 10),
      maxCommonDenominator: 24,
    }),
  );
  const common = findCommonDenominator(fractions);
  return askScaledRatio('fractions', fractions, common, [
    {
      en: text`The least common multiple of the denominators is ${common}.`,
      zh: text`两个分母的最小公倍数是${common}。`,
    },
  ]);
}
