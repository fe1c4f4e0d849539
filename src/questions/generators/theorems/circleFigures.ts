import type { ShapeDiagram } from '../../authoring';
import { constructRays } from './figureMarks';

/** A unit circle with center O, and points on it in the given directions. */
export function constructCircle(
  directions: Record<string, number>,
): Pick<ShapeDiagram, 'points' | 'circles' | 'dots' | 'size'> {
  return {
    points: constructRays(directions),
    circles: [{ center: 'O', radius: 1, color: 'dim' }],
    dots: 'O',
    size: [240, 170],
  };
}
