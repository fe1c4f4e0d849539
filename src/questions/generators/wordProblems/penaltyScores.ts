import {
  createNumberAnswer,
  math,
  text,
  type Problem,
  type Random,
} from '../../authoring';
import { defineCountUnit, type Story } from './story';

const STORIES: Story<
  [reward: number, penalty: number, attemptCount: number, score: number]
>[] = [
  {
    unit: defineCountUnit('answer', '题'),
    describeStory: (reward, penalty, attemptCount, score) => ({
      en: text`In a quiz, a right answer earns ${reward} points and a wrong one loses ${penalty}. A team gives ${attemptCount} answers and scores ${score} points. How many are wrong?`,
      zh: text`抢答比赛中，答对一题加${reward}分，答错一题扣${penalty}分。某队抢答了${attemptCount}题，最后得${score}分。答错了几题？`,
    }),
  },
  {
    unit: defineCountUnit('throw', '次'),
    describeStory: (reward, penalty, attemptCount, score) => ({
      en: text`In a ring toss, a hit earns ${reward} points and a miss loses ${penalty}. After ${attemptCount} throws I have ${score} points. How many throws missed?`,
      zh: text`玩套圈游戏，套中一次得${reward}分，没套中扣${penalty}分。我套了${attemptCount}次，共得${score}分。有几次没套中？`,
    }),
  },
];

/** The assumption method where one kind of result subtracts from the total (倒扣问题). */
export function askMissCount(random: Random): Problem {
  const { unit, describeStory } = random.pickOne(STORIES);
  const reward = random.pickOne([5, 8, 10]);
  const penalty = random.pickInteger(2, 4);
  const missCount = random.pickInteger(2, 6);
  const attemptCount = missCount + random.pickInteger(7, 14);
  const perfectScore = attemptCount * reward;
  const missCost = reward + penalty;
  const shortfall = missCount * missCost;
  const score = perfectScore - shortfall;
  return {
    form: 'missesWithPenalty',
    prompt: describeStory(reward, penalty, attemptCount, score),
    answer: createNumberAnswer(missCount, { unit }),
    hint: {
      en: 'Suppose there were no misses. How much does each miss lower that score?',
      zh: '用假设法：如果没有失误，能得多少分？每失误一次，总分会少多少？',
    },
    steps: [
      {
        en: 'Suppose there were no misses, and find the score.',
        zh: '假设没有失误，求出总分。',
        equation: math`${attemptCount} × ${reward} = ${perfectScore}`,
      },
      {
        en: 'Find how far the real score falls short.',
        zh: '求实际得分少了多少。',
        equation: math`${perfectScore} - ${score} = ${shortfall}`,
      },
      {
        en: text`Each miss gives up ${reward} points and loses ${penalty} more.`,
        zh: text`每失误一次，不但得不到${reward}分，还要扣${penalty}分。`,
        equation: math`${reward} + ${penalty} = ${missCost}`,
      },
      {
        en: 'Divide to count the misses.',
        zh: '用除法求出失误的次数。',
        equation: math`${shortfall} ÷ ${missCost} = ${missCount}`,
      },
    ],
    slips: {
      gaveCountOfOtherKind: attemptCount - missCount,
      stoppedAfterFirstStep: shortfall,
      subtractedPenaltyFromReward:
        shortfall % (reward - penalty) === 0
          ? shortfall / (reward - penalty)
          : undefined,
    },
  };
}
