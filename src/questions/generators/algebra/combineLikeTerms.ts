import {
  algebra,
  BOX,
  createBoxesAnswer,
  math,
  pickForLevel,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Value,
} from '../../authoring';
import { pickDistinctMagnitudes } from './pickers';
import {
  addPolynomials,
  joinTerms,
  listTerms,
  scalePolynomial,
  writePolynomial,
  type Polynomial,
} from './polynomials';
import { addNegativeNote, PARENTHESES_HINT, SIMPLIFY_PROMPT } from './prompts';

interface Params {
  maxCoefficient: number;
}

/** first + multiplier × second */
interface Combination {
  first: Polynomial;
  second: Polynomial;
  multiplier: number;
}

const COMBINE_RULE = {
  en: 'Add the coefficients of like terms. The variables stay as they are.',
  zh: '合并同类项：系数相加，字母和字母的指数不变。',
};

function combinePolynomials({
  first,
  second,
  multiplier,
}: Combination): number[] {
  return addPolynomials(first, scalePolynomial(second, multiplier));
}

/** No coefficient of the result is zero. */
function pickCombination(
  random: Random,
  { maxCoefficient }: Params,
  termCount: number,
  multiplier: number,
): Combination {
  const pickPolynomial = () => [
    random.pickInteger(1, maxCoefficient),
    ...pickDistinctMagnitudes(random, maxCoefficient, termCount - 1),
  ];
  return random.pickWhere(
    () => ({ first: pickPolynomial(), second: pickPolynomial(), multiplier }),
    combination => !combinePolynomials(combination).includes(0),
  );
}

function explainGrouping(
  firstTerms: Expression[],
  secondTerms: Expression[],
  result: Expression,
): Step[] {
  return [
    {
      en: 'Put like terms side by side. Each term takes its sign along.',
      zh: '把同类项放在一起，每一项都带着它前面的符号。',
      equation: joinTerms(
        firstTerms.flatMap((term, index) => [term, secondTerms[index]]),
      ),
    },
    { ...COMBINE_RULE, equation: result },
  ];
}

function askTwoVariables(random: Random, params: Params): Problem {
  const combination = pickCombination(random, params, 2, random.pickSign());
  const { first } = combination;
  const second = scalePolynomial(combination.second, combination.multiplier);
  const variables = random.pickOne(['xy', 'ab', 'mn']);
  const writeTerms = (coefficients: readonly Value[]) =>
    coefficients.map(
      (coefficient, index) => algebra`${coefficient}${variables[index]}`,
    );
  const result = combinePolynomials(combination);
  return {
    form: 'twoVariables',
    prompt: addNegativeNote({ en: 'Combine like terms.', zh: '合并同类项。' }),
    display: joinTerms([first, second].flatMap(writeTerms)),
    answer: createBoxesAnswer(result, {
      layout: joinTerms(writeTerms([BOX, BOX])),
    }),
    hint: {
      en: 'Like terms have the same variable part. Each term keeps the sign in front of it.',
      zh: '先找出同类项，每一项都要带上它前面的符号。',
    },
    steps: explainGrouping(
      writeTerms(first),
      writeTerms(second),
      joinTerms(writeTerms(result)),
    ),
    slips: { droppedSignOfTerm: addPolynomials(first.map(Math.abs), second) },
  };
}

function askWithParentheses(
  form: string,
  combination: Combination,
  layout: Expression,
): Problem {
  const { first, second, multiplier } = combination;
  const scaled = scalePolynomial(second, multiplier);
  const result = combinePolynomials(combination);
  const combineWithTailMultiplier = (tailMultiplier: number) =>
    addPolynomials(first, [
      scaled[0],
      ...scalePolynomial(second.slice(1), tailMultiplier),
    ]);
  return {
    form,
    prompt: addNegativeNote(SIMPLIFY_PROMPT),
    display: algebra`(${writePolynomial(first)}) + ${multiplier}(${writePolynomial(second)})`,
    answer: createBoxesAnswer(result, { layout }),
    hint: PARENTHESES_HINT,
    steps: [
      {
        en: text`Remove the parentheses. Multiply each term in the second pair by ${multiplier}.`,
        zh: text`去括号：第二个括号里的每一项都乘${multiplier}。`,
        equation: joinTerms([...listTerms(first), ...listTerms(scaled)]),
      },
      ...explainGrouping(
        listTerms(first),
        listTerms(scaled),
        writePolynomial(result),
      ),
    ],
    slips: {
      keptSignsAfterMinus: combineWithTailMultiplier(Math.abs(multiplier)),
      distributedToFirstTermOnly: combineWithTailMultiplier(
        Math.sign(multiplier),
      ),
    },
  };
}

function askScaledBinomial(random: Random, params: Params): Problem {
  return askWithParentheses(
    'withMultiplier',
    pickCombination(random, params, 2, random.pickOne([-4, -3, -2, -1, 2, 3])),
    math`□x + □`,
  );
}

function askTrinomialDifference(random: Random, params: Params): Problem {
  return askWithParentheses(
    'subtractPolynomials',
    pickCombination(random, params, 3, -1),
    math`□x^2 + □x + □`,
  );
}

export function generateCombineLikeTerms(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askTwoVariables, askScaledBinomial],
    [askTrinomialDifference],
  );
  return askForm(random, params);
}
