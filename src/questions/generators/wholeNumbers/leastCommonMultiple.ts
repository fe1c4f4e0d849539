import {
  createNumberAnswer,
  createRange,
  findGcd,
  findLcm,
  joinValues,
  listPrimeFactors,
  math,
  sortAscending,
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
import { askPairStory, COMMON_MULTIPLE_STORIES } from './pairStories';

interface Params extends PairParams {
  maxMultiple: number;
}

function explainLeastCommonMultiple(left: number, right: number): Step[] {
  const gcd = findGcd(left, right);
  const factors = [...listPrimeFactors(gcd), left / gcd, right / gcd];
  const equation = math`${joinValues(factors, '×')} = ${findLcm(left, right)}`;
  if (gcd === 1) {
    return [
      {
        en: text`The only common factor of ${left} and ${right} is ${1}.`,
        zh: text`${left}和${right}只有公因数${1}。`,
      },
      {
        en: 'So their least common multiple is their product.',
        zh: '所以它们的最小公倍数就是它们的乘积。',
        equation,
      },
    ];
  }
  return [
    explainCommonDivision(left, right),
    {
      en: 'Multiply the divisors on the left and the quotients at the bottom.',
      zh: '把所有的除数和最后的两个商相乘，就是最小公倍数。',
      equation,
    },
  ];
}

function askDirectly(left: number, right: number): Problem {
  return {
    form: 'lcmOfTwo',
    prompt: {
      en: text`What is the least common multiple of ${left} and ${right}?`,
      zh: text`${left}和${right}的最小公倍数是多少？`,
    },
    answer: createNumberAnswer(findLcm(left, right)),
    hint: {
      en: 'List multiples of the greater number until one is also a multiple of the other.',
      zh: '从小到大写出较大数的倍数，看哪个也是另一个数的倍数。',
    },
    steps: explainLeastCommonMultiple(left, right),
    slips: {
      commonMultipleNotLeast: left * right,
      confusedFactorAndMultiple: findGcd(left, right),
    },
  };
}

function askStory(random: Random, left: number, right: number): Problem {
  const reason = {
    en: text`The answer is a multiple of both ${left} and ${right}, so find their least common multiple.`,
    zh: text`要求的数既是${left}的倍数，又是${right}的倍数，就是求它们的最小公倍数。`,
  };
  const problem = askDirectly(left, right);
  const story = random.pickOne(COMMON_MULTIPLE_STORIES);
  return {
    ...problem,
    ...askPairStory(story, [left, right], findLcm(left, right)),
    steps: [reason, ...problem.steps],
  };
}

export function generateLeastCommonMultiple(
  random: Random,
  params: Params,
): Problem {
  const isStory = random.pickBoolean();
  // Excludes stories whose answer is a single box, row or tile.
  const [left, right] = random.pickWhere(
    () =>
      random.pickBoolean(0.2)
        ? sortAscending(random.pickMany(createRange(3, 10), 2))
        : pickRelatedPair(random, params),
    ([smaller, larger]) =>
      findLcm(smaller, larger) <= params.maxMultiple &&
      (!isStory || larger % smaller !== 0),
  );
  const problem = isStory
    ? askStory(random, left, right)
    : askDirectly(left, right);
  return { ...problem, identity: `${left}:${right}` };
}
