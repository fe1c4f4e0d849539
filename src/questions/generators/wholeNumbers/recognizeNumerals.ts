import {
  applyColor,
  COUNTABLE_NOUNS,
  createChoiceAnswer,
  createRange,
  text,
  toNumberWords,
  type Bilingual,
  type CountableNoun,
  type Problem,
  type Random,
} from '../../authoring';
import { pickCount, type CountRange } from './counting';

/** Indexed by numeral. The Chinese lines follow the nursery rhyme 数字歌. */
const NUMERAL_SHAPES: Bilingual[] = [
  { en: 'is round like an egg', zh: '像鸡蛋圆又圆' },
  { en: 'is tall and straight like a pencil', zh: '像铅笔细又长' },
  { en: 'looks like a duck on the water', zh: '像小鸭水上漂' },
  { en: 'has bumps like an ear', zh: '像耳朵听声音' },
  { en: 'looks like a little flag', zh: '像小旗迎风飘' },
  { en: 'has a flat hat and a round tummy', zh: '像秤钩来买菜' },
  { en: 'has a loop at the bottom, like a whistle', zh: '像哨子嘟嘟响' },
  { en: 'has a flat top and a long slide', zh: '像镰刀割青草' },
  { en: 'looks like a snowman', zh: '像麻花拧一道' },
  {
    en: 'has a loop at the top, like a balloon on a string',
    zh: '像勺子能盛饭',
  },
  { en: 'looks like a stick beside an egg', zh: '像筷子加鸡蛋' },
];
const CONFUSABLE_NUMERALS: Partial<Record<number, number>> = {
  1: 7,
  2: 5,
  3: 8,
  5: 2,
  6: 9,
  7: 1,
  8: 3,
  9: 6,
  10: 0,
};

type Task = Pick<Problem, 'form' | 'prompt' | 'display' | 'diagram'>;

function askByName(value: number): Task {
  const name = toNumberWords(value);
  return {
    form: 'findByName',
    prompt: {
      en: text`Tap the number ${name}.`,
      zh: text`听一听，哪个是数字${name}？`,
    },
  };
}

function askByShape(value: number): Task {
  return {
    form: 'findSameNumeral',
    prompt: {
      en: 'Tap the number that is the same as this.',
      zh: '找一找，哪个数字和它一样？',
    },
    display: applyColor(value, 'sky'),
  };
}

function askForGroup(value: number, noun: CountableNoun): Task {
  const name = toNumberWords(value);
  return {
    form: 'labelGroup',
    prompt: {
      en: text`Here ${value === 1 ? 'is' : 'are'} ${name} ${value === 1 ? noun.one : noun.other}. Tap the number ${name}.`,
      zh: text`这里有${value === 2 ? '两' : name}${noun.measureWord}${noun.zh}。哪个是数字${name}？`,
    },
    diagram: { type: 'counters', groups: [{ noun, count: value }] },
  };
}

export function generateRecognizeNumerals(
  random: Random,
  params: CountRange,
): Problem {
  const value = pickCount(random, params);
  const shape = NUMERAL_SHAPES[value];
  const groupTask =
    value === 0
      ? askByName(value)
      : askForGroup(value, random.pickOne(COUNTABLE_NOUNS));
  return {
    ...random.pickOne([
      askByName(value),
      askByName(value),
      askByShape(value),
      groupTask,
      groupTask,
    ]),
    identity: value,
    hidesNumberWords: true,
    answer: createChoiceAnswer(
      value,
      random.shuffleItems(createRange(params.minCount, params.maxCount)),
    ),
    hint: { en: `This number ${shape.en}.`, zh: `这个数字${shape.zh}。` },
    steps: [
      {
        en: text`The number ${value} ${shape.en}.`,
        zh: text`${value}${shape.zh}。`,
      },
      {
        ...(value === 0
          ? { en: 'It means none at all.', zh: '它表示一个也没有。' }
          : { en: 'It means this many.', zh: '它表示这么多。' }),
        diagram: { type: 'tenGrid', groups: [{ count: value }] },
      },
    ],
    slips: { confusedLookAlikeNumerals: CONFUSABLE_NUMERALS[value] },
  };
}
