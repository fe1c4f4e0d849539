import {
  createNumberAnswer,
  createRational,
  exact,
  invertRational,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { extendFigure, markLength } from './figureMarks';
import { createFigurePrompt, createLengthQuestion } from './figureQuestions';
import type { LengthParams } from './params';
import {
  createRightTriangle,
  explainHypotenuse,
  explainLeg,
  pickShuffledTriple,
} from './rightTriangles';

type SideRole = 'opposite' | 'adjacent' | 'hypotenuse';

interface TrigRatio {
  name: string;
  numerator: SideRole;
  denominator: SideRole;
  definition: Sentence;
}

const RATIOS: TrigRatio[] = [
  {
    name: 'sin',
    numerator: 'opposite',
    denominator: 'hypotenuse',
    definition: {
      en: 'Sine is the opposite leg over the hypotenuse.',
      zh: '正弦是对边与斜边的比。',
    },
  },
  {
    name: 'cos',
    numerator: 'adjacent',
    denominator: 'hypotenuse',
    definition: {
      en: 'Cosine is the adjacent leg over the hypotenuse.',
      zh: '余弦是邻边与斜边的比。',
    },
  },
  {
    name: 'tan',
    numerator: 'opposite',
    denominator: 'adjacent',
    definition: {
      en: 'Tangent is the opposite leg over the adjacent leg.',
      zh: '正切是对边与邻边的比。',
    },
  },
];

const SWAPPED_ROLES: Record<SideRole, SideRole> = {
  opposite: 'adjacent',
  adjacent: 'opposite',
  hypotenuse: 'hypotenuse',
};

const HINT = {
  en: 'Start at the angle and name the sides: opposite, adjacent and hypotenuse.',
  zh: '先从这个角出发，分清它的对边、邻边和斜边。',
};

function pickTriangleRatio(random: Random, maxLength: number) {
  const [bc, ac, ab] = pickShuffledTriple(random, maxLength);
  const vertex = random.pickOne(['A', 'B']);
  const legs = [
    { name: 'BC', length: bc },
    { name: 'AC', length: ac },
  ];
  const [opposite, adjacent] = vertex === 'A' ? legs : [legs[1], legs[0]];
  const sides = { opposite, adjacent, hypotenuse: { name: 'AB', length: ab } };
  const ratio = random.pickOne(RATIOS);
  const [top, bottom] = [sides[ratio.numerator], sides[ratio.denominator]];
  const call = math`${ratio.name} ${vertex}`;
  return {
    sides,
    top,
    bottom,
    call,
    value: createRational(top.length, bottom.length),
    swappedValue: createRational(
      sides[SWAPPED_ROLES[ratio.numerator]].length,
      sides[SWAPPED_ROLES[ratio.denominator]].length,
    ),
    figure: createRightTriangle(random, bc, ac, []),
    definitionSteps: [
      {
        en: text`For ${math`∠${vertex}`}, the opposite leg is ${math`${opposite.name}`}, the adjacent leg is ${math`${adjacent.name}`} and the hypotenuse is ${math`AB`}.`,
        zh: text`${math`∠${vertex}`}的对边是${math`${opposite.name}`}，邻边是${math`${adjacent.name}`}，斜边是${math`AB`}。`,
      },
      {
        ...ratio.definition,
        equation: math`${call} = ${top.name}/${bottom.name}`,
      },
    ],
  };
}

type TriangleRatio = ReturnType<typeof pickTriangleRatio>;

function askRatio(
  {
    sides,
    top,
    bottom,
    call,
    value,
    swappedValue,
    figure,
    definitionSteps,
  }: TriangleRatio,
  hiddenSide?: string,
): Problem {
  const segments = Object.values(sides)
    .filter(({ name }) => name !== hiddenSide)
    .map(({ name, length }) => markLength(name, length));
  const isReduced = value.denominator === bottom.length;
  return {
    form: hiddenSide ? 'ratioFromTwoSides' : 'ratioFromThreeSides',
    ...createFigurePrompt(extendFigure(figure, { segments }), {
      en: text`Find ${call} as a fraction.`,
      zh: text`求${call}，结果用分数表示。`,
    }),
    answer: createNumberAnswer(value, { layout: math`${call} = □` }),
    hint: HINT,
    steps: [
      ...definitionSteps,
      {
        en: 'Substitute the lengths.',
        zh: '代入边长。',
        equation: isReduced
          ? math`${call} = ${value}`
          : math`${call} = ${top.length}/${bottom.length} = ${value}`,
      },
    ],
    slips: {
      swappedOppositeAndAdjacent: swappedValue,
      invertedTrigRatio: invertRational(value),
    },
  };
}

function askFromThreeSides(
  random: Random,
  { maxLength }: LengthParams,
): Problem {
  return askRatio(pickTriangleRatio(random, maxLength));
}

function askFromTwoSides(random: Random, { maxLength }: LengthParams): Problem {
  const triangle = pickTriangleRatio(random, maxLength);
  const { opposite, adjacent, hypotenuse } = triangle.sides;
  const hidden = random.pickOne([triangle.top, triangle.bottom]);
  const otherLeg = hidden === opposite ? adjacent : opposite;
  const sideSteps =
    hidden === hypotenuse
      ? explainHypotenuse('AB', opposite.length, adjacent.length)
      : explainLeg(hidden.name, hypotenuse.length, otherLeg.length);
  const problem = askRatio(triangle, hidden.name);
  return {
    ...problem,
    hint: {
      en: 'Find the third side with the Pythagorean theorem. Then pick the two sides that the ratio uses.',
      zh: '先用勾股定理求出第三边，再分清这个角的对边、邻边和斜边。',
    },
    steps: [...sideSteps, ...problem.steps],
  };
}

function askSideFromRatio(
  random: Random,
  { maxLength }: LengthParams,
): Problem {
  const { top, bottom, call, value, figure, definitionSteps } =
    random.pickWhere(
      () => pickTriangleRatio(random, maxLength),
      triangle => triangle.value.denominator !== triangle.bottom.length,
    );
  const labeled = {
    ...extendFigure(figure, {
      segments: [markLength(bottom.name, bottom.length)],
    }),
    description: {
      en: text`In ${math`△ABC`}, ${math`∠C = 90°`} and ${math`${call} = ${value}`}.`,
      zh: text`在${math`△ABC`}中，${math`∠C = 90°`}，${math`${call} = ${value}`}。`,
    },
  };
  return {
    form: 'sideFromRatio',
    ...createLengthQuestion(labeled, top.name, top.length),
    hint: HINT,
    steps: [
      ...definitionSteps,
      {
        en: text`Multiply ${math`${bottom.name}`} by the ratio.`,
        zh: text`用${math`${bottom.name}`}乘这个比值。`,
        equation: math`${top.name} = ${bottom.length} × ${value} = ${top.length}`,
      },
    ],
    slips: {
      invertedTrigRatio: exact`${bottom.length} ÷ ${value}`,
      readRatioTermAsLength: value.numerator,
    },
  };
}

export function generateTrigRatios(
  random: Random,
  params: LengthParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromThreeSides],
    [askFromTwoSides, askSideFromRatio],
  )(random, params);
}
