import {
  createChoiceAnswer,
  pickForLevel,
  pickPeople,
  Random,
  text,
  type Bilingual,
  type GeneratorContext,
  type Problem,
} from '../../../authoring';
import { askTruePolygon } from '../polygons/polygonNames';
import { pickOthers } from '../selection';
import { FIGURE_SIZES } from '../unletteredFigure';
import {
  BASIC_KINDS,
  DEFINING_FEATURES,
  describeFeatures,
  pickContrastingKinds,
  type BasicKind,
} from './basicShapes';
import { createSmallOption, pickTiltedFigure } from './flatFigures';
import { FLAT_SHAPES } from './flatShapes';

const DECORATION_CLAIMS = [
  { en: 'It is colored blue', zh: '涂的是蓝色' },
  { en: 'It has stripes drawn on the inside', zh: '里面画着一条条斜线' },
];
const SIZE_CLAIMS = [
  { en: 'It is small enough to fit in your hand', zh: '小小的，能放在手心里' },
  { en: 'It is bigger than a coin', zh: '比一枚硬币大' },
];

const CHANGES = [
  { en: 'turns it', zh: '把它转了一下' },
  { en: 'turns it and paints it', zh: '把它转了一下，又涂上颜色' },
];

function createFeatureOption(kind: BasicKind): Bilingual {
  const { en, zh } = DEFINING_FEATURES[kind];
  return { en: `It has ${en}`, zh };
}

function askAlwaysTrue(random: Random): Problem {
  const kind = random.pickOne(BASIC_KINDS);
  const { name } = FLAT_SHAPES[kind];
  const [otherKind] = pickOthers(
    random,
    BASIC_KINDS,
    kind,
    'square',
    'rectangle',
  );
  return {
    form: 'alwaysTrue',
    prompt: {
      en: `What is true of every ${name.en}?`,
      zh: `所有的${name.zh}都有什么特点？`,
    },
    diagram: createSmallOption(kind),
    answer: createChoiceAnswer(createFeatureOption(kind), [
      createFeatureOption(otherKind),
      random.pickOne(SIZE_CLAIMS),
    ]),
    hint: {
      en: `Imagine many different ${name.en}s. What never changes?`,
      zh: `想一想各种各样的${name.zh}，什么是不会变的？`,
    },
    steps: [
      {
        en: 'Color, pattern and size can change without changing the shape.',
        zh: '颜色、花纹、大小变了，形状不会变。',
      },
      describeFeatures(kind),
    ],
    slips: { choseNonDefiningAttribute: random.pickOne(DECORATION_CLAIMS) },
  };
}

function askShapeFromFeatures(random: Random): Problem {
  const kind = random.pickOne(BASIC_KINDS);
  const features = DEFINING_FEATURES[kind];
  const correct = pickTiltedFigure(random, kind);
  return {
    form: 'riddle',
    prompt: {
      en: `I have ${features.en}. Which shape am I?`,
      zh: `我${features.zh}。我是哪个图形？`,
    },
    answer: createChoiceAnswer(
      correct,
      pickContrastingKinds(random, BASIC_KINDS, kind).map(other =>
        pickTiltedFigure(random, other),
      ),
    ),
    hint: {
      en: 'Count the sides and corners of each shape.',
      zh: '数一数每个图形的边和角。',
    },
    steps: [describeFeatures(kind)],
    identity: `riddle ${kind}`,
    hidesNumberWords: true,
  };
}

function askAfterChange(random: Random): Problem {
  const [kind] = pickOthers(random, BASIC_KINDS, 'circle');
  const { name } = FLAT_SHAPES[kind];
  const [person] = pickPeople(random, 1);
  const change = random.pickOne(CHANGES);
  return {
    form: 'afterChange',
    prompt: {
      en: text`${person.name} cuts out a shape, then ${change.en}. What shape is it?`,
      zh: text`${person.name}剪了一个图形，${change.zh}。它是什么图形？`,
    },
    diagram: pickTiltedFigure(random, kind, FIGURE_SIZES.compact),
    answer: createChoiceAnswer(
      name,
      pickOthers(random, BASIC_KINDS, 'rectangle').map(
        other => FLAT_SHAPES[other].name,
      ),
    ),
    hint: { en: 'Look only at the sides and corners.', zh: '只看它的边和角。' },
    steps: [
      describeFeatures(kind),
      {
        en: `Turning does not change that, so it is a ${name.en}.`,
        zh: `转动以后这些特点没有变，所以它是${name.zh}。`,
      },
    ],
    identity: `change ${kind}`,
  };
}

function askTrueTriangle(random: Random): Problem {
  return askTruePolygon(random, 3);
}

export function generateShapeAttributes(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askShapeFromFeatures, askAfterChange, askTrueTriangle],
    [askAlwaysTrue, askAlwaysTrue],
  )(random);
}
