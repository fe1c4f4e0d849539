import {
  algebra,
  math,
  text,
  type Expression,
  type Random,
  type Step,
} from '../../authoring';

/** An angle of `degrees` that is labeled (coefficient · x + constant)°. */
interface AngleExpression {
  coefficient: number;
  constant: number;
  solution: number;
  degrees: number;
  expression: Expression;
}

export function pickAngleExpression(
  random: Random,
  degrees: number,
): AngleExpression {
  const coefficient = random.pickInteger(2, 5);
  const solution = Math.floor(degrees / coefficient) + random.pickNonZero(5);
  const constant = degrees - coefficient * solution;
  return {
    coefficient,
    constant,
    solution,
    degrees,
    expression: algebra`${coefficient}x + ${constant}`,
  };
}

export function explainAngleEquation({
  coefficient,
  constant,
  solution,
  degrees,
}: AngleExpression): Step[] {
  const isolation =
    constant > 0
      ? {
          en: text`Subtract ${constant} from both sides.`,
          zh: text`两边同时减去${constant}。`,
        }
      : {
          en: text`Add ${-constant} to both sides.`,
          zh: text`两边同时加上${-constant}。`,
        };
  return [
    { ...isolation, equation: math`${coefficient}x = ${degrees - constant}` },
    {
      en: text`Divide both sides by ${coefficient}.`,
      zh: text`两边同时除以${coefficient}。`,
      equation: math`x = ${solution}`,
    },
  ];
}
