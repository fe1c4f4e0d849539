import { LONG_OBJECT_NAMES } from '../../../figures/diagrams/measurement/longObjects';
import { TALL_OBJECT_NAMES } from '../../../figures/diagrams/measurement/tallObject';
import { createRange, type Problem, type Random } from '../../authoring';
import { pickColors } from '../../common/measures/measures';
import { askExtremePicture, type ComparisonParams } from './comparePictures';
import { pickObjectType } from './measuredObjects';

/** Ascending, and far enough apart to tell at a glance. */
function pickLengths(
  random: Random,
  { optionCount }: ComparisonParams,
): number[] {
  const gap = 6 / (optionCount - 1);
  const shortest = random.pickInteger(3, 4);
  return createRange(shortest, shortest + 6, gap);
}

function askExtremeLength(random: Random, params: ComparisonParams): Problem {
  const objectType = pickObjectType(random);
  const colors = pickColors(random, params.optionCount);
  const { en, zh } = LONG_OBJECT_NAMES[objectType];
  return askExtremePicture(random, {
    pictures: pickLengths(random, params).map((end, index) => ({
      type: 'lengths',
      objects: [{ objectType, start: 0, end, color: colors[index] }],
    })),
    least: { form: 'shortestLength', en: `shortest ${en}`, zh: `最短的${zh}` },
    greatest: { form: 'longest', en: `longest ${en}`, zh: `最长的${zh}` },
    hint: {
      en: 'They all start together. Look at where each one ends.',
      zh: '它们的一头是对齐的，看看另一头到了哪里。',
    },
    reasons: [
      {
        en: `The shortest ${en} stops before all the others.`,
        zh: `一头对齐，最先到头的${zh}最短。`,
      },
      {
        en: `The longest ${en} reaches past all the others.`,
        zh: `一头对齐，伸得最远的${zh}最长。`,
      },
    ],
  });
}

function askExtremeHeight(random: Random, params: ComparisonParams): Problem {
  const objectType = random.pickOne([
    'tree',
    'flower',
    'candle',
    'ladder',
    'building',
  ]);
  const colors = pickColors(random, params.optionCount);
  const { en, zh } = TALL_OBJECT_NAMES[objectType];
  return askExtremePicture(random, {
    pictures: pickLengths(random, params).map((height, index) => ({
      type: 'tallObject',
      objectType,
      height,
      color: colors[index],
    })),
    least: { form: 'shortestHeight', en: `shortest ${en}`, zh: `最矮的${zh}` },
    greatest: { form: 'tallest', en: `tallest ${en}`, zh: `最高的${zh}` },
    hint: {
      en: 'They all stand on the ground. Look at their tops.',
      zh: '它们都立在地上，看看它们的顶到了哪里。',
    },
    reasons: [
      {
        en: `The top of the shortest ${en} is nearest the ground.`,
        zh: `最矮的${zh}，顶离地面最近。`,
      },
      {
        en: `The top of the tallest ${en} is above all the others.`,
        zh: `最高的${zh}，顶比别的都高。`,
      },
    ],
  });
}

export function generateLongAndShort(
  random: Random,
  params: ComparisonParams,
): Problem {
  return random.pickOne([askExtremeLength, askExtremeHeight])(random, params);
}
