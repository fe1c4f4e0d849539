import {
  createBoxesAnswer,
  type Expression,
  type KeypadAnswer,
  type Random,
} from '../../authoring';
import {
  hasSmallCoefficients,
  multiplyPolynomials,
  pickBinomial,
  scalePolynomial,
  type Polynomial,
} from './polynomials';

/** Two binomials whose product has three terms, each with a small coefficient. */
export function pickFactorPair(
  random: Random,
  leadingCoefficient: number,
  maxConstant: number,
): [Polynomial, Polynomial] {
  return random.pickWhere<[Polynomial, Polynomial]>(
    () => [
      pickBinomial(random, leadingCoefficient, maxConstant),
      pickBinomial(random, Math.min(2, leadingCoefficient), maxConstant),
    ],
    ([left, right]) => {
      const product = multiplyPolynomials(left, right);
      return (
        left[0] === leadingCoefficient &&
        left.join() !== right.join() &&
        product[1] !== 0 &&
        hasSmallCoefficients([
          ...product,
          left[0] * right[1],
          left[1] * right[0],
        ])
      );
    },
  );
}

/** As `pickFactorPair`, with the larger factor first, so that each product gives one question. */
export function pickOrderedFactorPair(
  random: Random,
  leadingCoefficient: number,
  maxConstant: number,
): [Polynomial, Polynomial] {
  return random.pickWhere(
    () => pickFactorPair(random, leadingCoefficient, maxConstant),
    ([left, right]) =>
      left[0] > right[0] || Math.abs(left[1]) > Math.abs(right[1]),
  );
}

/** Boxes for the coefficients of two binomials. Either order is right, and so is negating both. */
export function createFactorsAnswer(
  left: Polynomial,
  right: Polynomial,
  layout: Expression,
): KeypadAnswer {
  const orders = [
    [...left, ...right],
    [...right, ...left],
  ];
  const [values, ...alternatives] = [
    ...orders,
    ...orders.map(order => scalePolynomial(order, -1)),
  ];
  return createBoxesAnswer(values, { layout, alternatives });
}
