import {
  addArticle,
  createChoiceAnswer,
  pickForLevel,
  Random,
  text,
  type GeneratorContext,
  type Problem,
  type Step,
} from '../../../authoring';
import { pickOthers } from '../selection';
import { FIGURE_SIZES } from '../unletteredFigure';
import {
  BASIC_KINDS,
  describeFeatures,
  pickContrastingKinds,
  type BasicKind,
} from './basicShapes';
import {
  hideShapeName,
  pickTiltedFigure,
  pickUprightFigure,
  SIMILAR_KINDS,
} from './flatFigures';
import { FLAT_SHAPES } from './flatShapes';
import { constructOutline, type FlatKind } from './outlines';

interface Params {
  kinds: BasicKind[];
}

const TRIANGLE_KINDS: readonly FlatKind[] = [
  'triangle',
  'isoscelesTriangle',
  'rightTriangle',
  'scaleneTriangle',
];
const NON_TRIANGLE_KINDS: readonly FlatKind[] = [
  'kite',
  'trapezoid',
  'semicircle',
  'house',
  'quadrilateral',
  'rhombus',
];
const ROTATED_KINDS: readonly FlatKind[] = [
  'triangle',
  'square',
  'rectangle',
  'hexagon',
  'oval',
  'trapezoid',
  'semicircle',
  'parallelogram',
];

function askByName(random: Random, { kinds }: Params): Problem {
  const kind = random.pickOne(kinds);
  const { name } = FLAT_SHAPES[kind];
  const variant = kind === 'triangle' ? random.pickOne(TRIANGLE_KINDS) : kind;
  const correct = hideShapeName(pickTiltedFigure(random, variant), variant);
  const similarKind = SIMILAR_KINDS[kind];
  return {
    form: 'byName',
    prompt: {
      en: `The shapes have tumbled over. Tap the ${name.en}.`,
      zh: `这些图形放歪了。哪一个是${name.zh}？`,
    },
    answer: createChoiceAnswer(
      correct,
      pickContrastingKinds(random, BASIC_KINDS, kind).map(other =>
        pickTiltedFigure(random, other),
      ),
    ),
    hint: describeFeatures(kind),
    steps: [
      describeFeatures(kind),
      {
        en: `Turn it any way you like. It is still a ${name.en}.`,
        zh: `不管怎么转，它都是${name.zh}。`,
      },
    ],
    slips: {
      confusedSimilarShapes:
        similarKind &&
        hideShapeName(pickTiltedFigure(random, similarKind), similarKind),
    },
    identity: `name ${variant}`,
    hidesNumberWords: true,
  };
}

function askRotatedMatch(random: Random): Problem {
  const [kind, ...otherKinds] = random.pickMany(ROTATED_KINDS, 4);
  const { name } = FLAT_SHAPES[kind];
  const pickOption = (optionKind: FlatKind) =>
    pickTiltedFigure(random, optionKind, FIGURE_SIZES.smallOption);
  const correct = pickOption(kind);
  return {
    form: 'rotatedMatch',
    prompt: {
      en: 'Which one is this same shape, just turned?',
      zh: '把这个图形转一转，它和下面哪一个一样？',
    },
    diagram: pickUprightFigure(random, kind),
    answer: createChoiceAnswer(correct, otherKinds.map(pickOption)),
    hint: {
      en: 'Tilt your head, and look at the sides and corners.',
      zh: '歪着头看一看，比一比它们的边和角。',
    },
    steps: [
      {
        en: `Turning does not change a shape. This is still ${addArticle(name.en)}.`,
        zh: `转一转，形状不会变。它还是${name.zh}。`,
      },
    ],
    identity: `match ${kind}`,
    hidesNumberWords: true,
  };
}

function explainNonTriangle(kind: FlatKind): Step {
  const cornerCount = constructOutline(kind).length;
  const feature =
    kind === 'semicircle'
      ? { en: 'a curved side', zh: '一条弯弯的边' }
      : { en: text`${cornerCount} corners`, zh: text`${cornerCount}个角` };
  return {
    en: text`This shape has ${feature.en}, so it is not a triangle.`,
    zh: text`这个图形有${feature.zh}，所以不是三角形。`,
  };
}

function askNonTriangle(random: Random): Problem {
  const kind = random.pickOne(NON_TRIANGLE_KINDS);
  const correct = pickTiltedFigure(random, kind);
  return {
    form: 'nonTriangle',
    prompt: {
      en: 'Tap the shape that is not a triangle.',
      zh: '哪一个不是三角形？点一点它。',
    },
    answer: createChoiceAnswer(
      correct,
      pickOthers(random, TRIANGLE_KINDS, 'scaleneTriangle').map(other =>
        pickTiltedFigure(random, other),
      ),
    ),
    hint: {
      en: 'Count the corners of each shape.',
      zh: '数一数每个图形有几个角。',
    },
    steps: [describeFeatures('triangle'), explainNonTriangle(kind)],
    slips: {
      rejectedUnusualTriangle: pickTiltedFigure(random, 'scaleneTriangle'),
    },
    identity: `not ${kind}`,
    hidesNumberWords: true,
  };
}

export function generateFlatShapes(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askByName, askRotatedMatch],
    [askNonTriangle],
  )(random, params);
}
