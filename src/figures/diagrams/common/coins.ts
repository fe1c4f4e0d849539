import { toMoney } from '../../../math/values';
import type { ChalkColor } from '../../../types/chalk';
import type { Currency } from '../../../types/language';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import { drawCircle, drawLabel, drawPolygon, fillPolygon } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listArcPoints, listRectCorners, type Point } from '../../vectors';

/** Coins and notes laid out in rows. */
export interface CoinsDiagram {
  type: 'coins';
  currency: Currency;
  /** The value of each piece, in cents or fen. */
  pieces: readonly number[];
  /** By default, as many as fit the board. */
  maxColumnCount?: number;
}

/** A piece without a radius is a note. Relative sizes and colors follow the real pieces. */
const PIECE_STYLES: Record<
  Currency,
  Record<number, { color: ChalkColor; radius?: number }>
> = {
  USD: {
    1: { color: 'coral', radius: 23 },
    5: { color: 'dim', radius: 25 },
    10: { color: 'chalk', radius: 22 },
    25: { color: 'chalk', radius: 27 },
    100: { color: 'mint' },
    500: { color: 'lilac' },
    1000: { color: 'yellow' },
    2000: { color: 'mint' },
    5000: { color: 'coral' },
    10000: { color: 'sky' },
  },
  CNY: {
    1: { color: 'dim', radius: 22 },
    2: { color: 'dim', radius: 24 },
    5: { color: 'dim', radius: 26 },
    10: { color: 'chalk', radius: 23 },
    50: { color: 'yellow', radius: 25 },
    100: { color: 'chalk', radius: 27 },
    500: { color: 'lilac' },
    1000: { color: 'sky' },
    2000: { color: 'yellow' },
    5000: { color: 'mint' },
    10000: { color: 'coral' },
  },
};
const NOTE_WIDTH = 68;
const NOTE_HEIGHT = 40;
const COIN_CELL_SIZE = 63;

export function isNote(cents: number, currency: Currency): boolean {
  return !PIECE_STYLES[currency][cents].radius;
}

function drawPiece(
  cents: number,
  currency: Currency,
  center: Point,
): SceneElement[] {
  const { color, radius } = PIECE_STYLES[currency][cents];
  // A piece carries its own country's writing, whatever language the app is in.
  const label = drawLabel(
    toMoney(cents, currency),
    center,
    currency === 'CNY' ? 'zh' : 'en',
    { color: color === 'dim' ? 'chalk' : color, fontSize: 16 },
  );
  if (radius) {
    return [
      fillPolygon(listArcPoints(center, radius), color, 'tint'),
      drawCircle(center, radius, { color }),
      drawCircle(center, radius - 4, { color, weight: 'grid' }),
      label,
    ];
  }
  const [left, top] = [center[0] - NOTE_WIDTH / 2, center[1] - NOTE_HEIGHT / 2];
  const outline = listRectCorners(left, top, NOTE_WIDTH, NOTE_HEIGHT);
  return [
    fillPolygon(outline, color, 'tint'),
    drawPolygon(outline, { color }),
    drawPolygon(
      listRectCorners(left + 5, top + 5, NOTE_WIDTH - 10, NOTE_HEIGHT - 10),
      {
        color,
        weight: 'thin',
        isDashed: true,
      },
    ),
    label,
  ];
}

export function drawCoins({
  currency,
  pieces,
  maxColumnCount,
}: CoinsDiagram): Scene {
  const hasNotes = pieces.some(cents => isNote(cents, currency));
  const cellWidth = hasNotes ? NOTE_WIDTH + 9 : COIN_CELL_SIZE;
  const rowCount = Math.ceil(
    pieces.length / (maxColumnCount ?? (hasNotes ? 4 : 5)),
  );
  const columnCount = Math.ceil(pieces.length / rowCount);
  return createScene(
    pieces.flatMap((cents, index) =>
      drawPiece(cents, currency, [
        (index % columnCount) * cellWidth,
        Math.floor(index / columnCount) * COIN_CELL_SIZE,
      ]),
    ),
  );
}

export function describeCoins({ currency, pieces }: CoinsDiagram): Sentence {
  const values = joinAsList(pieces.map(cents => toMoney(cents, currency)));
  if (pieces.length === 1) {
    return values;
  }
  return {
    en: text`Money marked ${values.en}.`,
    zh: text`面值是${values.zh}的钱币。`,
  };
}
