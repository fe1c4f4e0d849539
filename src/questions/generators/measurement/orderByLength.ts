import { COLOR_NAMES } from '../../../figures/diagrams/common/colorNames';
import { LENGTHS_COLUMN_COUNT } from '../../../figures/diagrams/measurement/lengths';
import {
  getObjectName,
  LONG_OBJECT_NAMES,
  type LongObject,
} from '../../../figures/diagrams/measurement/longObjects';
import {
  capitalizeText,
  createChoiceAnswer,
  createRange,
  joinAsList,
  joinSentences,
  pickForLevel,
  text,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { pickColors } from '../../common/measures/measures';
import { pickObjectType } from './measuredObjects';

const EXTREMES = [
  { en: 'longest', zh: '最长', index: 0 },
  { en: 'shortest', zh: '最短', index: 2 },
];

/** Three objects that start at 0, from the longest to the shortest. */
function pickObjects(random: Random): LongObject[] {
  const objectType = pickObjectType(random);
  const colors = pickColors(random, 3);
  return random
    .pickMany(createRange(3, 8), 3)
    .sort((left, right) => right - left)
    .map((end, index) => ({ objectType, start: 0, end, color: colors[index] }));
}

function getColorName({ color }: LongObject): Bilingual {
  return COLOR_NAMES[color];
}

function askOrder(random: Random): Problem {
  const objects = pickObjects(random);
  const [from, to] = random.shuffleItems(EXTREMES);
  const [first, middle, last] = [from.index, 1, to.index].map(index =>
    getColorName(objects[index]),
  );
  return {
    form: `${from.en}First`,
    prompt: {
      en: `Order them from ${from.en} to ${to.en}.`,
      zh: `从${from.zh}到${to.zh}，应该怎样排？`,
    },
    diagram: { type: 'lengths', objects: random.shuffleItems(objects) },
    answer: createChoiceAnswer(joinAsList([first, middle, last]), [
      joinAsList([middle, first, last]),
      joinAsList([middle, last, first]),
    ]),
    hint: {
      en: 'They all start together. Look at where each one ends.',
      zh: '左端已经对齐了，比一比右端。',
    },
    steps: [
      {
        en: `The ${first.en} one is the ${from.en}, so it comes first.`,
        zh: `${first.zh}的${from.zh}，排在最前面。`,
      },
      {
        en: `Next is ${middle.en}. The ${last.en} one is the ${to.en}.`,
        zh: `接着是${middle.zh}的，${last.zh}的${to.zh}。`,
      },
    ],
    slips: { choseOppositeMeasure: joinAsList([last, middle, first]) },
  };
}

function pickClue(
  random: Random,
  longer: Bilingual,
  shorter: Bilingual,
): Sentence {
  return random.pickOne([
    {
      en: `${capitalizeText(longer.en)} is longer than ${shorter.en}.`,
      zh: `${longer.zh}的比${shorter.zh}的长。`,
    },
    {
      en: `${capitalizeText(shorter.en)} is shorter than ${longer.en}.`,
      zh: `${shorter.zh}的比${longer.zh}的短。`,
    },
  ]);
}

function askFromClues(random: Random): Problem {
  const objects = pickObjects(random);
  const names = objects.map(getColorName);
  const [longest, middle, shortest] = names;
  const { en, zh, index } = random.pickOne(EXTREMES);
  const objectName = LONG_OBJECT_NAMES[objects[0].objectType];
  const clues = joinSentences(
    random.shuffleItems([
      pickClue(random, longest, middle),
      pickClue(random, middle, shortest),
    ]),
  );
  return {
    form: `${en}FromClues`,
    prompt: {
      en: text`There are three ${objectName.en}s. ${clues.en} Which is the ${en}?`,
      zh: text`有三种颜色的${objectName.zh}。${clues.zh}哪种颜色的${zh}？`,
    },
    answer: createChoiceAnswer(names[index], names),
    hint: {
      en: 'Draw them. Start with the color that is in both clues.',
      zh: '画一画，先画两句话里都提到的那种颜色。',
    },
    steps: [
      {
        en: `The ${middle.en} one is shorter than ${longest.en} and longer than ${shortest.en}.`,
        zh: `${middle.zh}的比${longest.zh}的短，又比${shortest.zh}的长。`,
        diagram: { type: 'lengths', objects },
      },
      {
        en: `So ${names[index].en} is the ${en}.`,
        zh: `所以${names[index].zh}的${zh}。`,
      },
    ],
    slips: {
      choseOppositeMeasure: names[2 - index],
      comparedOnlySomeObjects: middle,
    },
  };
}

function pickShiftedObject(random: Random, object: LongObject): LongObject {
  const start = random.pickInteger(0, LENGTHS_COLUMN_COUNT - object.end);
  return { ...object, start, end: start + object.end };
}

function askOnGrid(random: Random): Problem {
  const objects = random.pickWhere(
    () => pickObjects(random).map(object => pickShiftedObject(random, object)),
    candidates =>
      new Set(candidates.map(({ end }) => end)).size === 3 &&
      candidates[0].start !== candidates[1].start,
  );
  const { en, zh, index } = random.pickOne(EXTREMES);
  const byRightEnd = [...objects].sort((left, right) => right.end - left.end);
  const correct = getColorName(objects[index]);
  return {
    form: `${en}OnGrid`,
    prompt: { en: `Which one is the ${en}?`, zh: `哪种颜色的${zh}？` },
    diagram: {
      type: 'lengths',
      objects: random.shuffleItems(objects),
      hasGrid: true,
    },
    answer: createChoiceAnswer(correct, objects.map(getColorName)),
    hint: {
      en: 'They do not start together. Count the spaces that each one covers.',
      zh: '它们没有对齐，数一数各占了几格。',
    },
    steps: [
      ...objects.map(object => {
        const [name, length] = [
          getObjectName(object),
          object.end - object.start,
        ];
        return {
          en: text`The ${name.en} covers ${length} spaces.`,
          zh: text`${name.zh}占${length}格。`,
        };
      }),
      {
        en: `So ${correct.en} is the ${en}.`,
        zh: `所以${correct.zh}的${zh}。`,
      },
    ],
    slips: {
      ignoredStartOfObject: getColorName(byRightEnd[index]),
      choseOppositeMeasure: getColorName(objects[2 - index]),
    },
  };
}

export function generateOrderByLength(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askOrder],
    [askFromClues, askOnGrid],
  )(random);
}
