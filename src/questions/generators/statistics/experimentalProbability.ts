import {
  createDecimal,
  createNumberAnswer,
  createRational,
  decimal,
  math,
  pickForLevel,
  text,
  toDecimal,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';

interface Params {
  /** Multiples of 100. */
  trialCounts: number[];
}

interface Experiment {
  event: Bilingual;
  trialLabel: Bilingual;
  successLabel: Bilingual;
  /** The believable probabilities, in percent. */
  percentRange: [minimum: number, maximum: number];
  describeStory: (trialCount: number, successCount: number) => Sentence;
}

const EXPERIMENTS: Experiment[] = [
  {
    event: { en: 'a seed sprouts', zh: '种子发芽' },
    trialLabel: { en: 'Seeds', zh: '种子数' },
    successLabel: { en: 'Sprouted', zh: '发芽数' },
    percentRange: [70, 94],
    describeStory: (trials, successes) => ({
      en: text`Of ${trials} seeds planted, ${successes} sprouted.`,
      zh: text`播下${trials}粒种子，有${successes}粒发芽。`,
    }),
  },
  {
    event: { en: 'a shot goes in', zh: '投篮命中' },
    trialLabel: { en: 'Shots', zh: '投篮次数' },
    successLabel: { en: 'Made', zh: '命中次数' },
    percentRange: [50, 80],
    describeStory: (trials, successes) => ({
      en: text`A player took ${trials} free throws and made ${successes}.`,
      zh: text`一名球员罚球${trials}次，命中${successes}次。`,
    }),
  },
  {
    event: { en: 'the tack lands point up', zh: '图钉钉尖朝上' },
    trialLabel: { en: 'Tosses', zh: '抛掷次数' },
    successLabel: { en: 'Point up', zh: '朝上次数' },
    percentRange: [40, 64],
    describeStory: (trials, successes) => ({
      en: text`A thumbtack was tossed ${trials} times and landed point up ${successes} times.`,
      zh: text`抛一枚图钉${trials}次，有${successes}次钉尖朝上。`,
    }),
  },
  {
    event: { en: 'a spin wins a prize', zh: '转盘中奖' },
    trialLabel: { en: 'Spins', zh: '转动次数' },
    successLabel: { en: 'Prizes', zh: '中奖次数' },
    percentRange: [10, 40],
    describeStory: (trials, successes) => ({
      en: text`A prize wheel was spun ${trials} times and gave ${successes} prizes.`,
      zh: text`抽奖转盘转了${trials}次，有${successes}次中奖。`,
    }),
  },
];
const PRINCIPLE = {
  en: 'Over many trials, the relative frequency settles near the probability.',
  zh: '大量重复试验时，频率会稳定在概率附近。',
};

function askFromTrials(random: Random, { trialCounts }: Params): Problem {
  const { event, percentRange, describeStory } = random.pickOne(EXPERIMENTS);
  const [trialCount, percent] = [
    random.pickOne(trialCounts),
    random.pickInteger(...percentRange),
  ];
  const successCount = (trialCount * percent) / 100;
  const story = describeStory(trialCount, successCount);
  return {
    form: 'fromTrials',
    prompt: {
      en: text`${story.en} Estimate the probability that ${event.en}, to two decimal places.`,
      zh: text`${story.zh}估计${event.zh}的概率（用小数表示，保留两位小数）。`,
    },
    answer: createNumberAnswer(createDecimal(percent, 2), {
      form: 'decimal',
      places: 2,
    }),
    hint: {
      en: 'In what share of the trials did it happen?',
      zh: '这件事发生的次数占试验总次数的多少？',
    },
    steps: [
      PRINCIPLE,
      {
        en: 'Divide the successes by the trials.',
        zh: '用发生的次数除以试验总次数。',
        equation: math`${successCount} ÷ ${trialCount} = ${createDecimal(percent, 2)}`,
      },
    ],
    slips: { gaveOppositeProbability: createDecimal(100 - percent, 2) },
  };
}

function askFromTable(random: Random): Problem {
  const { event, trialLabel, successLabel, percentRange } =
    random.pickOne(EXPERIMENTS);
  const percent = random.pickInteger(...percentRange, 10);
  const trialCounts = [10, 100, 500, 1000];
  const maxErrors = [1, 4, 9, 9];
  const successCounts = trialCounts.map(
    (count, index) =>
      (count * percent) / 100 + random.pickNonZero(maxErrors[index]),
  );
  const estimate = createDecimal(percent, 2);
  return {
    form: 'fromTable',
    prompt: {
      en: `Give the best estimate of the probability that ${event.en}, to one decimal place.`,
      zh: `根据下表，估计${event.zh}的概率（保留一位小数）。`,
    },
    diagram: {
      type: 'table',
      headers: 'column',
      rows: [
        [trialLabel, ...trialCounts],
        [successLabel, ...successCounts],
      ],
    },
    answer: createNumberAnswer(estimate, { places: 1 }),
    hint: {
      en: 'The more trials there are, the more you can trust the relative frequency.',
      zh: '试验次数很多时，频率稳定在哪个数附近？',
    },
    steps: [
      {
        en: 'Find each relative frequency.',
        zh: '算出各组试验的频率。',
        equation: trialCounts.map(
          (count, index) =>
            math`${successCounts[index]} ÷ ${count} = ${decimal`${successCounts[index]} ÷ ${count}`}`,
        ),
      },
      {
        en: text`As the number of trials grows, it settles near ${estimate}.`,
        zh: text`随着试验次数增加，频率稳定在${estimate}附近。`,
      },
    ],
    slips: {
      trustedFewTrials: toDecimal(
        createRational(successCounts[0], trialCounts[0]),
      ),
    },
  };
}

function askBallCount(random: Random): Problem {
  const total = random.pickInteger(20, 80, 20);
  const percent = random.pickInteger(15, 85, 5);
  const frequency = createDecimal(percent, 2);
  const redCount = (total * percent) / 100;
  return {
    form: 'countFromFrequency',
    prompt: {
      en: text`A bag holds ${total} balls. One is drawn and put back many times, and the relative frequency of red settles near ${frequency}. Estimate the number of red balls.`,
      zh: text`袋中有${total}个除颜色外都相同的球。每次摸出一个再放回，大量试验后，摸到红球的频率稳定在${frequency}附近。估计袋中有多少个红球。`,
    },
    answer: createNumberAnswer(redCount),
    hint: {
      en: 'The relative frequency estimates the share of the balls that are red.',
      zh: '用频率估计概率，也就是红球占总数的比例。',
    },
    steps: [
      PRINCIPLE,
      {
        en: 'Take that share of all the balls.',
        zh: '用球的总数乘这个概率。',
        equation: math`${total} × ${frequency} = ${redCount}`,
      },
    ],
    slips: {
      gaveOppositeProbability: total - redCount,
      confusedPercentWithAmount: percent,
    },
  };
}

export function generateExperimentalProbability(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromTrials, askFromTable],
    [askBallCount],
  )(random, params);
}
