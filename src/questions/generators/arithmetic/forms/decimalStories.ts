import { text, toQuantity, UNITS } from '../../../authoring';
import { REASONS, type StorySet } from './story';

const { kilogram, kilometer, liter, meter, minute, squareMeter } = UNITS;

/** Measurements, which make sense whether or not an operand or the result is whole. */
export const DECIMAL_STORIES: StorySet = {
  '+': [
    {
      unit: kilometer,
      reason: REASONS.join,
      createPrompt: (left, right) => ({
        en: text`Mr. Wang cycles ${toQuantity(left, kilometer)} in the morning and ${toQuantity(right, kilometer)} in the afternoon. How far is that in all?`,
        zh: text`王叔叔上午骑行了${toQuantity(left, kilometer)}，下午骑行了${toQuantity(right, kilometer)}。一共骑行了多少千米？`,
      }),
    },
    {
      unit: kilogram,
      reason: REASONS.join,
      createPrompt: (left, right) => ({
        en: text`A shop sells ${toQuantity(left, kilogram)} of apples and ${toQuantity(right, kilogram)} of pears. How much fruit is that in all?`,
        zh: text`水果店卖出${toQuantity(left, kilogram)}苹果和${toQuantity(right, kilogram)}梨。一共卖出多少千克？`,
      }),
    },
    {
      unit: liter,
      reason: REASONS.join,
      createPrompt: (left, right) => ({
        en: text`A tank has ${toQuantity(left, liter)} of water. Another ${toQuantity(right, liter)} is poured in. How much does it have now?`,
        zh: text`水箱里有${toQuantity(left, liter)}水，又倒入${toQuantity(right, liter)}。现在有多少升？`,
      }),
    },
  ],
  '-': [
    {
      unit: liter,
      reason: REASONS.takeAway,
      createPrompt: (left, right) => ({
        en: text`A tank has ${toQuantity(left, liter)} of water. A gardener uses ${toQuantity(right, liter)}. How much is left?`,
        zh: text`水箱里有${toQuantity(left, liter)}水，浇花用去${toQuantity(right, liter)}。还剩多少升？`,
      }),
    },
    {
      unit: kilogram,
      reason: REASONS.compare,
      createPrompt: (left, right) => ({
        en: text`One package weighs ${toQuantity(left, kilogram)} and another weighs ${toQuantity(right, kilogram)}. How much heavier is the first?`,
        zh: text`甲包裹重${toQuantity(left, kilogram)}，乙包裹重${toQuantity(right, kilogram)}。甲比乙重多少千克？`,
      }),
    },
    {
      unit: meter,
      reason: REASONS.takeAway,
      createPrompt: (left, right) => ({
        en: text`A rope is ${toQuantity(left, meter)} long. A piece ${toQuantity(right, meter)} long is cut off. How much is left?`,
        zh: text`一根绳子长${toQuantity(left, meter)}，剪去${toQuantity(right, meter)}。还剩多少米？`,
      }),
    },
  ],
  '×': [
    {
      unit: squareMeter,
      reason: {
        en: 'To find the area of a rectangle, multiply its side lengths.',
        zh: '长方形的面积等于长乘宽。',
      },
      createPrompt: (left, right) => ({
        en: text`A rectangle measures ${toQuantity(left, meter)} by ${toQuantity(right, meter)}. What is its area?`,
        zh: text`一个长方形相邻的两条边分别长${toQuantity(left, meter)}和${toQuantity(right, meter)}。它的面积是多少平方米？`,
      }),
    },
    {
      unit: kilogram,
      reason: {
        en: 'Multiply the weight of one meter by the number of meters.',
        zh: '用每米的质量乘米数，就是总质量。',
      },
      createPrompt: (left, right) => ({
        en: text`One meter of metal pipe weighs ${toQuantity(left, kilogram)}. How much does a piece ${toQuantity(right, meter)} long weigh?`,
        zh: text`一种金属管每米重${toQuantity(left, kilogram)}，${toQuantity(right, meter)}长的这种金属管重多少千克？`,
      }),
    },
    {
      unit: liter,
      reason: {
        en: 'Multiply the amount for one minute by the number of minutes.',
        zh: '用每分钟的出水量乘时间，就是总出水量。',
      },
      createPrompt: (left, right) => ({
        en: text`A faucet runs at ${toQuantity(left, liter)} a minute. How much water flows in ${toQuantity(right, minute)}?`,
        zh: text`一个水龙头每分钟流出${toQuantity(left, liter)}水，${toQuantity(right, minute)}流出多少升？`,
      }),
    },
  ],
  '÷': [
    {
      unit: kilogram,
      reason: {
        en: 'Divide the total weight by the number of meters.',
        zh: '用总质量除以米数，就是每米的质量。',
      },
      createPrompt: (left, right) => ({
        en: text`A metal pipe weighs ${toQuantity(left, kilogram)} and is ${toQuantity(right, meter)} long. How much does this kind of pipe weigh per meter?`,
        zh: text`一根金属管重${toQuantity(left, kilogram)}，长${toQuantity(right, meter)}。这种金属管每米重多少千克？`,
      }),
    },
    {
      unit: meter,
      reason: {
        en: 'Divide the area by the side you know to find the other side.',
        zh: '用长方形的面积除以一条边的长，就是相邻的另一条边的长。',
      },
      createPrompt: (left, right) => ({
        en: text`A rectangle has an area of ${toQuantity(left, squareMeter)}. One side is ${toQuantity(right, meter)} long. How long is the side next to it?`,
        zh: text`一个长方形的面积是${toQuantity(left, squareMeter)}，一条边长${toQuantity(right, meter)}。与它相邻的边长多少米？`,
      }),
    },
    {
      unit: liter,
      reason: {
        en: 'Divide the total amount by the number of minutes.',
        zh: '用总抽水量除以时间，就是每分钟的抽水量。',
      },
      createPrompt: (left, right) => ({
        en: text`A pump moves ${toQuantity(left, liter)} of water in ${toQuantity(right, minute)}. How much does it move per minute?`,
        zh: text`一台水泵${toQuantity(right, minute)}抽水${toQuantity(left, liter)}，平均每分钟抽水多少升？`,
      }),
    },
  ],
};
