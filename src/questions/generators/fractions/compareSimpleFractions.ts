import {
  createRange,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createExtremeQuestion,
  createSignQuestion,
  findExtreme,
  toComparison,
  toSignOption,
} from '../../common/comparisons';
import { writeFraction } from '../../common/fractions/calculations';
import { createFractionModel } from '../../common/fractions/fractionDiagrams';
import type {
  DenominatorParams,
  FractionTerms,
} from '../../common/fractions/pickFractions';

const RULES = {
  sameDenominator: {
    en: 'The denominators match, so the parts are the same size. The fraction with more parts is greater.',
    zh: '分母相同，每份一样大，取的份数越多，分数越大。',
  },
  sameNumerator: {
    en: 'The numerators match. The more parts a whole is cut into, the smaller each part is.',
    zh: '分子相同，平均分的份数越多，每份越小，分数就越小。',
  },
};
const HINT = {
  en: 'Picture pies of the same size. How big is each piece, and how many pieces are there?',
  zh: '想象同样大的饼：每一份有多大？取了几份？',
};

type Match = keyof typeof RULES;

function pickMatchingFractions(
  random: Random,
  match: Match,
  count: number,
  maxDenominator: number,
): FractionTerms[] {
  if (match === 'sameDenominator') {
    const denominator = random.pickInteger(count + 1, maxDenominator);
    return random
      .pickMany(createRange(1, denominator - 1), count)
      .map(numerator => ({ numerator, denominator }));
  }
  const numerator = random.pickOne([1, 1, 2, 3]);
  return random
    .pickMany(createRange(numerator + 1, maxDenominator), count)
    .map(denominator => ({ numerator, denominator }));
}

function askSign(
  fractions: FractionTerms[],
  match: Match,
  hasPicture: boolean,
): Problem {
  const [left, right] = fractions.map(writeFraction);
  const diagram = createFractionModel('bar', fractions);
  return {
    form: match,
    ...createSignQuestion(left, right),
    diagram: hasPicture ? diagram : undefined,
    hint: HINT,
    steps: [
      RULES[match],
      {
        en: 'The bar with more shading shows the greater fraction.',
        zh: '涂色部分长的，表示的分数大。',
        diagram: hasPicture ? undefined : diagram,
        equation: toComparison(left, right),
      },
    ],
    slips: {
      judgedFractionByDenominator:
        match === 'sameNumerator' ? toSignOption(right, left) : undefined,
    },
    identity: JSON.stringify(fractions),
  };
}

function askExtreme(
  fractions: FractionTerms[],
  match: Match,
  isGreatest: boolean,
): Problem {
  return {
    ...createExtremeQuestion(
      fractions.map(writeFraction),
      isGreatest,
      RULES[match],
    ),
    hint: HINT,
    slips: {
      judgedFractionByDenominator:
        match === 'sameNumerator'
          ? writeFraction(
              findExtreme(
                fractions,
                isGreatest,
                ({ denominator }) => denominator,
              ),
            )
          : undefined,
    },
  };
}

export function generateCompareSimpleFractions(
  random: Random,
  { maxDenominator }: DenominatorParams,
  { level }: GeneratorContext,
): Problem {
  const match = random.pickOne(['sameDenominator', 'sameNumerator']);
  return level === 'full' && random.pickBoolean(0.4)
    ? askExtreme(
        pickMatchingFractions(random, match, 4, maxDenominator),
        match,
        random.pickBoolean(),
      )
    : askSign(
        pickMatchingFractions(random, match, 2, maxDenominator),
        match,
        level === 'easy',
      );
}
