import {
  addArticle,
  constructParallelogram,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  joinValues,
  math,
  pickForLevel,
  Random,
  rotatePoint,
  sumNumbers,
  text,
  type GeneratorContext,
  type Problem,
  type Step,
} from '../../../authoring';
import { createUnletteredFigure } from '../unletteredFigure';
import { createTilesFigure, getCornerAngle, TILE_NAMES } from './regularTiles';

const TILING_SIDE_COUNTS = [3, 4, 6];
const NON_TILING_SIDE_COUNTS = [5, 8, 10];

/** Side counts of the tiles already placed around a point, and of the tile that completes it. */
const MIXED_TILINGS = [
  { placed: [6], filler: 3 },
  { placed: [6, 6], filler: 3 },
  { placed: [4, 4], filler: 3 },
  { placed: [3, 3, 3], filler: 4 },
  { placed: [3, 3], filler: 6 },
  { placed: [8, 8], filler: 4 },
  { placed: [4], filler: 8 },
  { placed: [3, 6], filler: 4 },
  { placed: [4, 6, 4], filler: 3 },
];

const FULL_TURN_HINT = {
  en: 'With no gaps or overlaps, the corners at a point make one full turn.',
  zh: '既无空隙又不重叠时，拼在同一点的几个角正好组成一个周角。',
};

function explainFullTurn(): Step {
  return {
    en: text`The corners that meet at a point must add up to ${math`360°`}.`,
    zh: text`密铺时，拼在同一点的各个角的和是${math`360°`}。`,
  };
}

function explainGap(sideCounts: number[]) {
  const degrees = sideCounts.map(getCornerAngle);
  const gap = 360 - sumNumbers(degrees);
  const equation = math`${joinValues(
    [360, ...degrees].map(angle => math`${angle}°`),
    '-',
  )} = ${gap}°`;
  return {
    gap,
    steps: [
      explainFullTurn(),
      {
        en: 'Subtract the corners that are already there.',
        zh: '减去已经铺好的角。',
        equation,
      },
    ],
  };
}

function askTilesAtPoint(random: Random): Problem {
  const degrees = random.pickOne([36, 40, 45, 60, 72, 90, 120]);
  const { A, B, C, D } = constructParallelogram(1, 1, degrees);
  const count = 360 / degrees;
  return {
    form: 'tilesAtPoint',
    prompt: {
      en: 'Copies of this tile meet at the marked corner. How many fit around the point with no gaps?',
      zh: '用这种地砖，把标出的角拼在同一点，几块正好铺满一周？',
    },
    diagram: createUnletteredFigure({
      polygons: [{ outline: [A, B, C, D] }],
      angles: [{ vertices: [A, B, C], label: math`${degrees}°` }],
      dots: [B],
      size: [210, 96],
      description: {
        en: text`A tile with a corner of ${math`${degrees}°`}.`,
        zh: text`一块地砖，标出的角是${math`${degrees}°`}。`,
      },
    }),
    answer: createNumberAnswer(count, { form: 'integer' }),
    hint: FULL_TURN_HINT,
    steps: [
      explainFullTurn(),
      {
        en: 'Divide by the size of one corner.',
        zh: '除以一个角的度数。',
        equation: math`360 ÷ ${degrees} = ${count}`,
        diagram: createUnletteredFigure({
          polygons: createRange(1, count).map(index => ({
            outline: [A, B, C, D].map(point =>
              rotatePoint(point, index * degrees),
            ),
            fill: index === count ? 'yellow' : undefined,
          })),
          description: {
            en: 'The tiles fill the space around the point.',
            zh: '地砖正好铺满一周。',
          },
        }),
      },
    ],
    slips: { filledOnlyHalfTurn: count % 2 === 0 ? count / 2 : undefined },
  };
}

function askTileChoice(random: Random): Problem {
  const doesTile = random.pickBoolean();
  const [candidates, others] = doesTile
    ? [TILING_SIDE_COUNTS, NON_TILING_SIDE_COUNTS]
    : [NON_TILING_SIDE_COUNTS, TILING_SIDE_COUNTS];
  const sideCount = random.pickOne(candidates);
  const degrees = getCornerAngle(sideCount);
  const count = Math.floor(360 / degrees);
  const createOption = (option: number) =>
    createTilesFigure([option], [116, 96]);
  return {
    form: doesTile ? 'tilingShape' : 'nonTilingShape',
    prompt: doesTile
      ? {
          en: 'Which tile can cover a floor by itself, with no gaps or overlaps?',
          zh: '只用一种地砖，下面哪一种能密铺？',
        }
      : {
          en: 'Which tile cannot cover a floor by itself without gaps or overlaps?',
          zh: '只用一种地砖，下面哪一种不能密铺？',
        },
    answer: createChoiceAnswer(
      createOption(sideCount),
      others.map(createOption),
    ),
    hint: FULL_TURN_HINT,
    steps: [
      explainFullTurn(),
      {
        en: text`Around a point, ${count} ${TILE_NAMES[sideCount].en}s ${doesTile ? 'fit exactly' : 'leave a gap too small for another'}.`,
        zh: text`在同一点拼${count}个${TILE_NAMES[sideCount].zh}，${doesTile ? '正好铺满' : '剩下的空隙放不下另一个'}。`,
        equation: math`${degrees}° × ${count} = ${degrees * count}°`,
        diagram: createTilesFigure(
          createRange(1, count).map(() => sideCount),
          [240, 170],
        ),
      },
    ],
  };
}

function askGapAngle(random: Random): Problem {
  const sideCounts = random.pickWhere(
    () =>
      createRange(1, random.pickInteger(2, 3)).map(() =>
        random.pickInteger(3, 6),
      ),
    counts =>
      sumNumbers(counts.map(getCornerAngle)) > 180 && sumNumbers(counts) <= 13,
  );
  const { gap, steps } = explainGap(sideCounts);
  return {
    form: 'gapAngle',
    prompt: {
      en: 'What angle would fill the gap between these tiles?',
      zh: '要补上地砖之间的空隙，需要一个多少度的角？',
    },
    diagram: createTilesFigure(sideCounts, [260, 140], true),
    answer: createNumberAnswer(gap, { layout: math`□°` }),
    hint: FULL_TURN_HINT,
    steps,
    slips: { gaveCoveredAngle: 360 - gap },
  };
}

function askFillerCount(random: Random): Problem {
  const { placed, filler } = random.pickOne(MIXED_TILINGS);
  const { gap, steps } = explainGap(placed);
  const degrees = getCornerAngle(filler);
  const name = TILE_NAMES[filler];
  return {
    form: 'fillerCount',
    prompt: {
      en: text`Each corner of ${addArticle(name.en)} is ${math`${degrees}°`}. How many ${name.en}s fill the space left around the dot?`,
      zh: text`${name.zh}的每个角是${math`${degrees}°`}。在圆点处再拼几个${name.zh}，正好铺满一周？`,
    },
    diagram: createTilesFigure(placed, [250, 132]),
    answer: createNumberAnswer(gap / degrees, { form: 'integer' }),
    hint: FULL_TURN_HINT,
    steps: [
      ...steps,
      {
        en: 'Divide the gap by the size of one new corner.',
        zh: '用空隙的度数除以每个角的度数。',
        equation: math`${gap} ÷ ${degrees} = ${gap / degrees}`,
      },
    ],
  };
}

export function generateTessellations(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askTilesAtPoint, askTileChoice],
    [askGapAngle, askGapAngle, askFillerCount],
  )(random);
}
