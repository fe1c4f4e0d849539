import {
  pickPeople,
  text,
  UNITS,
  type Random,
  type Sentence,
  type Unit,
} from '../../authoring';

export interface Story {
  opening: Sentence;
  yTitle: Sentence;
  pauseQuestion: Sentence;
  riseQuestion: Sentence;
  fallQuestion: Sentence;
  unit: Unit;
  minutesPerCell: number;
  unitsPerCell: number;
}

const TRIPS = [
  {
    verb: { en: 'walks to the library', zh: '步行去图书馆' },
    minutesPerCell: 5,
    unitsPerCell: 150,
  },
  {
    verb: { en: 'bikes to the park', zh: '骑车去公园' },
    minutesPerCell: 5,
    unitsPerCell: 600,
  },
  {
    verb: { en: 'jogs to the bakery', zh: '跑步去面包店' },
    minutesPerCell: 2,
    unitsPerCell: 200,
  },
];

const OTHER_STORIES: Story[] = [
  {
    opening: {
      en: 'A tub is filled, left for a while, then drained.',
      zh: '浴缸先注水，过一会儿再放空。',
    },
    yTitle: { en: 'Water (L)', zh: '水量（升）' },
    pauseQuestion: {
      en: 'For how long does the amount stay the same?',
      zh: '水量保持不变的时间有多长？',
    },
    riseQuestion: {
      en: 'How many liters flow in each minute?',
      zh: '注水时每分钟注入多少升？',
    },
    fallQuestion: {
      en: 'How many liters drain each minute?',
      zh: '放水时每分钟放出多少升？',
    },
    unit: UNITS.liter,
    minutesPerCell: 5,
    unitsPerCell: 30,
  },
  {
    opening: {
      en: 'A drone climbs, hovers, then lands.',
      zh: '无人机先上升，再悬停，最后降落。',
    },
    yTitle: { en: 'Height (m)', zh: '高度（米）' },
    pauseQuestion: { en: 'How long does it hover?', zh: '它悬停了多长时间？' },
    riseQuestion: {
      en: 'How many meters does it climb each minute?',
      zh: '它每分钟上升多少米？',
    },
    fallQuestion: {
      en: 'How many meters does it come down each minute?',
      zh: '它每分钟下降多少米？',
    },
    unit: UNITS.meter,
    minutesPerCell: 1,
    unitsPerCell: 20,
  },
  {
    opening: {
      en: 'A diver goes down, explores a reef, then comes up.',
      zh: '潜水员下潜后停留观察，再浮出水面。',
    },
    yTitle: { en: 'Depth (m)', zh: '深度（米）' },
    pauseQuestion: {
      en: 'How long is the diver at the reef?',
      zh: '潜水员停留了多长时间？',
    },
    riseQuestion: {
      en: 'How many meters does the diver go down each minute?',
      zh: '每分钟下潜多少米？',
    },
    fallQuestion: {
      en: 'How many meters does the diver come up each minute?',
      zh: '每分钟上浮多少米？',
    },
    unit: UNITS.meter,
    minutesPerCell: 2,
    unitsPerCell: 4,
  },
];

export function pickStory(random: Random): Story {
  const [{ name, subject, pronounZh }] = pickPeople(random, 1);
  const trips = TRIPS.map(({ verb, ...scales }) => ({
    ...scales,
    unit: UNITS.meter,
    opening: {
      en: text`${name} ${verb.en}, stays a while, then goes home.`,
      zh: text`${name}从家${verb.zh}，停留后原路返回。`,
    },
    yTitle: { en: 'Distance from home (m)', zh: '离家的距离（米）' },
    pauseQuestion: {
      en: text`How long does ${subject} stay?`,
      zh: text`${pronounZh}停留了多长时间？`,
    },
    riseQuestion: {
      en: text`How far does ${subject} go each minute on the way there?`,
      zh: '去时每分钟行多少米？',
    },
    fallQuestion: {
      en: text`How far does ${subject} go each minute on the way home?`,
      zh: '返回时每分钟行多少米？',
    },
  }));
  return random.pickOne([...trips, ...OTHER_STORIES]);
}
