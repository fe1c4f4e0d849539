import {
  algebra,
  createBoxesAnswer,
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  toCoordinates,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { substituteInto } from './equationSteps';
import { isOnGrid, type CoefficientParams } from './graphs';
import {
  pickParabola,
  pickRoots,
  plotParabola,
  type Parabola,
} from './parabolas';

function explainLeadingCoefficient({ a, h, k }: Parabola, x: number): Step[] {
  const square = (x - h) ** 2;
  const y = a * square + k;
  const result = math`a = ${a}`;
  return [
    {
      en: text`Substitute the point ${math`(${x}, ${y})`}.`,
      zh: text`把点${math`(${x}, ${y})`}代入。`,
      equation: math`${y} = a(${substituteInto([1, -h], x)})^2 ${k < 0 ? '-' : '+'} ${Math.abs(k)}`,
    },
    {
      en: text`Simplify and solve for ${math`a`}.`,
      zh: text`化简，解出${math`a`}。`,
      equation: square === 1 ? result : [math`${square}a = ${y - k}`, result],
    },
  ];
}

function askLeadingCoefficient(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const parabola = pickParabola(random, maxCoefficient);
  const { a, h, k } = parabola;
  const offset = random.pickSign() * random.pickInteger(2, 3);
  const point = toCoordinates([h + offset, a * offset ** 2 + k]);
  const equation = algebra`y = a(x - ${h})^2 + ${k}`;
  return {
    form: 'leadingCoefficient',
    prompt: {
      en: text`The graph of ${equation} passes through ${point}. Find ${math`a`}.`,
      zh: text`抛物线${equation}经过点${point}，求${math`a`}的值。`,
    },
    answer: createNumberAnswer(a, { layout: math`a = □` }),
    hint: {
      en: text`Substitute both coordinates of the point. Only ${math`a`} is left unknown.`,
      zh: text`把点的横、纵坐标代入，就只剩${math`a`}一个未知数了。`,
    },
    steps: explainLeadingCoefficient(parabola, h + offset),
    slips: { omittedSquareOfOffset: a * offset },
  };
}

function askFromGraph(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const { offset, ...parabola } = random.pickWhere(
    () => ({
      ...pickParabola(random, maxCoefficient),
      offset: random.pickNonZero(2),
    }),
    // The vertex stays off the grid's outer columns, so that both branches show.
    candidate =>
      Math.abs(candidate.h) <= 3 &&
      isOnGrid([
        candidate.h + candidate.offset,
        candidate.a * candidate.offset ** 2 + candidate.k,
      ]),
  );
  const { a, h, k } = parabola;
  return {
    form: 'graph',
    prompt: {
      en: text`This is ${math`y = a(x - h)^2 + k`}. Find ${math`a`}, ${math`h`} and ${math`k`}.`,
      zh: text`抛物线${math`y = a(x - h)^2 + k`}如图，求${math`a`}，${math`h`}，${math`k`}。`,
    },
    diagram: {
      ...plotParabola(parabola),
      points: [{ at: [h, k] }, { at: [h + offset, a * offset ** 2 + k] }],
    },
    answer: createBoxesAnswer([a, h, k], { layout: math`a = □, h = □, k = □` }),
    hint: {
      en: 'Read the vertex first. Then substitute the other marked point.',
      zh: '先读出顶点坐标，再代入另一个标出的点。',
    },
    steps: [
      {
        en: text`The vertex is ${math`(${h}, ${k})`}.`,
        zh: text`顶点是${math`(${h}, ${k})`}。`,
        equation: math`h = ${h}, k = ${k}`,
      },
      ...explainLeadingCoefficient(parabola, h + offset),
    ],
    slips: {
      reversedVertexSign: [a, -h, k],
      omittedSquareOfOffset: [a * Math.abs(offset), h, k],
    },
    identity: `graph ${a} ${h} ${k}`,
  };
}

function askFromIntercepts(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const [first, second] = pickRoots(random, maxCoefficient + 2);
  const [b, c] = [-first - second, first * second];
  return {
    form: 'intercepts',
    prompt: {
      en: text`The graph of ${math`y = x^2 + bx + c`} passes through ${math`(${first}, 0)`} and ${math`(${second}, 0)`}. Find ${math`b`} and ${math`c`}.`,
      zh: text`抛物线${math`y = x^2 + bx + c`}经过点${math`(${first}, 0)`}和${math`(${second}, 0)`}，求${math`b`}和${math`c`}的值。`,
    },
    answer: createBoxesAnswer([b, c], { layout: math`b = □, c = □` }),
    hint: {
      en: text`Both points are on the ${math`x`}-axis, so each gives a factor.`,
      zh: text`两个点都在${math`x`}轴上，可以先写成交点式。`,
    },
    steps: [
      {
        en: text`Each ${math`x`}-intercept gives a factor.`,
        zh: text`由与${math`x`}轴的两个交点，写出交点式。`,
        equation: algebra`y = (x - ${first})(x - ${second})`,
      },
      {
        en: 'Expand.',
        zh: '展开。',
        equation: algebra`y = x^2 + ${b}x + ${c}`,
      },
      {
        en: 'Compare the coefficients.',
        zh: '比较各项的系数。',
        equation: math`b = ${b}, c = ${c}`,
      },
    ],
    slips: { reversedRootSign: [-b, c] },
  };
}

function askFromTwoPoints(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const [b, c] = [random.pickNonZero(maxCoefficient), random.pickNonZero(6)];
  const x = random.pickOne([-3, -2, 2, 3]);
  const y = x * x + b * x + c;
  return {
    form: 'twoPoints',
    prompt: {
      en: text`The graph of ${math`y = x^2 + bx + c`} passes through ${math`(0, ${c})`} and ${math`(${x}, ${y})`}. Find ${math`b`} and ${math`c`}.`,
      zh: text`抛物线${math`y = x^2 + bx + c`}经过点${math`(0, ${c})`}和${math`(${x}, ${y})`}，求${math`b`}和${math`c`}的值。`,
    },
    answer: createBoxesAnswer([b, c], { layout: math`b = □, c = □` }),
    hint: {
      en: text`Substitute the point on the ${math`y`}-axis first.`,
      zh: text`先代入${math`y`}轴上的那个点。`,
    },
    steps: [
      {
        en: text`At ${math`(0, ${c})`}, only the constant is left.`,
        zh: text`把点${math`(0, ${c})`}代入，只剩下常数项。`,
        equation: math`c = ${c}`,
      },
      {
        en: text`Substitute ${math`(${x}, ${y})`}.`,
        zh: text`再把点${math`(${x}, ${y})`}代入。`,
        equation: algebra`${x * x} + ${x}b + ${c} = ${y}`,
      },
      {
        en: text`Solve for ${math`b`}.`,
        zh: text`解出${math`b`}。`,
        equation: [math`${x}b = ${b * x}`, math`b = ${b}`],
      },
    ],
    slips: { keptSquaredInputNegative: x < 0 ? [b + 2 * x, c] : undefined },
  };
}

export function generateFindQuadraticFunction(
  random: Random,
  params: CoefficientParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askLeadingCoefficient, askFromTwoPoints],
    [askFromGraph, askFromIntercepts],
  )(random, params);
}
