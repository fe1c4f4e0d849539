import { isClose } from '../evaluate';
import {
  listCorners,
  measureAngle,
  measureArea,
  measureLength,
} from '../geometry';
import { sortAscending, sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';
import { solveByMeasuring } from './scaleFigures';

function normalizeSizes(sizes) {
  const total = sumValues(sizes);
  return sortAscending(sizes.map(size => size / total));
}

function areProportional(first, second) {
  const expected = normalizeSizes(first);
  return normalizeSizes(second).every((share, index) =>
    isClose(share, expected[index]),
  );
}

export function solveSimilarityTest(view) {
  const measureTriangle = measure =>
    listCorners('ABC').map(corner => measure(view.diagram.points, corner));
  switch (view.form) {
    case 'byAngles':
      return ({ numbers }) =>
        areProportional(measureTriangle(measureAngle), [
          ...numbers,
          180 - sumValues(numbers),
        ]);
    case 'bySides':
      return ({ numbers }) =>
        areProportional(measureTriangle(measureLength), numbers);
    default:
      return solveByMeasuring(view);
  }
}

export function solveSimilarFigures(view) {
  const { form, numbers, diagram } = view;
  if (form === 'area') {
    const { points } = diagram;
    return (
      (numbers[0] / measureArea(points, 'ABC')) * measureArea(points, 'DEF')
    );
  }
  if (form === 'sideFromAreas') {
    const [firstArea, secondArea, base] = numbers;
    const height = (2 * firstArea) / base;
    return findUnique(listIntegers(1, 200), side =>
      isClose((side * height * (side / base)) / 2, secondArea),
    );
  }
  return solveByMeasuring(view);
}
