import {
  createPercentAnswer,
  math,
  sumNumbers,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { createSumEquation, pickIntegers, pickPartition } from './dataSets';

interface Params {
  /** Factors of 100, so that every percent is a whole number. */
  groupSizes: number[];
}

interface Trait {
  label: Bilingual;
  /** Completes "students who …" and "……的学生". */
  predicate: Bilingual;
}

type Base = 'row' | 'column' | 'table';

function defineTrait(labelEn: string, predicateEn: string, zh: string): Trait {
  return { label: { en: labelEn, zh }, predicate: { en: predicateEn, zh } };
}

const CONTEXTS = [
  {
    rows: [
      defineTrait('Bus', 'take the bus', '乘车上学'),
      defineTrait('Walk', 'walk to school', '步行上学'),
    ],
    columns: [
      defineTrait('Bike', 'own a bike', '有自行车'),
      defineTrait('No bike', 'own no bike', '没有自行车'),
    ],
  },
  {
    rows: [
      defineTrait('Sport', 'play a sport', '参加球队'),
      defineTrait('No sport', 'play no sport', '未参加球队'),
    ],
    columns: [
      defineTrait('Band', 'are in the band', '参加乐队'),
      defineTrait('No band', 'are not in the band', '未参加乐队'),
    ],
  },
  {
    rows: [
      defineTrait('Pet', 'have a pet', '养宠物'),
      defineTrait('No pet', 'have no pet', '不养宠物'),
    ],
    columns: [
      defineTrait('Cats', 'prefer cats', '更喜欢猫'),
      defineTrait('Dogs', 'prefer dogs', '更喜欢狗'),
    ],
  },
  {
    rows: [
      defineTrait('City', 'live in the city', '住在城区'),
      defineTrait('Suburb', 'live in a suburb', '住在郊区'),
    ],
    columns: [
      defineTrait('Can swim', 'can swim', '会游泳'),
      defineTrait('Cannot', 'cannot swim', '不会游泳'),
    ],
  },
];

/** The target cell, its row neighbor, its column neighbor and the opposite cell. The base totals `groupSize`. */
function pickCells(random: Random, base: Base, groupSize: number): number[] {
  if (base === 'table') {
    return pickPartition(random, groupSize, 4, 2);
  }
  const [target, neighbor] = pickPartition(random, groupSize, 2, 2);
  const [other, opposite] = pickIntegers(random, 2, 3, groupSize - 2);
  return base === 'row'
    ? [target, neighbor, other, opposite]
    : [target, other, neighbor, opposite];
}

function createPrompt(
  base: Base,
  row: Bilingual,
  column: Bilingual,
): Bilingual {
  if (base === 'table') {
    return {
      en: `What percent of all the students ${row.en} and ${column.en}?`,
      zh: `${row.zh}且${column.zh}的学生占全部学生的百分之几？`,
    };
  }
  const [given, asked] = base === 'row' ? [row, column] : [column, row];
  return {
    en: `Of the students who ${given.en}, what percent ${asked.en}?`,
    zh: `${given.zh}的学生中，${asked.zh}的占百分之几？`,
  };
}

function nameWhole(base: Base, row: Bilingual, column: Bilingual): Bilingual {
  if (base === 'table') {
    return { en: 'all the students', zh: '全部学生' };
  }
  const { en, zh } = base === 'row' ? row : column;
  return { en: `the students who ${en}`, zh: `${zh}的学生` };
}

/** Puts `target` at `index` of a pair. */
function arrangePair<Item>(target: Item, other: Item, index: number): Item[] {
  return index === 0 ? [target, other] : [other, target];
}

export function generateTwoWayFrequency(
  random: Random,
  { groupSizes }: Params,
  { level }: GeneratorContext,
): Problem {
  const { rows, columns } = random.pickOne(CONTEXTS);
  const base = random.pickOne<Base>(
    level === 'easy' ? ['row', 'table'] : ['row', 'column', 'table'],
  );
  const groupSize = random.pickOne(groupSizes);
  const cells = pickCells(random, base, groupSize);
  const [target, rowNeighbor, columnNeighbor, opposite] = cells;
  const [rowIndex, columnIndex] = pickIntegers(random, 2, 0, 1);
  const grid = arrangePair(
    arrangePair(target, rowNeighbor, columnIndex),
    arrangePair(columnNeighbor, opposite, columnIndex),
    rowIndex,
  );
  const cellsByBase = {
    row: grid[rowIndex],
    column: grid.map(gridRow => gridRow[columnIndex]),
    table: grid.flat(),
  };
  const percent = (target * 100) / groupSize;
  const row = rows[rowIndex].predicate;
  const column = columns[columnIndex].predicate;
  const whole = nameWhole(base, row, column);
  return {
    form: `${base}Percent`,
    prompt: createPrompt(base, row, column),
    diagram: {
      type: 'table',
      title: { en: 'Number of students', zh: '学生人数统计表' },
      headers: 'both',
      rows: [
        ['', ...columns.map(({ label }) => label)],
        ...rows.map(({ label }, index) => [label, ...grid[index]]),
      ],
    },
    answer: createPercentAnswer(percent),
    hint: {
      en: 'Decide which group is the whole: one row, one column, or everyone.',
      zh: '先想清楚把谁看作整体：一行、一列，还是全部学生？',
    },
    steps: [
      {
        en: `The whole is ${whole.en}. Add them up.`,
        zh: `把${whole.zh}看作整体，求出总人数。`,
        equation: createSumEquation(cellsByBase[base]),
      },
      {
        en: 'Divide the matching cell by that total.',
        zh: '用符合条件的人数除以这个总人数。',
        equation: math`${target} ÷ ${groupSize} = ${percent}%`,
      },
    ],
    slips: {
      confusedPercentWithAmount: target,
      dividedByWrongTotal: Math.round(
        (target * 100) /
          sumNumbers(cellsByBase[base === 'table' ? 'row' : 'table']),
      ),
    },
  };
}
