import {
  createNumberAnswer,
  createRange,
  createRational,
  joinSentences,
  math,
  pickForLevel,
  text,
  toQuantity,
  UNITS,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { pickStory, type Story } from './graphStories';

interface Params {
  /** In grid cells. */
  maxStageLength: number;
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

const RATE_HINT = {
  en: 'Which part of the graph shows this? How big is the change, and how long does it take?',
  zh: '先找到对应的那一段图象：变化了多少？用了多长时间？',
};

function pickGraph(random: Random, maxStageLength: number): StoryGraph {
  const story = pickStory(random);
  const { minutesPerCell, unitsPerCell } = story;
  // Each rate is an integer, and each slope is between 1 and 3 in cell units, which keeps speeds realistic.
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
        zh: text`看图象中水平的一段：两端的横坐标分别是${pauseStart}和${pauseEnd}。`,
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
        zh: text`看最后一段图象：从${toQuantity(peak, story.unit)}减少到${0}，先求所用的时间。`,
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
  return pickForLevel(
    random,
    level,
    [askPause, askRisingRate],
    [askFallingRate],
  )(random, params);
}
