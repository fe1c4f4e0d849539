import {
  createRange,
  getMainMoneyUnit,
  math,
  pickPeople,
  SPEED_UNITS,
  text,
  toMoney,
  toQuantity,
  UNITS,
  type Currency,
  type Random,
  type Sentence,
} from '../../authoring';

export interface SystemSituation {
  form: string;
  /** Names both unknowns. */
  prompt: Sentence;
  /** The two equalities in words, in the order of the equations. */
  facts: Sentence;
  solution: { x: number; y: number };
  /** The coefficient of x in the first equation, in which y has the coefficient 1. */
  firstCoefficient: number;
  /** The coefficients of x and y in the second equation. */
  secondCoefficients: readonly [number, number];
}

export function pickTicketSituation(
  random: Random,
  currency: Currency,
): SystemSituation {
  const scale = currency === 'CNY' ? 5 : 1;
  const [adultPrice, childPrice] = [
    scale * random.pickInteger(9, 15),
    scale * random.pickInteger(4, 7),
  ];
  const [x, y] = [random.pickInteger(2, 8), random.pickInteger(9, 20)];
  const [adult, child, total] = [
    adultPrice,
    childPrice,
    adultPrice * x + childPrice * y,
  ].map(amount => toMoney(100 * amount, currency));
  return {
    form: 'tickets',
    facts: {
      en: 'Adults and children make up the group, and their tickets make up the total cost.',
      zh: '成人与儿童的人数之和是总人数，两种票的钱数之和是总钱数。',
    },
    solution: { x, y },
    firstCoefficient: 1,
    secondCoefficients: [adultPrice, childPrice],
    prompt: {
      en: text`Zoo tickets cost ${adult} for an adult and ${child} for a child. A group of ${x + y} pays ${total}. Find the number of adults, ${math`x`}, and of children, ${math`y`}.`,
      zh: text`动物园成人票每张${adult}，儿童票每张${child}。${x + y}人买票共花了${total}。求成人的人数${math`x`}和儿童的人数${math`y`}。`,
    },
  };
}

export function pickBasketballSituation(random: Random): SystemSituation {
  const [x, y] = [random.pickInteger(12, 28), random.pickInteger(3, 11)];
  return {
    form: 'basketball',
    facts: {
      en: 'One equation counts the baskets, and the other counts the points.',
      zh: '两种球的个数之和是投中的总数，得分之和是总分。',
    },
    solution: { x, y },
    firstCoefficient: 1,
    secondCoefficients: [2, 3],
    prompt: {
      en: text`A team made ${x + y} baskets for ${2 * x + 3 * y} points. Of those baskets, ${math`x`} were worth ${2} points and the other ${math`y`} were worth ${3}. Find ${math`x`} and ${math`y`}.`,
      zh: text`篮球赛中，某队投中${math`x`}个两分球和${math`y`}个三分球，一共投中${x + y}个球，得了${2 * x + 3 * y}分。求${math`x`}和${math`y`}。`,
    },
  };
}

export function pickRiverSituation(random: Random): SystemSituation {
  const [x, y] = [random.pickInteger(14, 28), random.pickInteger(2, 5)];
  return {
    form: 'river',
    facts: {
      en: 'The current adds to the boat’s speed downstream, and takes from it upstream.',
      zh: '顺流速度是静水速度加水流速度，逆流速度是静水速度减水流速度。',
    },
    solution: { x, y },
    firstCoefficient: 1,
    secondCoefficients: [1, -1],
    prompt: {
      en: text`A boat goes ${toQuantity(x + y, SPEED_UNITS.kilometerPerHour)} downstream and ${toQuantity(x - y, SPEED_UNITS.kilometerPerHour)} upstream. Find its speed in still water, ${math`x`}, and the speed of the current, ${math`y`}.`,
      zh: text`一艘船顺流每小时行${x + y}千米，逆流每小时行${x - y}千米。设船在静水中每小时行${math`x`}千米，水每小时流${math`y`}千米，求${math`x`}和${math`y`}。`,
    },
  };
}

export function pickSnackSituation(
  random: Random,
  currency: Currency,
): SystemSituation {
  const [x, y] = [random.pickInteger(4, 7), random.pickInteger(2, 3)];
  const [firstTeas, secondTeas, secondBuns] = [
    random.pickInteger(2, 3),
    random.pickInteger(2, 4),
    random.pickInteger(3, 5),
  ];
  const [firstCost, secondCost] = [
    firstTeas * x + y,
    secondTeas * x + secondBuns * y,
  ].map(amount => toMoney(100 * amount, currency));
  const unit = getMainMoneyUnit(currency);
  return {
    form: 'snacks',
    facts: {
      en: 'In each order, the cost of the teas and buns makes up the total.',
      zh: '每次买茶和买面包的钱数之和，等于这一次的总价。',
    },
    solution: { x, y },
    firstCoefficient: firstTeas,
    secondCoefficients: [secondTeas, secondBuns],
    prompt: {
      en: text`At a bakery, ${firstTeas} teas and ${1} bun cost ${firstCost}, while ${secondTeas} teas and ${secondBuns} buns cost ${secondCost}. A tea is ${math`x`} ${unit.other} and a bun is ${math`y`} ${unit.other}. Find ${math`x`} and ${math`y`}.`,
      zh: text`买${firstTeas}杯茶和${1}个面包要${firstCost}，买${secondTeas}杯茶和${secondBuns}个面包要${secondCost}。设每杯茶${math`x`}${unit.zh}，每个面包${math`y`}${unit.zh}，求${math`x`}和${math`y`}。`,
    },
  };
}

export function pickTruckSituation(random: Random): SystemSituation {
  const x = random.pickInteger(2, 5);
  const y = x + random.pickInteger(2, 6);
  const [smallCount, largeCount] = random.pickMany(createRange(2, 6), 2);
  const [excess, total] = [y - x, smallCount * x + largeCount * y].map(mass =>
    toQuantity(mass, UNITS.tonne),
  );
  return {
    form: 'trucks',
    facts: {
      en: 'One equation compares the two loads, and the other adds up the loads of all the trucks.',
      zh: '先看每辆大货车比小货车多装多少，再看这些车一共装多少。',
    },
    solution: { x, y },
    firstCoefficient: -1,
    secondCoefficients: [smallCount, largeCount],
    prompt: {
      en: text`A large truck carries ${excess} more than a small one. Together, ${smallCount} small and ${largeCount} large trucks carry ${total}. Find the load of a small truck, ${math`x`}, and of a large one, ${math`y`}.`,
      zh: text`每辆大货车比小货车多装${excess}，${smallCount}辆小货车和${largeCount}辆大货车共装${total}。设每辆小货车装${math`x`}吨，每辆大货车装${math`y`}吨，求${math`x`}和${math`y`}。`,
    },
  };
}

export function pickQuizSituation(random: Random): SystemSituation {
  const [{ name }] = pickPeople(random, 1);
  const questionCount = random.pickOne([20, 25, 30]);
  const y = random.pickInteger(2, 8);
  const x = questionCount - y;
  const [reward, penalty] = [
    random.pickInteger(4, 5),
    random.pickInteger(1, 2),
  ];
  const score = reward * x - penalty * y;
  return {
    form: 'quiz',
    facts: {
      en: 'Every answer is right or wrong, and the score is the points won minus the points lost.',
      zh: '答对与答错的题数之和是总题数，得的分减去扣的分是总分。',
    },
    solution: { x, y },
    firstCoefficient: 1,
    secondCoefficients: [reward, -penalty],
    prompt: {
      en: text`In a quiz, a right answer wins ${reward} points and a wrong one loses ${penalty}. ${name} answers all ${questionCount} questions and scores ${score}. Find the number right, ${math`x`}, and the number wrong, ${math`y`}.`,
      zh: text`知识竞赛答对一题得${reward}分，答错一题扣${penalty}分。${name}答完全部${questionCount}道题，得了${score}分。求答对的题数${math`x`}和答错的题数${math`y`}。`,
    },
  };
}
