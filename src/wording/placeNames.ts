import type { Bilingual } from '../types/language';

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

/** From the decimal point rightward. */
const DECIMAL_PLACE_NAMES: readonly Bilingual[] = [
  { en: 'tenth', zh: '十分' },
  { en: 'hundredth', zh: '百分' },
  { en: 'thousandth', zh: '千分' },
  { en: 'ten-thousandth', zh: '万分' },
];

/** "tens" and 十位 for an `exponent` of 1; "tenths" and 十分位 for −1. */
export function getPlaceName(exponent: number): Bilingual {
  const { en, zh } =
    exponent < 0
      ? DECIMAL_PLACE_NAMES[-exponent - 1]
      : COUNTING_UNIT_NAMES[exponent];
  return { en: `${en}s`, zh: `${exponent === 0 ? '个' : zh}位` };
}
