import {
  BOX,
  createBoxesAnswer,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  joinSentences,
  math,
  pickForLevel,
  text,
  toList,
  toSystem,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Value,
} from '../../authoring';
import {
  explainIsolating,
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';
import {
  createRayGraph,
  findNearestSolution,
  isStrict,
  pickInequality,
  reverseRay,
  writeRay,
  type Ray,
} from './inequalities';
import { addNegativeNote, NO_SOLUTION } from './prompts';

interface InequalitySystem {
  rays: Ray[];
  inequalities: LinearEquation[];
}

const HINT = {
  en: 'Solve each inequality on its own. Draw both on one number line and look for the overlap.',
  zh: '先分别解两个不等式，再把解集画在同一条数轴上，找公共部分。',
};

/** A lower bound and an upper bound with at least two integers between them. */
function pickBounds(random: Random): Ray[] {
  const boundary = random.pickInteger(-5, 2);
  return [
    { sign: random.pickOne(['>', '≥']), boundary },
    {
      sign: random.pickOne(['<', '≤']),
      boundary: boundary + random.pickInteger(3, 6),
    },
  ];
}

function pickSystem(
  random: Random,
  bounds: Ray[],
  isAdvanced: boolean,
): InequalitySystem {
  const rays = random.shuffleItems(bounds);
  return {
    rays,
    inequalities: rays.map((ray, index) =>
      pickInequality(random, ray, isAdvanced && index === 1),
    ),
  };
}

function writeSystem({ inequalities }: InequalitySystem): Expression {
  return toSystem(...inequalities.map(writeLinearEquation));
}

function writeInterval(
  [lower, upper]: Ray[],
  ends: Value[] = [lower.boundary, upper.boundary],
): Expression {
  return math`${ends[0]} ${reverseRay(lower).sign} x ${upper.sign} ${ends[1]}`;
}

function explainSystem(
  { rays, inequalities }: InequalitySystem,
  overlap?: Expression,
): Step[] {
  const conclusion = overlap
    ? {
        en: 'The solutions are where the two overlap.',
        zh: '两个解集的公共部分就是不等式组的解集。',
        equation: overlap,
      }
    : {
        en: 'The two do not overlap, so there is no solution.',
        zh: '两个解集没有公共部分，所以不等式组无解。',
      };
  return [
    ...inequalities.flatMap(inequality => {
      const [firstStep, ...otherSteps] = explainIsolating(inequality);
      const written = writeLinearEquation(inequality);
      const heading = {
        en: text`Solve ${written}.`,
        zh: text`解不等式${written}：`,
      };
      return [
        { ...firstStep, ...joinSentences([heading, firstStep]) },
        ...otherSteps,
      ];
    }),
    { ...conclusion, diagram: createRayGraph(rays, 2) },
  ];
}

function askInterval(random: Random, isAdvanced: boolean): Problem {
  const bounds = pickBounds(random);
  const system = pickSystem(random, bounds, isAdvanced);
  return {
    form: 'interval',
    prompt: addNegativeNote({
      en: 'Solve the system of inequalities.',
      zh: '解不等式组。',
    }),
    display: writeSystem(system),
    answer: createBoxesAnswer(
      bounds.map(({ boundary }) => boundary),
      { layout: writeInterval(bounds, [BOX, BOX]) },
    ),
    hint: HINT,
    steps: explainSystem(system, writeInterval(bounds)),
  };
}

function askIntegerCount(random: Random, isAdvanced: boolean): Problem {
  const bounds = pickBounds(random);
  const [lower, upper] = bounds;
  const system = pickSystem(random, bounds, isAdvanced);
  const integers = createRange(
    findNearestSolution(lower),
    findNearestSolution(upper),
  );
  const strictCount = bounds.filter(isStrict).length;
  return {
    form: 'countIntegers',
    prompt: {
      en: 'How many integers satisfy both inequalities?',
      zh: '这个不等式组有几个整数解？',
    },
    display: writeSystem(system),
    answer: createNumberAnswer(integers.length),
    hint: HINT,
    steps: [
      ...explainSystem(system, writeInterval(bounds)),
      {
        en: text`That range holds ${integers.length} integers.`,
        zh: text`这个范围内整数的个数是${integers.length}。`,
        equation: toList(integers),
      },
    ],
    slips: {
      misjudgedInequalityEndpoint:
        strictCount > 0 ? integers.length + strictCount : integers.length - 1,
    },
  };
}

function askSolutionSet(random: Random, isAdvanced: boolean): Problem {
  const bounds = pickBounds(random);
  const [lower, upper] = bounds;
  const [belowLower, aboveUpper] = bounds.map(reverseRay);
  const [outcome, ...others] = random.shuffleItems([
    { rays: bounds, overlap: writeInterval(bounds) },
    { rays: [lower, aboveUpper], overlap: writeRay(aboveUpper) },
    { rays: [belowLower, upper], overlap: writeRay(belowLower) },
    { rays: [belowLower, aboveUpper], overlap: undefined },
  ]);
  const system = pickSystem(random, outcome.rays, isAdvanced);
  return {
    form: 'chooseSolutionSet',
    prompt: {
      en: 'What is the solution of this system?',
      zh: '这个不等式组的解集是什么？',
    },
    display: writeSystem(system),
    answer: createChoiceAnswer(
      outcome.overlap ?? NO_SOLUTION,
      others.map(({ overlap }) => overlap ?? NO_SOLUTION),
    ),
    hint: HINT,
    steps: explainSystem(system, outcome.overlap),
  };
}

export function generateInequalitySystems(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askInterval, askIntegerCount],
    [askSolutionSet],
  );
  return askForm(random, level === 'full');
}
