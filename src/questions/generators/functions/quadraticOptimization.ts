import {
  createNumberAnswer,
  listRectCorners,
  math,
  pickForLevel,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { substituteInto } from './equationSteps';
import { pickGridPoint, type CoefficientParams } from './graphs';
import {
  expandParabola,
  explainAxis,
  explainVertexValue,
  formatStandardForm,
  pickParabola,
  type Parabola,
} from './parabolas';
import { labelPoint, sketchFlight, sketchSymmetry } from './parabolaSketches';

interface Params extends CoefficientParams {
  maxWidth: number;
}

const MODEL_HINT = {
  en: 'Write the quantity as a quadratic function, then find its vertex.',
  zh: '先把所求的量写成二次函数，再求顶点。',
};

function explainExtreme(parabola: Parabola): Step[] {
  return [
    parabola.a < 0
      ? {
          en: 'The parabola opens downward, so the maximum is at its vertex.',
          zh: '抛物线开口向下，在顶点处取得最大值。',
        }
      : {
          en: 'The parabola opens upward, so the minimum is at its vertex.',
          zh: '抛物线开口向上，在顶点处取得最小值。',
        },
    explainAxis(parabola),
    explainVertexValue(parabola),
  ];
}

function askExtremeValue(random: Random, { maxCoefficient }: Params): Problem {
  const parabola = pickParabola(random, maxCoefficient);
  const extreme =
    parabola.a < 0
      ? { en: 'maximum', zh: '最大值' }
      : { en: 'minimum', zh: '最小值' };
  return {
    form: 'extremeValue',
    prompt: {
      en: text`What is the ${extreme.en} value of this function?`,
      zh: text`求这个二次函数的${extreme.zh}。`,
    },
    display: formatStandardForm(parabola),
    answer: createNumberAnswer(parabola.k),
    hint: {
      en: 'Find the axis of symmetry, then the value of the function there.',
      zh: '先求对称轴，再求顶点处的函数值。',
    },
    steps: explainExtreme(parabola),
    slips: {
      gaveLocationOfExtreme: parabola.h,
      readConstantAsExtreme: expandParabola(parabola).c,
    },
  };
}

function askGreatestHeight(random: Random): Problem {
  const time = random.pickInteger(1, 4);
  const start = random.pickInteger(1, 3);
  const parabola = { a: -5, h: time, k: 5 * time ** 2 + start };
  const projectile =
    time <= 2
      ? { en: 'ball', zh: '小球' }
      : { en: 'water rocket', zh: '水火箭' };
  return {
    form: 'height',
    prompt: {
      en: text`After ${math`x`} seconds, a ${projectile.en} is ${math`y`} meters high. What is its greatest height?`,
      zh: text`${projectile.zh}飞出${math`x`}秒后的高度是${math`y`}米。它最高能到多少米？`,
    },
    display: formatStandardForm(parabola),
    diagram: sketchFlight(),
    answer: createNumberAnswer(parabola.k, { unit: UNITS.meter }),
    hint: {
      en: 'The highest point is the vertex. Find its time first.',
      zh: '最高点就是抛物线的顶点，先求到达最高点的时间。',
    },
    steps: explainExtreme(parabola),
    slips: { gaveLocationOfExtreme: time, readConstantAsExtreme: start },
  };
}

function askFencedArea(random: Random, { maxWidth }: Params): Problem {
  const width = random.pickInteger(3, maxWidth);
  const fence = 4 * width;
  const parabola = { a: -2, h: width, k: 2 * width ** 2 };
  return {
    form: 'fence',
    prompt: {
      en: text`A fence ${toQuantity(fence, UNITS.meter)} long makes three sides of a rectangle against a long wall. What is the greatest area?`,
      zh: text`用${toQuantity(fence, UNITS.meter)}长的篱笆靠墙围一个矩形菜园（墙足够长），菜园的最大面积是多少？`,
    },
    diagram: {
      type: 'shape',
      points: {
        a: [0, 2],
        b: [0, 0],
        c: [3, 0],
        d: [3, 2],
        e: [-1, 2],
        f: [4, 2],
      },
      segments: [
        { ends: 'ef', weight: 'bold' },
        { ends: 'ab', label: math`x`, color: 'sky' },
        { ends: 'bc', color: 'sky' },
        { ends: 'cd', label: math`x`, color: 'sky' },
      ],
      regions: [{ rings: [listRectCorners(-1, 2, 5, 0.3)], color: 'dim' }],
      size: [220, 100],
      description: {
        en: text`A rectangle against a wall. The two sides that meet the wall are each ${math`x`} meters long.`,
        zh: text`一个靠墙的矩形，与墙垂直的两条边各长${math`x`}米。`,
      },
    },
    answer: createNumberAnswer(parabola.k, { unit: UNITS.squareMeter }),
    hint: MODEL_HINT,
    steps: [
      {
        en: text`The third side is ${math`${fence} - 2x`}. Call the area ${math`y`}.`,
        zh: text`与墙平行的边长为${math`${fence} - 2x`}，设面积为${math`y`}。`,
        equation: [math`y = x(${fence} - 2x)`, formatStandardForm(parabola)],
      },
      ...explainExtreme(parabola),
    ],
    slips: { gaveLocationOfExtreme: width, fencedAllFourSides: width ** 2 },
  };
}

function askGreatestProduct(random: Random, { maxWidth }: Params): Problem {
  const half = random.pickInteger(4, maxWidth);
  const parabola = { a: -1, h: half, k: half ** 2 };
  return {
    form: 'product',
    prompt: {
      en: text`Two numbers add up to ${2 * half}. What is their greatest possible product?`,
      zh: text`两个数的和是${2 * half}，它们的积最大是多少？`,
    },
    answer: createNumberAnswer(parabola.k),
    hint: MODEL_HINT,
    steps: [
      {
        en: text`If one number is ${math`x`}, the other is ${math`${2 * half} - x`}. Call the product ${math`y`}.`,
        zh: text`设一个数为${math`x`}，则另一个数为${math`${2 * half} - x`}，积为${math`y`}。`,
        equation: [math`y = x(${2 * half} - x)`, formatStandardForm(parabola)],
      },
      ...explainExtreme(parabola),
    ],
    slips: { gaveLocationOfExtreme: half },
  };
}

function askMaximumOnInterval(random: Random): Problem {
  const [h, k] = pickGridPoint(random);
  const parabola = { a: 1, h, k };
  const direction = random.pickSign();
  const nearEndpoint = h - direction * random.pickInteger(1, 2);
  const farEndpoint = h + direction * random.pickInteger(3, 4);
  const interval = math`${Math.min(nearEndpoint, farEndpoint)} ≤ x ≤ ${Math.max(nearEndpoint, farEndpoint)}`;
  const maximum = (farEndpoint - h) ** 2 + k;
  const { b, c } = expandParabola(parabola);
  return {
    form: 'interval',
    prompt: {
      en: text`What is the maximum value of this function when ${interval}?`,
      zh: text`当${interval}时，求这个二次函数的最大值。`,
    },
    display: formatStandardForm(parabola),
    answer: createNumberAnswer(maximum),
    hint: {
      en: 'Which way does the parabola open? Compare the vertex and both ends of the interval.',
      zh: '先看开口方向，再比较顶点和两个端点处的函数值。',
    },
    steps: [
      explainAxis(parabola),
      {
        en: text`The parabola opens upward, so it is highest at the end farther from the axis. That end is ${math`x = ${farEndpoint}`}.`,
        zh: text`抛物线开口向上，离对称轴越远函数值越大，所以取${math`x = ${farEndpoint}`}。`,
        equation: math`y = ${substituteInto([1, b, c], farEndpoint)} = ${maximum}`,
        diagram: sketchSymmetry(parabola, [
          { at: [nearEndpoint, (nearEndpoint - h) ** 2 + k] },
          labelPoint([farEndpoint, maximum]),
        ]),
      },
    ],
    slips: { assumedVertexIsMaximum: k },
  };
}

export function generateQuadraticOptimization(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askExtremeValue, askGreatestHeight, askGreatestProduct],
    [askFencedArea, askMaximumOnInterval],
  )(random, params);
}
