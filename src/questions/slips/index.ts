import type { Bilingual } from '../../types/language';
import algebra from './algebra.json';
import arithmetic from './arithmetic.json';
import clock from './clock.json';
import fractions from './fractions.json';
import functions from './functions.json';
import measurement from './measurement.json';
import modeling from './modeling.json';
import money from './money.json';
import realNumbers from './realNumbers.json';
import shapes from './shapes.json';
import statistics from './statistics.json';
import theorems from './theorems.json';
import wholeNumbers from './wholeNumbers.json';
import wordProblems from './wordProblems.json';

export interface SlipDescription {
  /** Said to the learner after the miss. */
  feedback: Bilingual;
  /** What the learner does, for a parent: "adds the denominators". */
  summary: Bilingual;
  /** One thing to try at home. */
  tip: Bilingual;
}

const SLIPS = {
  ...algebra,
  ...arithmetic,
  ...clock,
  ...fractions,
  ...functions,
  ...measurement,
  ...modeling,
  ...money,
  ...realNumbers,
  ...shapes,
  ...statistics,
  ...theorems,
  ...wholeNumbers,
  ...wordProblems,
} satisfies Record<string, SlipDescription>;

/** Stored with attempts, so an id is never renamed. */
export type SlipId = keyof typeof SLIPS;

export function isSlipId(id: string): id is SlipId {
  return id in SLIPS;
}

export function describeSlip(id: SlipId): SlipDescription {
  return SLIPS[id];
}
