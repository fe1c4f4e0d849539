import {
  algebra,
  createBoxesAnswer,
  createRange,
  createRational,
  exact,
  findLcm,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  addPolynomials,
  hasSmallCoefficients,
  joinTerms,
  listTerms,
  pickBinomial,
  scalePolynomial,
  writePolynomial,
  writeProduct,
  type Polynomial,
} from './polynomials';
import { addNegativeNote } from './prompts';

const PROMPT = {
  en: 'Write it as a single fraction.',
  zh: '计算，把结果写成一个分式。',
};

const COMBINE_NUMERATORS = {
  en: 'Keep the denominator and combine the numerators.',
  zh: '分母不变，把分子相加减。',
};

const EXPAND_NUMERATOR = {
  en: 'Remove the parentheses in the numerator.',
  zh: '分子去括号。',
};

const SIMPLIFY_NUMERATOR = { en: 'Simplify the numerator.', zh: '化简分子。' };

/** Whether (ax + b)/(x + shift) has two terms on top and is in lowest terms for every shift. */
function isIrreducible([a, b]: Polynomial, shifts: number[]): boolean {
  return a !== 0 && b !== 0 && shifts.every(shift => b !== a * shift);
}

function askSameDenominator(random: Random): Problem {
  const shift = random.pickNonZero(6);
  const sign = random.pickOne([-1, -1, 1]);
  const combineNumerators = ([left, right]: Polynomial[]) =>
    addPolynomials(left, scalePolynomial(right, sign));
  const numerators = random.pickWhere(
    () => [pickBinomial(random, 6, 7), pickBinomial(random, 3, 7)],
    pair =>
      [...pair, combineNumerators(pair)].every(
        numerator => numerator[0] > 0 && isIrreducible(numerator, [shift]),
      ),
  );
  const result = combineNumerators(numerators);
  const [first, second, denominator] = [...numerators, [1, shift]].map(
    polynomial => writePolynomial(polynomial),
  );
  const operator = sign > 0 ? '+' : '-';
  return {
    form: 'sameDenominator',
    prompt: addNegativeNote(PROMPT),
    display: math`${first}/${denominator} ${operator} ${second}/${denominator}`,
    answer: createBoxesAnswer(result, {
      layout: math`(□x + □)/${denominator}`,
    }),
    hint: {
      en: 'The denominators match. Put each numerator in parentheses before you combine them.',
      zh: '分母相同。先给分子加上括号，再相加减。',
    },
    steps: [
      {
        ...COMBINE_NUMERATORS,
        equation: math`((${first}) ${operator} (${second}))/${denominator}`,
      },
      {
        ...EXPAND_NUMERATOR,
        equation: math`${joinTerms([first, ...listTerms(scalePolynomial(numerators[1], sign))])}/${denominator}`,
      },
      {
        ...SIMPLIFY_NUMERATOR,
        equation: math`${writePolynomial(result)}/${denominator}`,
      },
    ],
    slips: {
      keptSignsAfterMinus: [result[0], numerators[0][1] + numerators[1][1]],
    },
  };
}

function askMonomialDenominators(random: Random): Problem {
  const operator = random.pickOne(['+', '-']);
  const pickFraction = () =>
    createRational(random.pickInteger(1, 4), random.pickInteger(1, 5));
  const [left, right] = random.pickWhere(
    () => [pickFraction(), pickFraction()],
    ([first, second]) => {
      const { numerator, denominator } = exact`${first} ${operator} ${second}`;
      const isReduced =
        denominator === findLcm(first.denominator, second.denominator);
      return (
        first.denominator !== second.denominator &&
        isReduced &&
        numerator > 0 &&
        hasSmallCoefficients([numerator])
      );
    },
  );
  const { numerator, denominator } = exact`${left} ${operator} ${right}`;
  const common = math`${denominator}x`;
  const [leftCount, rightCount] = [left, right].map(
    fraction => exact`${fraction} × ${denominator}`,
  );
  const unscaledNumerator = exact`${left.numerator} ${operator} ${right.numerator}`;
  return {
    form: 'monomialDenominators',
    prompt: PROMPT,
    display: algebra`${left.numerator}/(${left.denominator}x) ${operator} ${right.numerator}/(${right.denominator}x) = □/(□x)`,
    answer: createBoxesAnswer([numerator, denominator], {
      equivalents: 'accept',
    }),
    hint: {
      en: 'Find the least common denominator, and rewrite both fractions with it.',
      zh: '先找最简公分母，再通分。',
    },
    steps: [
      {
        en: text`Rewrite the fractions over the least common denominator, ${common}.`,
        zh: text`最简公分母是${common}，先通分。`,
        equation: math`${leftCount}/${common} ${operator} ${rightCount}/${common}`,
      },
      {
        ...COMBINE_NUMERATORS,
        equation: math`(${leftCount} ${operator} ${rightCount})/${common} = ${numerator}/${common}`,
      },
    ],
    slips: {
      combinedDenominators: [
        unscaledNumerator,
        exact`${left.denominator} ${operator} ${right.denominator}`,
      ],
      keptNumeratorsWhenRenaming: [unscaledNumerator, denominator],
    },
  };
}

function askBinomialDenominators(random: Random): Problem {
  const [p, q] = random.pickWhere(
    () => random.pickMany(createRange(-3, 3), 2),
    ([, shift]) => shift !== 0,
  );
  const combineNumerators = ([left, right]: number[]) => [
    left + right,
    left * q + right * p,
  ];
  const [a, b] = random.pickWhere(
    () => [random.pickInteger(1, 3), random.pickNonZero(3)],
    pair => !combineNumerators(pair).includes(0),
  );
  const result = combineNumerators([a, b]);
  const [first, second] = [p, q].map(shift => writePolynomial([1, shift]));
  const common = writeProduct([
    [1, p],
    [1, q],
  ]);
  return {
    form: 'binomialDenominators',
    prompt: addNegativeNote(PROMPT),
    display: math`${a}/${first} ${b > 0 ? '+' : '-'} ${Math.abs(b)}/${second}`,
    answer: createBoxesAnswer(result, { layout: math`(□x + □)/${common}` }),
    hint: {
      en: 'Multiply the top and bottom of each fraction by the other denominator.',
      zh: '通分：每个分式的分子、分母都乘另一个分式的分母。',
    },
    steps: [
      {
        en: 'Over the common denominator, each numerator is multiplied by the other denominator.',
        zh: '通分：最简公分母是两个分母的积，分子分别乘另一个分母。',
        equation: algebra`(${a}(${second}) + ${b}(${first}))/${common}`,
      },
      {
        ...EXPAND_NUMERATOR,
        equation: algebra`(${a}x + ${a * q} + ${b}x + ${b * p})/${common}`,
      },
      {
        ...SIMPLIFY_NUMERATOR,
        equation: math`${writePolynomial(result)}/${common}`,
      },
    ],
    slips: {
      keptSignsAfterMinus: [a + b, a * q + Math.abs(b) * p],
      keptNumeratorsWhenRenaming: [0, a + b],
    },
  };
}

function askOppositeDenominators(random: Random): Problem {
  const shift = random.pickInteger(1, 6);
  const [a, b] = random.pickWhere(
    () => pickBinomial(random, 5, 9),
    numerator => isIrreducible(numerator, [-shift]),
  );
  const denominator = math`x - ${shift}`;
  const first = algebra`${a}x/${denominator}`;
  return {
    form: 'oppositeDenominators',
    prompt: addNegativeNote(PROMPT),
    display: math`${first} ${b > 0 ? '-' : '+'} ${Math.abs(b)}/(${shift} - x)`,
    answer: createBoxesAnswer([a, b], {
      layout: math`(□x + □)/${denominator}`,
    }),
    hint: {
      en: 'Look closely at the two denominators. How are they related?',
      zh: '仔细看两个分母，它们有什么关系？',
    },
    steps: [
      {
        en: 'The denominators are opposites. Reverse the second one, and change the sign before its fraction.',
        zh: '两个分母互为相反数。把第二个分母变号，同时改变这个分式前面的符号。',
        equation: math`${first} ${b > 0 ? '+' : '-'} ${Math.abs(b)}/${denominator}`,
      },
      {
        ...COMBINE_NUMERATORS,
        equation: math`${writePolynomial([a, b])}/${denominator}`,
      },
    ],
    slips: { treatedOppositesAsEqual: [a, -b] },
  };
}

export function generateAddAlgebraicFractions(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSameDenominator, askMonomialDenominators],
    [askBinomialDenominators, askOppositeDenominators],
  )(random);
}
