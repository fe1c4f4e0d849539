import {
  createChoiceAnswer,
  createRange,
  type Diagram,
  type Problem,
  type Random,
} from '../authoring';

const OPTION_COUNT = 4;

/** Consecutive counts, with `count` at any rank among them so that its rank is no clue. */
export function pickNearbyCounts(
  random: Random,
  count: number,
  maxCount: number,
): number[] {
  const lastStart = Math.min(count, Math.max(1, maxCount - OPTION_COUNT + 1));
  const firstStart = Math.min(lastStart, Math.max(1, count - OPTION_COUNT + 1));
  const start = random.pickInteger(firstStart, lastStart);
  return createRange(start, start + OPTION_COUNT - 1);
}

/** Numeral options for "how many?", with the counting slips that fall among them. */
export function pickNumeralOptions(
  random: Random,
  count: number,
  maxCount: number,
): Pick<Problem, 'answer' | 'slips'> {
  const counts = pickNearbyCounts(random, count, maxCount);
  return {
    answer: createChoiceAnswer(count, counts),
    slips: {
      countedOneTwice: counts.find(option => option === count + 1),
      skippedOneWhenCounting: counts.find(option => option === count - 1),
    },
  };
}

/** Picture options for "which has this many?". Counting one twice makes a smaller group seem right. */
export function createPictureOptions(
  count: number,
  counts: readonly number[],
  createPicture: (count: number) => Diagram,
): Pick<Problem, 'answer' | 'slips'> {
  const findPicture = (option: number) =>
    counts.includes(option) ? createPicture(option) : undefined;
  return {
    answer: createChoiceAnswer(createPicture(count), counts.map(createPicture)),
    slips: {
      countedOneTwice: findPicture(count - 1),
      skippedOneWhenCounting: findPicture(count + 1),
    },
  };
}
