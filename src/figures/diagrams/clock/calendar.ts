import { createRange } from '../../../math/integers';
import type { Language } from '../../../types/language';
import { text, type Sentence } from '../../../wording/text';
import { drawLabel, drawLine, drawPolygon } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { listRectCorners, type Point } from '../../vectors';

export interface CalendarDiagram {
  type: 'calendar';
  /** 1 is January. */
  month: number;
  dayCount: number;
  /** The weekday of the first day. 0 is Sunday. */
  firstWeekday: number;
}

export const MONTH_NAMES = [
  { en: 'January', zh: '一月' },
  { en: 'February', zh: '二月' },
  { en: 'March', zh: '三月' },
  { en: 'April', zh: '四月' },
  { en: 'May', zh: '五月' },
  { en: 'June', zh: '六月' },
  { en: 'July', zh: '七月' },
  { en: 'August', zh: '八月' },
  { en: 'September', zh: '九月' },
  { en: 'October', zh: '十月' },
  { en: 'November', zh: '十一月' },
  { en: 'December', zh: '十二月' },
];

export const WEEKDAY_NAMES = [
  { en: 'Sunday', zh: '星期日' },
  { en: 'Monday', zh: '星期一' },
  { en: 'Tuesday', zh: '星期二' },
  { en: 'Wednesday', zh: '星期三' },
  { en: 'Thursday', zh: '星期四' },
  { en: 'Friday', zh: '星期五' },
  { en: 'Saturday', zh: '星期六' },
];

const COLUMN_WIDTH = 41;
const ROW_HEIGHT = 22;
const HEADER_ROW_COUNT = 2;
const PADDING = 3;

function locateCell(column: number, row: number): Point {
  return [(column + 0.5) * COLUMN_WIDTH, (row + 0.5) * ROW_HEIGHT];
}

export function drawCalendar(
  { month, dayCount, firstWeekday }: CalendarDiagram,
  language: Language,
): Scene {
  const width = 7 * COLUMN_WIDTH;
  const rowCount = HEADER_ROW_COUNT + Math.ceil((firstWeekday + dayCount) / 7);
  const headerBottom = HEADER_ROW_COUNT * ROW_HEIGHT - 1;
  return createScene([
    drawPolygon(
      listRectCorners(0, -PADDING, width, rowCount * ROW_HEIGHT + 2 * PADDING),
      { color: 'dim', weight: 'thin' },
    ),
    drawLine(
      [
        [0, headerBottom],
        [width, headerBottom],
      ],
      { weight: 'grid' },
    ),
    drawLabel(MONTH_NAMES[month - 1], locateCell(3, 0), language, {
      color: 'yellow',
      fontSize: 16,
    }),
    ...WEEKDAY_NAMES.map(({ en, zh }, column) =>
      drawLabel(
        { en: en.slice(0, 3), zh: zh.slice(-1) },
        locateCell(column, 1),
        language,
        { color: 'sky' },
      ),
    ),
    ...createRange(1, dayCount).map(day => {
      const index = firstWeekday + day - 1;
      return drawLabel(
        day,
        locateCell(index % 7, HEADER_ROW_COUNT + Math.floor(index / 7)),
        language,
        { fontSize: 16 },
      );
    }),
  ]);
}

export function describeCalendar({
  month,
  dayCount,
  firstWeekday,
}: CalendarDiagram): Sentence {
  const [name, weekday] = [MONTH_NAMES[month - 1], WEEKDAY_NAMES[firstWeekday]];
  return {
    en: text`A calendar for ${name.en}. It has ${dayCount} days and starts on a ${weekday.en}.`,
    zh: text`${name.zh}的月历，共${dayCount}天，第一天是${weekday.zh}。`,
  };
}
