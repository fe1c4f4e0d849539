import { splitPointNames } from '../../../src/figures/constructions';
import {
  getVector,
  measureAngle,
  measureAngleBetween,
} from '../../solvers/geometry';
import { evaluateInBaseUnits } from '../../solvers/units';

const ANGLE_TOLERANCE = 0.6;
const LENGTH_TOLERANCE = 0.02;

function areNearlyEqual(values) {
  return values.every(
    value => Math.abs(value / values[0] - 1) <= LENGTH_TOLERANCE,
  );
}

/** Checks that a shape diagram's labels and marks agree with its coordinates. */
export function* checkScale({ points, angles = [], segments = [] }) {
  const measuredAngles = angles.map(angle => ({
    ...angle,
    degrees: measureAngle(points, splitPointNames(angle.vertices)),
  }));
  for (const { vertices, label, isRight, degrees } of measuredAngles) {
    const labeled = label?.kind === 'suffix' ? evaluateInBaseUnits(label) : NaN;
    if (Math.abs((isRight ? 90 : labeled) - degrees) > ANGLE_TOLERANCE) {
      yield `angle ${vertices} is marked ${isRight ? 90 : labeled}° but drawn at ${degrees.toFixed(1)}°`;
    }
  }
  const measuredSegments = segments.map(segment => {
    const vector = getVector(points, splitPointNames(segment.ends));
    return { ...segment, vector, length: Math.hypot(...vector) };
  });
  const scales = measuredSegments
    .filter(({ label }) => label !== undefined)
    .map(({ label, length }) => length / evaluateInBaseUnits(label))
    .filter(Number.isFinite);
  if (!areNearlyEqual(scales)) {
    yield 'labeled lengths are not drawn to one scale';
  }
  for (const count of [1, 2, 3]) {
    if (
      !areNearlyEqual(
        measuredSegments
          .filter(({ tickCount }) => tickCount === count)
          .map(({ length }) => length),
      )
    ) {
      yield `segments with tickCount ${count} are not equal`;
    }
    if (
      !areNearlyEqual(
        measuredAngles
          .filter(({ arcCount }) => arcCount === count)
          .map(({ degrees }) => degrees),
      )
    ) {
      yield `angles with arcCount ${count} are not equal`;
    }
    const parallels = measuredSegments.filter(
      ({ arrowCount }) => arrowCount === count,
    );
    if (
      parallels.some(
        ({ vector }) =>
          measureAngleBetween(vector, parallels[0].vector) > ANGLE_TOLERANCE,
      )
    ) {
      yield `segments with arrowCount ${count} do not point the same way`;
    }
  }
}
