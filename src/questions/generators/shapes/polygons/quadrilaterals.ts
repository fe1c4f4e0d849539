import {
  createChoiceAnswer,
  pickForLevel,
  Random,
  type Bilingual,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type ShapeDiagram,
  type Step,
} from '../../../authoring';
import { createFlatFigure } from '../flat/flatFigures';
import { FLAT_SHAPES } from '../flat/flatShapes';
import type { FlatKind } from '../flat/outlines';
import { FIGURE_SIZES, SHAPE_COLORS } from '../unletteredFigure';
import {
  askOppositeSide,
  createParallelogramFigure,
  hasEqualSides,
  hasRightAngles,
  PARALLELOGRAM_KINDS,
  type ParallelogramKind,
} from './markedQuadrilateral';
import { askTruePolygon } from './polygonNames';

/** Each clue fits one kind and none of its special cases. */
const CLUES: Record<ParallelogramKind, Bilingual> = {
  square: {
    en: 'four equal sides and four right angles',
    zh: '四条边都相等，有四个直角',
  },
  rectangle: {
    en: 'four right angles, two long sides and two short sides',
    zh: '有四个直角，有两条长边、两条短边',
  },
  rhombus: {
    en: 'four equal sides and no right angles',
    zh: '四条边都相等，没有直角',
  },
  parallelogram: {
    en: 'equal opposite sides, two long and two short, and no right angles',
    zh: '对边相等，有两条长边、两条短边，没有直角',
  },
};

/** Names that are false of the kind. A wider name, such as rectangle for a square, is never offered. */
const FALSE_NAMES: Record<ParallelogramKind, FlatKind[]> = {
  square: ['triangle', 'pentagon', 'hexagon'],
  rectangle: ['square', 'rhombus', 'pentagon'],
  rhombus: ['square', 'rectangle', 'pentagon'],
  parallelogram: ['square', 'rectangle', 'rhombus'],
};

function createMarkedFigure(kind: ParallelogramKind): ShapeDiagram {
  const longSideTickCount = hasEqualSides(kind) ? 1 : 2;
  return createParallelogramFigure(
    1,
    hasEqualSides(kind) ? 1 : 1.8,
    hasRightAngles(kind) ? 90 : 60,
    ['AB', 'BC', 'CD', 'DA'].map((ends, index) => ({
      ends,
      tickCount: index % 2 === 0 ? 1 : longSideTickCount,
    })),
  );
}

function explainKind(kind: ParallelogramKind, diagram?: Diagram): Step[] {
  const { name } = FLAT_SHAPES[kind];
  return [
    {
      en: `This shape has ${CLUES[kind].en}.`,
      zh: `这个图形${CLUES[kind].zh}。`,
      diagram,
    },
    {
      en: `A quadrilateral like that is a ${name.en}.`,
      zh: `这样的四边形是${name.zh}。`,
    },
  ];
}

function askNameFromMarks(random: Random): Problem {
  const kind = random.pickOne(PARALLELOGRAM_KINDS);
  return {
    form: 'nameFromMarks',
    prompt: {
      en: 'Sides with matching marks are equal. What is this shape?',
      zh: '记号相同的边一样长。这是什么图形？',
    },
    diagram: {
      ...createMarkedFigure(kind),
      rotation: random.pickOne([0, 20, -30, 45]),
      size: FIGURE_SIZES.question,
    },
    answer: createChoiceAnswer(
      FLAT_SHAPES[kind].name,
      FALSE_NAMES[kind].map(other => FLAT_SHAPES[other].name),
    ),
    hint: {
      en: 'Are all four sides equal? Are the corners right angles?',
      zh: '四条边都相等吗？四个角是直角吗？',
    },
    steps: explainKind(kind),
    slips: {
      checkedOnlySidesOrAngles:
        kind === 'parallelogram' ? undefined : FLAT_SHAPES.square.name,
    },
  };
}

function askPictureFromClue(random: Random): Problem {
  const kind = random.pickOne(PARALLELOGRAM_KINDS);
  const style = {
    color: random.pickOne(SHAPE_COLORS),
    rotation: random.pickOne([0, 15, -20]),
  };
  const [similarKind] = PARALLELOGRAM_KINDS.filter(
    other => other !== kind && hasEqualSides(other) === hasEqualSides(kind),
  );
  return {
    form: 'pictureFromClue',
    prompt: {
      en: `Which quadrilateral has ${CLUES[kind].en}?`,
      zh: `哪个四边形${CLUES[kind].zh}？`,
    },
    answer: createChoiceAnswer(
      createFlatFigure(kind, style),
      PARALLELOGRAM_KINDS.map(other => createFlatFigure(other, style)),
    ),
    hint: {
      en: 'Check the sides first, and then the corners.',
      zh: '先看边，再看角，两样都要符合。',
    },
    steps: explainKind(kind, createMarkedFigure(kind)),
    slips: { checkedOnlySidesOrAngles: createFlatFigure(similarKind, style) },
    identity: `clue ${kind}`,
  };
}

function askTrueQuadrilateral(random: Random): Problem {
  return askTruePolygon(random, 4);
}

function askRectangleSide(random: Random): Problem {
  return askOppositeSide(random, 'rectangle');
}

export function generateQuadrilaterals(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askTrueQuadrilateral, askRectangleSide, askPictureFromClue],
    [askNameFromMarks, askNameFromMarks],
  )(random);
}
