import type { ScatterPlotDiagram } from '../../../figures/diagrams/statistics/scatterPlot';
import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  math,
  namePoints,
  sortAscending,
  sumNumbers,
  text,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import {
  SCATTER_CONTEXTS,
  type Association,
  type ScatterContext,
} from './scatterContexts';

const STEP_COUNT = 5;
/** Points stand at every half step of the x-axis. */
const POINT_COUNT = 9;
/** Heights are in tenths of a step of the y-axis. */
const MAX_HEIGHT = 50;
/** A dot nearer than this to the threshold line would look as if it lay on it. */
const MIN_GRID_LINE_DISTANCE = 3;
const POINT_NAMES = 'ABCD';
const ASSOCIATIONS: Record<
  Association,
  { name: Sentence; pattern: Sentence; conclusion: Sentence }
> = {
  positive: {
    name: { en: 'Positive association', zh: '正相关' },
    pattern: {
      en: 'From left to right, the points tend to rise.',
      zh: '从左往右看，这些点大致呈上升趋势。',
    },
    conclusion: {
      en: 'The two quantities grow together, so the association is positive.',
      zh: '一个量增大，另一个量也随着增大，是正相关。',
    },
  },
  negative: {
    name: { en: 'Negative association', zh: '负相关' },
    pattern: {
      en: 'From left to right, the points tend to fall.',
      zh: '从左往右看，这些点大致呈下降趋势。',
    },
    conclusion: {
      en: 'One quantity falls as the other grows, so the association is negative.',
      zh: '一个量增大，另一个量反而减小，是负相关。',
    },
  },
  none: {
    name: { en: 'No clear association', zh: '没有明显的相关关系' },
    pattern: {
      en: 'From left to right, the points neither rise nor fall overall.',
      zh: '从左往右看，这些点忽高忽低，没有上升或下降的趋势。',
    },
    conclusion: {
      en: 'One quantity does not help predict the other, so there is no clear association.',
      zh: '不能由一个量推测另一个量，没有明显的相关关系。',
    },
  },
};

/** True when `heights` has no linear trend and zigzags too often to suggest a curve. */
function isPatternless(heights: number[]): boolean {
  const covarianceSum = sumNumbers(
    heights.map((height, index) => height * (index - (POINT_COUNT - 1) / 2)),
  );
  const turnCount = heights
    .slice(2)
    .filter(
      (height, index) =>
        (height - heights[index + 1]) * (heights[index + 1] - heights[index]) <
        0,
    ).length;
  return Math.abs(covarianceSum) <= 20 && turnCount >= 5;
}

function pickHeights(random: Random, association: Association): number[] {
  if (association === 'none') {
    return random.pickWhere(
      () => random.shuffleItems(createRange(5, 45, 5)),
      isPatternless,
    );
  }
  const rising = createRange(1, POINT_COUNT).map(
    position => 5 + 4 * position + random.pickInteger(-3, 3),
  );
  return association === 'positive' ? rising : rising.reverse();
}

function createPlot(
  { title, x, y }: ScatterContext,
  heights: number[],
): ScatterPlotDiagram {
  const [xAxis, yAxis] = [x, y].map(variable => ({
    ...variable,
    maximum: variable.minimum + STEP_COUNT * variable.step,
  }));
  const points = heights.map<Point>((height, index) => [
    x.minimum + ((index + 1) * x.step) / 2,
    y.minimum + (height * y.step) / 10,
  ]);
  return { type: 'scatterPlot', title, xAxis, yAxis, points };
}

function pickTrendContext(random: Random): ScatterContext {
  return random.pickOne(
    SCATTER_CONTEXTS.filter(({ association }) => association !== 'none'),
  );
}

function askAssociation(random: Random): Problem {
  const context = random.pickOne(SCATTER_CONTEXTS);
  const { association } = context;
  const { name, pattern, conclusion } = ASSOCIATIONS[association];
  return {
    form: 'association',
    prompt: {
      en: 'What association does the scatter plot show?',
      zh: '散点图中的两个量有怎样的关系？',
    },
    diagram: createPlot(context, pickHeights(random, association)),
    answer: createChoiceAnswer(
      name,
      Object.values(ASSOCIATIONS).map(other => other.name),
    ),
    hint: {
      en: 'Look at the whole cloud of points from left to right.',
      zh: '从左往右，看这些点整体的走向。',
    },
    steps: [pattern, conclusion],
    slips:
      association === 'none'
        ? {}
        : {
            reversedTrendDirection:
              ASSOCIATIONS[association === 'positive' ? 'negative' : 'positive']
                .name,
            expectedPerfectLine: ASSOCIATIONS.none.name,
          },
    identity: context.title.en,
  };
}

function askOutlier(random: Random): Problem {
  const context = pickTrendContext(random);
  const outlierIndex = random.pickOne([1, 2, 6, 7]);
  const heights = pickHeights(random, context.association);
  heights[outlierIndex] =
    heights[outlierIndex] > MAX_HEIGHT / 2 ? 4 : MAX_HEIGHT - 6;
  const otherIndexes = random.pickMany(
    createRange(0, POINT_COUNT - 1).filter(
      index => Math.abs(index - outlierIndex) > 1,
    ),
    3,
  );
  const namedIndexes = sortAscending([outlierIndex, ...otherIndexes]);
  const names = random.shuffleItems([...POINT_NAMES]);
  const nameOption = (index: number): Sentence => {
    const letter = math`${names[namedIndexes.indexOf(index)]}`;
    return { en: text`Point ${letter}`, zh: text`点${letter}` };
  };
  const outlier = nameOption(outlierIndex);
  const plot = createPlot(context, heights);
  return {
    form: 'outlier',
    prompt: {
      en: 'Which point is an outlier?',
      zh: '哪个点明显偏离了整体的趋势？',
    },
    diagram: {
      ...plot,
      namedPoints: namePoints(
        names.join(''),
        namedIndexes.map(index => plot.points[index]),
      ),
    },
    answer: createChoiceAnswer(outlier, otherIndexes.map(nameOption)),
    hint: {
      en: 'Imagine a line through most of the points. Which point is far from it?',
      zh: '想象一条穿过大多数点的直线，哪个点离它很远？',
    },
    steps: [
      ASSOCIATIONS[context.association].pattern,
      {
        en: text`${outlier.en} lies far from that trend.`,
        zh: text`${outlier.zh}离这个趋势很远。`,
      },
    ],
  };
}

function askCountAbove(random: Random): Problem {
  const context = pickTrendContext(random);
  const gridIndex = random.pickInteger(2, 3);
  const gridHeight = gridIndex * 10;
  const heights = random.pickWhere(
    () => pickHeights(random, context.association),
    candidates =>
      candidates.every(
        height => Math.abs(height - gridHeight) >= MIN_GRID_LINE_DISTANCE,
      ),
  );
  const threshold = context.y.minimum + gridIndex * context.y.step;
  const count = heights.filter(height => height > gridHeight).length;
  return {
    form: 'countAbove',
    prompt: {
      en: text`How many points have a value greater than ${threshold} on the vertical axis?`,
      zh: text`纵坐标大于${threshold}的点有几个？`,
    },
    diagram: createPlot(context, heights),
    answer: createNumberAnswer(count),
    hint: {
      en: 'Find that value on the vertical axis and follow its grid line across.',
      zh: '在纵轴上找到这个数，沿着它的横线看过去。',
    },
    steps: [
      {
        en: text`Follow the horizontal grid line at ${threshold}.`,
        zh: text`找到纵轴上${threshold}所在的横线。`,
      },
      {
        en: text`${count} points lie above it.`,
        zh: text`这条线的上方有${count}个点。`,
      },
    ],
    slips: { readWrongCategory: POINT_COUNT - count },
  };
}

export function generateScatterPlots(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return random.pickOne(
    level === 'easy'
      ? [askAssociation, askAssociation, askCountAbove]
      : [askAssociation, askAssociation, askOutlier, askCountAbove],
  )(random);
}
