import {
  algebra,
  createChoiceAnswer,
  createPointAnswer,
  math,
  pickForLevel,
  text,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { explainLinearSolution, substituteInto } from './equationSteps';
import {
  createGrid,
  formatLinear,
  markSolution,
  plotLines,
  type CoefficientParams,
  type LinearFunction,
} from './graphs';

const QUADRANTS = [
  { en: 'first quadrant', zh: '第一象限' },
  { en: 'second quadrant', zh: '第二象限' },
  { en: 'third quadrant', zh: '第三象限' },
  { en: 'fourth quadrant', zh: '第四象限' },
];

const SIGN_HINT = {
  en: 'The slope tells you whether the line rises or falls. The constant tells you where it crosses the vertical axis.',
  zh: '一次项系数决定直线上升还是下降，常数项决定它与纵轴的交点。',
};

/** Both intercepts are distinct grid points. */
function pickLine(random: Random, maxCoefficient: number): LinearFunction {
  return random.pickWhere(
    () => ({
      slope: random.pickNonZero(maxCoefficient),
      intercept: random.pickNonZero(5),
    }),
    ({ slope, intercept }) => intercept % slope === 0,
  );
}

function sketchLine(slope: number, intercept: number): Diagram {
  return {
    type: 'graphSketch',
    curve: {
      kind: 'line',
      slopeSign: Math.sign(slope),
      interceptSign: Math.sign(intercept),
    },
  };
}

function findMissedQuadrant(slope: number, intercept: number): Sentence {
  const [first, second, third, fourth] = QUADRANTS;
  if (slope > 0) {
    return intercept > 0 ? fourth : second;
  }
  return intercept > 0 ? third : first;
}

function explainSigns({ slope, intercept }: LinearFunction): Step[] {
  return [
    slope > 0
      ? {
          en: text`The slope, ${slope}, is positive, so the line rises to the right.`,
          zh: text`${math`k = ${slope} > 0`}，所以直线从左向右上升。`,
        }
      : {
          en: text`The slope, ${slope}, is negative, so the line falls to the right.`,
          zh: text`${math`k = ${slope} < 0`}，所以直线从左向右下降。`,
        },
    {
      en: text`It crosses the ${math`y`}-axis at ${math`(0, ${intercept})`}, ${intercept > 0 ? 'above' : 'below'} the origin.`,
      zh: text`直线与${math`y`}轴交于点${math`(0, ${intercept})`}，在原点${intercept > 0 ? '上' : '下'}方。`,
      diagram: sketchLine(slope, intercept),
    },
  ];
}

function askYIntercept(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const line = {
    slope: random.pickNonZero(maxCoefficient),
    intercept: random.pickNonZero(4),
  };
  const { slope, intercept } = line;
  return {
    form: 'yIntercept',
    prompt: {
      en: text`Tap where the line ${formatLinear(line)} crosses the ${math`y`}-axis.`,
      zh: text`点出直线${formatLinear(line)}与${math`y`}轴的交点。`,
    },
    diagram: createGrid(),
    answer: createPointAnswer([0, intercept]),
    hint: {
      en: text`What is ${math`x`} at every point of the ${math`y`}-axis?`,
      zh: text`${math`y`}轴上的点，横坐标都是多少？`,
    },
    steps: [
      {
        en: text`On the ${math`y`}-axis, ${math`x = 0`}.`,
        zh: text`在${math`y`}轴上，${math`x = 0`}。`,
        equation: math`y = ${substituteInto([slope, intercept], 0)} = ${intercept}`,
      },
      {
        en: text`The line crosses at ${math`(0, ${intercept})`}.`,
        zh: text`交点是${math`(0, ${intercept})`}。`,
        diagram: markSolution(plotLines(line), [0, intercept]),
      },
    ],
    slips: {
      swappedInputAndOutput: [intercept, 0],
      swappedSlopeAndIntercept: [0, slope],
    },
  };
}

function askXIntercept(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const line = pickLine(random, maxCoefficient);
  const { slope, intercept } = line;
  const root = -intercept / slope;
  return {
    form: 'xIntercept',
    prompt: {
      en: text`Tap where the line ${formatLinear(line)} crosses the ${math`x`}-axis.`,
      zh: text`点出直线${formatLinear(line)}与${math`x`}轴的交点。`,
    },
    diagram: createGrid(),
    answer: createPointAnswer([root, 0]),
    hint: {
      en: text`What is ${math`y`} at every point of the ${math`x`}-axis?`,
      zh: text`${math`x`}轴上的点，纵坐标都是多少？`,
    },
    steps: [
      {
        en: text`On the ${math`x`}-axis, ${math`y = 0`}.`,
        zh: text`在${math`x`}轴上，${math`y = 0`}。`,
        equation: algebra`${slope}x + ${intercept} = 0`,
      },
      explainLinearSolution(slope, root),
      {
        en: text`The line crosses at ${math`(${root}, 0)`}.`,
        zh: text`交点是${math`(${root}, 0)`}。`,
        diagram: markSolution(plotLines(line), [root, 0]),
      },
    ],
    slips: {
      foundOtherIntercept: [0, intercept],
      reversedRootSign: [-root, 0],
    },
  };
}

function askSketch(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const [slope, intercept] = [
    random.pickNonZero(maxCoefficient),
    random.pickNonZero(6),
  ];
  const equation = formatLinear({ slope, intercept });
  return {
    form: 'sketch',
    prompt: {
      en: text`Which could be the graph of ${equation}?`,
      zh: text`一次函数${equation}的图象大致是哪一个？`,
    },
    answer: createChoiceAnswer(sketchLine(slope, intercept), [
      sketchLine(slope, -intercept),
      sketchLine(-slope, -intercept),
    ]),
    hint: SIGN_HINT,
    steps: explainSigns({ slope, intercept }),
    slips: { reversedSlopeSign: sketchLine(-slope, intercept) },
  };
}

function askMissedQuadrant(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const line = pickLine(random, maxCoefficient);
  const quadrant = findMissedQuadrant(line.slope, line.intercept);
  return {
    form: 'missedQuadrant',
    prompt: {
      en: text`Which quadrant does the graph of ${formatLinear(line)} never enter?`,
      zh: text`一次函数${formatLinear(line)}的图象不经过哪个象限？`,
    },
    answer: createChoiceAnswer(quadrant, QUADRANTS),
    hint: SIGN_HINT,
    steps: [
      ...explainSigns(line),
      {
        en: text`Count counterclockwise from the top right. The line misses the ${quadrant.en}.`,
        zh: text`从右上方起按逆时针方向数，直线不经过${quadrant.zh}。`,
      },
    ],
    slips: {
      reversedSlopeSign: findMissedQuadrant(-line.slope, line.intercept),
    },
  };
}

export function generateLinearGraphs(
  random: Random,
  params: CoefficientParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askYIntercept, askSketch],
    [askXIntercept, askMissedQuadrant],
  )(random, params);
}
