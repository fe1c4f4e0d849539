import {
  createNumberAnswer,
  math,
  MISSING_NUMBER_PROMPT,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { toEquation, type Calculation, type NumberRange } from './calculation';
import {
  askFromKnownFact,
  askMatchingCalculation,
  askMissingOperand,
  askResult,
  askStory,
} from './forms/calculationForms';
import { SMALL_NUMBER_STORIES } from './forms/smallNumberStories';
import { solveDivisionFact, solveTimesFact } from './methods/timesTables';

interface Params {
  /** As in the 口诀, a fact belongs to the table of its larger factor. */
  tableRange: NumberRange;
  showsArray?: boolean;
}

function pickFactors(
  random: Random,
  { tableRange: [minTable, maxTable] }: Params,
): [number, number] {
  return random.pickWhere<[number, number]>(
    () => [random.pickInteger(2, maxTable), random.pickInteger(2, maxTable)],
    factors => Math.max(...factors) >= minTable,
  );
}

function askMissingFactor(missingFactor: number, knownFactor: number): Problem {
  const product = missingFactor * knownFactor;
  const [recallStep] = solveDivisionFact(product, knownFactor).steps;
  return {
    form: 'missingFactor',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`${knownFactor} × □ = ${product}`,
    answer: createNumberAnswer(missingFactor),
    hint: {
      en: text`Go up the ${knownFactor} times table until you reach ${product}.`,
      zh: text`带有${knownFactor}的乘法口诀里，哪一句的得数是${product}？`,
    },
    steps: [
      recallStep,
      {
        en: text`It takes ${missingFactor} groups of ${knownFactor} to make ${product}.`,
        zh: text`${missingFactor}个${knownFactor}是${product}，所以填${missingFactor}。`,
      },
    ],
    slips: {
      oneGroupTooFew: missingFactor - 1,
      oneGroupTooMany: missingFactor + 1,
    },
  };
}

function askNextFact(count: number, size: number): Problem {
  const worked = solveTimesFact(count, size);
  const knownFact: Calculation = {
    left: count - 1,
    operator: '×',
    right: size,
  };
  const knownProduct = (count - 1) * size;
  const addingStep = {
    en: text`This is one more group of ${size}.`,
    zh: text`${count}个${size}比${count - 1}个${size}多${1}个${size}。`,
    equation: toEquation({ left: knownProduct, operator: '+', right: size }),
  };
  return askFromKnownFact(
    {
      ...worked,
      hint: {
        en: text`Start from the fact you are given. How many more groups of ${size} do you need?`,
        zh: text`和已知的算式比一比，多了几个${size}？`,
      },
      steps: [addingStep, ...worked.steps.slice(-1)],
      slips: { addedOneInsteadOfGroup: knownProduct + 1, ...worked.slips },
    },
    knownFact,
  );
}

export function generateTimesTables(random: Random, params: Params): Problem {
  const [count, size] = pickFactors(random, params);
  const worked = solveTimesFact(count, size);
  const askProduct = () =>
    askResult({
      ...worked,
      diagram: params.showsArray
        ? { type: 'array', rowCount: count, columnCount: size }
        : undefined,
    });
  return random.pickOne([
    askProduct,
    askProduct,
    askProduct,
    () => askNextFact(count, size),
    () => askMissingFactor(count, size),
    () => askStory(random, worked, SMALL_NUMBER_STORIES),
    () =>
      askMatchingCalculation(random, () =>
        solveTimesFact(...pickFactors(random, params)),
      ),
  ])();
}

export function generateDivisionFacts(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const pickDivision = () => {
    const [divisor, quotient] = pickFactors(random, params);
    return solveDivisionFact(divisor * quotient, divisor);
  };
  return pickForLevel(
    random,
    level,
    [
      () => askResult(pickDivision()),
      () => askResult(pickDivision()),
      () => askStory(random, pickDivision(), SMALL_NUMBER_STORIES),
      () => askMatchingCalculation(random, pickDivision),
    ],
    [() => askMissingOperand(solveTimesFact(...pickFactors(random, params)))],
  )();
}
