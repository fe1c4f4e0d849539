import { solveCodeField, solveMatchingCode } from './codes';
import {
  solveComparison,
  solveExtremeNumber,
  solveInequality,
} from './comparing';
import {
  solveEqualGroup,
  solveExtremeGroup,
  solveExtremeRow,
  solveGroupOfSize,
  solveItemCount,
  solveNumberBond,
  solveShortfall,
} from './counting';
import {
  solveFactorChoice,
  solveFactorCount,
  solveFactorizationChoice,
  solveGreatestCommonFactor,
  solveGreatestMultiple,
  solveGreatestPrimeFactor,
  solveLeastCommonMultiple,
  solveMissingDigit,
  solveMissingFactor,
  solveMultipleChoice,
  solveNextOfParity,
  solveNextPrime,
  solveParityChoice,
  solvePrimeAddends,
  solvePrimeFactors,
  solvePrimeOrComposite,
} from './factors';
import { createFormSolver } from './forms';
import {
  solveNamedNumeral,
  solveNumberName,
  solveSameNumeral,
} from './numberNames';
import {
  solveBlocks,
  solveComposition,
  solveDigitInPlace,
  solveDigitValue,
  solveDigits,
  solveEquation,
  solvePlaceName,
  solvePlaceValue,
  solveUnitCount,
} from './placeValue';
import {
  solveCountAhead,
  solveMemberAtPosition,
  solvePosition,
} from './positions';
import {
  solveEstimate,
  solveRounded,
  solveRoundedUnitCount,
  solveRoundingBound,
  solveUnrounded,
} from './rounding';
import {
  solveBothNeighbors,
  solveChartPiece,
  solveMissingTerm,
  solveMissingTick,
  solveNeighbor,
  solveStepsBack,
  solveTenMoreOrLess,
} from './sequences';

export const WHOLE_NUMBERS_SOLVERS = {
  'count-to-5': solveItemCount,
  'recognize-numerals': createFormSolver(
    { findSameNumeral: solveSameNumeral },
    solveNamedNumeral,
  ),
  'subitize-dots': createFormSolver(
    { findDie: solveGroupOfSize },
    solveItemCount,
  ),
  'more-and-fewer': createFormSolver(
    { rowWithFewer: solveExtremeRow, rowWithMore: solveExtremeRow },
    solveExtremeGroup,
  ),
  'numeral-to-set': solveGroupOfSize,
  'same-number': createFormSolver(
    { countShortfall: solveShortfall },
    solveEqualGroup,
  ),
  'first-middle-last': solveMemberAtPosition,
  'count-to-20': solveItemCount,
  'before-and-after': createFormSolver(
    {
      bothNeighbors: solveBothNeighbors,
      numberAfter: solveNeighbor,
      numberBefore: solveNeighbor,
    },
    solveMissingTerm,
  ),
  'compare-numerals': createFormSolver(
    { greaterThan: solveInequality, lessThan: solveInequality },
    solveExtremeNumber,
  ),
  'ordinal-numbers': createFormSolver({
    countAhead: solveCountAhead,
    findAtPosition: solveMemberAtPosition,
    namePosition: solvePosition,
  }),
  'number-bonds': createFormSolver(
    { findPair: solveGroupOfSize },
    solveNumberBond,
  ),
  'teen-numbers': createFormSolver({
    missingOnes: solveEquation,
    readTenGrid: solveItemCount,
    splitIntoPlaces: solveDigits,
    tenPlusOnes: solveBlocks,
  }),
  'count-backward': createFormSolver(
    { stepsBack: solveStepsBack },
    solveMissingTerm,
  ),
  'count-by-tens': createFormSolver(
    { countRods: solveBlocks, howManyTens: solveUnitCount },
    solveMissingTerm,
  ),
  'count-to-120': createFormSolver(
    {
      numberAfter: solveNeighbor,
      numberBefore: solveNeighbor,
      wordsToDigits: solveNamedNumeral,
    },
    solveMissingTerm,
  ),
  'tens-and-ones': solvePlaceValue,
  'compare-two-digit': solveComparison,
  'hundred-chart': createFormSolver(
    { tenLess: solveTenMoreOrLess, tenMore: solveTenMoreOrLess },
    solveChartPiece,
  ),
  'odd-and-even': createFormSolver(
    { nextEven: solveNextOfParity, nextOdd: solveNextOfParity },
    solveParityChoice,
  ),
  'hundreds-tens-ones': solvePlaceValue,
  'skip-counting': createFormSolver(
    { missingTick: solveMissingTick },
    solveMissingTerm,
  ),
  'read-write-to-10000': createFormSolver(
    { digitsToWords: solveNumberName, wordsToDigits: solveNamedNumeral },
    solveEquation,
  ),
  'compare-to-10000': solveComparison,
  'round-and-estimate': createFormSolver(
    { roundToPlace: solveRounded, whichRoundsTo: solveUnrounded },
    solveEstimate,
  ),
  'number-codes': createFormSolver(
    { readField: solveCodeField },
    solveMatchingCode,
  ),
  'large-place-value': createFormSolver({
    digitInPlace: solveDigitInPlace,
    digitValue: solveDigitValue,
    namePlace: solvePlaceName,
    unitsInUnit: solveUnitCount,
  }),
  'read-write-large-numbers': createFormSolver({
    composeFromPlaces: solveComposition,
    digitsToWords: solveNumberName,
    greatest: solveExtremeNumber,
    least: solveExtremeNumber,
    wordsToDigits: solveNamedNumeral,
  }),
  'round-large-numbers': createFormSolver({
    greatestThatRounds: solveRoundingBound,
    leastThatRounds: solveRoundingBound,
    roundToPlace: solveRounded,
    roundToUnitCount: solveRoundedUnitCount,
    whichRoundsTo: solveUnrounded,
  }),
  'factors-and-multiples': createFormSolver({
    countFactors: solveFactorCount,
    findFactor: solveFactorChoice,
    findMultiple: solveMultipleChoice,
    greatestMultipleBelow: solveGreatestMultiple,
    missingFactor: solveMissingFactor,
  }),
  'divisibility-rules': createFormSolver(
    {
      greatestMissingDigit: solveMissingDigit,
      leastMissingDigit: solveMissingDigit,
    },
    solveMultipleChoice,
  ),
  'primes-and-composites': createFormSolver(
    { nextPrime: solveNextPrime, sumOfTwoPrimes: solvePrimeAddends },
    solvePrimeOrComposite,
  ),
  'prime-factorization': createFormSolver({
    fillPrimeFactors: solvePrimeFactors,
    findFactorization: solveFactorizationChoice,
    greatestPrimeFactor: solveGreatestPrimeFactor,
  }),
  'greatest-common-factor': solveGreatestCommonFactor,
  'least-common-multiple': solveLeastCommonMultiple,
};
