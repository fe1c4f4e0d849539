import type { PicturedNoun } from '../../../../figures/diagrams/common/counters';
import {
  LANDMARK_NAMES,
  POSITION_NAMES,
  type Landmark,
  type PlacementDiagram,
  type Position,
} from '../../../../figures/diagrams/shapes/placement';
import {
  ANIMALS,
  COUNTABLE_NOUNS,
  createChoiceAnswer,
  OBJECTS,
  pickForLevel,
  Random,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Step,
} from '../../../authoring';
import { toPicture } from '../selection';

const CONTAINERS: readonly Landmark[] = ['box', 'hoop', 'house'];
const FLYING_NOUNS = [
  ANIMALS.bird,
  ANIMALS.butterfly,
  ANIMALS.bee,
  OBJECTS.balloon,
];
const RESTING_NOUNS = [
  ANIMALS.cat,
  ANIMALS.dog,
  ANIMALS.rabbit,
  ANIMALS.duck,
  ANIMALS.turtle,
  OBJECTS.ball,
  OBJECTS.apple,
];
const OUTSIDE_NAME = { en: 'outside', zh: '外面' };

const UNDER_NAME = { en: 'under', zh: '下面' };
const HEIGHT_HINT = {
  en: 'Above is up high, like your head. Below and under are down low, like your feet.',
  zh: '头在上面，高高的；脚在下面，低低的。',
};
const CONTAINER_HINT = {
  en: 'Trace the blue line with your finger. Does it go around anything?',
  zh: '用手指沿着蓝色的线画一画，有没有把什么围住？',
};

function explainPosition(
  noun: PicturedNoun,
  relation: Bilingual,
  reference: Bilingual,
): Step[] {
  return [
    {
      en: `Look: the ${noun.one} is ${relation.en} the ${reference.en}.`,
      zh: `看，${noun.zh}在${reference.zh}的${relation.zh}。`,
    },
  ];
}

function createPlacement(
  noun: PicturedNoun,
  position: Position,
  landmark: Landmark,
): PlacementDiagram {
  return { type: 'placement', landmark, items: [{ noun, position }] };
}

function askAboveOrBelow(random: Random): Problem {
  const [position, opposite] = random.pickMany(['above', 'below'], 2);
  const landmark = random.pickOne(['table', 'cloud']);
  const isUnderTable = landmark === 'table' && position === 'below';
  const noun = random.pickOne(isUnderTable ? RESTING_NOUNS : FLYING_NOUNS);
  // An item on the floor beside a table is also below its top, so the prompt says "under".
  const relation = isUnderTable ? UNDER_NAME : POSITION_NAMES[position];
  const reference = LANDMARK_NAMES[landmark];
  const correct = createPlacement(noun, position, landmark);
  return {
    form: 'aboveOrBelow',
    prompt: {
      en: `Which ${noun.one} is ${relation.en} the ${reference.en}?`,
      zh: `哪${noun.measureWord}${noun.zh}在${reference.zh}的${relation.zh}？`,
    },
    answer: createChoiceAnswer(correct, [
      createPlacement(noun, 'left', landmark),
      createPlacement(noun, 'right', landmark),
    ]),
    hint: HEIGHT_HINT,
    steps: explainPosition(noun, relation, reference),
    slips: { reversedAboveAndBelow: createPlacement(noun, opposite, landmark) },
    hidesNumberWords: true,
  };
}

function askInsideOrOutside(random: Random): Problem {
  const isInside = random.pickBoolean();
  const noun = random.pickOne(RESTING_NOUNS);
  const [correct, ...distractors] = random
    .shuffleItems(CONTAINERS)
    .map((landmark, index) =>
      createPlacement(
        noun,
        isInside === (index === 0)
          ? 'inside'
          : random.pickOne(['left', 'right']),
        landmark,
      ),
    );
  const relation = isInside ? POSITION_NAMES.inside : OUTSIDE_NAME;
  return {
    form: 'insideOrOutside',
    prompt: {
      en: `Which ${noun.one} is ${relation.en}?`,
      zh: `哪${noun.measureWord}${noun.zh}在${relation.zh}？`,
    },
    answer: createChoiceAnswer(correct, distractors),
    hint: CONTAINER_HINT,
    steps: explainPosition(noun, relation, LANDMARK_NAMES[correct.landmark]),
    hidesNumberWords: true,
  };
}

function askVerticalNeighbor(random: Random): Problem {
  const [top, middle, bottom] = random.pickMany(COUNTABLE_NOUNS, 3);
  const position = random.pickOne(['above', 'below']);
  const [target, opposite] =
    position === 'above' ? [top, bottom] : [bottom, top];
  const relation = POSITION_NAMES[position];
  return {
    form: 'verticalNeighbor',
    prompt: {
      en: `What is ${relation.en} the ${middle.one}?`,
      zh: `${middle.zh}的${relation.zh}是什么？`,
    },
    diagram: { type: 'pictureGrid', rows: [[top], [middle], [bottom]] },
    answer: createChoiceAnswer(toPicture(target), [toPicture(middle)]),
    hint: HEIGHT_HINT,
    steps: explainPosition(target, relation, { en: middle.one, zh: middle.zh }),
    slips: { reversedAboveAndBelow: toPicture(opposite) },
  };
}

function askContents(random: Random): Problem {
  const [inner, left, right] = random.pickMany(RESTING_NOUNS, 3);
  const landmark = random.pickOne(CONTAINERS);
  const reference = LANDMARK_NAMES[landmark];
  return {
    form: 'contents',
    prompt: {
      en: `What is inside the ${reference.en}?`,
      zh: `${reference.zh}的里面是什么？`,
    },
    diagram: {
      type: 'placement',
      landmark,
      items: [
        { noun: left, position: 'left' },
        { noun: inner, position: 'inside' },
        { noun: right, position: 'right' },
      ],
    },
    answer: createChoiceAnswer(toPicture(inner), [left, right].map(toPicture)),
    hint: CONTAINER_HINT,
    steps: explainPosition(inner, POSITION_NAMES.inside, reference),
  };
}

export function generateAboveBelowInside(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askAboveOrBelow, askContents],
    [askInsideOrOutside, askVerticalNeighbor],
  )(random);
}
