import {
  createChoiceAnswer,
  createDecimal,
  createNumberAnswer,
  createRational,
  joinValues,
  listDigits,
  listPrimeFactors,
  math,
  text,
  toDecimal,
  toDigitString,
  toRational,
  toRepeatingDecimal,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
} from '../../authoring';
import { explainReducing } from '../../common/fractions/fractionSteps';
import {
  pickProperFraction,
  pickSignificantDigits,
} from '../../common/fractions/pickFractions';

interface Params {
  terminatingDenominators: number[];
  repeatingDenominators: number[];
}

/** The digits after the decimal point: those before the repeating block, and the block. */
interface Expansion {
  prefix: string;
  cycle: string;
}

const TERMINATION_RULE = {
  en: text`In lowest terms, a fraction gives a terminating decimal only if every prime factor of its denominator is ${2} or ${5}.`,
  zh: text`最简分数的分母只含质因数${2}或${5}，才能化成有限小数。`,
};

/** Long division of a proper fraction that does not terminate, until a remainder recurs. */
function expandFraction({ numerator, denominator }: Rational): Expansion {
  const remainders: number[] = [];
  let digits = '';
  let remainder = numerator;
  while (!remainders.includes(remainder)) {
    remainders.push(remainder);
    digits += Math.floor((remainder * 10) / denominator);
    remainder = (remainder * 10) % denominator;
  }
  const cycleStart = remainders.indexOf(remainder);
  return {
    prefix: digits.slice(0, cycleStart),
    cycle: digits.slice(cycleStart),
  };
}

function writeFiniteDecimal(digits: string): Expression {
  return toDecimal(createDecimal(Number(digits), digits.length), digits.length);
}

function askKindOfDecimal(
  random: Random,
  { terminatingDenominators, repeatingDenominators }: Params,
): Problem {
  const isRepeating = random.pickBoolean();
  const [targets, others] = isRepeating
    ? [repeatingDenominators, terminatingDenominators]
    : [terminatingDenominators, repeatingDenominators];
  const fractions = [
    random.pickOne(targets),
    ...random.pickMany(others, 3),
  ].map(denominator => pickProperFraction(random, denominator));
  const [target] = fractions;
  const factorizations = fractions
    .map(({ denominator }) => listPrimeFactors(denominator))
    .filter(primes => primes.length > 1)
    .map(primes => joinValues(primes, '×'));
  const otherPrime = listPrimeFactors(target.denominator).find(
    prime => 10 % prime !== 0,
  );
  return {
    form: isRepeating ? 'chooseRepeating' : 'chooseTerminating',
    prompt: isRepeating
      ? {
          en: 'Which fraction gives a decimal that never ends?',
          zh: '下面哪个分数不能化成有限小数？',
        }
      : {
          en: 'Which fraction gives a terminating decimal?',
          zh: '下面哪个分数能化成有限小数？',
        },
    answer: createChoiceAnswer(target, fractions),
    hint: {
      en: 'Look at the prime factors of each denominator. Which could be scaled up to a power of ten?',
      zh: text`把分母分解质因数，看看哪些分母能化成${10}、${100}、${1000}这样的数。`,
    },
    steps: [
      {
        ...TERMINATION_RULE,
        equation: factorizations.map(
          product => math`${toRational(product)} = ${product}`,
        ),
      },
      otherPrime === undefined
        ? {
            en: text`Only ${target} has such a denominator.`,
            zh: text`只有${target}的分母符合这个条件。`,
            equation: math`${target} = ${toDecimal(target)}`,
          }
        : {
            en: text`The denominator of ${target} has the prime factor ${otherPrime}, so its decimal repeats forever.`,
            zh: text`${target}的分母含有质因数${otherPrime}，所以它只能化成无限循环小数。`,
          },
    ],
  };
}

function pickShortCycleFraction(random: Random): Rational {
  // A block that ends in 0 would give a distractor whose repeating digit is 0.
  return random.pickWhere(
    () => pickProperFraction(random, random.pickOne([3, 6, 9, 11, 12, 15, 18])),
    fraction => !expandFraction(fraction).cycle.endsWith('0'),
  );
}

function askRepeatingNotation(random: Random): Problem {
  const fraction = pickShortCycleFraction(random);
  const { prefix, cycle } = expandFraction(fraction);
  const repeating = toRepeatingDecimal(`0.${prefix}`, cycle);
  const digits = prefix + cycle;
  const misplacedCycle =
    prefix === ''
      ? toRepeatingDecimal(`0.${digits.slice(0, -1) || '0'}`, digits.slice(-1))
      : toRepeatingDecimal('0.', digits);
  const cycleDigits = toDigitString(cycle);
  return {
    form: 'toRepeatingDecimal',
    hidesNumberWords: true,
    prompt: {
      en: text`Which decimal is exactly equal to ${fraction}?`,
      zh: text`下面哪个小数正好等于${fraction}？`,
    },
    answer: createChoiceAnswer(repeating, [
      misplacedCycle,
      writeFiniteDecimal(digits),
    ]),
    hint: {
      en: 'Divide until a remainder comes back. Which digits repeat from there?',
      zh: '用分子除以分母，除到余数重复出现，看看哪些数字在循环。',
    },
    steps: [
      {
        en: text`Divide ${fraction.numerator} by ${fraction.denominator}. The quotient starts ${writeFiniteDecimal(digits + cycle + cycle)}, and the same remainder keeps coming back.`,
        zh: text`用${fraction.numerator}除以${fraction.denominator}，商的前几位是${writeFiniteDecimal(digits + cycle + cycle)}，余数不断重复出现。`,
      },
      {
        en: text`The repeating block is ${cycleDigits}, so mark only that.`,
        zh: text`循环节是${cycleDigits}，只在循环节上点循环点。`,
        equation: math`${fraction} = ${repeating}`,
      },
    ],
    slips: {
      treatedRepeatingAsTerminating: writeFiniteDecimal(digits + cycle),
    },
  };
}

function askFraction(random: Random): Problem {
  const block = random.pickWhere(
    () =>
      random.pickBoolean(0.4)
        ? random.pickInteger(1, 8)
        : pickSignificantDigits(random, 12, 98),
    candidate => candidate % 11 !== 0,
  );
  const scale = 10 ** listDigits(block).length;
  const repeating = toRepeatingDecimal('0.', String(block));
  const scaled = toRepeatingDecimal(`${block}.`, String(block));
  return {
    form: 'toFraction',
    prompt: {
      en: 'Write the repeating decimal as a fraction.',
      zh: '把循环小数化成分数。',
    },
    display: math`${repeating} = □`,
    answer: createNumberAnswer(createRational(block, scale - 1)),
    hint: {
      en: text`Call the decimal ${math`x`}. Multiply it to move one whole block past the point, then subtract ${math`x`}.`,
      zh: text`设这个小数为${math`x`}，把小数点向右移过一个循环节，再减去${math`x`}。`,
    },
    steps: [
      {
        en: text`Let ${math`x = ${repeating}`}, and multiply by ${scale}.`,
        zh: text`设${math`x = ${repeating}`}，两边同时乘${scale}。`,
        equation: math`${scale}x = ${scaled}`,
      },
      {
        en: text`Subtract ${math`x`}. The repeating parts cancel.`,
        zh: '两式相减，循环的部分抵消了。',
        equation: [
          math`${scale}x - x = ${scaled} - ${repeating}`,
          math`${scale - 1}x = ${block}`,
        ],
      },
      {
        en: text`Divide both sides by ${scale - 1}.`,
        zh: text`两边同时除以${scale - 1}。`,
        equation: math`x = ${block}/${scale - 1}`,
      },
      ...explainReducing(block, scale - 1),
    ],
    slips: { treatedRepeatingAsTerminating: createRational(block, scale) },
  };
}

export function generateRepeatingDecimals(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.3)) {
    return askFraction(random);
  }
  return random.pickBoolean(0.6)
    ? askKindOfDecimal(random, params)
    : askRepeatingNotation(random);
}
