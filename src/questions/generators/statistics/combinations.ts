import {
  createNumberAnswer,
  createRange,
  defineNoun,
  math,
  STORY_NOUNS,
  sumNumbers,
  text,
  toQuantity,
  type CountableNoun,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { createSumEquation } from './dataSets';
import { askNumberCount, pickDigits } from './twoDigitNumbers';

interface Params {
  maxGroupSize: number;
}

interface MatchingStory {
  nouns: [CountableNoun, CountableNoun];
  describeStory: (first: Expression, second: Expression) => Sentence;
}

interface PairStory {
  noun: CountableNoun;
  describeStory: (members: Expression) => Sentence;
}

const MATCHING_STORIES: MatchingStory[] = [
  {
    nouns: [
      { ...defineNoun('shirt', '件', '上衣'), icon: 'tshirt-crew' },
      { ...defineNoun('hat', '顶', '帽子'), icon: 'hat-fedora' },
    ],
    describeStory: (shirts, hats) => ({
      en: text`You have ${shirts} and ${hats}. In how many ways can you wear one of each?`,
      zh: text`有${shirts}和${hats}，各选一样，一共有多少种搭配？`,
    }),
  },
  {
    nouns: [
      { ...defineNoun('drink', '种', '饮料'), icon: 'cup' },
      { ...defineNoun('snack', '种', '点心'), icon: 'cupcake' },
    ],
    describeStory: (drinks, snacks) => ({
      en: text`A menu has ${drinks} and ${snacks}. In how many ways can you order one of each?`,
      zh: text`早餐有${drinks}和${snacks}，各选一种，一共有多少种选法？`,
    }),
  },
  {
    nouns: [
      { ...STORY_NOUNS.boy, icon: 'face-man' },
      { ...STORY_NOUNS.girl, icon: 'face-woman' },
    ],
    describeStory: (boys, girls) => ({
      en: text`${boys} and ${girls} want to host a show. How many boy-and-girl pairs are possible?`,
      zh: text`从${boys}和${girls}中各选一人当主持人，有多少种选法？`,
    }),
  },
  {
    nouns: [
      { ...defineNoun('gift', '种', '礼物'), icon: 'gift' },
      { ...defineNoun('card', '种', '贺卡'), icon: 'email' },
    ],
    describeStory: (gifts, cards) => ({
      en: text`A shop offers ${gifts} and ${cards}. In how many ways can you send one gift with one card?`,
      zh: text`商店有${gifts}和${cards}，一份礼物配一张贺卡，有多少种配法？`,
    }),
  },
];

const PAIR_STORIES: PairStory[] = [
  {
    noun: { ...defineNoun('team', '支', '球队'), icon: 'soccer' },
    describeStory: teams => ({
      en: text`Each of ${teams} plays every other team once. How many games are played?`,
      zh: text`${teams}比赛，每两队踢一场，一共要踢多少场？`,
    }),
  },
  {
    noun: { ...defineNoun('friend', '个', '好朋友'), icon: 'account' },
    describeStory: friends => ({
      en: text`${friends} meet. Each pair shakes hands once. How many handshakes are there?`,
      zh: text`${friends}见面，每两人握一次手，一共要握多少次？`,
    }),
  },
  {
    noun: { ...defineNoun('village', '个', '村庄'), icon: 'home' },
    describeStory: villages => ({
      en: text`There are ${villages}. Each pair is joined by its own road. How many roads are there?`,
      zh: text`有${villages}，每两个村庄之间修一条路，一共要修多少条？`,
    }),
  },
];

function askMatchings(random: Random, { maxGroupSize }: Params): Problem {
  const { nouns, describeStory } = random.pickOne(MATCHING_STORIES);
  const groups = nouns.map(noun => ({
    noun,
    count: random.pickInteger(2, maxGroupSize),
  }));
  const [first, second] = groups;
  const [firstQuantity, secondQuantity] = groups.map(({ count, noun }) =>
    toQuantity(count, noun),
  );
  const total = first.count * second.count;
  return {
    form: 'oneOfEach',
    prompt: describeStory(firstQuantity, secondQuantity),
    diagram: { type: 'linkGraph', groups },
    answer: createNumberAnswer(total),
    hint: {
      en: 'Start with one from the top row and join it to each one below. Then take the next.',
      zh: '先选定上面的一个，和下面的每一个连线，再换下一个。',
    },
    steps: [
      {
        en: text`Each ${first.noun.one} can go with any of the ${secondQuantity}.`,
        zh: text`每${first.noun.measureWord}${first.noun.zh}都可以和${secondQuantity}分别搭配。`,
        diagram: { type: 'linkGraph', groups, showsLinks: true },
      },
      {
        en: text`That makes ${first.count} groups of ${second.count}.`,
        zh: text`一共是${first.count}个${second.count}。`,
        equation: math`${first.count} × ${second.count} = ${total}`,
      },
    ],
    slips: { addedChoiceCounts: first.count + second.count },
  };
}

function askPairs(random: Random, { maxGroupSize }: Params): Problem {
  const { noun, describeStory } = random.pickOne(PAIR_STORIES);
  const count = random.pickInteger(3, maxGroupSize + 1);
  const newLinkCounts = createRange(1, count - 1).reverse();
  const groups = [{ noun, count }];
  return {
    form: 'everyPair',
    prompt: describeStory(toQuantity(count, noun)),
    diagram: { type: 'linkGraph', groups },
    answer: createNumberAnswer(sumNumbers(newLinkCounts)),
    hint: {
      en: 'Imagine a line between each pair. Count each line only once.',
      zh: '每两个之间连一条线，按顺序数，不要重复。',
    },
    steps: [
      {
        en: text`The first ${noun.one} joins ${count - 1} others. Each one after that adds one line fewer.`,
        zh: text`第一${noun.measureWord}${noun.zh}要连${count - 1}条线，后面的依次少连一条。`,
        diagram: { type: 'linkGraph', groups, showsLinks: true },
      },
      {
        en: 'Add up the lines.',
        zh: '把连线的条数加起来。',
        equation: createSumEquation(newLinkCounts),
      },
    ],
    slips: { countedEachPairTwice: count * (count - 1) },
  };
}

export function generateCombinations(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.2)) {
    return askNumberCount(pickDigits(random, 4, random.pickBoolean()));
  }
  return random.pickBoolean(0.6)
    ? askMatchings(random, params)
    : askPairs(random, params);
}
