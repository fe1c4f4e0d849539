import { evaluate, listSymbolNames } from '../evaluate';
import { sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';
import { createBindings } from './sampling';

/** Measures the coefficient at 1, and each exponent by doubling one variable of `names`. */
export function measureMonomial(node, names = listSymbolNames(node)) {
  const ones = createBindings(names, () => 1);
  const coefficient = evaluate(node, ones);
  const exponents = names.map(name =>
    Math.round(Math.log2(evaluate(node, { ...ones, [name]: 2 }) / coefficient)),
  );
  const degree = sumValues(exponents);
  return { coefficient, exponents, degree };
}

export function measureTerms(node, names = listSymbolNames(node)) {
  if (node.operator !== '+' && node.operator !== '−') {
    return [measureMonomial(node, names)];
  }
  const lastTerm = { kind: 'signed', sign: node.operator, operand: node.right };
  return [...measureTerms(node.left, names), measureMonomial(lastTerm, names)];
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
