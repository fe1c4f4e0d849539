import type { PicturedNoun } from '../../../../figures/diagrams/common/counters';
import {
  capitalizeText,
  createChoiceAnswer,
  OBJECTS,
  pickForLevel,
  Random,
  type Bilingual,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type ShapeDiagram,
  type Step,
} from '../../../authoring';
import { createOutlineFigure } from '../flat/flatFigures';
import { constructOutline } from '../flat/outlines';
import { toPicture } from '../selection';

interface Params {
  itemCount: number;
}

/** `step` is the change of index when moving toward the side. */
const SIDES = [
  { en: 'left', zh: '左', step: -1, arrowRotation: 90 },
  { en: 'right', zh: '右', step: 1, arrowRotation: 270 },
];

type Side = (typeof SIDES)[number];

/** Things with no left or right of their own, so the learner's view is the only reading. */
const UNORIENTED_NOUNS = [
  OBJECTS.apple,
  OBJECTS.pear,
  OBJECTS.carrot,
  OBJECTS.cookie,
  OBJECTS.mushroom,
  OBJECTS.star,
  OBJECTS.flower,
  OBJECTS.balloon,
  OBJECTS.ball,
  OBJECTS.umbrella,
];

const HAND_HINT = {
  en: 'Hold up both hands, palms away and thumbs out. Your left hand makes the letter L.',
  zh: '很多小朋友用右手拿筷子。右手这边是右，另一边就是左。',
};

function createArrow(rotation: number, direction: Bilingual): ShapeDiagram {
  return createOutlineFigure(
    constructOutline('arrow'),
    {
      en: `an arrow pointing ${direction.en}`,
      zh: `指向${direction.zh}的箭头`,
    },
    { rotation, size: [76, 76] },
  );
}

function explainSide(side: Side): Step {
  return {
    en: `${capitalizeText(side.en)} is this way.`,
    zh: `这个方向是${side.zh}。`,
    diagram: createArrow(side.arrowRotation, side),
  };
}

function askArrow(random: Random): Problem {
  const [side, opposite] = random.shuffleItems(SIDES);
  return {
    form: 'arrow',
    prompt: {
      en: `Which arrow points ${side.en}?`,
      zh: `哪个箭头指向${side.zh}边？`,
    },
    answer: createChoiceAnswer(createArrow(side.arrowRotation, side), [
      createArrow(0, { en: 'up', zh: '上' }),
      createArrow(180, { en: 'down', zh: '下' }),
    ]),
    hint: HAND_HINT,
    steps: [explainSide(side)],
    slips: {
      reversedLeftAndRight: createArrow(opposite.arrowRotation, opposite),
    },
    hidesNumberWords: true,
  };
}

function createRowProblem(
  row: PicturedNoun[],
  target: PicturedNoun,
  mirrored: PicturedNoun,
) {
  return {
    diagram: { type: 'pictureGrid', rows: [row] } satisfies Diagram,
    answer: createChoiceAnswer(toPicture(target), row.map(toPicture)),
    hint: HAND_HINT,
    slips: { reversedLeftAndRight: toPicture(mirrored) },
  };
}

function askEnd(random: Random, { itemCount }: Params): Problem {
  const side = random.pickOne(SIDES);
  const row = random.pickMany(UNORIENTED_NOUNS, itemCount);
  const index = side.step < 0 ? 0 : itemCount - 1;
  const target = row[index];
  return {
    form: 'end',
    prompt: {
      en: `What is on the far ${side.en} of the row?`,
      zh: `这一排最${side.zh}边的是什么？`,
    },
    ...createRowProblem(row, target, row[itemCount - 1 - index]),
    steps: [
      explainSide(side),
      {
        en: `Go all the way ${side.en}. You reach the ${target.one}.`,
        zh: `一直往${side.zh}找，最${side.zh}边的是${target.zh}。`,
      },
    ],
  };
}

function askNeighbor(random: Random, { itemCount }: Params): Problem {
  const side = random.pickOne(SIDES);
  const row = random.pickMany(UNORIENTED_NOUNS, itemCount);
  const index = random.pickInteger(1, itemCount - 2);
  const [reference, target] = [row[index], row[index + side.step]];
  return {
    form: 'neighbor',
    prompt: {
      en: `What is just to the ${side.en} of the ${reference.one}?`,
      zh: `紧挨在${reference.zh}${side.zh}边的是什么？`,
    },
    ...createRowProblem(row, target, row[index - side.step]),
    steps: [
      explainSide(side),
      {
        en: `Start at the ${reference.one} and go one step ${side.en}. You reach the ${target.one}.`,
        zh: `先找到${reference.zh}，往${side.zh}移一个，就是${target.zh}。`,
      },
    ],
  };
}

export function generateLeftAndRight(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askArrow, askEnd, askNeighbor],
    [askNeighbor],
  )(random, params);
}
