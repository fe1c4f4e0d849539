import {
  createNumberAnswer,
  math,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  toColoredOperation,
  type AdditiveCalculation,
  type WorkedCalculation,
} from './calculation';
import { listStandardForms } from './forms/calculationForms';
import { SMALL_NUMBER_STORIES } from './forms/smallNumberStories';

interface Params {
  minSubtrahend: number;
}

/** 破十法: the subtrahend is taken from the ten, and the ones are added back. */
function solveByBreakingTen(
  calculation: AdditiveCalculation,
): WorkedCalculation {
  const { left, right } = calculation;
  const ones = left - 10;
  const remainderOfTen = 10 - right;
  return {
    ...calculation,
    instruction: {
      en: 'Take from the ten to subtract.',
      zh: '用破十法算一算。',
    },
    diagram: { type: 'tenGrid', groups: [{ count: left }] },
    hint: {
      en: text`Take ${right} from the full ten. Then put what is left with the other ones.`,
      zh: text`个位不够减，先用十减${right}，再和个位上的数合起来。`,
    },
    steps: [
      {
        en: text`Split ${left} into ${10} and ${ones}.`,
        zh: text`把${left}分成${10}和${ones}。`,
        equation: math`${left} = 10 + ${ones}`,
      },
      {
        en: text`Take ${right} from the ten.`,
        zh: text`先从${10}里减去${right}。`,
        equation: math`10 - ${right} = ${remainderOfTen}`,
        diagram: {
          type: 'tenGrid',
          groups: [{ count: 10, crossedOutCount: right }, { count: ones }],
        },
      },
      {
        en: text`Add the other ${ones}.`,
        zh: text`再加上分出来的${ones}。`,
        equation: math`${remainderOfTen} + ${ones} = ${left - right}`,
      },
    ],
    slips: {
      forgotLeftoverOnes: remainderOfTen,
      subtractedSmallerDigitFromLarger: 10 + right - ones,
    },
  };
}

function askRemainderOfTen(calculation: AdditiveCalculation): Problem {
  const { left, right } = calculation;
  const { diagram, steps } = solveByBreakingTen(calculation);
  return {
    form: 'restOfTen',
    prompt: {
      en: text`Take ${right} from the ten. How much of the ten is left?`,
      zh: text`先从${10}里减去${right}，还剩几？`,
    },
    display: math`${toColoredOperation(calculation)} = □ + ${left - 10}`,
    diagram,
    answer: createNumberAnswer(10 - right),
    hint: {
      en: text`Cover ${right} dots in the full frame. Count the rest of that frame.`,
      zh: text`在摆满的十个圆片里遮住${right}个，数一数这十个里还剩几个。`,
    },
    steps: [
      ...steps.slice(0, -1),
      {
        en: text`The other ${left - 10} is already written, so ${10 - right} goes in the box.`,
        zh: text`分出来的${left - 10}已经写好了，方框里填${10 - right}。`,
        equation: math`${left} - ${right} = ${10 - right} + ${left - 10}`,
      },
    ],
    slips: { gaveTotalForPart: left - right },
  };
}

export function generateBreakTenSubtraction(
  random: Random,
  { minSubtrahend }: Params,
  context: GeneratorContext,
): Problem {
  const calculation = random.pickWhere<AdditiveCalculation>(
    () => ({
      left: random.pickInteger(11, 18),
      operator: '-',
      right: random.pickInteger(minSubtrahend, 9),
    }),
    ({ left, right }) => left - right < 10,
  );
  return random.pickOne([
    ...listStandardForms(
      random,
      solveByBreakingTen(calculation),
      SMALL_NUMBER_STORIES,
      context,
    ),
    () => askRemainderOfTen(calculation),
  ])();
}
