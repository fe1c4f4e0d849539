import {
  createNumberAnswer,
  math,
  MISSING_NUMBER_PROMPT,
  omitChineseNoun,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import {
  calculateInteger,
  invertOperator,
  pickAdditiveOperator,
  toColoredOperation,
  toEquation,
  toOperation,
  type AdditiveCalculation,
  type NumberRange,
} from './calculation';
import { CALCULATE_PROMPT } from './forms/calculationForms';
import {
  CHAIN_STORIES,
  createChainPrompt,
  describeChainRule,
} from './forms/chainStories';
import { createFinishedColumns } from './methods/columnSums';

interface Params {
  /** The range of the starting number and of both results. */
  totalRange: NumberRange;
  /** The range of each number that is added or taken away. */
  changeRange: NumberRange;
}

/** `second` starts from the result of `first`. */
interface Chain {
  first: AdditiveCalculation;
  second: AdditiveCalculation;
}

function pickChain(random: Random, { totalRange, changeRange }: Params): Chain {
  const [minTotal, maxTotal] = totalRange;
  const [firstOperator, secondOperator] = [
    pickAdditiveOperator(random),
    pickAdditiveOperator(random),
  ];
  return random.pickWhere(
    () => {
      const first = {
        left: random.pickInteger(...totalRange),
        operator: firstOperator,
        right: random.pickInteger(...changeRange),
      };
      const second = {
        left: calculateInteger(first),
        operator: secondOperator,
        right: random.pickInteger(...changeRange),
      };
      return { first, second };
    },
    ({ second }) =>
      [second.left, calculateInteger(second)].every(
        total => total >= minTotal && total <= maxTotal,
      ),
  );
}

/** Two-digit operands are also shown in columns. */
function explainCalculation(
  sentence: Sentence,
  calculation: AdditiveCalculation,
): Step {
  return {
    ...sentence,
    equation: toEquation(calculation),
    diagram:
      calculation.right > 10 ? createFinishedColumns(calculation) : undefined,
  };
}

function explainFirstPair(first: AdditiveCalculation): Step {
  return explainCalculation(
    { en: 'Start with the first two numbers.', zh: '从左往右，先算前两个数。' },
    first,
  );
}

function askChainResult({ first, second }: Chain): Problem {
  const { left, operator, right } = second;
  return {
    form: 'chain',
    prompt: CALCULATE_PROMPT,
    display: math`${toColoredOperation(first)} ${operator} ${right} = □`,
    answer: createNumberAnswer(calculateInteger(second)),
    hint: {
      en: 'Work from left to right. Keep the first result, and go on from it.',
      zh: '从左往右算，记住第一步的得数，再用它接着算。',
    },
    steps: [
      explainFirstPair(first),
      explainCalculation(
        operator === '+'
          ? { en: text`Then add ${right}.`, zh: text`再用${left}加${right}。` }
          : {
              en: text`Then take away ${right}.`,
              zh: text`再用${left}减${right}。`,
            },
        second,
      ),
    ],
    slips: {
      stoppedAfterFirstStep: left,
      misreadSecondSign: calculateInteger({
        ...second,
        operator: invertOperator(operator),
      }),
    },
  };
}

function askChainStory(chain: Chain, random: Random): Problem {
  const { first, second } = chain;
  const { steps, slips } = askChainResult(chain);
  const story = random.pickOne(CHAIN_STORIES);
  const rule = describeChainRule(story);
  return {
    form: 'chainStory',
    identity: JSON.stringify(chain),
    prompt: createChainPrompt(story, first, second),
    answer: createNumberAnswer(calculateInteger(second), {
      unit: omitChineseNoun(story.noun),
    }),
    hint: rule,
    steps: [
      {
        ...rule,
        equation: math`${toOperation(first)} ${second.operator} ${second.right}`,
      },
      ...steps,
    ],
    slips,
  };
}

function askMissingLastNumber({ first, second }: Chain): Problem {
  const result = calculateInteger(second);
  return {
    form: 'chainMissingNumber',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`${toColoredOperation(first)} ${second.operator} □ = ${result}`,
    answer: createNumberAnswer(second.right),
    hint: {
      en: text`Work out the first two numbers. How far is that from ${result}?`,
      zh: text`先算前两个数，再看得数和${result}相差多少。`,
    },
    steps: [
      explainFirstPair(first),
      explainCalculation(
        {
          en: text`Find how far ${second.left} is from ${result}.`,
          zh: text`再算${second.left}和${result}相差多少。`,
        },
        {
          left: Math.max(second.left, result),
          operator: '-',
          right: Math.min(second.left, result),
        },
      ),
    ],
    slips: { stoppedAfterFirstStep: second.left },
  };
}

export function generateChainSums(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askChainResult, askChainResult, askChainStory],
    [askMissingLastNumber],
  )(pickChain(random, params), random);
}
