import {
  createChoiceAnswer,
  createNumberAnswer,
  joinValues,
  math,
  pickForLevel,
  Random,
  sumNumbers,
  type Diagram,
  type GeneratorContext,
  type Problem,
} from '../../../authoring';
import {
  createPatternFigure,
  createStackViewChoice,
  explainStackView,
  listViewHeights,
  listViewRows,
  pickStack,
  type StackParams,
} from './cubeStacks';
import { VIEWING_HINT, VIEWPOINT_NAMES, type Viewpoint } from './viewpoints';

interface Params extends StackParams {
  viewpoints: Viewpoint[];
}

/** Two layers fit a picture option. */
const OPTION_STACK = { rowCount: 2, maxHeight: 2 };

function askView(random: Random, params: Params): Problem {
  const heights = pickStack(random, params);
  const viewpoint = random.pickOne(params.viewpoints);
  const from = VIEWPOINT_NAMES[viewpoint];
  return {
    form: 'view',
    prompt: {
      en: `What do these cubes look like ${from.en}?`,
      zh: `${from.zh}这个物体，看到的是哪个图形？`,
    },
    diagram: { type: 'cubeStack', heights },
    ...createStackViewChoice(random, heights, viewpoint, params),
  };
}

function askStack(random: Random, { viewpoints }: Params): Problem {
  const viewpoint = random.pickOne(viewpoints);
  const from = VIEWPOINT_NAMES[viewpoint];
  const stacks = [pickStack(random, OPTION_STACK)];
  const rows = listViewRows(stacks[0], viewpoint);
  while (stacks.length < 4) {
    stacks.push(
      random.pickWhere(
        () => pickStack(random, OPTION_STACK),
        heights =>
          listViewRows(heights, viewpoint).join() !== rows.join() &&
          stacks.every(other => other.join() !== heights.join()),
      ),
    );
  }
  const [correct, ...distractors] = stacks.map<Diagram>(heights => ({
    type: 'cubeStack',
    heights,
    isSmall: true,
  }));
  return {
    form: 'stack',
    prompt: {
      en: `Which cubes look like this ${from.en}?`,
      zh: `${from.zh}，哪个物体是这个样子？`,
    },
    diagram: createPatternFigure(rows),
    answer: createChoiceAnswer(correct, distractors),
    hint: VIEWING_HINT,
    steps: [
      ...explainStackView(stacks[0], viewpoint),
      {
        en: 'Only one of the options gives this view.',
        zh: '逐个比较，只有一个物体看起来是这样的。',
      },
    ],
  };
}

function askSquareCount(random: Random, params: Params): Problem {
  const heights = pickStack(random, params);
  const viewpoint = random.pickOne(params.viewpoints);
  const from = VIEWPOINT_NAMES[viewpoint];
  const counts =
    viewpoint === 'top'
      ? heights.map(row => row.filter(height => height > 0).length)
      : listViewHeights(heights, viewpoint);
  const total = sumNumbers(counts);
  return {
    form: 'squareCount',
    prompt: {
      en: `How many small squares do you see when you look ${from.en}?`,
      zh: `${from.zh}这个物体，能看到几个小正方形？`,
    },
    diagram: { type: 'cubeStack', heights },
    answer: createNumberAnswer(total),
    hint: {
      en: 'Sketch the view first. A cube behind another cube adds no square.',
      zh: '先画出看到的图形。被挡住的小正方体是看不到的。',
    },
    steps: [
      ...explainStackView(heights, viewpoint),
      {
        en: 'Add up the squares.',
        zh: '把小正方形的个数加起来。',
        equation: math`${joinValues(counts, '+')} = ${total}`,
      },
    ],
    slips: { countedCubesNotSquares: sumNumbers(heights.flat()) },
  };
}

export function generateCubeStackViews(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askView, askView, askSquareCount],
    [askStack, askStack],
  )(random, params);
}
