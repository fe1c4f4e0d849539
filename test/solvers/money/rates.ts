import { evaluate } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import { findAmount } from './amounts';

function listPacks({ rows }) {
  return rows.slice(1).map(([count, price]) => ({
    count: evaluate(count),
    cents: evaluate(price),
  }));
}

export function solveUnitPrice({ numbers: [count, total] }) {
  return findAmount(price => price * count, total);
}

export function solveTotalPrice({ numbers: [price, count] }) {
  return findAmount(total => total / count, price);
}

export function solveQuantity({ numbers: [price, total] }) {
  return findUnique(listIntegers(1, 100), count => count * price === total);
}

export function solveCostAtRate({ numbers: [count, total, otherCount] }) {
  return findAmount(otherTotal => otherTotal * count, total * otherCount);
}

export function solveBestBuy({ diagram }) {
  const packs = listPacks(diagram);
  const bestPack = findUnique(packs, pack =>
    packs.every(other => pack.cents * other.count <= other.cents * pack.count),
  );
  return choice => choice.numbers[0] === bestPack.count;
}

export function solveSavingPerItem({ diagram }) {
  const [first, second] = listPacks(diagram);
  return findAmount(
    saving => saving * first.count * second.count,
    Math.abs(first.cents * second.count - second.cents * first.count),
  );
}
