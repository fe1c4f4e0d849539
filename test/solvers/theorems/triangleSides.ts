import { isClose } from '../evaluate';
import { measureAngle } from '../geometry';
import { sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';
import { toBoxValue } from './scaleFigures';

/** Heron's formula: 0 or NaN where the sides make no triangle. */
function computeArea([a, b, c]) {
  const s = (a + b + c) / 2;
  return Math.sqrt(s * (s - a) * (s - b) * (s - c));
}

function isTriangle(sides) {
  return computeArea(sides) > 0;
}

function constructTriangle([ab, bc, ac]) {
  const x = (ab ** 2 + bc ** 2 - ac ** 2) / (2 * bc);
  return { A: [x, Math.sqrt(ab ** 2 - x ** 2)], B: [0, 0], C: [bc, 0] };
}

export function solveTriangleInequality({ form, numbers }) {
  switch (form) {
    case 'isoscelesPerimeter':
      return sumValues(
        findUnique(
          numbers.map(leg => [...numbers, leg]),
          isTriangle,
        ),
      );
    case 'range':
      // The bounds are the two lengths at which the triangle is degenerate.
      return listIntegers(0, 100).filter(
        side => computeArea([...numbers, side]) === 0,
      );
    default:
      return choice => isTriangle([...numbers, ...choice.numbers]);
  }
}

function findRightAngle(sides) {
  const points = constructTriangle(sides);
  return ['CAB', 'ABC', 'BCA'].find(vertices =>
    isClose(measureAngle(points, vertices), 90),
  );
}

export function solvePythagoreanConverse({ form, numbers }) {
  if (form === 'sideSet') {
    return choice => findRightAngle(choice.numbers) !== undefined;
  }
  if (!isTriangle(numbers)) {
    throw new Error(`The sides ${numbers} make no triangle`);
  }
  if (form === 'area') {
    return computeArea(numbers);
  }
  const rightAngle = findRightAngle(numbers);
  return rightAngle ? `∠${rightAngle[1]}` : 'None of them';
}

export function solveDistance({ numbers, diagram, layout }) {
  const [x1, y1, x2, y2] = diagram?.points.flatMap(({ at }) => at) ?? numbers;
  return toBoxValue(layout, Math.hypot(x2 - x1, y2 - y1));
}
