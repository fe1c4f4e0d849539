import type { Bilingual } from '../../../types/language';

/** Indexed by exponent: index 3 is the place worth 10³. */
export const COUNTING_UNIT_NAMES: readonly Bilingual[] = [
  { en: 'one', zh: '一' },
  { en: 'ten', zh: '十' },
  { en: 'hundred', zh: '百' },
  { en: 'thousand', zh: '千' },
  { en: 'ten thousand', zh: '万' },
  { en: 'hundred thousand', zh: '十万' },
  { en: 'million', zh: '百万' },
  { en: 'ten million', zh: '千万' },
  { en: 'hundred million', zh: '亿' },
];

/** "tens" and 十位. */
export function getPlaceName(exponent: number): Bilingual {
  const { en, zh } = COUNTING_UNIT_NAMES[exponent];
  return { en: `${en}s`, zh: `${exponent === 0 ? '个' : zh}位` };
}
