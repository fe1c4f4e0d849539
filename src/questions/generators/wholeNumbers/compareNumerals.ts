import {
  createChoiceAnswer,
  createRange,
  sortAscending,
  text,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { describeExtreme } from './comparisons';

interface Params {
  maxValue: number;
  optionCount: number;
}

function describeCountingOrder(isGreater: boolean): Sentence {
  return isGreater
    ? {
        en: 'Count from zero. The later you say a number, the greater it is.',
        zh: '从零开始数一数，越往后数到的数越大。',
      }
    : {
        en: 'Count from zero. The sooner you say a number, the smaller it is.',
        zh: '从零开始数一数，越先数到的数越小。',
      };
}

function explainOrder(
  values: readonly number[],
  target: number,
  maxValue: number,
): Step {
  return {
    en: 'Numbers get greater as you go to the right.',
    zh: '越往右，数越大。',
    diagram: {
      type: 'numberLine',
      minimum: 0,
      maximum: maxValue,
      marks: values.map(at => ({ at, color: at === target ? 'mint' : 'dim' })),
    },
  };
}

function askExtreme(
  random: Random,
  { maxValue, optionCount }: Params,
  isGreater: boolean,
): Problem {
  const values = sortAscending(
    random.pickMany(createRange(0, maxValue), optionCount),
  );
  const { target, opposite, conclusion, ...task } = describeExtreme(
    values,
    isGreater,
  );
  return {
    ...task,
    identity: `${task.form}:${values}`,
    hint: describeCountingOrder(isGreater),
    steps: [explainOrder(values, target, maxValue), conclusion],
    slips: { confusedGreaterAndLess: opposite },
  };
}

function askInequality(
  random: Random,
  { maxValue, optionCount }: Params,
  isGreater: boolean,
): Problem {
  const ascending = sortAscending(
    random.pickMany(createRange(0, maxValue), optionCount + 1),
  );
  const [target, reference, ...others] = isGreater
    ? ascending.reverse()
    : ascending;
  const word = isGreater
    ? { en: 'greater', zh: '大' }
    : { en: 'less', zh: '小' };
  return {
    form: isGreater ? 'greaterThan' : 'lessThan',
    prompt: {
      en: text`Which number is ${word.en} than ${reference}?`,
      zh: text`哪个数比${reference}${word.zh}？`,
    },
    answer: createChoiceAnswer(target, others),
    hint: describeCountingOrder(isGreater),
    steps: [
      explainOrder([reference, target], target, maxValue),
      {
        en: text`${target} comes ${isGreater ? 'after' : 'before'} ${reference}, so it is ${word.en}.`,
        zh: text`${target}在${reference}的${isGreater ? '右' : '左'}边，所以${target}比${reference}${word.zh}。`,
      },
    ],
    slips: { confusedGreaterAndLess: others[0] },
  };
}

export function generateCompareNumerals(
  random: Random,
  params: Params,
): Problem {
  return random.pickOne([askExtreme, askInequality])(
    random,
    params,
    random.pickBoolean(),
  );
}
