import {
  OBJECTS,
  type Person,
  type Sentence,
  type Unit,
  type Value,
} from '../../../authoring';
import type { Operator } from '../calculation';

interface Story {
  /** Stands beside the answer box. */
  unit: Unit;
  /** Why the story calls for its operation. */
  reason: Sentence;
  createPrompt: (left: Value, right: Value, people: Person[]) => Sentence;
}

/** One-step stories that are believable for one size of number. */
export type StorySet = Record<Operator, Story[]>;

export const FOODS = [
  OBJECTS.apple,
  OBJECTS.pear,
  OBJECTS.carrot,
  OBJECTS.cookie,
  OBJECTS.mushroom,
];

export const REASONS = {
  join: {
    en: 'Two amounts are put together, so add.',
    zh: '把两部分合起来，用加法计算。',
  },
  takeAway: {
    en: 'Part of the total is taken away, so subtract.',
    zh: '从总数里去掉一部分，用减法计算。',
  },
  compare: {
    en: 'To find the difference between two amounts, subtract.',
    zh: '求一个数比另一个数多多少，用减法计算。',
  },
  repeat: {
    en: 'The same amount is repeated, so multiply.',
    zh: '求几个相同加数的和，用乘法计算。',
  },
  share: {
    en: 'The total is split into equal shares, so divide.',
    zh: '把总数平均分，求每份是多少，用除法计算。',
  },
  group: {
    en: 'To find how many equal groups fit in the total, divide.',
    zh: '求一个数里面有几个另一个数，用除法计算。',
  },
};
