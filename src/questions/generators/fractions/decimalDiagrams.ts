import {
  createRange,
  decimal,
  listDigits,
  type Diagram,
} from '../../authoring';

/** A place-value table. Each number is its `digits` times 10 to the power of its `exponent`. */
export function createDecimalPlaceTable(
  numbers: readonly { digits: number; exponent: number }[],
): Diagram {
  const spans = numbers.map(({ digits, exponent }) => ({
    lowest: Math.min(0, exponent),
    highest: Math.max(0, exponent + listDigits(digits).length - 1),
  }));
  const columns = createRange(
    Math.min(...spans.map(({ lowest }) => lowest)),
    Math.max(...spans.map(({ highest }) => highest)),
  ).reverse();
  const rows = numbers.map(({ digits, exponent }, index) => {
    const digitsFromRight = listDigits(digits).reverse();
    const { lowest, highest } = spans[index];
    return columns.map(column =>
      column < lowest || column > highest
        ? ''
        : (digitsFromRight[column - exponent] ?? 0),
    );
  });
  return {
    type: 'table',
    headers: 'row',
    rows: [columns.map(column => decimal`10^${column}`), ...rows],
  };
}
