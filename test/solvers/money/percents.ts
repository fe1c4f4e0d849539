import { collectNodes, evaluate, isSatisfied } from '../evaluate';
import { findAmount, findPercent, toMajorUnits } from './amounts';

function addPercent(cents, percent) {
  return cents + (cents * percent) / 100;
}

/** Simulates the change that `text` describes: its direction, and once or in two successive years. */
function applyChange(text, cents, percent) {
  const signedPercent = /\b(off|loss|falls)\b/.test(text) ? -percent : percent;
  const changed = addPercent(cents, signedPercent);
  return text.includes('two years')
    ? addPercent(changed, signedPercent)
    : changed;
}

function readAmountAndPercent(values) {
  const nodes = collectNodes(values);
  return {
    cents: nodes.find(node => node.kind === 'money').cents,
    percent: evaluate(nodes.find(node => node.symbol === '%').operand),
  };
}

export function solveFinalValue({ text, values }) {
  const { cents, percent } = readAmountAndPercent(values);
  return toMajorUnits(applyChange(text, cents, percent));
}

export function solveAmountOfChange({ text, values }) {
  const { cents, percent } = readAmountAndPercent(values);
  return toMajorUnits(Math.abs(applyChange(text, cents, percent) - cents));
}

export function solveOriginalValue({ text, values }) {
  const { cents, percent } = readAmountAndPercent(values);
  return findAmount(original => applyChange(text, original, percent), cents);
}

export function solvePercentChange({ text, numbers: [original, final] }) {
  return findPercent(percent => applyChange(text, original, percent), final);
}

export function solveGrowthEquation(view) {
  const x = solvePercentChange(view) / 100;
  return choice => isSatisfied(choice.expression, { x });
}

export function solveCostBeforeMarkup({ numbers: [markup, discount, profit] }) {
  return findAmount(
    cost => addPercent(addPercent(cost, markup), -discount) - cost,
    profit,
  );
}

export function solveIncomeTax({ numbers: [income, allowance, percent] }) {
  return findAmount(tax => allowance + (tax * 100) / percent, income);
}
