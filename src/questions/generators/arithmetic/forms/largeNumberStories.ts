import {
  defineNoun,
  omitChineseNoun,
  STORY_NOUNS,
  text,
  toQuantity,
  UNITS,
} from '../../../authoring';
import { REASONS, type StorySet } from './story';
const VISITOR = defineNoun('visitor', '名', '游客');
const PAPER_CLIP = defineNoun('paper clip', '枚', '回形针');
const TOY = defineNoun('toy', '个', '玩具');
const CRAYON = defineNoun('crayon', '支', '蜡笔');
const SCHOOL = defineNoun('school', '所', '学校');
const EGG = defineNoun('egg', '个', '鸡蛋');
const FULL_BOX = defineNoun('box', '盒', '', 'boxes');

/** For whole numbers from the tens to the hundred thousands. */
export const LARGE_NUMBER_STORIES: StorySet = {
  '+': [
    {
      unit: omitChineseNoun(VISITOR),
      reason: REASONS.join,
      createPrompt: (left, right) => ({
        en: text`A park had ${toQuantity(left, VISITOR)} on Saturday and ${right} on Sunday. How many visitors is that in all?`,
        zh: text`公园周六接待了${toQuantity(left, VISITOR)}，周日接待了${right}名。两天一共接待了多少名游客？`,
      }),
    },
    {
      unit: omitChineseNoun(STORY_NOUNS.book),
      reason: REASONS.join,
      createPrompt: (left, right) => ({
        en: text`A library has ${toQuantity(left, STORY_NOUNS.book)} and buys ${right} more. How many books does it have now?`,
        zh: text`图书馆原有${toQuantity(left, STORY_NOUNS.book)}，又买来${right}本。现在有多少本？`,
      }),
    },
    {
      unit: omitChineseNoun(EGG),
      reason: REASONS.join,
      createPrompt: (left, right) => ({
        en: text`A farm collected ${toQuantity(left, EGG)} last week and ${right} this week. How many eggs is that in all?`,
        zh: text`养鸡场上周收了${toQuantity(left, EGG)}，这周收了${right}个。两周一共收了多少个？`,
      }),
    },
    {
      unit: omitChineseNoun(STORY_NOUNS.tree),
      reason: REASONS.join,
      createPrompt: (left, right) => ({
        en: text`A town planted ${toQuantity(left, STORY_NOUNS.tree)} last year and ${right} this year. How many trees is that in all?`,
        zh: text`小镇去年种了${toQuantity(left, STORY_NOUNS.tree)}，今年种了${right}棵。两年一共种了多少棵？`,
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
      unit: omitChineseNoun(STORY_NOUNS.tree),
      reason: REASONS.compare,
      createPrompt: (left, right) => ({
        en: text`A forest has ${left} pine trees and ${right} poplar trees. How many more pines than poplars are there?`,
        zh: text`林场有${left}棵松树、${right}棵杨树。松树比杨树多多少棵？`,
      }),
    },
    {
      unit: omitChineseNoun(STORY_NOUNS.ticket),
      reason: REASONS.takeAway,
      createPrompt: (left, right) => ({
        en: text`A fair has ${toQuantity(left, STORY_NOUNS.ticket)} and sells ${right} of them. How many are left?`,
        zh: text`展览会共有${toQuantity(left, STORY_NOUNS.ticket)}，已经卖出${right}张。还剩多少张？`,
      }),
    },
    {
      unit: omitChineseNoun(VISITOR),
      reason: REASONS.compare,
      createPrompt: (left, right) => ({
        en: text`A museum had ${toQuantity(left, VISITOR)} in July and ${right} in June. How many more came in July?`,
        zh: text`博物馆七月接待了${toQuantity(left, VISITOR)}，六月接待了${right}名。七月比六月多多少名？`,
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
    {
      unit: omitChineseNoun(STORY_NOUNS.tree),
      reason: REASONS.repeat,
      createPrompt: (left, right) => ({
        en: text`A tree farm plants rows with ${toQuantity(left, STORY_NOUNS.tree)} in each. How many trees are in ${right} rows?`,
        zh: text`林场每行种${toQuantity(left, STORY_NOUNS.tree)}，${right}行一共种多少棵？`,
      }),
    },
    {
      unit: UNITS.meter,
      reason: REASONS.repeat,
      createPrompt: (left, right) => ({
        en: text`A crew paves ${toQuantity(left, UNITS.meter)} of road a day. How much does it pave in ${right} days?`,
        zh: text`修路队每天修路${toQuantity(left, UNITS.meter)}，${right}天能修多少米？`,
      }),
    },
  ],
  '÷': [
    {
      unit: omitChineseNoun(STORY_NOUNS.book),
      reason: REASONS.share,
      createPrompt: (left, right) => ({
        en: text`A library shares ${toQuantity(left, STORY_NOUNS.book)} equally among ${toQuantity(right, SCHOOL)}. How many does each school get?`,
        zh: text`图书馆把${toQuantity(left, STORY_NOUNS.book)}平均分给${toQuantity(right, SCHOOL)}，每所学校分到多少本？`,
      }),
    },
    {
      unit: FULL_BOX,
      reason: REASONS.group,
      createPrompt: (left, right) => ({
        en: text`Pack ${toQuantity(left, CRAYON)}, with ${right} in each box. How many boxes do they fill?`,
        zh: text`有${toQuantity(left, CRAYON)}，每${right}支装一盒，可以装多少盒？`,
      }),
    },
    {
      unit: omitChineseNoun(STORY_NOUNS.tree),
      reason: REASONS.share,
      createPrompt: (left, right) => ({
        en: text`A tree farm divides ${toQuantity(left, STORY_NOUNS.tree)} equally among ${right} rows. How many are in each row?`,
        zh: text`林场把${toQuantity(left, STORY_NOUNS.tree)}平均种成${right}行，每行种多少棵？`,
      }),
    },
    {
      unit: UNITS.meter,
      reason: REASONS.share,
      createPrompt: (left, right) => ({
        en: text`A road ${toQuantity(left, UNITS.meter)} long is divided equally into ${right} sections. How long is each section?`,
        zh: text`一条路长${toQuantity(left, UNITS.meter)}，平均分成${right}段，每段长多少米？`,
      }),
    },
  ],
};
