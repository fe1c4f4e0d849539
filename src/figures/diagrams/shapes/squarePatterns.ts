import { math } from '../../../math/notation';
import type { Bilingual, Language } from '../../../types/language';
import {
  joinAsList,
  joinLines,
  text,
  toSentence,
  type Sentence,
} from '../../../wording/text';
import {
  drawLabel,
  drawPolygon,
  fillPolygon,
  translateElements,
} from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { findCentroid, listRectCorners } from '../../vectors';

interface SquarePattern {
  /** From top to bottom, one character a cell: "." is empty, "#" is a square, and any other is a square with that label. */
  rows: readonly string[];
  caption?: Bilingual;
}

/** Flat figures of equal squares, side by side: the views of a cube stack, or the net of a cube. */
export interface SquarePatternsDiagram {
  type: 'squarePatterns';
  patterns: SquarePattern[];
}

const PLAIN_CELL_SIZE = 24;
const LABELED_CELL_SIZE = 32;
const PATTERN_SPACING = 100;

function drawPattern(
  { rows, caption }: SquarePattern,
  language: Language,
): SceneElement[] {
  const cellSize = /[^.#]/.test(rows.join(''))
    ? LABELED_CELL_SIZE
    : PLAIN_CELL_SIZE;
  const squares = rows.flatMap((row, rowIndex) =>
    [...row].flatMap((cell, columnIndex) => {
      if (cell === '.') {
        return [];
      }
      const corners = listRectCorners(
        (columnIndex - row.length / 2) * cellSize,
        (rowIndex - rows.length) * cellSize,
        cellSize,
        cellSize,
      );
      const labels =
        cell === '#' ? [] : [drawLabel(cell, findCentroid(corners), language)];
      return [
        fillPolygon(corners, 'sky', 'tint'),
        drawPolygon(corners, { weight: 'thin' }),
        ...labels,
      ];
    }),
  );
  return caption
    ? [
        ...squares,
        drawLabel(caption, [0, 16], language, { color: 'dim', fontSize: 14 }),
      ]
    : squares;
}

export function drawSquarePatterns(
  { patterns }: SquarePatternsDiagram,
  language: Language,
): Scene {
  return createScene(
    patterns.flatMap((pattern, index) =>
      translateElements(drawPattern(pattern, language), [
        index * PATTERN_SPACING,
        0,
      ]),
    ),
  );
}

function describeCell(cell: string): Sentence {
  if (cell === '.') {
    return { en: 'gap', zh: '空' };
  }
  return cell === '#'
    ? { en: 'square', zh: '方格' }
    : toSentence(math`${cell}`);
}

export function describeSquarePatterns({
  patterns,
}: SquarePatternsDiagram): Sentence {
  const descriptions = patterns.map(({ rows, caption }) => {
    const lines = rows.map(row => joinAsList([...row].map(describeCell)));
    return {
      en: text`${caption ? `${caption.en}, ` : ''}row by row: ${joinLines(
        lines.map(line => line.en),
        '; ',
      )}`,
      zh: text`${caption ? `${caption.zh}，` : ''}各行依次是：${joinLines(
        lines.map(line => line.zh),
        '；',
      )}`,
    };
  });
  return {
    en: joinLines(
      descriptions.map(({ en }) => en),
      '. ',
    ),
    zh: joinLines(
      descriptions.map(({ zh }) => zh),
      '。',
    ),
  };
}
