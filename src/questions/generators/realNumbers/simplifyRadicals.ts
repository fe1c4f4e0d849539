import {
  createBoxesAnswer,
  createChoiceAnswer,
  findGcd,
  joinValues,
  listPrimeFactors,
  math,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createRadicalAnswer,
  simplifyRadical,
  SQUARE_FREE_RADICANDS,
  writeRadical,
  writeSimplification,
} from './radicals';

interface Params {
  maxRadicand: number;
}

const PROMPT = {
  en: 'Write it in simplest radical form.',
  zh: '化成最简二次根式。',
};
const HINT = {
  en: 'Look for a perfect square that divides the number under the root sign.',
  zh: '找一找被开方数中能开得尽方的因数。',
};

function pickReducibleRadicand(random: Random, maxRadicand: number): number {
  return random.pickWhere(
    () =>
      random.pickInteger(2, 10) ** 2 * random.pickOne(SQUARE_FREE_RADICANDS),
    value => value <= maxRadicand,
  );
}

function askSimplestForm(value: number, multiplier: number): Problem {
  const radical = simplifyRadical(value);
  const { coefficient, radicand } = radical;
  const square = coefficient ** 2;
  const result = { coefficient: multiplier * coefficient, radicand };
  const scaling = {
    en: text`Multiply by the ${multiplier} in front.`,
    zh: text`再乘根号外原有的${multiplier}。`,
    equation: math`${multiplier} × ${writeRadical(radical)} = ${writeRadical(result)}`,
  };
  return {
    form: multiplier === 1 ? 'simplify' : 'simplifyMultiple',
    prompt: PROMPT,
    display: math`${writeRadical({ coefficient: multiplier, radicand: value })} = □sqrt(□)`,
    answer: createRadicalAnswer(result),
    hint: HINT,
    steps: [
      {
        en: text`The greatest perfect square that divides ${value} is ${square}.`,
        zh: text`${value}的因数中，最大的平方数是${square}。`,
        equation: math`${value} = ${square} × ${radicand}`,
      },
      {
        en: text`The square root of ${square} is ${coefficient}. Bring it outside.`,
        zh: text`${square}的算术平方根是${coefficient}，把它移到根号外。`,
        equation: writeSimplification(value),
      },
      ...(multiplier === 1 ? [] : [scaling]),
    ],
    slips: { movedSquareOutUnrooted: [multiplier * square, radicand] },
  };
}

function askRationalized(random: Random): Problem {
  const [numerator, denominator] = random.pickWhere(
    () => random.pickMany([1, ...SQUARE_FREE_RADICANDS], 2),
    ([first, second]) => second > 1 && findGcd(first, second) === 1,
  );
  const radicand = numerator * denominator;
  return {
    form: 'rationalize',
    prompt: PROMPT,
    display: math`sqrt(${numerator}/${denominator}) = sqrt(□)/□`,
    answer: createBoxesAnswer([radicand, denominator], { form: 'integer' }),
    hint: {
      en: 'Rename the fraction so that its denominator is a perfect square.',
      zh: '分子和分母同时乘一个数，使分母变成平方数。',
    },
    steps: [
      {
        en: text`Multiply the numerator and denominator by ${denominator}.`,
        zh: text`分子和分母同时乘${denominator}。`,
        equation: math`sqrt(${numerator}/${denominator}) = sqrt(${radicand}/${denominator ** 2})`,
      },
      {
        en: 'Take the square root of the denominator.',
        zh: '把分母开方，移到根号外。',
        equation: math`sqrt(${radicand})/sqrt(${denominator ** 2}) = sqrt(${radicand})/${denominator}`,
      },
    ],
    slips: {
      movedSquareOutUnrooted: [radicand, denominator ** 2],
      scaledOneTermOnly: [numerator, denominator],
    },
  };
}

function askWhichIsSimplest(random: Random): Problem {
  const simplest = random.pickOne([
    6, 10, 14, 15, 21, 22, 26, 30, 33, 35, 38, 42, 46, 51, 58, 66, 70,
  ]);
  const reducibles = random.pickMany(
    [8, 12, 18, 20, 24, 27, 28, 32, 40, 45, 48, 50, 54, 63, 75],
    3,
  );
  const root = math`sqrt(${simplest})`;
  return {
    form: 'chooseSimplest',
    prompt: {
      en: 'Which is already in simplest radical form?',
      zh: '下面哪个是最简二次根式？',
    },
    answer: createChoiceAnswer(
      root,
      reducibles.map(value => math`sqrt(${value})`),
    ),
    hint: HINT,
    steps: [
      {
        en: 'Three of them have a square factor to bring outside.',
        zh: '有三个根式的被开方数含有能开得尽方的因数。',
        equation: reducibles.map(writeSimplification),
      },
      {
        en: text`No prime factor of ${simplest} repeats, so ${root} cannot be simplified.`,
        zh: text`${simplest}的质因数没有重复的，所以${root}是最简二次根式。`,
        equation: math`${simplest} = ${joinValues(listPrimeFactors(simplest), '×')}`,
      },
    ],
  };
}

export function generateSimplifyRadicals(
  random: Random,
  { maxRadicand }: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.4)) {
    return random.pickBoolean()
      ? askRationalized(random)
      : askSimplestForm(
          pickReducibleRadicand(random, 100),
          random.pickInteger(2, 5),
        );
  }
  return random.pickBoolean(0.25)
    ? askWhichIsSimplest(random)
    : askSimplestForm(pickReducibleRadicand(random, maxRadicand), 1);
}
