import { DOT } from '../../../figures/diagrams/common/dotNoun';
import {
  COUNTABLE_NOUNS,
  createChoiceAnswer,
  createRange,
  pickForLevel,
  text,
  toQuantity,
  type CountableNoun,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  createPictureOptions,
  pickNearbyCounts,
} from '../../common/countOptions';
import { createGroupPicture, pickCount, type CountRange } from './counting';
import {
  createMatchedRows,
  explainMatching,
  MATCHING_PAIRS,
  ROW_COLORS,
} from './matching';

/** One more than a die can show, so that the largest group is not always the answer. */
const MAX_GROUP_SIZE = 7;

function pickGroupOptions(
  random: Random,
  noun: CountableNoun,
  count: number,
): Pick<Problem, 'answer' | 'slips'> {
  const counts = pickNearbyCounts(random, count, MAX_GROUP_SIZE);
  return createPictureOptions(count, counts, option =>
    createGroupPicture(noun, option, ROW_COLORS[1]),
  );
}

function explainSameNumber(
  nouns: readonly CountableNoun[],
  count: number,
): Step[] {
  const [top, bottom] = nouns.map(noun => toQuantity(count, noun));
  return [
    explainMatching(nouns, [count, count]),
    {
      en: text`None are left over: ${top} and ${bottom}.`,
      zh: text`正好对上，${top}和${bottom}同样多。`,
    },
  ];
}

function askOneForEach(random: Random, count: number): Problem {
  const [animal, item] = random.pickOne(MATCHING_PAIRS);
  return {
    form: 'oneForEach',
    identity: `oneForEach:${count}`,
    prompt: {
      en: `Tap the group with exactly one ${item.one} for each ${animal.one}.`,
      zh: `每${animal.measureWord}${animal.zh}分一${item.measureWord}${item.zh}，哪一组不多也不少？`,
    },
    diagram: {
      type: 'counters',
      groups: [
        { noun: animal, count, color: ROW_COLORS[0], columnCount: count },
      ],
    },
    ...pickGroupOptions(random, item, count),
    hint: {
      en: `Count the ${animal.other}. Then find just as many ${item.other}.`,
      zh: `先数一数${animal.zh}，再找同样多的${item.zh}。`,
    },
    steps: explainSameNumber([animal, item], count),
  };
}

function askSameAsDie(random: Random, count: number): Problem {
  const noun = random.pickOne(COUNTABLE_NOUNS);
  return {
    form: 'sameAsDie',
    identity: `sameAsDie:${count}`,
    prompt: {
      en: `Tap the group with as many ${noun.other} as there are dots.`,
      zh: `哪一组${noun.zh}和圆点同样多？`,
    },
    diagram: { type: 'dice', faces: [count] },
    ...pickGroupOptions(random, noun, count),
    hint: {
      en: 'Count the dots first. Then count each group.',
      zh: '先数一数圆点，再数一数每一组。',
    },
    steps: explainSameNumber([DOT, noun], count),
  };
}

function askShortfall(random: Random, count: number): Problem {
  const [animal, item] = random.pickOne(MATCHING_PAIRS);
  const shortfall = random.pickInteger(1, Math.min(3, count - 1));
  const counts = [count, count - shortfall];
  return {
    form: 'countShortfall',
    identity: `countShortfall:${counts}`,
    prompt: {
      en: `Each ${animal.one} wants one ${item.one}. How many more ${item.other} do we need?`,
      zh: `每${animal.measureWord}${animal.zh}分一${item.measureWord}${item.zh}，还差几${item.measureWord}？`,
    },
    diagram: createMatchedRows([animal, item], counts),
    answer: createChoiceAnswer(shortfall, createRange(1, 4)),
    hint: {
      en: `Count the ${animal.other} that have nothing below them.`,
      zh: `数一数下面没有${item.zh}的${animal.zh}。`,
    },
    steps: [
      explainMatching([animal, item], counts),
      {
        en: text`There is nothing for ${toQuantity(shortfall, animal)}, so we need ${shortfall} more.`,
        zh: text`有${toQuantity(shortfall, animal)}没分到，还差${toQuantity(shortfall, item)}。`,
      },
    ],
    slips: { countedWholeRow: count },
  };
}

export function generateSameNumber(
  random: Random,
  params: CountRange,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askOneForEach, askSameAsDie],
    [askShortfall],
  )(random, pickCount(random, params));
}
