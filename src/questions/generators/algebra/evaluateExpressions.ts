import {
  substituteVariables,
  type Bindings,
} from '../../../math/substituteVariables';
import {
  algebra,
  createNumberAnswer,
  createRange,
  exact,
  math,
  pickForLevel,
  text,
  toRational,
  type Bilingual,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { describeBindings } from '../../common/equationSteps';

interface Params {
  maxValue: number;
}

interface Evaluation {
  form: string;
  expression: Expression;
  bindings: Bindings;
  /** The substituted expression after its first operations, and the sentence that names them. */
  simplified: Expression;
  firstOperation: Bilingual;
  slips: Problem['slips'];
}

const MULTIPLY_FIRST = {
  en: 'Multiply first, then add or subtract.',
  zh: '先算乘法，再算加减。',
};

function concatenateDigits(coefficient: number, value: number): number {
  return Number(`${coefficient}${value}`);
}

function pickLinear(
  random: Random,
  x: number,
  coefficient: number,
): Evaluation {
  const constant = random.pickNonZero(Math.min(15, coefficient * x - 1));
  return {
    form: 'oneVariable',
    expression: algebra`${coefficient}x + ${constant}`,
    bindings: { x },
    simplified: algebra`${coefficient * x} + ${constant}`,
    firstOperation: MULTIPLY_FIRST,
    slips: {
      readCoefficientAsDigit: concatenateDigits(coefficient, x) + constant,
      addedCoefficientToValue: coefficient + x + constant,
    },
  };
}

function pickTwoVariables(
  random: Random,
  a: number,
  coefficient: number,
): Evaluation {
  const [b, otherCoefficient] = random.pickMany(createRange(2, 9), 2);
  return {
    form: 'twoVariables',
    expression: math`${coefficient}a + ${otherCoefficient}b`,
    bindings: { a, b },
    simplified: math`${coefficient * a} + ${otherCoefficient * b}`,
    firstOperation: MULTIPLY_FIRST,
    slips: {
      readCoefficientAsDigit:
        concatenateDigits(coefficient, a) +
        concatenateDigits(otherCoefficient, b),
      addedCoefficientToValue: coefficient + a + otherCoefficient + b,
    },
  };
}

function pickWithSquare(
  random: Random,
  a: number,
  coefficient: number,
): Evaluation {
  const b = random.pickInteger(3, 9);
  return {
    form: 'withSquare',
    expression: math`${coefficient}a + b^2`,
    bindings: { a, b },
    simplified: math`${coefficient * a} + ${b * b}`,
    firstOperation: {
      en: 'Square and multiply first, then add.',
      zh: '先算平方和乘法，再算加法。',
    },
    slips: {
      confusedLetterSquareAndDouble: coefficient * a + 2 * b,
      readCoefficientAsDigit: concatenateDigits(coefficient, a) + b * b,
    },
  };
}

function pickWithParentheses(
  random: Random,
  m: number,
  coefficient: number,
): Evaluation {
  const n = random.pickInteger(2, m - 1);
  const operator = random.pickOne(['+', '-']);
  return {
    form: 'withParentheses',
    expression: math`${coefficient}(m ${operator} n)`,
    bindings: { m, n },
    simplified: math`${coefficient} × ${exact`${m} ${operator} ${n}`}`,
    firstOperation: {
      en: 'Work out the parentheses first, then multiply.',
      zh: '先算括号里面的，再算乘法。',
    },
    slips: {
      distributedToFirstTermOnly: exact`${coefficient * m} ${operator} ${n}`,
    },
  };
}

export function generateEvaluateExpressions(
  random: Random,
  { maxValue }: Params,
  { level }: GeneratorContext,
): Problem {
  const pickEvaluation = pickForLevel(
    random,
    level,
    [pickLinear, pickTwoVariables],
    [pickWithSquare, pickWithParentheses],
  );
  const { form, expression, bindings, simplified, firstOperation, slips } =
    pickEvaluation(
      random,
      random.pickInteger(3, maxValue),
      random.pickInteger(2, 9),
    );
  const values = describeBindings(bindings);
  const result = toRational(simplified);
  return {
    form,
    prompt: {
      en: text`Find the value when ${values.en}.`,
      zh: text`当${values.zh}时，求下面式子的值。`,
    },
    display: math`${expression} = □`,
    answer: createNumberAnswer(result),
    hint: {
      en: 'Replace each letter with its number. A number written next to a letter multiplies it.',
      zh: '把字母换成数，添上省略的乘号，再按运算顺序计算。',
    },
    steps: [
      {
        en: text`Substitute ${values.en}.`,
        zh: text`把${values.zh}代入式子。`,
        equation: substituteVariables(expression, bindings),
      },
      { ...firstOperation, equation: math`${simplified} = ${result}` },
    ],
    slips,
  };
}
