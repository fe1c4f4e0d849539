import {
  COUNT_UNITS,
  createRange,
  getMainMoneyUnit,
  math,
  pickPeople,
  text,
  toQuantity,
  UNITS,
  type Currency,
  type Random,
  type Sentence,
  type Unit,
} from '../../authoring';
import type { Story } from './expressionStories';

interface LetterStory extends Story {
  /** Asks for the modeled quantity as a number of `unit`, after a clause that gives x. */
  question: Sentence;
  unit: Unit;
}

function createAgeStory(random: Random): LetterStory {
  const [{ name, possessive, pronounZh }] = pickPeople(random, 1);
  const gap = random.pickInteger(24, 36);
  return {
    form: 'age',
    situation: {
      en: text`${name} is ${math`x`} years old, and ${possessive} dad is ${gap} years older.`,
      zh: text`${name}今年${math`x`}岁，爸爸比${pronounZh}大${gap}岁。`,
    },
    quantity: { en: 'Dad’s age', zh: '爸爸今年的岁数' },
    question: { en: 'how old is Dad?', zh: '爸爸多少岁？' },
    unit: { one: 'year old', other: 'years old', zh: '岁' },
    expression: math`x + ${gap}`,
    distractors: [math`${gap} - x`, math`${gap}x`],
    slips: { modeledOppositeOperation: math`x - ${gap}` },
    reasoning: [
      { en: 'Older means more years, so add.', zh: '爸爸的岁数大，用加法。' },
      {
        en: text`Add ${gap} to ${name}’s age.`,
        zh: text`用${name}的岁数加上${gap}。`,
      },
    ],
  };
}

function createReadingStory(random: Random): LetterStory {
  const [{ name }] = pickPeople(random, 1);
  const pageCount = random.pickInteger(120, 240, 10);
  const dayCount = random.pickInteger(3, 7);
  return {
    form: 'pagesLeft',
    situation: {
      en: text`A book has ${pageCount} pages. ${name} reads ${math`x`} pages a day for ${dayCount} days.`,
      zh: text`一本书有${pageCount}页，${name}每天看${math`x`}页，看了${dayCount}天。`,
    },
    quantity: { en: 'the number of pages left', zh: '还没看的页数' },
    question: { en: 'how many pages are left?', zh: '还剩多少页没有看？' },
    unit: COUNT_UNITS.page,
    expression: math`${pageCount} - ${dayCount}x`,
    distractors: [math`${pageCount} - ${dayCount} - x`],
    slips: {
      reversedTermsInModel: math`${dayCount}x - ${pageCount}`,
      modeledOppositeOperation: math`${pageCount} + ${dayCount}x`,
    },
    reasoning: [
      {
        en: 'Find the pages read so far.',
        zh: '先表示已经看的页数。',
        equation: math`x × ${dayCount} = ${dayCount}x`,
      },
      {
        en: 'Take them from the whole book.',
        zh: '再用总页数减去已经看的页数。',
      },
    ],
  };
}

function createShoppingStory(random: Random, currency: Currency): LetterStory {
  const unit = getMainMoneyUnit(currency);
  const [count, penPrice] = random.pickMany(createRange(3, 9), 2);
  return {
    form: 'totalCost',
    situation: {
      en: text`A notebook costs ${toQuantity(math`x`, unit)} and a pen costs ${toQuantity(penPrice, unit)}.`,
      zh: text`每本笔记本${toQuantity(math`x`, unit)}，每支钢笔${toQuantity(penPrice, unit)}。`,
    },
    quantity: {
      en: text`the cost of ${count} notebooks and one pen, in ${unit.other}`,
      zh: text`买${count}本笔记本和一支钢笔的钱数`,
    },
    question: {
      en: text`how much do ${count} notebooks and one pen cost?`,
      zh: text`买${count}本笔记本和一支钢笔要多少${unit.zh}？`,
    },
    unit,
    expression: math`${count}x + ${penPrice}`,
    distractors: [math`x + ${count + penPrice}`, math`${penPrice}x + ${count}`],
    slips: { groupedWrongOperation: math`${count}(x + ${penPrice})` },
    reasoning: [
      {
        en: 'Find the cost of the notebooks.',
        zh: '先表示买笔记本的钱数。',
        equation: math`x × ${count} = ${count}x`,
      },
      { en: 'Add the cost of one pen.', zh: '再加上一支钢笔的钱数。' },
    ],
  };
}

function createRibbonStory(random: Random): LetterStory {
  const pieceCount = random.pickOne([4, 5, 10]);
  return {
    form: 'equalPieces',
    situation: {
      en: text`A ribbon ${math`x`} meters long is cut into ${pieceCount} equal pieces.`,
      zh: text`把一根长${math`x`}米的彩带平均剪成${pieceCount}段。`,
    },
    quantity: { en: 'the length of one piece in meters', zh: '每段的米数' },
    question: { en: 'how long is each piece?', zh: '每段长多少米？' },
    unit: UNITS.meter,
    expression: math`x ÷ ${pieceCount}`,
    distractors: [math`x - ${pieceCount}`],
    slips: {
      reversedTermsInModel: math`${pieceCount} ÷ x`,
      modeledOppositeOperation: math`${pieceCount}x`,
    },
    reasoning: [
      { en: 'Cutting into equal pieces is dividing.', zh: '平均分，用除法。' },
      {
        en: 'Divide the whole length by the number of pieces.',
        zh: '用全长除以段数。',
      },
    ],
  };
}

function createBusStory(random: Random): LetterStory {
  const riderCount = random.pickInteger(20, 38);
  const boardingCount = random.pickInteger(3, 9);
  return {
    form: 'busRiders',
    situation: {
      en: text`A bus has ${riderCount} riders. At a stop, ${math`x`} get off and ${boardingCount} get on.`,
      zh: text`公交车上原有${riderCount}名乘客，到站后下去${math`x`}人，又上来${boardingCount}人。`,
    },
    quantity: { en: 'the number of riders now', zh: '现在车上的乘客人数' },
    question: {
      en: 'how many riders are on the bus now?',
      zh: '现在车上有多少人？',
    },
    unit: { one: 'rider', other: 'riders', zh: '人' },
    expression: math`${riderCount} - x + ${boardingCount}`,
    distractors: [
      math`${riderCount} - x - ${boardingCount}`,
      math`${riderCount} + x + ${boardingCount}`,
    ],
    slips: {
      modeledOppositeOperation: math`${riderCount} + x - ${boardingCount}`,
    },
    reasoning: [
      {
        en: 'Subtract the riders who get off.',
        zh: '先减去下车的人数。',
        equation: math`${riderCount} - x`,
      },
      { en: 'Add the riders who get on.', zh: '再加上上车的人数。' },
    ],
  };
}

function createClubStory(random: Random): LetterStory {
  const [multiple, extra] = random.pickMany(createRange(3, 7), 2);
  return {
    form: 'timesAndMore',
    situation: {
      en: text`The chess club has ${math`x`} members. The choir has ${multiple} times that many, plus ${extra} more.`,
      zh: text`象棋组有${math`x`}人，合唱队的人数比象棋组的${multiple}倍多${extra}人。`,
    },
    quantity: { en: 'the number of choir members', zh: '合唱队的人数' },
    question: {
      en: 'how many members does the choir have?',
      zh: '合唱队有多少人？',
    },
    unit: COUNT_UNITS.member,
    expression: math`${multiple}x + ${extra}`,
    distractors: [math`${extra}x + ${multiple}`],
    slips: {
      groupedWrongOperation: math`${multiple}(x + ${extra})`,
      modeledOppositeOperation: math`${multiple}x - ${extra}`,
    },
    reasoning: [
      {
        en: text`Find ${multiple} times the number in the chess club.`,
        zh: text`先表示象棋组人数的${multiple}倍。`,
        equation: math`x × ${multiple} = ${multiple}x`,
      },
      { en: text`Then add ${extra} more.`, zh: text`再加上多的${extra}人。` },
    ],
  };
}

/** Every story is in x, and is believable for x from 6 to 12. */
export function pickLetterStory(
  random: Random,
  currency: Currency,
): LetterStory {
  const createStory = random.pickOne([
    createAgeStory,
    createReadingStory,
    createShoppingStory,
    createRibbonStory,
    createBusStory,
    createClubStory,
  ]);
  return createStory(random, currency);
}
