import {
  capitalizeText,
  text,
  toQuantity,
  UNITS,
  type Bilingual,
  type Sentence,
  type Unit,
} from '../../authoring';
import { defineCountUnit } from './story';

interface Subject extends Bilingual {
  /** The short name beside its bar. */
  label: Bilingual;
}

/** Two amounts of one kind, each believable from 2 to 100. */
interface ComparisonSituation {
  unit: Unit;
  subjects: [Subject, Subject];
  words: { more: Bilingual; less: Bilingual };
  describeAmount: (subject: Bilingual, count: number) => Sentence;
  describeGap: (
    subject: Bilingual,
    other: Bilingual,
    word: Bilingual,
    gap: number,
  ) => Sentence;
  askGap: (subject: Bilingual, other: Bilingual, word: Bilingual) => Sentence;
  askMatch: (subject: Bilingual, other: Bilingual) => Sentence;
  askAmount: (subject: Bilingual) => Sentence;
}

const COUNT_WORDS = {
  more: { en: 'more', zh: '多' },
  less: { en: 'fewer', zh: '少' },
};

export const COMPARISONS: ComparisonSituation[] = [
  {
    unit: defineCountUnit('stamp', '枚'),
    subjects: [
      { label: { en: 'Leo', zh: '乐乐' }, en: 'Leo', zh: '乐乐' },
      { label: { en: 'Mia', zh: '小米' }, en: 'Mia', zh: '小米' },
    ],
    words: COUNT_WORDS,
    describeAmount: (subject, count) => ({
      en: text`${capitalizeText(subject.en)} has ${count} stamps.`,
      zh: text`${subject.zh}有${count}枚邮票。`,
    }),
    describeGap: (subject, other, word, gap) => ({
      en: text`${capitalizeText(subject.en)} has ${gap} ${word.en} stamps than ${other.en}.`,
      zh: text`${subject.zh}比${other.zh}${word.zh}${gap}枚。`,
    }),
    askGap: (subject, other, word) => ({
      en: text`How many ${word.en} stamps does ${subject.en} have than ${other.en}?`,
      zh: text`${subject.zh}比${other.zh}${word.zh}几枚？`,
    }),
    askMatch: (subject, other) => ({
      en: text`How many more stamps does ${subject.en} need to have as many as ${other.en}?`,
      zh: text`${subject.zh}再集几枚，就和${other.zh}同样多？`,
    }),
    askAmount: subject => ({
      en: text`How many stamps does ${subject.en} have?`,
      zh: text`${subject.zh}有多少枚邮票？`,
    }),
  },
  {
    unit: UNITS.meter,
    subjects: [
      { label: { en: 'Old', zh: '旧绳' }, en: 'the old rope', zh: '旧绳' },
      { label: { en: 'New', zh: '新绳' }, en: 'the new rope', zh: '新绳' },
    ],
    words: {
      more: { en: 'longer', zh: '长' },
      less: { en: 'shorter', zh: '短' },
    },
    describeAmount: (subject, count) => ({
      en: text`${capitalizeText(subject.en)} is ${toQuantity(count, UNITS.meter)} long.`,
      zh: text`${subject.zh}长${count}米。`,
    }),
    describeGap: (subject, other, word, gap) => ({
      en: text`${capitalizeText(subject.en)} is ${toQuantity(gap, UNITS.meter)} ${word.en} than ${other.en}.`,
      zh: text`${subject.zh}比${other.zh}${word.zh}${gap}米。`,
    }),
    askGap: (subject, other, word) => ({
      en: text`How much ${word.en} is ${subject.en} than ${other.en}?`,
      zh: text`${subject.zh}比${other.zh}${word.zh}几米？`,
    }),
    askMatch: (subject, other) => ({
      en: text`How much longer would ${subject.en} need to be to match ${other.en}?`,
      zh: text`${subject.zh}再接上几米，就和${other.zh}一样长？`,
    }),
    askAmount: subject => ({
      en: text`How long is ${subject.en}?`,
      zh: text`${subject.zh}长多少米？`,
    }),
  },
  {
    unit: defineCountUnit('jump', '下'),
    subjects: [
      { label: { en: 'Lily', zh: '丽丽' }, en: 'Lily', zh: '丽丽' },
      { label: { en: 'Kai', zh: '小凯' }, en: 'Kai', zh: '小凯' },
    ],
    words: COUNT_WORDS,
    describeAmount: (subject, count) => ({
      en: text`${capitalizeText(subject.en)} jumped rope ${count} times.`,
      zh: text`${subject.zh}跳绳跳了${count}下。`,
    }),
    describeGap: (subject, other, word, gap) => ({
      en: text`${capitalizeText(subject.en)} made ${gap} ${word.en} jumps than ${other.en}.`,
      zh: text`${subject.zh}比${other.zh}${word.zh}跳${gap}下。`,
    }),
    askGap: (subject, other, word) => ({
      en: text`How many ${word.en} jumps did ${subject.en} make than ${other.en}?`,
      zh: text`${subject.zh}比${other.zh}${word.zh}跳几下？`,
    }),
    askMatch: (subject, other) => ({
      en: text`How many more jumps does ${subject.en} need to catch up with ${other.en}?`,
      zh: text`${subject.zh}再跳几下，就和${other.zh}同样多？`,
    }),
    askAmount: subject => ({
      en: text`How many jumps did ${subject.en} make?`,
      zh: text`${subject.zh}跳了多少下？`,
    }),
  },
  {
    unit: defineCountUnit('point', '分'),
    subjects: [
      { label: { en: 'Tigers', zh: '猛虎队' }, en: 'the Tigers', zh: '猛虎队' },
      { label: { en: 'Eagles', zh: '雄鹰队' }, en: 'the Eagles', zh: '雄鹰队' },
    ],
    words: COUNT_WORDS,
    describeAmount: (subject, count) => ({
      en: text`${capitalizeText(subject.en)} scored ${count} points.`,
      zh: text`${subject.zh}得了${count}分。`,
    }),
    describeGap: (subject, other, word, gap) => ({
      en: text`${capitalizeText(subject.en)} scored ${gap} ${word.en} points than ${other.en}.`,
      zh: text`${subject.zh}比${other.zh}${word.zh}得${gap}分。`,
    }),
    askGap: (subject, other, word) => ({
      en: text`How many ${word.en} points did ${subject.en} score than ${other.en}?`,
      zh: text`${subject.zh}比${other.zh}${word.zh}得几分？`,
    }),
    askMatch: (subject, other) => ({
      en: text`How many more points do ${subject.en} need to tie ${other.en}?`,
      zh: text`${subject.zh}再得几分，就和${other.zh}同样多？`,
    }),
    askAmount: subject => ({
      en: text`How many points did ${subject.en} score?`,
      zh: text`${subject.zh}得了多少分？`,
    }),
  },
  {
    unit: UNITS.centimeter,
    subjects: [
      { label: { en: 'Corn', zh: '玉米苗' }, en: 'the corn', zh: '玉米苗' },
      { label: { en: 'Bean', zh: '豆苗' }, en: 'the bean plant', zh: '豆苗' },
    ],
    words: {
      more: { en: 'taller', zh: '高' },
      less: { en: 'shorter', zh: '矮' },
    },
    describeAmount: (subject, count) => ({
      en: text`${capitalizeText(subject.en)} is ${toQuantity(count, UNITS.centimeter)} tall.`,
      zh: text`${subject.zh}高${count}厘米。`,
    }),
    describeGap: (subject, other, word, gap) => ({
      en: text`${capitalizeText(subject.en)} is ${toQuantity(gap, UNITS.centimeter)} ${word.en} than ${other.en}.`,
      zh: text`${subject.zh}比${other.zh}${word.zh}${gap}厘米。`,
    }),
    askGap: (subject, other, word) => ({
      en: text`How much ${word.en} is ${subject.en} than ${other.en}?`,
      zh: text`${subject.zh}比${other.zh}${word.zh}几厘米？`,
    }),
    askMatch: (subject, other) => ({
      en: text`How much does ${subject.en} need to grow to be as tall as ${other.en} is now?`,
      zh: text`${subject.zh}再长高几厘米，就和现在的${other.zh}一样高？`,
    }),
    askAmount: subject => ({
      en: text`How tall is ${subject.en}?`,
      zh: text`${subject.zh}高多少厘米？`,
    }),
  },
  {
    unit: defineCountUnit('peach', '个', 'peaches'),
    subjects: [
      { label: { en: 'Mom', zh: '妈妈' }, en: 'Mom', zh: '妈妈' },
      { label: { en: 'Dad', zh: '爸爸' }, en: 'Dad', zh: '爸爸' },
    ],
    words: COUNT_WORDS,
    describeAmount: (subject, count) => ({
      en: text`${capitalizeText(subject.en)} picked ${count} peaches.`,
      zh: text`${subject.zh}摘了${count}个桃子。`,
    }),
    describeGap: (subject, other, word, gap) => ({
      en: text`${capitalizeText(subject.en)} picked ${gap} ${word.en} peaches than ${other.en}.`,
      zh: text`${subject.zh}比${other.zh}${word.zh}摘${gap}个。`,
    }),
    askGap: (subject, other, word) => ({
      en: text`How many ${word.en} peaches did ${subject.en} pick than ${other.en}?`,
      zh: text`${subject.zh}比${other.zh}${word.zh}摘几个？`,
    }),
    askMatch: (subject, other) => ({
      en: text`How many more peaches does ${subject.en} need to have as many as ${other.en}?`,
      zh: text`${subject.zh}再摘几个，就和${other.zh}同样多？`,
    }),
    askAmount: subject => ({
      en: text`How many peaches did ${subject.en} pick?`,
      zh: text`${subject.zh}摘了多少个桃子？`,
    }),
  },
];
