import {
  createDecimal,
  createRange,
  defineNoun,
  math,
  omitChineseNoun,
  toPrice,
  toQuantity,
  type Currency,
  type Diagram,
  type Expression,
  type Random,
  type Step,
} from '../../authoring';
import type { Product } from './goods';

export interface PackSetParams {
  /** In cents or fen. */
  unitPriceStep: number;
}

export interface Pack {
  count: number;
  unitCents: number;
}

export interface PackSet {
  noun: Product['noun'];
  /** Three packs, no two with the same size or unit price. */
  packs: Pack[];
  currency: Currency;
}

const GOODS = [
  defineNoun('pen', '支', '圆珠笔'),
  defineNoun('notebook', '本', '笔记本'),
  defineNoun('yogurt', '杯', '酸奶'),
  defineNoun('battery', '节', '电池', 'batteries'),
  defineNoun('muffin', '个', '小蛋糕'),
  defineNoun('toothbrush', '支', '牙刷', 'toothbrushes'),
];
const PACK_SIZES = [2, 3, 4, 5, 6, 8, 10, 12];
const UNIT_CENTS_RANGES: Record<Currency, [number, number]> = {
  USD: [100, 250],
  CNY: [250, 450],
};

export function getPackCents({ count, unitCents }: Pack): number {
  return count * unitCents;
}

export function toPackPrice(pack: Pack, currency: Currency): Expression {
  return toPrice(getPackCents(pack), currency);
}

export function explainUnitPrices(
  packs: readonly Pack[],
  currency: Currency,
): Step {
  return {
    en: 'Divide the price by the number of items.',
    zh: '用总价除以数量，求出单价。',
    equation: packs.map(
      pack =>
        math`${createDecimal(getPackCents(pack), 2)} ÷ ${pack.count} = ${toPrice(pack.unitCents, currency)}`,
    ),
  };
}

export function createPriceList({ noun, packs, currency }: PackSet): Diagram {
  return {
    type: 'table',
    headers: 'row',
    rows: [
      [
        { en: 'Pack', zh: '每包数量' },
        { en: 'Price', zh: '每包售价' },
      ],
      ...packs.map(pack => [
        toQuantity(pack.count, omitChineseNoun(noun)),
        toPackPrice(pack, currency),
      ]),
    ],
  };
}

/** As in a real shop, a larger pack always costs more in all. */
function pickPacks(
  random: Random,
  { unitPriceStep }: PackSetParams,
  currency: Currency,
): Pack[] {
  const unitPrices = createRange(...UNIT_CENTS_RANGES[currency], unitPriceStep);
  return random.pickWhere(
    () => {
      const counts = random.pickMany(PACK_SIZES, 3);
      return random
        .pickMany(unitPrices, 3)
        .map((unitCents, index) => ({ count: counts[index], unitCents }));
    },
    packs =>
      packs.every(pack =>
        packs.every(
          other =>
            other.count <= pack.count ||
            getPackCents(other) > getPackCents(pack),
        ),
      ),
  );
}

export function pickPackSet(
  random: Random,
  params: PackSetParams,
  currency: Currency,
): PackSet {
  return {
    noun: random.pickOne(GOODS),
    packs: pickPacks(random, params, currency),
    currency,
  };
}
