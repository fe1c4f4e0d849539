import type { SquarePatternsDiagram } from '../../../../figures/diagrams/shapes/squarePatterns';
import {
  createChoiceAnswer,
  createRange,
  joinAsList,
  Random,
  text,
  type Step,
} from '../../../authoring';
import { VIEWING_HINT, type Viewpoint } from './viewpoints';

/** The cube count of each column: rows from back to front, each from left to right. */
export type Heights = number[][];

export interface StackParams {
  rowCount: number;
  maxHeight: number;
}

const COLUMN_COUNT = 3;

/** False where a tall column would hide most of the low column to its left. */
function isRowReadable(row: number[]): boolean {
  return row.slice(1).every((height, index) => height <= row[index] + 1);
}

/** In the oblique projection, a taller column two rows nearer and one to the right covers 5/6 of a top face. */
function hasOccludedTop(rows: Heights): boolean {
  return rows
    .slice(2)
    .some((nearRow, rowIndex) =>
      nearRow
        .slice(1)
        .some((height, columnIndex) => height > rows[rowIndex][columnIndex]),
    );
}

/** No column is taller than the one behind it, so the picture shows the top of every column. */
export function pickStack(
  random: Random,
  { rowCount, maxHeight }: StackParams,
): Heights {
  return random.pickWhere(
    () => {
      const rows = [
        createRange(1, COLUMN_COUNT).map(() =>
          random.pickInteger(1, maxHeight),
        ),
      ];
      while (rows.length < rowCount) {
        rows.push(
          rows[rows.length - 1].map(heightBehind =>
            random.pickInteger(0, heightBehind),
          ),
        );
      }
      return rows;
    },
    rows =>
      Math.max(...rows[0]) > 1 &&
      Math.max(...rows[rowCount - 1]) > 0 &&
      rows[rowCount - 1].includes(0) &&
      rows.slice(1).every(isRowReadable) &&
      !hasOccludedTop(rows),
  );
}

/** A stack for questions that show only its views, so its tall row may be at the front. */
export function pickUnpicturedStack(
  random: Random,
  params: StackParams,
): Heights {
  const heights = pickStack(random, params);
  return random.pickBoolean() ? heights : heights.reverse();
}

/** The heights of the columns of squares in a side view, from the viewer's left to right. */
export function listViewHeights(
  heights: Heights,
  viewpoint: Exclude<Viewpoint, 'top'>,
): number[] {
  if (viewpoint === 'front') {
    return heights[0].map((_, columnIndex) =>
      Math.max(...heights.map(row => row[columnIndex])),
    );
  }
  const backToFront = heights.map(row => Math.max(...row));
  return viewpoint === 'left' ? backToFront : backToFront.reverse();
}

export function listViewRows(heights: Heights, viewpoint: Viewpoint): string[] {
  const formatRow = (row: number[], minHeight: number) =>
    row.map(height => (height >= minHeight ? '#' : '.')).join('');
  if (viewpoint === 'top') {
    return heights.map(row => formatRow(row, 1));
  }
  const viewHeights = listViewHeights(heights, viewpoint);
  return createRange(1, Math.max(...viewHeights))
    .reverse()
    .map(layer => formatRow(viewHeights, layer));
}

export function createPatternFigure(
  rows: readonly string[],
): SquarePatternsDiagram {
  return { type: 'squarePatterns', patterns: [{ rows }] };
}

export function mirrorRows(rows: readonly string[]): string[] {
  return rows.map(row => [...row].reverse().join(''));
}

/** The top view, with each square labeled by its cube count. */
export function createHeightPlan(heights: Heights): SquarePatternsDiagram {
  return createPatternFigure(
    heights.map(row => row.map(height => height || '.').join('')),
  );
}

export function explainStackView(
  heights: Heights,
  viewpoint: Viewpoint,
): Step[] {
  const diagram = createPatternFigure(listViewRows(heights, viewpoint));
  if (viewpoint === 'top') {
    return [
      {
        en: 'From above, each stack shows one square, however tall it is.',
        zh: '从上面看，每一摞不管多高，都只看到一个正方形。',
      },
      {
        en: 'Draw the back row at the top and the front row at the bottom.',
        zh: '后排画在上面，前排画在下面。',
        diagram,
      },
    ];
  }
  const viewHeights = joinAsList(listViewHeights(heights, viewpoint));
  const orientation = {
    front: {
      en: 'From the front, you see only the height of the tallest stack in each line.',
      zh: '从前面看，每一列看到的是最高的那一摞的层数。',
    },
    left: {
      en: 'From the left, the back row is on your left. Each row shows its tallest stack.',
      zh: '从左面看，后排在左，前排在右，每排看到的是最高的那一摞的层数。',
    },
    right: {
      en: 'From the right, the front row is on your left. Each row shows its tallest stack.',
      zh: '从右面看，前排在左，后排在右，每排看到的是最高的那一摞的层数。',
    },
  };
  return [
    orientation[viewpoint],
    {
      en: text`Left to right, the heights are ${viewHeights.en}.`,
      zh: text`从左到右，层数依次是${viewHeights.zh}。`,
      diagram,
    },
  ];
}

/** Asks for one view of a stack. The caller supplies the prompt and the diagram. */
export function createStackViewChoice(
  random: Random,
  heights: Heights,
  viewpoint: Viewpoint,
  params: StackParams,
) {
  const rows = listViewRows(heights, viewpoint);
  const sameSideViews = createRange(1, 6).map(() =>
    listViewRows(pickStack(random, params), viewpoint),
  );
  const fallbackViews = [
    ['##', '##'],
    ['#.', '##'],
    ['.#', '##'],
  ];
  return {
    answer: createChoiceAnswer(
      createPatternFigure(rows),
      [...sameSideViews, ...fallbackViews].map(createPatternFigure),
    ),
    hint: VIEWING_HINT,
    steps: explainStackView(heights, viewpoint),
    slips: {
      mirroredStackView: createPatternFigure(mirrorRows(rows)),
      viewedFromWrongSide: createPatternFigure(
        listViewRows(heights, viewpoint === 'front' ? 'top' : 'front'),
      ),
    },
  };
}
