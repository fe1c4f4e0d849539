import type { Display } from '../../hooks/useDisplay';

export const SCREEN_PADDING = 12;
export const KEY_GAP = 6;
/** Steps and notes stay this narrow on a wide board, near the question above them. */
export const MAX_NOTE_WIDTH = 680;

const BOARD_BORDER = 3;

export function getBoardPadding({ isTablet }: Display): number {
  return isTablet ? 24 : 10;
}

export function getControlsWidth({ width, isLandscape }: Display): number {
  return isLandscape
    ? Math.min(420, Math.max(250, width * 0.36))
    : width - 2 * SCREEN_PADDING;
}

export function getBoardContentWidth(display: Display): number {
  const sideWidth = display.isLandscape
    ? getControlsWidth(display) + SCREEN_PADDING
    : 0;
  return (
    display.width -
    sideWidth -
    2 * (SCREEN_PADDING + getBoardPadding(display) + BOARD_BORDER)
  );
}
