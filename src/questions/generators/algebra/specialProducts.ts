import {
  BOX,
  createBoxesAnswer,
  createNumberAnswer,
  math,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { pickDistinctMagnitudes } from './pickers';
import {
  addNegativeNote,
  createGivenValuesPrompt,
  EXPAND_PROMPT,
} from './prompts';
import {
  pickTermPair,
  writeBinomial,
  writePairTerms,
  writeQuadraticForm,
  writeSquarePattern,
  type TermPair,
} from './squareIdentities';

const DIFFERENCE_RULE = {
  en: 'The sum of two terms times their difference is the difference of their squares.',
  zh: '平方差公式：两个数的和与这两个数的差的积，等于它们的平方差。',
};

const SIMPLIFY_TERMS = { en: 'Work out each term.', zh: '算出每一项。' };

function askSumTimesDifference(pair: TermPair): Problem {
  const { a, b } = pair;
  const [first, second] = writePairTerms(pair, [a, Math.abs(b)]);
  return {
    form: 'sumTimesDifference',
    prompt: addNegativeNote(EXPAND_PROMPT),
    display: math`(${writeBinomial(pair, [a, b])})(${writeBinomial(pair, [a, -b])})`,
    answer: createBoxesAnswer([a * a, -b * b], {
      layout: writeQuadraticForm(pair, [BOX, 0, BOX]),
    }),
    hint: {
      en: text`Use ${math`(a + b)(a - b) = a^2 - b^2`}.`,
      zh: text`用平方差公式${math`(a + b)(a - b) = a^2 - b^2`}。`,
    },
    steps: [
      { ...DIFFERENCE_RULE, equation: math`${first}^2 - ${second}^2` },
      {
        ...SIMPLIFY_TERMS,
        equation: writeQuadraticForm(pair, [a * a, 0, -b * b]),
      },
    ],
    slips: {
      leftCoefficientUnraised: [a, -b * b],
      droppedSignOfTerm: [a * a, b * b],
    },
  };
}

function askSquare(pair: TermPair): Problem {
  const { a, b } = pair;
  const result = [a * a, 2 * a * b, b * b];
  const identity = math`(a ± b)^2 = a^2 ± 2ab + b^2`;
  return {
    form: 'square',
    prompt: addNegativeNote(EXPAND_PROMPT),
    display: math`(${writeBinomial(pair, [a, b])})^2`,
    answer: createBoxesAnswer(result, {
      layout: writeQuadraticForm(pair, [BOX, BOX, BOX]),
    }),
    hint: { en: text`Use ${identity}.`, zh: text`用完全平方公式${identity}。` },
    steps: [
      {
        en: `Square each term, and ${b > 0 ? 'add' : 'subtract'} twice their product.`,
        zh: `完全平方公式：两项的平方和，${b > 0 ? '加上' : '减去'}它们的积的两倍。`,
        equation: writeSquarePattern(pair),
      },
      { ...SIMPLIFY_TERMS, equation: writeQuadraticForm(pair, result) },
    ],
    slips: {
      omittedCrossProducts: [a * a, 0, b * b],
      leftMiddleTermUndoubled: [a * a, a * b, b * b],
      leftCoefficientUnraised: [a, 2 * a * b, b * b],
    },
  };
}

function askMentalProduct(random: Random): Problem {
  const center = random.pickInteger(20, 100, 10);
  const offset = random.pickInteger(1, 4);
  const product = math`${center + offset} × ${center - offset}`;
  const value = center ** 2 - offset ** 2;
  return {
    form: 'mentalProduct',
    prompt: {
      en: 'Use a special product to work this out.',
      zh: '运用乘法公式计算。',
    },
    display: math`${product} = □`,
    answer: createNumberAnswer(value),
    hint: {
      en: 'Both factors are the same distance from a round number.',
      zh: '两个因数与同一个整十数相差一样多，可以用平方差公式。',
    },
    steps: [
      {
        en: 'Write the factors as a sum and a difference.',
        zh: '把两个因数写成两数和与两数差。',
        equation: math`${product} = (${center} + ${offset})(${center} - ${offset})`,
      },
      {
        ...DIFFERENCE_RULE,
        equation: math`${center}^2 - ${offset}^2 = ${center ** 2} - ${offset ** 2} = ${value}`,
      },
    ],
    slips: { droppedSignOfTerm: center ** 2 + offset ** 2 },
  };
}

function askSumOfSquares(random: Random): Problem {
  const [a, b] = pickDistinctMagnitudes(random, 5, 2);
  return {
    form: 'sumOfSquares',
    prompt: createGivenValuesPrompt(
      math`a + b = ${a + b}`,
      math`ab = ${a * b}`,
    ),
    display: math`a^2 + b^2 = □`,
    answer: createNumberAnswer(a * a + b * b),
    hint: {
      en: 'Square the sum. Which extra term appears?',
      zh: '把两数的和平方后展开，比要求的式子多了哪一项？',
    },
    steps: [
      {
        en: 'Rearrange the formula for the square of a sum.',
        zh: '把完全平方公式变形。',
        equation: math`a^2 + b^2 = (a + b)^2 - 2ab`,
      },
      {
        en: 'Substitute the given values.',
        zh: '代入已知的值。',
        equation: math`${a + b}^2 - 2 × ${a * b} = ${a * a + b * b}`,
      },
    ],
    slips: {
      omittedCrossProducts: (a + b) ** 2,
      leftMiddleTermUndoubled: (a + b) ** 2 - a * b,
    },
  };
}

export function generateSpecialProducts(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return level === 'full' && random.pickBoolean(0.3)
    ? random.pickOne([askMentalProduct, askSumOfSquares])(random)
    : random.pickOne([askSumTimesDifference, askSquare])(
        pickTermPair(random, level === 'full'),
      );
}
