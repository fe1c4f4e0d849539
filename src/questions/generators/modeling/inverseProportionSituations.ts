import {
  defineNoun,
  SPEED_UNITS,
  text,
  UNITS,
  type Bilingual,
  type Expression,
  type Sentence,
  type Unit,
} from '../../authoring';

export interface InverseSituation {
  /** The letters of the independent and the dependent quantity. */
  letters: readonly [string, string];
  /** What each of `letters` stands for. */
  names: readonly [Bilingual, Bilingual];
  inputUnit: Unit;
  outputUnit: Unit;
  inputs: number[];
  products: number[];
  describeStory: (input: Expression, output: Expression) => Sentence;
  askOutput: (input: Expression) => Sentence;
  askLeastInput: (maxOutput: Expression) => Sentence;
}

const OHM = defineNoun('ohm', '', '欧');
const AMP = defineNoun('amp', '', '安');
const NEWTON = defineNoun('newton', '', '牛');
const KILOPASCAL = { ...defineNoun('kilopascal', '', '千帕'), symbol: 'kPa' };

export const INVERSE_SITUATIONS: InverseSituation[] = [
  {
    letters: ['R', 'I'],
    names: [
      { en: 'resistance', zh: '电阻' },
      { en: 'current', zh: '电流' },
    ],
    inputUnit: OHM,
    outputUnit: AMP,
    inputs: [2, 3, 4, 6, 8, 9, 12],
    products: [12, 24, 36, 48],
    describeStory: (input, output) => ({
      en: text`Current varies inversely with resistance. At ${input} the current is ${output}.`,
      zh: text`电压一定时，电流与电阻成反比例。电阻是${input}时，电流是${output}。`,
    }),
    askOutput: input => ({
      en: text`What is the current at ${input}?`,
      zh: text`电阻是${input}时，电流是多少？`,
    }),
    askLeastInput: output => ({
      en: text`What is the least resistance that keeps the current to ${output} or less?`,
      zh: text`要使电流不超过${output}，电阻至少是多少？`,
    }),
  },
  {
    letters: ['v', 't'],
    names: [
      { en: 'speed', zh: '速度' },
      { en: 'time', zh: '时间' },
    ],
    inputUnit: SPEED_UNITS.kilometerPerHour,
    outputUnit: UNITS.hour,
    inputs: [40, 50, 60, 75, 80, 90, 100],
    products: [180, 240, 300, 360, 400],
    describeStory: (input, output) => ({
      en: text`At ${input}, a drive to the coast takes ${output}.`,
      zh: text`以${input}的速度开车去海边，要用${output}。`,
    }),
    askOutput: input => ({
      en: text`How long does the same drive take at ${input}?`,
      zh: text`如果速度是${input}，要用多少小时？`,
    }),
    askLeastInput: output => ({
      en: text`What is the least speed that gets there within ${output}?`,
      zh: text`要在${output}内到达，速度至少是多少？`,
    }),
  },
  {
    letters: ['d', 'F'],
    names: [
      { en: 'arm length', zh: '动力臂' },
      { en: 'force', zh: '动力' },
    ],
    inputUnit: UNITS.centimeter,
    outputUnit: NEWTON,
    inputs: [40, 50, 60, 80, 100, 120, 150],
    products: [12000, 18000, 24000],
    describeStory: (input, output) => ({
      en: text`The force to lift a rock varies inversely with the lever arm. At ${input} it is ${output}.`,
      zh: text`撬石头时，动力与动力臂成反比例。动力臂是${input}时，要用${output}的力。`,
    }),
    askOutput: input => ({
      en: text`What is the force at ${input}?`,
      zh: text`动力臂是${input}时，要用多大的力？`,
    }),
    askLeastInput: output => ({
      en: text`What is the shortest arm that works with ${output}?`,
      zh: text`要使动力不超过${output}，动力臂至少多长？`,
    }),
  },
  {
    letters: ['V', 'p'],
    names: [
      { en: 'volume', zh: '体积' },
      { en: 'pressure', zh: '气压' },
    ],
    inputUnit: UNITS.milliliter,
    outputUnit: KILOPASCAL,
    inputs: [20, 25, 30, 40, 50, 60],
    products: [4800, 6000, 7200],
    describeStory: (input, output) => ({
      en: text`Air pressure in a sealed pump varies inversely with volume. At ${input} it is ${output}.`,
      zh: text`密闭气筒内的气压与体积成反比例。体积是${input}时，气压是${output}。`,
    }),
    askOutput: input => ({
      en: text`What is the pressure at ${input}?`,
      zh: text`体积是${input}时，气压是多少？`,
    }),
    askLeastInput: output => ({
      en: text`What is the least volume that keeps the pressure to ${output} or less?`,
      zh: text`要使气压不超过${output}，体积至少是多少？`,
    }),
  },
  {
    letters: ['n', 't'],
    names: [
      { en: 'number of pumps', zh: '台数' },
      { en: 'time', zh: '时间' },
    ],
    inputUnit: defineNoun('pump', '台', ''),
    outputUnit: UNITS.hour,
    inputs: [2, 3, 4, 5, 6, 8],
    products: [24, 36, 48, 60],
    describeStory: (input, output) => ({
      en: text`With ${input} of the same kind, a pond drains in ${output}.`,
      zh: text`用${input}同样的抽水机抽干池塘，需要${output}。`,
    }),
    askOutput: input => ({
      en: text`How long would ${input} take?`,
      zh: text`用${input}需要多少小时？`,
    }),
    askLeastInput: output => ({
      en: text`What is the least number of pumps that can drain it within ${output}?`,
      zh: text`要在${output}内抽干，至少要用多少台？`,
    }),
  },
  {
    letters: ['S', 'h'],
    names: [
      { en: 'base area', zh: '底面积' },
      { en: 'depth', zh: '液面高度' },
    ],
    inputUnit: UNITS.squareCentimeter,
    outputUnit: UNITS.centimeter,
    inputs: [30, 40, 50, 60, 75, 80, 100],
    products: [480, 600, 900],
    describeStory: (input, output) => ({
      en: text`In a straight jar with a base of ${input}, some juice is ${output} deep.`,
      zh: text`把一瓶果汁倒入底面积是${input}的圆柱形容器，液面高${output}。`,
    }),
    askOutput: input => ({
      en: text`How deep would it be on a base of ${input}?`,
      zh: text`如果底面积是${input}，液面高多少？`,
    }),
    askLeastInput: output => ({
      en: text`What is the least base area that keeps the depth to ${output} or less?`,
      zh: text`要使液面不高于${output}，底面积至少是多少？`,
    }),
  },
];
