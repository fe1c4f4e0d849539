import {
  createChoiceAnswer,
  createNumberAnswer,
  defineNoun,
  joinAsList,
  pickForLevel,
  Random,
  STORY_NOUNS,
  text,
  toQuantity,
  type GeneratorContext,
  type Point,
  type Problem,
  type Step,
} from '../../../authoring';
import { SHAPE_COLORS } from '../unletteredFigure';
import {
  createCountedFigure,
  createOutlineFigure,
  createPolygonFigure,
  pickPolygonFigure,
} from './flatFigures';
import {
  constructOutline,
  pickIrregularOutline,
  type FlatKind,
} from './outlines';

interface Params {
  maxSideCount: number;
}

type Part = 'side' | 'corner';

const PART_NOUNS = {
  side: defineNoun('side', '条', '边'),
  corner: defineNoun('corner', '个', '角'),
};
const COMMON_KINDS: readonly FlatKind[] = [
  'triangle',
  'rightTriangle',
  'isoscelesTriangle',
  'square',
  'rectangle',
  'rhombus',
  'trapezoid',
  'kite',
  'house',
  'pentagon',
  'hexagon',
  'octagon',
];

const COUNTING_HINT = {
  en: 'Keep one finger where you start. Count all the way around, and stop at that finger.',
  zh: '用一根手指按住开始的地方，绕着数一圈，回到手指那里就停。',
};

function pickCountedShape(random: Random, { maxSideCount }: Params) {
  if (random.pickBoolean(0.3)) {
    const sideCount = random.pickInteger(3, maxSideCount);
    return { key: sideCount, outline: pickIrregularOutline(random, sideCount) };
  }
  const kind = random.pickOne(
    COMMON_KINDS.filter(
      other => constructOutline(other).length <= maxSideCount,
    ),
  );
  return { key: kind, outline: constructOutline(kind) };
}

function explainCount(outline: Point[], part: Part): Step {
  const total = toQuantity(outline.length, PART_NOUNS[part]);
  return {
    en: text`Count around the shape. It has ${total}.`,
    zh: text`绕着图形数一圈，一共有${total}。`,
    diagram: createCountedFigure(outline, part),
  };
}

function createCountingProblem(random: Random, outline: Point[], part: Part) {
  const noun = PART_NOUNS[part];
  const parts = joinAsList(outline.map(() => ({ en: noun.one, zh: noun.zh })));
  const description = {
    en: text`Going around the shape: ${parts.en}.`,
    zh: text`绕图形一圈，依次是：${parts.zh}。`,
  };
  return {
    diagram: createOutlineFigure(outline, description, {
      color: random.pickOne(SHAPE_COLORS),
      size: [170, 104],
    }),
    answer: createNumberAnswer(outline.length),
    hint: COUNTING_HINT,
    steps: [explainCount(outline, part)],
    slips: {
      countedStartOfShapeTwice: outline.length + 1,
      stoppedShortAroundShape: outline.length - 1,
    },
  };
}

function askCount(random: Random, params: Params): Problem {
  const { key, outline } = pickCountedShape(random, params);
  const part = random.pickOne(['side', 'corner']);
  const noun = PART_NOUNS[part];
  return {
    form: part === 'side' ? 'countSides' : 'countCorners',
    prompt: {
      en: `How many ${noun.other} does this shape have?`,
      zh: `这个图形有几${noun.measureWord}${noun.zh}？`,
    },
    ...createCountingProblem(random, outline, part),
    identity: `${part} ${key}`,
  };
}

function askSticks(random: Random, params: Params): Problem {
  const { key, outline } = pickCountedShape(random, params);
  const counting = createCountingProblem(random, outline, 'side');
  const sticks = toQuantity(outline.length, STORY_NOUNS.stick);
  return {
    form: 'sticks',
    prompt: {
      en: 'Each side is one stick. How many sticks make this shape?',
      zh: '每条边用一根小棒，摆这个图形要用几根？',
    },
    ...counting,
    steps: [
      ...counting.steps,
      { en: text`So it takes ${sticks}.`, zh: text`所以要用${sticks}。` },
    ],
    identity: `sticks ${key}`,
  };
}

function askShapeWithCount(random: Random): Problem {
  const [sideCount, ...otherCounts] = random.shuffleItems([3, 4, 5, 6]);
  const part = random.pickOne(['side', 'corner']);
  const parts = toQuantity(sideCount, PART_NOUNS[part]);
  const outline = pickIrregularOutline(random, sideCount);
  return {
    form: 'shapeWithCount',
    prompt: {
      en: text`Tap the shape with ${parts}.`,
      zh: text`点一点有${parts}的图形。`,
    },
    answer: createChoiceAnswer(
      createPolygonFigure(outline, random.pickOne(SHAPE_COLORS)),
      otherCounts.map(count => pickPolygonFigure(random, count)),
    ),
    hint: COUNTING_HINT,
    steps: [explainCount(outline, part)],
    identity: `find ${part} ${sideCount}`,
    hidesNumberWords: true,
  };
}

export function generateSidesAndCorners(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askCount, askCount, askSticks],
    [askShapeWithCount],
  )(random, params);
}
