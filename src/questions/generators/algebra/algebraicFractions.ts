import {
  createBoxesAnswer,
  createChoiceAnswer,
  createRange,
  createRational,
  findGcd,
  math,
  text,
  type ChoiceAnswerDraft,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { pickDistinctMagnitudes } from './pickers';
import {
  multiplyPolynomials,
  writeMonomial,
  writePolynomial,
  writeProduct,
} from './polynomials';

const FACTOR_FIRST_HINT = {
  en: 'Factor every numerator and denominator. Only whole factors cancel, never single terms.',
  zh: '先把分子、分母分解因式。只能约去公因式，不能约去其中的某一项。',
};

const FACTOR_STEP = {
  en: 'Factor wherever you can.',
  zh: '把分子、分母中能分解的多项式分解因式。',
};

/** The product of (x + constant) over `constants`, multiplied out. */
function writeExpanded(...constants: number[]): Expression {
  return writePolynomial(
    constants.map(constant => [1, constant]).reduce(multiplyPolynomials),
  );
}

/** The product of (x + constant) over `constants`, as a square or with a lone x first. */
function writeFactored(...constants: number[]): Expression {
  if (constants[0] === constants[1]) {
    return math`${writeExpanded(constants[0])}^2`;
  }
  const ordered = [
    ...constants.filter(constant => constant === 0),
    ...constants.filter(constant => constant !== 0),
  ];
  return writeProduct(ordered.map(constant => [1, constant]));
}

/** Constants for which (x + common)(x + top) and (x + common)(x + bottom) factor by grade 8 methods. */
function pickConstants(random: Random): {
  common: number;
  top: number;
  bottom: number;
} {
  const [common, other] = pickDistinctMagnitudes(random, 4, 2);
  const [top, bottom] = random.pickMany([0, common, -common, other], 2);
  return { common, top, bottom };
}

function explainCancellation(canceled: Expression, result: Expression): Step {
  return {
    en: text`Cancel ${canceled} from the top and the bottom.`,
    zh: text`约去公因式${canceled}。`,
    equation: result,
  };
}

/** Options for the result (x + top)/(x + bottom). */
function createQuotientAnswer(top: number, bottom: number): ChoiceAnswerDraft {
  const variants = [
    [-top, -bottom],
    [bottom, top],
    [-bottom, -top],
    [top + 1, bottom],
    [top, 0],
    [0, bottom],
  ];
  return createChoiceAnswer(
    writeQuotient(top, bottom),
    variants
      .filter(([first, second]) => first !== second)
      .map(([first, second]) => writeQuotient(first, second)),
  );
}

function writeQuotient(top: number, bottom: number): Expression {
  return math`${writeExpanded(top)}/${writeExpanded(bottom)}`;
}

function askMonomialQuotient(random: Random): Problem {
  const factor = random.pickInteger(2, 4);
  const [a, b] = random.pickWhere(
    () => random.pickMany(createRange(2, 5), 2),
    ([first, second]) => findGcd(first, second) === 1,
  );
  const shared = { x: random.pickInteger(1, 3), y: random.pickInteger(1, 3) };
  const [x, y] = [random.pickInteger(2, 4), random.pickInteger(2, 3)];
  const common = writeMonomial(factor, shared);
  const [top, bottom] = [writeMonomial(a, { x }), writeMonomial(b, { y })];
  const expression = math`${writeMonomial(factor * a, { ...shared, x: shared.x + x })}/${writeMonomial(factor * b, { ...shared, y: shared.y + y })}`;
  return {
    form: 'simplifyMonomials',
    prompt: {
      en: 'Write the fraction in lowest terms.',
      zh: '约分，化成最简分式。',
    },
    display: expression,
    answer: createBoxesAnswer([a, x, b, y], { layout: math`(□x^□)/(□y^□)` }),
    hint: {
      en: 'Reduce the numbers, then cancel the powers of each variable.',
      zh: '系数约去最大公因数，相同的字母约去最低次幂。',
    },
    steps: [
      {
        en: 'Find the greatest factor that the top and bottom share.',
        zh: '找出分子和分母的公因式。',
        equation: math`(${common} · ${top})/(${common} · ${bottom})`,
      },
      explainCancellation(common, math`${top}/${bottom}`),
    ],
    slips: {
      mixedUpExponentLaws: [
        a,
        createRational(shared.x + x, shared.x),
        b,
        createRational(shared.y + y, shared.y),
      ],
    },
  };
}

function askSimplified(random: Random): Problem {
  const { common, top, bottom } = pickConstants(random);
  return {
    form: 'simplify',
    prompt: { en: 'Simplify the fraction.', zh: '约分。' },
    display: math`${writeExpanded(common, top)}/${writeExpanded(common, bottom)}`,
    answer: createQuotientAnswer(top, bottom),
    hint: FACTOR_FIRST_HINT,
    steps: [
      {
        ...FACTOR_STEP,
        equation: math`${writeFactored(common, top)}/${writeFactored(common, bottom)}`,
      },
      explainCancellation(writeFactored(common), writeQuotient(top, bottom)),
    ],
    slips: {
      choseWrongSignsInFactors: writeQuotient(-top, -bottom),
      canceledTermsNotFactors:
        top * bottom === 0 ? undefined : createRational(top, bottom),
    },
  };
}

function askProductOrQuotient(random: Random): Problem {
  const [common, linking, bottom] = pickDistinctMagnitudes(random, 4, 3);
  const top = random.pickOne([0, -common]);
  const isDivision = random.pickBoolean();
  const first = math`${writeExpanded(common, top)}/${writeExpanded(linking, bottom)}`;
  const product = math`${first} · ${writeQuotient(linking, common)}`;
  const inversion = {
    en: 'To divide, multiply by the reciprocal.',
    zh: '把除式的分子、分母颠倒位置，再与被除式相乘。',
    equation: product,
  };
  return {
    form: isDivision ? 'divide' : 'multiply',
    prompt: {
      en: `${isDivision ? 'Divide' : 'Multiply'} and simplify.`,
      zh: '计算，并把结果化成最简分式。',
    },
    display: isDivision
      ? math`${first} ÷ ${writeQuotient(common, linking)}`
      : product,
    answer: createQuotientAnswer(top, bottom),
    hint: FACTOR_FIRST_HINT,
    steps: [
      ...(isDivision ? [inversion] : []),
      {
        ...FACTOR_STEP,
        equation: math`${writeFactored(common, top)}/${writeFactored(linking, bottom)} · ${writeQuotient(linking, common)}`,
      },
      explainCancellation(
        writeFactored(common, linking),
        writeQuotient(top, bottom),
      ),
    ],
    slips: { choseWrongSignsInFactors: writeQuotient(-top, -bottom) },
  };
}

export function generateAlgebraicFractions(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return level === 'full' && random.pickBoolean()
    ? askProductOrQuotient(random)
    : random.pickOne([askMonomialQuotient, askSimplified])(random);
}
