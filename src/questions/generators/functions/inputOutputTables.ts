import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  exact,
  math,
  pickForLevel,
  sortAscending,
  text,
  type Bilingual,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
  type Value,
} from '../../authoring';

interface Params {
  maxOperand: number;
  maxInput: number;
}

type Operator = '+' | '-' | '×' | '÷';

interface RuleTable {
  operator: Operator;
  operand: number;
  inputs: number[];
  outputs: number[];
}

const OPERATIONS: Record<Operator, Bilingual & { inverse: Operator }> = {
  '+': { en: 'Add', zh: '加', inverse: '-' },
  '-': { en: 'Subtract', zh: '减', inverse: '+' },
  '×': { en: 'Multiply by', zh: '乘', inverse: '÷' },
  '÷': { en: 'Divide by', zh: '除以', inverse: '×' },
};

const EXAMPLE_COUNT = 3;
/** Grade 3 multiplies and divides within 100. */
const MAX_TABLE_VALUE = 100;

const HINT = {
  en: 'How does each top number turn into the one below it? The same rule must work every time.',
  zh: '上面的数怎样变成下面的数？同一个规律要对每一列都成立。',
};

const MISSING_NUMBER_PROMPT = {
  en: 'Every column follows the same rule. What is the missing number?',
  zh: '每一列的规律都相同，问号处应该填几？',
};

function pickTable(
  random: Random,
  { maxOperand, maxInput }: Params,
): RuleTable {
  const operator = random.pickOne(['+', '-', '×', '×', '÷']);
  const operand = random.pickInteger(2, maxOperand);
  const toLarger = (value: number) =>
    operator === '+' || operator === '-' ? value + operand : value * operand;
  const smaller = random.pickWhere(
    () =>
      sortAscending(
        random.pickMany(createRange(2, maxInput), EXAMPLE_COUNT + 1),
      ),
    values => values.every(value => toLarger(value) <= MAX_TABLE_VALUE),
  );
  const larger = smaller.map(toLarger);
  const [inputs, outputs] =
    operator === '+' || operator === '×'
      ? [smaller, larger]
      : [larger, smaller];
  return { operator, operand, inputs, outputs };
}

function createTable(inputs: Value[], outputs: Value[]): Diagram {
  return {
    type: 'table',
    headers: 'column',
    rows: [
      [{ en: 'In', zh: '输入' }, ...inputs],
      [{ en: 'Out', zh: '输出' }, ...outputs],
    ],
  };
}

function hideLastValue(values: number[]): Value[] {
  return [...values.slice(0, EXAMPLE_COUNT), math`?`];
}

function describeRule(operator: Operator, operand: number): Sentence {
  return {
    en: text`${OPERATIONS[operator].en} ${operand}`,
    zh: text`${OPERATIONS[operator].zh}${operand}`,
  };
}

function explainRule({ operator, operand, inputs, outputs }: RuleTable): Step {
  const rule = describeRule(operator, operand);
  return {
    en: text`One rule fits the first three columns: ${rule.en}.`,
    zh: text`前三列的规律都是${rule.zh}。`,
    equation: inputs
      .slice(0, EXAMPLE_COUNT)
      .map(
        (input, index) =>
          math`${input} ${operator} ${operand} = ${outputs[index]}`,
      ),
  };
}

function askOutput(random: Random, params: Params): Problem {
  const table = pickTable(random, params);
  const { operator, operand, inputs, outputs } = table;
  const [input, output] = [inputs[EXAMPLE_COUNT], outputs[EXAMPLE_COUNT]];
  return {
    form: 'output',
    prompt: MISSING_NUMBER_PROMPT,
    diagram: createTable(inputs, hideLastValue(outputs)),
    answer: createNumberAnswer(output, { form: 'integer' }),
    hint: HINT,
    steps: [
      explainRule(table),
      {
        en: text`Use the same rule on ${input}.`,
        zh: text`对${input}用同样的规律。`,
        equation: math`${input} ${operator} ${operand} = ${output}`,
      },
    ],
    slips: { testedRuleOnOnePair: input + outputs[0] - inputs[0] },
  };
}

function askInput(random: Random, params: Params): Problem {
  const table = pickTable(random, params);
  const { operator, operand, inputs, outputs } = table;
  const [input, output] = [inputs[EXAMPLE_COUNT], outputs[EXAMPLE_COUNT]];
  return {
    form: 'input',
    prompt: MISSING_NUMBER_PROMPT,
    diagram: createTable(hideLastValue(inputs), outputs),
    answer: createNumberAnswer(input, { form: 'integer' }),
    hint: {
      en: 'Find the rule from top to bottom. Then undo it to go from bottom to top.',
      zh: '先找出从上到下的规律，再倒着从下往上算。',
    },
    steps: [
      explainRule(table),
      {
        en: text`Work backward from ${output} with the opposite operation.`,
        zh: text`已知输出是${output}，要倒过来算。`,
        equation: math`${output} ${OPERATIONS[operator].inverse} ${operand} = ${input}`,
      },
    ],
    slips: {
      appliedRuleInsteadOfUndoing: exact`${output} ${operator} ${operand}`,
    },
  };
}

function askRule(random: Random, params: Params): Problem {
  const table = pickTable(random, params);
  const { operator, operand, inputs, outputs } = table;
  const change = outputs[0] - inputs[0];
  const { inverse } = OPERATIONS[operator];
  return {
    form: 'rule',
    prompt: {
      en: 'Which rule turns every top number into the number below it?',
      zh: '按哪个规律，能把每个输入的数变成输出的数？',
    },
    diagram: createTable(inputs, outputs),
    answer: createChoiceAnswer(describeRule(operator, operand), [
      describeRule(inverse, operand),
      describeRule(operator, operand + 1),
      describeRule(inverse, operand + 1),
    ]),
    hint: HINT,
    steps: [
      explainRule(table),
      {
        en: 'It works for the last column too.',
        zh: '用最后一列检验，也成立。',
        equation: math`${inputs[EXAMPLE_COUNT]} ${operator} ${operand} = ${outputs[EXAMPLE_COUNT]}`,
      },
    ],
    slips: {
      testedRuleOnOnePair: describeRule(
        change > 0 ? '+' : '-',
        Math.abs(change),
      ),
    },
  };
}

export function generateInputOutputTables(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askOutput, askRule],
    [askInput],
  )(random, params);
}
