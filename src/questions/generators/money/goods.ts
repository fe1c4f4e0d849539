import {
  defineNoun,
  OBJECTS,
  STORY_NOUNS,
  type CountableNoun,
  type Currency,
  type Random,
  type Unit,
} from '../../authoring';

export interface Product {
  noun: Unit & { measureWord: string };
  /** Believable prices in whole dollars and whole yuan. */
  prices: Record<Currency, [minimum: number, maximum: number, step: number]>;
}

/** Sold for a few cents or jiao. */
export const LOW_PRICE_GOODS: CountableNoun[] = [
  { ...STORY_NOUNS.sticker, icon: 'sticker-emoji' },
  { ...defineNoun('candy', '颗', '糖果', 'candies'), icon: 'candy' },
  { ...defineNoun('paper clip', '个', '回形针'), icon: 'paperclip' },
];

/** Sold for under a dollar, or under ten yuan. */
export const SMALL_GOODS: CountableNoun[] = [
  OBJECTS.pencil,
  OBJECTS.apple,
  OBJECTS.pear,
  OBJECTS.cookie,
  OBJECTS.balloon,
  { ...defineNoun('eraser', '块', '橡皮'), icon: 'eraser' },
  { ...defineNoun('ruler', '把', '尺子'), icon: 'ruler' },
];

/** Sold for whole dollars or yuan. */
export const TOYS: CountableNoun[] = [
  OBJECTS.ball,
  { ...defineNoun('toy car', '辆', '玩具车'), icon: OBJECTS.car.icon },
  { ...defineNoun('kite', '个', '风筝'), icon: 'kite' },
  { ...defineNoun('teddy bear', '个', '玩具熊'), icon: 'teddy-bear' },
  { ...defineNoun('book', '本', '故事书'), icon: 'book-open-variant' },
];

export const EVERYDAY_PRODUCTS: Product[] = [
  {
    noun: STORY_NOUNS.ticket,
    prices: { USD: [8, 25, 1], CNY: [15, 60, 5] },
  },
  {
    noun: defineNoun('book', '本', '故事书'),
    prices: { USD: [6, 18, 1], CNY: [12, 36, 1] },
  },
  {
    noun: defineNoun('T-shirt', '件', '短袖衫'),
    prices: { USD: [9, 24, 1], CNY: [25, 68, 1] },
  },
  {
    noun: defineNoun('soccer ball', '个', '足球'),
    prices: { USD: [12, 35, 1], CNY: [45, 95, 5] },
  },
  {
    noun: defineNoun('plant', '盆', '绿植'),
    prices: { USD: [7, 22, 1], CNY: [12, 38, 1] },
  },
  {
    noun: defineNoun('puzzle', '盒', '拼图'),
    prices: { USD: [8, 24, 1], CNY: [18, 48, 1] },
  },
];

/** Every price is a multiple of 20, so a multiple of 5% of it is whole. */
export const COSTLY_PRODUCTS: Product[] = [
  {
    noun: defineNoun('coat', '件', '外套'),
    prices: { USD: [60, 180, 20], CNY: [160, 480, 20] },
  },
  {
    noun: defineNoun('bike', '辆', '自行车'),
    prices: { USD: [120, 400, 20], CNY: [300, 900, 20] },
  },
  {
    noun: defineNoun('lamp', '盏', '台灯'),
    prices: { USD: [20, 80, 20], CNY: [60, 200, 20] },
  },
  {
    noun: defineNoun('backpack', '个', '书包'),
    prices: { USD: [20, 80, 20], CNY: [80, 240, 20] },
  },
  {
    noun: defineNoun('watch', '块', '手表', 'watches'),
    prices: { USD: [40, 200, 20], CNY: [200, 600, 20] },
  },
  {
    noun: defineNoun('desk', '张', '书桌'),
    prices: { USD: [100, 300, 20], CNY: [300, 800, 20] },
  },
];

export interface Offer {
  noun: Product['noun'];
  /** In whole dollars or yuan. */
  price: number;
  currency: Currency;
}

export function pickOffer(
  random: Random,
  products: readonly Product[],
  currency: Currency,
): Offer {
  const { noun, prices } = random.pickOne(products);
  return { noun, price: random.pickInteger(...prices[currency]), currency };
}
