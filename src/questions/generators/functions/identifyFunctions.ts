import {
  createChoiceAnswer,
  createRange,
  math,
  pickForLevel,
  sortAscending,
  text,
  toCoordinates,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createValueTable } from './graphs';

interface Params {
  minValue: number;
}

type Sketch = Extract<Diagram, { type: 'graphSketch' }>;

const MAX_VALUE = 9;

const FUNCTION_CURVES: Sketch['curve'][] = [
  { kind: 'line', slopeSign: 1, interceptSign: -1 },
  { kind: 'line', slopeSign: -1, interceptSign: 1 },
  { kind: 'parabola', opening: 'up' },
  { kind: 'parabola', opening: 'down' },
  { kind: 'vShape', opening: 'up' },
  { kind: 'vShape', opening: 'down' },
];

const OTHER_CURVES: Sketch['curve'][] = [
  { kind: 'circle' },
  { kind: 'parabola', opening: 'left' },
  { kind: 'parabola', opening: 'right' },
  { kind: 'vShape', opening: 'left' },
  { kind: 'vShape', opening: 'right' },
];

const GRAPH_HINT = {
  en: 'Slide a vertical line across each graph, and count where they meet.',
  zh: '想象一条竖直的线从左向右移动，数一数它与图象有几个交点。',
};

function toSketch(curve: Sketch['curve']): Sketch {
  return { type: 'graphSketch', curve };
}

function explainDefinition(): Step {
  return {
    en: text`In a function, each value of ${math`x`} has exactly one value of ${math`y`}.`,
    zh: text`对于${math`x`}的每一个确定的值，${math`y`}都有唯一确定的值与其对应，${math`y`}才是${math`x`}的函数。`,
  };
}

function askFunctionGraph(random: Random): Problem {
  const correct = toSketch(random.pickOne(FUNCTION_CURVES));
  const others = random.pickMany(OTHER_CURVES, 3).map(toSketch);
  return {
    form: 'functionGraph',
    prompt: {
      en: text`Which graph shows ${math`y`} as a function of ${math`x`}?`,
      zh: text`哪个图象表示${math`y`}是${math`x`}的函数？`,
    },
    answer: createChoiceAnswer(correct, others),
    hint: GRAPH_HINT,
    steps: [
      explainDefinition(),
      {
        en: 'Only this graph never meets a vertical line twice.',
        zh: '只有这个图象与任何一条竖直的线都不会有两个交点。',
        diagram: { ...correct, hasVerticalLine: true },
      },
    ],
    slips: { allowedTwoOutputs: others[0] },
  };
}

function askNonFunctionGraph(random: Random): Problem {
  const correct = toSketch(random.pickOne(OTHER_CURVES));
  const others = random.pickMany(FUNCTION_CURVES, 3).map(toSketch);
  return {
    form: 'nonFunctionGraph',
    prompt: {
      en: text`In which graph is ${math`y`} not a function of ${math`x`}?`,
      zh: text`哪个图象中，${math`y`}不是${math`x`}的函数？`,
    },
    answer: createChoiceAnswer(correct, others),
    hint: GRAPH_HINT,
    steps: [
      explainDefinition(),
      {
        en: text`A vertical line can meet this graph twice, so one ${math`x`} has two values of ${math`y`}.`,
        zh: text`竖直的线与这个图象可以有两个交点，即一个${math`x`}对应两个${math`y`}。`,
        diagram: { ...correct, hasVerticalLine: true },
      },
    ],
    slips: {
      rejectedRepeatedOutput: others.find(({ curve }) => curve.kind !== 'line'),
    },
  };
}

function askConflictingPair(random: Random, { minValue }: Params): Problem {
  const values = createRange(minValue, MAX_VALUE);
  const [firstX, secondX, thirdX, ...tableInputs] = random.pickMany(values, 7);
  const [firstY, secondY, ...yValues] = random.pickMany(values, 6);
  const xValues = sortAscending(tableInputs);
  const index = random.pickInteger(0, xValues.length - 1);
  const conflict = toCoordinates([xValues[index], firstY]);
  return {
    form: 'conflictingPair',
    prompt: {
      en: text`Here ${math`y`} is a function of ${math`x`}. Adding which pair ${math`(x, y)`} would stop it from being one?`,
      zh: text`表中${math`y`}是${math`x`}的函数。再添上哪一对${math`(x, y)`}，${math`y`}就不是${math`x`}的函数了？`,
    },
    diagram: createValueTable(xValues, yValues),
    answer: createChoiceAnswer(conflict, [
      toCoordinates([secondX, firstY]),
      toCoordinates([thirdX, secondY]),
    ]),
    hint: {
      en: 'Outputs may repeat. Look for an input that would get two different outputs.',
      zh: '函数值可以重复。找一找哪个自变量的值会对应两个不同的值。',
    },
    steps: [
      explainDefinition(),
      {
        en: text`With ${conflict}, the input ${xValues[index]} would give both ${yValues[index]} and ${firstY}.`,
        zh: text`添上${conflict}后，${math`x = ${xValues[index]}`}就同时对应${yValues[index]}和${firstY}。`,
      },
    ],
    slips: {
      rejectedRepeatedOutput: toCoordinates([firstX, random.pickOne(yValues)]),
    },
  };
}

function askNonFunctionEquation(random: Random): Problem {
  const constant = random.pickInteger(1, MAX_VALUE);
  const y = random.pickInteger(2, 4);
  const { equation, x } = random.pickOne([
    { equation: math`y^2 = x + ${constant}`, x: y * y - constant },
    { equation: math`abs(y) = x + ${constant}`, x: y - constant },
  ]);
  return {
    form: 'nonFunctionEquation',
    prompt: {
      en: text`In which equation is ${math`y`} not a function of ${math`x`}?`,
      zh: text`哪个关系式中，${math`y`}不是${math`x`}的函数？`,
    },
    answer: createChoiceAnswer(equation, [
      math`y = abs(x) + ${constant}`,
      math`x + y = ${constant}`,
    ]),
    hint: {
      en: text`Choose a value of ${math`x`} and solve for ${math`y`}. Could there be two answers?`,
      zh: text`给${math`x`}取一个值，求${math`y`}。会不会得到两个结果？`,
    },
    steps: [
      explainDefinition(),
      {
        en: text`Substituting ${math`x = ${x}`} into ${equation} gives two values of ${math`y`}.`,
        zh: text`在${equation}中，当${math`x = ${x}`}时，${math`y`}有两个值。`,
        equation: math`y = ±${y}`,
      },
    ],
    slips: { rejectedRepeatedOutput: math`y = x^2 + ${constant}` },
  };
}

export function generateIdentifyFunctions(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFunctionGraph, askConflictingPair],
    [askNonFunctionGraph, askNonFunctionEquation],
  )(random, params);
}
