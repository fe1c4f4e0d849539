import type { Value } from '../math/expression';
import { wrapNumber } from '../math/integers';
import {
  areRationalsEqual,
  createRational,
  roundRational,
  toFloat,
  type Rational,
} from '../math/rational';
import { toRational } from '../math/values';
import type { Answer } from './answers';

const MINUTES_ON_DIAL = 12 * 60;

/** Puts the numbers of an answer, slip or response into the one form in which they are compared. */
export function normalizeValues(
  answer: Answer,
  values: readonly Value[],
): Rational[] {
  const rationals = values.map(toRational);
  if (answer.kind === 'time') {
    const [hour, minute] = rationals.map(toFloat);
    return [createRational(wrapNumber(hour * 60 + minute, MINUTES_ON_DIAL))];
  }
  if (answer.kind !== 'keypad') {
    return rationals;
  }
  const { places, isAnyOrder } = answer;
  const rounded =
    places === undefined
      ? rationals
      : rationals.map(value => roundRational(value, places));
  return isAnyOrder
    ? rounded.sort((left, right) => toFloat(left) - toFloat(right))
    : rounded;
}

export function areValueListsEqual(
  left: readonly Rational[],
  right: readonly Rational[],
): boolean {
  return (
    left.length === right.length &&
    left.every((value, index) => areRationalsEqual(value, right[index]))
  );
}

function listCorrectValueLists(answer: Answer): (readonly Value[])[] {
  switch (answer.kind) {
    case 'keypad':
      return [answer.values, ...(answer.alternatives ?? [])];
    case 'choice':
      return [[answer.correctIndex]];
    case 'time':
      return [[answer.hour, answer.minute]];
    case 'money':
      return [[answer.cents]];
    case 'point':
      return [answer.point];
  }
}

export function areValuesCorrect(
  answer: Answer,
  normalizedValues: readonly Rational[],
): boolean {
  return listCorrectValueLists(answer).some(expected =>
    areValueListsEqual(normalizeValues(answer, expected), normalizedValues),
  );
}
