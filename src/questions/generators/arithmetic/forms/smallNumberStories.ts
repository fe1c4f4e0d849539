import {
  defineNoun,
  OBJECTS,
  omitChineseNoun,
  text,
  toQuantity,
} from '../../../authoring';
import { REASONS, type StorySet } from './story';

const STICKER = defineNoun('sticker', '张', '贴纸');
const SHELL = defineNoun('shell', '个', '贝壳');
const BEAD = defineNoun('bead', '颗', '珠子');
const VASE = defineNoun('vase', '个', '花瓶');
const FRIEND = defineNoun('friend', '个', '小朋友');
const BAG = defineNoun('bag', '袋', '');

/** For whole numbers up to 100. */
export const SMALL_NUMBER_STORIES: StorySet = {
  '+': [
    {
      unit: omitChineseNoun(STICKER),
      reason: REASONS.join,
      createPrompt: (left, right, [{ name, subject }]) => ({
        en: text`${name} has ${toQuantity(left, STICKER)} and gets ${right} more. How many does ${subject} have now?`,
        zh: text`${name}有${toQuantity(left, STICKER)}，又得到${right}张。现在有多少张？`,
      }),
    },
    {
      unit: omitChineseNoun(SHELL),
      reason: REASONS.join,
      createPrompt: (left, right, [first, second]) => ({
        en: text`${first.name} finds ${toQuantity(left, SHELL)} and ${second.name} finds ${right}. How many do they find in all?`,
        zh: text`${first.name}捡了${toQuantity(left, SHELL)}，${second.name}捡了${right}个。两人一共捡了多少个？`,
      }),
    },
  ],
  '-': [
    {
      unit: omitChineseNoun(BEAD),
      reason: REASONS.takeAway,
      createPrompt: (left, right, [{ name }]) => ({
        en: text`${name} has ${toQuantity(left, BEAD)} and uses ${right} of them. How many are left?`,
        zh: text`${name}有${toQuantity(left, BEAD)}，用去了${right}颗。还剩多少颗？`,
      }),
    },
    {
      unit: omitChineseNoun(OBJECTS.apple),
      reason: REASONS.takeAway,
      createPrompt: (left, right, [first, second]) => ({
        en: text`${first.name} picks ${toQuantity(left, OBJECTS.apple)} and gives ${right} to ${second.name}. How many does ${first.name} have left?`,
        zh: text`${first.name}摘了${toQuantity(left, OBJECTS.apple)}，送给${second.name}${right}个。${first.name}还剩多少个？`,
      }),
    },
  ],
  '×': [
    {
      unit: omitChineseNoun(OBJECTS.cookie),
      reason: REASONS.repeat,
      createPrompt: (left, right, [{ name }]) => ({
        en: text`${name} buys ${toQuantity(left, BAG)} with ${toQuantity(right, OBJECTS.cookie)} in each. How many cookies is that?`,
        zh: text`${name}买了${left}袋饼干，每袋${right}块。一共有多少块？`,
      }),
    },
    {
      unit: omitChineseNoun(OBJECTS.flower),
      reason: REASONS.repeat,
      createPrompt: (left, right) => ({
        en: text`There are ${toQuantity(left, VASE)} with ${toQuantity(right, OBJECTS.flower)} in each. How many flowers are there?`,
        zh: text`有${toQuantity(left, VASE)}，每个花瓶里插${toQuantity(right, OBJECTS.flower)}。一共有多少朵？`,
      }),
    },
  ],
  '÷': [
    {
      unit: omitChineseNoun(STICKER),
      reason: REASONS.share,
      createPrompt: (left, right) => ({
        en: text`${toQuantity(left, STICKER)} are shared equally by ${toQuantity(right, FRIEND)}. How many does each friend get?`,
        zh: text`把${toQuantity(left, STICKER)}平均分给${toQuantity(right, FRIEND)}，每人分到几张？`,
      }),
    },
    {
      unit: BAG,
      reason: REASONS.group,
      createPrompt: (left, right, [{ name, subject }]) => ({
        en: text`${name} packs ${toQuantity(left, OBJECTS.pear)}, with ${right} in each bag. How many bags does ${subject} fill?`,
        zh: text`${name}有${toQuantity(left, OBJECTS.pear)}，每${right}个装一袋，可以装几袋？`,
      }),
    },
  ],
};
