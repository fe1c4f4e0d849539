import { DOT } from '../../../figures/diagrams/common/dotNoun';
import {
  applyColor,
  COUNTABLE_NOUNS,
  text,
  toQuantity,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createPictureOptions,
  pickNearbyCounts,
} from '../../common/countOptions';
import {
  COUNTER_COLORS,
  createGroupPicture,
  explainCounting,
  pickCount,
  type CountRange,
} from './counting';
import { MATCHING_PAIRS } from './matching';

const HINT = {
  en: 'Count each picture. Stop when you find the one that ends on this number.',
  zh: '一幅一幅地数，看哪一幅正好数到这个数。',
};

function askGroup(random: Random, count: number, counts: number[]): Problem {
  const noun = random.pickOne(COUNTABLE_NOUNS);
  const color = random.pickOne(COUNTER_COLORS);
  return {
    form: 'findGroup',
    prompt: {
      en: `Tap the picture with this many ${noun.other}.`,
      zh: `看数字，找出有这么多${noun.zh}的图。`,
    },
    display: applyColor(count, color),
    ...createPictureOptions(count, counts, option =>
      createGroupPicture(noun, option, color),
    ),
    hint: HINT,
    steps: explainCounting(count, noun),
  };
}

function askTenGrid(random: Random, count: number, counts: number[]): Problem {
  const color = random.pickOne(COUNTER_COLORS);
  return {
    form: 'findTenGrid',
    prompt: {
      en: 'Tap the frame with this many dots.',
      zh: '看数字，找出有这么多圆点的图。',
    },
    display: applyColor(count, color),
    ...createPictureOptions(count, counts, option => ({
      type: 'tenGrid',
      groups: [{ count: option, color }],
    })),
    hint: HINT,
    steps: explainCounting(count, DOT),
  };
}

function askOrder(random: Random, count: number, counts: number[]): Problem {
  const [animal, item] = random.pickOne(MATCHING_PAIRS);
  const order = toQuantity(count, item);
  return {
    form: 'fillOrder',
    prompt: {
      en: text`The ${animal.one} wants exactly ${order}. Tap that group.`,
      zh: text`${animal.zh}想要${order}，哪一组正好？`,
    },
    diagram: { type: 'picture', noun: animal, color: 'sky' },
    ...createPictureOptions(count, counts, option =>
      createGroupPicture(item, option, 'coral'),
    ),
    hint: HINT,
    steps: explainCounting(count, item),
  };
}

export function generateNumeralToSet(
  random: Random,
  params: CountRange,
): Problem {
  const count = pickCount(random, params);
  const ask = random.pickOne([askGroup, askTenGrid, askOrder]);
  const problem = ask(
    random,
    count,
    pickNearbyCounts(random, count, params.maxCount),
  );
  return { ...problem, identity: count };
}
