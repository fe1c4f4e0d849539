import {
  capitalizeText,
  createChoiceAnswer,
  math,
  pickForLevel,
  text,
  toQuantity,
  toSymbol,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  createRayGraph,
  createRayOptions,
  explainEndpoint,
  findNearestSolution,
  getDirection,
  INEQUALITY_SIGNS,
  isStrict,
  writeRay,
  type Ray,
} from './inequalities';

interface Params {
  minBoundary: number;
  maxBoundary: number;
}

const DEGREE = { one: 'degree', other: 'degrees', zh: '摄氏度' };

const PHRASES = {
  '<': { en: 'below', zh: '低于' },
  '≤': { en: 'at most', zh: '不高于' },
  '>': { en: 'above', zh: '高于' },
  '≥': { en: 'at least', zh: '不低于' },
};

const GRAPH_HINT = {
  en: 'Greater numbers lie to the right. A solid dot includes its number, and an open dot leaves it out.',
  zh: '大于向右，小于向左；实心圆点包括这个数，空心圆圈不包括。',
};

function describeDirection(ray: Ray): Record<'side' | 'comparison', Bilingual> {
  return getDirection(ray) > 0
    ? {
        side: { en: 'right', zh: '右' },
        comparison: { en: 'greater', zh: '大' },
      }
    : { side: { en: 'left', zh: '左' }, comparison: { en: 'less', zh: '小' } };
}

function explainDrawingGraph(ray: Ray): Step[] {
  const { side, comparison } = describeDirection(ray);
  return [
    {
      en: text`Numbers ${comparison.en} than ${ray.boundary} lie to its ${side.en}.`,
      zh: text`比${ray.boundary}${comparison.zh}的数在它的${side.zh}边。`,
    },
    {
      ...explainEndpoint(ray),
      equation: writeRay(ray),
      diagram: createRayGraph([ray]),
    },
  ];
}

function explainReadingGraph(ray: Ray): Step[] {
  const { side, comparison } = describeDirection(ray);
  const endpoint = isStrict(ray)
    ? {
        en: text`The dot is open, so ${ray.boundary} itself is left out.`,
        zh: text`${ray.boundary}处是空心圆圈，解集不包括这个数。`,
      }
    : {
        en: text`The dot is solid, so ${ray.boundary} itself is included.`,
        zh: text`${ray.boundary}处是实心圆点，解集包括这个数。`,
      };
  return [
    {
      en: text`The ray goes ${side.en}, over the numbers ${comparison.en} than ${ray.boundary}.`,
      zh: text`线向${side.zh}画，表示比${ray.boundary}${comparison.zh}的数。`,
    },
    { ...endpoint, equation: writeRay(ray) },
  ];
}

function askInequality(ray: Ray): Problem {
  return {
    form: 'readGraph',
    prompt: {
      en: 'Which inequality does the number line show?',
      zh: '数轴上表示的是哪个不等式的解集？',
    },
    diagram: createRayGraph([ray]),
    ...createRayOptions(ray, writeRay),
    hint: GRAPH_HINT,
    steps: explainReadingGraph(ray),
  };
}

function askGraph(ray: Ray): Problem {
  return {
    form: 'chooseGraph',
    prompt: {
      en: 'Which number line shows this inequality?',
      zh: '这个不等式的解集在数轴上怎样表示？',
    },
    display: writeRay(ray),
    ...createRayOptions(ray, variant => createRayGraph([variant], 2)),
    hint: GRAPH_HINT,
    steps: explainDrawingGraph(ray),
  };
}

function askFromWords(ray: Ray): Problem {
  const phrase = PHRASES[ray.sign];
  const limit = toQuantity(ray.boundary, DEGREE);
  return {
    form: 'fromWords',
    prompt: {
      en: text`The temperature is ${math`x`} degrees Celsius. It is ${phrase.en} ${limit}. Which inequality says this?`,
      zh: text`现在的气温是${math`x`}摄氏度，${phrase.zh}${limit}。用不等式怎样表示？`,
    },
    ...createRayOptions(ray, writeRay),
    hint: {
      en: 'Could it be warmer than that number, or colder? Could it be exactly that number?',
      zh: '气温可以比这个数高，还是比它低？能不能正好等于它？',
    },
    steps: [
      {
        en: text`“${capitalizeText(phrase.en)}” is written with the sign ${toSymbol(ray.sign)}.`,
        zh: text`“${phrase.zh}”用符号“${toSymbol(ray.sign)}”表示。`,
      },
      explainDrawingGraph(ray)[1],
    ],
  };
}

function askSolution(ray: Ray, random: Random): Problem {
  const direction = getDirection(ray);
  const nearest = findNearestSolution(ray);
  const solution = nearest + direction * random.pickOne([0, 0, 1, 3]);
  const nonSolutions = [1, 2, 4].map(
    distance => nearest - direction * distance,
  );
  return {
    form: 'chooseSolution',
    prompt: {
      en: 'Which number makes this inequality true?',
      zh: '哪个数能使这个不等式成立？',
    },
    display: writeRay(ray),
    answer: createChoiceAnswer(solution, nonSolutions),
    hint: {
      en: 'Put each number in place of the letter, and read the statement.',
      zh: '把每个数分别代入，看不等式是否成立。',
    },
    steps: [
      ...explainDrawingGraph(ray),
      {
        en: text`Of the options, only ${solution} is in that part.`,
        zh: text`这几个数中，只有${solution}在这个范围内。`,
        equation: math`${solution} ${ray.sign} ${ray.boundary}`,
      },
    ],
    slips: {
      misjudgedInequalityEndpoint: isStrict(ray) ? ray.boundary : undefined,
      reversedInequalityDirection: nonSolutions[1],
    },
  };
}

export function generateGraphInequalities(
  random: Random,
  { minBoundary, maxBoundary }: Params,
  { level }: GeneratorContext,
): Problem {
  const ray = {
    sign: random.pickOne(INEQUALITY_SIGNS),
    boundary: random.pickInteger(minBoundary, maxBoundary),
  };
  return pickForLevel(
    random,
    level,
    [askInequality, askSolution],
    [askGraph, askFromWords],
  )(ray, random);
}
