import { collectNumbers, evaluate, isSatisfied } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import { countItems } from './counting';

function listFactors(value) {
  return listIntegers(1, value).filter(factor => value % factor === 0);
}

function isPrime(value) {
  return listFactors(value).length === 2;
}

function isCommonMultiple(value, divisors) {
  return divisors.every(divisor => value % divisor === 0);
}

function hasNamedParity(value, text) {
  const lastDigits = text.includes('even') ? /[02468]$/ : /[13579]$/;
  return lastDigits.test(String(value));
}

export function solveParityChoice({ text }) {
  return ({ diagram, value }) =>
    hasNamedParity(diagram ? countItems(diagram) : value, text);
}

export function solveNextOfParity({ text, numbers: [start] }) {
  return listIntegers(start + 1, 200).find(value =>
    hasNamedParity(value, text),
  );
}

export function solveFactorCount({ numbers: [value] }) {
  return listFactors(value).length;
}

export function solveFactorChoice({ numbers: [value] }) {
  return choice => listFactors(value).includes(choice.value);
}

export function solveCommonMultipleChoice({ numbers }) {
  return choice => isCommonMultiple(choice.value, numbers);
}

export function solveGreatestMultiple({ numbers: [divisor, limit] }) {
  return listIntegers(1, limit - 1).findLast(value => value % divisor === 0);
}

export function solveUnlistedFactor({ numbers: [value], display }) {
  const shownFactors = collectNumbers(display);
  return findUnique(
    listFactors(value),
    factor => !shownFactors.includes(factor),
  );
}

export function solveDivisibilityDigit({ text, numbers, display }) {
  const digits = listIntegers(0, 9).filter(box => {
    const numeral = display.items.map(item => evaluate(item, { box })).join('');
    return (
      !numeral.startsWith('0') && isCommonMultiple(Number(numeral), numbers)
    );
  });
  return text.includes('least') ? digits[0] : digits.at(-1);
}

export function solvePrimeOrComposite({ text }) {
  return ({ value }) =>
    text.includes('prime') ? isPrime(value) : listFactors(value).length > 2;
}

export function solveNextPrime({ numbers: [start] }) {
  return listIntegers(start + 1, 200).find(isPrime);
}

/** Several pairs may be valid. The key shows the pair with the least prime. */
export function solvePrimeAddends({ display }) {
  const [sum] = collectNumbers(display);
  return listIntegers(1, sum - 1)
    .map(addend => [addend, sum - addend])
    .find(pair => pair.every(isPrime));
}

export function solvePrimeFactors({ display }) {
  const factors = listFactors(collectNumbers(display)[0]);
  return factors.filter(isPrime).flatMap(prime =>
    listIntegers(1, 10)
      .filter(exponent => factors.includes(prime ** exponent))
      .map(() => prime),
  );
}

export function solveFactorizationChoice({ numbers: [value] }) {
  return ({ expression, numbers: [product, ...factors] }) =>
    product === value && isSatisfied(expression) && factors.every(isPrime);
}

export function solveGreatestPrimeFactor({ numbers: [value] }) {
  return listFactors(value).findLast(isPrime);
}

export function solveGreatestCommonFactor({ numbers: [first, second] }) {
  return listFactors(first).findLast(factor => second % factor === 0);
}

export function solveLeastCommonMultiple({ numbers }) {
  return listIntegers(1, 1000).find(value => isCommonMultiple(value, numbers));
}
