import {
  createNumberAnswer,
  findGcd,
  findLcm,
  joinValues,
  listPrimeFactors,
  math,
  text,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  explainCommonDivision,
  pickRelatedPair,
  type PairParams,
} from './commonFactors';
import { askPairStory, COMMON_FACTOR_STORIES } from './pairStories';

function explainGreatestCommonFactor(left: number, right: number): Step[] {
  const gcd = findGcd(left, right);
  const primes = listPrimeFactors(gcd);
  return [
    explainCommonDivision(left, right),
    primes.length === 1
      ? {
          en: text`The only divisor on the left is ${gcd}, so that is the greatest common factor.`,
          zh: text`左边的除数只有${gcd}，它就是最大公因数。`,
        }
      : {
          en: 'Multiply the divisors on the left.',
          zh: '把左边的除数相乘，就是最大公因数。',
          equation: math`${joinValues(primes, '×')} = ${gcd}`,
        },
  ];
}

function askDirectly(left: number, right: number): Problem {
  const gcd = findGcd(left, right);
  return {
    form: 'gcfOfTwo',
    prompt: {
      en: text`What is the greatest common factor of ${left} and ${right}?`,
      zh: text`${left}和${right}的最大公因数是多少？`,
    },
    answer: createNumberAnswer(gcd),
    hint: {
      en: 'List the factors of the smaller number. Test them on the other, from the greatest down.',
      zh: '先写出较小的那个数的因数，再从大到小看哪个也是另一个数的因数。',
    },
    steps: explainGreatestCommonFactor(left, right),
    slips: {
      confusedFactorAndMultiple: findLcm(left, right),
      commonFactorNotGreatest: gcd / listPrimeFactors(gcd)[0],
    },
  };
}

function askStory(random: Random, left: number, right: number): Problem {
  const problem = askDirectly(left, right);
  const story = random.pickOne(COMMON_FACTOR_STORIES);
  return {
    ...problem,
    ...askPairStory(story, [left, right], findGcd(left, right)),
    hint: {
      en: 'The answer must divide both numbers, and be as great as it can.',
      zh: '要求的数必须是两个数的公因数，而且要最大。',
    },
    steps: [
      {
        en: text`Nothing is left over, so the answer is a factor of both ${left} and ${right}. Find the greatest one.`,
        zh: text`没有剩余，要求的数就是${left}和${right}的公因数，再找出其中最大的。`,
      },
      ...problem.steps,
    ],
  };
}

export function generateGreatestCommonFactor(
  random: Random,
  params: PairParams,
): Problem {
  const isStory = random.pickBoolean();
  // Excludes stories in which the smaller amount stays in one piece.
  const [left, right] = random.pickWhere(
    () => pickRelatedPair(random, params),
    ([smaller, larger]) => !isStory || larger % smaller !== 0,
  );
  const problem = isStory
    ? askStory(random, left, right)
    : askDirectly(left, right);
  return { ...problem, identity: `${left}:${right}` };
}
