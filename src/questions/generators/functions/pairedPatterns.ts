import {
  algebra,
  createNumberAnswer,
  createPlane,
  createPointAnswer,
  createRange,
  defineNoun,
  joinSentences,
  math,
  pickForLevel,
  text,
  toCoordinates,
  toQuantity,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { createValueTable, markSolution } from './graphs';

interface Params {
  maxIncrease: number;
}

const PLANE_LIMIT = 10;

function describeRules(xIncrease: number, yIncrease: number): Sentence {
  return {
    en: text`Both patterns start at ${0}. At each step, ${math`x`} goes up by ${xIncrease} and ${math`y`} goes up by ${yIncrease}.`,
    zh: text`两组数都从${0}开始，${math`x`}每次加${xIncrease}，${math`y`}每次加${yIncrease}。`,
  };
}

function pickPatterns(random: Random, maxIncrease: number) {
  const xIncrease = random.pickInteger(2, maxIncrease);
  const multiple = random.pickInteger(2, 5);
  const yIncrease = multiple * xIncrease;
  return {
    xIncrease,
    yIncrease,
    multiple,
    diagram: createValueTable(
      createRange(0, 3 * xIncrease, xIncrease),
      createRange(0, 3 * yIncrease, yIncrease),
    ),
  };
}

function askPoint(random: Random): Problem {
  const { start, increases, stepCount } = random.pickWhere(
    () => ({
      start: random.pickInteger(0, 2),
      increases: random.pickMany([1, 2, 3], 2),
      stepCount: random.pickInteger(2, 5),
    }),
    candidate =>
      candidate.start +
        candidate.stepCount * Math.max(...candidate.increases) <=
      PLANE_LIMIT,
  );
  const [xIncrease, yIncrease] = increases;
  const points = createRange(0, stepCount).map<Point>(index => [
    index * xIncrease,
    start + index * yIncrease,
  ]);
  const [x, y] = points[stepCount];
  const plane = createPlane(0, PLANE_LIMIT);
  const moves = toQuantity(stepCount, defineNoun('step', '步', ''));
  return {
    form: 'point',
    prompt: {
      en: text`Start at ${toCoordinates(points[0])}. Each step adds ${xIncrease} to ${math`x`} and ${yIncrease} to ${math`y`}. Tap the point after ${moves}.`,
      zh: text`从${toCoordinates(points[0])}出发，每走一步，${math`x`}加${xIncrease}，${math`y`}加${yIncrease}。点出走${moves}后的位置。`,
    },
    diagram: { ...plane, points: [{ at: points[0] }] },
    answer: createPointAnswer([x, y]),
    hint: {
      en: 'Work out each pattern on its own. The first number goes across and the second goes up.',
      zh: '两组数分开算。第一个数横着找，第二个数竖着找。',
    },
    steps: [
      {
        en: 'Follow each rule.',
        zh: '按规律分别算出两个数。',
        equation: [
          math`x = ${stepCount} × ${xIncrease} = ${x}`,
          algebra`y = ${start} + ${stepCount} × ${yIncrease} = ${y}`,
        ],
      },
      {
        en: text`Go across to ${x}, then up to ${y}.`,
        zh: text`先横着找到${x}，再竖着找到${y}。`,
        diagram: markSolution(
          { ...plane, points: points.slice(0, -1).map(at => ({ at })) },
          [x, y],
        ),
      },
    ],
    slips: {
      swappedInputAndOutput: [y, x],
      miscountedPatternSteps: points[stepCount - 1],
    },
  };
}

function askMultiple(random: Random, { maxIncrease }: Params): Problem {
  const { xIncrease, yIncrease, multiple, diagram } = pickPatterns(
    random,
    maxIncrease,
  );
  return {
    form: 'multiple',
    prompt: joinSentences([
      describeRules(xIncrease, yIncrease),
      { en: 'How are they related?', zh: '对应的两个数有什么关系？' },
    ]),
    diagram,
    answer: createNumberAnswer(multiple, { layout: math`y = □ × x` }),
    hint: {
      en: 'Skip the column of zeros. In the others, divide the bottom number by the top one.',
      zh: '跳过都是零的那一列，用下面的数除以上面的数。',
    },
    steps: [
      {
        en: text`Divide each ${math`y`} by its ${math`x`}, leaving out the zeros.`,
        zh: text`除第一列外，用${math`y`}除以对应的${math`x`}。`,
        equation: [1, 2, 3].map(
          index =>
            math`${index * yIncrease} ÷ ${index * xIncrease} = ${multiple}`,
        ),
      },
      {
        en: 'The quotient is always the same.',
        zh: '商总是相同的。',
        equation: math`y = ${multiple} × x`,
      },
    ],
    slips: { usedDifferenceForRatio: yIncrease - xIncrease },
  };
}

function askMatchingTerm(random: Random, { maxIncrease }: Params): Problem {
  const { xIncrease, yIncrease, multiple, diagram } = pickPatterns(
    random,
    maxIncrease,
  );
  const x = xIncrease * random.pickInteger(5, 10);
  return {
    form: 'matchingTerm',
    prompt: joinSentences([
      describeRules(xIncrease, yIncrease),
      {
        en: text`What is ${math`y`} when ${math`x`} is ${x}?`,
        zh: text`当${math`x`}是${x}时，${math`y`}是多少？`,
      },
    ]),
    diagram,
    answer: createNumberAnswer(multiple * x, { layout: math`y = □` }),
    hint: {
      en: text`In each column, ${math`y`} is how many times ${math`x`}?`,
      zh: text`每一列中，${math`y`}是${math`x`}的几倍？`,
    },
    steps: [
      {
        en: text`Divide to find what ${math`x`} is multiplied by to get ${math`y`}.`,
        zh: text`先求${math`y`}是对应的${math`x`}的几倍。`,
        equation: math`${yIncrease} ÷ ${xIncrease} = ${multiple}`,
      },
      {
        en: 'The same is true further along.',
        zh: '后面的数也有同样的倍数关系。',
        equation: math`y = ${multiple} × ${x} = ${multiple * x}`,
      },
    ],
    slips: { usedDifferenceForRatio: x + yIncrease - xIncrease },
  };
}

export function generatePairedPatterns(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPoint, askMultiple],
    [askMatchingTerm],
  )(random, params);
}
