import { sumNumbers } from '../../../math/integers';
import type { Language } from '../../../types/language';
import {
  joinAsList,
  joinSentences,
  text,
  type Sentence,
} from '../../../wording/text';
import { drawDot, drawLabel } from '../../draw';
import { createScene, type Scene } from '../../scene';

/** Numbered figures of dots, side by side. */
interface DotFiguresDiagram {
  type: 'dotFigures';
  /** For each figure, the dots in each centered row, from the top. */
  figures: number[][];
}

const DOT_SPACING = 14;
const DOT_RADIUS = 4.8;
const MIN_FIGURE_WIDTH = 54;
const FIGURE_GAP = 18;

function getCaption(index: number): Sentence {
  return { en: text`Figure ${index + 1}`, zh: text`图${index + 1}` };
}

export function drawDotFigures(
  { figures }: DotFiguresDiagram,
  language: Language,
): Scene {
  const widths = figures.map(
    rows =>
      Math.max(MIN_FIGURE_WIDTH, Math.max(...rows) * DOT_SPACING) + FIGURE_GAP,
  );
  return createScene(
    figures.flatMap((rows, index) => {
      const centerX = sumNumbers(widths.slice(0, index)) + widths[index] / 2;
      const dots = rows.flatMap((length, rowIndex) =>
        Array.from({ length }, (_, column) =>
          drawDot(
            [
              centerX + (column - (length - 1) / 2) * DOT_SPACING,
              (rowIndex - rows.length) * DOT_SPACING,
            ],
            'sky',
            DOT_RADIUS,
          ),
        ),
      );
      return [
        ...dots,
        drawLabel(getCaption(index), [centerX, 8], language, {
          color: 'dim',
          fontSize: 13,
        }),
      ];
    }),
  );
}

export function describeDotFigures({ figures }: DotFiguresDiagram): Sentence {
  return joinSentences(
    figures.map((rows, index) => {
      const caption = getCaption(index);
      const lengths = joinAsList(rows);
      return {
        en: text`${caption.en}, dots in each row: ${lengths.en}.`,
        zh: text`${caption.zh}每行的点数：${lengths.zh}。`,
      };
    }),
  );
}
