import { substituteVariables } from '../../../math/substituteVariables';
import {
  algebra,
  createBoxesAnswer,
  findGcd,
  joinSentences,
  listPrimeFactors,
  math,
  text,
  type Expression,
  type Problem,
  type Random,
  type Sentence,
  type Step,
  type Value,
} from '../../authoring';
import { writePolynomial, type Polynomial } from './polynomials';

export function findDiscriminant([a, b, c]: Polynomial): number {
  return b * b - 4 * a * c;
}

export function hasRationalRoots(quadratic: Polynomial): boolean {
  return Number.isInteger(Math.sqrt(findDiscriminant(quadratic)));
}

/** Whether the square root of `value` is irrational and already in simplest form. */
export function isSquareFree(value: number): boolean {
  const primes = listPrimeFactors(value);
  return value > 1 && new Set(primes).size === primes.length;
}

export function writeQuadraticEquation(quadratic: Polynomial): Expression {
  return math`${writePolynomial(quadratic)} = 0`;
}

/** A quadratic with three terms and no common factor that satisfies `isValid`. */
export function pickQuadratic(
  random: Random,
  maxLeadingCoefficient: number,
  isValid: (quadratic: Polynomial) => boolean,
): Polynomial {
  return random.pickWhere(
    () => [
      random.pickInteger(1, maxLeadingCoefficient),
      random.pickNonZero(9),
      random.pickNonZero(8),
    ],
    quadratic => quadratic.reduce(findGcd) === 1 && isValid(quadratic),
  );
}

export function explainCoefficients([a, b, c]: Polynomial): Step {
  return {
    en: 'Read the coefficients, with their signs.',
    zh: '写出各项系数，注意符号。',
    equation: math`a = ${a}, b = ${b}, c = ${c}`,
  };
}

export function explainDiscriminant(quadratic: Polynomial): Step[] {
  const [a, b, c] = quadratic;
  return [
    explainCoefficients(quadratic),
    {
      en: text`Work out the discriminant, ${math`b^2 - 4ac`}.`,
      zh: text`计算判别式${math`b^2 - 4ac`}。`,
      equation: math`Δ = ${b}^2 - 4 × ${a} × ${c} = ${findDiscriminant(quadratic)}`,
    },
  ];
}

/** Checks the root (`constant` + √`radicand`) / `denominator` term by term. */
export function explainRadicalRootCheck(
  [a, b, c]: Polynomial,
  constant: number,
  radicand: number,
  denominator = 1,
): Step {
  const writeNumber = (whole: number, rootCount: number) =>
    algebra`(${whole} + ${rootCount}sqrt(${radicand}))/${denominator}`;
  const linearPart = b * constant;
  const squarePart = -c * denominator - linearPart;
  const root = math`x = ${writeNumber(constant, 1)}`;
  return {
    en: text`Check ${root}. Work out each term, and the square roots cancel.`,
    zh: text`检验：把${root}代入各项，相加时根号部分正好抵消。`,
    equation: [
      math`${algebra`${a}x^2`} = ${writeNumber(squarePart, -b)}`,
      math`${algebra`${b}x`} = ${writeNumber(linearPart, b)}`,
      algebra`(${squarePart} + ${linearPart})/${denominator} + ${c} = 0`,
    ],
  };
}

function explainRootCheck(equation: Expression, roots: readonly Value[]): Step {
  return {
    en: 'Check: each root makes the original equation true.',
    zh: '检验：把两个根分别代入，原方程都成立。',
    equation: roots.map(x => substituteVariables(equation, { x })),
  };
}

/** Asks for both `roots` of `equation` in either order, and follows `steps` with a check of each. */
export function createRootsQuestion(
  instruction: Sentence,
  equation: Expression,
  roots: readonly Value[],
  steps: Step[],
): Pick<Problem, 'prompt' | 'display' | 'answer' | 'steps'> {
  return {
    prompt: joinSentences([
      instruction,
      { en: 'Give both roots, in either order.', zh: '两个根不分先后。' },
    ]),
    display: equation,
    answer: createBoxesAnswer(roots, {
      layout: math`x_1 = □, x_2 = □`,
      isAnyOrder: true,
    }),
    steps: [...steps, explainRootCheck(equation, roots)],
  };
}

export function writeRoots([first, second]: readonly Value[]): Expression {
  return math`x_1 = ${first}, x_2 = ${second}`;
}

export function explainSquareRoots(base: Expression, root: Value): Step {
  return {
    en: 'Take the square root of both sides. It can be positive or negative.',
    zh: '两边开平方，注意有正、负两个平方根。',
    equation: math`${base} = ±${root}`,
  };
}
