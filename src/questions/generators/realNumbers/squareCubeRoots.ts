import {
  createDecimal,
  createNumberAnswer,
  createRational,
  decimal,
  exact,
  math,
  text,
  toExpression,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Value,
} from '../../authoring';
import {
  createCalculation,
  equateToValue,
  explainFinalSum,
  type SumOperator,
} from '../../common/fractions/calculations';
import {
  pickFractionUpTo,
  pickSignificantDigits,
} from '../../common/fractions/pickFractions';
import { writePowerValue } from './powers';
import { createOppositesAnswer, negateNumber } from './signedNumbers';

interface Params {
  maxSquareRoot: number;
  maxCubeRoot: number;
}

function explainSquare(root: Value, square: Value): Step {
  return {
    en: text`Find the positive number whose square is ${square}.`,
    zh: text`想一想哪个正数的平方等于${square}。`,
    equation: math`${root}^2 = ${square}`,
  };
}

function explainCube(root: number): Step {
  return {
    en: text`Find the number whose cube is ${root ** 3}.`,
    zh: text`想一想哪个数的立方等于${root ** 3}。`,
    equation: writePowerValue(root, 3),
  };
}

function askSquareRoot(root: Expression): Problem {
  const square =
    root.kind === 'fraction' ? exact`${root}^2` : decimal`${root}^2`;
  return {
    ...createCalculation('squareRoot', math`sqrt(${square})`),
    answer: createNumberAnswer(root),
    hint: {
      en: 'Which positive number times itself gives the number under the root sign?',
      zh: '哪个正数的平方等于根号里的数？',
    },
    steps: [
      explainSquare(root, square),
      {
        en: 'The root sign means the positive square root only.',
        zh: '根号表示算术平方根，只取正的那个。',
        equation: math`sqrt(${square}) = ${root}`,
      },
    ],
    slips: {
      dividedByRootIndex: exact`${square} ÷ 2`,
      gaveRootWrongSign: negateNumber(root),
    },
  };
}

function askCubeRoot(root: number): Problem {
  const expression = math`cbrt(${root ** 3})`;
  return {
    ...createCalculation('cubeRoot', expression),
    hint: {
      en: 'Which number, used as a factor three times, gives the number under the root sign?',
      zh: '哪个数的立方等于根号里的数？注意符号。',
    },
    steps: [
      explainCube(root),
      {
        en: 'A cube root has the same sign as the number under the root sign.',
        zh: '立方根的符号和被开方数的符号相同。',
        equation: equateToValue(expression),
      },
    ],
    slips: {
      dividedByRootIndex: createRational(root ** 3, 3),
      gaveRootWrongSign: -root,
    },
  };
}

function askBothSquareRoots(root: number): Problem {
  const square = root ** 2;
  return {
    form: 'bothSquareRoots',
    prompt: {
      en: text`Find both square roots of ${square}.`,
      zh: text`${square}的平方根是哪两个数？`,
    },
    answer: createOppositesAnswer(root),
    hint: {
      en: 'A positive number has two square roots, and they are opposites.',
      zh: '正数有两个平方根，它们互为相反数。',
    },
    steps: [
      explainSquare(root, square),
      {
        en: text`Its opposite has the same square, so the square roots are ${root} and ${-root}.`,
        zh: text`它的相反数的平方也等于${square}，所以平方根是${math`±${root}`}。`,
        equation: math`${-root}^2 = ${square}`,
      },
    ],
    slips: {
      dividedByRootIndex: [
        createRational(square, 2),
        createRational(-square, 2),
      ],
    },
  };
}

function askCombination(
  squareRoot: number,
  operator: SumOperator,
  cubeRoot: number,
): Problem {
  return {
    ...createCalculation(
      'combineRoots',
      math`sqrt(${squareRoot ** 2}) ${operator} cbrt(${cubeRoot ** 3})`,
    ),
    hint: {
      en: 'Find each root first. A cube root has the same sign as the number under it.',
      zh: '先分别开方。立方根与被开方数同号。',
    },
    steps: [
      explainSquare(squareRoot, squareRoot ** 2),
      explainCube(cubeRoot),
      explainFinalSum(squareRoot, operator, cubeRoot),
    ],
    slips: { gaveRootWrongSign: exact`${squareRoot} ${operator} ${-cubeRoot}` },
  };
}

function pickNonIntegerRoot(random: Random): Expression {
  return random.pickBoolean()
    ? toExpression(pickFractionUpTo(random, 12))
    : createDecimal(pickSignificantDigits(random, 1, 15), 1);
}

export function generateSquareCubeRoots(
  random: Random,
  { maxSquareRoot, maxCubeRoot }: Params,
  { level }: GeneratorContext,
): Problem {
  const squareRoot = random.pickInteger(2, maxSquareRoot);
  const cubeRoot = random.pickSign() * random.pickInteger(2, maxCubeRoot);
  if (level === 'full' && random.pickBoolean()) {
    return random.pickBoolean()
      ? askCombination(squareRoot, random.pickOne(['+', '-']), cubeRoot)
      : askSquareRoot(pickNonIntegerRoot(random));
  }
  if (random.pickBoolean(0.35)) {
    return askCubeRoot(cubeRoot);
  }
  return random.pickBoolean(0.6)
    ? askSquareRoot(toExpression(squareRoot))
    : askBothSquareRoots(squareRoot);
}
