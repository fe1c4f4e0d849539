import {
  BOX,
  createBoxesAnswer,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  joinValues,
  math,
  multiplyNumbers,
  sortAscending,
  text,
  type Expression,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';

interface Params {
  maxValue: number;
  maxFactorCount: number;
}

const PRIMES = [2, 2, 2, 3, 3, 5, 5, 7, 11, 13];
const HINT = {
  en: 'Divide by the smallest prime that fits, and keep going until the quotient is prime.',
  zh: '用短除法，从最小的质数除起，一直除到商是质数为止。',
};

function pickPrimeFactors(
  random: Random,
  { maxValue, maxFactorCount }: Params,
): number[] {
  const factorCount = random.pickInteger(3, maxFactorCount);
  return random.pickWhere(
    () =>
      sortAscending(
        createRange(1, factorCount).map(() => random.pickOne(PRIMES)),
      ),
    primes => multiplyNumbers(primes) <= maxValue,
  );
}

function toFactoring(factors: readonly number[]): Expression {
  return math`${multiplyNumbers(factors)} = ${joinValues(factors, '×')}`;
}

function explainFactorization(primes: readonly number[]): Step[] {
  return [
    {
      en: 'Divide by primes until the quotient is prime too.',
      zh: '用质数依次去除，除到商是质数为止。',
      diagram: {
        type: 'divisionLadder',
        dividends: [multiplyNumbers(primes)],
        divisors: primes.slice(0, -1),
      },
    },
    {
      en: 'Write the divisors and the last quotient as a product.',
      zh: '把所有的除数和最后的商写成连乘的形式。',
      equation: toFactoring(primes),
    },
  ];
}

function askAllFactors(primes: number[]): Problem {
  const [first, second, ...rest] = primes;
  return {
    form: 'fillPrimeFactors',
    prompt: {
      en: 'Write the number as a product of primes.',
      zh: '分解质因数。',
    },
    display: math`${multiplyNumbers(primes)} = ${joinValues(
      primes.map(() => BOX),
      '×',
    )}`,
    answer: createBoxesAnswer(primes, {
      isAnyOrder: true,
      equivalents: 'reject',
    }),
    hint: HINT,
    steps: explainFactorization(primes),
    slips: { tookOneForPrime: [1, first * second, ...rest] },
  };
}

function askFactorization(primes: number[]): Problem {
  const value = multiplyNumbers(primes);
  const [first, second, ...rest] = primes;
  return {
    form: 'findFactorization',
    prompt: {
      en: text`Which shows the prime factorization of ${value}?`,
      zh: text`把${value}分解质因数，哪个是正确的？`,
    },
    answer: createChoiceAnswer(toFactoring(primes), [
      toFactoring([first, value / first]),
    ]),
    hint: {
      en: 'Check that every factor is a prime number.',
      zh: '看一看，是不是每个因数都是质数。',
    },
    steps: explainFactorization(primes),
    slips: {
      leftCompositeFactor: toFactoring([first * second, ...rest]),
      tookOneForPrime: toFactoring([1, ...primes]),
    },
  };
}

function askGreatestFactor(primes: number[]): Problem {
  const value = multiplyNumbers(primes);
  const greatest = Math.max(...primes);
  return {
    form: 'greatestPrimeFactor',
    prompt: {
      en: text`What is the greatest prime factor of ${value}?`,
      zh: text`${value}的质因数中，最大的是多少？`,
    },
    answer: createNumberAnswer(greatest, { form: 'integer' }),
    hint: HINT,
    steps: [
      ...explainFactorization(primes),
      {
        en: text`The greatest of these primes is ${greatest}.`,
        zh: text`其中最大的质因数是${greatest}。`,
      },
    ],
    slips: { leftCompositeFactor: value / primes[0] },
  };
}

export function generatePrimeFactorization(
  random: Random,
  params: Params,
): Problem {
  const primes = pickPrimeFactors(random, params);
  const hasDistinctPrimes = new Set(primes).size > 1;
  return random.pickOne([
    askAllFactors,
    askAllFactors,
    askFactorization,
    ...(hasDistinctPrimes ? [askGreatestFactor] : []),
  ])(primes);
}
