import { SPEED_UNITS, UNITS, type Bilingual, type Unit } from '../../authoring';

export interface Traveler {
  subject: Bilingual;
  /** In the past tense in English. */
  verb: Bilingual;
  units: { distance: Unit; time: Unit; speed: Unit };
  speedRange: [minimum: number, maximum: number];
}

const PER_HOUR = {
  distance: UNITS.kilometer,
  time: UNITS.hour,
  speed: SPEED_UNITS.kilometerPerHour,
};

const PER_MINUTE = {
  distance: UNITS.meter,
  time: UNITS.minute,
  speed: SPEED_UNITS.meterPerMinute,
};

const PER_SECOND = {
  distance: UNITS.meter,
  time: UNITS.second,
  speed: SPEED_UNITS.meterPerSecond,
};

export const TRAVELERS: Traveler[] = [
  {
    subject: { en: 'A train', zh: '一列火车' },
    verb: { en: 'traveled', zh: '行驶' },
    units: PER_HOUR,
    speedRange: [80, 160],
  },
  {
    subject: { en: 'A ferry', zh: '一艘轮船' },
    verb: { en: 'sailed', zh: '航行' },
    units: PER_HOUR,
    speedRange: [20, 45],
  },
  {
    subject: { en: 'On the way to school, a girl', zh: '妹妹去上学，' },
    verb: { en: 'walked', zh: '走' },
    units: PER_MINUTE,
    speedRange: [50, 80],
  },
  {
    subject: { en: 'A mail carrier', zh: '邮递员骑车送信，' },
    verb: { en: 'cycled', zh: '骑' },
    units: PER_MINUTE,
    speedRange: [180, 280],
  },
  {
    subject: { en: 'A cheetah', zh: '一只猎豹' },
    verb: { en: 'ran', zh: '跑' },
    units: PER_SECOND,
    speedRange: [20, 30],
  },
  {
    subject: { en: 'A homing pigeon', zh: '一只信鸽' },
    verb: { en: 'flew', zh: '飞' },
    units: PER_HOUR,
    speedRange: [50, 90],
  },
  {
    subject: { en: 'A truck full of fruit', zh: '一辆运水果的货车' },
    verb: { en: 'went', zh: '行驶' },
    units: PER_HOUR,
    speedRange: [40, 90],
  },
];
