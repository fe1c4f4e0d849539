import {
  createChoiceAnswer,
  createRange,
  math,
  pickForLevel,
  text,
  toRemainder,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Value,
} from '../../authoring';

interface Params {
  maxNumber: number;
}

interface FalseClaim {
  form: string;
  claim: Sentence;
  counterexample: Value;

  /** Cases that satisfy both the condition and the conclusion. */
  supporting: Value[];

  /** A case that does not satisfy the condition. */
  irrelevant: Value;
  conditionCheck: Expression | Expression[];
  conclusionCheck: Expression;
}

function askCounterexample({
  form,
  claim,
  counterexample,
  supporting,
  irrelevant,
  conditionCheck,
  conclusionCheck,
}: FalseClaim): Problem {
  return {
    form,
    prompt: {
      en: text`Which counterexample shows that this statement is false? “${claim.en}.”`,
      zh: text`要说明命题“${claim.zh}”是假命题，可以举哪个反例？`,
    },
    answer: createChoiceAnswer(counterexample, supporting),
    hint: {
      en: 'A counterexample makes the “if” part true and the “then” part false.',
      zh: '反例要符合命题的题设，但不满足结论。',
    },
    steps: [
      {
        en: text`Try ${counterexample}. The “if” part is true.`,
        zh: text`取${counterexample}，它符合题设。`,
        equation: conditionCheck,
      },
      {
        en: 'But the “then” part is false, so this is a counterexample.',
        zh: '但它不满足结论，所以是反例。',
        equation: conclusionCheck,
      },
    ],
    slips: {
      choseSupportingExample: supporting[0],
      choseCaseOutsideCondition: irrelevant,
    },
  };
}

function askSquareClaim(random: Random, { maxNumber }: Params): Problem {
  const bound = random.pickInteger(2, maxNumber);
  const [first, ...others] = random.pickMany(
    createRange(bound + 1, bound + 4),
    3,
  );
  return askCounterexample({
    form: 'square',
    claim: {
      en: text`If ${math`x^2 > ${bound ** 2}`}, then ${math`x > ${bound}`}`,
      zh: text`如果${math`x^2 > ${bound ** 2}`}，那么${math`x > ${bound}`}`,
    },
    counterexample: math`x = ${-first}`,
    supporting: others.map(value => math`x = ${value}`),
    irrelevant: math`x = ${-random.pickInteger(1, bound - 1)}`,
    conditionCheck: math`${-first}^2 = ${first ** 2} > ${bound ** 2}`,
    conclusionCheck: math`${-first} < ${bound}`,
  });
}

function askMultipleClaim(random: Random, { maxNumber }: Params): Problem {
  const factor = random.pickInteger(2, maxNumber);
  const double = 2 * factor;
  const [quotient, first, second, third] = random.pickMany(
    createRange(1, 6),
    4,
  );
  const value = double * quotient + factor;
  return askCounterexample({
    form: 'multiple',
    claim: {
      en: text`If a number is divisible by ${factor}, then it is divisible by ${double}`,
      zh: text`如果一个数能被${factor}整除，那么它也能被${double}整除`,
    },
    counterexample: value,
    supporting: [first * double, second * double],
    irrelevant: third * double + random.pickInteger(1, factor - 1),
    conditionCheck: math`${value} ÷ ${factor} = ${value / factor}`,
    conclusionCheck: math`${value} ÷ ${double} = ${toRemainder(quotient, factor)}`,
  });
}

function askOrderClaim(random: Random, { maxNumber }: Params): Problem {
  const small = random.pickInteger(1, maxNumber - 1);
  const large = random.pickInteger(small + 1, maxNumber);
  const formatPair = (a: number, b: number) => math`a = ${a}, b = ${b}`;
  const first = random.pickSign() * small;
  return askCounterexample({
    form: 'absoluteValue',
    claim: {
      en: text`If ${math`a > b`}, then ${math`abs(a) > abs(b)`}`,
      zh: text`如果${math`a > b`}，那么${math`abs(a) > abs(b)`}`,
    },
    counterexample: formatPair(first, -large),
    supporting: [formatPair(large, -small), formatPair(large, small)],
    irrelevant: formatPair(-small, large),
    conditionCheck: math`${first} > ${-large}`,
    conclusionCheck: math`abs(${first}) < abs(${-large})`,
  });
}

function askAcuteSumClaim(random: Random): Problem {
  const [first, second] = random.pickMany(createRange(10, 45, 5), 2);
  const [third, fourth] = random.pickMany(createRange(55, 80, 5), 2);
  const formatPair = (left: number, right: number) => math`${left}°, ${right}°`;
  return askCounterexample({
    form: 'acuteSum',
    claim: {
      en: 'If two angles are acute, then their sum is obtuse',
      zh: '如果两个角都是锐角，那么它们的和是钝角',
    },
    counterexample: formatPair(first, second),
    supporting: [formatPair(third, fourth), formatPair(105 - fourth, fourth)],
    irrelevant: formatPair(second, third + 40),
    conditionCheck: [math`${first}° < 90°`, math`${second}° < 90°`],
    conclusionCheck: math`${first}° + ${second}° = ${first + second}° < 90°`,
  });
}

export function generateCounterexamples(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askMultipleClaim, askAcuteSumClaim],
    [askSquareClaim, askOrderClaim],
  )(random, params);
}
