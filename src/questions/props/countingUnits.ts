import type { Unit } from '../../math/expression';
import { COUNTING_UNIT_NAMES } from '../../wording/placeNames';
import { defineNoun } from './nouns';

/** The unit of "3 tens" and 3个十 for an `exponent` of 1. `exponent` must not be negative. */
export function getCountingUnit(exponent: number): Unit {
  const { en, zh } = COUNTING_UNIT_NAMES[exponent];
  return defineNoun(en, '个', zh);
}
