import { findPositiveInput } from '../bisection';
import { isClose } from '../evaluate';
import { sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';
import { createIntegerSolver } from './conditions';

const solvePartOfSet = createIntegerSolver({
  findPart: (part, [total, fraction]) => isClose(part / total, fraction),
  findRest: (rest, [total, fraction]) =>
    isClose((total - rest) / total, fraction),
});

export function solveFractionOfSet(view) {
  if (view.form !== 'findFraction') {
    return solvePartOfSet(view);
  }
  const total = sumValues(view.diagram.groups.map(({ count }) => count));
  return view.numbers[0] / total;
}

export function solveFractionSumStory({ form, numbers: [first, second] }) {
  const computeFirstOperand = {
    total: total => total - second,
    difference: difference => second + difference,
    rest: rest => 1 - rest - second,
  }[form];
  return findPositiveInput(computeFirstOperand, first);
}

export const solveFractionChange = createIntegerSolver({
  amountOfChange: (change, [base, fraction]) =>
    isClose(change / base, fraction),
  fractionMore: (amount, [base, fraction]) =>
    isClose((amount - base) / base, fraction),
  fractionLess: (amount, [base, fraction]) =>
    isClose((base - amount) / base, fraction),
});

export const solveWhole = createIntegerSolver({
  fromFraction: (whole, [part, fraction]) => isClose(whole * fraction, part),
  fromPercent: (whole, [part, percent]) => whole * percent === part * 100,
  fromRest: (whole, [rate, rest], { text }) =>
    isClose(whole - (whole * rate) / (text.includes('%') ? 100 : 1), rest),
});

function isPercentChange(before, after, percent) {
  return isClose(before + (before * percent) / 100, after);
}

export const solvePercentChangeStory = createIntegerSolver({
  percentIncrease: (percent, [before, after]) =>
    isPercentChange(before, after, percent),
  percentDecrease: (percent, [before, after]) =>
    isPercentChange(before, after, -percent),
  originalBeforeIncrease: (before, [percent, after]) =>
    isPercentChange(before, after, percent),
  originalBeforeDecrease: (before, [percent, after]) =>
    isPercentChange(before, after, -percent),
});

/** The bars' names give the order of the ratio's terms; the last two sentences say which is given and which is asked. */
export function solveRatioShare({ form, text, numbers, diagram }) {
  const terms = numbers.slice(0, -1);
  const names = diagram.bars.map(({ name }) => String(name.en));
  const findTerm = sentence =>
    terms[names.indexOf(findUnique(names, name => sentence.includes(name)))];
  const [givenSentence, question] = text.split('. ').slice(-2);
  const givenTerm =
    form === 'shareFromTotal' ? sumValues(terms) : findTerm(givenSentence);
  const partSize = findUnique(
    listIntegers(1, 500),
    size => size * givenTerm === numbers.at(-1),
  );
  return partSize * findTerm(question);
}
