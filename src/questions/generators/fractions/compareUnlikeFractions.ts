import {
  createNumberAnswer,
  createRange,
  exact,
  text,
  toFloat,
  toList,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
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
import {
  explainRenaming,
  findCommonDenominator,
} from '../../common/fractions/fractionSteps';
import {
  pickFractionUpTo,
  pickUnlikeFractions,
  type FractionTerms,
  type UnlikeFractionParams,
} from '../../common/fractions/pickFractions';

const HINT = {
  en: 'Rename the fractions with a common denominator, then compare the numerators.',
  zh: '先通分，再比较分子的大小。',
};

function askSign(fractions: FractionTerms[]): Problem {
  const common = findCommonDenominator(fractions);
  const [left, right] = fractions.map(writeFraction);
  const [leftCount, rightCount] = fractions.map(
    ({ numerator, denominator }) => (numerator * common) / denominator,
  );
  return {
    form: 'sign',
    ...createSignQuestion(left, right),
    hint: HINT,
    steps: [
      explainRenaming(fractions),
      {
        en: text`Now the denominators match. Compare the numerators: ${toComparison(leftCount, rightCount)}.`,
        zh: text`分母相同了，再比较分子：${toComparison(leftCount, rightCount)}。`,
        equation: toComparison(left, right),
        diagram: createFractionModel('bar', fractions),
      },
    ],
    slips: {
      judgedFractionByNumerator: toSignOption(
        fractions[0].numerator,
        fractions[1].numerator,
      ),
      judgedFractionByDenominator: toSignOption(
        fractions[0].denominator,
        fractions[1].denominator,
      ),
    },
  };
}

function askExtreme(fractions: Rational[], isGreatest: boolean): Problem {
  return {
    ...createExtremeQuestion(fractions, isGreatest, explainRenaming(fractions)),
    hint: HINT,
    slips: {
      judgedFractionByNumerator: findExtreme(
        fractions,
        isGreatest,
        ({ numerator }) => numerator,
      ),
    },
  };
}

function askCommonDenominator([left, right]: Rational[]): Problem {
  const common = findCommonDenominator([left, right]);
  const larger = Math.max(left.denominator, right.denominator);
  const smaller = Math.min(left.denominator, right.denominator);
  return {
    form: 'leastCommonDenominator',
    prompt: {
      en: text`To compare ${left} and ${right}, what is the least common denominator?`,
      zh: text`要比较${left}和${right}的大小，通分时最小的公分母是多少？`,
    },
    answer: createNumberAnswer(common),
    hint: {
      en: 'Look for the first multiple that the two denominators share.',
      zh: '找一找两个分母的最小公倍数。',
    },
    steps: [
      {
        en: text`List multiples of ${larger} until one is also a multiple of ${smaller}.`,
        zh: text`依次写出${larger}的倍数，直到它也是${smaller}的倍数。`,
        equation: toList(createRange(larger, common, larger)),
      },
      explainRenaming([left, right]),
    ],
    slips: { commonMultipleNotLeast: larger * smaller },
  };
}

function pickEqualFractions(random: Random): FractionTerms[] {
  const { numerator, denominator } = pickFractionUpTo(random, 5);
  return [1, random.pickInteger(2, 4)].map(factor => ({
    numerator: numerator * factor,
    denominator: denominator * factor,
  }));
}

export function generateCompareUnlikeFractions(
  random: Random,
  params: UnlikeFractionParams,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.3)) {
    return askExtreme(
      pickUnlikeFractions(random, params, 4),
      random.pickBoolean(),
    );
  }
  // Fractions that are far apart can be compared without a common denominator.
  const closePair = random.shuffleItems(
    random.pickWhere(
      () => pickUnlikeFractions(random, params),
      ([larger, smaller]) => toFloat(exact`${larger} - ${smaller}`) < 0.2,
    ),
  );
  const needsNewDenominator = closePair.every(
    ({ denominator }) => denominator < findCommonDenominator(closePair),
  );
  if (needsNewDenominator && random.pickBoolean(0.3)) {
    return askCommonDenominator(closePair);
  }
  return askSign(
    random.pickBoolean(0.12)
      ? random.shuffleItems(pickEqualFractions(random))
      : closePair,
  );
}
