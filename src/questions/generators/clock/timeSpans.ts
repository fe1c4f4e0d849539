import type { ClockTime } from '../../../figures/diagrams/common/clock';
import type { Random } from '../../authoring';
import { addMinutes } from './clockTimes';

export interface SpanParams {
  /** The share of spans that run past a whole hour. */
  hourCrossingRate: number;
}

export interface TimeSpan {
  start: ClockTime;
  end: ClockTime;
  /** In minutes, under an hour. */
  duration: number;
}

export const ACTIVITIES = [
  { en: 'A piano lesson', zh: '钢琴课' },
  { en: 'Soccer practice', zh: '足球训练' },
  { en: 'A puppet show', zh: '木偶戏' },
  { en: 'An art class', zh: '美术课' },
  { en: 'Story time', zh: '故事会' },
  { en: 'A swimming lesson', zh: '游泳课' },
];

export function doesCrossHour({ start, end }: TimeSpan): boolean {
  return start.hour !== end.hour;
}

/** Neither end is a whole hour, and the span lies within a morning or an afternoon. */
export function pickTimeSpan(
  random: Random,
  { hourCrossingRate }: SpanParams,
): TimeSpan {
  const crossesHour = random.pickBoolean(hourCrossingRate);
  return random.pickWhere(
    () => {
      const start = {
        hour: random.pickOne([8, 9, 10, 1, 2, 3, 4, 5, 6]),
        minute: random.pickInteger(5, 55, 5),
      };
      const duration = random.pickInteger(15, 55, 5);
      return { start, end: addMinutes(start, duration), duration };
    },
    span => span.end.minute > 0 && doesCrossHour(span) === crossesHour,
  );
}

export function getSpanIdentity({ start, duration }: TimeSpan): string {
  return `${start.hour}:${start.minute}+${duration}`;
}
