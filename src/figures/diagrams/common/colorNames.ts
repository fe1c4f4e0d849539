import type { ChalkColor } from '../../../types/chalk';
import type { Bilingual } from '../../../types/language';

export const COLOR_NAMES: Record<ChalkColor, Bilingual> = {
  chalk: { en: 'white', zh: '白色' },
  dim: { en: 'gray', zh: '灰色' },
  yellow: { en: 'yellow', zh: '黄色' },
  mint: { en: 'green', zh: '绿色' },
  coral: { en: 'red', zh: '红色' },
  sky: { en: 'blue', zh: '蓝色' },
  lilac: { en: 'purple', zh: '紫色' },
};
