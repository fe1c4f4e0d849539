import { isClose } from '../evaluate';
import { listCorners, measureAngle } from '../geometry';
import { sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';
import { solveByMeasuring } from './scaleFigures';

const ANGLES = listIntegers(1, 179);
const SIDE_COUNT_CANDIDATES = listIntegers(3, 360);
const POLYGON_NAMES = {
  5: 'pentagon',
  6: 'hexagon',
  7: 'heptagon',
  8: 'octagon',
  9: 'nonagon',
  10: 'decagon',
  12: 'dodecagon',
};

function searchOtherAngle(angle, sum) {
  return findUnique(ANGLES, other => angle + other === sum);
}

export function solveComplementsAndSupplements(view) {
  const { form, text, numbers } = view;
  const [given] = numbers;
  if (form === 'rightAngleOnLine') {
    return solveByMeasuring(view);
  }
  if (form === 'supplementFromComplement') {
    return searchOtherAngle(searchOtherAngle(given, 90), 180);
  }
  const sum = text.includes('complement') ? 90 : 180;
  return text.includes('smaller than')
    ? findUnique(ANGLES, angle => angle + (angle + given) === sum)
    : searchOtherAngle(given, sum);
}

function measureInteriorAngles({ text, diagram: { points } }) {
  const vertices = Object.keys(points);
  if (!text.includes(` ${POLYGON_NAMES[vertices.length]}`)) {
    throw new Error(`The prompt does not name a ${vertices.length}-gon`);
  }
  return listCorners(vertices).map(corner => measureAngle(points, corner));
}

export function solvePolygonAngles(view) {
  const [given] = view.numbers;
  switch (view.form) {
    case 'angleSum':
      return sumValues(measureInteriorAngles(view));
    case 'regularInterior':
      return measureInteriorAngles(view)[0];
    case 'sidesFromExterior':
      return findUnique(SIDE_COUNT_CANDIDATES, count =>
        isClose(count * given, 360),
      );
    case 'sidesFromSum':
      // Each vertex holds a straight angle, and the exterior angles take one full turn.
      return findUnique(
        SIDE_COUNT_CANDIDATES,
        count => count * 180 === given + 360,
      );
    default:
      return solveByMeasuring(view);
  }
}
