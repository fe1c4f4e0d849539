import { isClose, isSatisfied } from './evaluate';

export function listIntegers(minimum, maximum) {
  return Array.from(
    { length: maximum - minimum + 1 },
    (_, index) => minimum + index,
  );
}

/** The only candidate that passes `predicate`. Throws when a question has none or several. */
export function findUnique(candidates, predicate) {
  const matches = candidates.filter(predicate);
  if (matches.length !== 1) {
    throw new Error(
      `Expected 1 solution, found ${matches.length}: ${matches.slice(0, 5).join('; ')}`,
    );
  }
  return matches[0];
}

/** Replaces the boxes of `layout` with plain numbers, in reading order. */
export function substituteNumbers(layout, numbers) {
  const remaining = [...numbers];
  return JSON.parse(
    JSON.stringify(layout, (_, value) =>
      value?.kind === 'box' ? remaining.shift() : value,
    ),
  );
}

/** The integer that makes an equation with one box true. */
export function searchBox(equation, minimum, maximum) {
  return findUnique(listIntegers(minimum, maximum), box =>
    isSatisfied(equation, { box }),
  );
}

/** The item with the highest score. Throws on a tie. */
export function findMaximum(items, getScore) {
  const maximum = Math.max(...items.map(getScore));
  return findUnique(items, item => isClose(getScore(item), maximum));
}

/** The only integer from 1 to `maximum` that `compute` maps to `expected`. */
export function searchInput(compute, expected, maximum = 360) {
  return findUnique(listIntegers(1, maximum), input =>
    isClose(compute(input), expected),
  );
}

/** The multiples of 1/2, which tell apart any two intervals with integer bounds. */
export const HALF_INTEGERS = listIntegers(-200, 200).map(value => value / 2);

/** The value of the only `[pattern, value]` entry that matches `text`. */
export function findByPattern(entries, text) {
  return findUnique(entries, ([pattern]) => pattern.test(text))[1];
}

/** The value of the only key of `valuesByPhrase` that occurs in `text`. */
export function findByPhrase(valuesByPhrase, text) {
  return findUnique(Object.entries(valuesByPhrase), ([phrase]) =>
    text.includes(phrase),
  )[1];
}
