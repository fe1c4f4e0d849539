import {
  createChoiceAnswer,
  createNumberAnswer,
  math,
  OBJECTS,
  omitChineseNoun,
  pickForLevel,
  pickPeople,
  text,
  toQuantity,
  toRational,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { askExpressionValue } from './forms/expressionForms';

interface Params {
  maxFactor: number;
}

/** Every expression built from these stays within the times tables and the whole numbers to 100. */
interface Operands {
  count: number;
  size: number;
  /** Less than `count`. */
  part: number;
  extra: number;
}

function pickOperands(random: Random, { maxFactor }: Params): Operands {
  const count = random.pickInteger(3, maxFactor);
  return {
    count,
    size: random.pickInteger(2, maxFactor),
    part: random.pickInteger(2, count - 1),
    extra: random.pickInteger(3, 19),
  };
}

function listPlainExpressions({
  count,
  size,
  part,
  extra,
}: Operands): Expression[] {
  const product = count * size;
  return [
    math`${extra} + ${count} × ${size}`,
    math`${product + extra} - ${count} × ${size}`,
    math`${count} × ${size} - ${part}`,
    math`${extra} + ${product} ÷ ${size}`,
    math`${product + extra} - ${product} ÷ ${size}`,
    math`${product} ÷ ${size} × ${part}`,
  ];
}

function listBracketedExpressions({
  count,
  size,
  part,
  extra,
}: Operands): Expression[] {
  const product = count * size;
  return [
    math`(${part} + ${count - part}) × ${size}`,
    math`${size} × (${count + extra} - ${extra})`,
    math`(${product + extra} - ${extra}) ÷ ${size}`,
    math`${product} ÷ (${part} + ${count - part})`,
  ];
}

function askCombinedExpression(
  random: Random,
  { count, size, part }: Operands,
): Problem {
  const remainder = count - part;
  const sumFirst = {
    combined: math`(${remainder} + ${part}) × ${size}`,
    equations: [
      math`${remainder} + ${part} = ${count}`,
      math`${count} × ${size} = ${count * size}`,
    ],
    rule: {
      en: 'The addition is done first, so it needs parentheses.',
      zh: '要先算加法，必须添上小括号。',
    },
  };
  const productFirst = {
    combined: math`${remainder} + ${part} × ${size}`,
    equations: [
      math`${part} × ${size} = ${part * size}`,
      math`${remainder} + ${part * size} = ${remainder + part * size}`,
    ],
    rule: {
      en: 'The multiplication is done first, so no parentheses are needed.',
      zh: '本来就先算乘法，不用添小括号。',
    },
  };
  const [{ combined, equations, rule }, other] = random.shuffleItems([
    sumFirst,
    productFirst,
  ]);
  return {
    form: 'combineSteps',
    prompt: {
      en: text`First ${equations[0]}, then ${equations[1]}. Which expression shows both steps?`,
      zh: text`先算${equations[0]}，再算${equations[1]}。写成综合算式是哪一个？`,
    },
    answer: createChoiceAnswer(combined, [
      other.combined,
      math`${remainder} × (${part} + ${size})`,
      math`${remainder} × ${part} + ${size}`,
      math`${remainder} + ${part} + ${size}`,
      math`${count} + ${part} × ${size}`,
      math`(${count} + ${part}) × ${size}`,
    ]),
    hint: {
      en: 'In each expression, see which operation would be done first.',
      zh: '看看每个算式先算什么，再算什么。',
    },
    steps: [
      { ...rule, equation: combined },
      {
        en: 'Check that it gives the same result.',
        zh: '算一算，得数相同。',
        equation: math`${combined} = ${toRational(combined)}`,
      },
    ],
  };
}

function askTwoStepStory(
  random: Random,
  { count, size, extra }: Operands,
): Problem {
  const [{ name, subject }] = pickPeople(random, 1);
  const noun = random.pickOne([
    OBJECTS.pencil,
    OBJECTS.cookie,
    OBJECTS.apple,
    OBJECTS.pear,
  ]);
  const { measureWord } = noun;
  const total = count * size + extra;
  const { form, prompt, expression, strategy } = random.pickOne([
    {
      form: 'groupsPlusExtraStory',
      prompt: {
        en: text`${name} has ${toQuantity(extra, noun)} and buys ${count} boxes with ${size} in each. How many ${noun.other} does ${subject} have in all?`,
        zh: text`${name}有${toQuantity(extra, noun)}，又买来${count}盒，每盒${size}${measureWord}。现在一共有多少${measureWord}？`,
      },
      expression: math`${extra} + ${count} × ${size}`,
      strategy: {
        en: 'Find how many are in the boxes, then add the ones from before.',
        zh: `先求买来多少${measureWord}，再和原有的合起来。`,
      },
    },
    {
      form: 'totalMinusGroupsStory',
      prompt: {
        en: text`${name} has ${toQuantity(total, noun)} to share. Each of ${count} classmates gets ${size}. How many are left?`,
        zh: text`${name}有${toQuantity(total, noun)}，送给${count}个同学，每人${size}${measureWord}。还剩多少${measureWord}？`,
      },
      expression: math`${total} - ${count} × ${size}`,
      strategy: {
        en: 'Find how many are given away, then take them from the total.',
        zh: `先求送出多少${measureWord}，再从总数里减去。`,
      },
    },
  ]);
  const { steps } = askExpressionValue(expression);
  return {
    form,
    identity: `${form}:${count}×${size}+${extra}`,
    prompt,
    answer: createNumberAnswer(toRational(expression), {
      unit: omitChineseNoun(noun),
    }),
    hint: strategy,
    steps: [{ ...strategy, equation: expression }, ...steps],
    slips: { stoppedAfterFirstStep: count * size },
  };
}

export function generateTwoOperationExpressions(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const operands = pickOperands(random, params);
  const askPlainValue = () =>
    askExpressionValue(random.pickOne(listPlainExpressions(operands)));
  const askBracketedValue = () =>
    askExpressionValue(random.pickOne(listBracketedExpressions(operands)));
  return pickForLevel(
    random,
    level,
    [askPlainValue, askPlainValue, () => askTwoStepStory(random, operands)],
    [
      askBracketedValue,
      askBracketedValue,
      () => askCombinedExpression(random, operands),
    ],
  )();
}
