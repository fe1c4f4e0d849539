import {
  BOX,
  createNumberAnswer,
  joinValues,
  math,
  MISSING_NUMBER_PROMPT,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Value,
} from '../../authoring';
import { explainFilledBox } from './missingNumbers';

interface Params {
  minTotal: number;
  maxTotal: number;
}

function askAddend(random: Random, total: number, known: number): Problem {
  const missing = total - known;
  const addends = random.shuffleItems<Value>([known, BOX]);
  const fillAddends = (value: Value) =>
    addends.map(addend => (addend === BOX ? value : addend));
  return {
    form: 'addend',
    prompt: {
      en: 'What number makes it balance?',
      zh: '方框里填几，天平才平衡？',
    },
    display: math`${joinValues(addends, '+')} = ${total}`,
    diagram: {
      type: 'balance',
      left: fillAddends(math`?`).map(label => ({ label })),
      right: [{ label: total }],
    },
    answer: createNumberAnswer(missing),
    hint: {
      en: text`Start at ${known} and count on to ${total}. How many did you count?`,
      zh: text`从${known}往后接着数到${total}，数了几个？`,
    },
    steps: [
      {
        en: 'Take the part you know from the whole.',
        zh: '从总数里去掉已知的一部分，就是另一部分。',
        equation: math`${total} - ${known} = ${missing}`,
      },
      explainFilledBox(
        math`${joinValues(fillAddends(missing), '+')} = ${total}`,
      ),
    ],
    slips: { appliedShownOperation: total + known },
  };
}

function askSubtrahend(total: number, remaining: number): Problem {
  const missing = total - remaining;
  return {
    form: 'subtrahend',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`${total} - □ = ${remaining}`,
    answer: createNumberAnswer(missing),
    hint: {
      en: text`Start at ${total} and count back to ${remaining}. How many did you take away?`,
      zh: text`从${total}倒着数到${remaining}，去掉了几个？`,
    },
    steps: [
      {
        en: 'The whole minus what is left tells how many were taken away.',
        zh: '用总数减去剩下的，就是去掉的。',
        equation: math`${total} - ${remaining} = ${missing}`,
      },
      explainFilledBox(math`${total} - ${missing} = ${remaining}`),
    ],
    slips: { invertedWrongOperation: total + remaining },
  };
}

function askMinuend(total: number, removed: number): Problem {
  const remaining = total - removed;
  return {
    form: 'minuend',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`□ - ${removed} = ${remaining}`,
    answer: createNumberAnswer(total),
    hint: {
      en: 'The box is how many there were at first. Put back what was taken away.',
      zh: '方框里是原来的总数。把去掉的放回来，一共是多少？',
    },
    steps: [
      {
        en: 'Add what is left and what was taken away.',
        zh: '把剩下的和去掉的合起来，就是原来的总数。',
        equation: math`${remaining} + ${removed} = ${total}`,
      },
      explainFilledBox(math`${total} - ${removed} = ${remaining}`),
    ],
    slips: { appliedShownOperation: Math.abs(remaining - removed) },
  };
}

export function generateMissingAddend(
  random: Random,
  { minTotal, maxTotal }: Params,
  { level }: GeneratorContext,
): Problem {
  const total = random.pickInteger(minTotal, maxTotal);
  const part = random.pickInteger(1, total - 1);
  if (random.pickBoolean()) {
    return askAddend(random, total, part);
  }
  return pickForLevel(
    random,
    level,
    [askSubtrahend],
    [askMinuend],
  )(total, part);
}
