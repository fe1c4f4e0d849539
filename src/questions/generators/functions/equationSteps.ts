import {
  algebra,
  joinSentences,
  math,
  text,
  type Expression,
  type Step,
} from '../../authoring';

const REVERSED_SIGNS = { '=': '=', '≠': '≠', '>': '<', '≥': '≤' };

const REVERSAL_RULE = {
  en: 'Dividing by a negative number reverses the inequality.',
  zh: '除以负数，不等号的方向要改变。',
};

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

/** Solves a relation whose left side is `coefficient` · x plus a constant. */
export function explainLinearSolution(
  coefficient: number,
  solution: number,
  sign: keyof typeof REVERSED_SIGNS = '=',
): Step {
  const isolated = algebra`${coefficient}x ${sign} ${coefficient * solution}`;
  if (coefficient === 1) {
    return {
      en: 'Move the constant to the other side.',
      zh: '把常数项移到右边。',
      equation: isolated,
    };
  }
  const finalSign = coefficient < 0 ? REVERSED_SIGNS[sign] : sign;
  const method = {
    en: text`Move the constant to the other side, then divide both sides by ${coefficient}.`,
    zh: text`移项后，两边同时除以${coefficient}。`,
  };
  return {
    ...joinSentences(finalSign === sign ? [method] : [method, REVERSAL_RULE]),
    equation: [isolated, math`x ${finalSign} ${solution}`],
  };
}
