import {
  applyColor,
  createBoxesAnswer,
  math,
  text,
  toQuantity,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  calculateInteger,
  combineParts,
  invertOperator,
  pickAdditiveOperator,
  toEquation,
  type AdditiveCalculation,
} from './calculation';
import { askResult } from './forms/calculationForms';
import {
  countFromStartingNumber,
  createJumpLine,
  createStartLine,
  explainCounting,
  HOP,
} from './methods/counting';

interface Params {
  maxTotal: number;
  maxJumpCount: number;
}

function askSumOnLine(calculation: AdditiveCalculation): Problem {
  const isForward = calculation.operator === '+';
  return askResult({
    ...calculation,
    instruction: {
      en: `Count ${isForward ? 'on' : 'back'} from the dot.`,
      zh: `从圆点起，${isForward ? '接着' : '倒着'}数一数。`,
    },
    diagram: createStartLine(calculation),
    hint: {
      en: `Put your finger on the dot. Move it ${isForward ? 'right' : 'left'}, and count each move.`,
      zh: `手指点住圆点，向${isForward ? '右' : '左'}一格一格地跳，跳一格数一下。`,
    },
    steps: [explainCounting(calculation)],
    slips: {
      countedStartingNumber: countFromStartingNumber(calculation),
      hoppedWrongWay: calculateInteger({
        ...calculation,
        operator: invertOperator(calculation.operator),
      }),
    },
  });
}

function askEndValue(calculation: AdditiveCalculation): Problem {
  const { left, operator, right } = calculation;
  const isForward = operator === '+';
  return {
    ...askSumOnLine(calculation),
    form: isForward ? 'hopForward' : 'hopBack',
    prompt: {
      en: text`Start at ${left} and take ${toQuantity(right, HOP)} ${isForward ? 'forward' : 'back'}. Where do you land?`,
      zh: text`从${left}出发，向${isForward ? '右' : '左'}跳${toQuantity(right, HOP)}，会跳到几？`,
    },
    display: undefined,
  };
}

function explainJumpCount(calculation: AdditiveCalculation): Step {
  const jumpQuantity = toQuantity(calculation.right, HOP);
  const endValue = calculateInteger(calculation);
  return {
    en: text`It takes ${jumpQuantity} to get from ${calculation.left} to ${endValue}.`,
    zh: text`从${calculation.left}到${endValue}，一共跳了${jumpQuantity}。`,
    equation: toEquation(calculation),
  };
}

function askJumpEquation(calculation: AdditiveCalculation): Problem {
  const { left, operator, right } = calculation;
  const endValue = calculateInteger(calculation);
  return {
    form: 'readHops',
    prompt: {
      en: 'How many hops? Where do they end?',
      zh: '跳了几格？跳到了几？',
    },
    display: math`${applyColor(left, 'sky')} ${operator} □ = □`,
    diagram: createJumpLine(calculation),
    answer: createBoxesAnswer([right, endValue], { equivalents: 'reject' }),
    hint: {
      en: 'Count the arrows. Then see where the last one points.',
      zh: '先数有几个箭头，再看最后一个箭头指着几。',
    },
    steps: [explainJumpCount(calculation)],
    slips: { countedStartingNumber: [right + 1, endValue] },
  };
}

export function generateCountOnAndBack(
  random: Random,
  { maxTotal, maxJumpCount }: Params,
): Problem {
  const jumpCount = random.pickInteger(1, maxJumpCount);
  const calculation = combineParts(
    random.pickInteger(1, maxTotal - jumpCount),
    pickAdditiveOperator(random),
    jumpCount,
  );
  return random.pickOne([askSumOnLine, askEndValue, askJumpEquation])(
    calculation,
  );
}
