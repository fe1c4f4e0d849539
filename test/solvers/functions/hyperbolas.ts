import {
  isOnGraph,
  listEquations,
  listGivenPoints,
  searchIntegers,
} from './graphs';

export function solveInverseProportion(view) {
  const [equation] = listEquations(view);
  const [knownPoint, otherPoint] = listGivenPoints(view);
  const [k] = searchIntegers(1, 200, ([candidate]) =>
    isOnGraph(equation, knownPoint, { k: candidate }),
  );
  switch (view.form) {
    case 'missingCoordinate':
      return searchIntegers(1, 200, ([n]) =>
        isOnGraph(equation, otherPoint, { k, n }),
      );
    case 'pointOnGraph':
      return ({ numbers }) => isOnGraph(equation, numbers, { k });
    case 'rectangleArea':
      // The sketch has no scale, so it shows only the sign of k.
      return Math.sign(k) * view.numbers[0];
    default:
      return k;
  }
}
