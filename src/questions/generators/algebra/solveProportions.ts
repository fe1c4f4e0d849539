import {
  algebra,
  createNumberAnswer,
  createRange,
  decimal,
  exact,
  findGcd,
  joinValues,
  math,
  pickForLevel,
  toExpression,
  toFraction,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  explainIsolating,
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';

interface Params {
  maxScale: number;
}

/** The terms a, b, c, d of a : b = c : d. */
type Proportion = readonly Expression[];

function pickRatio(random: Random): number[] {
  return random.pickWhere(
    () => random.pickMany(createRange(2, 9), 2),
    ([first, second]) => findGcd(first, second) === 1,
  );
}

function pickIntegerTerms(random: Random, { maxScale }: Params): Proportion {
  const ratio = pickRatio(random);
  const leftScale = random.pickInteger(1, 2);
  const scales = [leftScale, random.pickInteger(leftScale + 1, maxScale)];
  return scales.flatMap(scale => ratio.map(term => toExpression(term * scale)));
}

function pickDecimalTerms(random: Random, params: Params): Proportion {
  return pickIntegerTerms(random, params).map((term, index) =>
    index < 2 ? decimal`${term} ÷ 10` : term,
  );
}

function pickFractionTerms(random: Random, { maxScale }: Params): Proportion {
  const [first, second] = pickRatio(random);
  const scale = random.pickInteger(2, maxScale);
  return [
    toFraction(1, second),
    toFraction(1, first),
    first * scale,
    second * scale,
  ].map(toExpression);
}

function explainProportion(
  terms: Proportion,
  unknownIndex: number,
  form: keyof typeof TERM_PICKERS,
): Step[] {
  const crossTerm = terms[3 - unknownIndex];
  const knownProduct = joinValues(
    terms.filter(
      (_, index) => index !== unknownIndex && index !== 3 - unknownIndex,
    ),
    '×',
  );
  const equation: LinearEquation = {
    left: [crossTerm, 0],
    right: [0, knownProduct],
    isDecimal: form === 'decimalTerms',
  };
  const rule =
    form === 'fractionBars'
      ? {
          en: 'In a proportion, the cross products are equal.',
          zh: '根据比例的基本性质，分子和分母交叉相乘，积相等。',
        }
      : {
          en: 'The product of the outer terms equals the product of the inner terms.',
          zh: '根据比例的基本性质，两个外项的积等于两个内项的积。',
        };
  return [
    {
      ...rule,
      equation: [
        algebra`${crossTerm}x = ${knownProduct}`,
        writeLinearEquation(equation),
      ],
    },
    ...explainIsolating(equation),
    {
      en: 'Check: substitute, and both ratios have the same value.',
      zh: '检验：代入原比例，两个比的比值相等。',
      equation: [terms.slice(0, 2), terms.slice(2)].map(
        ([first, second]) =>
          math`${first} ÷ ${second} = ${exact`${first} ÷ ${second}`}`,
      ),
    },
  ];
}

const TERM_PICKERS = {
  ratios: pickIntegerTerms,
  fractionBars: pickIntegerTerms,
  decimalTerms: pickDecimalTerms,
  fractionTerms: pickFractionTerms,
};

export function generateSolveProportions(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const form = pickForLevel(
    random,
    level,
    ['ratios', 'fractionBars'],
    ['decimalTerms', 'fractionTerms'],
  );
  const picked = TERM_PICKERS[form](random, params);
  // The unknown is always a term of the second picked ratio, which holds integers.
  const unknownIndex = random.pickInteger(0, 3);
  const terms =
    unknownIndex < 2 ? [...picked.slice(2), ...picked.slice(0, 2)] : picked;
  const [a, b, c, d] = terms.map((term, index) =>
    index === unknownIndex ? math`x` : term,
  );
  const crossTerm = terms[3 - unknownIndex];
  const counterpart = terms[(unknownIndex + 2) % 4];
  const neighbor = terms[3 - ((unknownIndex + 2) % 4)];
  return {
    form,
    prompt: { en: 'Solve the proportion.', zh: '解比例。' },
    display:
      form === 'fractionBars'
        ? math`${a}/${b} = ${c}/${d}`
        : math`${a} : ${b} = ${c} : ${d}`,
    answer: createNumberAnswer(terms[unknownIndex], { layout: math`x = □` }),
    hint:
      form === 'fractionBars'
        ? {
            en: 'Cross multiply: each numerator times the other denominator.',
            zh: '把等号两边的分子和分母交叉相乘，积相等。',
          }
        : {
            en: 'The two outer terms and the two inner terms have the same product.',
            zh: '先找出外项和内项，再把比例改写成两个积相等的方程。',
          },
    steps: explainProportion(terms, unknownIndex, form),
    slips: {
      pairedWrongProportionTerms: exact`${crossTerm} × ${neighbor} ÷ ${counterpart}`,
      keptDifferenceNotQuotient: exact`${counterpart} + ${neighbor} - ${crossTerm}`,
    },
  };
}
