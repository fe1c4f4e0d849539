import {
  countBoxes,
  evaluate,
  isSatisfied,
  listSymbolNames,
} from '../evaluate';
import { findLowestTerms } from '../integers';
import { fitBoxes } from '../linearSystems';
import { findUnique, listIntegers, substituteNumbers } from '../search';
import { measureMonomial, solveMonomial } from './monomials';
import { areIdentical, listSampleBindings } from './sampling';
import { solveExpressionStory } from './stories';

function isIdentity({ items: [left, right] }) {
  return areIdentical(left, right);
}

/** The identical option, or the coefficients that make both sides identical. */
export function solveIdentity({ display, layout, choices }) {
  if (choices) {
    return choice => areIdentical(choice.expression, display);
  }
  const equation =
    display.kind === 'relation' ? display : { items: [display, layout] };
  const boxes = fitBoxes(
    equation,
    listSampleBindings(listSymbolNames(equation), countBoxes(equation)),
  );
  if (!isIdentity(substituteNumbers(equation, boxes))) {
    throw new Error(`The fitted boxes ${boxes} do not give an identity`);
  }
  return boxes;
}

export function solveLettersForNumbers(view) {
  return view.display ? solveIdentity(view) : solveExpressionStory(view);
}

export function solveSubstitution({ display, values }) {
  const bindings = Object.fromEntries(
    values.map(({ items: [variable, value] }) => [
      variable.name,
      evaluate(value),
    ]),
  );
  return evaluate(display.items[0], bindings);
}

export function solveExponentLaw({ form, display, numbers }) {
  switch (form) {
    case 'givenPowers': {
      const [m, n] = numbers.map(Math.log);
      return evaluate(display.items[0], { a: Math.E, m, n });
    }
    case 'powerOfProduct':
      return solveMonomial({ display });
    default:
      return findUnique(listIntegers(0, 60), exponent =>
        isIdentity(substituteNumbers(display, [exponent])),
      );
  }
}

export function solvePolynomialProduct(view) {
  return view.form === 'monomials' ? solveMonomial(view) : solveIdentity(view);
}

export function solveSpecialProduct(view) {
  const { form, display, values } = view;
  switch (form) {
    case 'mentalProduct':
      return evaluate(display.items[0]);
    case 'sumOfSquares': {
      const pairs = listIntegers(-15, 15).flatMap(a =>
        listIntegers(a, 15).map(b => ({ a, b })),
      );
      const bindings = findUnique(pairs, pair =>
        values.every(condition => isSatisfied(condition, pair)),
      );
      return evaluate(display.items[0], bindings);
    }
    default:
      return solveIdentity(view);
  }
}

export function solveFractionReduction(view) {
  if (view.choices) {
    return solveIdentity(view);
  }
  const { coefficient, exponents } = measureMonomial(view.display);
  const [numerator, denominator] = findLowestTerms(coefficient);
  return [numerator, exponents[0], denominator, -exponents[1]];
}

export function solveFractionSum(view) {
  return view.form === 'monomialDenominators'
    ? findLowestTerms(measureMonomial(view.display.items[0]).coefficient)
    : solveIdentity(view);
}
