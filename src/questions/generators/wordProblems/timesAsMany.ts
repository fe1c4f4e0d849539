import {
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createEqualParts,
  createKnownAmount,
  createUnknownAmount,
  type Amount,
} from './barModels';
import {
  MULTIPLE_SITUATIONS,
  type MultipleSituation,
} from './multipleSituations';
import { defineCountUnit } from './story';

interface Params {
  maxFactor: number;
}

function createSplitModel(
  { names }: MultipleSituation,
  smaller: Amount,
  larger: Amount,
): Diagram {
  return {
    type: 'barModel',
    bars: [
      { name: names[0], parts: [smaller] },
      {
        name: names[1],
        parts: createEqualParts(larger.size / smaller.size, smaller.size),
        braces: [{ label: larger.label, isBelow: true }],
      },
    ],
  };
}

function askMultiple(
  situation: MultipleSituation,
  smaller: number,
  multiple: number,
): Problem {
  const larger = smaller * multiple;
  return {
    form: 'multiple',
    prompt: situation.describeMultiple(smaller, larger),
    diagram: {
      type: 'barModel',
      bars: [smaller, larger].map((size, index) => ({
        name: situation.names[index],
        parts: [createKnownAmount(size)],
      })),
    },
    answer: createNumberAnswer(multiple, {
      unit: defineCountUnit('time', '倍'),
      form: 'integer',
    }),
    hint: {
      en: 'How many copies of the short bar fit into the long bar?',
      zh: '把短的看作一份，长的里面有这样的几份？',
    },
    steps: [
      {
        en: text`Split ${larger} into groups of ${smaller}.`,
        zh: text`把${smaller}看作一份，看${larger}里面有几个${smaller}。`,
        diagram: createSplitModel(
          situation,
          createKnownAmount(smaller),
          createKnownAmount(larger),
        ),
      },
      {
        en: 'Divide to count the groups.',
        zh: '求一个数是另一个数的几倍，用除法。',
        equation: math`${larger} ÷ ${smaller} = ${multiple}`,
      },
    ],
    slips: { confusedTimesWithMore: larger - smaller },
  };
}

function askLarger(
  situation: MultipleSituation,
  smaller: number,
  multiple: number,
): Problem {
  const larger = smaller * multiple;
  return {
    form: 'larger',
    prompt: situation.describeLarger(smaller, multiple),
    diagram: createSplitModel(
      situation,
      createKnownAmount(smaller),
      createUnknownAmount(larger),
    ),
    answer: createNumberAnswer(larger, { unit: situation.unit }),
    hint: {
      en: 'Each part of the long bar is the same as the short bar.',
      zh: '长的那条里，每一份都和短的同样多。',
    },
    steps: [
      {
        en: text`The larger amount is ${multiple} groups of ${smaller}.`,
        zh: text`${smaller}的${multiple}倍，就是${multiple}个${smaller}。`,
      },
      {
        en: 'Multiply to find it.',
        zh: '求一个数的几倍是多少，用乘法。',
        equation: math`${smaller} × ${multiple} = ${larger}`,
      },
    ],
    slips: { confusedTimesWithMore: smaller + multiple },
  };
}

function askSmaller(
  situation: MultipleSituation,
  smaller: number,
  multiple: number,
): Problem {
  const larger = smaller * multiple;
  return {
    form: 'smaller',
    prompt: situation.describeSmaller(larger, multiple),
    diagram: createSplitModel(
      situation,
      createUnknownAmount(smaller),
      createKnownAmount(larger),
    ),
    answer: createNumberAnswer(smaller, {
      unit: situation.unit,
      form: 'integer',
    }),
    hint: {
      en: 'You know the long bar. The short bar is one of its equal parts.',
      zh: '已知的是长的那条，短的是其中的一份。',
    },
    steps: [
      {
        en: text`${larger} is made of ${multiple} copies of the smaller amount.`,
        zh: text`把要求的数看作一份，${larger}就是这样的${multiple}份。`,
      },
      {
        en: 'Divide to find one of them.',
        zh: '求一份是多少，用除法。',
        equation: math`${larger} ÷ ${multiple} = ${smaller}`,
      },
    ],
    slips: {
      multipliedTheWholeAmount: larger * multiple,
      confusedTimesWithMore: larger - multiple,
    },
  };
}

export function generateTimesAsMany(
  random: Random,
  { maxFactor }: Params,
  { level }: GeneratorContext,
): Problem {
  const [smaller, multiple] = [
    random.pickInteger(3, maxFactor),
    random.pickInteger(2, maxFactor),
  ];
  const askForm = pickForLevel(
    random,
    level,
    [askMultiple, askLarger],
    [askSmaller],
  );
  const problem = askForm(
    random.pickOne(MULTIPLE_SITUATIONS),
    smaller,
    multiple,
  );
  return { ...problem, identity: `${problem.form}:${smaller}:${multiple}` };
}
