// Multiplication in columns. Decimals are multiplied as whole numbers, and the point is placed last.
import type { ColumnDiagram } from '../../../../figures/diagrams/arithmetic/column';
import {
  defineNoun,
  getPlaceName,
  joinValues,
  math,
  sumNumbers,
  text,
  toDecimal,
  toQuantity,
  type Step,
  type Value,
} from '../../../authoring';
import { calculateResult, type WorkedCalculation } from '../calculation';
import {
  countPlaces,
  formatNumeral,
  listColumnDigits,
  removeDecimalPoint,
} from '../placeValue';
import {
  COLUMN_INSTRUCTION,
  createCompletedColumns,
  explainColumns,
  joinColumnValues,
  type ColumnWork,
} from './columnWork';

const DECIMAL_PLACE = defineNoun('decimal place', '位', '小数');

export function createProductSetup(left: Value, right: Value): ColumnDiagram {
  return {
    type: 'column',
    top: formatNumeral(left),
    operator: '×',
    bottom: formatNumeral(right),
  };
}

/** `multiplicand` times each digit of `multiplier`, from the right, before shifting. */
function listPartialProducts(
  multiplicand: number,
  multiplier: number,
): number[] {
  return listColumnDigits(String(multiplier)).map(
    digit => multiplicand * digit,
  );
}

function listProductColumns(
  multiplicand: number,
  factor: number,
): ColumnWork[] {
  const carries = [0];
  return listColumnDigits(String(multiplicand)).map((digit, column, digits) => {
    const carry = carries[column];
    const total = digit * factor + carry;
    const isRegrouped = total >= 10 && column < digits.length - 1;
    const nextCarry = isRegrouped ? Math.floor(total / 10) : 0;
    const { en, zh } = getPlaceName(column);
    carries.push(nextCarry);
    return {
      step: {
        en: text`Multiply the ${en}${carry > 0 ? ', then add the carry' : ''}.${isRegrouped ? text` Write ${total % 10} and carry ${nextCarry}.` : ''}`,
        zh: text`用${factor}乘${zh}上的${digit}${carry > 0 ? '，再加上进位的数' : ''}。${isRegrouped ? text`写${total % 10}，向${getPlaceName(column + 1).zh}进${nextCarry}。` : ''}`,
        equation:
          carry > 0
            ? math`${digit} × ${factor} + ${carry} = ${total}`
            : math`${digit} × ${factor} = ${total}`,
      },
      isRegrouped,
      marks: { carries: [...carries] },
    };
  });
}

function explainShortMultiplication(
  setup: ColumnDiagram,
  multiplicand: number,
  factor: number,
): Step[] {
  const columns = listProductColumns(multiplicand, factor);
  const product = multiplicand * factor;
  return [
    ...explainColumns(setup, columns, String(product)),
    {
      en: 'Read the product under the line.',
      zh: '横线下面的数就是积。',
      equation: math`${multiplicand} × ${factor} = ${product}`,
      diagram: createCompletedColumns(setup, columns, String(product)),
    },
  ];
}

function explainLongMultiplication(
  setup: ColumnDiagram,
  multiplicand: number,
  multiplier: number,
): Step[] {
  const partialProducts = listPartialProducts(multiplicand, multiplier);
  const shiftedProducts = partialProducts.map(
    (product, column) => product * 10 ** column,
  );
  const product = multiplicand * multiplier;
  const rowSteps = listColumnDigits(String(multiplier)).map(
    (digit, column): Step => {
      const { en, zh } = getPlaceName(column);
      const columns = listProductColumns(multiplicand, digit);
      return {
        en: text`Multiply by the ${en} digit, ${digit}${column > 0 ? text`, which stands for ${digit * 10 ** column}` : ''}.`,
        zh: text`用${zh}上的${digit}去乘${multiplicand}，积的末位和${zh}对齐。`,
        equation: math`${multiplicand} × ${digit * 10 ** column} = ${shiftedProducts[column]}`,
        diagram: {
          ...setup,
          ...columns[columns.length - 1].marks,
          partialProducts: partialProducts.slice(0, column + 1),
        },
      };
    },
  );
  return [
    ...rowSteps,
    {
      en: 'Add the partial products.',
      zh: '把乘得的积加起来。',
      equation: math`${joinValues(shiftedProducts, '+')} = ${product}`,
      diagram: { ...setup, partialProducts, result: String(product) },
    },
  ];
}

function multiplyWithoutCarrying(
  multiplicand: number,
  multiplier: number,
): number {
  const rows = listColumnDigits(String(multiplier)).map(factor =>
    joinColumnValues(
      listPartialProducts(factor, multiplicand).map(
        (product, column, products) =>
          column === products.length - 1 ? product : product % 10,
      ),
    ),
  );
  return joinColumnValues(rows);
}

/** No digit of `right` may be 0. */
export function multiplyInColumns(
  left: number,
  right: number,
): WorkedCalculation {
  const setup = createProductSetup(left, right);
  const isShort = right < 10;
  return {
    left,
    operator: '×',
    right,
    instruction: COLUMN_INSTRUCTION,
    diagram: setup,
    hint: isShort
      ? {
          en: 'Multiply each digit, starting with the ones. Add a carry after you multiply.',
          zh: '从个位起依次乘每一位，哪一位满几十，就向前一位进几。',
        }
      : {
          en: 'Multiply by the ones, then by the tens, and add the two products.',
          zh: '先用个位上的数去乘，再用十位上的数去乘，最后把两次的积相加。',
        },
    steps: isShort
      ? explainShortMultiplication(setup, left, right)
      : explainLongMultiplication(setup, left, right),
    slips: {
      unshiftedPartialProduct: sumNumbers(listPartialProducts(left, right)),
      forgotToCarry: multiplyWithoutCarrying(left, right),
    },
  };
}

/** The last step of a decimal multiplication, once the digits of the product are known. */
export function explainProductPoint(left: Value, right: Value): Step {
  const places = countPlaces(left) + countPlaces(right);
  const product = calculateResult({ left, operator: '×', right });
  const paddedProduct = toDecimal(product, places);
  const needsLeadingZeros = formatNumeral(product).startsWith('0.0');
  const partialProducts = listPartialProducts(
    removeDecimalPoint(left),
    removeDecimalPoint(right),
  );
  return {
    en: text`The factors have ${toQuantity(places, DECIMAL_PLACE)} in all. Count that many from the right of the product and put in the point${needsLeadingZeros ? ', writing zeros in front where digits run out' : ''}.`,
    zh: text`因数中一共有${toQuantity(places, DECIMAL_PLACE)}，就从积的右边起数出${places}位，点上小数点。${needsLeadingZeros ? '位数不够，在前面用零补足。' : ''}`,
    equation:
      countPlaces(product) < places
        ? math`${left} × ${right} = ${paddedProduct} = ${product}`
        : math`${left} × ${right} = ${product}`,
    diagram: {
      ...createProductSetup(left, right),
      partialProducts: partialProducts.length > 1 ? partialProducts : undefined,
      result: formatNumeral(product, places),
    },
  };
}
