import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  defineNoun,
  findBounds,
  findCentroid,
  measureDistance,
  movePoint,
  pickForLevel,
  Random,
  rotatePoint,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type ShapeDiagram,
  type Step,
} from '../../../authoring';
import { createFlatFigure } from '../flat/flatFigures';
import { constructOutline, type FlatKind } from '../flat/outlines';
import {
  createUnletteredFigure,
  FIGURE_SIZES,
  type FigureParts,
  type FigureSegment,
} from '../unletteredFigure';
import { describeFold } from './foldDescriptions';
import { askMirrorDistance } from './mirrorDistance';

interface Params {
  maxAxisCount: number;
}

interface SymmetricShape {
  kind: FlatKind;
  axisCount: number;
}

const SYMMETRIC_SHAPES: readonly SymmetricShape[] = [
  { kind: 'isoscelesTriangle', axisCount: 1 },
  { kind: 'trapezoid', axisCount: 1 },
  { kind: 'kite', axisCount: 1 },
  { kind: 'heart', axisCount: 1 },
  { kind: 'arrow', axisCount: 1 },
  { kind: 'house', axisCount: 1 },
  { kind: 'semicircle', axisCount: 1 },
  { kind: 'rectangle', axisCount: 2 },
  { kind: 'rhombus', axisCount: 2 },
  { kind: 'oval', axisCount: 2 },
  { kind: 'triangle', axisCount: 3 },
  { kind: 'square', axisCount: 4 },
  { kind: 'cross', axisCount: 4 },
  { kind: 'pentagon', axisCount: 5 },
  { kind: 'star', axisCount: 5 },
  { kind: 'hexagon', axisCount: 6 },
];

const ASYMMETRIC_KINDS: readonly FlatKind[] = [
  'scaleneTriangle',
  'rightTrapezoid',
  'boot',
  'flag',
  'rightTriangle',
];

/** The direction of the diagonal of the `rectangle` outline, in degrees. */
const DIAGONAL_DIRECTION = 26.57;

const FOLD_RULE = {
  en: 'Folding along a line of symmetry makes the two halves match exactly.',
  zh: '沿对称轴对折，两边能完全重合。',
};
const FOLD_HINT = {
  en: 'Imagine folding: side to side, top to bottom, and on a slant. When do the halves match?',
  zh: '想象把图形左右对折、上下对折、斜着对折，哪些折法能让两边完全重合？',
};

function listAxisDirections(axisCount: number): number[] {
  return createRange(0, axisCount - 1).map(
    index => 90 + (180 * index) / axisCount,
  );
}

function createFoldFigure(
  kind: FlatKind,
  directions: number[],
  layout: Pick<FigureParts, 'size' | 'rotation' | 'description'>,
): ShapeDiagram {
  const outline = constructOutline(kind);
  const center = findCentroid(outline);
  const overhang =
    0.22 * Math.max(...outline.map(point => measureDistance(center, point)));
  const segments = directions.map<FigureSegment>(direction => {
    const { left, right } = findBounds(
      outline.map(point => rotatePoint(point, -direction, center)),
    );
    return {
      ends: [left - overhang, right + overhang].map(x =>
        movePoint(center, direction, x - center[0]),
      ),
      color: 'yellow',
      weight: 'thin',
      isDashed: true,
    };
  });
  return createUnletteredFigure({
    polygons: [{ outline, color: 'sky' }],
    segments,
    ...layout,
  });
}

function explainAxes(
  { kind, axisCount }: SymmetricShape,
  rotation: number,
): Step[] {
  const axes = toQuantity(
    axisCount,
    defineNoun('line of symmetry', '条', '对称轴', 'lines of symmetry'),
  );
  const description = {
    en: 'The lines of symmetry are dashed.',
    zh: '虚线是图形的对称轴。',
  };
  return [
    FOLD_RULE,
    {
      en: text`This shape has ${axes}.`,
      zh: text`这个图形有${axes}。`,
      diagram: createFoldFigure(kind, listAxisDirections(axisCount), {
        rotation,
        description,
      }),
    },
  ];
}

function askAxisCount(random: Random, { maxAxisCount }: Params): Problem {
  const shape = random.pickOne(
    SYMMETRIC_SHAPES.filter(({ axisCount }) => axisCount <= maxAxisCount),
  );
  const rotation = random.pickOne([0, 0, 90, 180]);
  return {
    form: 'axisCount',
    prompt: {
      en: 'How many lines of symmetry does this shape have?',
      zh: '这个图形有几条对称轴？',
    },
    diagram: createFlatFigure(shape.kind, {
      rotation,
      size: FIGURE_SIZES.question,
    }),
    answer: createNumberAnswer(shape.axisCount),
    hint: FOLD_HINT,
    steps: explainAxes(shape, rotation),
    slips: {
      tookEqualHalvesForSymmetry: shape.axisCount === 2 ? 4 : undefined,
      missedSlantedAxes:
        shape.axisCount > 2 ? 2 - (shape.axisCount % 2) : undefined,
    },
    identity: `count ${shape.kind}`,
  };
}

function askAxis(random: Random): Problem {
  const shape = random.pickOne(
    SYMMETRIC_SHAPES.filter(({ axisCount }) => axisCount <= 2),
  );
  const rotation = random.pickOne([0, 90, 180, 270]);
  const createOption = (direction: number) =>
    createFoldFigure(shape.kind, [direction], {
      rotation,
      size: [124, 96],
      description: describeFold(shape.kind, direction, rotation),
    });
  const wrongDirections = shape.axisCount === 1 ? [0, 50, 140] : [125, 55];
  return {
    form: 'axis',
    prompt: {
      en: 'Which dashed line is a line of symmetry?',
      zh: '哪幅图中的虚线是图形的对称轴？',
    },
    answer: createChoiceAnswer(
      createOption(90),
      wrongDirections.map(createOption),
    ),
    hint: {
      en: 'Imagine folding along each dashed line. Does any part stick out?',
      zh: '想象沿着虚线对折，有没有露在外面的部分？',
    },
    steps: explainAxes(shape, rotation),
    slips: {
      tookEqualHalvesForSymmetry:
        shape.axisCount === 2 ? createOption(DIAGONAL_DIRECTION) : undefined,
    },
    identity: `axis ${shape.kind}`,
  };
}

function askSymmetricShape(random: Random): Problem {
  const shape = random.pickOne(SYMMETRIC_SHAPES);
  const rotation = random.pickOne([0, 0, 90]);
  return {
    form: 'symmetricShape',
    prompt: {
      en: 'Which shape has a line of symmetry?',
      zh: '下面哪个图形是轴对称图形？',
    },
    answer: createChoiceAnswer(
      createFlatFigure(shape.kind, { rotation }),
      random.pickMany(ASYMMETRIC_KINDS, 2).map(kind => createFlatFigure(kind)),
    ),
    hint: FOLD_HINT,
    steps: explainAxes(shape, rotation),
    slips: {
      tookEqualHalvesForSymmetry: createFlatFigure(
        random.pickOne(['parallelogram', 'zigzag', 'pinwheel']),
      ),
    },
    identity: `shape ${shape.kind}`,
  };
}

export function generateLinesOfSymmetry(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askAxisCount, askAxis, askSymmetricShape],
    [askAxisCount, askMirrorDistance],
  )(random, params);
}
