import {
  createDecimal,
  decimal,
  type Bilingual,
  type Currency,
  type Expression,
  type Random,
} from '../../authoring';

interface Story {
  /** Completes "… is $500" and "……是500元". */
  subject: Bilingual;
  /** A negative percent is a yearly fall. */
  percents: number[];
  /** In hundreds of dollars or yuan. */
  startRanges: Record<
    Currency,
    [minimum: number, maximum: number, step: number]
  >;
}

/** Two years of change at one rate. */
export interface YearlyChange {
  subject: Bilingual;
  start: number;
  end: Expression;
  percent: number;
  operator: '+' | '-';
  factor: Expression;
  verb: Bilingual;
  currency: Currency;
}

const STORIES: Story[] = [
  {
    subject: {
      en: 'The balance of an investment account',
      zh: '一个理财账户的余额',
    },
    percents: [2, 3, 4, 5, 10],
    startRanges: { USD: [10, 90, 10], CNY: [50, 400, 50] },
  },
  {
    subject: {
      en: 'The yearly profit of a small store',
      zh: '一家小店的年利润',
    },
    percents: [10, 20, 30, 40, 50],
    startRanges: { USD: [50, 300, 50], CNY: [200, 900, 100] },
  },
  {
    subject: { en: 'The yearly income of an orchard', zh: '一个果园的年收入' },
    percents: [5, 10, 15, 20, 30],
    startRanges: { USD: [200, 600, 50], CNY: [400, 900, 100] },
  },
  {
    subject: { en: 'The cost of making a sofa', zh: '一款沙发的生产成本' },
    percents: [-4, -5, -10, -20],
    startRanges: { USD: [3, 8, 1], CNY: [10, 40, 5] },
  },
  {
    subject: { en: 'The value of a laptop', zh: '一台电脑的价值' },
    percents: [-10, -20, -25, -30, -40],
    startRanges: { USD: [8, 20, 2], CNY: [40, 100, 10] },
  },
  {
    subject: { en: 'The price of a phone model', zh: '某款手机的售价' },
    percents: [-5, -10, -20, -30],
    startRanges: { USD: [4, 10, 1], CNY: [20, 60, 5] },
  },
];

export function pickYearlyChange(
  random: Random,
  currency: Currency,
): YearlyChange {
  const { subject, percents, startRanges } = random.pickOne(STORIES);
  const start = random.pickInteger(...startRanges[currency]) * 100;
  const signedPercent = random.pickOne(percents);
  const factor = createDecimal(100 + signedPercent, 2);
  return {
    subject,
    start,
    end: decimal`${start} × ${factor}^2`,
    percent: Math.abs(signedPercent),
    operator: signedPercent > 0 ? '+' : '-',
    factor,
    verb:
      signedPercent > 0
        ? { en: 'grows', zh: '增长' }
        : { en: 'falls', zh: '下降' },
    currency,
  };
}
