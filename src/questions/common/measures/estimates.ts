import {
  createChoiceAnswer,
  text,
  toQuantity,
  UNITS,
  type Problem,
  type Random,
} from '../../authoring';

/** What one of each unit is like. */
const UNIT_REFERENCES = {
  millimeter: { en: 'the thickness of a bank card', zh: '一张银行卡的厚度' },
  centimeter: { en: 'the width of your finger', zh: '一根手指的宽度' },
  decimeter: { en: "the width of an adult's hand", zh: '大人手掌的宽度' },
  meter: { en: 'the span of your open arms', zh: '小朋友张开双臂的长度' },
  kilometer: {
    en: 'two and a half laps of a running track',
    zh: '标准跑道两圈半的长度',
  },
  gram: { en: 'the mass of one peanut', zh: '一粒花生米的质量' },
  kilogram: {
    en: 'the mass of two small bottles of water',
    zh: '两瓶矿泉水的质量',
  },
  tonne: { en: 'the mass of a small car', zh: '一辆小汽车的质量' },
  squareCentimeter: { en: 'the area of a fingernail', zh: '一个指甲盖的面积' },
  squareDecimeter: { en: "the area of an adult's palm", zh: '大人手掌的面积' },
  squareMeter: {
    en: 'the area of a square dining table',
    zh: '一张方桌桌面的面积',
  },
  hectare: {
    en: 'the area inside a running track',
    zh: '标准跑道围起来的面积',
  },
  squareKilometer: { en: 'the area of a small town', zh: '一个小镇的面积' },
  cubicCentimeter: { en: 'the volume of a fingertip', zh: '一个手指尖的体积' },
  cubicDecimeter: {
    en: 'the volume of a box of chalk',
    zh: '一个粉笔盒的体积',
  },
  cubicMeter: {
    en: 'the volume of a large refrigerator',
    zh: '一台大冰箱的体积',
  },
  milliliter: { en: 'twenty drops of water', zh: '二十滴水的体积' },
  liter: { en: 'two small bottles of water', zh: '两瓶矿泉水的体积' },
  second: { en: 'the time for one clap', zh: '拍一下手的时间' },
  minute: { en: 'the time to count slowly to sixty', zh: '慢慢数到六十的时间' },
  hour: { en: 'one lesson and a long recess', zh: '一节课加一个大课间的时间' },
};

type UnitName = keyof typeof UNIT_REFERENCES;

/** `wrongAmount` is implausible in every unit, and supplies options where a set has only two units. */
type Benchmark = [
  en: string,
  zh: string,
  amount: number,
  unit: UnitName,
  wrongAmount?: number,
];

export interface BenchmarkSet {
  /** In ascending size. */
  units: UnitName[];
  benchmarks: Benchmark[];
}

export function askEstimate(
  random: Random,
  { units, benchmarks }: BenchmarkSet,
): Problem {
  const [en, zh, amount, unit, wrongAmount] = random.pickOne(benchmarks);
  const listInEachUnit = (value: number) =>
    units.map(name => toQuantity(value, UNITS[name]));
  const measures = listInEachUnit(amount);
  const unitIndex = units.indexOf(unit);
  const correct = measures[unitIndex];
  const oneUnit = toQuantity(1, UNITS[unit]);
  return {
    form: 'estimate',
    prompt: {
      en: `Which is the best estimate of ${en}?`,
      zh: `${zh}大约是多少？`,
    },
    answer: createChoiceAnswer(correct, [
      ...random.shuffleItems(measures),
      ...(wrongAmount ? listInEachUnit(wrongAmount) : []),
    ]),
    hint: {
      en: 'Picture just one of each unit, then compare it with the real thing.',
      zh: '先想一想每个单位有多大，再和生活中的实际情况比一比。',
    },
    steps: [
      {
        en: text`${oneUnit} is about ${UNIT_REFERENCES[unit].en}.`,
        zh: text`${oneUnit}大约是${UNIT_REFERENCES[unit].zh}。`,
      },
      {
        en: text`Compared with that, ${en} is about ${correct}.`,
        zh: text`比一比，${zh}大约是${correct}。`,
      },
    ],
    slips: {
      choseTooSmallUnit: measures[unitIndex - 1],
      choseTooLargeUnit: measures[unitIndex + 1],
    },
  };
}
