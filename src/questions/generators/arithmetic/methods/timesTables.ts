import { integerInChinese } from '../../../../wording/chineseNumbers';
import {
  joinValues,
  createRange,
  math,
  text,
  type Expression,
  type Step,
} from '../../../authoring';
import type { WorkedCalculation } from '../calculation';

/** The 乘法口诀 for two digits, the smaller first: 二三得六, 二五一十, 七八五十六. */
export function formatRhyme(left: number, right: number): string {
  const product = left * right;
  const factors = [Math.min(left, right), Math.max(left, right)]
    .map(integerInChinese)
    .join('');
  if (product === 10) {
    return `${factors}一十`;
  }
  return `${factors}${product < 10 ? '得' : ''}${integerInChinese(product)}`;
}

export function toRepeatedSum(count: number, addend: number): Expression {
  return joinValues(
    createRange(1, count).map(() => addend),
    '+',
  );
}

/** Up to five groups are added; more are built on the fives fact. */
function explainGroups(count: number, size: number): Step {
  if (count <= 5) {
    return {
      en: text`This is ${count} groups of ${size}.`,
      zh: text`可以想成${count}个${size}相加。`,
      equation: math`${toRepeatedSum(count, size)} = ${count * size}`,
    };
  }
  const extraCount = count - 5;
  return {
    en: text`Split ${count} groups of ${size} into ${5} groups and ${extraCount} ${extraCount === 1 ? 'group' : 'groups'}.`,
    zh: text`${count}个${size}，就是${5}个${size}再加${extraCount}个${size}。`,
    equation: [
      math`5 × ${size} = ${5 * size}`,
      math`${extraCount} × ${size} = ${extraCount * size}`,
      math`${5 * size} + ${extraCount * size} = ${count * size}`,
    ],
  };
}

export function solveTimesFact(left: number, right: number): WorkedCalculation {
  const product = left * right;
  return {
    left,
    operator: '×',
    right,
    hint: {
      en: text`Start from a fact you know in the ${right} times table, and keep adding ${right}.`,
      zh: text`想一想${Math.max(left, right)}的乘法口诀，可以从记得的那一句接着往下背。`,
    },
    steps: [
      explainGroups(left, right),
      {
        en: 'Say the fact to remember it.',
        zh: `口诀：${formatRhyme(left, right)}。`,
        equation: math`${left} × ${right} = ${product}`,
      },
    ],
    slips: {
      oneGroupTooFew: product - right,
      oneGroupTooMany: product + right,
    },
  };
}

export function solveDivisionFact(
  dividend: number,
  divisor: number,
): WorkedCalculation {
  const quotient = dividend / divisor;
  return {
    left: dividend,
    operator: '÷',
    right: divisor,
    hint: {
      en: text`Think: ${divisor} times what makes ${dividend}?`,
      zh: text`想乘法口诀：${divisor}和几相乘得${dividend}？`,
    },
    steps: [
      {
        en: text`Find ${dividend} in the ${divisor} times table.`,
        zh: `想口诀：${formatRhyme(divisor, quotient)}。`,
        equation: math`${divisor} × ${quotient} = ${dividend}`,
      },
      {
        en: 'The other factor is the quotient.',
        zh: text`所以商是${quotient}。`,
        equation: math`${dividend} ÷ ${divisor} = ${quotient}`,
      },
    ],
    slips: {
      quotientOneTooSmall: quotient - 1,
      quotientOneTooLarge: quotient + 1,
    },
  };
}
