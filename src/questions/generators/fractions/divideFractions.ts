import {
  applyColor,
  createNumberAnswer,
  createRational,
  defineNoun,
  exact,
  math,
  MISSING_NUMBER_PROMPT,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
} from '../../authoring';
import { explainFractionQuotient } from '../../common/fractions/fractionSteps';
import {
  pickFractionUpTo,
  pickNonUnitFraction,
  type DenominatorParams,
} from '../../common/fractions/pickFractions';
import { excludeMixedNumbers } from '../../common/fractions/prompts';

function askQuotient(dividend: Rational, divisor: Rational): Problem {
  return {
    form: dividend.denominator === 1 ? 'wholeByFraction' : 'fractionByFraction',
    prompt: excludeMixedNumbers({ en: 'Divide.', zh: '算一算。' }),
    display: math`${applyColor(dividend, 'sky')} ÷ ${applyColor(divisor, 'coral')} = □`,
    answer: createNumberAnswer(exact`${dividend} ÷ ${divisor}`),
    hint: {
      en: 'To divide by a fraction, multiply by its reciprocal.',
      zh: '除以一个分数，等于乘这个分数的倒数。',
    },
    steps: explainFractionQuotient(dividend, divisor),
    slips: {
      multipliedWithoutInverting: exact`${dividend} × ${divisor}`,
      invertedTheDividend: exact`${divisor} ÷ ${dividend}`,
    },
  };
}

function askMissingFactor(product: Rational, factor: Rational): Problem {
  const division = askQuotient(product, factor);
  return {
    ...division,
    form: 'missingFactor',
    prompt: excludeMixedNumbers(MISSING_NUMBER_PROMPT),
    display: math`${factor} × □ = ${product}`,
    hint: {
      en: 'Divide the product by the factor you know.',
      zh: '用积除以已知的因数。',
    },
    steps: [
      {
        en: 'The missing factor is the product divided by the other factor.',
        zh: '一个因数等于积除以另一个因数。',
      },
      ...division.steps,
    ],
  };
}

function askPieceCount(piece: Rational, pieceCount: number): Problem {
  const total = exact`${piece} × ${pieceCount}`;
  const [totalLength, pieceLength] = [total, piece].map(length =>
    toQuantity(length, UNITS.meter),
  );
  const { steps, slips } = askQuotient(total, piece);
  return {
    form: 'pieceCount',
    prompt: {
      en: text`A rope ${totalLength} long is cut into pieces that are each ${pieceLength} long. How many pieces are there?`,
      zh: text`一根绳子长${totalLength}，每${pieceLength}剪成一段，可以剪成多少段？`,
    },
    diagram: {
      type: 'barModel',
      bars: [
        {
          parts: [{ size: 1, color: 'coral' }, { size: pieceCount - 1 }],
          braces: [
            { label: totalLength },
            { label: pieceLength, span: [0, 0], isBelow: true },
          ],
        },
      ],
    },
    answer: createNumberAnswer(pieceCount, {
      unit: defineNoun('piece', '段', ''),
    }),
    hint: {
      en: 'How many times does one piece fit into the whole length? Divide to find out.',
      zh: '求一个数里面有几个另一个数，用除法。',
    },
    steps: [
      {
        en: 'Divide the whole length by the length of one piece.',
        zh: '用全长除以每段的长度，就是段数。',
      },
      ...steps,
    ],
    slips,
  };
}

export function generateDivideFractions(
  random: Random,
  { maxDenominator }: DenominatorParams,
  { level }: GeneratorContext,
): Problem {
  const divisor = pickNonUnitFraction(random, maxDenominator);
  if (random.pickBoolean(0.35)) {
    return divisor.denominator <= 8 && random.pickBoolean()
      ? askPieceCount(divisor, divisor.denominator * random.pickInteger(1, 3))
      : askQuotient(
          createRational(divisor.numerator * random.pickInteger(1, 6)),
          divisor,
        );
  }
  const dividend = random.pickWhere(
    () => pickFractionUpTo(random, maxDenominator),
    candidate => {
      const { numerator, denominator } = exact`${candidate} ÷ ${divisor}`;
      return (
        numerator !== denominator && Math.max(numerator, denominator) <= 36
      );
    },
  );
  return level === 'full' && random.pickBoolean(0.25)
    ? askMissingFactor(dividend, divisor)
    : askQuotient(dividend, divisor);
}
