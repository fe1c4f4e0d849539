import {
  createNumberAnswer,
  createRange,
  createRational,
  math,
  pickForLevel,
  text,
  toList,
  toOrdinal,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';

interface Params {
  maxPosition: number;
  minDifference: number;
  ratios: number[];
}

const ARITHMETIC_HINT = {
  en: 'Find the common difference, and count the steps between the terms.',
  zh: '先求公差，再数一数两项之间相差几个公差。',
};

function pickArithmetic(
  random: Random,
  { maxPosition, minDifference }: Params,
) {
  const first = random.pickInteger(1, 20);
  const difference = random.pickOne(
    createRange(minDifference, 9).filter(value => Math.abs(value) > 1),
  );
  const position = random.pickInteger(8, maxPosition);
  const findTerm = (termNumber: number) =>
    first + (termNumber - 1) * difference;
  return { first, difference, position, findTerm };
}

function formatOpeningTerms(
  findTerm: (position: number) => number,
): Expression {
  return toList([...createRange(1, 4).map(findTerm), math`…`]);
}

function explainDifference(first: number, difference: number): Step {
  return {
    en: 'Subtract a term from the next one to get the common difference.',
    zh: '用后一项减前一项，求出公差。',
    equation: math`d = ${first + difference} - ${first} = ${difference}`,
  };
}

function askArithmeticTerm(random: Random, params: Params): Problem {
  const { first, difference, position, findTerm } = pickArithmetic(
    random,
    params,
  );
  return {
    form: 'arithmeticTerm',
    prompt: {
      en: text`Find the ${toOrdinal(position)} term of this arithmetic sequence.`,
      zh: text`求这个等差数列的${toOrdinal(position)}项。`,
    },
    display: formatOpeningTerms(findTerm),
    answer: createNumberAnswer(findTerm(position)),
    hint: ARITHMETIC_HINT,
    steps: [
      explainDifference(first, difference),
      {
        en: text`Use ${math`a_n = a_1 + (n - 1)d`}.`,
        zh: text`代入通项公式${math`a_n = a_1 + (n - 1)d`}。`,
        equation: math`${first} + (${position} - 1) × ${difference} = ${findTerm(position)}`,
      },
    ],
    slips: {
      miscountedPatternSteps: findTerm(position + 1),
      omittedStartingValue: (position - 1) * difference,
    },
  };
}

function askGeometricTerm(random: Random, { ratios }: Params): Problem {
  const first = random.pickInteger(1, 6);
  const ratio = random.pickOne(ratios);
  const position = random.pickInteger(6, Math.abs(ratio) === 2 ? 9 : 7);
  const findTerm = (termNumber: number) => first * ratio ** (termNumber - 1);
  return {
    form: 'geometricTerm',
    prompt: {
      en: text`Find the ${toOrdinal(position)} term of this geometric sequence.`,
      zh: text`求这个等比数列的${toOrdinal(position)}项。`,
    },
    display: formatOpeningTerms(findTerm),
    answer: createNumberAnswer(findTerm(position)),
    hint: {
      en: 'Find the common ratio. How many times do you multiply by it after the first term?',
      zh: '先求公比，再想从第一项起要乘几次公比。',
    },
    steps: [
      {
        en: 'Divide a term by the one before it to get the common ratio.',
        zh: '用后一项除以前一项，求出公比。',
        equation: math`${first * ratio} ÷ ${first} = ${ratio}`,
      },
      {
        en: text`The ${toOrdinal(position)} term is ${position - 1} steps after the first, and each step multiplies by ${ratio}.`,
        zh: text`从第一项起，要乘${position - 1}次公比。`,
        equation: math`${first} × ${ratio}^${position - 1} = ${findTerm(position)}`,
      },
    ],
    slips: {
      miscountedPatternSteps: findTerm(position + 1),
      omittedStartingValue: ratio ** (position - 1),
    },
  };
}

function askPosition(random: Random, params: Params): Problem {
  const { first, difference, position, findTerm } = pickArithmetic(
    random,
    params,
  );
  const term = findTerm(position);
  return {
    form: 'position',
    prompt: {
      en: text`One term of this arithmetic sequence is ${term}. Find its term number ${math`n`}.`,
      zh: text`这个等差数列的第${math`n`}项是${term}，求${math`n`}。`,
    },
    display: formatOpeningTerms(findTerm),
    answer: createNumberAnswer(position, { layout: math`n = □` }),
    hint: ARITHMETIC_HINT,
    steps: [
      explainDifference(first, difference),
      {
        en: 'Count the steps from the first term.',
        zh: '求它与第一项相差几个公差。',
        equation: math`(${term} - ${first}) ÷ ${difference} = ${position - 1}`,
      },
      {
        en: 'The term number is one more than the number of steps.',
        zh: '项数比公差的个数多一。',
        equation: math`n = ${position - 1} + 1 = ${position}`,
      },
    ],
    slips: { miscountedPatternSteps: position - 1 },
  };
}

function askDifference(random: Random, params: Params): Problem {
  const { difference, findTerm } = pickArithmetic(random, params);
  const earlier = random.pickInteger(2, 6);
  const gap = random.pickInteger(3, 7);
  const later = earlier + gap;
  return {
    form: 'difference',
    prompt: {
      en: text`In an arithmetic sequence, the ${toOrdinal(earlier)} term is ${findTerm(earlier)} and the ${toOrdinal(later)} term is ${findTerm(later)}. Find the common difference ${math`d`}.`,
      zh: text`等差数列的${toOrdinal(earlier)}项是${findTerm(earlier)}，${toOrdinal(later)}项是${findTerm(later)}，求公差${math`d`}。`,
    },
    answer: createNumberAnswer(difference, { layout: math`d = □` }),
    hint: {
      en: 'How many equal steps lead from one of these terms to the other?',
      zh: '这两项之间相差几个公差？',
    },
    steps: [
      {
        en: 'Count the steps between the two terms.',
        zh: '求两项之间相差几个公差。',
        equation: math`${later} - ${earlier} = ${gap}`,
      },
      {
        en: 'Divide the change by the number of steps.',
        zh: '用两项的差除以公差的个数。',
        equation: math`d = (${findTerm(later)} - ${findTerm(earlier)})/${gap} = ${difference}`,
      },
    ],
    slips: {
      miscountedPatternSteps: createRational(gap * difference, gap + 1),
    },
  };
}

export function generateSequences(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askArithmeticTerm, askGeometricTerm],
    [askPosition, askDifference],
  )(random, params);
}
