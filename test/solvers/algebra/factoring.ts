import { listSymbolNames } from '../evaluate';
import { findLowestTerms } from '../integers';
import { listIntegers, substituteNumbers } from '../search';
import { solveIdentity } from './expressions';
import { measureMonomial, measureTerms } from './monomials';
import { findRoots, measureParabola } from './quadratics';
import { areIdentical } from './sampling';

function findCommonFactor(terms) {
  return {
    coefficient: listIntegers(1, 100).findLast(divisor =>
      terms.every(({ coefficient }) => coefficient % divisor === 0),
    ),
    exponents: terms[0].exponents.map((_, index) =>
      Math.min(...terms.map(({ exponents }) => exponents[index])),
    ),
  };
}

/** The first of `candidates` whose product expands to the displayed polynomial. */
function findFactorization({ display, layout }, candidates) {
  return candidates.find(boxes =>
    areIdentical(substituteNumbers(layout, boxes), display),
  );
}

export function solveCommonFactor(view) {
  const { form, display } = view;
  if (form === 'commonBinomial' || form === 'oppositeBinomials') {
    return solveIdentity(view);
  }
  const terms = measureTerms(display);
  const factor = findCommonFactor(terms);
  if (form === 'findCommonFactor') {
    return ({ expression }) => {
      const option = measureMonomial(expression, listSymbolNames(display));
      return (
        option.coefficient === factor.coefficient &&
        option.exponents.join() === factor.exponents.join()
      );
    };
  }
  const quotients = terms.map(term => term.coefficient / factor.coefficient);
  return findFactorization(view, [[factor.coefficient, ...quotients]]);
}

/** Builds the factors from the roots, by the factor theorem, with the larger factor first. */
export function solveTrinomialFactoring(view) {
  const roots = findRoots(view.display).sort(
    (left, right) => Math.abs(right) - Math.abs(left),
  );
  const constants = roots.map(root => -root);
  switch (view.form) {
    case 'monic':
      return findFactorization(view, [constants]);
    case 'nonMonic': {
      const factors = constants
        .map(constant => findLowestTerms(constant).reverse())
        .sort(([left], [right]) => right - left);
      return findFactorization(view, [factors.flat()]);
    }
    default:
      return findFactorization(view, [
        [measureParabola(view.display).leading, ...constants],
      ]);
  }
}

export function solveIdentityFactoring(view) {
  const terms = measureTerms(view.display);
  const [a, b] = [terms[0], terms.at(-1)].map(({ coefficient }) =>
    Math.sqrt(Math.abs(coefficient)),
  );
  switch (view.form) {
    case 'differenceOfSquares':
      return findFactorization(view, [[a, b, a, -b]]);
    case 'perfectSquare':
      return findFactorization(view, [
        [a, b],
        [a, -b],
      ]);
    default:
      return solveTrinomialFactoring(view);
  }
}
