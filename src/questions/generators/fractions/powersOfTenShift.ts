import {
  applyColor,
  createNumberAnswer,
  createRange,
  decimal,
  math,
  MISSING_NUMBER_PROMPT,
  text,
  toQuantity,
  type Diagram,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { pickSignificantDigits } from '../../common/fractions/pickFractions';
import { CALCULATE_PROMPT, PLACE } from '../../common/fractions/prompts';
import { createDecimalPlaceTable } from './decimalDiagrams';

interface Params {
  maxShift: number;
  maxDigits: number;
}

/** The number `digits` × 10^`exponent`, whose decimal point moves `offset` places to the right. */
interface Shift {
  digits: number;
  exponent: number;
  offset: number;
}

const RIGHT = {
  operator: '×',
  verbEn: 'Multiplying',
  verbZh: '乘',
  en: 'right',
  zh: '右',
};
const LEFT = {
  operator: '÷',
  verbEn: 'Dividing',
  verbZh: '除以',
  en: 'left',
  zh: '左',
};

function applyShift({ digits, exponent }: Shift, offset: number): Expression {
  return decimal`${digits} × 10^${exponent + offset}`;
}

function describeShift(shift: Shift) {
  const distance = Math.abs(shift.offset);
  return {
    start: applyShift(shift, 0),
    result: applyShift(shift, shift.offset),
    power: 10 ** distance,
    distance: toQuantity(distance, PLACE),
    direction: shift.offset > 0 ? RIGHT : LEFT,
  };
}

function createShiftTable({ digits, exponent, offset }: Shift): Diagram {
  return createDecimalPlaceTable([
    { digits, exponent },
    { digits, exponent: exponent + offset },
  ]);
}

function askResult(shift: Shift): Problem {
  const { start, result, power, distance, direction } = describeShift(shift);
  return {
    form: shift.offset > 0 ? 'multiply' : 'divide',
    prompt: CALCULATE_PROMPT,
    display: math`${applyColor(start, 'sky')} ${direction.operator} ${applyColor(power, 'coral')} = □`,
    answer: createNumberAnswer(result, { form: 'decimal' }),
    hint: {
      en: 'Will the number get larger or smaller? Move the decimal point one place for each zero.',
      zh: text`先想得数变大还是变小；有几个${0}，小数点就移动几位。`,
    },
    steps: [
      {
        en: text`${direction.verbEn} by ${power} moves the decimal point ${distance} to the ${direction.en}.`,
        zh: text`${direction.verbZh}${power}，小数点向${direction.zh}移动${distance}。`,
        diagram: createShiftTable(shift),
      },
      {
        en: text`Keep the digits in order, and write ${0} in any empty place.`,
        zh: text`数字的顺序不变，位数不够时用${0}补足。`,
        equation: math`${start} ${direction.operator} ${power} = ${result}`,
      },
    ],
    slips: {
      shiftedPointWrongWay: applyShift(shift, -shift.offset),
      miscountedPointShift:
        Math.abs(shift.offset) > 1
          ? applyShift(shift, shift.offset - Math.sign(shift.offset))
          : applyShift(shift, 2 * shift.offset),
    },
  };
}

function askMissingPower(shift: Shift): Problem {
  const { start, result, power, distance, direction } = describeShift(shift);
  return {
    form: 'missingPower',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`${start} ${direction.operator} □ = ${result}`,
    answer: createNumberAnswer(power, { form: 'integer' }),
    hint: {
      en: 'How many places did the decimal point move?',
      zh: '看一看小数点移动了几位。',
    },
    steps: [
      {
        en: text`From ${start} to ${result}, the decimal point moves ${distance} to the ${direction.en}.`,
        zh: text`从${start}到${result}，小数点向${direction.zh}移动了${distance}。`,
        diagram: createShiftTable(shift),
      },
      {
        en: text`${direction.verbEn} by ${power} does that.`,
        zh: text`这相当于${direction.verbZh}${power}。`,
        equation: math`${start} ${direction.operator} ${power} = ${result}`,
      },
    ],
    slips: { miscountedPointShift: power === 10 ? 100 : power / 10 },
  };
}

function askMissingStart(shift: Shift): Problem {
  const { result, power, direction } = describeShift(shift);
  const inverse = askResult({
    ...shift,
    exponent: shift.exponent + shift.offset,
    offset: -shift.offset,
  });
  return {
    ...inverse,
    form: 'missingStart',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`□ ${direction.operator} ${power} = ${result}`,
    hint: {
      en: 'Work backward: move the decimal point of the result the other way.',
      zh: '倒着想：把得数的小数点向相反的方向移回去。',
    },
    steps: [
      {
        en: text`Start from ${result} and use the opposite operation.`,
        zh: text`从${result}倒着想，用相反的运算。`,
      },
      ...inverse.steps,
    ],
  };
}

export function generatePowersOfTenShift(
  random: Random,
  { maxShift, maxDigits }: Params,
  { level }: GeneratorContext,
): Problem {
  const digits = pickSignificantDigits(
    random,
    2,
    random.pickOne([99, maxDigits]),
  );
  const [exponent, resultExponent] = random.pickWhere(
    () => random.pickMany(createRange(-3, 1), 2),
    ([first, second]) =>
      Math.abs(first - second) <= maxShift && Math.min(first, second) < 0,
  );
  const askForm =
    level === 'easy'
      ? askResult
      : random.pickOne([
          askResult,
          askResult,
          askMissingPower,
          askMissingStart,
        ]);
  return askForm({ digits, exponent, offset: resultExponent - exponent });
}
