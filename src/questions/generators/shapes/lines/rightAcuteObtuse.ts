import {
  addArticle,
  createChoiceAnswer,
  createNumberAnswer,
  defineNoun,
  joinSentences,
  movePoint,
  pickForLevel,
  Random,
  text,
  toQuantity,
  type GeneratorContext,
  type Point,
  type Problem,
  type ShapeDiagram,
  type Step,
} from '../../../authoring';
import { constructOutline, type FlatKind } from '../flat/outlines';
import {
  createUnletteredFigure,
  FIGURE_SIZES,
  listCorners,
  listPathSegments,
  type FigureParts,
  type FigureSegment,
  type FigureSize,
} from '../unletteredFigure';
import {
  ANGLE_KIND_NAMES,
  ANGLE_KINDS,
  classifyAngle,
  type AngleKind,
} from './angleKinds';

interface Params {
  /** The least difference from a right angle, in degrees. */
  minDeviation: number;
  rotations: number[];
}

/** These also describe figures, so they name no kind of angle. */
const COMPARISONS = {
  acute: { en: 'is narrower than a square corner', zh: '比三角尺上最大的角小' },
  right: { en: 'fits a square corner exactly', zh: '和三角尺上最大的角一样大' },
  obtuse: { en: 'is wider than a square corner', zh: '比三角尺上最大的角大' },
};

const RIGHT_ANGLE_COMPARISONS_ZH = {
  acute: '比直角小',
  right: '和三角尺上的直角一样大',
  obtuse: '比直角大',
};

/** The kind of each corner, in the order of the outline's vertices. */
const SHAPE_CORNERS: readonly { kind: FlatKind; corners: AngleKind[] }[] = [
  { kind: 'rectangle', corners: ['right', 'right', 'right', 'right'] },
  { kind: 'triangle', corners: ['acute', 'acute', 'acute'] },
  { kind: 'rightTriangle', corners: ['right', 'acute', 'acute'] },
  { kind: 'scaleneTriangle', corners: ['obtuse', 'acute', 'acute'] },
  { kind: 'rightTrapezoid', corners: ['right', 'acute', 'obtuse', 'right'] },
  { kind: 'parallelogram', corners: ['acute', 'obtuse', 'acute', 'obtuse'] },
  { kind: 'trapezoid', corners: ['acute', 'acute', 'obtuse', 'obtuse'] },
  { kind: 'house', corners: ['right', 'right', 'obtuse', 'acute', 'obtuse'] },
];

const CORNER_HINT = {
  en: 'Compare with the corner of a sheet of paper, which is a right angle.',
  zh: '用三角尺上的直角比一比。',
};

const DEFINITIONS = {
  en: 'A right angle is a square corner. An acute angle is narrower, and an obtuse angle is wider.',
  zh: '三角尺上最大的角是直角。锐角比直角小，钝角比直角大。',
};

function getOppositeKind(kind: AngleKind): AngleKind {
  return ANGLE_KINDS[2 - ANGLE_KINDS.indexOf(kind)];
}

function pickDegrees(
  random: Random,
  kind: AngleKind,
  { minDeviation }: Params,
): number {
  return (
    90 +
    (ANGLE_KINDS.indexOf(kind) - 1) * random.pickInteger(minDeviation, 60, 5)
  );
}

function createAngleFigure(
  degrees: number,
  rotation: number,
  size: FigureSize,
  hasGuide = false,
): ShapeDiagram {
  const vertices: Point[] = [[1, 0], [0, 0], movePoint([0, 0], degrees, 1)];
  const comparison = COMPARISONS[classifyAngle(degrees)];
  const guide: FigureSegment = {
    ends: [
      [0, 0],
      [0, 1],
    ],
    color: 'yellow',
    weight: 'thin',
    isDashed: true,
  };
  return createUnletteredFigure({
    segments: [
      ...listPathSegments(vertices),
      ...(hasGuide && degrees !== 90 ? [guide] : []),
    ],
    angles: [{ vertices, isRight: degrees === 90 }],
    rotation,
    size,
    description: {
      en: `an angle that ${comparison.en}`,
      zh: `一个角，${comparison.zh}`,
    },
  });
}

function explainKind(degrees: number, rotation: number): Step[] {
  const kind = classifyAngle(degrees);
  const name = ANGLE_KIND_NAMES[kind];
  return [
    DEFINITIONS,
    {
      en: `This angle ${COMPARISONS[kind].en}, so it is ${addArticle(name.en)} angle.`,
      zh: `这个角${RIGHT_ANGLE_COMPARISONS_ZH[kind]}，所以是${name.zh}。`,
      diagram: createAngleFigure(degrees, rotation, FIGURE_SIZES.compact, true),
    },
  ];
}

function createNamingProblem(degrees: number, rotation: number) {
  const kind = classifyAngle(degrees);
  return {
    answer: createChoiceAnswer(
      ANGLE_KIND_NAMES[kind],
      Object.values(ANGLE_KIND_NAMES),
    ),
    hint: CORNER_HINT,
    steps: explainKind(degrees, rotation),
    slips: { swappedAcuteAndObtuse: ANGLE_KIND_NAMES[getOppositeKind(kind)] },
  };
}

function askKind(random: Random, params: Params): Problem {
  const degrees = pickDegrees(random, random.pickOne(ANGLE_KINDS), params);
  const rotation = random.pickOne(params.rotations);
  return {
    form: 'kind',
    prompt: { en: 'What kind of angle is this?', zh: '这是一个什么角？' },
    diagram: createAngleFigure(degrees, rotation, FIGURE_SIZES.question),
    ...createNamingProblem(degrees, rotation),
  };
}

function askPicture(random: Random, params: Params): Problem {
  const [kind, ...otherKinds] = random.shuffleItems(ANGLE_KINDS);
  const name = ANGLE_KIND_NAMES[kind];
  const degrees = pickDegrees(random, kind, params);
  const rotation = random.pickOne(params.rotations);
  const distractors = otherKinds.map(other =>
    createAngleFigure(
      pickDegrees(random, other, params),
      random.pickOne(params.rotations),
      [84, 72],
    ),
  );
  return {
    form: 'picture',
    prompt: {
      en: `Which one is ${addArticle(name.en)} angle?`,
      zh: `下面哪个角是${name.zh}？`,
    },
    answer: createChoiceAnswer(
      createAngleFigure(degrees, rotation, [84, 72]),
      distractors,
    ),
    hint: CORNER_HINT,
    steps: explainKind(degrees, rotation),
    slips: {
      swappedAcuteAndObtuse:
        distractors[otherKinds.indexOf(getOppositeKind(kind))],
    },
  };
}

function askClockAngle(random: Random): Problem {
  const hour = random.pickOne([1, 2, 3, 3, 4, 5, 7, 8, 9, 9, 10, 11]);
  const degrees = 30 * Math.min(hour, 12 - hour);
  return {
    form: 'clockAngle',
    prompt: {
      en: 'What kind of angle is between the two hands?',
      zh: '钟面上时针和分针的夹角是什么角？',
    },
    diagram: { type: 'clock', hour, minute: 0 },
    ...createNamingProblem(degrees, hour < 6 ? 90 - degrees : 90),
  };
}

function askCountInShape(random: Random): Problem {
  const { kind: shapeKind, corners } = random.pickOne(SHAPE_CORNERS);
  const kind = random.pickOne(corners);
  const name = ANGLE_KIND_NAMES[kind];
  const outline = constructOutline(shapeKind);
  const listAngles = (expected: AngleKind) =>
    listCorners(outline).filter((_, index) => corners[index] === expected);
  const count = listAngles(kind).length;
  const total = toQuantity(
    count,
    defineNoun(`${name.en} angle`, '个', name.zh),
  );
  const parts: FigureParts = {
    polygons: [{ outline, color: 'sky' }],
    size: FIGURE_SIZES.question,
    description: joinSentences(
      corners.map(corner => ({
        en: `One corner ${COMPARISONS[corner].en}.`,
        zh: `有一个角${COMPARISONS[corner].zh}。`,
      })),
    ),
  };
  return {
    form: 'countInShape',
    prompt: {
      en: `How many ${name.en} angles are inside this shape?`,
      zh: `这个图形里有几个${name.zh}？`,
    },
    diagram: createUnletteredFigure(parts),
    answer: createNumberAnswer(count),
    hint: CORNER_HINT,
    steps: [
      DEFINITIONS,
      {
        en: text`Check each corner. The shape has ${total}.`,
        zh: text`每个角都比一比，一共有${total}。`,
        diagram: createUnletteredFigure({
          ...parts,
          angles: listAngles(kind).map(vertices => ({
            vertices,
            isRight: kind === 'right',
            color: 'yellow',
          })),
        }),
      },
    ],
    slips: { swappedAcuteAndObtuse: listAngles(getOppositeKind(kind)).length },
  };
}

export function generateRightAcuteObtuse(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askKind, askPicture],
    [askClockAngle, askCountInShape],
  )(random, params);
}
