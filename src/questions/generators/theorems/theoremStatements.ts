import {
  math,
  text,
  type Expression,
  type Sentence,
  type Step,
} from '../../authoring';

/** The theorems that the steps of more than one topic cite. */
export const THEOREMS = {
  linearPair: {
    en: 'The angles of a linear pair are supplementary.',
    zh: '邻补角互补。',
  },
  acuteAngles: {
    en: 'The acute angles of a right triangle are complementary.',
    zh: '直角三角形的两个锐角互余。',
  },
  exteriorAngle: {
    en: 'An exterior angle of a triangle equals the sum of the two remote interior angles.',
    zh: '三角形的外角等于与它不相邻的两个内角的和。',
  },
  baseAngles: {
    en: 'Angles opposite equal sides are equal.',
    zh: '等边对等角。',
  },
  correspondingAngles: {
    en: 'When lines are parallel, corresponding angles are equal.',
    zh: '两直线平行，同位角相等。',
  },
  alternateAngles: {
    en: 'When lines are parallel, alternate interior angles are equal.',
    zh: '两直线平行，内错角相等。',
  },
  sameSideAngles: {
    en: 'When lines are parallel, same-side interior angles are supplementary.',
    zh: '两直线平行，同旁内角互补。',
  },
  inscribedAngle: {
    en: 'An inscribed angle is half the central angle on the same arc.',
    zh: '一条弧所对的圆周角等于它所对的圆心角的一半。',
  },
} satisfies Record<string, Sentence>;

export function explainTriangleSum(equation: Expression): Step {
  return {
    en: text`The angles of a triangle add up to ${math`180°`}.`,
    zh: text`三角形的内角和是${math`180°`}。`,
    equation,
  };
}
