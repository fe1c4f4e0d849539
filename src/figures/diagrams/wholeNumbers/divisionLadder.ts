import type { Language } from '../../../types/language';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import { drawLabel, drawLine } from '../../draw';
import { createScene, type Scene } from '../../scene';

/** Repeated short division (短除法): each divisor divides every number of the row above. */
export interface DivisionLadderDiagram {
  type: 'divisionLadder';
  dividends: readonly number[];
  divisors: readonly number[];
}

const COLUMN_WIDTH = 48;
const ROW_HEIGHT = 30;
const FONT_SIZE = 17;

function listRows({
  dividends,
  divisors,
}: DivisionLadderDiagram): (readonly number[])[] {
  const rows = [dividends];
  for (const divisor of divisors) {
    rows.push(rows[rows.length - 1].map(value => value / divisor));
  }
  return rows;
}

export function drawDivisionLadder(
  diagram: DivisionLadderDiagram,
  language: Language,
): Scene {
  const { dividends, divisors } = diagram;
  return createScene([
    ...listRows(diagram).flatMap((row, rowIndex) =>
      row.map((value, index) =>
        drawLabel(
          value,
          [(index + 0.5) * COLUMN_WIDTH, rowIndex * ROW_HEIGHT],
          language,
          {
            fontSize: FONT_SIZE,
            color: rowIndex === divisors.length ? 'coral' : 'chalk',
          },
        ),
      ),
    ),
    ...divisors.flatMap((divisor, rowIndex) => {
      const bottom = (rowIndex + 0.5) * ROW_HEIGHT;
      return [
        drawLabel(divisor, [-8, rowIndex * ROW_HEIGHT], language, {
          fontSize: FONT_SIZE,
          color: 'sky',
          align: 'right',
        }),
        drawLine(
          [
            [0, bottom - ROW_HEIGHT + 4],
            [0, bottom],
            [dividends.length * COLUMN_WIDTH, bottom],
          ],
          { weight: 'thin' },
        ),
      ];
    }),
  ]);
}

export function describeDivisionLadder(
  diagram: DivisionLadderDiagram,
): Sentence {
  const [dividends, divisors, quotients] = [
    diagram.dividends,
    diagram.divisors,
    listRows(diagram)[diagram.divisors.length],
  ].map(joinAsList);
  return {
    en: text`A division ladder: dividing ${dividends.en} by ${divisors.en} leaves ${quotients.en}.`,
    zh: text`短除法：${dividends.zh}依次除以${divisors.zh}，最后得到${quotients.zh}。`,
  };
}
