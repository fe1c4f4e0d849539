export type Relation = 'parallel' | 'perpendicular';

export const RELATIONS: readonly Relation[] = ['parallel', 'perpendicular'];

export const RELATION_NAMES = {
  parallel: { en: 'parallel', zh: '互相平行' },
  perpendicular: { en: 'perpendicular', zh: '互相垂直' },
};

export const RELATION_DEFINITIONS = {
  parallel: {
    en: 'Parallel lines stay the same distance apart and never meet.',
    zh: '在同一平面内，不相交的两条直线互相平行。',
  },
  perpendicular: {
    en: 'Perpendicular lines meet at a right angle.',
    zh: '两条直线相交成直角，就说它们互相垂直。',
  },
};
