import { sumNumbers } from '../math/integers';
import type { ChalkColor, IconName } from '../types/chalk';
import type { Bilingual } from '../types/language';
import type { Progress } from '../types/records';
import { countConsecutiveDays, findDayTally } from './dailyTotals';
import { addDays } from './dates';
import stickers from './stickers.json';

export interface Sticker {
  icon: IconName;
  color: ChalkColor;
  /** The total of stars that earns it. */
  stars: number;
  name: Bilingual;
}

export const STICKERS = stickers as Sticker[];

export function countTotalStars({ topics }: Progress): number {
  return sumNumbers(Object.values(topics).map(({ stars }) => stars));
}

export function listEarnedStickers(totalStars: number): Sticker[] {
  return STICKERS.filter(({ stars }) => stars <= totalStars);
}

/** The stickers that a session of `stars` on `topicId` adds to `previous`. */
export function listNewStickers(
  previous: Progress,
  topicId: string,
  stars: number,
): Sticker[] {
  const previousTotal = countTotalStars(previous);
  const gain = stars - (previous.topics[topicId]?.stars ?? 0);
  return listEarnedStickers(previousTotal + gain).filter(
    sticker => sticker.stars > previousTotal,
  );
}

/** A run is alive until a whole day is skipped. After flying across the date line, it can end tomorrow. */
export function countDaysInARow({ days }: Progress, today: string): number {
  const lastDate = [1, 0, -1]
    .map(offset => addDays(today, offset))
    .find(date => findDayTally(days, date));
  return lastDate ? countConsecutiveDays(days, lastDate) : 0;
}
