import {
  defineNoun,
  omitChineseNoun,
  text,
  toQuantity,
} from '../../../authoring';
import { REASONS, type StorySet } from './story';

const BOOK = defineNoun('book', '本', '书');
const VISITOR = defineNoun('visitor', '名', '游客');
const TREE = defineNoun('tree', '棵', '树');
const PAPER_CLIP = defineNoun('paper clip', '枚', '回形针');
const TOY = defineNoun('toy', '个', '玩具');
const CRAYON = defineNoun('crayon', '支', '蜡笔');
const SCHOOL = defineNoun('school', '所', '学校');
const FULL_BOX = defineNoun('box', '盒', '', 'boxes');

/** For whole numbers from the tens to the hundred thousands. */
export const LARGE_NUMBER_STORIES: StorySet = {
  '+': [
    {
      unit: omitChineseNoun(VISITOR),
      reason: REASONS.join,
      createPrompt: (left, right) => ({
        en: text`A park had ${toQuantity(left, VISITOR)} in May and ${right} in June. How many visitors is that in all?`,
        zh: text`公园五月接待了${toQuantity(left, VISITOR)}，六月接待了${right}名。两个月一共接待了多少名游客？`,
      }),
    },
    {
      unit: omitChineseNoun(BOOK),
      reason: REASONS.join,
      createPrompt: (left, right) => ({
        en: text`A library has ${toQuantity(left, BOOK)} and buys ${right} more. How many books does it have now?`,
        zh: text`图书馆原有${toQuantity(left, BOOK)}，又买来${right}本。现在有多少本？`,
      }),
    },
  ],
  '-': [
    {
      unit: omitChineseNoun(TOY),
      reason: REASONS.takeAway,
      createPrompt: (left, right) => ({
        en: text`A factory makes ${toQuantity(left, TOY)} and ships ${right} of them. How many are left?`,
        zh: text`工厂生产了${toQuantity(left, TOY)}，运走了${right}个。还剩多少个？`,
      }),
    },
    {
      unit: omitChineseNoun(TREE),
      reason: REASONS.compare,
      createPrompt: (left, right) => ({
        en: text`A forest has ${left} pine trees and ${right} poplar trees. How many more pines than poplars are there?`,
        zh: text`林场有${left}棵松树、${right}棵杨树。松树比杨树多多少棵？`,
      }),
    },
  ],
  '×': [
    {
      unit: omitChineseNoun(PAPER_CLIP),
      reason: REASONS.repeat,
      createPrompt: (left, right) => ({
        en: text`Each box holds ${toQuantity(left, PAPER_CLIP)}. How many are in ${toQuantity(right, FULL_BOX)}?`,
        zh: text`每盒有${toQuantity(left, PAPER_CLIP)}，${right}盒一共有多少枚？`,
      }),
    },
    {
      unit: omitChineseNoun(TOY),
      reason: REASONS.repeat,
      createPrompt: (left, right) => ({
        en: text`A workshop makes ${toQuantity(left, TOY)} a day. How many does it make in ${right} days?`,
        zh: text`一个车间每天生产${toQuantity(left, TOY)}，${right}天能生产多少个？`,
      }),
    },
  ],
  '÷': [
    {
      unit: omitChineseNoun(BOOK),
      reason: REASONS.share,
      createPrompt: (left, right) => ({
        en: text`${toQuantity(left, BOOK)} are shared equally by ${toQuantity(right, SCHOOL)}. How many does each school get?`,
        zh: text`把${toQuantity(left, BOOK)}平均分给${toQuantity(right, SCHOOL)}，每所学校分到多少本？`,
      }),
    },
    {
      unit: FULL_BOX,
      reason: REASONS.group,
      createPrompt: (left, right) => ({
        en: text`A factory packs ${toQuantity(left, CRAYON)}, with ${right} in each box. How many boxes does it fill?`,
        zh: text`有${toQuantity(left, CRAYON)}，每${right}支装一盒，可以装多少盒？`,
      }),
    },
  ],
};
