export const TRIG_RATIOS = {
  sin: {
    numeratorSide: 'opposite',
    denominatorSide: 'hypotenuse',
    en: 'Sine is the opposite side over the hypotenuse.',
    zh: '正弦等于对边比斜边。',
  },
  cos: {
    numeratorSide: 'adjacent',
    denominatorSide: 'hypotenuse',
    en: 'Cosine is the adjacent side over the hypotenuse.',
    zh: '余弦等于邻边比斜边。',
  },
  tan: {
    numeratorSide: 'opposite',
    denominatorSide: 'adjacent',
    en: 'Tangent is the opposite side over the adjacent side.',
    zh: '正切等于对边比邻边。',
  },
} as const;

export type RatioName = keyof typeof TRIG_RATIOS;
