import {
  createRange,
  decimal,
  joinValues,
  math,
  sortAscending,
  sumNumbers,
  toList,
  type Expression,
  type Random,
  type Step,
} from '../../authoring';

export function pickIntegers(
  random: Random,
  count: number,
  minimum: number,
  maximum: number,
  step = 1,
): number[] {
  return createRange(1, count).map(() =>
    random.pickInteger(minimum, maximum, step),
  );
}

/** `count` integers from -limit to limit that total 0 and are not all 0. */
export function pickDeviations(
  random: Random,
  count: number,
  limit: number,
): number[] {
  const leading = random.pickWhere(
    () => pickIntegers(random, count - 1, -limit, limit),
    values =>
      Math.abs(sumNumbers(values)) <= limit &&
      values.some(value => value !== 0),
  );
  return [...leading, 0 - sumNumbers(leading)];
}

/** `partCount` integers of at least `minimum` that add up to `total`. */
export function pickPartition(
  random: Random,
  total: number,
  partCount: number,
  minimum: number,
): number[] {
  const span = total - partCount * (minimum - 1);
  const edges = [
    0,
    ...sortAscending(random.pickMany(createRange(1, span - 1), partCount - 1)),
    span,
  ];
  return edges.slice(1).map((edge, index) => edge - edges[index] + minimum - 1);
}

/** Each of `values`, repeated as often as `counts` gives at its index. */
export function expandCounts<Item>(
  values: readonly Item[],
  counts: readonly number[],
): Item[] {
  return values.flatMap((value, index) =>
    createRange(1, counts[index]).map(() => value),
  );
}

export function findMaxIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

export function hasUniqueMaximum(values: readonly number[]): boolean {
  return findMaxIndex(values) === values.lastIndexOf(Math.max(...values));
}

/** 2 + 3 + 4 = 9 */
export function createSumEquation(values: readonly number[]): Expression {
  return math`${joinValues(values, '+')} = ${sumNumbers(values)}`;
}

/** (2 + 3 + 4)/3 = 3, stacked so that five values fit on a line. */
export function createMeanEquation(values: readonly number[]): Expression {
  return math`(${joinValues(values, '+')})/${values.length} = ${decimal`${sumNumbers(values)} ÷ ${values.length}`}`;
}

/** 9 − 4 = 5, with the larger value first. */
export function createGapEquation(first: number, second: number): Expression {
  return math`${Math.max(first, second)} - ${Math.min(first, second)} = ${Math.abs(first - second)}`;
}

export function explainSorting(values: readonly number[]): Step {
  return {
    en: 'Put the values in order, from least to greatest.',
    zh: '把数据按从小到大的顺序排列。',
    equation: toList(sortAscending(values)),
  };
}

export function explainComparing(first: number, second: number): Step {
  return {
    en: 'Subtract to compare.',
    zh: '求相差多少，用减法。',
    equation: createGapEquation(first, second),
  };
}
