import {
  addPoints,
  math,
  Random,
  text,
  type Point,
  type Step,
} from '../../../authoring';
import { isOnPlane } from './gridPoints';

/** A center other than the origin from which every one of `offsets` stays on the plane. */
export function pickCenter(random: Random, offsets: Point[]): Point {
  return random.pickWhere<Point>(
    () => [random.pickInteger(-3, 3), random.pickInteger(-3, 3)],
    center =>
      center.some(coordinate => coordinate !== 0) &&
      offsets.every(offset => isOnPlane(addPoints(center, offset))),
  );
}

export function explainOffset(center: Point, offset: Point): Step {
  return {
    en: text`Measure ${math`A`} from the center ${math`P`} by subtracting coordinates.`,
    zh: text`坐标相减，求出点${math`A`}相对于中心${math`P`}的位置。`,
    equation: offset.map(
      (distance, axisIndex) =>
        math`${center[axisIndex] + distance} - ${center[axisIndex]} = ${distance}`,
    ),
  };
}

export function explainReturnToCenter(center: Point, offset: Point): Step {
  return {
    en: text`Add that to the coordinates of ${math`P`}.`,
    zh: text`再加上点${math`P`}的坐标。`,
    equation: offset.map(
      (distance, axisIndex) =>
        math`${center[axisIndex]} + ${distance} = ${center[axisIndex] + distance}`,
    ),
  };
}
