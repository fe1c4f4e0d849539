import { DOT } from '../../../figures/diagrams/common/dotNoun';
import { MAX_FACE } from '../../../figures/diagrams/wholeNumbers/dice';
import {
  text,
  toQuantity,
  type Bilingual,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  createPictureOptions,
  pickNearbyCounts,
  pickNumeralOptions,
} from '../../common/countOptions';
import { explainCountingOn, pickCount, type CountRange } from './counting';

const DOT_PATTERNS: Record<number, Bilingual> = {
  1: { en: 'One dot sits alone in the middle.', zh: '只有中间一个圆点。' },
  2: {
    en: 'One dot is at the top and one is at the bottom.',
    zh: '上面一个，下面一个。',
  },
  3: {
    en: 'The dots make a slanted line: top, middle, bottom.',
    zh: '上、中、下各一个，排成一条斜线。',
  },
  4: { en: 'There is a dot in every corner.', zh: '每个角上都有一个圆点。' },
  5: {
    en: 'There is a dot in every corner and one in the middle.',
    zh: '每个角上一个，中间还有一个。',
  },
  6: { en: 'Three dots are on each side.', zh: '左边三个，右边也是三个。' },
};
const HINT = {
  en: 'Look at the pattern the dots make. Count them to check.',
  zh: '看看圆点排成了什么样子，再数一数。',
};

function explainFace(face: number, diagram?: Diagram): Step[] {
  return [
    DOT_PATTERNS[face],
    {
      en: text`That pattern is ${face}.`,
      zh: text`这样的点子图就是${face}。`,
      diagram,
    },
  ];
}

function askDotCount(random: Random, face: number): Problem {
  const diagram: Diagram = { type: 'dice', faces: [face] };
  return {
    form: 'readDie',
    prompt: {
      en: 'Take a quick look. How many dots?',
      zh: '看一眼，有几个圆点？',
    },
    diagram,
    ...pickNumeralOptions(random, face, MAX_FACE),
    hint: HINT,
    steps: explainFace(face, diagram),
  };
}

function askDie(random: Random, face: number): Problem {
  return {
    form: 'findDie',
    prompt: {
      en: text`Tap the die with ${toQuantity(face, DOT)}.`,
      zh: text`哪张图上有${toQuantity(face, DOT)}？`,
    },
    ...createPictureOptions(
      face,
      pickNearbyCounts(random, face, MAX_FACE),
      option => ({ type: 'dice', faces: [option] }),
    ),
    hint: HINT,
    steps: explainFace(face),
  };
}

function askTotal(random: Random, total: number): Problem {
  const larger = random.pickInteger(Math.ceil(total / 2), total - 1);
  const { answer, slips } = pickNumeralOptions(random, total, MAX_FACE + 1);
  return {
    form: 'readTwoDice',
    prompt: { en: 'How many dots in all?', zh: '两张图上一共有几个圆点？' },
    diagram: { type: 'dice', faces: [larger, total - larger] },
    answer,
    hint: {
      en: 'See how many are on the first die, then keep counting.',
      zh: '先看第一张图上有几个，再接着数。',
    },
    steps: [
      {
        en: text`The first die shows ${larger}.`,
        zh: text`第一张图是${larger}。`,
      },
      explainCountingOn(larger, total),
      {
        en: text`There are ${toQuantity(total, DOT)} in all.`,
        zh: text`一共有${toQuantity(total, DOT)}。`,
      },
    ],
    slips: { countedOneGroupOnly: larger, ...slips },
  };
}

export function generateSubitizeDots(
  random: Random,
  params: CountRange,
  { level }: GeneratorContext,
): Problem {
  const count = pickCount(random, params);
  const forms =
    level === 'full' && count > 1
      ? [askDotCount, askDie, askTotal]
      : [askDotCount, askDie];
  return random.pickOne(forms)(random, count);
}
