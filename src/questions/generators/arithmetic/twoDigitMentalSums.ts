import {
  math,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  calculateInteger,
  combineParts,
  pickNonRoundNumber,
  toEquation,
  type AdditiveCalculation,
  type AdditiveOperator,
  type WorkedCalculation,
} from './calculation';
import { listStandardForms } from './forms/calculationForms';
import { SMALL_NUMBER_STORIES } from './forms/smallNumberStories';
import { createOperandBlocks } from './methods/pictures';

type ChangeKind = 'tens' | 'ones' | 'onesAcrossTen';

interface Params {
  operator: AdditiveOperator;
  /** What is added or taken away; each entry is equally likely. */
  changeKinds: ChangeKind[];
}

function pickCalculation(
  random: Random,
  { operator, changeKinds }: Params,
): AdditiveCalculation {
  const kind = random.pickOne(changeKinds);
  if (kind === 'tens') {
    const tens = random.pickInteger(10, 60, 10);
    return combineParts(
      pickNonRoundNumber(random, [11, 99 - tens]),
      operator,
      tens,
    );
  }
  const [part, change] = random.pickWhere(
    () => [pickNonRoundNumber(random, [21, 89]), random.pickInteger(2, 9)],
    ([start, ones]) =>
      ((start % 10) + ones >= 10 ? 'onesAcrossTen' : 'ones') === kind,
  );
  return combineParts(part, operator, change);
}

/** Splits `activePart` off the first number, calculates with it, and adds the rest back. */
function explainSplitting(
  calculation: AdditiveCalculation,
  activePart: number,
): Step[] {
  const { left, operator, right } = calculation;
  const remainder = left - activePart;
  const partial = { left: activePart, operator, right };
  return [
    {
      en: text`Split ${left} into ${Math.max(remainder, activePart)} and ${Math.min(remainder, activePart)}.`,
      zh: text`把${left}分成${Math.max(remainder, activePart)}和${Math.min(remainder, activePart)}。`,
    },
    {
      en:
        operator === '+'
          ? text`Add ${right} to the ${activePart}.`
          : text`Take ${right} from the ${activePart}.`,
      zh: text`先算${activePart}${operator === '+' ? '加' : '减'}${right}。`,
      equation: toEquation(partial),
    },
    {
      en: text`Put the ${remainder} back.`,
      zh: text`再和${remainder}合起来。`,
      equation: math`${calculateInteger(partial)} + ${remainder} = ${calculateInteger(calculation)}`,
    },
  ];
}

function solveWithTens(calculation: AdditiveCalculation): WorkedCalculation {
  const { left, right } = calculation;
  return {
    ...calculation,
    hint: {
      en: 'Tens go with tens. The ones stay the same.',
      zh: '先算几个十，个位上的数不变。',
    },
    steps: explainSplitting(calculation, left - (left % 10)),
    slips: {
      mixedTensAndOnes: calculateInteger({ ...calculation, right: right / 10 }),
    },
  };
}

function solveWithOnes(calculation: AdditiveCalculation): WorkedCalculation {
  const { left, operator, right } = calculation;
  const ones = left % 10;
  if (operator === '-' && ones < right) {
    return {
      ...calculation,
      hint: {
        en: 'There are not enough ones. Open up one of the tens.',
        zh: '个位不够减，拿出一个十，和个位上的数合起来再减。',
      },
      steps: explainSplitting(calculation, 10 + ones),
      slips: {
        subtractedSmallerDigitFromLarger: left - ones + (right - ones),
        forgotBorrow: left - right + 10,
      },
    };
  }
  const hasCarry = operator === '+' && ones + right >= 10;
  return {
    ...calculation,
    hint: {
      en: 'Ones go with ones. Then put the tens back.',
      zh: '先算个位上的数，再和整十数合起来。',
    },
    steps: explainSplitting(calculation, ones),
    slips: {
      forgotToCarry: hasCarry ? left + right - 10 : undefined,
      mixedTensAndOnes: calculateInteger({ ...calculation, right: right * 10 }),
    },
  };
}

export function generateTwoDigitMentalSums(
  random: Random,
  params: Params,
  context: GeneratorContext,
): Problem {
  const calculation = pickCalculation(random, params);
  const method =
    calculation.right >= 10
      ? solveWithTens(calculation)
      : solveWithOnes(calculation);
  const worked = { ...method, diagram: createOperandBlocks(calculation) };
  return random.pickOne(
    listStandardForms(random, worked, SMALL_NUMBER_STORIES, context),
  )();
}
