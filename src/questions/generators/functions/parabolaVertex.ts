import {
  algebra,
  createNumberAnswer,
  createPointAnswer,
  math,
  pickForLevel,
  text,
  toCoordinates,
  type Expression,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  createGrid,
  markSolution,
  pickGridPoint,
  type CoefficientParams,
} from './graphs';
import {
  expandParabola,
  explainAxis,
  explainVertexValue,
  formatStandardForm,
  formatVertexForm,
  pickParabola,
  plotParabola,
  type Parabola,
} from './parabolas';
import { sketchMirrorPoints } from './parabolaSketches';

function explainVertex(parabola: Parabola): Step {
  const vertex: Point = [parabola.h, parabola.k];
  return {
    en: text`The vertex is ${toCoordinates(vertex)}.`,
    zh: text`顶点是${toCoordinates(vertex)}。`,
    diagram: markSolution(plotParabola(parabola), vertex),
  };
}

function createVertexQuestion(
  equation: Expression,
  { h, k }: Parabola,
): Pick<Problem, 'prompt' | 'display' | 'diagram' | 'answer' | 'slips'> {
  return {
    prompt: { en: 'Tap the vertex.', zh: '点出抛物线的顶点。' },
    display: equation,
    diagram: createGrid(),
    answer: createPointAnswer([h, k]),
    slips: { reversedVertexSign: [-h, k], swappedInputAndOutput: [k, h] },
  };
}

function askFromVertexForm(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const parabola = pickParabola(random, maxCoefficient);
  const { h, k } = parabola;
  return {
    form: 'vertexForm',
    ...createVertexQuestion(formatVertexForm(parabola), parabola),
    hint: {
      en: text`Which value of ${math`x`} makes the squared part zero? What is ${math`y`} then?`,
      zh: text`${math`x`}取什么值时，平方项等于零？这时${math`y`}是多少？`,
    },
    steps: [
      {
        en: 'At the vertex, the squared part is zero.',
        zh: '在顶点处，平方项等于零。',
        equation: [algebra`x - ${h} = 0`, math`x = ${h}`],
      },
      {
        en: 'Then only the constant is left.',
        zh: '这时只剩下常数项。',
        equation: math`y = ${k}`,
      },
      explainVertex(parabola),
    ],
  };
}

function askFromStandardForm(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const parabola = pickParabola(random, maxCoefficient);
  return {
    form: 'standardForm',
    ...createVertexQuestion(formatStandardForm(parabola), parabola),
    hint: {
      en: 'Find the axis of symmetry first, or complete the square.',
      zh: '先求对称轴，或者用配方法化成顶点式。',
    },
    steps: [
      explainAxis(parabola),
      explainVertexValue(parabola),
      explainVertex(parabola),
    ],
  };
}

function askAxis(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const parabola = pickParabola(random, maxCoefficient);
  const { a, b } = expandParabola(parabola);
  return {
    form: 'axis',
    prompt: {
      en: 'Find the axis of symmetry of this parabola.',
      zh: '求这条抛物线的对称轴。',
    },
    display: formatStandardForm(parabola),
    answer: createNumberAnswer(parabola.h, { layout: math`x = □` }),
    hint: {
      en: 'The axis depends only on the first two coefficients. Keep their signs.',
      zh: '对称轴只与二次项系数和一次项系数有关，注意它们的符号。',
    },
    steps: [
      {
        en: 'Read the coefficients with their signs.',
        zh: '连同符号写出系数。',
        equation: math`a = ${a}, b = ${b}`,
      },
      explainAxis(parabola),
    ],
    slips: {
      reversedVertexSign: -parabola.h,
      omittedTwoInAxisFormula: 2 * parabola.h,
    },
  };
}

function askAxisFromPoints(random: Random): Problem {
  const [h, y] = pickGridPoint(random);
  const distance = random.pickInteger(1, 5);
  const [left, right] = [h - distance, h + distance];
  return {
    form: 'axisFromPoints',
    prompt: {
      en: text`The graph of a quadratic function passes through ${math`(${left}, ${y})`} and ${math`(${right}, ${y})`}. Find its axis of symmetry.`,
      zh: text`二次函数的图象经过点${math`(${left}, ${y})`}和${math`(${right}, ${y})`}，求它的对称轴。`,
    },
    answer: createNumberAnswer(h, { layout: math`x = □` }),
    hint: {
      en: 'The two points are at the same height. Where is the mirror line?',
      zh: '这两个点的纵坐标相同，它们关于哪条直线对称？',
    },
    steps: [
      {
        en: 'Points at the same height on a parabola are mirror images in its axis.',
        zh: '抛物线上纵坐标相同的两个点关于对称轴对称。',
        // Points near the axes leave no room for their coordinates.
        diagram: sketchMirrorPoints({ at: [left, y] }, { at: [right, y] }),
      },
      {
        en: 'The axis is halfway between them.',
        zh: '对称轴在两点的正中间。',
        equation: math`x = (${left} + ${right})/2 = ${h}`,
      },
    ],
    slips: { omittedTwoInAxisFormula: 2 * h, reversedVertexSign: -h },
  };
}

export function generateParabolaVertex(
  random: Random,
  params: CoefficientParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromVertexForm, askAxis],
    [askFromStandardForm, askAxisFromPoints],
  )(random, params);
}
