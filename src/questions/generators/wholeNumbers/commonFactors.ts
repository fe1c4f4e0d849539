import {
  createRange,
  findGcd,
  listPrimeFactors,
  sortAscending,
  text,
  type Random,
  type Step,
} from '../../authoring';

export interface PairParams {
  maxValue: number;
  maxCommonFactor: number;
}

const MAX_COFACTOR = 9;

/** Two different numbers, the smaller first, that share a factor greater than 1. */
export function pickRelatedPair(
  random: Random,
  { maxValue, maxCommonFactor }: PairParams,
): number[] {
  return random.pickWhere(
    () => {
      const factor = random.pickInteger(2, maxCommonFactor);
      return sortAscending(
        random.pickMany(createRange(1, MAX_COFACTOR), 2),
      ).map(cofactor => cofactor * factor);
    },
    ([smaller, larger]) => smaller > 3 && larger <= maxValue,
  );
}

export function explainCommonDivision(left: number, right: number): Step {
  return {
    en: text`Divide both by a shared prime until their only common factor is ${1}.`,
    zh: text`用公有的质因数去除，除到两个商只有公因数${1}为止。`,
    diagram: {
      type: 'divisionLadder',
      dividends: [left, right],
      divisors: listPrimeFactors(findGcd(left, right)),
    },
  };
}
