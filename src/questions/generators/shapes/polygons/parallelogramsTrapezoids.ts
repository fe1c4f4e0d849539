import {
  createChoiceAnswer,
  math,
  namePoints,
  pickForLevel,
  Random,
  text,
  type GeneratorContext,
  type Problem,
  type ShapeDiagram,
  type Value,
} from '../../../authoring';
import { pickTiltedFigure } from '../flat/flatFigures';
import { FLAT_SHAPES } from '../flat/flatShapes';
import { toPoints } from '../flat/outlines';
import {
  askOppositeSide,
  QUADRILATERAL_DEFINITIONS,
} from './markedQuadrilateral';

const PARALLEL_HINT = {
  en: 'Look at each pair of opposite sides. Would they meet if they were longer?',
  zh: '看看每一组对边：延长以后会不会相交？',
};

/** Vertex names in the order upper left, lower left, lower right, upper right. */
function pickVertexNames(random: Random): string {
  return random.pickOne(['ABCD', 'BCDA', 'CDAB', 'DABC']);
}

function createFigure(
  random: Random,
  names: string,
  isTrapezoid: boolean,
): ShapeDiagram {
  const [upperLeft, lowerLeft, lowerRight, upperRight] = names;
  const [top, bottom] = [
    math`${upperLeft + upperRight}`,
    math`${lowerLeft + lowerRight}`,
  ];
  return {
    type: 'shape',
    points: namePoints(
      names,
      toPoints([2.5, 4, 0, 0, 9, 0, isTrapezoid ? 7.5 : 11.5, 4]),
    ),
    polygons: [{ vertices: names }],
    rotation: random.pickOne([0, 0, 20, -20, 180]),
    isMirrored: random.pickBoolean(),
    description: {
      en: text`A quadrilateral whose sides ${top} and ${bottom} stay the same distance apart.`,
      zh: text`一个四边形，${top}和${bottom}之间的距离处处相等。`,
    },
  };
}

function askPicture(random: Random): Problem {
  const [family, otherFamily] = random.pickMany(
    ['trapezoid', 'parallelogram'],
    2,
  );
  const kinds = {
    trapezoid: random.pickOne(['trapezoid', 'rightTrapezoid']),
    parallelogram: random.pickOne(['parallelogram', 'rhombus']),
  };
  const correct = pickTiltedFigure(random, kinds[family]);
  return {
    form: 'picture',
    prompt:
      family === 'trapezoid'
        ? {
            en: 'Which shape is a trapezoid with exactly one pair of parallel sides?',
            zh: '下面哪个图形是梯形（只有一组对边平行）？',
          }
        : {
            en: 'Which shape is a parallelogram?',
            zh: '下面哪个图形是平行四边形？',
          },
    answer: createChoiceAnswer(correct, [
      pickTiltedFigure(random, 'kite'),
      pickTiltedFigure(random, 'quadrilateral'),
    ]),
    hint: PARALLEL_HINT,
    steps: [
      QUADRILATERAL_DEFINITIONS[family],
      {
        en: 'Only this shape is like that.',
        zh: '只有这个图形符合。',
      },
    ],
    slips: {
      miscountedParallelPairs: pickTiltedFigure(random, kinds[otherFamily]),
    },
    identity: `picture ${kinds[family]}`,
  };
}

function askTrapezoidParts(random: Random): Problem {
  const names = pickVertexNames(random);
  const [left, bottom, right, top] = [...names].map(
    (name, index) => math`${name + names[(index + 1) % 4]}`,
  );
  const joinSides = (first: Value, second: Value) => ({
    en: text`${first} and ${second}`,
    zh: text`${first}和${second}`,
  });
  const [bases, legs] = [joinSides(top, bottom), joinSides(left, right)];
  const [part, otherPart] = random.shuffleItems([
    { en: 'bases', zh: '底', sides: bases },
    { en: 'legs', zh: '腰', sides: legs },
  ]);
  return {
    form: 'trapezoidParts',
    prompt: {
      en: `Which two sides are the ${part.en} of this trapezoid?`,
      zh: `哪两条边是这个梯形的${part.zh}？`,
    },
    diagram: {
      ...createFigure(random, names, true),
      rotation: random.pickOne([0, 90, 180, 30]),
    },
    answer: createChoiceAnswer(part.sides, [
      joinSides(left, bottom),
      joinSides(right, top),
    ]),
    hint: PARALLEL_HINT,
    steps: [
      {
        en: 'The parallel sides of a trapezoid are its bases. The other two are its legs.',
        zh: '梯形中互相平行的一组对边是底，不平行的一组对边是腰。',
      },
      {
        en: text`${bases.en} are parallel, so they are the bases. ${legs.en} are the legs.`,
        zh: text`${bases.zh}互相平行，是底；${legs.zh}是腰。`,
      },
    ],
    slips: { swappedBasesAndLegs: otherPart.sides },
  };
}

function askHeight(random: Random): Problem {
  const kind = random.pickOne(['trapezoid', 'parallelogram']);
  const { name } = FLAT_SHAPES[kind];
  const names = pickVertexNames(random);
  const [apex, lowerLeft, lowerRight, upperRight] = names;
  const [foot, obliqueFoot] = random.shuffleItems(['E', 'F']);
  const figure = createFigure(random, names, kind === 'trapezoid');
  const [height, base] = [
    math`${apex + foot}`,
    math`${lowerLeft + lowerRight}`,
  ];
  return {
    form: 'height',
    prompt: {
      en: text`The base of this ${name.en} is ${base}. Which segment is its height?`,
      zh: text`以${base}为底，哪条线段是这个${name.zh}的高？`,
    },
    diagram: {
      ...figure,
      points: { ...figure.points, [foot]: [2.5, 0], [obliqueFoot]: [6, 0] },
      segments: [foot, obliqueFoot].map(end => ({
        ends: apex + end,
        color: 'sky',
        isDashed: true,
      })),
      angles: [{ vertices: apex + foot + lowerRight, isRight: true }],
    },
    answer: createChoiceAnswer(height, [
      math`${apex + obliqueFoot}`,
      math`${apex + upperRight}`,
    ]),
    hint: {
      en: 'What angle does a height make with its base?',
      zh: '想一想：高和底相交成什么角？',
    },
    steps: [
      {
        en: 'A height runs from the opposite side to the base, at a right angle.',
        zh: '从对边上的一点向底画垂线，这点和垂足之间的线段就是高。',
      },
      {
        en: text`${height} is perpendicular to the base, so it is the height.`,
        zh: text`${height}和底互相垂直，所以它是高。`,
        equation: math`${height} ⊥ ${base}`,
      },
    ],
    slips: { usedSlantAsHeight: math`${apex + lowerLeft}` },
  };
}

function askParallelogramSide(random: Random): Problem {
  return askOppositeSide(random, 'parallelogram');
}

export function generateParallelogramsTrapezoids(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPicture, askParallelogramSide],
    [askTrapezoidParts, askHeight, askHeight],
  )(random);
}
