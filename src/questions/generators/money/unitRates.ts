import {
  createChoiceAnswer,
  createDecimal,
  math,
  omitChineseNoun,
  pickForLevel,
  text,
  toPrice,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { createAmountAnswer } from './amounts';
import {
  createPriceList,
  explainUnitPrices,
  getPackCents,
  pickPackSet,
  toPackPrice,
  type Pack,
  type PackSet,
  type PackSetParams,
} from './packs';

const HINT = {
  en: 'Divide each price by the number of items to get the price of one.',
  zh: '用总价除以数量，先求出单价。',
};

function askUnitPrice({ noun, packs: [pack], currency }: PackSet): Problem {
  const [items, price, unitPrice] = [
    toQuantity(pack.count, noun),
    toPackPrice(pack, currency),
    createDecimal(pack.unitCents, 2),
  ];
  return {
    form: 'findUnitPrice',
    prompt: {
      en: text`A pack of ${items} costs ${price}. What is the price per ${noun.one}?`,
      zh: text`${items}售价${price}，平均每${noun.measureWord}多少钱？`,
    },
    answer: createAmountAnswer(unitPrice, currency),
    hint: {
      en: `Share the price equally among the ${noun.other}.`,
      zh: '单价等于总价除以数量。',
    },
    steps: [
      explainUnitPrices([pack], currency),
      {
        en: 'Multiply to check.',
        zh: '用乘法验算。',
        equation: math`${unitPrice} × ${pack.count} = ${price}`,
      },
    ],
    slips: {
      multipliedTheTotalPrice: createDecimal(
        pack.unitCents * pack.count ** 2,
        2,
      ),
    },
  };
}

function askBestBuy(packSet: PackSet): Problem {
  const { noun, packs, currency } = packSet;
  const [best, ...others] = [...packs].sort(
    (left, right) => left.unitCents - right.unitCents,
  );
  const describePack = ({ count }: Pack) => ({
    en: text`Pack of ${count}`,
    zh: text`${toQuantity(count, omitChineseNoun(noun))}装`,
  });
  const cheaperPack = others.find(
    pack => getPackCents(pack) < getPackCents(best),
  );
  const unitPrice = toPrice(best.unitCents, currency);
  return {
    form: 'findBestBuy',
    prompt: {
      en: `Which pack has the lowest price per ${noun.one}?`,
      zh: `同一种${noun.zh}有三种包装，哪一种的单价最低？`,
    },
    diagram: createPriceList(packSet),
    answer: createChoiceAnswer(describePack(best), others.map(describePack)),
    hint: HINT,
    steps: [
      explainUnitPrices(packs, currency),
      {
        en: text`${unitPrice} each is the lowest, so the pack of ${best.count} is the best buy.`,
        zh: text`单价${unitPrice}最低，所以${describePack(best).zh}最划算。`,
      },
    ],
    slips: { comparedPackPrices: cheaperPack && describePack(cheaperPack) },
  };
}

function askSaving(packSet: PackSet): Problem {
  const { noun, currency } = packSet;
  const packs = packSet.packs.slice(0, 2);
  const [cheaper, costlier] = [...packs].sort(
    (left, right) => left.unitCents - right.unitCents,
  );
  const savedCents = costlier.unitCents - cheaper.unitCents;
  return {
    form: 'findSavingPerItem',
    prompt: {
      en: `How much cheaper per ${noun.one} is the better buy?`,
      zh: `两种包装的${noun.zh}，平均每${noun.measureWord}的价钱相差多少？`,
    },
    diagram: createPriceList({ ...packSet, packs }),
    answer: createAmountAnswer(createDecimal(savedCents, 2), currency),
    hint: HINT,
    steps: [
      explainUnitPrices(packs, currency),
      {
        en: 'Subtract the unit prices.',
        zh: '再求两个单价的差。',
        equation: math`${createDecimal(costlier.unitCents, 2)} - ${createDecimal(cheaper.unitCents, 2)} = ${toPrice(savedCents, currency)}`,
      },
    ],
    slips: {
      comparedPackPrices: createDecimal(
        Math.abs(getPackCents(costlier) - getPackCents(cheaper)),
        2,
      ),
    },
  };
}

function askCostAtRate({
  noun,
  packs: [pack, { count }],
  currency,
}: PackSet): Problem {
  const [items, price] = [
    toQuantity(pack.count, noun),
    toPackPrice(pack, currency),
  ];
  const order = toQuantity(count, omitChineseNoun(noun));
  const costCents = pack.unitCents * count;
  return {
    form: 'findCostAtRate',
    prompt: {
      en: text`${items} cost ${price}. At this rate, how much do ${order} cost?`,
      zh: text`${items}售价${price}。按这个单价，买${order}要多少钱？`,
    },
    answer: createAmountAnswer(createDecimal(costCents, 2), currency),
    hint: {
      en: `Find the price of one ${noun.one} first.`,
      zh: '先求出单价，再乘要买的数量。',
    },
    steps: [
      explainUnitPrices([pack], currency),
      {
        en: 'Multiply by the new quantity.',
        zh: '再用单价乘要买的数量。',
        equation: math`${createDecimal(pack.unitCents, 2)} × ${count} = ${toPrice(costCents, currency)}`,
      },
    ],
    slips: {
      stoppedAtUnitPrice: createDecimal(pack.unitCents, 2),
      multipliedTheTotalPrice: createDecimal(costCents * pack.count, 2),
    },
  };
}

export function generateUnitRates(
  random: Random,
  params: PackSetParams,
  { currency, level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askUnitPrice, askBestBuy],
    [askSaving, askCostAtRate],
  )(pickPackSet(random, params, currency));
}
