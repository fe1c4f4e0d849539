import {
  algebra,
  createDecimal,
  createRange,
  defineNoun,
  getMainMoneyUnit,
  listRectCorners,
  math,
  namePoints,
  pickForLevel,
  text,
  toPercent,
  toQuantity,
  UNITS,
  type Currency,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { askStoryExpression, type Story } from './expressionStories';

function createPercentStory(random: Random): Story {
  const percent = random.pickInteger(5, 40, 5);
  const isIncrease = random.pickBoolean();
  const change = isIncrease ? percent : -percent;
  const writeScaled = (hundredths: number) =>
    math`${createDecimal(hundredths, 2)}x`;
  return {
    form: 'percentChange',
    situation: {
      en: text`An orchard produced ${math`x`} metric tons of pears last year. This year it produced ${toPercent(percent)} ${isIncrease ? 'more' : 'less'}.`,
      zh: text`某果园去年产梨${math`x`}吨，今年比去年${isIncrease ? '增产' : '减产'}${toPercent(percent)}。`,
    },
    quantity: { en: 'this year’s crop in metric tons', zh: '今年产梨的吨数' },
    expression: writeScaled(100 + change),
    distractors: [algebra`x + ${createDecimal(change, 2)}`],
    slips: {
      modeledOnlyTheChange: writeScaled(percent),
      modeledOppositeOperation: writeScaled(100 - change),
    },
    reasoning: [
      {
        en: 'Compare this year with last year, which is the whole.',
        zh: '把去年的产量看作整体，先求今年是去年的多少倍。',
        equation: math`1 ${isIncrease ? '+' : '-'} ${percent}% = ${createDecimal(100 + change, 2)}`,
      },
      { en: 'Multiply last year’s crop by that.', zh: '再乘去年的产量。' },
    ],
  };
}

function createTaxiStory(random: Random, currency: Currency): Story {
  const unit = getMainMoneyUnit(currency);
  const baseFare = random.pickInteger(8, 14);
  const [includedDistance, rate] = random.pickMany([2, 3, 4], 2);
  const included = toQuantity(includedDistance, UNITS.kilometer);
  const condition = math`x > ${includedDistance}`;
  return {
    form: 'taxiFare',
    situation: {
      en: text`A taxi charges ${toQuantity(baseFare, unit)} for the first ${included}, then ${toQuantity(rate, unit)} for each extra kilometer.`,
      zh: text`出租车${included}以内收费${toQuantity(baseFare, unit)}，超过的部分每千米收${toQuantity(rate, unit)}。`,
    },
    quantity: {
      en: text`the fare for ${math`x`} kilometers, if ${condition}`,
      zh: text`行驶${math`x`}千米（${condition}）的车费`,
    },
    expression: math`${baseFare} + ${rate}(x - ${includedDistance})`,
    distractors: [math`${baseFare} + ${rate}x`],
    slips: {
      groupedWrongOperation: math`${baseFare} + ${rate}x - ${includedDistance}`,
      modeledOppositeOperation: math`${baseFare} + ${rate}(x + ${includedDistance})`,
    },
    reasoning: [
      {
        en: 'Find the extra distance.',
        zh: '先表示超过部分的路程。',
        equation: math`x - ${includedDistance}`,
      },
      {
        en: 'Multiply it by the rate, and add the starting fare.',
        zh: '用它乘每千米的价格，再加上起步价。',
      },
    ],
  };
}

/** Any width would do, because only the labels are given. */
const SKETCHED_GARDEN_WIDTH = 10;

function createGardenSketch(excess: number): Diagram {
  const length = math`x + ${excess}`;
  return {
    type: 'shape',
    points: namePoints(
      'abcd',
      listRectCorners(
        0,
        0,
        SKETCHED_GARDEN_WIDTH + excess,
        SKETCHED_GARDEN_WIDTH,
      ),
    ),
    polygons: [{ vertices: 'abcd', color: 'mint' }],
    segments: [
      { ends: 'ab', label: length },
      { ends: 'bc', label: math`x` },
    ],
    size: [180, 80],
    description: {
      en: text`A rectangle is ${math`x`} wide and ${length} long.`,
      zh: text`一个长方形，宽为${math`x`}，长为${length}。`,
    },
  };
}

function createGardenStory(random: Random): Story {
  const excess = random.pickInteger(3, 12);
  return {
    form: 'perimeter',
    situation: {
      en: text`A rectangular garden is ${math`x`} meters wide. It is ${excess} meters longer than it is wide.`,
      zh: text`一个长方形花园的宽是${math`x`}米，长比宽多${excess}米。`,
    },
    quantity: { en: 'its perimeter in meters', zh: '它的周长（单位：米）' },
    expression: math`4x + ${2 * excess}`,
    distractors: [
      math`2x + ${excess}`,
      math`4x + ${excess}`,
      math`x(x + ${excess})`,
    ],
    slips: {},
    reasoning: [
      {
        en: text`The length is ${math`x + ${excess}`}. Add the width.`,
        zh: text`长是${math`(x + ${excess})`}米，先求长与宽的和。`,
        equation: math`x + ${excess} + x = 2x + ${excess}`,
        diagram: createGardenSketch(excess),
      },
      {
        en: text`The perimeter is twice that sum, or ${math`2(2x + ${excess})`}.`,
        zh: text`周长是这个和的两倍，即${math`2(2x + ${excess})`}。`,
      },
    ],
  };
}

function createRiverStory(random: Random): Story {
  const [current, hours] = random.pickMany(createRange(2, 5), 2);
  const isDownstream = random.pickBoolean();
  const speedOffset = isDownstream ? current : -current;
  const duration = toQuantity(hours, UNITS.hour);
  return {
    form: 'riverDistance',
    situation: {
      en: text`A boat goes ${math`v`} kilometers per hour in still water. The river flows at ${current} kilometers per hour.`,
      zh: text`一艘船在静水中每小时行${math`v`}千米，水流速度是每小时${current}千米。`,
    },
    quantity: {
      en: text`the kilometers it travels ${isDownstream ? 'downstream' : 'upstream'} in ${duration}`,
      zh: text`它${isDownstream ? '顺' : '逆'}水航行${duration}的路程（单位：千米）`,
    },
    expression: algebra`${hours}(v + ${speedOffset})`,
    distractors: [algebra`${hours}v - ${speedOffset}`],
    slips: {
      groupedWrongOperation: algebra`${hours}v + ${speedOffset}`,
      modeledOppositeOperation: algebra`${hours}(v - ${speedOffset})`,
    },
    reasoning: [
      {
        en: `The current ${isDownstream ? 'adds to' : 'takes from'} the boat’s speed.`,
        zh: isDownstream
          ? '顺水速度等于静水速度加水流速度。'
          : '逆水速度等于静水速度减水流速度。',
        equation: algebra`v + ${speedOffset}`,
      },
      { en: 'Distance is speed times time.', zh: '路程等于速度乘时间。' },
    ],
  };
}

function createDigitStory(random: Random): Story {
  const digit = random.pickInteger(2, 9);
  return {
    form: 'twoDigitNumber',
    situation: {
      en: text`A two-digit number has ${math`x`} in the tens place and ${digit} in the ones place.`,
      zh: text`一个两位数，十位上的数字是${math`x`}，个位上的数字是${digit}。`,
    },
    quantity: { en: 'the number', zh: '这个两位数' },
    expression: math`10x + ${digit}`,
    distractors: [math`x + ${digit}`, math`${digit}x`, math`${10 * digit} + x`],
    slips: {},
    reasoning: [
      {
        en: 'The tens digit counts tens.',
        zh: '十位上的数字表示有几个十。',
        equation: math`x × 10 = 10x`,
      },
      { en: 'Add the ones.', zh: '再加上个位上的数。' },
    ],
  };
}

function createSeatingStory(random: Random): Story {
  const frontCount = random.pickInteger(14, 28, 2);
  const increase = random.pickInteger(2, 4);
  return {
    form: 'seatsInRow',
    situation: {
      en: text`The first row of a theater has ${frontCount} seats. Each row has ${increase} more seats than the row before.`,
      zh: text`剧场第一排有${frontCount}个座位，后面每一排都比前一排多${toQuantity(increase, defineNoun('seat', '个', '座位'))}。`,
    },
    quantity: {
      en: text`the number of seats in row ${math`n`}`,
      zh: text`第${math`n`}排的座位数`,
    },
    expression: math`${frontCount} + ${increase}(n - 1)`,
    distractors: [
      math`${frontCount} + ${increase}(n + 1)`,
      math`${frontCount}n + ${increase}`,
    ],
    slips: { countedExtraPatternJump: math`${frontCount} + ${increase}n` },
    reasoning: [
      {
        en: 'Count how many times seats are added after the first row.',
        zh: '先表示从第一排起，座位增加了几次。',
        equation: math`n - 1`,
      },
      {
        en: text`Multiply that by ${increase}, and add the seats in the first row.`,
        zh: text`用增加的次数乘${increase}，再加上第一排的座位数。`,
      },
    ],
  };
}

export function generateModelWithExpressions(
  random: Random,
  _params: unknown,
  { level, currency }: GeneratorContext,
): Problem {
  const createStory = pickForLevel(
    random,
    level,
    [createPercentStory, createGardenStory, createDigitStory],
    [createTaxiStory, createRiverStory, createSeatingStory],
  );
  return askStoryExpression(createStory(random, currency));
}
