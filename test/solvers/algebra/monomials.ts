import { evaluate, isClose } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import { createBindings, listVariableNames } from './sampling';

/** Measures the coefficient at 1, and each exponent by doubling one variable of `names`. */
export function measureMonomial(node, names = listVariableNames(node)) {
  const ones = createBindings(names, () => 1);
  const coefficient = evaluate(node, ones);
  const exponents = names.map(name =>
    Math.round(Math.log2(evaluate(node, { ...ones, [name]: 2 }) / coefficient)),
  );
  const degree = exponents.reduce((sum, exponent) => sum + exponent, 0);
  return { coefficient, exponents, degree };
}

export function measureTerms(node, names = listVariableNames(node)) {
  if (node.operator !== '+' && node.operator !== '−') {
    return [measureMonomial(node, names)];
  }
  const lastTerm = { kind: 'signed', sign: node.operator, operand: node.right };
  return [...measureTerms(node.left, names), measureMonomial(lastTerm, names)];
}

/** The numerator and denominator of `value` in lowest terms. */
export function findLowestTerms(value) {
  const denominator = listIntegers(1, 200).find(candidate =>
    isClose(value * candidate, Math.round(value * candidate)),
  );
  return [Math.round(value * denominator), denominator];
}

export function solveTermsAndDegree({ form, display, numbers: [givenDegree] }) {
  switch (form) {
    case 'missingExponent':
      return findUnique(
        listIntegers(0, 20),
        m =>
          evaluate(display, { m, x: 2, y: 2 }) ===
          2 ** givenDegree * evaluate(display, { m, x: 1, y: 1 }),
      );
    case 'monomialCoefficient':
      return measureMonomial(display).coefficient;
    case 'termCoefficient':
      return findUnique(
        measureTerms(display),
        ({ degree }) => degree === givenDegree,
      ).coefficient;
    default:
      return Math.max(...measureTerms(display).map(({ degree }) => degree));
  }
}

export function solveMonomial({ display }) {
  const { coefficient, exponents } = measureMonomial(display);
  return [coefficient, ...exponents];
}
