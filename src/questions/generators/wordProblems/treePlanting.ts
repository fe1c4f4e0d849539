import type { PostLayout } from '../../../figures/diagrams/wordProblems/spacedPosts';
import {
  capitalizeText,
  createNumberAnswer,
  defineNoun,
  joinSentences,
  math,
  omitChineseNoun,
  text,
  toQuantity,
  UNITS,
  type Bilingual,
  type CountableNoun,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { createEqualGroupsModel } from './barModels';
import type { Story } from './story';

interface Params {
  maxGapCount: number;
  layouts: PostLayout[];
}

interface Setting {
  noun: CountableNoun;
  verbZh: string;
  line: Bilingual;
  loop: Bilingual;
  spacings: number[];
}

interface Arrangement extends Setting {
  layout: PostLayout;
  spacing: number;
  gapCount: number;
}

const SETTINGS: Setting[] = [
  {
    noun: { ...defineNoun('tree', '棵', '树'), icon: 'pine-tree' },
    verbZh: '栽',
    line: { en: 'path', zh: '小路' },
    loop: { en: 'pond', zh: '池塘' },
    spacings: [4, 5, 6, 8],
  },
  {
    noun: { ...defineNoun('flag', '面', '彩旗'), icon: 'flag-variant' },
    verbZh: '插',
    line: { en: 'straight track', zh: '直跑道' },
    loop: { en: 'rink', zh: '溜冰场' },
    spacings: [3, 4, 5, 10],
  },
  {
    noun: { ...defineNoun('lamp', '盏', '路灯'), icon: 'post-lamp' },
    verbZh: '装',
    line: { en: 'street', zh: '街道' },
    loop: { en: 'lake', zh: '人工湖' },
    spacings: [20, 30, 40, 50],
  },
  {
    noun: { ...defineNoun('cone', '个', '路锥'), icon: 'traffic-cone' },
    verbZh: '放',
    line: { en: 'bike lane', zh: '自行车道' },
    loop: { en: 'work site', zh: '工地' },
    spacings: [3, 4, 5],
  },
  {
    noun: { ...defineNoun('flowerpot', '盆', '花'), icon: 'flower' },
    verbZh: '摆',
    line: { en: 'hallway', zh: '走廊' },
    loop: { en: 'fountain', zh: '喷水池' },
    spacings: [2, 3],
  },
];
const LAYOUTS: Record<
  PostLayout,
  { extraPostCount: number; ends: Bilingual; rule: Bilingual }
> = {
  bothEnds: {
    extraPostCount: 1,
    ends: { en: ', with one at each end', zh: '（两端都有）' },
    rule: {
      en: 'With both ends filled, the count is one more than the number of gaps.',
      zh: '两端都有，数量比间隔数多一。',
    },
  },
  oneEnd: {
    extraPostCount: 0,
    ends: { en: ', with one at just one end', zh: '（一端有，一端没有）' },
    rule: {
      en: 'With just one end filled, the count equals the number of gaps.',
      zh: '只有一端有，数量等于间隔数。',
    },
  },
  noEnds: {
    extraPostCount: -1,
    ends: { en: ', with none at the ends', zh: '（两端都没有）' },
    rule: {
      en: 'With neither end filled, the count is one less than the number of gaps.',
      zh: '两端都没有，数量比间隔数少一。',
    },
  },
  loop: {
    extraPostCount: 0,
    ends: { en: '', zh: '' },
    rule: {
      en: 'Around a loop, the count equals the number of gaps.',
      zh: '围成一圈，数量等于间隔数。',
    },
  },
};
const INTERVAL_STORIES: (Story<[duration: number, count: number]> & {
  rule: Bilingual;
  durations: number[];
})[] = [
  {
    unit: UNITS.minute,
    durations: [2, 3, 4, 5, 6],
    rule: {
      en: 'There is one cut fewer than there are pieces.',
      zh: '锯的次数比段数少一。',
    },
    tell: (duration, count) => ({
      en: text`One cut through a log takes ${duration} minutes. How long does it take to saw a log into ${count} pieces, one cut at a time?`,
      zh: text`锯一根木头，每锯一次要${duration}分钟。锯成${count}段一共要多少分钟？`,
    }),
  },
  {
    unit: UNITS.second,
    durations: [12, 15, 18, 20],
    rule: {
      en: 'You start on the first floor, so there is one climb fewer than the floor number.',
      zh: '从一楼出发，要爬的层数比楼层数少一。',
    },
    tell: (duration, count) => ({
      en: text`Climbing from one floor to the next takes ${duration} seconds. How long does it take from the first floor to floor ${count}?`,
      zh: text`每上一层楼要${duration}秒。照这样计算，从一楼走到${count}楼要多少秒？`,
    }),
  },
];

function explainRule(layout: PostLayout, known: number, result: number): Step {
  return {
    ...LAYOUTS[layout].rule,
    equation:
      known === result
        ? undefined
        : math`${known} ${result > known ? '+' : '-'} 1 = ${result}`,
  };
}

function tellArrangement({
  noun,
  verbZh,
  line,
  loop,
  layout,
  spacing,
}: Arrangement): Sentence {
  const site =
    layout === 'loop'
      ? { en: `all around a ${loop.en}`, zh: `沿${loop.zh}的一周` }
      : { en: `along one side of a ${line.en}`, zh: `在${line.zh}的一边` };
  const gap = toQuantity(spacing, UNITS.meter);
  const { ends } = LAYOUTS[layout];
  return {
    en: text`${capitalizeText(noun.other)} stand every ${gap} ${site.en}${ends.en}.`,
    zh: text`${site.zh}每隔${gap}${verbZh}一${noun.measureWord}${noun.zh}${ends.zh}。`,
  };
}

function askPostCount(arrangement: Arrangement): Problem {
  const { noun, layout, spacing, gapCount } = arrangement;
  const length = toQuantity(spacing * gapCount, UNITS.meter);
  const postCount = gapCount + LAYOUTS[layout].extraPostCount;
  const extent =
    layout === 'loop'
      ? { en: 'around', zh: '周长' }
      : { en: 'long', zh: '全长' };
  return {
    form: `${layout}Count`,
    prompt: joinSentences([
      tellArrangement(arrangement),
      {
        en: text`It is ${length} ${extent.en}. How many ${noun.other} are there?`,
        zh: text`${extent.zh}是${length}，一共有多少${noun.measureWord}${noun.zh}？`,
      },
    ]),
    diagram: {
      type: 'spacedPosts',
      noun,
      layout,
      spacing: toQuantity(spacing, UNITS.meter),
      length,
    },
    answer: createNumberAnswer(postCount, {
      unit: omitChineseNoun(noun),
      form: 'integer',
    }),
    hint: {
      en: `Find the number of gaps first. Then match the ${noun.other} to the gaps, one to one.`,
      zh: `先求间隔数，再把${noun.zh}和间隔一一对应。`,
    },
    steps: [
      {
        en: 'Find the number of gaps.',
        zh: '总长除以间距，求出间隔数。',
        equation: math`${spacing * gapCount} ÷ ${spacing} = ${gapCount}`,
      },
      explainRule(layout, gapCount, postCount),
    ],
    slips: {
      mismatchedPostsAndGaps: postCount === gapCount ? gapCount + 1 : gapCount,
    },
  };
}

function askLength(arrangement: Arrangement): Problem {
  const { noun, line, layout, spacing, gapCount } = arrangement;
  const postCount = gapCount + LAYOUTS[layout].extraPostCount;
  const posts = toQuantity(postCount, noun);
  const question =
    layout === 'loop'
      ? { en: 'How far is it around?', zh: '周长是多少米？' }
      : { en: `How long is the ${line.en}?`, zh: '全长是多少米？' };
  return {
    form: `${layout}Length`,
    prompt: joinSentences([
      tellArrangement(arrangement),
      { en: text`There are ${posts}.`, zh: text`一共有${posts}，` },
      question,
    ]),
    diagram: {
      type: 'spacedPosts',
      noun,
      layout,
      spacing: toQuantity(spacing, UNITS.meter),
      length: math`?`,
    },
    answer: createNumberAnswer(spacing * gapCount, { unit: UNITS.meter }),
    hint: {
      en: 'The length is made of gaps. How many gaps are there?',
      zh: '总长是由间隔组成的，先想有多少个间隔。',
    },
    steps: [
      explainRule(layout, postCount, gapCount),
      {
        en: 'Multiply one gap by the number of gaps.',
        zh: '间距乘间隔数等于总长。',
        equation: math`${spacing} × ${gapCount} = ${spacing * gapCount}`,
      },
    ],
    slips: {
      mismatchedPostsAndGaps:
        spacing * (postCount === gapCount ? gapCount - 1 : postCount),
    },
  };
}

function askIntervalTime(random: Random): Problem {
  const { unit, durations, rule, tell } = random.pickOne(INTERVAL_STORIES);
  const [duration, count] = [
    random.pickOne(durations),
    random.pickInteger(4, 9),
  ];
  const total = duration * (count - 1);
  return {
    form: 'intervalTime',
    prompt: tell(duration, count),
    answer: createNumberAnswer(total, { unit }),
    hint: {
      en: 'Sketch a small case. How many times does the work really happen?',
      zh: '画个简单的图看一看：实际要做几次？',
    },
    steps: [
      { ...rule, equation: math`${count} - 1 = ${count - 1}` },
      {
        en: 'Multiply by the time for each.',
        zh: '再乘每次用的时间。',
        equation: math`${count - 1} × ${duration} = ${total}`,
        diagram: createEqualGroupsModel(count - 1, duration, total),
      },
    ],
    slips: { mismatchedPostsAndGaps: duration * count },
  };
}

export function generateTreePlanting(
  random: Random,
  { maxGapCount, layouts }: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.2)) {
    return askIntervalTime(random);
  }
  const setting = random.pickOne(SETTINGS);
  const arrangement = {
    ...setting,
    layout: random.pickOne(layouts),
    spacing: random.pickOne(setting.spacings),
    gapCount: random.pickInteger(8, maxGapCount),
  };
  // An empty end leaves the last gap's size unstated, so those layouts never ask for the length.
  const canAskLength =
    arrangement.layout === 'bothEnds' || arrangement.layout === 'loop';
  return canAskLength && random.pickBoolean(0.4)
    ? askLength(arrangement)
    : askPostCount(arrangement);
}
