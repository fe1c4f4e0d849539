import {
  addArticle,
  constructTriangleFromAngles,
  constructTriangleFromSides,
  createChoiceAnswer,
  createRange,
  joinAsList,
  joinSentences,
  math,
  pickForLevel,
  Random,
  text,
  toQuantity,
  UNITS,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type ShapeDiagram,
  type Step,
} from '../../../authoring';
import {
  ANGLE_KIND_NAMES,
  ANGLE_KINDS,
  classifyAngle,
  type AngleKind,
} from '../lines/angleKinds';
import { createUnletteredFigure, FIGURE_SIZES } from '../unletteredFigure';

interface Params {
  angleStep: number;
}

const SIDE_KINDS = [
  {
    name: { en: 'equilateral', zh: '等边三角形' },
    finding: { en: 'All three sides are equal.', zh: '三条边都相等。' },
  },
  {
    name: { en: 'isosceles, not equilateral', zh: '等腰但不等边的三角形' },
    finding: { en: 'Exactly two sides are equal.', zh: '只有两条边相等。' },
  },
  {
    name: { en: 'scalene', zh: '三边都不相等的三角形' },
    finding: { en: 'No two sides are equal.', zh: '任意两条边都不相等。' },
  },
];

const ANGLE_VERTICES = ['BAC', 'ABC', 'ACB'];
const LARGEST_ANGLE_HINT = {
  en: 'The largest of the three angles decides the name.',
  zh: '三个角中最大的那个角，决定了它是什么三角形。',
};

function getTriangleName(kind: AngleKind): Bilingual {
  const { en, zh } = ANGLE_KIND_NAMES[kind];
  return { en: `${en} triangle`, zh: `${zh}三角形` };
}

/** The largest angle comes first. */
function pickAngles(
  random: Random,
  kind: AngleKind,
  { angleStep }: Params,
): number[] {
  const largest = {
    acute: random.pickInteger(65, 80, angleStep),
    right: 90,
    obtuse: random.pickInteger(105, 120, angleStep),
  }[kind];
  const remainder = 180 - largest;
  const smallest = random.pickInteger(
    Math.max(25, remainder - largest),
    Math.floor(remainder / 2),
    angleStep,
  );
  return [largest, ...random.shuffleItems([smallest, remainder - smallest])];
}

function createAnglesFigure(angles: number[]): ShapeDiagram {
  return {
    type: 'shape',
    points: constructTriangleFromAngles(angles[1], angles[2]),
    polygons: [{ vertices: 'ABC' }],
    angles: ANGLE_VERTICES.map((vertices, index) => ({
      vertices,
      label: math`${angles[index]}°`,
      isRight: angles[index] === 90,
    })),
    size: [250, 130],
    description: { en: 'A triangle.', zh: '一个三角形。' },
  };
}

function explainLargestAngle(largest: number, diagram?: ShapeDiagram): Step[] {
  const kind = classifyAngle(largest);
  const name = getTriangleName(kind);
  const sign = { acute: '<', right: '=', obtuse: '>' }[kind];
  return [
    {
      en: text`The largest angle is ${math`${largest}°`}, which is ${addArticle(kind)} angle.`,
      zh: text`最大的角是${math`${largest}°`}，是${ANGLE_KIND_NAMES[kind].zh}。`,
      equation: kind === 'right' ? undefined : math`${largest}° ${sign} 90°`,
      diagram,
    },
    { en: `So it is ${addArticle(name.en)}.`, zh: `所以它是${name.zh}。` },
  ];
}

function createKindChoices(kind: AngleKind) {
  return {
    answer: createChoiceAnswer(
      getTriangleName(kind),
      ANGLE_KINDS.map(getTriangleName),
    ),
    slips: { judgedTriangleByAcuteAngles: getTriangleName('acute') },
  };
}

function askByAngles(random: Random, params: Params): Problem {
  const kind = random.pickOne(ANGLE_KINDS);
  const angles = pickAngles(random, kind, params);
  return {
    form: 'byAngles',
    prompt: {
      en: 'Name this triangle by its angles.',
      zh: '按角分，这是什么三角形？',
    },
    diagram: {
      ...createAnglesFigure(angles),
      rotation: random.pickOne([0, 0, 10, -10, 180]),
    },
    ...createKindChoices(kind),
    hint: LARGEST_ANGLE_HINT,
    steps: explainLargestAngle(angles[0]),
  };
}

function askFromTwoAngles(random: Random, params: Params): Problem {
  const kind = random.pickOne(ANGLE_KINDS);
  const angles = pickAngles(random, kind, params);
  const [largest, first, second] = angles.map(degrees => math`${degrees}°`);
  return {
    form: 'fromTwoAngles',
    prompt: {
      en: text`Two angles of a triangle are ${first} and ${second}. What kind of triangle is it?`,
      zh: text`一个三角形的两个角分别是${first}和${second}，它是什么三角形？`,
    },
    ...createKindChoices(kind),
    hint: {
      en: 'Find the third angle before you decide.',
      zh: '先求出第三个角，再判断。',
    },
    steps: [
      {
        en: text`The angles of a triangle add up to ${math`180°`}. Find the third.`,
        zh: text`三角形的内角和是${math`180°`}，先求第三个角。`,
        equation: math`180° - ${first} - ${second} = ${largest}`,
        diagram: createAnglesFigure(angles),
      },
      ...explainLargestAngle(angles[0]),
    ],
  };
}

function askPicture(random: Random): Problem {
  const kinds = random.shuffleItems(ANGLE_KINDS);
  const name = getTriangleName(kinds[0]);
  // Steps of 10° keep every other angle at least 15° from a right angle, so the eye can judge.
  const triangles = kinds.map(kind =>
    pickAngles(random, kind, { angleStep: 10 }),
  );
  const [correct, ...distractors] = triangles.map(angles => {
    const { A, B, C } = constructTriangleFromAngles(angles[1], angles[2]);
    const sizes = joinAsList(angles.map(degrees => math`${degrees}°`));
    return createUnletteredFigure({
      polygons: [{ outline: [A, B, C], color: 'sky' }],
      angles: angles[0] === 90 ? [{ vertices: [B, A, C], isRight: true }] : [],
      rotation: random.pickOne([0, 30, 150, 200]),
      size: [84, 76],
      description: {
        en: text`a triangle with angles ${sizes.en}`,
        zh: text`三个角分别是${sizes.zh}的三角形`,
      },
    });
  });
  return {
    form: 'picture',
    prompt: {
      en: `Which one is ${addArticle(name.en)}?`,
      zh: `下面哪个是${name.zh}？`,
    },
    answer: createChoiceAnswer(correct, distractors),
    hint: LARGEST_ANGLE_HINT,
    steps: explainLargestAngle(
      triangles[0][0],
      createAnglesFigure(triangles[0]),
    ),
    identity: `picture ${kinds[0]}`,
  };
}

function askBySides(random: Random): Problem {
  const distinctCount = random.pickInteger(1, 3);
  const lengths = random.pickMany(createRange(5, 9), distinctCount);
  const [ab, bc, ca] = random.shuffleItems(
    [0, 1, 2].map(index => lengths[index % distinctCount]),
  );
  const { name, finding } = SIDE_KINDS[distinctCount - 1];
  return {
    form: 'bySides',
    prompt: {
      en: 'Name this triangle by its sides.',
      zh: '按边分，这是什么三角形？',
    },
    diagram: {
      type: 'shape',
      points: constructTriangleFromSides(ab, bc, ca),
      polygons: [{ vertices: 'ABC' }],
      segments: Object.entries({ AB: ab, BC: bc, CA: ca }).map(
        ([ends, length]) => ({
          ends,
          label: toQuantity(length, UNITS.centimeter),
        }),
      ),
      rotation: random.pickOne([0, 0, 20, 180]),
      size: FIGURE_SIZES.question,
      description: { en: 'A triangle.', zh: '一个三角形。' },
    },
    answer: createChoiceAnswer(
      name,
      SIDE_KINDS.map(kind => kind.name),
    ),
    hint: {
      en: 'How many of the sides have the same length?',
      zh: '看一看有几条边一样长。',
    },
    steps: [
      joinSentences([
        {
          en: text`Compare the lengths ${ab}, ${bc} and ${ca}.`,
          zh: text`比较三条边的长度：${ab}、${bc}、${ca}。`,
        },
        finding,
      ]),
      { en: `So the triangle is ${name.en}.`, zh: `所以它是${name.zh}。` },
    ],
  };
}

export function generateClassifyTriangles(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askByAngles, askPicture, askBySides],
    [askFromTwoAngles, askFromTwoAngles],
  )(random, params);
}
