import type { Unit } from '../../../math/expression';
import { createRange, sumNumbers } from '../../../math/integers';
import type { ChalkColor, IconName } from '../../../types/chalk';
import {
  joinAsList,
  joinSentences,
  type Sentence,
} from '../../../wording/text';
import { drawGlyph, drawLine, drawPolygon } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listRectCorners, type Point } from '../../vectors';

export interface PicturedNoun extends Unit {
  icon: IconName;
}

export interface CounterGroup {
  noun: PicturedNoun;
  count: number;
  color?: ChalkColor;
  /** How many of the last counters are crossed out. */
  crossedOutCount?: number;
  columnCount?: number;
  hasFrame?: boolean;
  /** Scatters the group: the grid cell of each counter, in reading order. */
  cellIndexes?: readonly number[];
}

/** Groups of things to count, side by side. */
export interface CountersDiagram {
  type: 'counters';
  groups: CounterGroup[];
}

const MAX_WIDTH = 290;
const MAX_HEIGHT = 190;
const MAX_CELL_SIZE = 68;
/** In cells. */
const GROUP_GAP = 0.6;

function getColumnCount(
  { count, columnCount }: CounterGroup,
  groupCount: number,
): number {
  return columnCount ?? Math.max(1, Math.min(count, groupCount === 1 ? 5 : 3));
}

function countRows(
  { count, cellIndexes }: CounterGroup,
  columnCount: number,
): number {
  const cellCount = cellIndexes ? Math.max(...cellIndexes) + 1 : count;
  return Math.max(1, Math.ceil(cellCount / columnCount));
}

export function drawCrossedOutCounter(
  icon: IconName,
  [x, y]: Point,
  cellSize: number,
): SceneElement[] {
  const reach = cellSize * 0.38;
  // Both diagonals, because one alone is hidden by a slanted glyph such as the pencil.
  const diagonals = [-reach, reach].map<Point[]>(offsetY => [
    [x - reach, y + offsetY],
    [x + reach, y - offsetY],
  ]);
  return [
    drawGlyph(icon, [x, y], cellSize * 0.7, { color: 'dim' }),
    ...diagonals.map(points => drawLine(points, { color: 'coral' })),
  ];
}

function drawGroup(
  group: CounterGroup,
  left: number,
  columnCount: number,
  cellSize: number,
): SceneElement[] {
  const { noun, count, color, crossedOutCount = 0, hasFrame } = group;
  const rowCount = countRows(group, columnCount);
  const top = (-rowCount * cellSize) / 2;
  const counters = createRange(0, count - 1).flatMap<SceneElement>(index => {
    const cellIndex = group.cellIndexes?.[index] ?? index;
    const x = left + ((cellIndex % columnCount) + 0.5) * cellSize;
    const y = top + (Math.floor(cellIndex / columnCount) + 0.5) * cellSize;
    if (index < count - crossedOutCount) {
      return [
        drawGlyph(noun.icon, [x, y], cellSize * 0.86, { color, countGroup: 0 }),
      ];
    }
    return drawCrossedOutCounter(noun.icon, [x, y], cellSize);
  });
  const frame = listRectCorners(
    left - 2,
    top - 2,
    columnCount * cellSize + 4,
    rowCount * cellSize + 4,
  );
  return hasFrame || count === 0
    ? [drawPolygon(frame, { color: 'dim', weight: 'thin' }), ...counters]
    : counters;
}

export function drawCounters({ groups }: CountersDiagram): Scene {
  const columnCounts = groups.map(group =>
    getColumnCount(group, groups.length),
  );
  const rowCount = Math.max(
    ...groups.map((group, index) => countRows(group, columnCounts[index])),
  );
  const widthInCells =
    sumNumbers(columnCounts) + GROUP_GAP * (groups.length - 1);
  const cellSize = Math.min(
    MAX_CELL_SIZE,
    MAX_WIDTH / widthInCells,
    MAX_HEIGHT / rowCount,
  );
  return createScene(
    groups.flatMap((group, index) => {
      const left =
        (sumNumbers(columnCounts.slice(0, index)) + GROUP_GAP * index) *
        cellSize;
      return drawGroup(group, left, columnCounts[index], cellSize);
    }),
  );
}

/** "duck, duck, duck". */
export function repeatNoun({ one, zh }: Unit, count: number): Sentence {
  return joinAsList(createRange(1, count).map(() => ({ en: one, zh })));
}

/** Names each counter in turn, so that a listener counts as a viewer would. */
function describeGroup(
  { noun, count, crossedOutCount = 0 }: CounterGroup,
  index: number,
): Sentence {
  const isCrossedOut = createRange(1, count).map(
    position => position > count - crossedOutCount,
  );
  const english = isCrossedOut
    .map(isCrossed => (isCrossed ? `crossed-out ${noun.one}` : noun.one))
    .join(', ');
  const chinese = isCrossedOut
    .map(isCrossed => (isCrossed ? `划掉的${noun.zh}` : noun.zh))
    .join('、');
  return {
    en: `${index === 0 ? 'A group' : 'Another group'}: ${english || 'empty'}.`,
    zh: `${index === 0 ? '一组' : '另一组'}：${chinese || '空的'}。`,
  };
}

export function describeCounters({ groups }: CountersDiagram): Sentence {
  return joinSentences(groups.map(describeGroup));
}
