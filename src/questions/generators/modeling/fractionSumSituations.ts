import {
  text,
  UNITS,
  type Sentence,
  type Unit,
  type Value,
} from '../../authoring';

export interface SumSituation {
  /** Absent when the fractions are parts of one whole. */
  unit?: Unit;

  describeStory: (larger: Value, smaller: Value) => Sentence;
  totalQuestion: Sentence;
  /** Asks for the difference of two measures, or for the rest of a whole. */
  subtractionQuestion: Sentence;
}

export const SUM_SITUATIONS: SumSituation[] = [
  {
    describeStory: (larger, smaller) => ({
      en: text`Beans fill ${larger} of a garden, and corn fills ${smaller} of it.`,
      zh: text`一块菜地的${larger}种豆角，${smaller}种玉米。`,
    }),
    totalQuestion: {
      en: 'What fraction do they fill together?',
      zh: '豆角和玉米共占这块地的几分之几？',
    },
    subtractionQuestion: {
      en: 'What fraction is left?',
      zh: '还剩这块地的几分之几？',
    },
  },
  {
    describeStory: (larger, smaller) => ({
      en: text`Mia read ${larger} of a book on Saturday and ${smaller} of it on Sunday.`,
      zh: text`小米看一本书，周六看了全书的${larger}，周日看了全书的${smaller}。`,
    }),
    totalQuestion: {
      en: 'What fraction has she read?',
      zh: '两天共看了全书的几分之几？',
    },
    subtractionQuestion: {
      en: 'What fraction is still unread?',
      zh: '还剩全书的几分之几没看？',
    },
  },
  {
    describeStory: (larger, smaller) => ({
      en: text`A family goes ${larger} of a trip by train and ${smaller} of it by bus.`,
      zh: text`一家人去旅行，坐火车行了全程的${larger}，坐汽车行了全程的${smaller}。`,
    }),
    totalQuestion: {
      en: 'What fraction have they covered?',
      zh: '一共行了全程的几分之几？',
    },
    subtractionQuestion: {
      en: 'What fraction is still to go?',
      zh: '还剩全程的几分之几？',
    },
  },
  {
    unit: UNITS.hour,
    describeStory: (larger, smaller) => ({
      en: text`Leo plays piano for ${larger} and draws for ${smaller}.`,
      zh: text`乐乐练琴用了${larger}，画画用了${smaller}。`,
    }),
    totalQuestion: { en: 'How long is that in all?', zh: '一共用了多少小时？' },
    subtractionQuestion: {
      en: 'How much longer does he play piano?',
      zh: '练琴比画画多用多少小时？',
    },
  },
  {
    unit: UNITS.liter,
    describeStory: (larger, smaller) => ({
      en: text`Mom mixes ${larger} of milk with ${smaller} of tea.`,
      zh: text`妈妈用${larger}牛奶和${smaller}红茶做奶茶。`,
    }),
    totalQuestion: {
      en: 'How much milk tea is that?',
      zh: '牛奶和红茶一共有多少升？',
    },
    subtractionQuestion: {
      en: 'How much more milk than tea is there?',
      zh: '牛奶比红茶多多少升？',
    },
  },
  {
    unit: UNITS.kilometer,
    describeStory: (larger, smaller) => ({
      en: text`School is ${larger} due east of Kai's home. The park is ${smaller} due west.`,
      zh: text`学校在小凯家正东${larger}处，公园在他家正西${smaller}处。`,
    }),
    totalQuestion: {
      en: 'How far is the park from school?',
      zh: '学校和公园相距多少千米？',
    },
    subtractionQuestion: {
      en: 'How much nearer to home is the park?',
      zh: '他家到公园比到学校近多少千米？',
    },
  },
];
