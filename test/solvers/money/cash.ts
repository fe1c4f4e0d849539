import { acceptExtremeChoice } from '../comparisons';
import { sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';
import { evaluateInBaseUnits, getUnitScale, listQuantities } from '../units';

function sumPriceTags({ items }) {
  return sumValues(items.map(item => item.cents));
}

function findMissingAddend(addend, total) {
  return findUnique(listIntegers(1, total), cents => addend + cents === total);
}

/** The box values for `cents` in the units of `layout`. The first of two boxes takes all that it can. */
function convertToLayout(cents, layout) {
  const [majorScale, minorScale] = listQuantities(layout).map(node =>
    getUnitScale(node.unit),
  );
  return minorScale
    ? [Math.floor(cents / majorScale), (cents % majorScale) / minorScale]
    : cents / majorScale;
}

export function solveCoinCount({ numbers: [denomination], diagram }) {
  return diagram.pieces.filter(piece => piece === denomination).length;
}

export function solveExactPile({ numbers: [cents] }) {
  return choice => sumValues(choice.diagram.pieces) === cents;
}

export function solveExtremePile(view) {
  return acceptExtremeChoice(view, ({ diagram }) => sumValues(diagram.pieces));
}

export function solvePileValue({ diagram, layout }) {
  return convertToLayout(sumValues(diagram.pieces), layout);
}

export function solveConversion({ values, layout }) {
  const quantities = listQuantities(values);
  const cents = sumValues(quantities.map(node => evaluateInBaseUnits(node)));
  return convertToLayout(Math.round(cents), layout);
}

export function solveExchange({ numbers: [denomination, total] }) {
  return findUnique(
    listIntegers(1, 100),
    count => count * denomination === total,
  );
}

export function solvePayment({ diagram }) {
  return sumPriceTags(diagram);
}

export function solveRemainingPayment({ numbers, diagram }) {
  return findMissingAddend(numbers.at(-1), sumPriceTags(diagram));
}

export function solveChange({ numbers, diagram }) {
  return findMissingAddend(sumPriceTags(diagram), numbers.at(-1));
}

export function solvePriceFromChange({ numbers: [paid, change], layout }) {
  return convertToLayout(findMissingAddend(change, paid), layout);
}
