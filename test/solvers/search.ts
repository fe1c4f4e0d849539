import { isSatisfied } from './evaluate';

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
