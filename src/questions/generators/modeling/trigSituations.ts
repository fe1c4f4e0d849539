import { text, type Expression, type Sentence } from '../../authoring';
import type { AmountRange } from './storyUnits';

export type SideName = 'opposite' | 'adjacent' | 'hypotenuse';

/**
 * Pythagorean triples by their angle to the nearest degree. Ratios taken from
 * one triple agree with each other, so every valid method gives the same answer.
 */
export const TRIPLES_BY_ANGLE = {
  23: { opposite: 5, adjacent: 12, hypotenuse: 13 },
  28: { opposite: 8, adjacent: 15, hypotenuse: 17 },
  37: { opposite: 3, adjacent: 4, hypotenuse: 5 },
};

export type TripleAngle = keyof typeof TRIPLES_BY_ANGLE;

export interface TrigSituation {
  form: string;
  angles: TripleAngle[];
  known: SideName;
  asked: SideName;
  /** The believable lengths of the known side, in meters. */
  range: AmountRange;
  /** Lengths are multiples of the triple to this many decimal places. */
  places: number;
  describeStory: (length: Expression, angle: Expression) => Sentence;
}

export const TRIG_SITUATIONS: TrigSituation[] = [
  {
    form: 'towerHeight',
    angles: [23, 28, 37],
    known: 'adjacent',
    asked: 'opposite',
    range: [24, 90],
    places: 0,
    describeStory: (length, angle) => ({
      en: text`From the ground ${length} away, the angle of elevation of a tower top is ${angle}. How tall is the tower?`,
      zh: text`在离塔底${length}的地面上，测得塔顶的仰角是${angle}。求塔高。`,
    }),
  },
  {
    form: 'kiteHeight',
    angles: [23, 28, 37],
    known: 'hypotenuse',
    asked: 'opposite',
    range: [30, 120],
    places: 0,
    describeStory: (length, angle) => ({
      en: text`A taut kite string ${length} long rises from the ground at ${angle}. How high is the kite?`,
      zh: text`拉直的风筝线长${length}，一端固定在地面，与地面成${angle}角。求风筝的高度。`,
    }),
  },
  {
    form: 'slideReach',
    angles: [28, 37],
    known: 'hypotenuse',
    asked: 'adjacent',
    range: [2, 8],
    places: 1,
    describeStory: (length, angle) => ({
      en: text`A straight slide ${length} long meets the ground at ${angle}. What horizontal distance does it cover?`,
      zh: text`一架直滑梯的滑道长${length}，与地面成${angle}角。求滑道两端的水平距离。`,
    }),
  },
  {
    form: 'boatDistance',
    angles: [23, 28, 37],
    known: 'opposite',
    asked: 'adjacent',
    range: [20, 70],
    places: 0,
    describeStory: (length, angle) => ({
      en: text`A beacon is ${length} above the sea. From a boat, its angle of elevation is ${angle}. Find their horizontal distance.`,
      zh: text`灯塔的灯高出海面${length}，从小船上看灯的仰角是${angle}。求小船到灯塔的水平距离。`,
    }),
  },
  {
    form: 'cableLength',
    angles: [23, 28],
    known: 'opposite',
    asked: 'hypotenuse',
    range: [100, 280],
    places: 0,
    describeStory: (length, angle) => ({
      en: text`A straight cable car line climbs ${length} in height, at ${angle} to the horizontal. How long is the line?`,
      zh: text`一段笔直的索道两端高度相差${length}，与水平面成${angle}角。求索道的长。`,
    }),
  },
  {
    form: 'flightPath',
    angles: [23, 28, 37],
    known: 'adjacent',
    asked: 'hypotenuse',
    range: [48, 150],
    places: 0,
    describeStory: (length, angle) => ({
      en: text`A drone covers ${length} of level ground while climbing in a straight line at ${angle}. How far does it fly?`,
      zh: text`无人机沿与地面成${angle}角的直线上升，水平方向前进了${length}。它飞了多远？`,
    }),
  },
];
