export { generateCompareNumbers } from './compareNumbers';
export { generateCompareNumerals } from './compareNumerals';
export { generateCountTo20, generateCountTo5 } from './countObjects';
export { generateDivisibilityRules } from './divisibilityRules';
export { generateFactorsAndMultiples } from './factorsAndMultiples';
export { generateGreatestCommonFactor } from './greatestCommonFactor';
export { generateHundredChart } from './hundredChart';
export { generateLargePlaceValue } from './largePlaceValue';
export { generateLeastCommonMultiple } from './leastCommonMultiple';
export { generateMoreAndFewer } from './moreAndFewer';
export { generateNumberBonds } from './numberBonds';
export { generateNumberCodes } from './numberCodes';
export {
  generateBeforeAndAfter,
  generateCountBackward,
  generateCountTo120,
} from './numberOrder';
export { generateNumeralToSet } from './numeralToSet';
export { generateOddAndEven } from './oddAndEven';
export { generatePlaceValue } from './placeValue';
export {
  generateFirstMiddleLast,
  generateOrdinalNumbers,
} from './positionsInLine';
export { generatePrimeFactorization } from './primeFactorization';
export { generatePrimesAndComposites } from './primesAndComposites';
export {
  generateReadWriteLargeNumbers,
  generateReadWriteTo10000,
} from './readAndWriteNumbers';
export { generateRecognizeNumerals } from './recognizeNumerals';
export { generateRoundAndEstimate } from './roundAndEstimate';
export { generateRoundLargeNumbers } from './roundLargeNumbers';
export { generateSameNumber } from './sameNumber';
export { generateCountByTens, generateSkipCounting } from './skipCounting';
export { generateSubitizeDots } from './subitizeDots';
export { generateTeenNumbers } from './teenNumbers';
