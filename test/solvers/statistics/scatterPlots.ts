import { evaluate, isSatisfied } from '../evaluate';
import { createFormSolver } from '../forms';
import { findMaximum, findUnique, listIntegers } from '../search';
import { computeMean } from './data';

const STRONG_CORRELATION = 0.85;
const WEAK_CORRELATION = 0.3;

function computeCovariance(points, firstAxis, secondAxis) {
  const computeAxisMean = axis => computeMean(points.map(point => point[axis]));
  const products = points.map(point => point[firstAxis] * point[secondAxis]);
  return (
    computeMean(products) -
    computeAxisMean(firstAxis) * computeAxisMean(secondAxis)
  );
}

function computeCorrelation(points) {
  return (
    computeCovariance(points, 0, 1) /
    Math.sqrt(computeCovariance(points, 0, 0) * computeCovariance(points, 1, 1))
  );
}

function solveAssociation({ diagram }) {
  const correlation = computeCorrelation(diagram.points);
  if (Math.abs(correlation) < WEAK_CORRELATION) {
    return 'No clear association';
  }
  if (Math.abs(correlation) < STRONG_CORRELATION) {
    throw new Error(`Correlation ${correlation} is ambiguous`);
  }
  return correlation > 0 ? 'Positive association' : 'Negative association';
}

/** The outlier is the point whose removal leaves the strongest correlation. */
function solveOutlier({ diagram: { points, namedPoints } }) {
  const outlier = findMaximum(points, removed =>
    Math.abs(computeCorrelation(points.filter(point => point !== removed))),
  );
  const name = findUnique(
    Object.keys(namedPoints),
    key => String(namedPoints[key]) === String(outlier),
  );
  return `Point ${name}`;
}

export const solveScatterPlot = createFormSolver({
  association: solveAssociation,
  countAbove: ({ diagram, numbers: [limit] }) =>
    diagram.points.filter(([, value]) => value > limit).length,
  outlier: solveOutlier,
});

function predictY({ values: [equation] }, x) {
  return evaluate(equation.items[1], { x });
}

export const solveTrendLine = createFormSolver({
  predictY: view => predictY(view, view.numbers.at(-1)),
  predictX: ({ values: [equation], numbers }) =>
    findUnique(listIntegers(0, 50), x =>
      isSatisfied(equation, { x, y: numbers.at(-1) }),
    ),
  predictChange: view => {
    const change = predictY(view, view.numbers.at(-1)) - predictY(view, 0);
    return view.text.includes(' rise ') ? change : -change;
  },
});
