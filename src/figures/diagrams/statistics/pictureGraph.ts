import type { Expression } from '../../../math/expression';
import { createRange } from '../../../math/integers';
import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { drawGlyph, drawLabel } from '../../draw';
import { createScene, type Scene } from '../../scene';
import type { PicturedNoun } from '../common/counters';
import {
  AXIS_FONT_SIZE,
  AXIS_STYLE,
  drawChartTitle,
  drawHorizontalLine,
  drawVerticalLine,
  GRID_STYLE,
} from './axes';
import { describeHeading, describeMarks } from './chartHeader';
import { CATEGORY_COLORS } from './sectors';

interface PictureRow {
  name?: Sentence;
  symbol: PicturedNoun;
  symbolCount: number;
}

export interface PictureGraphDiagram {
  type: 'pictureGraph';
  title?: Sentence;
  rows: readonly PictureRow[];
  /** The quantity that one symbol stands for, where all rows share a symbol. */
  symbolValue?: Expression;
}

const GRAPH_WIDTH = 288;
const NAME_WIDTH = 76;
const MAX_GRAPH_HEIGHT = 132;

function describeKey({
  rows: [{ symbol }],
  symbolValue,
}: PictureGraphDiagram): Sentence[] {
  return symbolValue
    ? [
        {
          en: text`Each ${symbol.one} stands for ${symbolValue}.`,
          zh: text`每${symbol.measureWord ?? '个'}${symbol.zh}表示${symbolValue}。`,
        },
      ]
    : [];
}

export function drawPictureGraph(
  diagram: PictureGraphDiagram,
  language: Language,
): Scene {
  const { title, rows } = diagram;
  const left = rows.some(({ name }) => name) ? -NAME_WIDTH : 0;
  const columnCount = Math.max(...rows.map(({ symbolCount }) => symbolCount));
  const cellSize = Math.min(
    (GRAPH_WIDTH + left) / columnCount,
    MAX_GRAPH_HEIGHT / rows.length,
  );
  const [right, bottom] = [columnCount * cellSize + 4, rows.length * cellSize];
  const centerX = (left + right) / 2;
  return createScene([
    ...drawChartTitle(title, -14, language, centerX),
    drawVerticalLine(0, 0, bottom, AXIS_STYLE),
    ...createRange(0, rows.length).map(index =>
      drawHorizontalLine(index * cellSize, left, right, GRID_STYLE),
    ),
    ...rows.flatMap(({ name, symbol, symbolCount }, rowIndex) => {
      const y = (rowIndex + 0.5) * cellSize;
      return [
        ...(name
          ? [
              drawLabel(name, [-8, y], language, {
                fontSize: 14,
                align: 'right',
              }),
            ]
          : []),
        ...createRange(0, symbolCount - 1).map(index =>
          drawGlyph(
            symbol.icon,
            [4 + (index + 0.5) * cellSize, y],
            cellSize * 0.86,
            { color: CATEGORY_COLORS[rowIndex], countGroup: rowIndex },
          ),
        ),
      ];
    }),
    ...describeKey(diagram).map(key =>
      drawLabel(key, [centerX, bottom + 14], language, {
        color: 'dim',
        fontSize: AXIS_FONT_SIZE,
      }),
    ),
  ]);
}

export function describePictureGraph(diagram: PictureGraphDiagram): Sentence {
  return joinSentences([
    describeHeading({ en: 'A picture graph', zh: '象形统计图' }, diagram.title),
    ...diagram.rows.map(({ name, symbol, symbolCount }) =>
      describeMarks(
        name ?? { en: 'A row', zh: '一行' },
        { en: symbol.one, zh: symbol.zh },
        symbolCount,
      ),
    ),
    ...describeKey(diagram),
  ]);
}
