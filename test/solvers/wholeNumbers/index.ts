import { solveExtremeNumber } from '../comparisons';
import { createFormSolver } from '../forms';
import { solveCodeField, solveMatchingCode } from './codes';
import { solveBoundedChoice, solveNumberOrder } from './comparisons';
import {
  solveEqualGroup,
  solveExtremeGroup,
  solveExtremeRow,
  solveGroupOfSize,
  solveItemCount,
  solveNumberBond,
  solveRowDifference,
} from './counting';
import {
  solveCommonMultipleChoice,
  solveDivisibilityDigit,
  solveFactorChoice,
  solveFactorCount,
  solveFactorizationChoice,
  solveGreatestCommonFactor,
  solveGreatestMultiple,
  solveGreatestPrimeFactor,
  solveLeastCommonMultiple,
  solveNextOfParity,
  solveNextPrime,
  solveParityChoice,
  solvePrimeAddends,
  solvePrimeFactors,
  solvePrimeOrComposite,
  solveUnlistedFactor,
} from './factors';
import {
  solveNamedNumeral,
  solveNumberName,
  solveSameNumeral,
} from './numberNames';
import {
  solveBlocks,
  solveComposition,
  solveDigitInPlace,
  solveDigits,
  solveDigitValue,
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
  solveRounded,
  solveRoundedCalculation,
  solveRoundedUnitCount,
  solveRoundingBound,
  solveUnrounded,
} from './rounding';
import {
  solveAdjacentNumber,
  solveBothNeighbors,
  solveChartPiece,
  solveMissingTerm,
  solveMissingTick,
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
    { countShortfall: solveRowDifference },
    solveEqualGroup,
  ),
  'first-middle-last': solveMemberAtPosition,
  'count-to-20': solveItemCount,
  'before-and-after': createFormSolver(
    {
      bothNeighbors: solveBothNeighbors,
      numberAfter: solveAdjacentNumber,
      numberBefore: solveAdjacentNumber,
    },
    solveMissingTerm,
  ),
  'compare-numerals': createFormSolver(
    { greaterThan: solveBoundedChoice, lessThan: solveBoundedChoice },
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
      numberAfter: solveAdjacentNumber,
      numberBefore: solveAdjacentNumber,
      wordsToDigits: solveNamedNumeral,
    },
    solveMissingTerm,
  ),
  'tens-and-ones': solvePlaceValue,
  'compare-two-digit': solveNumberOrder,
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
  'compare-to-10000': solveNumberOrder,
  'round-and-estimate': createFormSolver(
    { roundToPlace: solveRounded, whichRoundsTo: solveUnrounded },
    solveRoundedCalculation,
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
    findMultiple: solveCommonMultipleChoice,
    greatestMultipleBelow: solveGreatestMultiple,
    missingFactor: solveUnlistedFactor,
  }),
  'divisibility-rules': createFormSolver(
    {
      greatestMissingDigit: solveDivisibilityDigit,
      leastMissingDigit: solveDivisibilityDigit,
    },
    solveCommonMultipleChoice,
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
