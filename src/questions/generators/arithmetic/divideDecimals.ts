import {
  createDecimal,
  createNumberAnswer,
  decimal,
  exact,
  math,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Value,
} from '../../authoring';
import {
  pickNonRoundNumber,
  toColoredOperation,
  toEquation,
  type NumberRange,
  type WorkedCalculation,
} from './calculation';
import { listStandardForms } from './forms/calculationForms';
import { DECIMAL_STORIES } from './forms/decimalStories';
import {
  createDivisionSetup,
  solveByLongDivision,
} from './methods/longDivision';
import { countPlaces, removeDecimalPoint } from './placeValue';

/** A number with digits in `digitRange` and one of `placeCounts` decimal places. */
interface DecimalRange {
  digitRange: NumberRange;
  placeCounts: number[];
}

interface Params {
  divisor: DecimalRange;
  quotient: DecimalRange;
}

const MAX_DIVIDEND_PLACES = 3;
const SHIFT_HINT = {
  en: 'Move both decimal points the same number of places to the right, until the divisor is whole.',
  zh: '先把除数变成整数：除数的小数点向右移动几位，被除数的小数点也向右移动几位。',
};

/** Built from the quotient, so that the division terminates. */
function pickDivision(
  random: Random,
  params: Params,
): [dividend: Expression, divisor: Expression] {
  return random.pickWhere<[Expression, Expression]>(
    () => {
      const [divisor, quotient] = [params.divisor, params.quotient].map(
        ({ digitRange, placeCounts }) =>
          createDecimal(
            pickNonRoundNumber(random, digitRange),
            random.pickOne(placeCounts),
          ),
      );
      return [decimal`${divisor} × ${quotient}`, divisor];
    },
    ([dividend]) => countPlaces(dividend) <= MAX_DIVIDEND_PLACES,
  );
}

function solveWithWholeDivisor(
  dividend: Value,
  divisor: number,
): WorkedCalculation {
  const worked = solveByLongDivision(dividend, divisor);
  const quotient = decimal`${dividend} ÷ ${divisor}`;
  return {
    ...worked,
    hint: {
      en: 'Divide as with whole numbers, keeping the decimal points in line. If something is left over, write a zero and go on.',
      zh: '按整数除法去除，商的小数点要和被除数的小数点对齐；有余数就添零继续除。',
    },
    slips: {
      ...worked.slips,
      omittedQuotientPoint: removeDecimalPoint(quotient),
      misplacedQuotientPoint: exact`${quotient} × 10`,
    },
  };
}

/** `dividend` times the power of ten that makes `divisor` whole. */
function scaleDividend(dividend: Value, divisor: Value): Expression {
  return decimal`${dividend} × ${10 ** countPlaces(divisor)}`;
}

function explainScaling(dividend: Value, divisor: Value): Step[] {
  const scale = 10 ** countPlaces(divisor);
  return [
    {
      en: text`Multiply the divisor by ${scale} to make it whole.`,
      zh: text`把除数扩大到原来的${scale}倍，变成整数。`,
      equation: math`${divisor} × ${scale} = ${removeDecimalPoint(divisor)}`,
    },
    {
      en: 'Do the same to the dividend, so the quotient does not change.',
      zh: text`被除数也扩大到原来的${scale}倍，商不变。`,
      equation: math`${dividend} × ${scale} = ${scaleDividend(dividend, divisor)}`,
    },
  ];
}

function solveWithDecimalDivisor(
  dividend: Value,
  divisor: Value,
): WorkedCalculation {
  const wholeDivisor = removeDecimalPoint(divisor);
  const scaled = solveByLongDivision(
    scaleDividend(dividend, divisor),
    wholeDivisor,
  );
  return {
    ...scaled,
    left: dividend,
    right: divisor,
    diagram: createDivisionSetup(dividend, divisor),
    hint: SHIFT_HINT,
    steps: [
      ...explainScaling(dividend, divisor),
      ...scaled.steps,
      {
        en: 'The original division has the same quotient.',
        zh: '商不变，这也是原来算式的商。',
        equation: toEquation({ left: dividend, operator: '÷', right: divisor }),
      },
    ],
    slips: {
      scaledOnlyDivisor: exact`${dividend} ÷ ${wholeDivisor}`,
      movedPointsUnequally: exact`${removeDecimalPoint(dividend)} ÷ ${wholeDivisor}`,
      ...scaled.slips,
    },
  };
}

function askScaledDividend(worked: WorkedCalculation): Problem {
  const { left: dividend, right: divisor } = worked;
  return {
    form: 'scaledDividend',
    prompt: {
      en: 'Rewrite the division so that the quotient stays the same.',
      zh: '把除数变成整数，要使商不变，方框里应该填多少？',
    },
    display: math`${toColoredOperation(worked)} = □ ÷ ${removeDecimalPoint(divisor)}`,
    answer: createNumberAnswer(scaleDividend(dividend, divisor), {
      form: 'decimal',
    }),
    hint: SHIFT_HINT,
    steps: explainScaling(dividend, divisor),
    slips: {
      scaledOnlyDivisor: dividend,
      movedPointsUnequally: removeDecimalPoint(dividend),
    },
  };
}

export function generateDecimalDividedByWhole(
  random: Random,
  params: Params,
  context: GeneratorContext,
): Problem {
  const [dividend, divisor] = pickDivision(random, params);
  const worked = solveWithWholeDivisor(dividend, removeDecimalPoint(divisor));
  return random.pickOne(
    listStandardForms(random, worked, DECIMAL_STORIES, context),
  )();
}

export function generateDivideByDecimal(
  random: Random,
  params: Params,
  context: GeneratorContext,
): Problem {
  const worked = solveWithDecimalDivisor(...pickDivision(random, params));
  return random.pickOne([
    ...listStandardForms(random, worked, DECIMAL_STORIES, context),
    () => askScaledDividend(worked),
  ])();
}
