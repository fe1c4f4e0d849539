import {
  algebra,
  createChoiceAnswer,
  math,
  pickForLevel,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { explainLinearSolution } from './equationSteps';
import type { CoefficientParams } from './graphs';

const HINT = {
  en: 'A denominator cannot be zero, and a number under a square root cannot be negative.',
  zh: '分母不能为零，二次根式的被开方数不能是负数。',
};

const ROOT_RULE = {
  en: 'The number under a square root cannot be negative.',
  zh: '被开方数必须是非负数。',
};

const DENOMINATOR_RULE = {
  en: 'The denominator cannot be zero.',
  zh: '分母不能为零。',
};

function createDomainQuestion(
  rule: Expression,
): Pick<Problem, 'prompt' | 'display' | 'hint'> {
  return {
    prompt: {
      en: 'What is the domain of this function?',
      zh: text`求这个函数中自变量${math`x`}的取值范围。`,
    },
    display: math`y = ${rule}`,
    hint: HINT,
  };
}

/** A linear expression that is 0 at `boundary`, with the signs that say where it is positive or negative. */
function pickExpression(random: Random, maxCoefficient: number) {
  const coefficient = random.pickInteger(1, maxCoefficient);
  const boundary = random.pickNonZero(6);
  const constant = coefficient * boundary;
  return boundary > 0 && random.pickBoolean()
    ? {
        boundary,
        coefficient: -coefficient,
        expression: algebra`${constant} - ${coefficient}x`,
        positive: '<',
        nonNegative: '≤',
        nonPositive: '≥',
      }
    : {
        boundary,
        coefficient,
        expression: algebra`${coefficient}x - ${constant}`,
        positive: '>',
        nonNegative: '≥',
        nonPositive: '≤',
      };
}

function askRootDomain(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const {
    boundary,
    coefficient,
    expression,
    positive,
    nonNegative,
    nonPositive,
  } = pickExpression(random, maxCoefficient);
  const domain = math`x ${nonNegative} ${boundary}`;
  return {
    form: 'root',
    ...createDomainQuestion(math`sqrt(${expression})`),
    answer: createChoiceAnswer(domain, [math`x ${nonNegative} ${-boundary}`]),
    steps: [
      { ...ROOT_RULE, equation: math`${expression} ≥ 0` },
      explainLinearSolution(coefficient, boundary, '≥'),
    ],
    slips: {
      misjudgedDomainBoundary: math`x ${positive} ${boundary}`,
      choseWrongSideOfBoundary: math`x ${nonPositive} ${boundary}`,
    },
  };
}

function askFractionDomain(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const { boundary, coefficient, expression, positive } = pickExpression(
    random,
    maxCoefficient,
  );
  const domain = math`x ≠ ${boundary}`;
  return {
    form: 'fraction',
    ...createDomainQuestion(math`${random.pickOne([1, 5, 7])}/(${expression})`),
    answer: createChoiceAnswer(domain, [
      math`x ${positive} ${boundary}`,
      math`x ≠ 0`,
    ]),
    steps: [
      { ...DENOMINATOR_RULE, equation: math`${expression} ≠ 0` },
      explainLinearSolution(coefficient, boundary, '≠'),
    ],
    slips: { reversedRootSign: math`x ≠ ${-boundary}` },
  };
}

function askRootDenominatorDomain(
  random: Random,
  { maxCoefficient }: CoefficientParams,
): Problem {
  const { boundary, coefficient, expression, positive, nonNegative } =
    pickExpression(random, maxCoefficient);
  const domain = math`x ${positive} ${boundary}`;
  return {
    form: 'rootInDenominator',
    ...createDomainQuestion(math`1/sqrt(${expression})`),
    answer: createChoiceAnswer(domain, [math`x ≠ ${boundary}`]),
    steps: [
      {
        en: 'The root is also a denominator, so the number under it can be neither negative nor zero.',
        zh: '二次根式在分母上，被开方数既不能是负数，也不能为零。',
        equation: math`${expression} > 0`,
      },
      explainLinearSolution(coefficient, boundary, '>'),
    ],
    slips: {
      misjudgedDomainBoundary: math`x ${nonNegative} ${boundary}`,
      reversedRootSign: math`x ${positive} ${-boundary}`,
    },
  };
}

export function generateFunctionDomain(
  random: Random,
  params: CoefficientParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askRootDomain, askFractionDomain],
    [askRootDenominatorDomain],
  )(random, params);
}
