import {
  addPoints,
  createRange,
  findBounds,
  namePoints,
  sortAscending,
  type Point,
  type Random,
  type ShapeDiagram,
  type Triangle,
} from '../../authoring';

/** Three different lengths, ascending, of a triangle that is wide enough to label. */
export function pickScaleneSides(random: Random, maxLength: number): number[] {
  return random.pickWhere(
    () => sortAscending(random.pickMany(createRange(3, maxLength), 3)),
    ([short, middle, long]) =>
      4 * (short + middle) >= 5 * long && 2 * short >= long,
  );
}

/** Never 60°, at which the apex and base angles are equal and copying the given angle would be right. */
export function pickBaseAngle(random: Random, angleStep: number): number {
  return random.pickOne(
    createRange(30, 72, angleStep).filter(angle => angle !== 60),
  );
}

/** △ABC with an image beside it. `imageNames` lists the images of A, B and C in that order. */
export function constructTrianglePair(
  random: Random,
  triangle: Triangle,
  imageNames = 'DEF',
  scale = 1,
): Pick<
  ShapeDiagram,
  'points' | 'polygons' | 'size' | 'rotation' | 'isMirrored'
> {
  const [xSign, ySign] = random.pickOne([
    [1, 1],
    [-1, 1],
    [-1, -1],
  ]);
  const original = [triangle.A, triangle.B, triangle.C];
  const image = original.map<Point>(([x, y]) => [
    xSign * scale * x,
    ySign * scale * y,
  ]);
  const originalBounds = findBounds(original);
  const imageBounds = findBounds(image);
  const gap = 0.25 * (1 + scale) * (originalBounds.right - originalBounds.left);
  const offset: Point = [
    originalBounds.right + gap - imageBounds.left,
    originalBounds.top - imageBounds.top,
  ];
  return {
    points: {
      ...triangle,
      ...namePoints(
        imageNames,
        image.map(point => addPoints(point, offset)),
      ),
    },
    polygons: [{ vertices: 'ABC' }, { vertices: imageNames }],
    size: [270, 130],
    rotation: 0,
    isMirrored: false,
  };
}
