import {
  algebra,
  createBoxesAnswer,
  createChoiceAnswer,
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  expandParabola,
  formatStandardForm,
  pickParabola,
  pickRoots,
} from './parabolas';
import { labelPoint, sketchMirrorPoints } from './parabolaSketches';

interface Params {
  maxRoot: number;
}

const INTERCEPT_COUNTS = [
  { en: 'No points', zh: '没有公共点' },
  { en: 'One point', zh: '一个公共点' },
  { en: 'Two points', zh: '两个公共点' },
];

const DISCRIMINANT_CASES = [
  {
    en: 'It is negative, so there are no real roots and the parabola misses the axis.',
    zh: '判别式小于零，方程没有实数根，所以没有公共点。',
  },
  {
    en: 'It is zero, so there are two equal roots and the parabola touches the axis at one point.',
    zh: '判别式等于零，方程有两个相等的实数根，所以有一个公共点。',
  },
  {
    en: 'It is positive, so there are two different roots and the parabola crosses the axis at two points.',
    zh: '判别式大于零，方程有两个不相等的实数根，所以有两个公共点。',
  },
];

function createInterceptsQuestion(
  equation: Expression,
  [first, second]: number[],
): Omit<Problem, 'form' | 'steps'> {
  return {
    prompt: {
      en: text`At which values of ${math`x`} does this parabola meet the ${math`x`}-axis?`,
      zh: text`求这条抛物线与${math`x`}轴交点的横坐标。`,
    },
    display: equation,
    answer: createBoxesAnswer([first, second], {
      layout: math`x_1 = □, x_2 = □`,
      isAnyOrder: true,
    }),
    hint: {
      en: text`On the ${math`x`}-axis, ${math`y`} is zero. Solve the equation that this gives.`,
      zh: text`${math`x`}轴上的点纵坐标为零，由此列方程求解。`,
    },
    slips: { reversedRootSign: [-first, -second] },
  };
}

function explainZeroProduct([first, second]: number[]): Step {
  return {
    en: text`A product is zero when a factor is zero, so ${algebra`x - ${first} = 0`} or ${algebra`x - ${second} = 0`}.`,
    zh: text`积为零，则${algebra`x - ${first} = 0`}或${algebra`x - ${second} = 0`}。`,
    equation: math`x_1 = ${first}, x_2 = ${second}`,
  };
}

function askFromFactors(random: Random, { maxRoot }: Params): Problem {
  const roots = pickRoots(random, maxRoot);
  const product = algebra`${random.pickNonZero(2)}(x - ${roots[0]})(x - ${roots[1]})`;
  return {
    form: 'factored',
    ...createInterceptsQuestion(math`y = ${product}`, roots),
    steps: [
      {
        en: text`Set ${math`y = 0`}.`,
        zh: text`令${math`y = 0`}。`,
        equation: math`${product} = 0`,
      },
      explainZeroProduct(roots),
    ],
  };
}

function askFromStandardForm(random: Random, { maxRoot }: Params): Problem {
  const roots = pickRoots(random, maxRoot);
  const [first, second] = roots;
  const a = random.pickOne([1, 1, -1]);
  const polynomial = algebra`${a}x^2 + ${-a * (first + second)}x + ${a * first * second}`;
  const signSteps =
    a < 0
      ? [
          {
            en: text`Multiply both sides by ${-1}.`,
            zh: text`两边同时乘${-1}。`,
            equation: algebra`x^2 + ${-first - second}x + ${first * second} = 0`,
          },
        ]
      : [];
  return {
    form: 'standard',
    ...createInterceptsQuestion(math`y = ${polynomial}`, roots),
    steps: [
      {
        en: text`Set ${math`y = 0`}.`,
        zh: text`令${math`y = 0`}。`,
        equation: math`${polynomial} = 0`,
      },
      ...signSteps,
      {
        en: text`Factor, using ${-first} and ${-second}: their sum is ${-first - second} and their product is ${first * second}.`,
        zh: text`因式分解：${-first}与${-second}的和是${-first - second}，积是${first * second}。`,
        equation: algebra`(x - ${first})(x - ${second}) = 0`,
      },
      explainZeroProduct(roots),
    ],
  };
}

function askInterceptCount(random: Random): Problem {
  const count = random.pickInteger(0, 2);
  const { a, h, k } = pickParabola(random, 2);
  const parabola = { a, h, k: (1 - count) * Math.sign(a) * Math.abs(k) };
  const { b, c } = expandParabola(parabola);
  return {
    form: 'count',
    prompt: {
      en: text`At how many points does this parabola meet the ${math`x`}-axis?`,
      zh: text`这条抛物线与${math`x`}轴有几个公共点？`,
    },
    display: formatStandardForm(parabola),
    answer: createChoiceAnswer(INTERCEPT_COUNTS[count], INTERCEPT_COUNTS),
    hint: {
      en: 'You do not need to solve. Look at the sign of the discriminant.',
      zh: '不必解方程，看判别式的符号就可以。',
    },
    steps: [
      {
        en: text`Work out the discriminant, ${math`b^2 - 4ac`}.`,
        zh: text`计算判别式${math`b^2 - 4ac`}。`,
        equation: math`${b}^2 - 4 × ${a} × ${c} = ${b * b - 4 * a * c}`,
      },
      DISCRIMINANT_CASES[count],
    ],
    slips: { misreadInterceptCount: INTERCEPT_COUNTS[count === 2 ? 0 : 2] },
  };
}

function askOtherIntercept(random: Random, { maxRoot }: Params): Problem {
  const axis = random.pickNonZero(3);
  const offset = random.pickSign() * random.pickInteger(2, maxRoot);
  const [known, other] = [axis - offset, axis + offset];
  const distance = Math.abs(offset);
  return {
    form: 'otherIntercept',
    prompt: {
      en: text`A parabola has axis of symmetry ${math`x = ${axis}`} and meets the ${math`x`}-axis at ${math`(${known}, 0)`}. Where else does it meet the ${math`x`}-axis?`,
      zh: text`抛物线的对称轴是直线${math`x = ${axis}`}，与${math`x`}轴的一个交点是${math`(${known}, 0)`}，求另一个交点。`,
    },
    answer: createNumberAnswer(other, { layout: math`(□, 0)` }),
    hint: {
      en: 'The two points are mirror images in the axis of symmetry.',
      zh: '两个交点关于对称轴对称。',
    },
    steps: [
      {
        en: 'Find the distance from the known point to the axis of symmetry.',
        zh: '求已知交点到对称轴的距离。',
        equation: math`abs(${known} - ${axis}) = ${distance}`,
      },
      {
        en: 'Go the same distance on the other side.',
        zh: '另一个交点在对称轴的另一侧，距离相同。',
        equation: algebra`${axis} + ${offset} = ${other}`,
        diagram: sketchMirrorPoints(
          labelPoint([known, 0]),
          labelPoint([other, 0]),
        ),
      },
    ],
    slips: { mirroredInWrongAxis: -known },
  };
}

export function generateParabolaIntercepts(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromFactors, askOtherIntercept],
    [askFromStandardForm, askInterceptCount],
  )(random, params);
}
