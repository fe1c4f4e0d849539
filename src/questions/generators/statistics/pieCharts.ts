import {
  COUNT_UNITS,
  createNumberAnswer,
  createPercentAnswer,
  decimal,
  joinValues,
  math,
  pickForLevel,
  sortAscending,
  text,
  toPercent,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { pickPartition } from './dataSets';
import {
  pickSurvey,
  toHeading,
  type Survey,
  type SurveyEntry,
} from './surveys';

interface Params {
  /** Multiples of 20, so that every sector is a whole number of students. */
  totals: number[];
}

/** Each entry's `count` is its percent of `total`. */
interface PieData extends Survey {
  target: SurveyEntry;
  total: number;
}

const PERCENT_STEP = 5;
/** A larger sector would crowd the labels of the other three together. */
const MAX_SECTOR_PERCENT = 50;

function createChart(
  { title, entries }: Survey,
  hiddenEntry?: SurveyEntry,
): Diagram {
  return {
    type: 'pieChart',
    title,
    sectors: entries.map(entry => ({
      name: toHeading(entry.name),
      percent: entry === hiddenEntry ? null : entry.count,
    })),
  };
}

function explainSector({ name, count }: SurveyEntry): Step {
  return {
    en: text`The sector for ${name.en} is ${toPercent(count)} of the whole.`,
    zh: text`选${name.zh}的人数占总人数的${toPercent(count)}。`,
  };
}

function askMissingPercent(data: PieData): Problem {
  const { entries, target } = data;
  const knownPercents = entries
    .filter(entry => entry !== target)
    .map(({ count }) => toPercent(count));
  const knownTotal = 100 - target.count;
  return {
    form: 'missingPercent',
    prompt: {
      en: `What percent of the students chose ${target.name.en}?`,
      zh: `选${target.name.zh}的人数占总人数的百分之几？`,
    },
    diagram: createChart(data, target),
    answer: createPercentAnswer(target.count),
    hint: {
      en: text`All the sectors together make ${toPercent(100)}.`,
      zh: text`各部分所占的百分比之和是${toPercent(100)}。`,
    },
    steps: [
      {
        en: 'Add the sectors you know.',
        zh: '先把已知的百分比加起来。',
        equation: math`${joinValues(knownPercents, '+')} = ${knownTotal}%`,
      },
      {
        en: 'Subtract from the whole circle.',
        zh: text`再用${toPercent(100)}减去这个和。`,
        equation: math`100% - ${knownTotal}% = ${target.count}%`,
      },
    ],
    slips: { stoppedAfterFirstStep: knownTotal },
  };
}

function askSectorCount(data: PieData): Problem {
  const { target, total } = data;
  const studentCount = (total * target.count) / 100;
  return {
    form: 'sectorCount',
    prompt: {
      en: text`${total} students voted. How many chose ${target.name.en}?`,
      zh: text`一共调查了${total}人，选${target.name.zh}的有多少人？`,
    },
    diagram: createChart(data),
    answer: createNumberAnswer(studentCount, { unit: COUNT_UNITS.student }),
    hint: {
      en: 'Find the percent for that sector, and take that percent of the total.',
      zh: '求一个数的百分之几是多少，用乘法。',
    },
    steps: [
      explainSector(target),
      {
        en: 'Multiply the total by that percent.',
        zh: '用总人数乘这个百分比。',
        equation: math`${total} × ${target.count}% = ${studentCount}`,
      },
    ],
    slips: { confusedPercentWithAmount: target.count },
  };
}

function askTotal(data: PieData): Problem {
  const { target, total } = data;
  const studentCount = (total * target.count) / 100;
  return {
    form: 'totalFromSector',
    prompt: {
      en: text`${studentCount} students chose ${target.name.en}. How many students voted in all?`,
      zh: text`选${target.name.zh}的有${studentCount}人，一共调查了多少人？`,
    },
    diagram: createChart(data),
    answer: createNumberAnswer(total, { unit: COUNT_UNITS.student }),
    hint: {
      en: 'You know a part and its percent. Work back to the whole.',
      zh: '已知一个数的百分之几是多少，求这个数，用除法。',
    },
    steps: [
      explainSector(target),
      {
        en: 'Divide the part by its percent.',
        zh: '用这部分的人数除以它所占的百分比。',
        equation: math`${studentCount} ÷ ${target.count}% = ${total}`,
      },
    ],
    slips: {
      tookPercentOfThePart: decimal`${studentCount} × ${target.count}%`,
    },
  };
}

function askCentralAngle(data: PieData): Problem {
  const { target } = data;
  const angle = (360 * target.count) / 100;
  return {
    form: 'centralAngle',
    prompt: {
      en: `What is the central angle of the sector for ${target.name.en}?`,
      zh: `表示${target.name.zh}的扇形的圆心角是多少度？`,
    },
    diagram: createChart(data),
    answer: createNumberAnswer(angle, { layout: math`□°` }),
    hint: {
      en: 'The sector takes the same percent of a full turn.',
      zh: '这部分占总数的百分之几，圆心角就占周角的百分之几。',
    },
    steps: [
      explainSector(target),
      {
        en: 'Take that percent of a full turn.',
        zh: '用周角的度数乘这个百分比。',
        equation: math`360° × ${target.count}% = ${angle}°`,
      },
    ],
    slips: { confusedPercentWithAmount: target.count },
  };
}

export function generatePieCharts(
  random: Random,
  { totals }: Params,
  { level }: GeneratorContext,
): Problem {
  const [smallest, small, large, largest] = sortAscending(
    random.pickWhere(
      () => pickPartition(random, 100 / PERCENT_STEP, 4, 2),
      shares => Math.max(...shares) * PERCENT_STEP <= MAX_SECTOR_PERCENT,
    ),
  ).map(share => share * PERCENT_STEP);
  // Large and small sectors alternate, which keeps neighboring labels apart.
  const survey = pickSurvey(
    random,
    random.pickOne([
      [largest, small, large, smallest],
      [small, largest, smallest, large],
      [large, smallest, largest, small],
    ]),
  );
  const askForm = pickForLevel(
    random,
    level,
    [askMissingPercent, askSectorCount],
    [askTotal, askCentralAngle],
  );
  return askForm({
    ...survey,
    target: random.pickOne(survey.entries),
    total: random.pickOne(totals),
  });
}
