import { isNumeral } from '../../../math/expression';
import {
  algebra,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  math,
  text,
  toExpression,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';

interface Params {
  maxTotal: number;
}

interface Side {
  expression: Expression;
  value: number;
}

type Statement = readonly [left: Side, right: Side];

const HINT = {
  en: 'The equal sign means both sides are the same amount. Work out each side.',
  zh: '等号表示两边一样多。把两边分别算一算。',
};

function pickCalculation(
  random: Random,
  value: number,
  maxTotal: number,
): Side {
  const start = random.pickWhere(
    () => random.pickInteger(1, maxTotal),
    candidate => candidate !== value && Math.abs(candidate - value) < 10,
  );
  return { expression: algebra`${start} + ${value - start}`, value };
}

function pickStatement(
  random: Random,
  value: number,
  isTrue: boolean,
  maxTotal: number,
): Statement {
  const otherValue = isTrue ? value : value + random.pickSign();
  const calculation = pickCalculation(random, value, maxTotal);
  const other = random.pickBoolean()
    ? pickCalculation(random, otherValue, maxTotal)
    : { expression: toExpression(otherValue), value: otherValue };
  return random.pickBoolean(0.7) ? [calculation, other] : [other, calculation];
}

function writeStatement([left, right]: Statement): Expression {
  return math`${left.expression} = ${right.expression}`;
}

function explainStatement(statement: Statement): Step[] {
  const [left, right] = statement;
  const verdict =
    left.value === right.value
      ? {
          en: text`Both sides are ${left.value}, so this one is true.`,
          zh: text`两边都是${left.value}，所以这道算式是对的。`,
        }
      : {
          en: text`The sides are ${left.value} and ${right.value}, so this one is false.`,
          zh: text`左边是${left.value}，右边是${right.value}，所以这道算式是错的。`,
        };
  return [
    {
      en: 'Work out each side.',
      zh: '先算出等号两边各是多少。',
      equation: statement
        .filter(({ expression }) => !isNumeral(expression))
        .map(({ expression, value }) => math`${expression} = ${value}`),
    },
    {
      ...verdict,
      equation: math`${left.expression} ${left.value === right.value ? '=' : '≠'} ${right.expression}`,
    },
  ];
}

function askStatement(
  random: Random,
  { maxTotal }: Params,
  isTrue: boolean,
): Problem {
  const [target, ...others] = random
    .pickMany(createRange(3, maxTotal - 1), 4)
    .map((value, index) =>
      pickStatement(random, value, index === 0 ? isTrue : !isTrue, maxTotal),
    );
  return {
    form: isTrue ? 'whichIsTrue' : 'whichIsFalse',
    prompt: isTrue
      ? { en: 'Which one is true?', zh: '哪道算式是对的？' }
      : {
          en: 'Three are true. Which one is false?',
          zh: '有一道算式是错的，是哪一道？',
        },
    answer: createChoiceAnswer(
      writeStatement(target),
      others.map(writeStatement),
    ),
    hint: HINT,
    steps: explainStatement(target),
  };
}

function askBalancingNumber(random: Random, { maxTotal }: Params): Problem {
  const total = random.pickInteger(5, maxTotal);
  const [first, known] = random.pickMany(createRange(1, total - 1), 2);
  const second = total - first;
  return {
    form: 'makeTrue',
    prompt: {
      en: 'What number makes it true?',
      zh: '方框里填几，两边才相等？',
    },
    display: math`${first} + ${second} = □ + ${known}`,
    diagram: {
      type: 'balance',
      left: [{ label: first }, { label: second }],
      right: [{ label: math`?` }, { label: known }],
    },
    answer: createNumberAnswer(total - known),
    hint: {
      en: 'Work out the left side first. The right side must make the same amount.',
      zh: '先算出左边是多少，右边合起来也要是这么多。',
    },
    steps: [
      {
        en: 'Work out the left side.',
        zh: '先算左边。',
        equation: math`${first} + ${second} = ${total}`,
      },
      {
        en: text`The right side must make ${total} too. It already has ${known}.`,
        zh: text`右边合起来也要是${total}，已经有${known}了。`,
        equation: math`${total} - ${known} = ${total - known}`,
      },
    ],
    slips: {
      readEqualSignAsResult: total,
      appliedShownOperation: total + known,
    },
  };
}

export function generateTrueOrFalseEquations(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return random.pickBoolean(0.3)
    ? askBalancingNumber(random, params)
    : askStatement(random, params, level === 'easy' || random.pickBoolean());
}
