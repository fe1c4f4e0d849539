import { compareGrades } from '../curriculum/catalog';
import type { MessageKey } from '../i18n/translate';
import type { GradeId } from '../types/curriculum';

export type Tone = 'playful' | 'plain';

const TIERS = [
  { minStreak: 10, name: 'top' },
  { minStreak: 5, name: 'enthusiastic' },
  { minStreak: 3, name: 'stronger' },
] as const;
const VARIANTS = ['first', 'second', 'third'] as const;

export function getTone(gradeId: GradeId): Tone {
  return compareGrades(gradeId, 'G3') <= 0 ? 'playful' : 'plain';
}

/** Consecutive values of `variantIndex` give different phrases. The message takes a `streak` slot. */
export function getPraiseKey(
  streak: number,
  gradeId: GradeId,
  variantIndex: number,
): MessageKey {
  const tier =
    TIERS.find(({ minStreak }) => streak >= minStreak)?.name ?? 'short';
  return `praise.${getTone(gradeId)}.${tier}.${VARIANTS[variantIndex % VARIANTS.length]}`;
}
