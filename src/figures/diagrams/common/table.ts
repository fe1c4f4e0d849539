import { sumNumbers } from '../../../math/integers';
import { toOrdinal } from '../../../math/values';
import type { Language } from '../../../types/language';
import {
  joinAsList,
  joinSentences,
  text,
  type Sentence,
} from '../../../wording/text';
import {
  drawLabel,
  drawLine,
  drawPolygon,
  drawValueLabel,
  toLabelSentence,
} from '../../draw';
import { createScene, type LabelContent, type Scene } from '../../scene';
import { listRectCorners } from '../../vectors';

export interface TableDiagram {
  type: 'table';
  /** Rows of equal length. An empty string is an empty cell. */
  rows: LabelContent[][];
  headers?: 'row' | 'column' | 'both';
  title?: Sentence;
}

const MAX_WIDTH = 300;
const MAX_CELL_PADDING = 26;
const MIN_CELL_PADDING = 8;
const ROW_PADDING = 14;
const FONT_SIZES = [16, 15, 14, 13];
const RULE_STYLE = { color: 'dim', weight: 'thin' } as const;

function measureCells(
  { rows, headers }: TableDiagram,
  language: Language,
  fontSize: number,
) {
  const cells = rows.map((row, rowIndex) =>
    row.map((content, columnIndex) => {
      const isHeader =
        (rowIndex === 0 && (headers === 'row' || headers === 'both')) ||
        (columnIndex === 0 && (headers === 'column' || headers === 'both'));
      return drawValueLabel(content, [0, 0], language, {
        fontSize,
        color: isHeader ? 'sky' : 'chalk',
      });
    }),
  );
  const contentWidths = cells[0].map((_, index) =>
    Math.max(fontSize, ...cells.map(row => row[index].width)),
  );
  return {
    cells,
    contentWidths,
    padding: (MAX_WIDTH - sumNumbers(contentWidths)) / contentWidths.length,
  };
}

function listEdges(sizes: readonly number[]): number[] {
  return [0, ...sizes.map((_, index) => sumNumbers(sizes.slice(0, index + 1)))];
}

export function drawTable(diagram: TableDiagram, language: Language): Scene {
  const fontSize =
    FONT_SIZES.find(
      size => measureCells(diagram, language, size).padding >= MIN_CELL_PADDING,
    ) ?? Math.min(...FONT_SIZES);
  const { cells, contentWidths, padding } = measureCells(
    diagram,
    language,
    fontSize,
  );
  const cellPadding = Math.max(
    MIN_CELL_PADDING,
    Math.min(MAX_CELL_PADDING, padding),
  );
  const columnEdges = listEdges(
    contentWidths.map(contentWidth => contentWidth + cellPadding),
  );
  const rowEdges = listEdges(
    cells.map(
      row => Math.max(fontSize, ...row.map(cell => cell.height)) + ROW_PADDING,
    ),
  );
  const width = Math.max(...columnEdges);
  const height = Math.max(...rowEdges);
  return createScene([
    drawPolygon(listRectCorners(0, 0, width, height), { weight: 'thin' }),
    ...columnEdges.slice(1, -1).map(x =>
      drawLine(
        [
          [x, 0],
          [x, height],
        ],
        RULE_STYLE,
      ),
    ),
    ...rowEdges.slice(1, -1).map(y =>
      drawLine(
        [
          [0, y],
          [width, y],
        ],
        RULE_STYLE,
      ),
    ),
    ...cells.flatMap((row, rowIndex) =>
      row.map((cell, columnIndex) => ({
        ...cell,
        center: [
          (columnEdges[columnIndex] + columnEdges[columnIndex + 1]) / 2,
          (rowEdges[rowIndex] + rowEdges[rowIndex + 1]) / 2,
        ] as const,
      })),
    ),
    ...(diagram.title
      ? [
          drawLabel(diagram.title, [width / 2, -15], language, {
            color: 'dim',
            fontSize: 14,
          }),
        ]
      : []),
  ]);
}

export function describeTable({ rows, title }: TableDiagram): Sentence {
  return joinSentences([
    title
      ? { en: text`A table: ${title.en}.`, zh: text`表格：${title.zh}。` }
      : { en: 'A table.', zh: '一张表格。' },
    ...rows.map((row, index) => {
      const cells = joinAsList(
        row.map(cell =>
          cell === '' ? { en: 'blank', zh: '空格' } : toLabelSentence(cell),
        ),
      );
      const position = toOrdinal(index + 1);
      return {
        en: text`The ${position} row: ${cells.en}.`,
        zh: text`${position}行：${cells.zh}。`,
      };
    }),
  ]);
}
