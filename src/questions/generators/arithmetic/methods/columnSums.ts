// Addition and subtraction in columns, for whole numbers and decimals alike.
import type { ColumnDiagram } from '../../../../figures/diagrams/arithmetic/column';
import {
  createDecimal,
  createRange,
  wrapNumber,
  type Problem,
  type Sentence,
  type Step,
} from '../../../authoring';
import {
  calculateResult,
  toEquation,
  type AdditiveOperator,
  type Calculation,
  type WorkedCalculation,
} from '../calculation';
import { countPlaces, formatNumeral, listColumnDigits } from '../placeValue';
import { listAdditionColumns } from './columnAddition';
import { listSubtractionColumns } from './columnSubtraction';
import {
  COLUMN_INSTRUCTION,
  createCompletedColumns,
  explainColumns,
  joinColumnValues,
  type ColumnWork,
} from './columnWork';

interface ColumnSum extends Calculation {
  operator: AdditiveOperator;
}

interface ColumnLayout {
  places: number;
  setup: ColumnDiagram;
  columns: ColumnWork[];
  result: string;
}

const HINTS = {
  '+': {
    en: 'Start at the right. When a column makes ten or more, carry to the next column.',
    zh: '相同数位对齐，从个位加起。哪一位满十，就向前一位进一。',
  },
  '-': {
    en: 'Start at the right. When the top digit is too small, borrow from the next column.',
    zh: '相同数位对齐，从个位减起。哪一位不够减，就从前一位退一当十。',
  },
};

function createSetup(
  { left, operator, right }: ColumnSum,
  places?: number,
): ColumnDiagram {
  return {
    type: 'column',
    top: formatNumeral(left, places),
    operator: operator === '+' ? '+' : '−',
    bottom: formatNumeral(right, places),
  };
}

function layOutColumns(sum: ColumnSum): ColumnLayout {
  const places = countPlaces(sum.left, sum.right);
  const setup = createSetup(sum, places);
  const listColumns =
    sum.operator === '+' ? listAdditionColumns : listSubtractionColumns;
  return {
    places,
    setup,
    columns: listColumns(setup, places),
    result: formatNumeral(calculateResult(sum), places),
  };
}

function listColumnSlips({
  setup,
  columns,
  places,
}: ColumnLayout): Problem['slips'] {
  const [topDigits, bottomDigits] = [setup.top, setup.bottom].map(
    listColumnDigits,
  );
  const lastColumn = columns.length - 1;
  const combineDigits = (
    combineDigitPair: (top: number, bottom: number, column: number) => number,
  ) =>
    createDecimal(
      joinColumnValues(
        createRange(0, lastColumn).map(column =>
          combineDigitPair(
            topDigits[column] ?? 0,
            bottomDigits[column] ?? 0,
            column,
          ),
        ),
      ),
      places,
    );
  return setup.operator === '+'
    ? {
        forgotToCarry: combineDigits((top, bottom, column) =>
          column === lastColumn ? top + bottom : (top + bottom) % 10,
        ),
      }
    : {
        subtractedSmallerDigitFromLarger: combineDigits((top, bottom) =>
          Math.abs(top - bottom),
        ),
        forgotBorrow: combineDigits((top, bottom) =>
          wrapNumber(top - bottom, 10),
        ),
      };
}

function explainDecimalAlignment(
  { left, right }: ColumnSum,
  setup: ColumnDiagram,
): Step {
  const needsPadding = countPlaces(left) !== countPlaces(right);
  return {
    en: `Line up the decimal points${needsPadding ? ', and fill each empty decimal place with a zero' : ''}.`,
    zh: `把小数点对齐${needsPadding ? '，位数不够的在小数末尾添零' : '，也就是把相同数位对齐'}。`,
    diagram: setup,
  };
}

function describeResult({ places, result }: ColumnLayout): Sentence {
  if (places === 0) {
    return {
      en: 'Read the answer under the line.',
      zh: '横线下面的数就是得数。',
    };
  }
  const hasTrailingZero = result.endsWith('0');
  return {
    en: `The decimal point of the answer goes under the other two.${hasTrailingZero ? ' Zeros at the end of the decimal part can be dropped.' : ''}`,
    zh: `得数的小数点要和横线上的小数点对齐。${hasTrailingZero ? '小数末尾的零可以去掉。' : ''}`,
  };
}

/** How many columns carry or borrow. */
export function countRegroupings(sum: ColumnSum): number {
  return layOutColumns(sum).columns.filter(({ isRegrouped }) => isRegrouped)
    .length;
}

export function createFinishedColumns(sum: ColumnSum): ColumnDiagram {
  const { setup, columns, result } = layOutColumns(sum);
  return createCompletedColumns(setup, columns, result);
}

export function solveInColumns(sum: ColumnSum): WorkedCalculation {
  const layout = layOutColumns(sum);
  const { places, setup, columns, result } = layout;
  return {
    ...sum,
    instruction: COLUMN_INSTRUCTION,
    diagram: createSetup(sum),
    hint: HINTS[sum.operator],
    steps: [
      ...(places > 0 ? [explainDecimalAlignment(sum, setup)] : []),
      ...explainColumns(setup, columns, result),
      {
        ...describeResult(layout),
        equation: toEquation(sum),
        diagram: createCompletedColumns(setup, columns, result),
      },
    ],
    slips: listColumnSlips(layout),
  };
}
