import {
  math,
  text,
  type Sentence,
  type ShapeDiagram,
  type Step,
} from '../../../authoring';

export interface CircleSetting {
  radius: number;
  /** From the center to the point or the line. */
  distance: number;
  isDiameterGiven: boolean;
}

/** For a distance less than, equal to and greater than the radius. */
export const CIRCLE_POSITIONS = [
  {
    sign: '<',
    commonPointCount: 2,
    point: { en: 'inside the circle', zh: '在圆内' },
    line: { en: 'a secant of the circle', zh: '相交' },
  },
  {
    sign: '=',
    commonPointCount: 1,
    point: { en: 'on the circle', zh: '在圆上' },
    line: { en: 'a tangent to the circle', zh: '相切' },
  },
  {
    sign: '>',
    commonPointCount: 0,
    point: { en: 'outside the circle', zh: '在圆外' },
    line: { en: 'entirely outside the circle', zh: '相离' },
  },
];

export function findPosition(distance: number, radius: number) {
  return CIRCLE_POSITIONS[Math.sign(distance - radius) + 1];
}

export function describeCircle({
  radius,
  isDiameterGiven,
}: CircleSetting): Sentence {
  return isDiameterGiven
    ? {
        en: text`A circle with center ${math`O`} has diameter ${2 * radius}.`,
        zh: text`${math`⊙O`}的直径是${2 * radius}，`,
      }
    : {
        en: text`A circle with center ${math`O`} has radius ${radius}.`,
        zh: text`${math`⊙O`}的半径是${radius}，`,
      };
}

export function createDistanceFigure(
  { radius, distance }: CircleSetting,
  hasLine: boolean,
): ShapeDiagram {
  const figure: ShapeDiagram = {
    type: 'shape',
    points: { O: [0, 0], P: [distance, 0] },
    circles: [{ center: 'O', radius }],
    segments: [
      {
        ends: 'OP',
        label: distance,
        color: 'sky',
        isDashed: true,
        hasBrace: distance > radius,
      },
    ],
    dots: 'OP',
    description: {
      en: text`A circle with center ${math`O`} and radius ${radius}.`,
      zh: text`半径是${radius}的${math`⊙O`}。`,
    },
  };
  if (!hasLine) {
    return figure;
  }
  return {
    ...figure,
    points: {
      ...figure.points,
      s: [distance, -1.1 * radius],
      e: [distance, 1.1 * radius],
    },
    segments: [...(figure.segments ?? []), { ends: 'se', color: 'yellow' }],
    angles: [{ vertices: 'OPs', isRight: true }],
    notes: [{ at: 'e', label: math`l`, color: 'yellow' }],
  };
}

export function explainComparison({
  radius,
  distance,
  isDiameterGiven,
}: CircleSetting): Step[] {
  const comparison = {
    en: text`Compare the distance ${math`d = ${distance}`} with the radius ${math`r = ${radius}`}.`,
    zh: text`比较距离${math`d = ${distance}`}与半径${math`r = ${radius}`}。`,
    equation: math`d ${findPosition(distance, radius).sign} r`,
  };
  return isDiameterGiven
    ? [
        {
          en: 'The radius is half the diameter.',
          zh: '半径是直径的一半。',
          equation: math`r = ${2 * radius} ÷ 2 = ${radius}`,
        },
        comparison,
      ]
    : [comparison];
}
