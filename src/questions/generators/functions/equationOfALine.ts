import {
  algebra,
  createBoxesAnswer,
  createNumberAnswer,
  math,
  pickForLevel,
  sortAscending,
  text,
  toSystem,
  type Expression,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { substituteInto } from './equationSteps';
import {
  createSlopeLetter,
  isOnGrid,
  pickGridPoint,
  plotLines,
  type CoefficientParams,
  type LinearFunction,
} from './graphs';

function formatGeneralLine(): Expression {
  return math`y = ${createSlopeLetter()}x + b`;
}

function createLineAnswer({
  slope,
  intercept,
}: LinearFunction): Problem['answer'] {
  return createBoxesAnswer([slope, intercept], {
    layout: math`${createSlopeLetter()} = □, b = □`,
  });
}

function explainIntercept(
  { slope, intercept }: LinearFunction,
  [x, y]: Point,
): Step[] {
  return [
    {
      en: text`Substitute the point ${math`(${x}, ${y})`} into ${algebra`y = ${slope}x + b`}.`,
      zh: text`把点${math`(${x}, ${y})`}代入${algebra`y = ${slope}x + b`}。`,
      equation: math`${y} = ${slope} × ${x} + b`,
    },
    {
      en: text`Solve for ${math`b`}.`,
      zh: text`解出${math`b`}。`,
      equation: math`b = ${y} - ${slope * x} = ${intercept}`,
    },
  ];
}

function askIntercept(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const slope = random.pickNonZero(maxCoefficient);
  const [x, y] = pickGridPoint(random);
  const intercept = y - slope * x;
  return {
    form: 'slopeAndPoint',
    prompt: {
      en: text`The line ${algebra`y = ${slope}x + b`} passes through ${math`(${x}, ${y})`}. Find ${math`b`}.`,
      zh: text`一次函数${algebra`y = ${slope}x + b`}的图象经过点${math`(${x}, ${y})`}，求${math`b`}的值。`,
    },
    answer: createNumberAnswer(intercept, { layout: math`b = □` }),
    hint: {
      en: 'The coordinates of a point on the line make its equation true.',
      zh: '图象上的点，坐标一定满足函数解析式。',
    },
    steps: explainIntercept({ slope, intercept }, [x, y]),
    slips: { swappedInputAndOutput: x - slope * y, readAnyPointAsIntercept: y },
  };
}

function askFromPoints(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const line = {
    slope: random.pickNonZero(maxCoefficient),
    intercept: random.pickNonZero(5),
  };
  const { slope, intercept } = line;
  const [x1, x2] = sortAscending(random.pickMany([-3, -2, -1, 1, 2, 3], 2));
  const [y1, y2] = [x1, x2].map(x => slope * x + intercept);
  const letter = createSlopeLetter();
  return {
    form: 'twoPoints',
    prompt: {
      en: text`The line ${formatGeneralLine()} passes through ${math`(${x1}, ${y1})`} and ${math`(${x2}, ${y2})`}. Find ${letter} and ${math`b`}.`,
      zh: text`一次函数${formatGeneralLine()}的图象经过点${math`(${x1}, ${y1})`}和${math`(${x2}, ${y2})`}，求${letter}和${math`b`}的值。`,
    },
    answer: createLineAnswer(line),
    hint: {
      en: 'Substitute each point to get two equations, then subtract one from the other.',
      zh: '把两个点的坐标分别代入，列出方程组再求解。',
    },
    steps: [
      {
        en: 'Substitute both points.',
        zh: '用待定系数法，把两点的坐标分别代入。',
        equation: toSystem(
          algebra`${x1}${letter} + b = ${y1}`,
          algebra`${x2}${letter} + b = ${y2}`,
        ),
      },
      {
        en: text`Subtract the first equation from the second to remove ${math`b`}, then solve.`,
        zh: text`两式相减，消去${math`b`}，求出${letter}。`,
        equation: math`${letter} = (${y2} - ${y1})/(${x2} - ${x1}) = ${slope}`,
      },
      ...explainIntercept(line, [x1, y1]),
      {
        en: 'Check with the other point.',
        zh: '用另一个点检验。',
        equation: math`${substituteInto([slope, intercept], x2)} = ${y2}`,
      },
    ],
    slips: {
      swappedSlopeAndIntercept: [intercept, slope],
      readAnyPointAsIntercept: [slope, y1],
    },
  };
}

function askFromGraph(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const { run, ...line } = random.pickWhere(
    () => ({
      slope: random.pickNonZero(maxCoefficient),
      intercept: random.pickNonZero(4),
      run: random.pickInteger(1, 3),
    }),
    candidate =>
      isOnGrid([
        candidate.run,
        candidate.slope * candidate.run + candidate.intercept,
      ]),
  );
  const { slope, intercept } = line;
  const y = slope * run + intercept;
  const letter = createSlopeLetter();
  return {
    form: 'graph',
    prompt: {
      en: text`This is the line ${formatGeneralLine()}. Find ${letter} and ${math`b`}.`,
      zh: text`一次函数${formatGeneralLine()}的图象如图，求${letter}和${math`b`}。`,
    },
    diagram: {
      ...plotLines(line),
      points: [{ at: [0, intercept] }, { at: [run, y] }],
    },
    answer: createLineAnswer(line),
    hint: {
      en: text`Start where the line crosses the ${math`y`}-axis. Then use the other point.`,
      zh: text`先看直线与${math`y`}轴的交点，再利用另一个点。`,
    },
    steps: [
      {
        en: text`The line crosses the ${math`y`}-axis at ${math`(0, ${intercept})`}.`,
        zh: text`直线与${math`y`}轴交于点${math`(0, ${intercept})`}。`,
        equation: math`b = ${intercept}`,
      },
      {
        en: text`It also passes through ${math`(${run}, ${y})`}. Divide the rise by the run.`,
        zh: text`直线还经过点${math`(${run}, ${y})`}，用${math`y`}的变化量除以${math`x`}的变化量。`,
        equation: math`${letter} = (${y} - ${intercept})/(${run} - 0) = ${slope}`,
      },
    ],
    slips: {
      swappedSlopeAndIntercept: [intercept, slope],
      reversedSlopeSign: [-slope, intercept],
    },
    identity: `graph ${slope} ${intercept}`,
  };
}

export function generateEquationOfALine(
  random: Random,
  params: CoefficientParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askIntercept, askFromGraph],
    [askFromPoints],
  )(random, params);
}
