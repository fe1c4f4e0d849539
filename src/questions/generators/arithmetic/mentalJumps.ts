import type { OpenJump } from '../../../figures/diagrams/arithmetic/openNumberLine';
import {
  createNumberAnswer,
  joinValues,
  math,
  text,
  type Diagram,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import {
  calculateInteger,
  combineParts,
  pickAdditiveOperator,
  pickNonRoundNumber,
  toColoredOperation,
  toEquation,
  type AdditiveCalculation,
} from './calculation';
import { askResult } from './forms/calculationForms';

interface Params {
  maxChange: number;
}

/** The tens first, then the ones, with a stop at any multiple of ten on the way. */
function listJumps({
  left,
  operator,
  right,
}: AdditiveCalculation): AdditiveCalculation[] {
  const ones = right % 10;
  const distanceToTen = operator === '+' ? 10 - (left % 10) : left % 10;
  const onesBeforeTen = Math.min(ones, distanceToTen);
  let position = left;
  return [right - ones, onesBeforeTen, ones - onesBeforeTen]
    .filter(size => size > 0)
    .map(size => {
      const jump = { left: position, operator, right: size };
      position = calculateInteger(jump);
      return jump;
    });
}

function createJumpLine(
  { left, operator }: AdditiveCalculation,
  jumps: OpenJump[],
): Diagram {
  return {
    type: 'openNumberLine',
    start: left,
    direction: operator === '+' ? 'forward' : 'back',
    jumps,
  };
}

function toLabeledJump(jump: AdditiveCalculation): OpenJump {
  return { size: jump.right, endValue: calculateInteger(jump) };
}

function describeJump(index: number, jumpCount: number): Sentence {
  if (index === 0) {
    return { en: 'Jump the tens first.', zh: '先跳整十数。' };
  }
  return index < jumpCount - 1
    ? {
        en: 'Use some of the ones to reach a whole ten.',
        zh: '再跳到最近的整十数上。',
      }
    : { en: 'Jump the ones that are left.', zh: '最后把剩下的跳完。' };
}

function askEndValue(calculation: AdditiveCalculation): Problem {
  const jumps = listJumps(calculation);
  const steps = jumps.map((jump, index): Step => ({
    ...describeJump(index, jumps.length),
    equation: toEquation(jump),
    diagram:
      index === jumps.length - 1
        ? createJumpLine(calculation, jumps.map(toLabeledJump))
        : undefined,
  }));
  return askResult({
    ...calculation,
    instruction: { en: 'Follow the jumps in your head.', zh: '跟着箭头口算。' },
    diagram: createJumpLine(
      calculation,
      jumps.map(({ right }) => ({ size: right })),
    ),
    hint: {
      en: 'Take one jump at a time, and say where you land.',
      zh: '一步一步跳，每跳一步，说出跳到了几。',
    },
    steps,
    slips: { missedAJump: jumps[jumps.length - 1].left },
  });
}

function askLastJump(calculation: AdditiveCalculation): Problem {
  const { right } = calculation;
  const jumps = listJumps(calculation);
  const shownJumps = jumps.slice(0, -1);
  const lastJump = jumps[jumps.length - 1];
  const operation = toColoredOperation(calculation);
  return {
    form: 'missingJump',
    prompt: {
      en: text`These jumps show ${operation}. How long is the last jump?`,
      zh: text`用下图口算${operation}，最后一步要跳几？`,
    },
    diagram: createJumpLine(calculation, [
      ...shownJumps.map(toLabeledJump),
      {},
    ]),
    answer: createNumberAnswer(lastJump.right),
    hint: {
      en: text`All the jumps together must make ${right}.`,
      zh: text`几步合起来要正好是${right}。`,
    },
    steps: [
      {
        en: text`The jumps must make ${right}. Subtract the distance already jumped.`,
        zh: text`一共要跳${right}，去掉已经跳过的。`,
        equation: math`${joinValues([right, ...shownJumps.map(jump => jump.right)], '-')} = ${lastJump.right}`,
      },
      {
        en: text`So the last jump is ${lastJump.right}.`,
        zh: text`所以最后一步跳${lastJump.right}。`,
        diagram: createJumpLine(calculation, jumps.map(toLabeledJump)),
      },
    ],
    slips: {
      gaveLandingForJump: calculateInteger(calculation),
      missedAJump: right % 10,
    },
  };
}

function askJumpTotal(calculation: AdditiveCalculation): Problem {
  const { left, operator, right } = calculation;
  const jumps = listJumps(calculation);
  const sizes = jumps.map(jump => jump.right);
  return {
    form: 'totalOfJumps',
    prompt: { en: 'How far do the jumps go in all?', zh: '一共跳了多少？' },
    display: math`${left} ${operator} □ = ${calculateInteger(calculation)}`,
    diagram: createJumpLine(calculation, jumps.map(toLabeledJump)),
    answer: createNumberAnswer(right),
    hint: {
      en: 'Put the lengths of all the jumps together.',
      zh: '把每一步跳的数合起来。',
    },
    steps: [
      {
        en: 'Add the lengths of the jumps.',
        zh: '把每一步跳的数加起来。',
        equation: math`${joinValues(sizes, '+')} = ${right}`,
      },
      {
        en: 'Write them as one jump.',
        zh: '合成一步来写。',
        equation: toEquation(calculation),
      },
    ],
    slips: {
      missedAJump: right - sizes[sizes.length - 1],
      gaveLandingForJump: calculateInteger(calculation),
    },
  };
}

export function generateMentalJumps(
  random: Random,
  { maxChange }: Params,
): Problem {
  const change = pickNonRoundNumber(random, [12, maxChange]);
  const calculation = combineParts(
    pickNonRoundNumber(random, [11, 99 - change]),
    pickAdditiveOperator(random),
    change,
  );
  return random.pickOne([askEndValue, askEndValue, askLastJump, askJumpTotal])(
    calculation,
  );
}
