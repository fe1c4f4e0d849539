import {
  createDecimal,
  toNumber,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  calculateInteger,
  pickAdditiveOperator,
  pickNonRoundNumber,
} from './calculation';
import { listStandardForms } from './forms/calculationForms';
import { DECIMAL_STORIES } from './forms/decimalStories';
import { solveInColumns } from './methods/columnSums';
import { countPlaces, removeDecimalPoint } from './placeValue';

interface Params {
  maximum: number;
  /** The decimal places of the two operands; each entry is equally likely. */
  placePairs: [left: number, right: number][];
}

function pickDecimal(
  random: Random,
  maximum: number,
  places: number,
): Expression {
  const scale = 10 ** places;
  return createDecimal(
    pickNonRoundNumber(random, [Math.ceil(scale / 2), maximum * scale]),
    places,
  );
}

export function generateAddSubtractDecimals(
  random: Random,
  { maximum, placePairs }: Params,
  context: GeneratorContext,
): Problem {
  const operator = pickAdditiveOperator(random);
  const placePair = random.pickOne(placePairs);
  const [left, right] = random.pickWhere(
    () => placePair.map(places => pickDecimal(random, maximum, places)),
    ([first, second]) => operator === '+' || toNumber(first) > toNumber(second),
  );
  const columns = solveInColumns({ left, operator, right });
  const rightAlignedResult = calculateInteger({
    left: removeDecimalPoint(left),
    operator,
    right: removeDecimalPoint(right),
  });
  const worked = {
    ...columns,
    // Lining up the points is part of the skill, so only the easy level does it for the learner.
    diagram: context.level === 'easy' ? columns.diagram : undefined,
    hint: {
      en: 'Line up the decimal points and think of any empty place as a zero. Then start at the right.',
      zh: '先把小数点对齐，空着的数位看作零，再从最低位算起。',
    },
    slips: {
      alignedLastDigits: createDecimal(
        Math.abs(rightAlignedResult),
        countPlaces(left, right),
      ),
      ...columns.slips,
    },
  };
  return random.pickOne(
    listStandardForms(random, worked, DECIMAL_STORIES, context),
  )();
}
