import type { PictureBoxDiagram } from '../../../../figures/diagrams/shapes/pictureBox';
import {
  COUNTABLE_NOUNS,
  createChoiceAnswer,
  pickForLevel,
  pickPeople,
  Random,
  text,
  type GeneratorContext,
  type Problem,
} from '../../../authoring';
import { toPicture } from '../selection';
import { createSolidFigure, getKindName } from './solidCatalog';
import {
  createViewChoice,
  createViewFigure,
  getViewName,
  haveSameOutline,
  listBasicViews,
} from './solidViews';
import { VIEWING_HINT, VIEWPOINT_NAMES } from './viewpoints';

const BOX_FACES = ['front', 'right', 'top'] as const;

const FACE_POSITIONS = {
  front: { en: 'the side that faces you', zh: '对着你的那一面' },
  right: { en: 'the side by your right hand', zh: '靠你右手的那一面' },
  top: { en: 'the lid', zh: '盒盖' },
};

function pickPictureBox(random: Random) {
  const [front, right, top] = random.pickMany(COUNTABLE_NOUNS, 3);
  const diagram: PictureBoxDiagram = { type: 'pictureBox', front, right, top };
  const face = random.pickOne(BOX_FACES);
  const [noun, from, position] = [
    diagram[face],
    VIEWPOINT_NAMES[face],
    FACE_POSITIONS[face],
  ];
  const steps = [
    {
      en: `The ${noun.one} is on ${position.en}.`,
      zh: `${noun.zh}画在${position.zh}上。`,
    },
    {
      en: `So the ${noun.one} is what you see ${from.en}.`,
      zh: `所以${from.zh}，看到的是${noun.zh}。`,
    },
  ];
  return { diagram, face, noun, from, steps };
}

function askVisibleFace(random: Random): Problem {
  const { diagram, face, noun, from, steps } = pickPictureBox(random);
  return {
    form: 'faceSeen',
    prompt: {
      en: `Which picture do you see when you look at this box ${from.en}?`,
      zh: `${from.zh}这个盒子，看到的是哪幅图？`,
    },
    diagram,
    answer: createChoiceAnswer(
      toPicture(noun),
      BOX_FACES.map(other => toPicture(diagram[other])),
    ),
    hint: {
      en: 'Imagine moving there. Which side of the box faces you now?',
      zh: '想象自己到了那个位置，盒子的哪一面正对着你？',
    },
    steps,
    slips: { viewedFromWrongSide: toPicture(diagram.front) },
    identity: `face ${face}`,
  };
}

function askViewpoint(random: Random): Problem {
  const { diagram, face, noun, from, steps } = pickPictureBox(random);
  const [person] = pickPeople(random, 1);
  return {
    form: 'viewpoint',
    prompt: {
      en: text`${person.name} sees only the ${noun.one}. Where is ${person.subject} looking from?`,
      zh: text`${person.name}只看到了${noun.zh}。${person.pronounZh}是从哪个位置看的？`,
    },
    diagram,
    answer: createChoiceAnswer(from, Object.values(VIEWPOINT_NAMES)),
    hint: {
      en: 'Find that picture on the box. Which way does it face?',
      zh: '先在盒子上找到这幅图，看看它朝着哪个方向。',
    },
    steps,
    slips: {
      reversedLeftAndRight: face === 'right' ? VIEWPOINT_NAMES.left : undefined,
    },
    identity: `viewpoint ${face}`,
  };
}

function askViewOfSolid(random: Random): Problem {
  const viewpoint = random.pickOne(['front', 'top']);
  const from = VIEWPOINT_NAMES[viewpoint];
  return {
    form: 'viewOfSolid',
    prompt: {
      en: `What does this solid look like ${from.en}?`,
      zh: `${from.zh}这个物体，看到的是什么图形？`,
    },
    ...createViewChoice(random.pickOne(listBasicViews()), viewpoint),
  };
}

function askSolidFromView(random: Random): Problem {
  const viewpoint = random.pickOne(['front', 'top']);
  const [views, ...others] = random.shuffleItems(listBasicViews());
  const view = views[viewpoint];
  const [from, viewName, solidName] = [
    VIEWPOINT_NAMES[viewpoint],
    getViewName(view),
    getKindName(views.kind),
  ];
  const distractors = others.filter(
    other => !haveSameOutline(other[viewpoint], view),
  );
  return {
    form: 'solidFromView',
    prompt: {
      en: `Which solid looks like this ${from.en}?`,
      zh: `${from.zh}，哪个物体是这个样子？`,
    },
    diagram: createViewFigure(view),
    answer: createChoiceAnswer(
      createSolidFigure(views.kind, 'yellow'),
      distractors.map(({ kind }) => createSolidFigure(kind, 'yellow')),
    ),
    hint: VIEWING_HINT,
    steps: [
      {
        en: `The view ${from.en} is ${viewName.en}.`,
        zh: `${from.zh}，看到的是${viewName.zh}。`,
      },
      {
        en: `Of these solids, only the ${solidName.en} looks like that.`,
        zh: `这几个物体中，只有${solidName.zh}是这样。`,
      },
    ],
  };
}

export function generateViewsOfObjects(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askVisibleFace, askViewpoint, askViewOfSolid],
    [askSolidFromView],
  )(random);
}
