import { BLOCK } from '../../../figures/diagrams/algebra/patternTowers';
import {
  algebra,
  clampNumber,
  createChoiceAnswer,
  createRange,
  pickForLevel,
  text,
  toQuantity,
  type ChoiceContent,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';

interface Params {
  maxHeight: number;
  differences: number[];
}

const TOWER_COUNT = 4;

const PROMPTS = {
  nextTower: {
    en: 'Which tower comes next?',
    zh: '找规律，下一座塔是哪一座？',
  },
  missingTower: { en: 'Which tower is missing?', zh: '找规律，少了哪一座塔？' },
  nextCount: {
    en: 'How many blocks will the next tower have?',
    zh: '找规律，下一座塔有几块积木？',
  },
};

function pickHeights(
  random: Random,
  { maxHeight, differences }: Params,
): number[] {
  const difference = random.pickOne(differences);
  const span = Math.abs(difference) * (TOWER_COUNT - 1);
  const lowest = random.pickInteger(1, maxHeight - span);
  const ascending = createRange(lowest, lowest + span, Math.abs(difference));
  return difference > 0 ? ascending : ascending.reverse();
}

function explainGrowth(heights: number[], gapIndex: number): Step[] {
  const difference = heights[1] - heights[0];
  const change = toQuantity(Math.abs(difference), BLOCK);
  const tower = toQuantity(heights[gapIndex], BLOCK);
  return [
    {
      en: text`Each tower is ${change} ${difference > 0 ? 'taller' : 'shorter'} than the one before.`,
      zh: text`每座塔都比前一座${difference > 0 ? '多' : '少'}${change}。`,
      diagram: { type: 'patternTowers', heights },
    },
    {
      en: text`So the tower we need has ${tower}.`,
      zh: text`所以要找的塔有${tower}。`,
      equation: algebra`${heights[gapIndex - 1]} + ${difference} = ${heights[gapIndex]}`,
    },
  ];
}

export function generateGrowingPatterns(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const form = pickForLevel(
    random,
    level,
    ['nextTower', 'nextCount'],
    ['missingTower'],
  );
  const heights = pickHeights(random, params);
  const gapIndex =
    form === 'missingTower'
      ? random.pickInteger(1, TOWER_COUNT - 2)
      : TOWER_COUNT - 1;
  const height = heights[gapIndex];
  const previousHeight = heights[gapIndex - 1];
  const lowestOption = clampNumber(
    height - random.pickInteger(0, 3),
    1,
    params.maxHeight - 2,
  );
  const options = createRange(lowestOption, lowestOption + 3);
  const frameHeight = Math.max(...options, previousHeight);
  const toOption = (count: number): ChoiceContent =>
    form === 'nextCount'
      ? count
      : { type: 'patternTowers', heights: [count], frameHeight };
  return {
    form,
    identity: `${form}:${heights}:${gapIndex}`,
    prompt: PROMPTS[form],
    diagram: {
      type: 'patternTowers',
      heights: heights.map((count, index) =>
        index === gapIndex ? null : count,
      ),
    },
    answer: createChoiceAnswer(toOption(height), options.map(toOption)),
    hint: {
      en: 'Count the blocks in each tower. How does the number change each time?',
      zh: '数一数每座塔有几块积木，每次是怎样变的？',
    },
    steps: explainGrowth(heights, gapIndex),
    slips: {
      copiedPreviousPatternItem: toOption(previousHeight),
      continuedPatternByOne: toOption(
        previousHeight + Math.sign(height - previousHeight),
      ),
    },
  };
}
