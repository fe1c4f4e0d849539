import {
  createBoxesAnswer,
  createChoiceAnswer,
  createPointAnswer,
  math,
  pickForLevel,
  text,
  toSystem,
  type CoordPlaneDiagram,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { substituteInto } from './equationSteps';
import {
  createGrid,
  formatLinear,
  isOnGrid,
  markSolution,
  pickGridPoint,
  plotLines,
  type CoefficientParams,
  type LinearFunction,
} from './graphs';

interface LinearSystem {
  lines: LinearFunction[];
  solution: Point;
}

function pickSystem(random: Random, maxCoefficient: number): LinearSystem {
  return random.pickWhere(
    () => {
      const [x, y] = pickGridPoint(random);
      // Slopes of opposite signs cross at an angle wide enough to read.
      const slopes = random
        .shuffleItems([1, -1])
        .map(sign => sign * random.pickInteger(1, maxCoefficient));
      return {
        lines: slopes.map(slope => ({ slope, intercept: y - slope * x })),
        solution: [x, y] as const,
      };
    },
    ({ lines }) =>
      lines.every(
        ({ slope, intercept }) =>
          intercept !== 0 &&
          isOnGrid([0, intercept]) &&
          isOnGrid([1, slope + intercept]),
      ),
  );
}

function explainIntersection(graph: CoordPlaneDiagram, [x, y]: Point): Step {
  return {
    en: text`The lines meet at ${math`(${x}, ${y})`}.`,
    zh: text`两条直线相交于点${math`(${x}, ${y})`}。`,
    diagram: markSolution(graph, [x, y]),
  };
}

function explainCheck({ lines, solution: [x, y] }: LinearSystem): Step {
  return {
    en: text`Check that ${math`x = ${x}`} gives the same ${math`y`} in both equations.`,
    zh: text`检验：把${math`x = ${x}`}代入两个解析式，${math`y`}的值相同。`,
    equation: lines.map(
      ({ slope, intercept }) =>
        math`${substituteInto([slope, intercept], x)} = ${y}`,
    ),
  };
}

function askSolution(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const system = pickSystem(random, maxCoefficient);
  const [x, y] = system.solution;
  return {
    form: 'readSolution',
    prompt: {
      en: 'Solve the system graphed here.',
      zh: '根据图象写出方程组的解。',
    },
    diagram: plotLines(...system.lines),
    answer: createBoxesAnswer([x, y], { layout: math`x = □, y = □` }),
    hint: {
      en: 'A solution fits both equations. Which point lies on both lines?',
      zh: '方程组的解同时满足两个方程。哪个点同时在两条直线上？',
    },
    steps: [
      explainIntersection(plotLines(...system.lines), system.solution),
      {
        en: 'The coordinates of that point fit both equations.',
        zh: '交点的坐标就是方程组的解。',
        equation: toSystem(math`x = ${x}`, math`y = ${y}`),
      },
    ],
    slips: { swappedInputAndOutput: [y, x] },
  };
}

function askIntersection(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const system = pickSystem(random, maxCoefficient);
  const [drawn, other] = system.lines;
  const [x, y] = system.solution;
  return {
    form: 'tapIntersection',
    prompt: {
      en: text`The line ${formatLinear(drawn)} is drawn. Tap where ${formatLinear(other)} meets it.`,
      zh: text`图中是直线${formatLinear(drawn)}，点出它与直线${formatLinear(other)}的交点。`,
    },
    diagram: plotLines(drawn),
    answer: createPointAnswer([x, y]),
    hint: {
      en: 'Find two points of the second line, and follow it until it meets the first.',
      zh: '先找出第二条直线上的两个点，再顺着它找交点。',
    },
    steps: [
      {
        en: text`Substitute ${math`x = 0`} and ${math`x = 1`} into ${formatLinear(other)}. Draw its line through ${math`(0, ${other.intercept})`} and ${math`(1, ${other.slope + other.intercept})`}.`,
        zh: text`把${math`x = 0`}和${math`x = 1`}分别代入${formatLinear(other)}，过点${math`(0, ${other.intercept})`}和${math`(1, ${other.slope + other.intercept})`}画出这条直线。`,
      },
      explainIntersection(plotLines(drawn, other), system.solution),
      explainCheck(system),
    ],
    slips: { swappedInputAndOutput: [y, x] },
  };
}

function askInequality(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const { lines, solution } = random.pickWhere(
    () => pickSystem(random, maxCoefficient),
    system => system.solution[0] !== system.solution[1],
  );
  const [x, y] = solution;
  const isRight = lines[0].slope > lines[1].slope;
  const [sign, oppositeSign] = isRight ? ['>', '<'] : ['<', '>'];
  const graph = createGrid({
    curves: [
      { kind: 'line', ...lines[0] },
      { kind: 'line', ...lines[1], color: 'coral', isDashed: true },
    ],
  });
  return {
    form: 'inequality',
    prompt: {
      en: text`The solid line is ${math`y_1`} and the dashed line is ${math`y_2`}. Solve ${math`y_1 > y_2`}.`,
      zh: text`实线是${math`y_1`}的图象，虚线是${math`y_2`}的图象。求${math`y_1 > y_2`}的解集。`,
    },
    diagram: graph,
    answer: createChoiceAnswer(math`x ${sign} ${x}`, [
      math`x ${oppositeSign} ${y}`,
    ]),
    hint: {
      en: 'On which side of the crossing point is the solid line higher?',
      zh: '在交点的哪一侧，实线在虚线的上方？',
    },
    steps: [
      explainIntersection(graph, solution),
      {
        en: text`The solid line is higher to the ${isRight ? 'right' : 'left'} of that point.`,
        zh: text`在交点的${isRight ? '右' : '左'}侧，实线在虚线上方。`,
        equation: math`x ${sign} ${x}`,
      },
    ],
    slips: {
      choseWrongSideOfBoundary: math`x ${oppositeSign} ${x}`,
      swappedInputAndOutput: math`x ${sign} ${y}`,
    },
  };
}

export function generateGraphicalSystems(
  random: Random,
  params: CoefficientParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSolution],
    [askIntersection, askInequality],
  )(random, params);
}
