import {
  COUNT_UNITS,
  createChoiceAnswer,
  createNumberAnswer,
  sumNumbers,
  text,
  toList,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  createSumEquation,
  explainComparing,
  findMaxIndex,
  hasUniqueMaximum,
  pickIntegers,
} from './dataSets';
import { explainAddingVotes } from './surveyQuestions';
import { pickSurvey, toHeading } from './surveys';

interface Params {
  maxCount: number;
}

interface Column {
  name: Bilingual;
  boys: number;
  girls: number;
}

const COLUMN_COUNT = 3;
const GROUP_NAMES = {
  boys: { en: 'boys', zh: '男生' },
  girls: { en: 'girls', zh: '女生' },
};
const COLUMN_HINT = {
  en: 'Find that column. It has one number for boys and one for girls.',
  zh: '找到这一列，里面有男生和女生两个数。',
};

function explainColumn({ name, boys, girls }: Column): Step {
  return {
    en: text`Read down the column for ${name.en}: ${boys} boys and ${girls} girls.`,
    zh: text`竖着看${name.zh}这一列：男生${boys}人，女生${girls}人。`,
  };
}

function askRowTotal(random: Random, columns: Column[]): Problem {
  const [group, otherGroup] = random.shuffleItems(['boys', 'girls'] as const);
  const { en, zh } = GROUP_NAMES[group];
  const counts = columns.map(column => column[group]);
  return {
    form: 'rowTotal',
    prompt: {
      en: `Each student voted once. How many ${en} voted?`,
      zh: `每人只选一项，参加调查的${zh}一共有多少人？`,
    },
    answer: createNumberAnswer(sumNumbers(counts), {
      unit: COUNT_UNITS.student,
    }),
    hint: {
      en: `Use every number in the row for ${en}.`,
      zh: `${zh}这一行的每个数都要用到。`,
    },
    steps: [
      {
        en: `Read across the row for ${en}.`,
        zh: `横着看${zh}这一行。`,
        equation: toList(counts),
      },
      explainAddingVotes(counts),
    ],
    slips: {
      readWrongCategory: sumNumbers(columns.map(column => column[otherGroup])),
      leftOutOneGroup: counts[0] + counts[1],
    },
  };
}

function askColumnTotal(random: Random, columns: Column[]): Problem {
  const column = random.pickOne(columns);
  const { name, boys, girls } = column;
  return {
    form: 'columnTotal',
    prompt: {
      en: `How many students in all chose ${name.en}?`,
      zh: `选${name.zh}的一共有多少人？`,
    },
    answer: createNumberAnswer(boys + girls, { unit: COUNT_UNITS.student }),
    hint: COLUMN_HINT,
    steps: [
      explainColumn(column),
      {
        en: 'Add the boys and the girls.',
        zh: '把男生和女生的人数加起来。',
        equation: createSumEquation([boys, girls]),
      },
    ],
    slips: { leftOutOneGroup: boys },
  };
}

function askColumnGap(random: Random, columns: Column[]): Problem {
  const column = random.pickOne(columns);
  const { name, boys, girls } = column;
  const [larger, smaller] =
    boys > girls
      ? [GROUP_NAMES.boys, GROUP_NAMES.girls]
      : [GROUP_NAMES.girls, GROUP_NAMES.boys];
  return {
    form: 'columnGap',
    prompt: {
      en: `How many more ${larger.en} than ${smaller.en} chose ${name.en}?`,
      zh: `选${name.zh}的${larger.zh}比${smaller.zh}多几人？`,
    },
    answer: createNumberAnswer(Math.abs(boys - girls), {
      unit: COUNT_UNITS.student,
    }),
    hint: COLUMN_HINT,
    steps: [explainColumn(column), explainComparing(boys, girls)],
    slips: {
      addedToCompare: boys + girls,
      gaveAmountNotDifference: Math.max(boys, girls),
    },
  };
}

function askMostPopular(_random: Random, columns: Column[]): Problem {
  const names = columns.map(({ name }) => toHeading(name));
  const { name, boys, girls } =
    columns[findMaxIndex(columns.map(column => column.boys + column.girls))];
  return {
    form: 'mostPopular',
    prompt: {
      en: 'Counting boys and girls together, which choice got the most votes?',
      zh: '把男生和女生合起来看，选哪一项的人最多？',
    },
    answer: createChoiceAnswer(toHeading(name), names),
    hint: {
      en: 'Find the total of each column before you compare.',
      zh: '先算出每一列的合计，再比较。',
    },
    steps: [
      {
        en: 'Add each column.',
        zh: '算出每一列的合计。',
        equation: columns.map(column =>
          createSumEquation([column.boys, column.girls]),
        ),
      },
      {
        en: text`The greatest total is ${boys + girls}, for ${name.en}.`,
        zh: text`选${name.zh}的最多，有${boys + girls}人。`,
      },
    ],
    slips: {
      leftOutOneGroup: names[findMaxIndex(columns.map(column => column.boys))],
    },
  };
}

export function generateTwoWayCountTables(
  random: Random,
  { maxCount }: Params,
  { level }: GeneratorContext,
): Problem {
  const boyCounts = pickIntegers(random, COLUMN_COUNT, 2, maxCount);
  const girlCounts = random.pickWhere(
    () => pickIntegers(random, COLUMN_COUNT, 2, maxCount),
    counts =>
      counts.every((count, index) => count !== boyCounts[index]) &&
      hasUniqueMaximum(counts.map((count, index) => count + boyCounts[index])),
  );
  const { title, entries } = pickSurvey(random, boyCounts);
  const columns = entries.map(({ name, count }, index) => ({
    name,
    boys: count,
    girls: girlCounts[index],
  }));
  const askForm = random.pickOne(
    level === 'easy'
      ? [askColumnTotal, askColumnGap]
      : [askRowTotal, askColumnTotal, askColumnGap, askMostPopular],
  );
  return {
    ...askForm(random, columns),
    diagram: {
      type: 'table',
      title,
      headers: 'both',
      rows: [
        ['', ...columns.map(({ name }) => toHeading(name))],
        [toHeading(GROUP_NAMES.boys), ...boyCounts],
        [toHeading(GROUP_NAMES.girls), ...girlCounts],
      ],
    },
  };
}
