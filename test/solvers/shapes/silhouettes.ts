import { isNear, measureExtent } from './outlines';
import { isShape } from './shapeNames';

/** The shape's name, width and height when `solid` is seen from "front", "left", "right" or "top". */
export function projectSolid(solid, viewpoint) {
  if (solid.shape === 'cube') {
    return { name: 'square', width: solid.edge, height: solid.edge };
  }
  if (solid.shape === 'cuboid') {
    const isSideView = viewpoint === 'left' || viewpoint === 'right';
    const width = isSideView ? solid.width : solid.length;
    const height = viewpoint === 'top' ? solid.width : solid.height;
    return { name: width === height ? 'square' : 'rectangle', width, height };
  }
  const diameter = 2 * solid.radius;
  if (solid.shape === 'sphere' || viewpoint === 'top') {
    return { name: 'circle', width: diameter, height: diameter };
  }
  const name = { cone: 'triangle', cylinder: 'rectangle' }[solid.shape];
  return { name, width: diameter, height: solid.height };
}

export function isSilhouette(outline, solid, viewpoint) {
  const expected = projectSolid(solid, viewpoint);
  const [width, height] = measureExtent(outline);
  return (
    isShape(outline, expected.name) &&
    isNear(width / height, expected.width / expected.height)
  );
}
