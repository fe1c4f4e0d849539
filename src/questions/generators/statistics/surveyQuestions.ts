import {
  COUNT_UNITS,
  createNumberAnswer,
  joinLines,
  OBJECTS,
  sumNumbers,
  text,
  toQuantity,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { createSumEquation, explainComparing } from './dataSets';
import { listCounts } from './sortingProps';
import { toHeading, type Survey, type SurveyEntry } from './surveys';

/** One way of showing a survey, with the method for reading it. */
export interface SurveyChart {
  survey: Survey;
  diagram: Diagram;
  hint: Sentence;
  explainReading: (entries: SurveyEntry[]) => Step[];
  /** The slips for a question whose answer `solve` computes from a way of reading each count. */
  listMisreadings?: (
    solve: (readCount: (count: number) => number) => number,
  ) => Problem['slips'];
}

type SurveyQuestion = Omit<Problem, 'hint'>;

export function createSurveyBarChart(
  { title, entries }: Survey,
  step: number,
): Diagram {
  const values = listCounts(entries);
  return {
    type: 'barChart',
    title,
    xAxis: { categories: entries.map(({ name }) => toHeading(name)) },
    yAxis: {
      maximum: Math.ceil(Math.max(...values) / step) * step,
      step,
      title: { en: 'Students', zh: '人数' },
    },
    series: [{ values }],
  };
}

export function createSurveyPictureGraph(
  { title, entries }: Survey,
  scale: number,
): Diagram {
  return {
    type: 'pictureGraph',
    title,
    rows: entries.map(({ name, count }) => ({
      name: toHeading(name),
      symbol: OBJECTS.star,
      symbolCount: count / scale,
    })),
    symbolValue: toQuantity(scale, COUNT_UNITS.student),
  };
}

export function explainCounts(entries: SurveyEntry[]): Step {
  const english = entries.map(
    ({ name, count }) =>
      text`${toQuantity(count, COUNT_UNITS.student)} chose ${name.en}`,
  );
  const chinese = entries.map(
    ({ name, count }) => text`选${name.zh}的有${count}人`,
  );
  return {
    en: text`${joinLines(english, '. ')}.`,
    zh: text`${joinLines(chinese, '，')}。`,
  };
}

export function explainAddingVotes(counts: number[]): Step {
  return {
    en: 'Add them together.',
    zh: '把人数加起来。',
    equation: createSumEquation(counts),
  };
}

function askCount(random: Random, chart: SurveyChart): SurveyQuestion {
  const [entry, other] = random.pickMany(chart.survey.entries, 2);
  return {
    form: 'count',
    prompt: {
      en: `How many students chose ${entry.name.en}?`,
      zh: `选${entry.name.zh}的有多少人？`,
    },
    answer: createNumberAnswer(entry.count, { unit: COUNT_UNITS.student }),
    steps: chart.explainReading([entry]),
    slips: {
      ...chart.listMisreadings?.(readCount => readCount(entry.count)),
      readWrongCategory: other.count,
    },
  };
}

function askDifference(random: Random, chart: SurveyChart): SurveyQuestion {
  const [first, second] = random.pickMany(chart.survey.entries, 2);
  const isMore = first.count > second.count;
  return {
    form: 'difference',
    prompt: {
      en: `How many ${isMore ? 'more' : 'fewer'} students chose ${first.name.en} than ${second.name.en}?`,
      zh: `选${first.name.zh}的比选${second.name.zh}的${isMore ? '多' : '少'}几人？`,
    },
    answer: createNumberAnswer(Math.abs(first.count - second.count), {
      unit: COUNT_UNITS.student,
    }),
    steps: [
      ...chart.explainReading([first, second]),
      explainComparing(first.count, second.count),
    ],
    slips: {
      ...chart.listMisreadings?.(readCount =>
        Math.abs(readCount(first.count) - readCount(second.count)),
      ),
      addedToCompare: first.count + second.count,
      gaveAmountNotDifference: first.count,
    },
  };
}

function solveTotal(
  chart: SurveyChart,
  entries: SurveyEntry[],
): Pick<Problem, 'answer' | 'steps' | 'slips'> {
  const counts = listCounts(entries);
  return {
    answer: createNumberAnswer(sumNumbers(counts), {
      unit: COUNT_UNITS.student,
    }),
    steps: [...chart.explainReading(entries), explainAddingVotes(counts)],
    slips: {
      ...chart.listMisreadings?.(readCount =>
        sumNumbers(counts.map(readCount)),
      ),
      leftOutOneGroup: sumNumbers(counts.slice(0, -1)),
    },
  };
}

function askPairTotal(random: Random, chart: SurveyChart): SurveyQuestion {
  const [first, second] = random.pickMany(chart.survey.entries, 2);
  return {
    form: 'pairTotal',
    prompt: {
      en: `How many students in all chose ${first.name.en} or ${second.name.en}?`,
      zh: `选${first.name.zh}的和选${second.name.zh}的一共有多少人？`,
    },
    ...solveTotal(chart, [first, second]),
  };
}

function askTotal(_random: Random, chart: SurveyChart): SurveyQuestion {
  return {
    form: 'total',
    prompt: {
      en: 'Each student voted once. How many students voted?',
      zh: '每人只选一项，一共调查了多少人？',
    },
    ...solveTotal(chart, chart.survey.entries),
  };
}

/** The survey's counts must all differ. */
export function askAboutSurvey(
  random: Random,
  chart: SurveyChart,
  { level }: GeneratorContext,
): Problem {
  const askForm = random.pickOne(
    level === 'easy'
      ? [askCount, askCount, askDifference]
      : [askCount, askDifference, askDifference, askPairTotal, askTotal],
  );
  return {
    ...askForm(random, chart),
    diagram: chart.diagram,
    hint: chart.hint,
  };
}
