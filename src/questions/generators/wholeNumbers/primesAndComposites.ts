import {
  createBoxesAnswer,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  joinValues,
  listFactors,
  listPrimeFactors,
  math,
  pickForLevel,
  sortAscending,
  text,
  toList,
  toRemainder,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { pickOptions } from './numberLists';

interface Params {
  maxValue: number;
}

const TRIAL_DIVISORS = [2, 3, 5, 7];

function describePrimeTest(): Sentence {
  return {
    en: text`A prime has no factors but ${1} and itself. Try dividing by small primes.`,
    zh: text`质数只有${1}和它本身两个因数。用较小的质数试除，看有没有余数。`,
  };
}

function isPrime(value: number): boolean {
  return listFactors(value).length === 2;
}

/** Even numbers are left out because they are too easy to rule out. */
function listOddCandidates(maxValue: number): number[] {
  return createRange(3, maxValue, 2);
}

function listFactorings(composites: readonly number[]): Expression[] {
  return sortAscending(composites).map(value => {
    const [factor] = listPrimeFactors(value);
    return math`${value} = ${factor} × ${value / factor}`;
  });
}

function explainPrime(prime: number): Step {
  const divisors = TRIAL_DIVISORS.filter(divisor => divisor * divisor <= prime);
  return {
    en: text`${prime} has no factors but ${1} and itself, so it is prime.`,
    zh: text`${prime}只有${1}和它本身两个因数，是质数。`,
    equation: divisors.map(
      divisor =>
        math`${prime} ÷ ${divisor} = ${toRemainder(Math.floor(prime / divisor), prime % divisor)}`,
    ),
  };
}

function askPrime(random: Random, { maxValue }: Params): Problem {
  const [prime, ...oddComposites] = pickOptions(
    random,
    [2, ...listOddCandidates(maxValue)],
    isPrime,
  );
  const offersOne = random.pickBoolean(0.25);
  const composites = offersOne ? oddComposites.slice(1) : oddComposites;
  const aboutOne = {
    en: text`${1} has only one factor, so it is neither prime nor composite.`,
    zh: text`${1}只有一个因数，既不是质数，也不是合数。`,
  };
  return {
    form: 'findPrime',
    prompt: { en: 'Which number is prime?', zh: '哪个数是质数？' },
    answer: createChoiceAnswer(prime, composites),
    hint: describePrimeTest(),
    steps: [
      {
        en: text`These have factors besides ${1} and themselves, so they are composite.`,
        zh: text`这些数除了${1}和它本身，还有别的因数，是合数。`,
        equation: listFactorings(composites),
      },
      ...(offersOne ? [aboutOne] : []),
      explainPrime(prime),
    ],
    slips: {
      tookOneForPrime: offersOne ? 1 : undefined,
      tookOddNumberForPrime: composites[0],
    },
  };
}

function askComposite(random: Random, { maxValue }: Params): Problem {
  const [composite, ...primes] = pickOptions(
    random,
    [2, ...listOddCandidates(maxValue)],
    value => !isPrime(value),
  );
  return {
    form: 'findComposite',
    prompt: { en: 'Which number is composite?', zh: '哪个数是合数？' },
    answer: createChoiceAnswer(composite, primes),
    hint: {
      en: text`A composite number has a factor besides ${1} and itself. Try dividing by small primes.`,
      zh: text`合数除了${1}和它本身，还有别的因数。用较小的质数试除，看有没有余数。`,
    },
    steps: [
      {
        en: 'These have exactly two factors each, so they are prime.',
        zh: '这些数都只有两个因数，是质数。',
        equation: toList(sortAscending(primes)),
      },
      {
        en: text`${composite} has other factors, so it is composite.`,
        zh: text`${composite}还有别的因数，是合数。`,
        equation: listFactorings([composite]),
      },
    ],
    slips: { tookTwoForComposite: primes.find(prime => prime === 2) },
  };
}

function askNextPrime(random: Random, { maxValue }: Params): Problem {
  const primes = listOddCandidates(maxValue).filter(isPrime);
  const index = random.pickInteger(3, primes.length - 1);
  const prime = primes[index];
  const start = random.pickInteger(primes[index - 1], prime - 2);
  const skipped = createRange(start + 1, prime - 1);
  return {
    form: 'nextPrime',
    prompt: {
      en: text`What is the least prime number greater than ${start}?`,
      zh: text`比${start}大的质数中，最小的是多少？`,
    },
    answer: createNumberAnswer(prime),
    hint: describePrimeTest(),
    steps: [
      {
        en: text`Go up from ${start} and skip each composite number.`,
        zh: text`从${start}往后一个一个地试，是合数就跳过。`,
        equation: listFactorings(skipped),
      },
      explainPrime(prime),
    ],
    slips: { tookOddNumberForPrime: skipped.find(value => value % 2 === 1) },
  };
}

function askPrimeAddends(random: Random, { maxValue }: Params): Problem {
  const sum = random.pickInteger(8, maxValue / 2, 2);
  const [pair, ...alternatives] = createRange(2, sum / 2)
    .map(addend => [addend, sum - addend])
    .filter(addends => addends.every(isPrime));
  return {
    form: 'sumOfTwoPrimes',
    prompt: {
      en: 'Put a prime number in each box.',
      zh: '在每个方框里填一个质数。',
    },
    display: math`□ + □ = ${sum}`,
    answer: createBoxesAnswer(pair, {
      isAnyOrder: true,
      alternatives,
      equivalents: 'reject',
    }),
    hint: {
      en: 'Subtract a small prime and see whether what is left is prime too.',
      zh: '先减去一个较小的质数，看剩下的数是不是质数。',
    },
    steps: [
      {
        en: text`List the primes less than ${sum}.`,
        zh: text`先写出比${sum}小的质数。`,
        equation: toList(createRange(2, sum).filter(isPrime)),
      },
      {
        en: text`Look for two that add up to ${sum}, such as these.`,
        zh: text`从中找出和是${sum}的两个数，比如下面这一组。`,
        equation: math`${joinValues(pair, '+')} = ${sum}`,
      },
    ],
    slips: {
      tookOneForPrime: [1, sum - 1],
      tookOddNumberForPrime: sum > 10 ? [9, sum - 9] : undefined,
    },
  };
}

export function generatePrimesAndComposites(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPrime, askComposite],
    [askNextPrime, askPrimeAddends],
  )(random, params);
}
