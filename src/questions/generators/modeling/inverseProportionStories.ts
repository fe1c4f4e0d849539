import { getChineseUnitName } from '../../../wording/units';
import {
  createNumberAnswer,
  createRational,
  joinSentences,
  math,
  text,
  toCoordinates,
  toQuantity,
  type Diagram,
  type Expression,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import {
  INVERSE_SITUATIONS,
  type InverseSituation,
} from './inverseProportionSituations';

/** Two points on the graph of y = `product` / x. */
interface Variation {
  situation: InverseSituation;
  product: number;
  known: Point;
  target: Point;
}

const HINT = {
  en: 'The product of the two quantities stays the same. Find that product first.',
  zh: '两个量的乘积是定值，先用已知的一组数求出它。',
};

function listVariables({ letters }: InverseSituation): Expression[] {
  return letters.map(letter => math`${letter}`);
}

function createSketch(
  { situation: { letters }, product }: Variation,
  point: Point,
): Diagram {
  const [input, output] = point;
  const label = toCoordinates(point);
  return {
    type: 'coordPlane',
    isSketch: true,
    xAxis: {
      minimum: 0,
      maximum: 3 * input,
      step: input / 5,
      title: math`${letters[0]}`,
    },
    yAxis: {
      minimum: 0,
      maximum: 2.5 * output,
      step: output / 2,
      title: math`${letters[1]}`,
    },
    curves: [{ kind: 'hyperbola', k: product }],
    points: [{ at: point, label }],
    description: {
      en: text`One branch of a hyperbola passes through ${label}.`,
      zh: text`双曲线的一支经过点${label}。`,
    },
  };
}

function createPrompt(
  { situation, known: [input, output] }: Variation,
  question: Sentence,
): Sentence {
  return joinSentences([
    situation.describeStory(
      toQuantity(input, situation.inputUnit),
      toQuantity(output, situation.outputUnit),
    ),
    question,
  ]);
}

function explainFormula({
  situation,
  product,
  known: [input, output],
}: Variation): Step[] {
  const [inputName, outputName] = situation.names;
  const [inputLetter, outputLetter] = listVariables(situation);
  return [
    {
      en: 'The two quantities vary inversely, so their product is constant.',
      zh: '两个量成反比例，它们的乘积是定值。',
      equation: math`${input} × ${output} = ${product}`,
    },
    {
      en: text`Divide that product by the ${inputName.en} ${inputLetter} to get the ${outputName.en} ${outputLetter}.`,
      zh: text`用这个定值除以${inputName.zh}${inputLetter}，就得到${outputName.zh}${outputLetter}。`,
      equation: math`${outputLetter} = ${product}/${inputLetter}`,
    },
  ];
}

function askOutputValue(variation: Variation): Problem {
  const {
    situation,
    product,
    known,
    target: [input, output],
  } = variation;
  return {
    form: 'findValue',
    prompt: createPrompt(
      variation,
      situation.askOutput(toQuantity(input, situation.inputUnit)),
    ),
    diagram: createSketch(variation, known),
    answer: createNumberAnswer(output, { unit: situation.outputUnit }),
    hint: HINT,
    steps: [
      ...explainFormula(variation),
      {
        en: text`Substitute ${math`${situation.letters[0]} = ${input}`}.`,
        zh: text`把${math`${situation.letters[0]} = ${input}`}代入。`,
        equation: math`${situation.letters[1]} = ${product} ÷ ${input} = ${output}`,
      },
    ],
    slips: {
      swappedDirectAndInverse: createRational(known[1] * input, known[0]),
      answeredForOtherUnknown: product,
    },
  };
}

function askFormula(variation: Variation): Problem {
  const { situation, product, known } = variation;
  const [inputName, outputName] = situation.names;
  const [inputLetter, outputLetter] = listVariables(situation);
  return {
    form: 'findFormula',
    prompt: createPrompt(variation, {
      en: text`In these units, write the ${outputName.en} ${outputLetter} in terms of the ${inputName.en} ${inputLetter}.`,
      zh: text`写出${outputName.zh}${outputLetter}（${getChineseUnitName(situation.outputUnit)}）关于${inputName.zh}${inputLetter}（${getChineseUnitName(situation.inputUnit)}）的函数解析式。`,
    }),
    diagram: createSketch(variation, known),
    answer: createNumberAnswer(product, {
      layout: math`${outputLetter} = □/${inputLetter}`,
    }),
    hint: HINT,
    steps: explainFormula(variation),
    slips: {
      swappedDirectAndInverse: createRational(known[1], known[0]),
    },
  };
}

function askInputLimit(variation: Variation): Problem {
  const {
    situation,
    product,
    known,
    target: [input, output],
  } = variation;
  const [inputLetter, outputLetter] = listVariables(situation);
  return {
    form: 'findLeastInput',
    prompt: createPrompt(
      variation,
      situation.askLeastInput(toQuantity(output, situation.outputUnit)),
    ),
    answer: createNumberAnswer(input, { unit: situation.inputUnit }),
    hint: HINT,
    steps: [
      ...explainFormula(variation),
      {
        en: text`Find ${inputLetter} when ${math`${outputLetter} = ${output}`}.`,
        zh: text`求出${math`${outputLetter} = ${output}`}时${inputLetter}的值。`,
        equation: math`${inputLetter} = ${product} ÷ ${output} = ${input}`,
      },
      {
        en: text`${outputLetter} falls as ${inputLetter} grows, so ${inputLetter} must be at least ${input}.`,
        zh: text`${outputLetter}随${inputLetter}的增大而减小，所以${inputLetter}至少是${input}。`,
        diagram: createSketch(variation, variation.target),
      },
    ],
    slips: {
      swappedDirectAndInverse: createRational(known[0] * output, known[1]),
      answeredForOtherUnknown: product,
    },
  };
}

export function generateInverseProportionStories(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  const situation = random.pickOne(INVERSE_SITUATIONS);
  const product = random.pickOne(situation.products);
  const inputs = situation.inputs.filter(
    input => product % input === 0 && input < product,
  );
  const [known, target] = random
    .pickMany(inputs, 2)
    .map<Point>(input => [input, product / input]);
  const askForm = random.pickOne(
    level === 'easy'
      ? [askOutputValue, askFormula]
      : [
          askOutputValue,
          askOutputValue,
          askFormula,
          askInputLimit,
          askInputLimit,
        ],
  );
  return askForm({ situation, product, known, target });
}
