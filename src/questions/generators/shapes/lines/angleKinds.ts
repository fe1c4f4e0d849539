export type AngleKind = 'acute' | 'right' | 'obtuse';

export const ANGLE_KINDS: readonly AngleKind[] = ['acute', 'right', 'obtuse'];

export const ANGLE_KIND_NAMES = {
  acute: { en: 'acute', zh: '锐角' },
  right: { en: 'right', zh: '直角' },
  obtuse: { en: 'obtuse', zh: '钝角' },
};

export function classifyAngle(degrees: number): AngleKind {
  if (degrees === 90) {
    return 'right';
  }
  return degrees < 90 ? 'acute' : 'obtuse';
}
