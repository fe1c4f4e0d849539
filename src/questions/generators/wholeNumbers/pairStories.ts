import {
  COUNT_UNITS,
  createNumberAnswer,
  defineNoun,
  OBJECTS,
  omitChineseNoun,
  STORY_NOUNS,
  text,
  toQuantity,
  UNITS,
  type Expression,
  type Problem,
  type Sentence,
  type Unit,
} from '../../authoring';

/** A story about two numbers. */
interface PairStory {
  form: string;
  operandUnits: [Unit, Unit];
  answerUnit: Unit;
  describeOperands: (first: Expression, second: Expression) => Sentence;
}

const COOKIE = omitChineseNoun(OBJECTS.cookie);

export const COMMON_FACTOR_STORIES: PairStory[] = [
  {
    form: 'longestPieces',
    operandUnits: [UNITS.centimeter, UNITS.centimeter],
    answerUnit: UNITS.centimeter,
    describeOperands: (first, second) => ({
      en: text`Two ribbons are ${first} and ${second} long. Both are cut into pieces of the same length with nothing left over. What is the longest each piece can be?`,
      zh: text`两根彩带分别长${first}和${second}。要把它们剪成同样长的小段且没有剩余，每段最长是多少厘米？`,
    }),
  },
  {
    form: 'mostBags',
    operandUnits: [OBJECTS.apple, OBJECTS.pear],
    answerUnit: COUNT_UNITS.bag,
    describeOperands: (first, second) => ({
      en: text`${first} and ${second} are all packed into bags. The apples are shared equally among the bags, and so are the pears. What is the greatest possible number of bags?`,
      zh: text`把${first}和${second}装袋，每袋苹果同样多，梨也同样多，正好装完。最多能装多少袋？`,
    }),
  },
  {
    form: 'largestSquares',
    operandUnits: [UNITS.centimeter, UNITS.centimeter],
    answerUnit: UNITS.centimeter,
    describeOperands: (first, second) => ({
      en: text`A sheet of paper, ${first} wide and ${second} long, is cut into equal squares with nothing left over. What is the longest side the squares can have?`,
      zh: text`一张长方形纸宽${first}、长${second}。把它剪成同样大小的正方形且没有剩余，正方形的边长最大是多少厘米？`,
    }),
  },
  {
    form: 'mostBouquets',
    operandUnits: [
      defineNoun('rose', '朵', '玫瑰'),
      defineNoun('lily', '朵', '百合', 'lilies'),
    ],
    answerUnit: defineNoun('bouquet', '束', ''),
    describeOperands: (first, second) => ({
      en: text`A florist makes identical bouquets from ${first} and ${second}, with none left over. What is the greatest possible number of bouquets?`,
      zh: text`用${first}和${second}扎成同样的花束，正好用完。最多能扎多少束？`,
    }),
  },
  {
    form: 'longestRows',
    operandUnits: [STORY_NOUNS.boy, STORY_NOUNS.girl],
    answerUnit: COUNT_UNITS.student,
    describeOperands: (first, second) => ({
      en: text`${first} and ${second} stand in rows of the same size, with boys and girls in separate rows. What is the greatest number of students a row can have?`,
      zh: text`${first}和${second}分别站成若干排，每排的人数都相同。每排最多有多少人？`,
    }),
  },
  {
    form: 'mostPrizeWinners',
    operandUnits: [defineNoun('notebook', '本', '练习本'), OBJECTS.pencil],
    answerUnit: COUNT_UNITS.student,
    describeOperands: (first, second) => ({
      en: text`Some students share ${first} equally and ${second} equally, with none left over. What is the greatest possible number of students?`,
      zh: text`把${first}和${second}分别平均分给一些同学，都正好分完。最多能分给多少人？`,
    }),
  },
];

export const COMMON_MULTIPLE_STORIES: PairStory[] = [
  {
    form: 'nextTogether',
    operandUnits: [UNITS.minute, UNITS.minute],
    answerUnit: UNITS.minute,
    describeOperands: (first, second) => ({
      en: text`One bus leaves every ${first} and another every ${second}. They have just left together. In how many minutes will they next leave together?`,
      zh: text`两路公交车分别每${first}和每${second}发一班车。它们刚刚同时发车，至少再过多少分钟又会同时发车？`,
    }),
  },
  {
    form: 'fewestItems',
    operandUnits: [COOKIE, COOKIE],
    answerUnit: COOKIE,
    describeOperands: (first, second) => ({
      en: text`A baker can pack a batch in boxes of ${first} or in boxes of ${second}. Either way, none are left over. What is the least number of cookies in the batch?`,
      zh: text`一批饼干，每盒装${first}或每盒装${second}，都正好装完。这批饼干至少有多少块？`,
    }),
  },
  {
    form: 'nextFlash',
    operandUnits: [UNITS.second, UNITS.second],
    answerUnit: UNITS.second,
    describeOperands: (first, second) => ({
      en: text`One light flashes every ${first} and another every ${second}. They have just flashed together. In how many seconds will they next flash together?`,
      zh: text`两盏信号灯分别每${first}和每${second}闪一次。它们刚刚同时闪过，至少再过多少秒又会同时闪？`,
    }),
  },
  {
    form: 'nextWatering',
    operandUnits: [UNITS.day, UNITS.day],
    answerUnit: UNITS.day,
    describeOperands: (first, second) => ({
      en: text`A houseplant is watered every ${first} and a cactus every ${second}. Both were watered today. In how many days will both next be watered on the same day?`,
      zh: text`一盆绿植每${first}浇一次水，一盆仙人掌每${second}浇一次水。今天同时给它们浇了水，至少多少天后又会在同一天浇水？`,
    }),
  },
  {
    form: 'smallestSquare',
    operandUnits: [UNITS.centimeter, UNITS.centimeter],
    answerUnit: UNITS.centimeter,
    describeOperands: (first, second) => ({
      en: text`Whole tiles, each ${first} wide and ${second} long, are all laid the same way to make a square. What is the shortest side the square can have?`,
      zh: text`用宽${first}、长${second}的整块瓷砖，按同一方向铺成一个正方形。正方形的边长至少是多少厘米？`,
    }),
  },
  {
    form: 'fewestStudents',
    operandUnits: [COUNT_UNITS.student, COUNT_UNITS.student],
    answerUnit: COUNT_UNITS.student,
    describeOperands: (first, second) => ({
      en: text`The school band can march in rows of ${first} or in rows of ${second} with no one left over. What is the least number of students it could have?`,
      zh: text`学校鼓号队排队，每排站${first}或每排站${second}，都正好站完。鼓号队至少有多少人？`,
    }),
  },
];

export function askPairStory(
  { form, operandUnits, answerUnit, describeOperands }: PairStory,
  [left, right]: readonly number[],
  result: number,
): Pick<Problem, 'form' | 'prompt' | 'answer'> {
  return {
    form,
    prompt: describeOperands(
      toQuantity(left, operandUnits[0]),
      toQuantity(right, operandUnits[1]),
    ),
    answer: createNumberAnswer(result, { unit: answerUnit }),
  };
}
