import {
  capitalizeText,
  createNumberAnswer,
  joinAsList,
  joinValues,
  math,
  pickForLevel,
  Random,
  sumNumbers,
  text,
  type GeneratorContext,
  type Problem,
  type Step,
} from '../../../authoring';
import {
  createHeightPlan,
  listViewHeights,
  listViewRows,
  pickStack,
  pickUnpicturedStack,
  type Heights,
  type StackParams,
} from './cubeStacks';
import { VIEWPOINT_NAMES } from './viewpoints';

const SHOWN_VIEWPOINTS = ['front', 'left', 'top'] as const;

function countCubes(heights: Heights): number {
  return sumNumbers(heights.flat());
}

function listStackHeights(heights: Heights): number[] {
  return heights.flat().filter(height => height > 0);
}

/** The cubes that have an uncovered front, top or right face. */
function countExposedCubes(heights: Heights): number {
  return sumNumbers(
    heights.flatMap((row, rowIndex) =>
      row.map((height, columnIndex) => {
        const coveredCount = Math.min(
          height - 1,
          row[columnIndex + 1] ?? 0,
          heights[rowIndex + 1]?.[columnIndex] ?? 0,
        );
        return height - Math.max(0, coveredCount);
      }),
    ),
  );
}

function explainPlan(heights: Heights): Step {
  return {
    en: 'Write the height of each stack on a view from above.',
    zh: '在从上面看到的图形上，标出每一摞的个数。',
    diagram: createHeightPlan(heights),
  };
}

function explainTotal(heights: Heights): Step {
  return {
    en: 'Add all the stacks.',
    zh: '把每一摞的个数加起来。',
    equation: math`${joinValues(
      listStackHeights(heights),
      '+',
    )} = ${countCubes(heights)}`,
  };
}

/** True when each stack is as tall as the views allow, and no stack could be lower. */
function isDeterminedByViews(heights: Heights): boolean {
  const [front, left] = [
    listViewHeights(heights, 'front'),
    listViewHeights(heights, 'left'),
  ];
  const isUniqueMaximum = (line: number[], height: number) =>
    line.filter(other => other >= height).length === 1;
  return heights.every((row, rowIndex) =>
    row.every((height, columnIndex) => {
      const column = heights.map(other => other[columnIndex]);
      const isForced =
        height === 1 ||
        isUniqueMaximum(row, height) ||
        isUniqueMaximum(column, height);
      return (
        height === 0 ||
        (height === Math.min(front[columnIndex], left[rowIndex]) && isForced)
      );
    }),
  );
}

function askFromPicture(random: Random, params: StackParams): Problem {
  const heights = pickStack(random, params);
  return {
    form: 'fromPicture',
    prompt: {
      en: 'You can see the top of every stack. How many cubes are there in all?',
      zh: '每一摞的顶面都能看到。一共有多少个小正方体？',
    },
    diagram: { type: 'cubeStack', heights },
    answer: createNumberAnswer(countCubes(heights)),
    hint: {
      en: 'Count stack by stack. A high cube always has cubes under it.',
      zh: '一摞一摞地数。上层的小正方体下面，一定有小正方体托着。',
    },
    steps: [explainPlan(heights), explainTotal(heights)],
    slips: { missedSupportingCubes: countExposedCubes(heights) },
  };
}

function askFromPlan(random: Random, params: StackParams): Problem {
  const heights = pickUnpicturedStack(random, params);
  const stackCount = listStackHeights(heights).length;
  return {
    form: 'fromPlan',
    prompt: {
      en: 'In this view from above, each number is the height of a stack of cubes. How many cubes are there?',
      zh: '这是从上面看到的图形，数字表示该位置小正方体的个数。一共有多少个小正方体？',
    },
    diagram: createHeightPlan(heights),
    answer: createNumberAnswer(countCubes(heights)),
    hint: {
      en: 'One square can hide several cubes. Use the numbers.',
      zh: '一个方格的位置上可能叠着好几个小正方体，要看数字。',
    },
    steps: [
      {
        en: text`The ${stackCount} squares stand for ${stackCount} stacks.`,
        zh: text`图中有${stackCount}个方格，表示有${stackCount}摞。`,
      },
      explainTotal(heights),
    ],
    slips: { countedStacksNotCubes: stackCount },
  };
}

function askFromViews(random: Random, params: StackParams): Problem {
  const heights = random.pickWhere(
    () => pickUnpicturedStack(random, params),
    isDeterminedByViews,
  );
  const [front, left] = [
    joinAsList(listViewHeights(heights, 'front')),
    joinAsList(listViewHeights(heights, 'left')),
  ];
  return {
    form: 'fromViews',
    prompt: {
      en: 'These are three views of some stacked cubes. How many cubes are there?',
      zh: '从三个方向看一个几何体，图形如下。它是用多少个小正方体搭成的？',
    },
    diagram: {
      type: 'squarePatterns',
      patterns: SHOWN_VIEWPOINTS.map(viewpoint => ({
        rows: listViewRows(heights, viewpoint),
        caption: {
          en: capitalizeText(viewpoint),
          zh: VIEWPOINT_NAMES[viewpoint].zh,
        },
      })),
    },
    answer: createNumberAnswer(countCubes(heights)),
    hint: {
      en: 'The top view shows where the stacks stand. The other two show how tall they are.',
      zh: '从上面看，确定每一摞的位置；从前面和左面看，确定每一摞的层数。',
    },
    steps: [
      {
        en: text`The tallest stacks are ${front.en} from left to right, and ${left.en} from back to front.`,
        zh: text`从左到右，各列最高的层数是${front.zh}；从后到前，各排最高的层数是${left.zh}。`,
      },
      {
        ...explainPlan(heights),
        en: 'Only these heights on the top view fit both lists.',
        zh: '在从上面看到的图形上标数，只有这样标才都符合。',
      },
      explainTotal(heights),
    ],
    slips: {
      countedStacksNotCubes: listStackHeights(heights).length,
    },
  };
}

function askMissingCubes(random: Random, params: StackParams): Problem {
  const heights = pickStack(random, params);
  const dimensions = [
    heights[0].length,
    heights.length,
    Math.max(...heights[0]),
  ];
  const size = joinValues(dimensions, '×');
  const capacity = dimensions[0] * dimensions[1] * dimensions[2];
  const count = countCubes(heights);
  return {
    form: 'missingCubes',
    prompt: {
      en: text`How many more cubes would make this a full ${size} block?`,
      zh: text`再添多少个小正方体，就能把它补成${size}的${capacity === 27 ? '正方体' : '长方体'}？`,
    },
    diagram: { type: 'cubeStack', heights },
    answer: createNumberAnswer(capacity - count),
    hint: {
      en: 'Find how many the full block holds, and how many are there already.',
      zh: '先算补好后一共有多少个，再数现在有多少个。',
    },
    steps: [
      explainPlan(heights),
      explainTotal(heights),
      {
        en: 'Subtract that from the full block.',
        zh: '用补好后的总数减去已有的个数。',
        equation: math`${size} - ${count} = ${capacity - count}`,
      },
    ],
    slips: { countedPresentCubes: count },
  };
}

export function generateCountUnitCubes(
  random: Random,
  params: StackParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromPicture, askFromPlan],
    [askFromViews, askFromViews, askMissingCubes],
  )(random, params);
}
