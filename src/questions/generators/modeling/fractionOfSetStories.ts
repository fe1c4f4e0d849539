import {
  ANIMALS,
  OBJECTS,
  text,
  type CountableNoun,
  type Expression,
  type Rational,
  type Sentence,
} from '../../authoring';

export interface SetStory {
  noun: CountableNoun;
  describeStory: (total: Expression, share: Rational) => Sentence;
  partQuestion: Sentence;
  remainderQuestion: Sentence;
}

export const SET_STORIES: SetStory[] = [
  {
    noun: ANIMALS.duck,
    describeStory: (total, share) => ({
      en: text`There are ${total}, and ${share} of them swim away.`,
      zh: text`河边有${total}，其中的${share}游走了。`,
    }),
    partQuestion: { en: 'How many swim away?', zh: '游走了多少只？' },
    remainderQuestion: { en: 'How many stay?', zh: '还剩多少只？' },
  },
  {
    noun: OBJECTS.cookie,
    describeStory: (total, share) => ({
      en: text`Grandma bakes ${total}. We eat ${share} of them.`,
      zh: text`奶奶烤了${total}，我们吃了其中的${share}。`,
    }),
    partQuestion: { en: 'How many do we eat?', zh: '吃了多少块？' },
    remainderQuestion: { en: 'How many are left?', zh: '还剩多少块？' },
  },
  {
    noun: OBJECTS.pencil,
    describeStory: (total, share) => ({
      en: text`In a box of ${total}, ${share} are sharpened.`,
      zh: text`盒子里有${total}，其中${share}已经削好了。`,
    }),
    partQuestion: { en: 'How many are sharpened?', zh: '削好了多少支？' },
    remainderQuestion: { en: 'How many are not?', zh: '还有多少支没削？' },
  },
  {
    noun: OBJECTS.balloon,
    describeStory: (total, share) => ({
      en: text`A clown holds ${total} and gives away ${share} of them.`,
      zh: text`小丑拿着${total}，把其中的${share}送给了小朋友。`,
    }),
    partQuestion: { en: 'How many is that?', zh: '送出了多少个？' },
    remainderQuestion: { en: 'How many are left?', zh: '他手里还有多少个？' },
  },
  {
    noun: OBJECTS.boat,
    describeStory: (total, share) => ({
      en: text`A park has ${total}. Visitors rent ${share} of them.`,
      zh: text`公园里有${total}，游客租走了其中的${share}。`,
    }),
    partQuestion: { en: 'How many are rented?', zh: '租走了多少条？' },
    remainderQuestion: {
      en: 'How many are not rented?',
      zh: '还有多少条没租出去？',
    },
  },
  {
    noun: OBJECTS.carrot,
    describeStory: (total, share) => ({
      en: text`Dad buys ${total} and uses ${share} of them in a soup.`,
      zh: text`爸爸买了${total}，做汤用了其中的${share}。`,
    }),
    partQuestion: { en: 'How many does he use?', zh: '用了多少根？' },
    remainderQuestion: { en: 'How many are left?', zh: '还剩多少根？' },
  },
  {
    noun: OBJECTS.car,
    describeStory: (total, share) => ({
      en: text`Of the ${total} in a parking lot, ${share} are electric.`,
      zh: text`停车场有${total}，其中${share}是电动的。`,
    }),
    partQuestion: { en: 'How many are electric?', zh: '电动的有多少辆？' },
    remainderQuestion: { en: 'How many are not?', zh: '不是电动的有多少辆？' },
  },
];
