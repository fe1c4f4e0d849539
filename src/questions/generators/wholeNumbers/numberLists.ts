import {
  applyColor,
  BOX,
  toList,
  type Expression,
  type Random,
  type Value,
} from '../../authoring';

/** One candidate that passes `isCorrect`, then three that do not. */
export function pickOptions(
  random: Random,
  candidates: readonly number[],
  isCorrect: (candidate: number) => boolean,
): number[] {
  return [
    random.pickOne(candidates.filter(isCorrect)),
    ...random.pickMany(
      candidates.filter(candidate => !isCorrect(candidate)),
      3,
    ),
  ];
}

/** The list with `target` in the color of a right answer. */
export function highlightInList(
  values: readonly number[],
  target: number,
): Expression {
  return toList(
    values.map(value => (value === target ? applyColor(value, 'mint') : value)),
  );
}

export function replaceWithBox(
  values: readonly number[],
  missingValue: number,
): Value[] {
  const missingIndex = values.indexOf(missingValue);
  return values.map((value, index) => (index === missingIndex ? BOX : value));
}
