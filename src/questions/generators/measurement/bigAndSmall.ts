import type {
  SizedPictureDiagram,
  SizeRank,
} from '../../../figures/diagrams/measurement/sizedPicture';
import {
  COUNTABLE_NOUNS,
  createChoiceAnswer,
  pickForLevel,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { pickColor } from '../../common/measures/measures';
import { askExtremePicture, type ComparisonParams } from './comparePictures';

const SIZES: SizeRank[] = [1, 2, 3, 4];

function pickPictures(random: Random, count: number): SizedPictureDiagram[] {
  const [noun, color] = [random.pickOne(COUNTABLE_NOUNS), pickColor(random)];
  return SIZES.slice(0, count).map(size => ({
    type: 'sizedPicture',
    noun,
    size,
    color,
  }));
}

function askExtremeSize(
  random: Random,
  { optionCount }: ComparisonParams,
): Problem {
  const pictures = pickPictures(random, optionCount);
  const { one, zh } = pictures[0].noun;
  const problem = askExtremePicture(random, {
    pictures,
    least: { form: 'smallest', en: `smallest ${one}`, zh: `最小的${zh}` },
    greatest: { form: 'biggest', en: `biggest ${one}`, zh: `最大的${zh}` },
    hint: {
      en: 'Big things take up lots of room. Small things take up just a little.',
      zh: '大的占的地方多，小的占的地方少。',
    },
    reasons: [
      {
        en: `The smallest ${one} takes up less room than all the others.`,
        zh: `最小的${zh}，占的地方比别的都少。`,
      },
      {
        en: `The biggest ${one} takes up more room than all the others.`,
        zh: `最大的${zh}，占的地方比别的都多。`,
      },
    ],
  });
  return { ...problem, identity: `${problem.form} ${one}` };
}

function askMiddleSize(random: Random): Problem {
  const [small, middle, large] = pickPictures(random, 3);
  const { one, zh } = middle.noun;
  return {
    form: 'middleSize',
    prompt: {
      en: `Tap the middle-sized ${one}.`,
      zh: `点一点不大也不小的${zh}。`,
    },
    answer: createChoiceAnswer(middle, [small, large]),
    hint: {
      en: 'Find the biggest and the smallest. Which one is left?',
      zh: '先找出最大的和最小的，还剩下哪一个？',
    },
    steps: [
      {
        en: `The middle-sized ${one} is bigger than one and smaller than the other.`,
        zh: '它比最小的大，又比最大的小。',
      },
    ],
    identity: `middleSize ${one}`,
    hidesNumberWords: true,
  };
}

export function generateBigAndSmall(
  random: Random,
  params: ComparisonParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askExtremeSize],
    [askExtremeSize, askMiddleSize],
  )(random, params);
}
