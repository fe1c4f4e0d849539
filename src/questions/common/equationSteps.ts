import { isNumeral, listChildren } from '../../math/expression';
import {
  substituteVariables,
  type Bindings,
} from '../../math/substituteVariables';
import {
  algebra,
  exact,
  joinLines,
  joinSentences,
  math,
  text,
  toDecimal,
  toExpression,
  toFloat,
  toNumber,
  toRational,
  type Expression,
  type Sentence,
  type Step,
  type Value,
} from '../authoring';

export type LinearSide = readonly [coefficient: Value, constant: Value];

export const REVERSED_SIGNS = {
  '=': '=',
  '<': '>',
  '>': '<',
  '≤': '≥',
  '≥': '≤',
} as const;

const REVERSAL_NOTE = {
  en: 'It is negative, so reverse the inequality sign.',
  zh: '它是负数，不等号的方向要改变。',
};

/** `{ left: [3, 11], right: [0, -4] }` is 3x + 11 = −4. The two coefficients must differ. */
export interface LinearEquation {
  left: LinearSide;
  right: LinearSide;
  /** The default is x. */
  variable?: string;
  /** Set for an inequality. */
  sign?: keyof typeof REVERSED_SIGNS;
  /** Writes values as decimals rather than fractions. */
  isDecimal?: boolean;
  /** Before grade 7: collects the variable on the side where its coefficient stays positive. */
  avoidsNegatives?: boolean;
}

function writeNumber(value: Value, isDecimal = false): Expression {
  return isDecimal ? toDecimal(value) : toExpression(toRational(value));
}

function writeSide(
  side: LinearSide,
  { variable = 'x', isDecimal }: LinearEquation,
): Expression {
  const [coefficient, constant] = side.map(value =>
    writeNumber(value, isDecimal),
  );
  return toNumber(coefficient) < 0 && toNumber(constant) > 0
    ? algebra`${constant} + ${coefficient}${variable}`
    : algebra`${coefficient}${variable} + ${constant}`;
}

export function writeLinearEquation(equation: LinearEquation): Expression {
  const { left, right, sign = '=' } = equation;
  return math`${writeSide(left, equation)} ${sign} ${writeSide(right, equation)}`;
}

export function solveLinearEquation({
  left,
  right,
  isDecimal,
}: LinearEquation): Expression {
  return writeNumber(
    exact`(${right[1]} - ${left[1]}) ÷ (${left[0]} - ${right[0]})`,
    isDecimal,
  );
}

function shouldSwapSides({
  left,
  right,
  avoidsNegatives = false,
}: LinearEquation): boolean {
  return avoidsNegatives
    ? toNumber(left[0]) < toNumber(right[0])
    : toNumber(left[0]) === 0;
}

/** Names an operation that is done to both sides. */
export function describeOperation(
  operator: '+' | '-' | '×' | '÷',
  operand: Value,
): Sentence {
  return {
    '+': {
      en: text`Add ${operand} to both sides.`,
      zh: text`两边同时加上${operand}。`,
    },
    '-': {
      en: text`Subtract ${operand} from both sides.`,
      zh: text`两边同时减去${operand}。`,
    },
    '×': {
      en: text`Multiply both sides by ${operand}.`,
      zh: text`两边同时乘${operand}。`,
    },
    '÷': {
      en: text`Divide both sides by ${operand}.`,
      zh: text`两边同时除以${operand}。`,
    },
  }[operator];
}

/** Cancels `term`, which has one non-zero part, on both sides. No step when it is zero. */
function explainCanceling(term: LinearSide, result: LinearEquation): Step[] {
  const sign = Math.sign(toNumber(term[0]) + toNumber(term[1]));
  if (sign === 0) {
    return [];
  }
  const magnitude = writeSide(
    [exact`abs(${term[0]})`, exact`abs(${term[1]})`],
    result,
  );
  return [
    {
      ...describeOperation(sign > 0 ? '-' : '+', magnitude),
      equation: writeLinearEquation(result),
    },
  ];
}

/** Solves ax = b. No step when a is 1. */
function explainScaling(equation: LinearEquation): Step[] {
  const { left, variable = 'x', sign = '=', isDecimal } = equation;
  const coefficient = toRational(left[0]);
  if (toFloat(coefficient) === 1) {
    return [];
  }
  const resultSign = coefficient.numerator < 0 ? REVERSED_SIGNS[sign] : sign;
  const usesReciprocal = !isDecimal && coefficient.denominator !== 1;
  const operand = writeNumber(
    usesReciprocal ? exact`1 ÷ ${coefficient}` : coefficient,
    isDecimal,
  );
  const operation = describeOperation(usesReciprocal ? '×' : '÷', operand);
  return [
    {
      ...joinSentences(
        resultSign === sign ? [operation] : [operation, REVERSAL_NOTE],
      ),
      equation: math`${variable} ${resultSign} ${solveLinearEquation(equation)}`,
    },
  ];
}

/** One step for each operation on both sides, ending on the solution, without a check. */
export function explainIsolating(equation: LinearEquation): Step[] {
  const { left, right, sign = '=' } = equation;
  if (shouldSwapSides(equation)) {
    const swapped = {
      ...equation,
      left: right,
      right: left,
      sign: REVERSED_SIGNS[sign],
    };
    return [
      {
        en: 'Swap the two sides.',
        zh: '交换左右两边。',
        equation: writeLinearEquation(swapped),
      },
      ...explainIsolating(swapped),
    ];
  }
  const coefficient = exact`${left[0]} - ${right[0]}`;
  const collected: LinearEquation = {
    ...equation,
    left: [coefficient, left[1]],
    right: [0, right[1]],
  };
  const isolated: LinearEquation = {
    ...equation,
    left: [coefficient, 0],
    right: [0, exact`${right[1]} - ${left[1]}`],
  };
  return [
    ...explainCanceling([right[0], 0], collected),
    ...explainCanceling([0, left[1]], isolated),
    ...explainScaling(isolated),
  ];
}

/** "x = 3 and y = 5". */
export function describeBindings(bindings: Bindings): Sentence {
  const equations = Object.entries(bindings).map(
    ([name, value]) => math`${name} = ${value}`,
  );
  return { en: joinLines(equations, ' and '), zh: joinLines(equations, '，') };
}

/** Checks `solution` in any `equation` by evaluating each side that needs calculating. */
export function explainCheck(
  equation: Expression,
  solution: Bindings,
  isDecimal = false,
): Step {
  const sides = listChildren(substituteVariables(equation, solution));
  const value = writeNumber(sides[0], isDecimal);
  const values = describeBindings(solution);
  return {
    en: text`Check: with ${values.en}, both sides equal ${value}.`,
    zh: text`检验：把${values.zh}代入原方程，左右两边都等于${value}。`,
    equation: sides
      .filter(side => !isNumeral(side))
      .map(side => math`${side} = ${value}`),
  };
}

/**
 * Solves `equation` a line at a time and checks the solution in `original`.
 * Pass `original` when the equation was posed in another form, such as 3(x + 2) = 18.
 */
export function explainLinearEquation(
  equation: LinearEquation,
  original = writeLinearEquation(equation),
): Step[] {
  const { variable = 'x', isDecimal } = equation;
  return [
    ...explainIsolating(equation),
    explainCheck(
      original,
      { [variable]: solveLinearEquation(equation) },
      isDecimal,
    ),
  ];
}
