import {
  createNumberAnswer,
  createRange,
  createRational,
  joinSentences,
  math,
  pickPeople,
  text,
  toOrdinal,
  toQuantity,
  UNITS,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
  type Unit,
} from '../../authoring';

interface Params {
  /** In grid cells. */
  maxStageLength: number;
}

interface Story {
  opening: Sentence;
  yTitle: Sentence;
  pauseQuestion: Sentence;
  riseQuestion: Sentence;
  fallQuestion: Sentence;
  unit: Unit;
  minutesPerCell: number;
  unitsPerCell: number;
}

/** A quantity that rises from 0 to `peak`, stays there, and falls back to 0. Times are in minutes. */
interface StoryGraph {
  story: Story;
  diagram: Diagram;
  peak: number;
  pauseStart: number;
  pauseEnd: number;
  end: number;
}

const TRIPS = [
  {
    verb: { en: 'walks to the library', zh: '步行去图书馆' },
    minutesPerCell: 5,
    unitsPerCell: 150,
  },
  {
    verb: { en: 'bikes to the park', zh: '骑车去公园' },
    minutesPerCell: 5,
    unitsPerCell: 400,
  },
  {
    verb: { en: 'jogs to the bakery', zh: '跑步去面包店' },
    minutesPerCell: 2,
    unitsPerCell: 100,
  },
];

const OTHER_STORIES: Story[] = [
  {
    opening: {
      en: 'A tub is filled, left for a while, then drained.',
      zh: '浴缸先注水，过一会儿再放空。',
    },
    yTitle: { en: 'Water (L)', zh: '水量（升）' },
    pauseQuestion: {
      en: 'How long does the water stay level?',
      zh: '水量保持不变的时间有多长？',
    },
    riseQuestion: {
      en: 'How many liters flow in each minute?',
      zh: '注水时每分钟注入多少升？',
    },
    fallQuestion: {
      en: 'How many liters drain each minute?',
      zh: '放水时每分钟放出多少升？',
    },
    unit: UNITS.liter,
    minutesPerCell: 5,
    unitsPerCell: 30,
  },
  {
    opening: {
      en: 'A drone climbs, hovers, then lands.',
      zh: '无人机先上升，再悬停，最后降落。',
    },
    yTitle: { en: 'Height (m)', zh: '高度（米）' },
    pauseQuestion: { en: 'How long does it hover?', zh: '它悬停了多长时间？' },
    riseQuestion: {
      en: 'How many meters does it climb each minute?',
      zh: '它每分钟上升多少米？',
    },
    fallQuestion: {
      en: 'How many meters does it come down each minute?',
      zh: '它每分钟下降多少米？',
    },
    unit: UNITS.meter,
    minutesPerCell: 1,
    unitsPerCell: 20,
  },
  {
    opening: {
      en: 'A diver goes down, explores a reef, then comes up.',
      zh: '潜水员下潜后停留观察，再浮出水面。',
    },
    yTitle: { en: 'Depth (m)', zh: '深度（米）' },
    pauseQuestion: {
      en: 'How long is the diver at the reef?',
      zh: '潜水员停留了多长时间？',
    },
    riseQuestion: {
      en: 'How many meters does the diver go down each minute?',
      zh: '每分钟下潜多少米？',
    },
    fallQuestion: {
      en: 'How many meters does the diver come up each minute?',
      zh: '每分钟上浮多少米？',
    },
    unit: UNITS.meter,
    minutesPerCell: 2,
    unitsPerCell: 4,
  },
];

const RATE_HINT = {
  en: 'Find the right part of the graph. How much changes there, and how long does it take?',
  zh: '先找到对应的那一段图象：变化了多少？用了多长时间？',
};

function pickStory(random: Random): Story {
  const [{ name, subject, pronounZh }] = pickPeople(random, 1);
  const trips = TRIPS.map(({ verb, ...scales }) => ({
    ...scales,
    unit: UNITS.meter,
    opening: {
      en: text`${name} ${verb.en}, stays a while, then goes home.`,
      zh: text`${name}从家${verb.zh}，停留后原路返回。`,
    },
    yTitle: { en: 'Distance from home (m)', zh: '离家的距离（米）' },
    pauseQuestion: {
      en: text`How long does ${subject} stay?`,
      zh: text`${pronounZh}停留了多长时间？`,
    },
    riseQuestion: {
      en: text`How far does ${subject} go each minute on the way there?`,
      zh: '去时每分钟行多少米？',
    },
    fallQuestion: {
      en: text`How far does ${subject} go each minute on the way home?`,
      zh: '返回时每分钟行多少米？',
    },
  }));
  return random.pickOne([...trips, ...OTHER_STORIES]);
}

function pickGraph(random: Random, maxStageLength: number): StoryGraph {
  const story = pickStory(random);
  const { minutesPerCell, unitsPerCell } = story;
  // Each slope is a whole number a minute, and 1 to 3 cells for each cell of time so that speeds are believable.
  const [peakCells, riseCells, fallCells] = random.pickWhere(
    () => [
      random.pickInteger(2, 6),
      ...random.pickMany(createRange(1, maxStageLength + 1), 2),
    ],
    ([height, ...widths]) =>
      widths.every(
        width =>
          height >= width &&
          height <= 3 * width &&
          (height * unitsPerCell) % (width * minutesPerCell) === 0,
      ),
  );
  const peak = peakCells * unitsPerCell;
  const pauseStart = riseCells * minutesPerCell;
  const pauseEnd =
    pauseStart + random.pickInteger(1, maxStageLength) * minutesPerCell;
  const end = pauseEnd + fallCells * minutesPerCell;
  const diagram: Diagram = {
    type: 'lineChart',
    xAxis: {
      maximum: end,
      step: minutesPerCell,
      title: { en: 'Time (min)', zh: '时间（分）' },
    },
    yAxis: {
      maximum: 6 * unitsPerCell,
      step: unitsPerCell,
      title: story.yTitle,
    },
    series: [
      {
        points: [
          [0, 0],
          [pauseStart, peak],
          [pauseEnd, peak],
          [end, 0],
        ],
      },
    ],
  };
  return { story, diagram, peak, pauseStart, pauseEnd, end };
}

function explainRate(change: number, minutes: number): Step {
  return {
    en: 'Divide the change by the time it takes.',
    zh: '用变化量除以所用的时间。',
    equation: math`${change} ÷ ${minutes} = ${change / minutes}`,
  };
}

function askPause(random: Random, { maxStageLength }: Params): Problem {
  const { story, diagram, pauseStart, pauseEnd } = pickGraph(
    random,
    maxStageLength,
  );
  return {
    form: 'pause',
    prompt: joinSentences([story.opening, story.pauseQuestion]),
    diagram,
    answer: createNumberAnswer(pauseEnd - pauseStart, { unit: UNITS.minute }),
    hint: {
      en: 'What does the graph look like while time passes but nothing else changes?',
      zh: '时间在增加而另一个量不变时，图象是什么样的？',
    },
    steps: [
      {
        en: text`The graph is flat from minute ${pauseStart} to minute ${pauseEnd}.`,
        zh: text`图象的水平段从${toOrdinal(pauseStart)}分钟开始，到${toOrdinal(pauseEnd)}分钟结束。`,
      },
      {
        en: 'Subtract the start time from the end time.',
        zh: '用结束的时刻减去开始的时刻。',
        equation: math`${pauseEnd} - ${pauseStart} = ${pauseEnd - pauseStart}`,
      },
    ],
    slips: { readGraphTimeAsDuration: pauseEnd },
  };
}

function askRisingRate(random: Random, { maxStageLength }: Params): Problem {
  const { story, diagram, peak, pauseStart } = pickGraph(
    random,
    maxStageLength,
  );
  return {
    form: 'risingRate',
    prompt: joinSentences([story.opening, story.riseQuestion]),
    diagram,
    answer: createNumberAnswer(peak / pauseStart, { unit: story.unit }),
    hint: RATE_HINT,
    steps: [
      {
        en: text`The first part of the graph reaches ${toQuantity(peak, story.unit)} in ${toQuantity(pauseStart, UNITS.minute)}.`,
        zh: text`看第一段图象：经过${toQuantity(pauseStart, UNITS.minute)}，达到${toQuantity(peak, story.unit)}。`,
      },
      explainRate(peak, pauseStart),
    ],
    slips: { readGraphHeightAsRate: peak },
  };
}

function askFallingRate(random: Random, { maxStageLength }: Params): Problem {
  const { story, diagram, peak, pauseEnd, end } = pickGraph(
    random,
    maxStageLength,
  );
  const minutes = end - pauseEnd;
  return {
    form: 'fallingRate',
    prompt: joinSentences([story.opening, story.fallQuestion]),
    diagram,
    answer: createNumberAnswer(peak / minutes, { unit: story.unit }),
    hint: RATE_HINT,
    steps: [
      {
        en: text`The last part of the graph drops by ${toQuantity(peak, story.unit)}. Find how long that takes.`,
        zh: text`最后一段图象减少了${toQuantity(peak, story.unit)}，先求所用的时间。`,
        equation: math`${end} - ${pauseEnd} = ${minutes}`,
      },
      explainRate(peak, minutes),
    ],
    slips: {
      readGraphTimeAsDuration: createRational(peak, end),
      readGraphHeightAsRate: peak,
    },
  };
}

export function generateStoryGraphs(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const easyForms = [askPause, askRisingRate];
  const forms = level === 'easy' ? easyForms : [...easyForms, askFallingRate];
  return random.pickOne(forms)(random, params);
}
