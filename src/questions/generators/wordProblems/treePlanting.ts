import type { PostLayout } from '../../../figures/diagrams/wordProblems/spacedPosts';
import {
  capitalizeText,
  createNumberAnswer,
  joinSentences,
  math,
  omitChineseNoun,
  text,
  toQuantity,
  UNITS,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { createEqualGroupsModel } from './barModels';
import {
  INTERVAL_STORIES,
  SPACING_SITUATIONS,
  type SpacingSituation,
} from './spacingSituations';

interface Params {
  maxGapCount: number;
  layouts: PostLayout[];
}

interface Arrangement extends SpacingSituation {
  layout: PostLayout;
  spacing: number;
  gapCount: number;
}

/** A number of posts or of gaps. `zh` names the number, as in 间隔数. */
interface NamedCount {
  count: number;
  one: string;
  other: string;
  zh: string;
}

const LAYOUTS: Record<
  PostLayout,
  { extraPostCount: number; ends: Bilingual; condition: Bilingual }
> = {
  bothEnds: {
    extraPostCount: 1,
    ends: { en: ', with one at each end', zh: '（两端都有）' },
    condition: { en: 'With one at each end', zh: '两端都有' },
  },
  oneEnd: {
    extraPostCount: 0,
    ends: {
      en: ', with one at the start but none at the end',
      zh: '（一端有，一端没有）',
    },
    condition: { en: 'With one end empty', zh: '只有一端有' },
  },
  noEnds: {
    extraPostCount: -1,
    ends: {
      en: ', leaving a full gap at both ends',
      zh: '（两端各空一个间隔）',
    },
    condition: { en: 'With both ends empty', zh: '两端都没有' },
  },
  loop: {
    extraPostCount: 0,
    ends: { en: '', zh: '' },
    condition: { en: 'Around a loop', zh: '围成一圈' },
  },
};

function countGaps({ gapCount }: Arrangement): NamedCount {
  return { count: gapCount, one: 'gap', other: 'gaps', zh: '间隔数' };
}

function countPosts({ noun, layout, gapCount }: Arrangement): NamedCount {
  return {
    count: gapCount + LAYOUTS[layout].extraPostCount,
    one: noun.one,
    other: noun.other,
    zh: `${noun.zh}的${noun.measureWord}数`,
  };
}

function explainRule(
  layout: PostLayout,
  known: NamedCount,
  unknown: NamedCount,
): Step {
  const { condition } = LAYOUTS[layout];
  if (unknown.count === known.count) {
    return {
      en: text`${condition.en}, there are as many ${unknown.other} as ${known.other}: ${unknown.count}.`,
      zh: text`${condition.zh}，${unknown.zh}等于${known.zh}，也是${unknown.count}。`,
    };
  }
  const isMore = unknown.count > known.count;
  return {
    en: `${condition.en}, there is one ${isMore ? 'more' : 'fewer'} ${unknown.one} than there are ${known.other}.`,
    zh: text`${condition.zh}，${unknown.zh}比${known.zh}${isMore ? '多' : '少'}${1}。`,
    equation: math`${known.count} ${isMore ? '+' : '-'} 1 = ${unknown.count}`,
  };
}

function describeArrangement({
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
  const { noun, line, loop, layout, spacing, gapCount } = arrangement;
  const site = layout === 'loop' ? loop : line;
  const length = toQuantity(spacing * gapCount, UNITS.meter);
  const namedPostCount = countPosts(arrangement);
  const postCount = namedPostCount.count;
  const extent =
    layout === 'loop'
      ? { en: 'around', zh: '周长' }
      : { en: 'long', zh: '全长' };
  return {
    form: `${layout}Count`,
    prompt: joinSentences([
      describeArrangement(arrangement),
      {
        en: text`The ${site.en} is ${length} ${extent.en}. How many ${noun.other} are there?`,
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
      explainRule(layout, countGaps(arrangement), namedPostCount),
    ],
    slips: {
      mismatchedPostsAndGaps: postCount === gapCount ? gapCount + 1 : gapCount,
    },
  };
}

function askLength(arrangement: Arrangement): Problem {
  const { noun, line, layout, spacing, gapCount } = arrangement;
  const namedPostCount = countPosts(arrangement);
  const postCount = namedPostCount.count;
  const posts = toQuantity(postCount, noun);
  const question =
    layout === 'loop'
      ? { en: 'How far is it around?', zh: '周长是多少米？' }
      : { en: `How long is the ${line.en}?`, zh: '全长是多少米？' };
  return {
    form: `${layout}Length`,
    prompt: joinSentences([
      describeArrangement(arrangement),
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
      explainRule(layout, namedPostCount, countGaps(arrangement)),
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
  const { unit, durations, hint, rule, describeStory } =
    random.pickOne(INTERVAL_STORIES);
  const [duration, count] = [
    random.pickOne(durations),
    random.pickInteger(4, 9),
  ];
  const total = duration * (count - 1);
  return {
    form: 'intervalTime',
    prompt: describeStory(duration, count),
    answer: createNumberAnswer(total, { unit }),
    hint,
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
  const situation = random.pickOne(SPACING_SITUATIONS);
  const arrangement = {
    ...situation,
    layout: random.pickOne(layouts),
    spacing: random.pickOne(situation.spacings),
    gapCount: random.pickInteger(8, maxGapCount),
  };
  // An empty end leaves the last gap's size unstated, so those layouts never ask for the length.
  const canAskLength =
    arrangement.layout === 'bothEnds' || arrangement.layout === 'loop';
  return canAskLength && random.pickBoolean(0.4)
    ? askLength(arrangement)
    : askPostCount(arrangement);
}
