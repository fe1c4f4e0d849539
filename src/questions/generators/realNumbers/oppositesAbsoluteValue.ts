import type { NumberLineDiagram } from '../../../figures/diagrams/common/numberLine';
import {
  createNumberAnswer,
  createRange,
  exact,
  math,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Value,
} from '../../authoring';
import {
  createCalculation,
  equateToValue,
  explainFinalSum,
} from '../../common/fractions/calculations';
import {
  createOppositesAnswer,
  negateNumber,
  pickMagnitudes,
  type SignedParams,
} from './signedNumbers';

const DISTANCE_RULE = {
  en: 'The absolute value of a number is its distance from zero.',
  zh: '一个数的绝对值，就是数轴上表示它的点到原点的距离。',
};

function createOppositesLine(magnitude: Value): NumberLineDiagram {
  const ends = [negateNumber(magnitude), magnitude];
  return {
    type: 'numberLine',
    minimum: ends[0],
    maximum: magnitude,
    step: magnitude,
    labels: [ends[0], 0, magnitude].map(at => ({ at, label: at })),
    marks: ends.map(at => ({ at })),
  };
}

function askOpposite(random: Random, magnitude: Expression): Problem {
  const [value, opposite] = random.shuffleItems([
    magnitude,
    negateNumber(magnitude),
  ]);
  return {
    form: 'opposite',
    prompt: {
      en: text`What is the opposite of ${value}?`,
      zh: text`${value}的相反数是多少？`,
    },
    answer: createNumberAnswer(opposite),
    hint: {
      en: 'A number and its opposite add up to zero.',
      zh: text`互为相反数的两个数，和是${0}。`,
    },
    steps: [
      {
        en: text`Opposites are the same distance from ${0}, on different sides.`,
        zh: '互为相反数的两个数在原点两侧，到原点的距离相等。',
        diagram: createOppositesLine(magnitude),
      },
      {
        en: 'So only the sign changes.',
        zh: '所以只改变符号。',
        equation: math`-(${value}) = ${opposite}`,
      },
    ],
    slips: {
      confusedOppositeWithReciprocal: exact`1 ÷ ${value}`,
      lostTrackOfSign: value,
    },
  };
}

function askAbsoluteValue(random: Random, magnitude: Expression): Problem {
  const isNegated = random.pickBoolean();
  const value =
    isNegated && random.pickBoolean(0.3) ? magnitude : negateNumber(magnitude);
  const absolute = math`abs(${value})`;
  const result = isNegated ? negateNumber(magnitude) : magnitude;
  const negation = {
    en: 'The minus sign outside the bars then takes the opposite.',
    zh: '绝对值符号外面还有负号，再取相反数。',
    equation: math`-${absolute} = ${result}`,
  };
  return {
    form: isNegated ? 'negatedAbsoluteValue' : 'absoluteValue',
    prompt: { en: 'Simplify.', zh: '化简。' },
    display: math`${isNegated ? '-' : ''}${absolute} = □`,
    answer: createNumberAnswer(result),
    // In −|−9|, the number in the bars reads the same as the answer.
    hidesNumberWords: isNegated,
    hint: isNegated
      ? {
          en: 'Work out the bars first. Then look at the sign outside them.',
          zh: '先求绝对值，再看绝对值符号外面的符号。',
        }
      : DISTANCE_RULE,
    steps: [
      {
        ...DISTANCE_RULE,
        diagram: {
          ...createOppositesLine(magnitude),
          marks: [{ at: value }],
          jumps: [{ from: 0, to: value, label: magnitude }],
        },
      },
      {
        en: text`The distance from ${value} to ${0} is ${magnitude}.`,
        zh: text`表示${value}的点到原点的距离是${magnitude}。`,
        equation: math`${absolute} = ${magnitude}`,
      },
      ...(isNegated ? [negation] : []),
    ],
    slips: {
      treatedBarsAsParentheses: isNegated ? negateNumber(value) : value,
    },
  };
}

function askBothNumbers(magnitude: Expression): Problem {
  const negative = negateNumber(magnitude);
  return {
    form: 'numbersWithAbsoluteValue',
    prompt: {
      en: text`Which two numbers have an absolute value of ${magnitude}?`,
      zh: text`绝对值等于${magnitude}的数是哪两个？`,
    },
    answer: createOppositesAnswer(magnitude),
    hint: DISTANCE_RULE,
    steps: [
      {
        en: text`Go a distance of ${magnitude} from ${0} in each direction.`,
        zh: text`到原点的距离是${magnitude}的点，左右各有一个。`,
        diagram: createOppositesLine(magnitude),
      },
      {
        en: 'The two numbers are opposites.',
        zh: '这两个数互为相反数。',
        equation: math`abs(${magnitude}) = abs(${negative}) = ${magnitude}`,
      },
    ],
  };
}

function askAbsoluteSum(random: Random): Problem {
  const [first, second] = random.pickMany(createRange(2, 15), 2);
  const left = first * random.pickSign();
  const operator = random.pickOne(['+', '-']);
  return {
    ...createCalculation(
      'combineAbsoluteValues',
      math`abs(${left}) ${operator} abs(${-second})`,
    ),
    hint: {
      en: 'Replace each absolute value with a distance from zero first.',
      zh: '先分别求出两个绝对值，再计算。',
    },
    steps: [
      {
        en: 'Find each absolute value.',
        zh: '先求绝对值。',
        equation: [left, -second].map(value =>
          equateToValue(math`abs(${value})`),
        ),
      },
      explainFinalSum(first, operator, second),
    ],
    slips: { treatedBarsAsParentheses: exact`${left} ${operator} ${-second}` },
  };
}

export function generateOppositesAbsoluteValue(
  random: Random,
  params: SignedParams,
  { level }: GeneratorContext,
): Problem {
  const [magnitude] = pickMagnitudes(random, params, 1);
  if (level === 'full' && random.pickBoolean(0.4)) {
    return random.pickBoolean()
      ? askBothNumbers(magnitude)
      : askAbsoluteSum(random);
  }
  return random.pickBoolean(0.4)
    ? askOpposite(random, magnitude)
    : askAbsoluteValue(random, magnitude);
}
