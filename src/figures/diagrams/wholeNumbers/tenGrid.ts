import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import {
  joinAsList,
  joinSentences,
  text,
  type Sentence,
} from '../../../wording/text';
import {
  drawGlyph,
  drawLine,
  drawPolygon,
  translateElements,
} from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listRectCorners, type Point } from '../../vectors';
import { COLOR_NAMES } from '../common/colorNames';
import { drawCrossedOutCounter } from '../common/counters';
import { DOT } from '../common/dotNoun';

interface GridGroup {
  count: number;
  color?: ChalkColor;
  /** How many of the group's last counters are crossed out. */
  crossedOutCount?: number;
  /** Leaves the rest of the current grid empty. */
  startsNewGrid?: boolean;
}

/** Up to 20 counters that fill ten frames cell by cell, one group after another. */
export interface TenGridDiagram {
  type: 'tenGrid';
  groups: GridGroup[];
}

interface Counter {
  color: ChalkColor;
  isCrossedOut: boolean;
}

const CELL_COUNT = 10;
const COLUMN_COUNT = 5;
const SINGLE_CELL_SIZE = 46;
const PAIRED_CELL_SIZE = 28;
const GRID_GAP = 12;

function fillGrids(groups: readonly GridGroup[]): Counter[][] {
  const grids: Counter[][] = [[]];
  for (const {
    count,
    color = 'sky',
    crossedOutCount = 0,
    startsNewGrid,
  } of groups) {
    if (startsNewGrid) {
      grids.push([]);
    }
    for (const position of createRange(1, count)) {
      if (grids[grids.length - 1].length === CELL_COUNT) {
        grids.push([]);
      }
      grids[grids.length - 1].push({
        color,
        isCrossedOut: position > count - crossedOutCount,
      });
    }
  }
  return grids;
}

function drawGrid(
  counters: readonly Counter[],
  cellSize: number,
): SceneElement[] {
  const [width, height] = [COLUMN_COUNT * cellSize, 2 * cellSize];
  const dividers: Point[][] = [
    [
      [0, cellSize],
      [width, cellSize],
    ],
    ...createRange(cellSize, width - cellSize, cellSize).map<Point[]>(x => [
      [x, 0],
      [x, height],
    ]),
  ];
  return [
    drawPolygon(listRectCorners(0, 0, width, height)),
    ...dividers.map(points =>
      drawLine(points, { color: 'dim', weight: 'thin' }),
    ),
    ...counters.flatMap(({ color, isCrossedOut }, index) => {
      const center: Point = [
        ((index % COLUMN_COUNT) + 0.5) * cellSize,
        (Math.floor(index / COLUMN_COUNT) + 0.5) * cellSize,
      ];
      return isCrossedOut
        ? drawCrossedOutCounter('circle-outline', center, cellSize)
        : [
            drawGlyph('circle', center, cellSize * 0.8, {
              color,
              countGroup: 0,
            }),
          ];
    }),
  ];
}

export function drawTenGrid({ groups }: TenGridDiagram): Scene {
  const grids = fillGrids(groups);
  const cellSize = grids.length === 1 ? SINGLE_CELL_SIZE : PAIRED_CELL_SIZE;
  return createScene(
    grids.flatMap((counters, index) =>
      translateElements(drawGrid(counters, cellSize), [
        index * (COLUMN_COUNT * cellSize + GRID_GAP),
        0,
      ]),
    ),
  );
}

function describeCounter(
  { color, isCrossedOut }: Counter,
  namesColors: boolean,
): Sentence {
  if (isCrossedOut) {
    return { en: `crossed-out ${DOT.one}`, zh: `划掉的${DOT.zh}` };
  }
  const { en, zh } = COLOR_NAMES[color];
  return namesColors
    ? { en: `${en} ${DOT.one}`, zh: `${zh}${DOT.zh}` }
    : { en: DOT.one, zh: DOT.zh };
}

function describeGrid(
  counters: readonly Counter[],
  namesColors: boolean,
): Sentence {
  if (counters.length === 0) {
    return { en: 'An empty ten frame.', zh: '空的十格图。' };
  }
  const list = joinAsList(
    counters.map(counter => describeCounter(counter, namesColors)),
  );
  return counters.length === CELL_COUNT
    ? {
        en: text`A full ten frame: ${list.en}.`,
        zh: text`放满的十格图：${list.zh}。`,
      }
    : { en: text`A ten frame: ${list.en}.`, zh: text`十格图：${list.zh}。` };
}

export function describeTenGrid({ groups }: TenGridDiagram): Sentence {
  return joinSentences(
    fillGrids(groups).map(counters =>
      describeGrid(counters, groups.length > 1),
    ),
  );
}
