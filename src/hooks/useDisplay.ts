import { createContext, useContext } from 'react';
import { TOUCH_SIZE } from '../config/theme';
import { TRANSLATORS, type Translate } from '../i18n/translate';
import type { Language } from '../types/language';
import type { Size } from '../wording/measureRuns';

/** The language and sizes that every component renders with. */
export interface Display extends Size {
  language: Language;
  translate: Translate;
  isYoung: boolean;
  isTablet: boolean;
  isLandscape: boolean;
  isPhoneLandscape: boolean;
  /** An upright phone too short for four rows of keys under a full board. */
  isShort: boolean;
  typeScale: number;
  /** The system's text size setting, which text applies by itself. */
  fontScale: number;
  touchSize: number;
}

const TABLET_MIN_SIDE = 600;
const SHORT_MAX_HEIGHT = 740;
const TABLET_TYPE_SCALE = 1.4;
const YOUNG_TYPE_SCALE = 1.15;

export function createDisplay(
  { width, height, fontScale = 1 }: Size & { fontScale?: number },
  language: Language,
  isYoung: boolean,
): Display {
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const isLandscape = width > height;
  return {
    width,
    height,
    fontScale,
    language,
    translate: TRANSLATORS[language],
    isYoung,
    isTablet,
    isLandscape,
    isPhoneLandscape: isLandscape && !isTablet,
    isShort: !isLandscape && height < SHORT_MAX_HEIGHT,
    typeScale:
      (isTablet ? TABLET_TYPE_SCALE : 1) * (isYoung ? YOUNG_TYPE_SCALE : 1),
    touchSize: isYoung || isTablet ? TOUCH_SIZE.young : TOUCH_SIZE.standard,
  };
}

export const DisplayContext = createContext<Display | null>(null);

export function useDisplay(): Display {
  const display = useContext(DisplayContext);
  if (!display) {
    throw new Error('useDisplay requires a DisplayContext provider');
  }
  return display;
}
