import {
  createNumberAnswer,
  math,
  text,
  type Bilingual,
  type Problem,
  type Random,
} from '../../authoring';
import { defineCountUnit, type Story } from './story';

interface PenaltyStory extends Story<
  [reward: number, penalty: number, attemptCount: number, score: number]
> {
  /** A clause stating that every attempt earned `reward`. */
  assumption: Bilingual;
  /** A noun in English, and a verb in Chinese. */
  miss: { one: string; other: string; zh: string };
}

const STORIES: PenaltyStory[] = [
  {
    unit: defineCountUnit('answer', '题'),
    assumption: { en: 'every answer was right', zh: '全部答对' },
    miss: { one: 'wrong answer', other: 'wrong answers', zh: '答错' },
    describeStory: (reward, penalty, attemptCount, score) => ({
      en: text`In a quiz, a right answer earns ${reward} points and a wrong one loses ${penalty}. A team gives ${attemptCount} answers and scores ${score} points. How many are wrong?`,
      zh: text`抢答比赛中，答对一题加${reward}分，答错一题扣${penalty}分。某队抢答了${attemptCount}题，最后得${score}分。答错了几题？`,
    }),
  },
  {
    unit: defineCountUnit('throw', '次'),
    assumption: { en: 'every throw was a hit', zh: '全部套中' },
    miss: { one: 'miss', other: 'misses', zh: '没套中' },
    describeStory: (reward, penalty, attemptCount, score) => ({
      en: text`In a ring toss, a hit earns ${reward} points and a miss loses ${penalty}. After ${attemptCount} throws I have ${score} points. How many throws missed?`,
      zh: text`玩套圈游戏，套中一次得${reward}分，没套中扣${penalty}分。我套了${attemptCount}次，共得${score}分。有几次没套中？`,
    }),
  },
];

/** The assumption method where one kind of result subtracts from the total (倒扣问题). */
export function askMissCount(random: Random): Problem {
  const { unit, assumption, miss, describeStory } = random.pickOne(STORIES);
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
      en: `Suppose ${assumption.en}. How much does each ${miss.one} lower that score?`,
      zh: `假设${assumption.zh}，能得多少分？有一${unit.zh}${miss.zh}，就少得几分？`,
    },
    steps: [
      {
        en: `Suppose ${assumption.en}, and find the score.`,
        zh: `假设${assumption.zh}，求出总分。`,
        equation: math`${attemptCount} × ${reward} = ${perfectScore}`,
      },
      {
        en: 'Find how far the real score falls short.',
        zh: '求实际得分少了多少。',
        equation: math`${perfectScore} - ${score} = ${shortfall}`,
      },
      {
        en: text`Each ${miss.one} gives up ${reward} points and loses ${penalty} more.`,
        zh: text`有一${unit.zh}${miss.zh}，不但得不到${reward}分，还要扣${penalty}分。`,
        equation: math`${reward} + ${penalty} = ${missCost}`,
      },
      {
        en: `Divide to count the ${miss.other}.`,
        zh: `用除法求出有几${unit.zh}${miss.zh}。`,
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
