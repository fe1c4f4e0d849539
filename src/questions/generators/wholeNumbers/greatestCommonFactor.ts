import {
  createNumberAnswer,
  defineNoun,
  findGcd,
  findLcm,
  joinValues,
  listPrimeFactors,
  math,
  OBJECTS,
  text,
  toQuantity,
  UNITS,
  type Problem,
  type Random,
  type Step,
  type Unit,
} from '../../authoring';
import {
  explainCommonDivision,
  pickRelatedPair,
  type PairParams,
} from './commonFactors';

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
      zh: '先写出较小数的因数，再从大到小看哪个也是另一个数的因数。',
    },
    steps: explainGreatestCommonFactor(left, right),
    slips: {
      confusedFactorAndMultiple: findLcm(left, right),
      commonFactorNotGreatest: gcd / listPrimeFactors(gcd)[0],
    },
  };
}

function askStory(
  left: number,
  right: number,
  unit: Unit,
  story: Pick<Problem, 'form' | 'prompt'>,
): Problem {
  const problem = askDirectly(left, right);
  return {
    ...problem,
    ...story,
    answer: createNumberAnswer(findGcd(left, right), { unit }),
    hint: {
      en: 'The answer must divide both numbers, and be as great as it can.',
      zh: '要求的数必须是两个数的公因数，而且要最大。',
    },
    steps: [
      {
        en: text`Nothing is left over, so find the greatest common factor of ${left} and ${right}.`,
        zh: text`没有剩余，又要最大，就是求${left}和${right}的最大公因数。`,
      },
      ...problem.steps,
    ],
  };
}

function askRibbonLength(left: number, right: number): Problem {
  const [first, second] = [left, right].map(length =>
    toQuantity(length, UNITS.centimeter),
  );
  return askStory(left, right, UNITS.centimeter, {
    form: 'longestPieces',
    prompt: {
      en: text`Two ribbons are ${first} and ${second} long. Both are cut into pieces of one length with nothing left over. How long can each piece be at most?`,
      zh: text`两根彩带分别长${first}和${second}。要把它们剪成同样长的小段且没有剩余，每段最长是多少厘米？`,
    },
  });
}

function askBagCount(left: number, right: number): Problem {
  const [apples, pears] = [
    toQuantity(left, OBJECTS.apple),
    toQuantity(right, OBJECTS.pear),
  ];
  return askStory(left, right, defineNoun('bag', '袋', ''), {
    form: 'mostBags',
    prompt: {
      en: text`${apples} and ${pears} are packed into identical bags with no fruit left over. What is the greatest possible number of bags?`,
      zh: text`把${apples}和${pears}装袋，每袋苹果同样多，梨也同样多，正好装完。最多能装多少袋？`,
    },
  });
}

export function generateGreatestCommonFactor(
  random: Random,
  params: PairParams,
): Problem {
  const ask = random.pickOne([
    askDirectly,
    askDirectly,
    askRibbonLength,
    askBagCount,
  ]);
  // A ribbon that is not cut at all would make the story doubtful.
  const [left, right] = random.pickWhere(
    () => pickRelatedPair(random, params),
    ([smaller, larger]) => ask === askDirectly || larger % smaller !== 0,
  );
  return { ...ask(left, right), identity: `${left}:${right}` };
}
