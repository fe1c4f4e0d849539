import {
  createNumberAnswer,
  math,
  omitChineseNoun,
  text,
  toQuantity,
  type Bilingual,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createAmountAnswer, toAmount } from './amounts';
import { EVERYDAY_PRODUCTS, pickOffer, type Offer } from './goods';

interface Params {
  maxQuantity: number;
}

type Term = 'unitPrice' | 'quantity' | 'total';

const FORMULAS: Record<Term, Bilingual> = {
  total: {
    en: 'The total is the unit price times the quantity.',
    zh: '单价乘数量等于总价。',
  },
  unitPrice: {
    en: 'The unit price is the total divided by the quantity.',
    zh: '总价除以数量等于单价。',
  },
  quantity: {
    en: 'The quantity is the total divided by the unit price.',
    zh: '总价除以单价等于数量。',
  },
};

function createReceipt(
  { price, currency }: Offer,
  quantity: number,
  unknown: Term,
): Diagram {
  const cells = {
    unitPrice: toAmount(price, currency),
    quantity,
    total: toAmount(price * quantity, currency),
    [unknown]: '?',
  };
  return {
    type: 'table',
    headers: 'row',
    rows: [
      [
        { en: 'Unit price', zh: '单价' },
        { en: 'Quantity', zh: '数量' },
        { en: 'Total', zh: '总价' },
      ],
      [cells.unitPrice, cells.quantity, cells.total],
    ],
  };
}

function explainTotalPrice({ price, currency }: Offer, quantity: number): Step {
  return {
    ...FORMULAS.total,
    equation: math`${price} × ${quantity} = ${toAmount(price * quantity, currency)}`,
  };
}

function explainUnitPrice({ price, currency }: Offer, quantity: number): Step {
  return {
    ...FORMULAS.unitPrice,
    equation: math`${price * quantity} ÷ ${quantity} = ${toAmount(price, currency)}`,
  };
}

function explainCheck(offer: Offer, quantity: number): Step {
  return {
    ...explainTotalPrice(offer, quantity),
    en: 'Multiply to check.',
    zh: '用乘法验算。',
  };
}

function askTotal(offer: Offer, quantity: number): Problem {
  const { noun, price, currency } = offer;
  const [unitPrice, items] = [
    toAmount(price, currency),
    toQuantity(quantity, noun),
  ];
  return {
    form: 'findTotal',
    prompt: {
      en: text`One ${noun.one} costs ${unitPrice}. How much do ${items} cost?`,
      zh: text`每${noun.measureWord}${noun.zh}${unitPrice}，买${items}要多少钱？`,
    },
    diagram: createReceipt(offer, quantity, 'total'),
    answer: createAmountAnswer(price * quantity, currency),
    hint: FORMULAS.total,
    steps: [
      {
        en: text`The unit price is ${unitPrice} and the quantity is ${quantity}.`,
        zh: text`单价是${unitPrice}，数量是${quantity}，求总价。`,
      },
      explainTotalPrice(offer, quantity),
    ],
    slips: { addedInsteadOfMultiplying: price + quantity },
  };
}

function askUnitPrice(offer: Offer, quantity: number): Problem {
  const { noun, price, currency } = offer;
  const [total, items] = [
    toAmount(price * quantity, currency),
    toQuantity(quantity, noun),
  ];
  return {
    form: 'findUnitPrice',
    prompt: {
      en: text`${items} cost ${total}. How much does one cost?`,
      zh: text`买${items}共用去${total}，每${noun.measureWord}多少钱？`,
    },
    diagram: createReceipt(offer, quantity, 'unitPrice'),
    answer: createAmountAnswer(price, currency),
    hint: FORMULAS.unitPrice,
    steps: [explainUnitPrice(offer, quantity), explainCheck(offer, quantity)],
    slips: { multipliedTheTotalPrice: price * quantity * quantity },
  };
}

function askQuantity(offer: Offer, quantity: number): Problem {
  const { noun, price, currency } = offer;
  const [unitPrice, total] = [
    toAmount(price, currency),
    toAmount(price * quantity, currency),
  ];
  return {
    form: 'findQuantity',
    prompt: {
      en: text`One ${noun.one} costs ${unitPrice}. How many can you buy with ${total}?`,
      zh: text`每${noun.measureWord}${noun.zh}${unitPrice}，用${total}可以买多少${noun.measureWord}？`,
    },
    diagram: createReceipt(offer, quantity, 'quantity'),
    answer: createNumberAnswer(quantity, {
      unit: omitChineseNoun(noun),
      form: 'integer',
    }),
    hint: FORMULAS.quantity,
    steps: [
      {
        ...FORMULAS.quantity,
        equation: math`${price * quantity} ÷ ${price} = ${quantity}`,
      },
      explainCheck(offer, quantity),
    ],
    slips: { multipliedTheTotalPrice: price * price * quantity },
  };
}

function askOtherTotal(
  offer: Offer,
  knownQuantity: number,
  quantity: number,
): Problem {
  const { noun, price, currency } = offer;
  const [knownItems, items] = [
    toQuantity(knownQuantity, noun),
    toQuantity(quantity, omitChineseNoun(noun)),
  ];
  const knownTotal = toAmount(price * knownQuantity, currency);
  return {
    form: 'findOtherTotal',
    prompt: {
      en: text`${knownItems} cost ${knownTotal}. At the same price each, how much do ${items} cost?`,
      zh: text`买${knownItems}要${knownTotal}。照这样计算，买${items}要多少钱？`,
    },
    answer: createAmountAnswer(price * quantity, currency),
    hint: {
      en: `Find the price of one ${noun.one} first.`,
      zh: '先求出单价，再求总价。',
    },
    steps: [
      explainUnitPrice(offer, knownQuantity),
      explainTotalPrice(offer, quantity),
    ],
    slips: {
      stoppedAtUnitPrice: price,
      multipliedTheTotalPrice: price * knownQuantity * quantity,
    },
  };
}

export function generatePriceQuantityTotal(
  random: Random,
  { maxQuantity }: Params,
  { currency, level }: GeneratorContext,
): Problem {
  const offer = pickOffer(random, EVERYDAY_PRODUCTS, currency);
  const quantity = random.pickInteger(3, maxQuantity);
  if (level === 'full' && random.pickBoolean(0.25)) {
    return askOtherTotal(
      offer,
      random.pickInteger(2, Math.min(9, quantity - 1)),
      quantity,
    );
  }
  return random.pickOne([askTotal, askUnitPrice, askQuantity])(offer, quantity);
}
