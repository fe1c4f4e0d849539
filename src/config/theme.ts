export const COLORS = {
  room: '#15261F',
  board: '#1F3A2F',
  raised: '#2A4A3D',
  wood: '#B98A57',
  chalk: '#F6F3E7',
  dim: '#B4C6B9',
  yellow: '#FFD966',
  mint: '#8FE3AE',
  coral: '#FFA494',
  sky: '#93D3F5',
  lilac: '#CDB6F7',
  scrim: 'rgba(6, 13, 10, 0.78)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof COLORS;

/** PostScript names, which are also the file names that Android looks up. */
export const FONTS = {
  regular: 'PlaypenSans-Regular',
  bold: 'PlaypenSans-SemiBold',
  chinese: 'ChalktrailKai-Bold',
  variable: 'ChalktrailMath-Italic',
  icons: 'MaterialDesignIcons',
} as const;

export const RADII = {
  key: 14,
  button: 16,
  card: 20,
  board: 22,
  pill: 999,
} as const;

export const TOUCH_SIZE = { standard: 48, young: 64 } as const;

export const MAX_CONTENT_WIDTH = 760;
