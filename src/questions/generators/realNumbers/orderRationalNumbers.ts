import type { NumberLineDiagram } from '../../../figures/diagrams/common/numberLine';
import {
  createChoiceAnswer,
  createRange,
  math,
  text,
  toExpression,
  toNumber,
  toRational,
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
import { explainRenaming } from '../../common/fractions/fractionSteps';
import {
  negateNumber,
  pickMagnitudes,
  type SignedParams,
} from './signedNumbers';

const HINT = {
  en: 'Picture a number line. The farther right a number is, the greater it is.',
  zh: '想一想数轴：右边的数总比左边的数大。',
};

function askNegativePair(random: Random, params: SignedParams): Problem {
  const magnitudes = pickMagnitudes(random, params, 2);
  const [left, right] = magnitudes.map(negateNumber);
  const rationals = magnitudes.map(toRational);
  const needsRenaming =
    magnitudes[0].kind === 'fraction' &&
    rationals[0].denominator !== rationals[1].denominator;
  return {
    form: 'twoNegatives',
    ...createSignQuestion(left, right),
    hint: HINT,
    steps: [
      ...(needsRenaming ? [explainRenaming(rationals)] : []),
      {
        en: 'Compare the absolute values.',
        zh: '比较两个数的绝对值。',
        equation: toComparison(magnitudes[0], magnitudes[1]),
      },
      {
        en: 'Of two negative numbers, the one with the greater absolute value is less.',
        zh: '两个负数，绝对值大的反而小。',
        equation: toComparison(left, right),
      },
    ],
    slips: { orderedByAbsoluteValue: toSignOption(right, left) },
  };
}

function askExtreme(random: Random, { limit, kinds }: SignedParams): Problem {
  const isGreatest = random.pickBoolean();
  const magnitudes = pickMagnitudes(
    random,
    { limit, kinds: kinds.filter(kind => kind !== 'fraction') },
    4,
  );
  // A lone positive option would give the greatest away.
  const values = magnitudes.map((magnitude, index) =>
    index === 0 && !isGreatest
      ? random.pickOne([magnitude, toExpression(0)])
      : negateNumber(magnitude),
  );
  return {
    ...createExtremeQuestion(values, isGreatest, {
      en: text`Negative numbers are less than ${0}. The farther one is from ${0}, the smaller it is.`,
      zh: text`负数都小于${0}；几个负数相比，绝对值大的反而小。`,
    }),
    hint: HINT,
    slips: {
      orderedByAbsoluteValue: findExtreme(
        values.filter(value => toNumber(value) < 0),
        !isGreatest,
        toNumber,
      ),
    },
  };
}

function askFromNumberLine(random: Random): Problem {
  const [leftDistance, rightDistance] = random.pickMany(createRange(1, 5), 2);
  const [first, second] = random.shuffleItems([-leftDistance, rightDistance]);
  const givenMarks = [
    { at: first, label: math`a` },
    { at: second, label: math`b` },
  ];
  const allMarks = [
    ...givenMarks,
    ...givenMarks.map(({ at, label }) => ({
      at: -at,
      label: math`-${label}`,
      color: 'sky' as const,
    })),
  ];
  const line: NumberLineDiagram = {
    type: 'numberLine',
    minimum: -5,
    maximum: 5,
    labels: [{ at: 0, label: 0 }],
  };
  const isGreatest = random.pickBoolean();
  const side = isGreatest
    ? { en: 'greatest', zh: '最大', sideEn: 'right', sideZh: '右' }
    : { en: 'least', zh: '最小', sideEn: 'left', sideZh: '左' };
  const { label } = findExtreme(allMarks, isGreatest, ({ at }) => at);
  return {
    form: `${side.en}OnLine`,
    prompt: {
      en: text`The numbers ${math`a`} and ${math`b`} are shown on the number line. Which of the four options is the ${side.en}?`,
      zh: text`有理数${math`a`}、${math`b`}在数轴上的位置如图所示，下面哪个数${side.zh}？`,
    },
    diagram: { ...line, marks: givenMarks },
    answer: createChoiceAnswer(
      label,
      allMarks.map(mark => mark.label),
    ),
    hint: {
      en: 'Mark the opposite of each number: the same distance from zero, on the other side.',
      zh: '先在数轴上标出它们的相反数：在原点的另一侧，到原点的距离相等。',
    },
    steps: [
      {
        en: text`Reflect each point across ${0} to find its opposite.`,
        zh: '在原点的另一侧标出两个数的相反数。',
        diagram: { ...line, marks: allMarks },
      },
      {
        en: text`The ${side.en} is the one farthest to the ${side.sideEn}, which is ${label}.`,
        zh: text`最${side.sideZh}边的数${side.zh}，是${label}。`,
      },
    ],
  };
}

export function generateOrderRationalNumbers(
  random: Random,
  params: SignedParams,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.3)) {
    return askFromNumberLine(random);
  }
  return random.pickBoolean()
    ? askNegativePair(random, params)
    : askExtreme(random, params);
}
