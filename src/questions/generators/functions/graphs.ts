import {
  algebra,
  createPlane,
  joinSentences,
  math,
  toWord,
  type CoordPlaneDiagram,
  type Diagram,
  type Expression,
  type Point,
  type Random,
  type Sentence,
  type Value,
} from '../../authoring';

export interface LinearFunction {
  slope: number;
  intercept: number;
}

export interface CoefficientParams {
  maxCoefficient: number;
}

const GRID_LIMIT = 5;

export function createGrid(
  contents: Partial<CoordPlaneDiagram> = {},
): CoordPlaneDiagram {
  return { ...createPlane(-GRID_LIMIT, GRID_LIMIT), ...contents };
}

export function isOnGrid(point: Point): boolean {
  return point.every(coordinate => Math.abs(coordinate) <= GRID_LIMIT);
}

/** A point inside the grid and off both axes. */
export function pickGridPoint(random: Random): Point {
  return [
    random.pickNonZero(GRID_LIMIT - 1),
    random.pickNonZero(GRID_LIMIT - 1),
  ];
}

export function markSolution(
  plane: CoordPlaneDiagram,
  ...solutions: Point[]
): CoordPlaneDiagram {
  return {
    ...plane,
    points: [
      ...(plane.points ?? []),
      ...solutions.map(at => ({ at, color: 'yellow' as const })),
    ],
  };
}

/** Rules out a rounded decimal, which would be graded wrong. */
export function appendFractionNote(question: Sentence): Sentence {
  return joinSentences([
    question,
    { en: 'Use a fraction if needed.', zh: '结果可用分数表示。' },
  ]);
}

export function createValueTable(xValues: Value[], yValues: Value[]): Diagram {
  return {
    type: 'table',
    headers: 'column',
    rows: [
      [math`x`, ...xValues],
      [math`y`, ...yValues],
    ],
  };
}

/** Chinese writes y = kx + b where English writes y = mx + b. */
export function createSlopeLetter(): Expression {
  return toWord({ en: 'm', zh: 'k' });
}

export function formatLinear({ slope, intercept }: LinearFunction): Expression {
  return algebra`y = ${slope}x + ${intercept}`;
}

export function plotLines(...lines: LinearFunction[]): CoordPlaneDiagram {
  return createGrid({
    curves: lines.map((line, index) => ({
      kind: 'line',
      ...line,
      color: index === 0 ? 'sky' : 'coral',
    })),
  });
}
