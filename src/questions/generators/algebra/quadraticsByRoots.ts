import {
  algebra,
  createRational,
  exact,
  math,
  pickForLevel,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
} from '../../authoring';
import { describeOperation } from '../../common/equationSteps';
import { writePolynomial } from './polynomials';
import { SOLVE_PROMPT } from './prompts';
import {
  createRootsQuestion,
  explainSquareRoots,
  writeRoots,
} from './quadraticRoots';

interface Params {
  maxRoot: number;
}

/** scale × (x + shift)² = scale × root², posed with everything on the left when `isZeroOnRight`. */
interface SquareEquation {
  form: string;
  scale: number;
  shift: number;
  root: Rational;
  isZeroOnRight: boolean;
}

function pickPlainSquare(random: Random, { maxRoot }: Params): SquareEquation {
  const scale = random.pickInteger(1, 4);
  return {
    form: 'plainSquare',
    scale,
    shift: 0,
    root: createRational(random.pickInteger(2, maxRoot)),
    isZeroOnRight: scale === 1 || random.pickBoolean(),
  };
}

function pickShiftedSquare(
  random: Random,
  { maxRoot }: Params,
): SquareEquation {
  return {
    form: 'shiftedSquare',
    scale: 1,
    shift: random.pickNonZero(7),
    root: createRational(random.pickInteger(2, maxRoot)),
    isZeroOnRight: false,
  };
}

function pickScaledShiftedSquare(random: Random): SquareEquation {
  return {
    form: 'scaledShiftedSquare',
    scale: random.pickInteger(2, 4),
    shift: random.pickNonZero(6),
    root: createRational(random.pickInteger(2, 5)),
    isZeroOnRight: true,
  };
}

function pickFractionRoots(random: Random): SquareEquation {
  const root = random.pickWhere(
    () => createRational(random.pickInteger(1, 9), random.pickInteger(2, 6)),
    ({ denominator }) => denominator > 1,
  );
  return {
    form: 'fractionRoots',
    scale: root.denominator ** 2,
    shift: 0,
    root,
    isZeroOnRight: random.pickBoolean(),
  };
}

export function generateQuadraticsByRoots(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const pickEquation = pickForLevel(
    random,
    level,
    [pickPlainSquare, pickShiftedSquare],
    [pickScaledShiftedSquare, pickFractionRoots],
  );
  const { form, scale, shift, root, isZeroOnRight } = pickEquation(
    random,
    params,
  );
  const base = writePolynomial([1, shift]);
  const square = exact`${root}^2`;
  const total = exact`${scale} × ${square}`;
  const isolated = algebra`${scale}${base}^2 = ${total}`;
  const listRoots = (magnitude: Rational) => [
    exact`${magnitude} - ${shift}`,
    exact`-${magnitude} - ${shift}`,
  ];
  const roots = listRoots(root);
  const steps = [
    isZeroOnRight && { ...describeOperation('+', total), equation: isolated },
    scale > 1 && {
      ...describeOperation('÷', scale),
      equation: math`${base}^2 = ${square}`,
    },
    explainSquareRoots(base, root),
    shift !== 0 && {
      ...describeOperation(shift > 0 ? '-' : '+', Math.abs(shift)),
      equation: writeRoots(roots),
    },
  ].filter(step => step !== false);
  return {
    form,
    ...createRootsQuestion(
      SOLVE_PROMPT,
      isZeroOnRight ? algebra`${scale}${base}^2 - ${total} = 0` : isolated,
      roots,
      steps,
    ),
    hint: {
      en: 'Get the square alone on one side. A positive number has two square roots.',
      zh: '先使方程的一边只有平方式，再开平方。正数有两个平方根。',
    },
    slips: {
      reversedSignsOfRoots: roots.map(value => exact`-${value}`),
      skippedSquareRootOfTerm: listRoots(square),
      missedSecondRoot: [roots[0], roots[0]],
    },
  };
}
