import {
  createNumberAnswer,
  createRange,
  joinSentences,
  math,
  text,
  toRemainder,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { createKnownAmount } from './barModels';
import { CHILD, defineCountUnit, type Story } from './story';

interface Params {
  maxHoleCount: number;
  maxShare: number;
}

const SHARING_STORIES: Story<[itemCount: number, holeCount: number]>[] = [
  {
    unit: defineCountUnit('pigeon', '只'),
    describeStory: (items, holes) => ({
      en: text`${items} pigeons fly into ${holes} coops. What is the least number of pigeons the fullest coop could have?`,
      zh: text`${items}只鸽子飞进${holes}个鸽笼。鸽子最多的那个鸽笼里至少有几只？`,
    }),
  },
  {
    unit: defineCountUnit('book', '本'),
    describeStory: (items, holes) => ({
      en: text`${items} books go into ${holes} drawers. What is the least number of books the fullest drawer could have?`,
      zh: text`把${items}本书放进${holes}个抽屉。不管怎么放，书最多的那个抽屉里至少有几本？`,
    }),
  },
  {
    unit: CHILD,
    describeStory: (items, holes) => ({
      en: text`${items} children each join one of ${holes} clubs. What is the least number of children the biggest club could have?`,
      zh: text`${items}名同学每人参加${holes}个社团中的一个。人数最多的社团至少有几人？`,
    }),
  },
  {
    unit: defineCountUnit('goal', '个'),
    describeStory: (items, holes) => ({
      en: text`A team’s ${items} goals were scored by ${holes} players. What is the least number of goals the top scorer could have?`,
      zh: text`${holes}名队员一共踢进${items}个球。进球最多的队员至少踢进几个？`,
    }),
  },
];
const MATCHING_STORIES: Story<[kindCount: number, matchCount: number]>[] = [
  {
    unit: defineCountUnit('sock', '只'),
    describeStory: (kinds, matches) => ({
      en: text`A drawer has many socks in each of ${kinds} colors. What is the least number you must take in the dark to be sure of ${matches} of one color?`,
      zh: text`抽屉里有${kinds}种颜色的袜子，每种都足够多。闭着眼睛至少拿几只，才能保证有${matches}只同色？`,
    }),
  },
  {
    unit: defineCountUnit('candy', '颗', 'candies'),
    describeStory: (kinds, matches) => ({
      en: text`A jar has many candies in each of ${kinds} flavors. What is the least number you must grab to be sure of ${matches} of one flavor?`,
      zh: text`罐子里有${kinds}种口味的糖，每种都足够多。至少摸出几颗，才能保证有${matches}颗口味相同？`,
    }),
  },
  {
    unit: defineCountUnit('vote', '票'),
    describeStory: (kinds, matches) => ({
      en: text`Each vote goes to one of ${kinds} songs. What is the least number of votes that makes sure some song gets at least ${matches}?`,
      zh: text`给${kinds}首歌投票，每票只选一首。至少投几票，才能保证有一首歌的得票不少于${matches}票？`,
    }),
  },
];
/** Without this, "the top scorer" can mean a sole leader, who needs one more. */
const TIES_NOTE = { en: 'Ties are allowed.', zh: '（可以并列最多）' };
const WORST_CASE_HINT = {
  en: 'Imagine the worst luck. How long could you go without getting what you need?',
  zh: '先想最不利的情况是怎样的，再想还差多少就一定能满足要求。',
};

function createSharesModel(
  holeCount: number,
  share: number,
  extraCount: number,
): Diagram {
  const shares = createRange(1, holeCount).map(() => createKnownAmount(share));
  return {
    type: 'barModel',
    bars: [
      {
        parts: [
          ...shares,
          { ...createKnownAmount(extraCount), color: 'coral' },
        ],
        braces: [{ label: holeCount * share + extraCount }],
      },
    ],
  };
}

function askFullestHole(
  random: Random,
  holeCount: number,
  share: number,
): Problem {
  const { unit, describeStory } = random.pickOne(SHARING_STORIES);
  const remainder = random.pickInteger(1, holeCount - 1);
  const itemCount = holeCount * share + remainder;
  return {
    form: 'fullestHole',
    prompt: joinSentences([describeStory(itemCount, holeCount), TIES_NOTE]),
    answer: createNumberAnswer(share + 1, { unit }),
    hint: {
      en: 'Spread them out as evenly as you can. Where do the extra ones go?',
      zh: '先尽量平均分，再想剩下的该怎么分。',
    },
    steps: [
      {
        en: 'To keep the largest group small, first make the groups equal.',
        zh: '要让最多的一份尽量少，就先平均分。',
        equation: math`${itemCount} ÷ ${holeCount} = ${toRemainder(share, remainder)}`,
        diagram: createSharesModel(holeCount, share, remainder),
      },
      {
        en: 'Give out the remainder, one to a group. The largest group gets one more.',
        zh: `余下的也尽量分开，总有一份要再多一${unit.zh}。`,
        equation: math`${share} + 1 = ${share + 1}`,
      },
    ],
    slips: {
      droppedNeededRemainder: share,
      addedWholeRemainderToShare: share + remainder,
    },
  };
}

function askGuaranteedMatch(
  random: Random,
  holeCount: number,
  share: number,
): Problem {
  const { unit, describeStory } = random.pickOne(MATCHING_STORIES);
  const worstCount = holeCount * share;
  return {
    form: 'sureMatch',
    prompt: describeStory(holeCount, share + 1),
    answer: createNumberAnswer(worstCount + 1, { unit }),
    hint: WORST_CASE_HINT,
    steps: [
      {
        en: text`At worst, each of the ${holeCount} kinds reaches ${share} and none has ${share + 1}.`,
        zh: text`最不利时，${holeCount}种各有${share}${unit.zh}，都还不到${share + 1}${unit.zh}。`,
        equation: math`${holeCount} × ${share} = ${worstCount}`,
      },
      {
        en: text`One more must bring some kind up to ${share + 1}.`,
        zh: text`再多一${unit.zh}，就一定有一种达到${share + 1}${unit.zh}。`,
        equation: math`${worstCount} + 1 = ${worstCount + 1}`,
        diagram: createSharesModel(holeCount, share, 1),
      },
    ],
    slips: { stoppedAtWorstCase: worstCount, countedOnLuck: share + 1 },
  };
}

function askGuaranteedColor(random: Random): Problem {
  const [redCount, yellowCount, blueCount] = random.pickMany(
    createRange(3, 10),
    3,
  );
  const worstCount = yellowCount + blueCount;
  return {
    form: 'sureColor',
    prompt: {
      en: text`A box has ${redCount} red, ${yellowCount} yellow and ${blueCount} blue balls. What is the least number you must take without looking to be sure of a red one?`,
      zh: text`盒子里有${redCount}个红球、${yellowCount}个黄球和${blueCount}个蓝球。至少摸出几个，才能保证其中有红球？`,
    },
    answer: createNumberAnswer(worstCount + 1, {
      unit: defineCountUnit('ball', '个'),
    }),
    hint: WORST_CASE_HINT,
    steps: [
      {
        en: 'At worst, you take every yellow and blue ball first.',
        zh: '最不利时，先把黄球和蓝球全摸了出来。',
        equation: math`${yellowCount} + ${blueCount} = ${worstCount}`,
      },
      {
        en: 'The next ball must be red.',
        zh: '再摸一个，一定是红球。',
        equation: math`${worstCount} + 1 = ${worstCount + 1}`,
      },
    ],
    slips: { stoppedAtWorstCase: worstCount, countedOnLuck: 1 },
  };
}

export function generatePigeonhole(
  random: Random,
  { maxHoleCount, maxShare }: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.2)) {
    return askGuaranteedColor(random);
  }
  return random.pickOne([askFullestHole, askGuaranteedMatch])(
    random,
    random.pickInteger(3, maxHoleCount),
    random.pickInteger(1, maxShare),
  );
}
