import {
  createChoiceAnswer,
  math,
  pickForLevel,
  text,
  toNumber,
  toRational,
  type ChoiceContent,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';

interface Params {
  maxFactor: number;
}

/** Three numbers joined by `additive` and then by `multiplicative`. */
interface Calculation {
  numbers: readonly [number, number, number];
  additive: '+' | '-';
  multiplicative: '×' | '÷';
  /** Whether the first two numbers are in parentheses. */
  isGrouped: boolean;
}

const RESULT_NAMES = {
  '+': { en: 'sum', zh: '和' },
  '-': { en: 'difference', zh: '差' },
  '×': { en: 'product', zh: '积' },
  '÷': { en: 'quotient', zh: '商' },
};

const HINT = {
  en: 'Decide which operation comes first. Adding or subtracting comes first only inside parentheses.',
  zh: '先想清楚要先算什么。要先算加减法，就得加小括号。',
};

/** Every variant of the calculation has a positive integer value. */
function pickCalculation(random: Random, { maxFactor }: Params): Calculation {
  const third = random.pickInteger(2, maxFactor);
  const second = third * random.pickInteger(2, 4);
  return {
    numbers: [third * (second + random.pickInteger(1, 12)), second, third],
    additive: random.pickOne(['+', '-']),
    multiplicative: random.pickOne(['×', '÷']),
    isGrouped: random.pickBoolean(0.6),
  };
}

function writeCalculation({
  numbers: [first, second, third],
  additive,
  multiplicative,
  isGrouped,
}: Calculation): Expression {
  return isGrouped
    ? math`(${first} ${additive} ${second}) ${multiplicative} ${third}`
    : math`${first} ${additive} ${second} ${multiplicative} ${third}`;
}

function describeCalculation({
  numbers: [first, second, third],
  additive,
  multiplicative,
  isGrouped,
}: Calculation): Sentence {
  const isProduct = multiplicative === '×';
  if (isGrouped) {
    const name = RESULT_NAMES[additive];
    return {
      en: text`${isProduct ? 'Multiply' : 'Divide'} the ${name.en} of ${first} and ${second} by ${third}`,
      zh: text`${first}与${second}的${name.zh}${isProduct ? '乘' : '除以'}${third}`,
    };
  }
  const inner = text`the ${RESULT_NAMES[multiplicative].en} of ${second} and ${third}`;
  const innerZh = isProduct
    ? text`${second}与${third}的积`
    : text`${second}除以${third}的商`;
  return additive === '+'
    ? { en: text`Add ${inner} to ${first}`, zh: text`${innerZh}加上${first}` }
    : {
        en: text`Subtract ${inner} from ${first}`,
        zh: text`从${first}里减去${innerZh}`,
      };
}

/** The two single-operation equations, in the order they are calculated. */
function splitCalculation({
  numbers: [first, second, third],
  additive,
  multiplicative,
  isGrouped,
}: Calculation): Expression[] {
  const inner = isGrouped
    ? math`${first} ${additive} ${second}`
    : math`${second} ${multiplicative} ${third}`;
  const outer = isGrouped
    ? math`${toRational(inner)} ${multiplicative} ${third}`
    : math`${first} ${additive} ${toRational(inner)}`;
  return [inner, outer].map(part => math`${part} = ${toRational(part)}`);
}

function explainOrder(calculation: Calculation): Step[] {
  const { additive, multiplicative, isGrouped } = calculation;
  const [inner, outer] = splitCalculation(calculation);
  const firstName = RESULT_NAMES[isGrouped ? additive : multiplicative];
  const lastName = RESULT_NAMES[isGrouped ? multiplicative : additive];
  const words = describeCalculation(calculation);
  return [
    {
      en: `Find the ${firstName.en} first.`,
      zh: `先求${firstName.zh}。`,
      equation: inner,
    },
    {
      en: `Then use that result to find the ${lastName.en}.`,
      zh: `再用这个结果求${lastName.zh}。`,
      equation: outer,
    },
    {
      en: text`“${words.en}” needs ${isGrouped ? 'parentheses' : 'no parentheses'} to keep that order.`,
      zh: text`按这个顺序，“${words.zh}”${isGrouped ? '要' : '不用'}加小括号。`,
      equation: writeCalculation(calculation),
    },
  ];
}

/** The calculation, the same with its grouping changed, and those two with the other of × and ÷. */
function listVariants(calculation: Calculation): Calculation[] {
  const otherOperation: Calculation = {
    ...calculation,
    multiplicative: calculation.multiplicative === '×' ? '÷' : '×',
  };
  return [calculation, otherOperation].flatMap(variant => [
    variant,
    { ...variant, isGrouped: !variant.isGrouped },
  ]);
}

function hasDistinctVariants(calculation: Calculation): boolean {
  const values = listVariants(calculation).map(variant =>
    toNumber(writeCalculation(variant)),
  );
  return new Set(values).size === values.length;
}

function createOptions(
  calculation: Calculation,
  toOption: (variant: Calculation) => ChoiceContent,
): Pick<Problem, 'answer' | 'slips'> {
  const [correct, regrouped, ...others] =
    listVariants(calculation).map(toOption);
  return {
    answer: createChoiceAnswer(correct, others),
    slips: { groupedWrongOperation: regrouped },
  };
}

function askFromWords(calculation: Calculation): Problem {
  const words = describeCalculation(calculation);
  return {
    form: 'fromWords',
    prompt: {
      en: text`${words.en}. Which expression shows this?`,
      zh: text`“${words.zh}”应该怎样列式？`,
    },
    ...createOptions(calculation, writeCalculation),
    hint: HINT,
    steps: explainOrder(calculation),
  };
}

function askMeaning(calculation: Calculation): Problem {
  return {
    form: 'toWords',
    prompt: {
      en: 'What does this expression tell you to do?',
      zh: '这个算式表示什么？',
    },
    display: writeCalculation(calculation),
    ...createOptions(calculation, describeCalculation),
    hint: HINT,
    steps: explainOrder(calculation),
  };
}

function askCombined(calculation: Calculation): Problem {
  const [inner, outer] = splitCalculation(calculation);
  return {
    form: 'combineSteps',
    prompt: {
      en: text`First ${inner}, then ${outer}. Which expression does both steps?`,
      zh: text`把${inner}，${outer}合并成一个综合算式。`,
    },
    ...createOptions(calculation, writeCalculation),
    hint: HINT,
    steps: explainOrder(calculation),
  };
}

export function generateWriteNumericalExpressions(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askFromWords, askCombined],
    [askMeaning],
  );
  return askForm(
    random.pickWhere(
      () => pickCalculation(random, params),
      hasDistinctVariants,
    ),
  );
}
