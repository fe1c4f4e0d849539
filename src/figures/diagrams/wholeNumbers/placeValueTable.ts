import { createRange, listDigits } from '../../../math/integers';
import type { Language } from '../../../types/language';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import { drawLabel, drawPolygon, type LabelStyle } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listRectCorners } from '../../vectors';
import { getPlaceName } from '../../../wording/placeNames';

/** A number of up to nine digits, in periods of three in English and of four in Chinese. */
export interface PlaceValueTableDiagram {
  type: 'placeValueTable';
  value: number;
  highlightedExponent?: number;
}

export const PERIODS: Record<
  Language,
  { names: string[]; columnNames: string[] }
> = {
  en: {
    names: ['Ones', 'Thousands', 'Millions'],
    columnNames: ['O', 'T', 'H'],
  },
  zh: {
    names: ['个级', '万级', '亿级'],
    columnNames: ['个', '十', '百', '千', '万', '十万', '百万', '千万', '亿'],
  },
};
export const PERIOD_LENGTHS: Record<Language, number> = { en: 3, zh: 4 };
const MAX_COLUMN_COUNT = 9;
const COLUMN_WIDTH = 33;
const ROW_HEIGHT = 30;

/** Columns are numbered by exponent, so they run from right to left. */
function drawCell(
  content: string,
  rowIndex: number,
  [firstColumn, lastColumn]: [number, number],
  language: Language,
  style: LabelStyle,
): SceneElement[] {
  const [left, top] = [-lastColumn * COLUMN_WIDTH, rowIndex * ROW_HEIGHT];
  const width = (lastColumn - firstColumn + 1) * COLUMN_WIDTH;
  return [
    drawPolygon(listRectCorners(left, top, width, ROW_HEIGHT), {
      color: 'dim',
      weight: 'thin',
    }),
    drawLabel(
      content,
      [left + width / 2, top + ROW_HEIGHT / 2],
      language,
      style,
    ),
  ];
}

export function drawPlaceValueTable(
  { value, highlightedExponent }: PlaceValueTableDiagram,
  language: Language,
): Scene {
  const { names, columnNames } = PERIODS[language];
  const periodLength = PERIOD_LENGTHS[language];
  const digits = listDigits(value).reverse();
  const periodCount = Math.ceil(digits.length / periodLength);
  const lastColumn = Math.min(MAX_COLUMN_COUNT, periodCount * periodLength) - 1;
  const periodCells = names
    .slice(0, periodCount)
    .flatMap((name, index) =>
      drawCell(
        name,
        0,
        [
          index * periodLength,
          Math.min(lastColumn, (index + 1) * periodLength - 1),
        ],
        language,
        { color: 'sky', fontSize: 13 },
      ),
    );
  const columnCells = createRange(0, lastColumn).flatMap(exponent => {
    const color = exponent === highlightedExponent ? 'yellow' : undefined;
    return [
      ...drawCell(
        columnNames[exponent % columnNames.length],
        1,
        [exponent, exponent],
        language,
        { color: color ?? 'dim', fontSize: 13 },
      ),
      ...drawCell(
        String(digits[exponent] ?? ''),
        2,
        [exponent, exponent],
        language,
        { color, fontSize: 19 },
      ),
    ];
  });
  return createScene([...periodCells, ...columnCells]);
}

export function describePlaceValueTable({
  value,
}: PlaceValueTableDiagram): Sentence {
  const digits = listDigits(value);
  const columns = joinAsList(
    digits.map((digit, index) => {
      const place = getPlaceName(digits.length - 1 - index);
      return {
        en: text`${digit} in the ${place.en}`,
        zh: text`${place.zh}上是${digit}`,
      };
    }),
  );
  return {
    en: text`A place-value chart: ${columns.en}.`,
    zh: text`数位顺序表：${columns.zh}。`,
  };
}
