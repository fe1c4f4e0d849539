// Question forms that suit any worked calculation.
import {
  createChoiceAnswer,
  createNumberAnswer,
  exact,
  math,
  MISSING_NUMBER_PROMPT,
  pickPeople,
  text,
  type GeneratorContext,
  type KeypadAnswer,
  type Problem,
  type Random,
  type Sentence,
  type Unit,
} from '../../../authoring';
import {
  calculateInteger,
  calculateResult,
  createIdentity,
  toColoredOperation,
  toEquation,
  toOperation,
  type Calculation,
  type WorkedCalculation,
} from '../calculation';
import { countPlaces } from '../placeValue';
import type { StorySet } from './story';

/** Deferred, so that only the chosen form draws from the random source. */
type FormBuilder = () => Problem;

const OPERATION_NAMES = {
  '+': 'add',
  '-': 'subtract',
  '×': 'multiply',
  '÷': 'divide',
};
const OPTION_COUNT = 4;

export const CALCULATE_PROMPT = { en: 'Work it out.', zh: '算一算。' };

/** By the operator that finds the missing number. */
const INVERSE_FORMS = {
  '+': {
    form: 'missingMinuend',
    shownOperator: '-',
    reason: {
      en: 'To find the starting number, add what is left and what was taken away.',
      zh: '求原来的数，把剩下的和去掉的合起来。',
    },
  },
  '-': {
    form: 'missingAddend',
    shownOperator: '+',
    reason: {
      en: 'To find the missing part, take the part you know from the total.',
      zh: '求其中的一部分，用总数减去另一部分。',
    },
  },
  '×': {
    form: 'missingDividend',
    shownOperator: '÷',
    reason: {
      en: 'To find the number that was divided, multiply the quotient by the divisor.',
      zh: '求被除数，用商乘除数。',
    },
  },
  '÷': {
    form: 'missingFactor',
    shownOperator: '×',
    reason: {
      en: 'To find the missing factor, divide the product by the factor you know.',
      zh: '求一个因数，用积除以另一个因数。',
    },
  },
};

/** The form rules out typing a division back as a fraction. */
function createResultAnswer(
  calculation: Calculation,
  unit?: Unit,
): KeypadAnswer {
  const result = calculateResult(calculation);
  const hasDecimals =
    countPlaces(calculation.left, calculation.right, result) > 0;
  return createNumberAnswer(result, {
    unit,
    form: hasDecimals ? 'decimal' : 'integer',
  });
}

function listWrongOperationSlips({
  left,
  operator,
  right,
}: Calculation): Problem['slips'] {
  const sum = exact`${left} + ${right}`;
  const difference = exact`abs(${left} - ${right})`;
  return {
    '+': { subtractedInsteadOfAdding: difference },
    '-': { addedInsteadOfSubtracting: sum },
    '×': { addedInsteadOfMultiplying: sum },
    '÷': { subtractedInsteadOfDividing: difference },
  }[operator];
}

export function askResult(worked: WorkedCalculation): Problem {
  const form = OPERATION_NAMES[worked.operator];
  return {
    form,
    identity: createIdentity(form, worked),
    prompt: worked.instruction ?? CALCULATE_PROMPT,
    display: math`${toColoredOperation(worked)} = □`,
    diagram: worked.diagram,
    answer: createResultAnswer(worked),
    hint: worked.hint,
    steps: worked.steps,
    slips: { ...worked.slips, ...listWrongOperationSlips(worked) },
  };
}

export function askFromKnownFact(
  worked: WorkedCalculation,
  fact: Calculation,
): Problem {
  return {
    ...askResult(worked),
    form: 'fromKnownFact',
    prompt: {
      en: text`Use ${toEquation(fact)} to work this out.`,
      zh: text`根据${toEquation(fact)}，写出下面的得数。`,
    },
    diagram: undefined,
  };
}

export function askStory(
  random: Random,
  worked: WorkedCalculation,
  stories: StorySet,
): Problem {
  const { unit, reason, createPrompt } = random.pickOne(
    stories[worked.operator],
  );
  const form = `${OPERATION_NAMES[worked.operator]}Story`;
  return {
    form,
    identity: createIdentity(form, worked),
    prompt: createPrompt(worked.left, worked.right, pickPeople(random, 2)),
    answer: createResultAnswer(worked, unit),
    hint: reason,
    steps: explainChoiceOfOperation(worked, reason),
    slips: { ...listWrongOperationSlips(worked), ...worked.slips },
  };
}

function explainChoiceOfOperation(
  worked: WorkedCalculation,
  reason: Sentence,
): Problem['steps'] {
  return [{ ...reason, equation: toOperation(worked) }, ...worked.steps];
}

/** Shows the inverse of `worked`, so that the missing number is the result of `worked`. */
export function askMissingOperand(worked: WorkedCalculation): Problem {
  const { left, operator, right } = worked;
  const { form, shownOperator, reason } = INVERSE_FORMS[operator];
  return {
    form,
    prompt: MISSING_NUMBER_PROMPT,
    display: math`□ ${shownOperator} ${right} = ${left}`,
    answer: createResultAnswer(worked),
    hint: reason,
    steps: explainChoiceOfOperation(worked, reason),
    slips: {
      appliedShownOperation: exact`abs(${left} ${shownOperator} ${right})`,
      ...worked.slips,
    },
  };
}

/** `pickCalculation` must be able to give four different whole results. */
export function askMatchingCalculation(
  random: Random,
  pickCalculation: () => Calculation,
): Problem {
  const options: Calculation[] = [];
  while (options.length < OPTION_COUNT) {
    const usedResults = options.map(calculateInteger);
    options.push(
      random.pickWhere(
        pickCalculation,
        candidate => !usedResults.includes(calculateInteger(candidate)),
      ),
    );
  }
  const correct = random.pickOne(options);
  const target = calculateResult(correct);
  return {
    form: 'matchResult',
    prompt: {
      en: text`Which one equals ${target}?`,
      zh: text`哪个算式的得数是${target}？`,
    },
    answer: createChoiceAnswer(toOperation(correct), options.map(toOperation)),
    hint: {
      en: 'Work them out one at a time.',
      zh: '把每个算式都算一算，再比一比。',
    },
    steps: [
      {
        en: 'Work out each one.',
        zh: '先算出每个算式的得数。',
        equation: options.map(toEquation),
      },
      {
        en: text`Only one of them equals ${target}.`,
        zh: text`只有一个算式的得数是${target}。`,
        equation: toEquation(correct),
      },
    ],
  };
}

/** The bare calculation counts twice, and the missing operand comes only at the full level. */
export function listStandardForms(
  random: Random,
  worked: WorkedCalculation,
  stories: StorySet,
  { level }: GeneratorContext,
): FormBuilder[] {
  return [
    () => askResult(worked),
    () => askResult(worked),
    () => askStory(random, worked, stories),
    ...(level === 'full' ? [() => askMissingOperand(worked)] : []),
  ];
}
