import { capitalizeText } from '../../wording/text';
import type { Generator } from '../problem';
import * as algebra from './algebra';
import * as arithmetic from './arithmetic';
import * as clock from './clock';
import * as fractions from './fractions';
import * as functions from './functions';
import * as measurement from './measurement';
import * as modeling from './modeling';
import * as money from './money';
import * as realNumbers from './realNumbers';
import * as shapes from './shapes';
import * as statistics from './statistics';
import * as theorems from './theorems';
import * as wholeNumbers from './wholeNumbers';
import * as wordProblems from './wordProblems';

// Not merged into one object: that would make a phone evaluate every generator to use one.
const FAMILIES: Record<string, Generator<never>>[] = [
  algebra,
  arithmetic,
  clock,
  fractions,
  functions,
  measurement,
  modeling,
  money,
  realNumbers,
  shapes,
  statistics,
  theorems,
  wholeNumbers,
  wordProblems,
];

/** The key "makeTenAddition" names the exported function `generateMakeTenAddition`. */
export function getGenerator(generatorKey: string): Generator<unknown> {
  const exportName = `generate${capitalizeText(generatorKey)}`;
  const family = FAMILIES.find(generators => exportName in generators);
  if (!family) {
    throw new Error(`No generator for generatorKey "${generatorKey}"`);
  }
  // Params come from JSON, so the topic tests check their shape instead of the compiler.
  return family[exportName] as Generator<unknown>;
}
