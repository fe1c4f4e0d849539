import {
  joinSentences,
  math,
  movePoint,
  text,
  type Expression,
  type Point,
  type Random,
  type ShapeDiagram,
  type Triangle,
  type Value,
} from '../../authoring';

type Segment = NonNullable<ShapeDiagram['segments']>[number];

type Angle = NonNullable<ShapeDiagram['angles']>[number];

type Marks = Partial<
  Pick<ShapeDiagram, 'points' | 'segments' | 'angles' | 'arrangement'>
>;

const ROTATIONS = [0, 0, 12, -12, 180];

/** A figure in a random orientation, unless `parts` sets one. */
export function createFigure(
  random: Random,
  parts: Omit<ShapeDiagram, 'type'>,
): ShapeDiagram {
  return {
    type: 'shape',
    rotation: random.pickOne(ROTATIONS),
    isMirrored: random.pickBoolean(),
    ...parts,
  };
}

export function extendFigure(
  figure: ShapeDiagram,
  {
    points,
    segments = [],
    angles = [],
    arrangement = figure.arrangement,
  }: Marks,
): ShapeDiagram {
  return {
    ...figure,
    points: { ...figure.points, ...points },
    segments: [...(figure.segments ?? []), ...segments],
    angles: [...(figure.angles ?? []), ...angles],
    arrangement,
  };
}

/** Appends a given fact, such as "OE ⊥ AB", to the figure's description. */
export function appendGiven(
  figure: ShapeDiagram,
  fact: Expression,
): ShapeDiagram {
  return {
    ...figure,
    description: joinSentences([
      figure.description,
      { en: text`${fact}.`, zh: text`已知${fact}。` },
    ]),
  };
}

/** O at the origin, and each named point at `radius` from it in the given direction. */
export function constructRays(
  directions: Record<string, number>,
  radius = 1,
): Record<string, Point> {
  const origin: Point = [0, 0];
  return {
    O: origin,
    ...Object.fromEntries(
      Object.entries(directions).map(([name, direction]) => [
        name,
        movePoint(origin, direction, radius),
      ]),
    ),
  };
}

/** The right angle is at C, and BC lies on the x-axis. */
export function constructRightTriangle(bc: number, ac: number): Triangle {
  return { A: [bc, ac], B: [0, 0], C: [bc, 0] };
}

export function listSegments(...names: string[]): Segment[] {
  return names.map(ends => ({ ends }));
}

export function markLength(ends: string, label: Value): Segment {
  return { ends, label };
}

export function markEqualSegments(names: string[], tickCount = 1): Segment[] {
  return names.map(ends => ({ ends, tickCount }));
}

export function markParallelSegments(...names: string[]): Segment[] {
  return names.map(ends => ({ ends, arrowCount: 1 }));
}

export function markAuxiliaryLine(ends: string): Segment {
  return { ends, isDashed: true, color: 'coral' };
}

export function markAngle(vertices: string, degrees: Value): Angle {
  return { vertices, label: math`${degrees}°` };
}

export function markRightAngle(vertices: string): Angle {
  return { vertices, isRight: true };
}

export function markEqualAngles(names: string[], arcCount = 1): Angle[] {
  return names.map(vertices => ({ vertices, arcCount }));
}
