export { generateAddSubtractDecimals } from './addSubtractDecimals';
export { generateBreakTenSubtraction } from './breakTenSubtraction';
export { generateChainSums } from './chainSums';
export {
  generateColumnAddSubtract,
  generateAddSubtractLarge,
} from './columnAddSubtract';
export { generateCountOnAndBack } from './countOnAndBack';
export {
  generateDecimalDividedByWhole,
  generateDivideByDecimal,
} from './divideDecimals';
export { generateDivisionWithRemainder } from './divisionWithRemainder';
export { generateDoubles } from './doubles';
export { generateEqualGroups } from './equalGroups';
export { generateEqualSharing } from './equalSharing';
export { generateFactsWithinTen } from './factsWithinTen';
export { generateMakeTenAddition } from './makeTenAddition';
export { generateMentalJumps } from './mentalJumps';
export { generateMultiplyDecimals } from './multiplyDecimals';
export { generateOneMoreOrFewer } from './oneMoreOrFewer';
export { generateOperationLaws } from './operationLaws';
export { generateOrderOfOperations } from './orderOfOperations';
export { generatePartnersOfTen } from './partnersOfTen';
export { generatePictureSums } from './pictureSums';
export { generateRoundNumberProducts } from './roundNumberProducts';
export { generateRoundNumberSums } from './roundNumberSums';
export { generateTimesTables, generateDivisionFacts } from './tableFacts';
export { generateTeenAddSubtract } from './teenAddSubtract';
export { generateTwoDigitMentalSums } from './twoDigitMentalSums';
export { generateTwoOperationExpressions } from './twoOperationExpressions';
export { generateWrittenDivision } from './writtenDivision';
export { generateWrittenMultiplication } from './writtenMultiplication';
