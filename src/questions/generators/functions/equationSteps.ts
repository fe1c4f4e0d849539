import {
  algebra,
  math,
  text,
  type Expression,
  type Step,
} from '../../authoring';

/** A polynomial with `x` written in and nothing calculated. `coefficients` start with the highest degree. */
export function substituteInto(coefficients: number[], x: number): Expression {
  const terms = coefficients.flatMap((coefficient, index) => {
    const degree = coefficients.length - 1 - index;
    const power = degree === 1 ? math`${x}` : math`${x}^${degree}`;
    const size = index === 0 ? coefficient : Math.abs(coefficient);
    const product = size === 1 ? power : math`${size} × ${power}`;
    return coefficient === 0
      ? []
      : [
          {
            operator: coefficient < 0 ? '-' : '+',
            term: degree === 0 ? math`${size}` : product,
          },
        ];
  });
  return terms
    .slice(1)
    .reduce(
      (sum, { operator, term }) => math`${sum} ${operator} ${term}`,
      terms[0].term,
    );
}

/** The last lines of a linear equation whose terms in x combine to `coefficient` · x. */
export function explainLinearSolution(
  coefficient: number,
  solution: number,
): Step {
  const result = math`x = ${solution}`;
  return coefficient === 1
    ? {
        en: text`Collect ${math`x`} on the left and the numbers on the right.`,
        zh: '移项，合并同类项。',
        equation: result,
      }
    : {
        en: text`Collect ${math`x`} on the left and the numbers on the right, then divide both sides by ${coefficient}.`,
        zh: text`移项并合并，两边再同时除以${coefficient}。`,
        equation: [
          algebra`${coefficient}x = ${coefficient * solution}`,
          result,
        ],
      };
}
