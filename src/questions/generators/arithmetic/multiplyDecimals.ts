import {
  createDecimal,
  exact,
  type Problem,
  type Random,
  type Value,
} from '../../authoring';
import {
  pickNonRoundNumber,
  toEquation,
  toOperation,
  type Calculation,
  type NumberRange,
  type WorkedCalculation,
} from './calculation';
import {
  askFromKnownFact,
  askResult,
  askStory,
} from './forms/calculationForms';
import { DECIMAL_STORIES } from './forms/decimalStories';
import {
  createProductSetup,
  explainProductPoint,
  multiplyInColumns,
} from './methods/columnMultiplication';
import { removeDecimalPoint } from './placeValue';

interface Params {
  /** The ranges of the two factors with their decimal points removed. */
  multiplicandRange: NumberRange;
  multiplierRange: NumberRange;
  /** The decimal places of the two factors; each entry is equally likely. */
  placePairs: [left: number, right: number][];
}

function solveDecimalProduct(left: Value, right: Value): WorkedCalculation {
  const wholeProduct = multiplyInColumns(
    removeDecimalPoint(left),
    removeDecimalPoint(right),
  );
  return {
    ...wholeProduct,
    left,
    right,
    diagram: createProductSetup(left, right),
    hint: {
      en: 'Multiply as if there were no decimal points. Then count the decimal places in both factors.',
      zh: '先按整数乘法算出积，再看因数中一共有几位小数。',
    },
    steps: [
      {
        en: 'First multiply without the decimal points.',
        zh: '先不看小数点，按整数乘法计算。',
        equation: toOperation(wholeProduct),
      },
      ...wholeProduct.steps,
      explainProductPoint(left, right),
    ],
    slips: {
      tooFewProductPlaces: exact`${left} × ${right} × 10`,
      tooManyProductPlaces: exact`${left} × ${right} ÷ 10`,
    },
  };
}

function askPointPosition(worked: WorkedCalculation): Problem {
  const { left, right } = worked;
  const fact: Calculation = {
    left: removeDecimalPoint(left),
    operator: '×',
    right: removeDecimalPoint(right),
  };
  const steps = [
    {
      en: 'The factors have the same digits, so the product does too.',
      zh: '不看小数点，两道题的因数相同，只要确定积的小数点的位置。',
      equation: toEquation(fact),
    },
    { ...explainProductPoint(left, right), diagram: undefined },
  ];
  const hint = {
    en: 'You already have the digits. Count the decimal places in both factors.',
    zh: '不用重新算，看因数中一共有几位小数。',
  };
  return askFromKnownFact({ ...worked, hint, steps }, fact);
}

export function generateMultiplyDecimals(
  random: Random,
  { multiplicandRange, multiplierRange, placePairs }: Params,
): Problem {
  const [leftPlaces, rightPlaces] = random.pickOne(placePairs);
  const worked = solveDecimalProduct(
    createDecimal(pickNonRoundNumber(random, multiplicandRange), leftPlaces),
    createDecimal(pickNonRoundNumber(random, multiplierRange), rightPlaces),
  );
  return random.pickOne([
    () => askResult(worked),
    () => askResult(worked),
    () => askStory(random, worked, DECIMAL_STORIES),
    () => askPointPosition(worked),
  ])();
}
