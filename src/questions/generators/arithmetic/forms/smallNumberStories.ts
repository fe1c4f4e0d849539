import {
  ANIMALS,
  COUNT_UNITS,
  defineNoun,
  OBJECTS,
  omitChineseNoun,
  STORY_NOUNS,
  text,
  toQuantity,
} from '../../../authoring';
import { REASONS, type StorySet } from './story';
const BEAD = defineNoun('bead', '颗', '珠子');
const VASE = defineNoun('vase', '个', '花瓶');
const FRIEND = defineNoun('friend', '个', '小朋友');
const CHAIR = defineNoun('chair', '把', '椅子');

/** For whole numbers up to 100. */
export const SMALL_NUMBER_STORIES: StorySet = {
  '+': [
    {
      unit: omitChineseNoun(STORY_NOUNS.sticker),
      reason: REASONS.join,
      createPrompt: (left, right, [{ name, subject }]) => ({
        en: text`${name} has ${toQuantity(left, STORY_NOUNS.sticker)} and gets ${right} more. How many does ${subject} have now?`,
        zh: text`${name}有${toQuantity(left, STORY_NOUNS.sticker)}，又得到${right}张。现在有多少张？`,
      }),
    },
    {
      unit: omitChineseNoun(STORY_NOUNS.shell),
      reason: REASONS.join,
      createPrompt: (left, right, [first, second]) => ({
        en: text`${first.name} finds ${toQuantity(left, STORY_NOUNS.shell)} and ${second.name} finds ${right}. How many do they find in all?`,
        zh: text`${first.name}捡了${toQuantity(left, STORY_NOUNS.shell)}，${second.name}捡了${right}个。两人一共捡了多少个？`,
      }),
    },
    {
      unit: COUNT_UNITS.page,
      reason: REASONS.join,
      createPrompt: (left, right, [{ name }]) => ({
        en: text`${name} reads ${toQuantity(left, COUNT_UNITS.page)} on Saturday and ${right} on Sunday. How many pages is that in all?`,
        zh: text`${name}周六看了${toQuantity(left, COUNT_UNITS.page)}书，周日看了${toQuantity(right, COUNT_UNITS.page)}。两天一共看了多少页？`,
      }),
    },
    {
      unit: omitChineseNoun(ANIMALS.fish),
      reason: REASONS.join,
      createPrompt: (left, right) => ({
        en: text`A pond has ${left} red fish and ${right} black fish. How many fish is that in all?`,
        zh: text`池塘里有${left}条红金鱼、${right}条黑金鱼。一共有多少条？`,
      }),
    },
    {
      unit: omitChineseNoun(CHAIR),
      reason: REASONS.join,
      createPrompt: (left, right) => ({
        en: text`A hall has ${toQuantity(left, CHAIR)}. The teachers bring in ${right} more. How many chairs does it have now?`,
        zh: text`礼堂里有${toQuantity(left, CHAIR)}，老师们又搬来${right}把。现在有多少把？`,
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
    {
      unit: omitChineseNoun(OBJECTS.balloon),
      reason: REASONS.takeAway,
      createPrompt: (left, right) => ({
        en: text`A shop has ${toQuantity(left, OBJECTS.balloon)} and sells ${right}. How many are left?`,
        zh: text`商店里有${toQuantity(left, OBJECTS.balloon)}，卖出了${right}个。还剩多少个？`,
      }),
    },
    {
      unit: omitChineseNoun(OBJECTS.cookie),
      reason: REASONS.takeAway,
      createPrompt: (left, right) => ({
        en: text`Dad bakes ${toQuantity(left, OBJECTS.cookie)} and gives ${right} to the neighbors. How many are left?`,
        zh: text`爸爸烤了${toQuantity(left, OBJECTS.cookie)}，送给邻居${right}块。还剩多少块？`,
      }),
    },
    {
      unit: omitChineseNoun(STORY_NOUNS.shell),
      reason: REASONS.compare,
      createPrompt: (left, right, [first, second]) => ({
        en: text`${first.name} has ${toQuantity(left, STORY_NOUNS.shell)} and ${second.name} has ${right}. How many more does ${first.name} have than ${second.name}?`,
        zh: text`${first.name}有${toQuantity(left, STORY_NOUNS.shell)}，${second.name}有${right}个。${first.name}比${second.name}多多少个？`,
      }),
    },
  ],
  '×': [
    {
      unit: omitChineseNoun(OBJECTS.cookie),
      reason: REASONS.repeat,
      createPrompt: (left, right, [{ name }]) => ({
        en: text`${name} buys ${toQuantity(left, COUNT_UNITS.bag)} with ${toQuantity(right, OBJECTS.cookie)} in each. How many cookies is that?`,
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
    {
      unit: omitChineseNoun(CHAIR),
      reason: REASONS.repeat,
      createPrompt: (left, right) => ({
        en: text`A hall has ${toQuantity(left, COUNT_UNITS.row)} with ${toQuantity(right, CHAIR)} in each. How many chairs are there?`,
        zh: text`礼堂里摆了${toQuantity(left, COUNT_UNITS.row)}椅子，每排${right}把。一共有多少把？`,
      }),
    },
    {
      unit: omitChineseNoun(BEAD),
      reason: REASONS.repeat,
      createPrompt: (left, right, [{ name }]) => ({
        en: text`${name} makes ${left} key chains with ${toQuantity(right, BEAD)} on each. How many beads is that?`,
        zh: text`${name}做了${left}个挂件，每个用${toQuantity(right, BEAD)}。一共用了多少颗？`,
      }),
    },
  ],
  '÷': [
    {
      unit: omitChineseNoun(STORY_NOUNS.sticker),
      reason: REASONS.share,
      createPrompt: (left, right) => ({
        en: text`Share ${toQuantity(left, STORY_NOUNS.sticker)} equally among ${toQuantity(right, FRIEND)}. How many does each friend get?`,
        zh: text`把${toQuantity(left, STORY_NOUNS.sticker)}平均分给${toQuantity(right, FRIEND)}，每人分到几张？`,
      }),
    },
    {
      unit: COUNT_UNITS.bag,
      reason: REASONS.group,
      createPrompt: (left, right, [{ name, subject }]) => ({
        en: text`${name} packs ${toQuantity(left, OBJECTS.pear)}, with ${right} in each bag. How many bags does ${subject} fill?`,
        zh: text`${name}有${toQuantity(left, OBJECTS.pear)}，每${right}个装一袋，可以装几袋？`,
      }),
    },
    {
      unit: omitChineseNoun(OBJECTS.flower),
      reason: REASONS.share,
      createPrompt: (left, right) => ({
        en: text`Divide ${toQuantity(left, OBJECTS.flower)} equally among ${toQuantity(right, VASE)}. How many go in each vase?`,
        zh: text`把${toQuantity(left, OBJECTS.flower)}平均插在${toQuantity(right, VASE)}里，每个花瓶插几朵？`,
      }),
    },
    {
      unit: COUNT_UNITS.row,
      reason: REASONS.group,
      createPrompt: (left, right) => ({
        en: text`Set out ${toQuantity(left, CHAIR)}, with ${right} in each row. How many rows do they fill?`,
        zh: text`有${toQuantity(left, CHAIR)}，每${right}把摆一排，可以摆几排？`,
      }),
    },
  ],
};
