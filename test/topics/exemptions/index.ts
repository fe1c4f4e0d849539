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

/** Per-topic departures from the default checks; docs/adding-a-topic.md lists the keys. */
export const EXEMPTIONS = {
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
};
