import type { Diagram, Random, Step } from '../../authoring';
import { appendResult } from '../../common/measures/measures';
import {
  calculateCircleArea,
  explainRadius,
  getGivenLength,
  pickCircle,
  type Circle,
  type RadiusParams,
} from './circles';
import { createSolidFigure } from './solids';

export interface CircularSolid extends Circle {
  height: number;
}

/** The proportions leave room for the labels of a cone or a cylinder. */
export function pickCircularSolid(
  random: Random,
  params: RadiusParams,
): CircularSolid {
  const circle = pickCircle(random, params);
  return {
    ...circle,
    height: random.pickInteger(
      circle.radius + 1,
      Math.floor(circle.radius * 2.5),
    ),
  };
}

export function createCircularSolidFigure(
  shape: 'cylinder' | 'cone',
  solid: CircularSolid,
): Diagram {
  const { radius, height, given, units } = solid;
  return createSolidFigure(
    { shape, radius, height },
    { [given]: getGivenLength(solid), height },
    units.length,
  );
}

export function explainCircularBase(circle: Circle): Step[] {
  return [
    ...explainRadius(circle),
    {
      en: 'Find the area of the circular base.',
      zh: '求出底面圆的面积。',
      equation: appendResult(
        calculateCircleArea(circle.radius),
        circle.units.area,
      ),
    },
  ];
}
