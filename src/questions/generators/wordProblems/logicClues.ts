import {
  createChoiceAnswer,
  joinSentences,
  pickPeople,
  text,
  type Bilingual,
  type Diagram,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { askRanking } from './rankingClues';

interface Item {
  label: Bilingual;
  /** The item as the object of a verb. */
  phraseEn: string;
}

interface Situation {
  introduction: Bilingual;
  verb: Bilingual;
  negatedVerb: Bilingual;
  question: (name: Expression) => Sentence;
  items: Item[];
}

/** The children in the order in which the clues settle them, each with their item. */
type Solution = { name: Expression; item: Item }[];

function defineItems(article: string, labels: Record<string, string>): Item[] {
  return Object.entries(labels).map(([en, zh]) => ({
    label: { en, zh },
    phraseEn: article + en.toLowerCase(),
  }));
}

const SITUATIONS: Situation[] = [
  {
    introduction: {
      en: 'Each child has a different pet.',
      zh: '三人各养一种不同的宠物。',
    },
    verb: { en: 'has', zh: '养的是' },
    negatedVerb: { en: 'does not have', zh: '养的不是' },
    question: name => ({
      en: text`Which pet does ${name} have?`,
      zh: text`${name}养的是什么？`,
    }),
    items: defineItems('the ', { Cat: '猫', Dog: '狗', Fish: '鱼' }),
  },
  {
    introduction: {
      en: 'Each child plays a different instrument.',
      zh: '三人各学一种不同的乐器。',
    },
    verb: { en: 'plays', zh: '学的是' },
    negatedVerb: { en: 'does not play', zh: '学的不是' },
    question: name => ({
      en: text`What does ${name} play?`,
      zh: text`${name}学的是什么？`,
    }),
    items: defineItems('', { Piano: '钢琴', Flute: '笛子', Drums: '鼓' }),
  },
  {
    introduction: {
      en: 'Each child ate a different fruit.',
      zh: '三人各吃了一种不同的水果。',
    },
    verb: { en: 'ate', zh: '吃的是' },
    negatedVerb: { en: 'did not eat', zh: '吃的不是' },
    question: name => ({
      en: text`What did ${name} eat?`,
      zh: text`${name}吃的是什么？`,
    }),
    items: defineItems('the ', { Apple: '苹果', Pear: '梨', Peach: '桃子' }),
  },
  {
    introduction: {
      en: 'Each child won a different medal.',
      zh: '三人各得了一枚不同的奖牌。',
    },
    verb: { en: 'won', zh: '得的是' },
    negatedVerb: { en: 'did not win', zh: '得的不是' },
    question: name => ({
      en: text`What did ${name} win?`,
      zh: text`${name}得的是什么奖牌？`,
    }),
    items: defineItems('', { Gold: '金牌', Silver: '银牌', Bronze: '铜牌' }),
  },
  {
    introduction: {
      en: 'Each child came a different way.',
      zh: '三人各乘一种不同的交通工具。',
    },
    verb: { en: 'came by', zh: '乘的是' },
    negatedVerb: { en: 'did not come by', zh: '乘的不是' },
    question: name => ({
      en: text`How did ${name} come?`,
      zh: text`${name}乘的是什么？`,
    }),
    items: defineItems('', { Bus: '公交车', Train: '火车', Boat: '轮船' }),
  },
  {
    introduction: {
      en: 'Each child drew a different picture.',
      zh: '三人各画了一幅不同的画。',
    },
    verb: { en: 'drew', zh: '画的是' },
    negatedVerb: { en: 'did not draw', zh: '画的不是' },
    question: name => ({
      en: text`What did ${name} draw?`,
      zh: text`${name}画的是什么？`,
    }),
    items: defineItems('the ', { Sun: '太阳', Tree: '大树', House: '房子' }),
  },
];

function describeMatch(
  { verb }: Situation,
  { name, item }: Solution[number],
): Sentence {
  return {
    en: text`${name} ${verb.en} ${item.phraseEn}.`,
    zh: text`${name}${verb.zh}${item.label.zh}。`,
  };
}

function describeMismatch(
  { negatedVerb }: Situation,
  name: Expression,
  items: Item[],
): Sentence {
  return {
    en: text`${name} ${negatedVerb.en} ${items.map(({ phraseEn }) => phraseEn).join(' or ')}.`,
    zh: text`${name}${negatedVerb.zh}${items.map(({ label }) => label.zh).join('，也不是')}。`,
  };
}

/** A grid of children and items, with the matches in `solved` filled in. */
function createGrid(
  { items }: Situation,
  names: Expression[],
  solved: Solution,
): Diagram {
  const markCell = (name: Expression, item: Item) =>
    solved.some(match => match.name === name && match.item === item)
      ? { en: 'yes', zh: '是' }
      : '';
  return {
    type: 'table',
    headers: 'both',
    rows: [
      ['', ...items.map(({ label }) => label)],
      ...names.map(name => [name, ...items.map(item => markCell(name, item))]),
    ],
  };
}

function explainElimination(
  situation: Situation,
  names: Expression[],
  solution: Solution,
  indirectClue?: Sentence,
): Step[] {
  const [first, second, third] = solution;
  const therefore = { en: 'So', zh: '所以' };
  return [
    joinSentences([
      {
        en: 'Start with the clue that settles one child.',
        zh: '先看能确定一个人的那条信息。',
      },
      ...(indirectClue ? [indirectClue, therefore] : []),
      describeMatch(situation, first),
    ]),
    joinSentences([
      {
        en: `That leaves ${second.item.phraseEn} and ${third.item.phraseEn}.`,
        zh: `还剩${second.item.label.zh}和${third.item.label.zh}。`,
      },
      describeMismatch(situation, second.name, [third.item]),
      therefore,
      describeMatch(situation, second),
    ]),
    {
      ...joinSentences([
        { en: 'Only one choice is left.', zh: '只剩下一种了。' },
        describeMatch(situation, third),
      ]),
      diagram: createGrid(situation, names, solution),
    },
  ];
}

export function generateLogicClues(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.3)) {
    return askRanking(random);
  }
  const situation = random.pickOne(SITUATIONS);
  const names = pickPeople(random, 3).map(({ name }) => name);
  const items = random.shuffleItems(situation.items);
  const solution = random
    .shuffleItems(names)
    .map((name, index) => ({ name, item: items[index] }));
  const [first, second, third] = solution;
  const indirectClue =
    level === 'full' && random.pickBoolean()
      ? describeMismatch(situation, first.name, [second.item, third.item])
      : undefined;
  const clues = [
    indirectClue ?? describeMatch(situation, first),
    describeMismatch(situation, second.name, [third.item]),
  ];
  const [asked, other] = random.shuffleItems([second, third]);
  const asksWho = random.pickBoolean(0.4);
  const question = asksWho
    ? {
        en: `Who ${situation.verb.en} ${asked.item.phraseEn}?`,
        zh: `谁${situation.verb.zh}${asked.item.label.zh}？`,
      }
    : situation.question(asked.name);
  const toOption = ({ name, item }: Solution[number]) =>
    asksWho ? name : item.label;
  return {
    form: asksWho ? 'whichChild' : 'whichItem',
    prompt: joinSentences([
      situation.introduction,
      ...(level === 'easy' ? clues : random.shuffleItems(clues)),
      question,
    ]),
    diagram: createGrid(situation, names, []),
    answer: createChoiceAnswer(toOption(asked), solution.map(toOption)),
    hint: {
      en: 'Find the child you can be sure about. Then rule out choices for the others.',
      zh: '先找出能确定的那个人，再用排除法想另外两人。',
    },
    steps: explainElimination(situation, names, solution, indirectClue),
    slips: { overlookedNegativeClue: toOption(other) },
  };
}
