import {
  algebra,
  createBoxesAnswer,
  createChoiceAnswer,
  createDecimal,
  createNumberAnswer,
  createRange,
  decimal,
  math,
  text,
  toNumber,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { toComparison } from '../../common/comparisons';

interface Params {
  maxRoot: number;
}

/** `floor` is the integer part of √`radicand`. */
interface Estimate {
  radicand: number;
  floor: number;
}

const HINT = {
  en: 'Find the perfect squares just below and just above the number under the root sign.',
  zh: '找一找被开方数在哪两个相邻的平方数之间。',
};

function explainBounds({ radicand, floor }: Estimate): Step[] {
  return [
    {
      en: text`Find the perfect squares on each side of ${radicand}.`,
      zh: text`找出与${radicand}相邻的两个平方数。`,
      equation: math`${floor ** 2} < ${radicand} < ${(floor + 1) ** 2}`,
    },
    {
      en: 'Their square roots are in the same order.',
      zh: '被开方数越大，算术平方根也越大。',
      equation: math`${floor} < sqrt(${radicand}) < ${floor + 1}`,
    },
  ];
}

function askBounds(estimate: Estimate, offset: number): Problem {
  const { radicand, floor } = estimate;
  const value = algebra`sqrt(${radicand}) + ${offset}`;
  const listBounds = (lower: number) => [lower + offset, lower + offset + 1];
  const [lower, upper] = listBounds(floor);
  const shift = {
    en:
      offset > 0
        ? text`Add ${offset} to all three.`
        : text`Subtract ${-offset} from all three.`,
    zh: text`三个数同时${offset > 0 ? '加' : '减'}${Math.abs(offset)}。`,
    equation: math`${lower} < ${value} < ${upper}`,
  };
  return {
    form: offset === 0 ? 'bounds' : 'shiftedBounds',
    prompt: {
      en: 'Fill in two consecutive integers.',
      zh: '在方框里填上两个相邻的整数。',
    },
    display: math`□ < ${value} < □`,
    answer: createBoxesAnswer([lower, upper]),
    hint: HINT,
    steps: [...explainBounds(estimate), ...(offset === 0 ? [] : [shift])],
    slips: { dividedByRootIndex: listBounds(Math.floor(radicand / 2)) },
  };
}

function askNearestInteger(estimate: Estimate): Problem {
  const { radicand, floor } = estimate;
  const midpoint = decimal`${floor} + 0.5`;
  const midpointSquare = decimal`${midpoint}^2`;
  const [nearest, farther] =
    radicand < toNumber(midpointSquare)
      ? [floor, floor + 1]
      : [floor + 1, floor];
  const root = math`sqrt(${radicand})`;
  return {
    form: 'nearestInteger',
    prompt: {
      en: text`Which integer is closest to ${root}?`,
      zh: text`与${root}最接近的整数是多少？`,
    },
    answer: createNumberAnswer(nearest),
    hint: HINT,
    steps: [
      ...explainBounds(estimate),
      {
        en: 'Square the number halfway between them.',
        zh: '再算出正中间那个数的平方。',
        equation: math`${midpoint}^2 = ${midpointSquare}`,
      },
      {
        en: text`${toComparison(radicand, midpointSquare)}, so ${root} is closer to ${nearest}.`,
        zh: text`${toComparison(radicand, midpointSquare)}，所以${root}更接近${nearest}。`,
      },
    ],
    slips: {
      choseFartherInteger: farther,
      dividedByRootIndex: Math.round(radicand / 2),
    },
  };
}

function askPoint(random: Random, estimate: Estimate): Problem {
  const { radicand, floor } = estimate;
  const targetIndex = random.pickInteger(0, Math.min(3, floor));
  const minimum = floor - targetIndex;
  const tenths = createRange(1, 9).filter(
    tenth => (10 * floor + tenth) ** 2 < 100 * radicand,
  ).length;
  const marks = ['A', 'B', 'C', 'D'].map((name, index) => ({
    at: createDecimal(10 * (minimum + index) + Math.max(1, tenths), 1),
    label: math`${name}`,
  }));
  const { label } = marks[targetIndex];
  return {
    form: 'findPoint',
    prompt: {
      en: text`Which point could show ${math`sqrt(${radicand})`}?`,
      zh: text`数轴上表示${math`sqrt(${radicand})`}的点可能是哪一个？`,
    },
    diagram: { type: 'numberLine', minimum, maximum: minimum + 4, marks },
    answer: createChoiceAnswer(
      label,
      marks.map(mark => mark.label),
    ),
    hint: HINT,
    steps: [
      ...explainBounds(estimate),
      {
        en: text`Only point ${label} is between ${floor} and ${floor + 1}.`,
        zh: text`只有点${label}在${floor}和${floor + 1}之间。`,
      },
    ],
    identity: `findPoint ${radicand}`,
  };
}

export function generateEstimateRoots(
  random: Random,
  { maxRoot }: Params,
  { level }: GeneratorContext,
): Problem {
  const floor = random.pickInteger(1, maxRoot - 1);
  const estimate = {
    floor,
    radicand: floor ** 2 + random.pickInteger(1, 2 * floor),
  };
  if (random.pickBoolean(0.45)) {
    return askBounds(
      estimate,
      level === 'full' && random.pickBoolean() ? random.pickNonZero(3) : 0,
    );
  }
  return random.pickBoolean()
    ? askNearestInteger(estimate)
    : askPoint(random, estimate);
}
