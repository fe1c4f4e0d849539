import { collectNumbers, evaluate } from '../evaluate';
import { sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';

function listDifferences(terms) {
  return terms.slice(1).map((term, index) => term - terms[index]);
}

function isArithmetic(terms) {
  return new Set(listDifferences(terms)).size === 1;
}

function listItemNames(diagram) {
  return (diagram.items ?? [diagram]).map(item => item?.noun.one);
}

/** True when some unit occurs at least twice in full and continues to the end. */
function isPeriodic(names) {
  return listIntegers(2, Math.floor(names.length / 2)).some(period =>
    names.every((name, index) => name === names[index % period]),
  );
}

export function solveRepeatingPattern({ diagram }) {
  return choice => {
    const inserted = listItemNames(choice.diagram);
    return isPeriodic(
      listItemNames(diagram).map(name => name ?? inserted.shift()),
    );
  };
}

export function solveGrowingPattern({ diagram }) {
  return choice => {
    const inserted = choice.diagram?.heights[0] ?? choice.value;
    return isArithmetic(diagram.heights.map(height => height ?? inserted));
  };
}

export function solveNumberPattern({ display }) {
  return findUnique(listIntegers(0, 150), box =>
    isArithmetic(
      listDifferences(display.items.map(item => evaluate(item, { box }))),
    ),
  );
}

/** Extends the table of finite differences by one column. */
function extrapolateTerm(terms) {
  return terms.length === 0
    ? 0
    : terms.at(-1) + extrapolateTerm(listDifferences(terms));
}

export function solveFigurateNumber({ form, display, diagram, numbers }) {
  if (form === 'oddSum') {
    const lastTerm = collectNumbers(display).at(-1);
    return sumValues(listIntegers(1, lastTerm).filter(term => term % 2 === 1));
  }
  const dotCounts = diagram.figures.map(sumValues);
  while (dotCounts.length < numbers[0]) {
    dotCounts.push(extrapolateTerm(dotCounts));
  }
  return dotCounts[numbers[0] - 1];
}
