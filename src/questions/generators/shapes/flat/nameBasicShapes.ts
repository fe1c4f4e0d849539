import type { PicturedNoun } from '../../../../figures/diagrams/common/counters';
import {
  createChoiceAnswer,
  defineNoun,
  pickForLevel,
  Random,
  type GeneratorContext,
  type Problem,
  type Step,
} from '../../../authoring';
import { pickOthers } from '../selection';
import { SHAPE_COLORS } from '../unletteredFigure';
import { describeFeatures } from './basicShapes';
import {
  createFlatFigure,
  createSmallOption,
  hideShapeName,
  pickUprightFigure,
  SIMILAR_KINDS,
} from './flatFigures';
import { FLAT_SHAPES } from './flatShapes';

type FirstKind = 'circle' | 'square' | 'triangle';

const KINDS: readonly FirstKind[] = ['circle', 'square', 'triangle'];

const SHAPED_OBJECTS: Record<FirstKind, PicturedNoun[]> = {
  circle: [
    { icon: 'clock-outline', ...defineNoun('clock', '个', '钟面') },
    { icon: 'steering', ...defineNoun('steering wheel', '个', '方向盘') },
    { icon: 'lifebuoy', ...defineNoun('swim ring', '个', '游泳圈') },
    {
      icon: 'emoticon-happy-outline',
      ...defineNoun('smiley face', '张', '笑脸'),
    },
  ],
  square: [
    { icon: 'checkerboard', ...defineNoun('game board', '个', '棋盘') },
    { icon: 'grid-large', ...defineNoun('window', '扇', '窗户') },
    { icon: 'postage-stamp', ...defineNoun('stamp', '张', '邮票') },
  ],
  triangle: [
    { icon: 'pizza', ...defineNoun('pizza slice', '块', '比萨') },
    { icon: 'alert-outline', ...defineNoun('warning sign', '块', '警示牌') },
    { icon: 'tent', ...defineNoun('tent', '顶', '帐篷') },
  ],
};

function pickObjectPicture(random: Random, kind: FirstKind) {
  return {
    type: 'picture',
    noun: random.pickOne(SHAPED_OBJECTS[kind]),
    color: random.pickOne(SHAPE_COLORS),
  } as const;
}

function explainObjectShape(noun: PicturedNoun, kind: FirstKind): Step[] {
  const { name } = FLAT_SHAPES[kind];
  return [
    describeFeatures(kind),
    {
      en: `The ${noun.one} is shaped like a ${name.en}.`,
      zh: `${noun.zh}的形状像${name.zh}。`,
      diagram: createFlatFigure(kind),
    },
  ];
}

function askByName(random: Random, kind: FirstKind): Problem {
  const { name } = FLAT_SHAPES[kind];
  const correct = hideShapeName(pickUprightFigure(random, kind), kind);
  const similarKind = SIMILAR_KINDS[kind];
  return {
    form: 'byName',
    prompt: { en: `Tap the ${name.en}.`, zh: `哪一个是${name.zh}？点一点它。` },
    answer: createChoiceAnswer(
      correct,
      pickOthers(random, KINDS, kind).map(other =>
        pickUprightFigure(random, other),
      ),
    ),
    hint: describeFeatures(kind),
    steps: [
      describeFeatures(kind),
      {
        en: `This is the ${name.en}.`,
        zh: `这个就是${name.zh}。`,
      },
    ],
    slips: {
      confusedSimilarShapes:
        similarKind &&
        hideShapeName(pickUprightFigure(random, similarKind), similarKind),
    },
    identity: `name ${kind}`,
  };
}

function askShapeOfObject(random: Random, kind: FirstKind): Problem {
  const picture = pickObjectPicture(random, kind);
  const { noun } = picture;
  return {
    form: 'shapeOfObject',
    prompt: {
      en: `What shape is this ${noun.one}?`,
      zh: `图中的${noun.zh}是什么形状的？`,
    },
    diagram: picture,
    answer: createChoiceAnswer(
      createSmallOption(kind),
      KINDS.map(createSmallOption),
    ),
    hint: {
      en: 'Trace around the outside with your finger. Are there any corners?',
      zh: '用手指沿着它的外边画一圈，有没有角？有几个？',
    },
    steps: explainObjectShape(noun, kind),
    identity: `shape ${noun.one}`,
  };
}

function askObjectOfShape(random: Random, kind: FirstKind): Problem {
  const { name } = FLAT_SHAPES[kind];
  const correct = pickObjectPicture(random, kind);
  return {
    form: 'objectOfShape',
    prompt: {
      en: `Which one is shaped like a ${name.en}?`,
      zh: `哪样东西的形状像${name.zh}？`,
    },
    answer: createChoiceAnswer(
      correct,
      pickOthers(random, KINDS, kind).map(other =>
        pickObjectPicture(random, other),
      ),
    ),
    hint: describeFeatures(kind),
    steps: explainObjectShape(correct.noun, kind),
    identity: `object ${correct.noun.one}`,
  };
}

export function generateNameBasicShapes(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askByName, askShapeOfObject],
    [askObjectOfShape],
  )(random, random.pickOne(KINDS));
}
