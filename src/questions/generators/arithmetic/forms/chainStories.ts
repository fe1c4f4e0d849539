import {
  ANIMALS,
  defineNoun,
  OBJECTS,
  text,
  toQuantity,
  type Bilingual,
  type Sentence,
  type Unit,
} from '../../../authoring';
import type { AdditiveCalculation, AdditiveOperator } from '../calculation';

interface Verb {
  one: string;
  other: string;
  zh: string;
}

/** A count that goes up or down twice. */
interface ChainStory {
  noun: Unit & { measureWord: string };
  location: Bilingual;
  verbs: Record<AdditiveOperator, Verb>;
}

export const CHAIN_STORIES: ChainStory[] = [
  {
    noun: defineNoun('passenger', '名', '乘客'),
    location: { en: 'on the train', zh: '小火车上' },
    verbs: {
      '+': { one: 'gets on', other: 'get on', zh: '上来' },
      '-': { one: 'gets off', other: 'get off', zh: '下去' },
    },
  },
  {
    noun: OBJECTS.car,
    location: { en: 'in the parking lot', zh: '停车场里' },
    verbs: {
      '+': { one: 'drives in', other: 'drive in', zh: '开来' },
      '-': { one: 'drives away', other: 'drive away', zh: '开走' },
    },
  },
  {
    noun: ANIMALS.bird,
    location: { en: 'in the trees', zh: '树林里' },
    verbs: {
      '+': { one: 'flies in', other: 'fly in', zh: '飞来' },
      '-': { one: 'flies away', other: 'fly away', zh: '飞走' },
    },
  },
  {
    noun: ANIMALS.duck,
    location: { en: 'by the bridge', zh: '小桥边' },
    verbs: {
      '+': { one: 'swims in', other: 'swim in', zh: '游来' },
      '-': { one: 'swims away', other: 'swim away', zh: '游走' },
    },
  },
];

function describeChange(
  { noun, verbs }: ChainStory,
  { operator, right }: AdditiveCalculation,
): Sentence {
  const verb = verbs[operator];
  return {
    en: text`${toQuantity(right, noun)} ${right === 1 ? verb.one : verb.other}`,
    zh: text`${verb.zh}${right}${noun.measureWord}`,
  };
}

export function createChainPrompt(
  story: ChainStory,
  first: AdditiveCalculation,
  second: AdditiveCalculation,
): Sentence {
  const { noun, location } = story;
  const start = toQuantity(first.left, noun);
  const firstChange = describeChange(story, first);
  const secondChange = describeChange(story, second);
  return {
    en: text`There ${first.left === 1 ? 'is' : 'are'} ${start} ${location.en}. First, ${firstChange.en}. Then ${secondChange.en}. How many are there now?`,
    zh: text`${location.zh}有${start}，先${firstChange.zh}，又${secondChange.zh}。现在有多少${noun.measureWord}？`,
  };
}

export function describeChainRule({ verbs }: ChainStory): Sentence {
  return {
    en: `Add those that ${verbs['+'].other}. Subtract those that ${verbs['-'].other}.`,
    zh: `${verbs['+'].zh}的要加上，${verbs['-'].zh}的要减去。`,
  };
}
