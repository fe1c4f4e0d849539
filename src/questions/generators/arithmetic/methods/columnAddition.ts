import type { ColumnDiagram } from '../../../../figures/diagrams/arithmetic/column';
import {
  createRange,
  getPlaceName,
  joinValues,
  math,
  sumNumbers,
  text,
  type Step,
} from '../../../authoring';
import { listColumnDigits } from '../placeValue';
import type { ColumnWork } from './columnWork';

function explainColumn(
  digits: number[],
  carry: number,
  exponent: number,
): Step {
  const terms = carry > 0 ? [...digits, carry] : digits;
  const total = sumNumbers(terms);
  const placeName = getPlaceName(exponent);
  if (terms.length === 1) {
    return {
      en: text`There is nothing to add in the ${placeName.en}. Bring down the ${total}.`,
      zh: text`${placeName.zh}上的${total}直接落下来。`,
    };
  }
  const firstSentence = {
    en: `Add the ${placeName.en}${carry > 0 ? ' and the carry' : ''}.`,
    zh: `${placeName.zh}相加${carry > 0 ? '，再加上进位的数' : ''}。`,
  };
  const equation = math`${joinValues(terms, '+')} = ${total}`;
  return total < 10
    ? { ...firstSentence, equation }
    : {
        en: text`${firstSentence.en} Write ${total - 10} and carry ${1}.`,
        zh: text`${firstSentence.zh}满十，写${total - 10}，向${getPlaceName(exponent + 1).zh}进${1}。`,
        equation,
      };
}

/** `top` and `bottom` both have `places` decimal places. */
export function listAdditionColumns(
  { top, bottom }: ColumnDiagram,
  places: number,
): ColumnWork[] {
  const rows = [top, bottom].map(listColumnDigits);
  const columnCount = Math.max(...rows.map(row => row.length));
  const carries = [0];
  return createRange(0, columnCount - 1).map(column => {
    const digits = rows
      .filter(row => column < row.length)
      .map(row => row[column]);
    const isRegrouped = sumNumbers(digits) + carries[column] >= 10;
    carries.push(isRegrouped ? 1 : 0);
    return {
      step: explainColumn(digits, carries[column], column - places),
      isRegrouped,
      marks: { carries: [...carries] },
    };
  });
}
