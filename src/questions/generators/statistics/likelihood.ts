import {
  addArticle,
  createChoiceAnswer,
  createRange,
  joinAsList,
  pickForLevel,
  pickPeople,
  text,
  type CountableNoun,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { expandCounts } from './dataSets';
import { SYMBOLS } from './sortingProps';
import { toHeading } from './surveys';

const CHANCES = {
  certain: {
    name: { en: 'Certain', zh: '一定' },
    reason: {
      en: 'That is every part, so it is certain.',
      zh: '每一份都是，所以一定会发生。',
    },
  },
  likely: {
    name: { en: 'Likely, not certain', zh: '很可能，但不一定' },
    reason: {
      en: 'That is more than half but not all, so it is likely.',
      zh: '超过一半，但不是全部，所以很可能发生。',
    },
  },
  unlikely: {
    name: { en: 'Unlikely, but possible', zh: '有可能，但可能性小' },
    reason: {
      en: 'That is less than half, so it is unlikely but possible.',
      zh: '不到一半，所以有可能发生，但可能性小。',
    },
  },
  impossible: {
    name: { en: 'Impossible', zh: '不可能' },
    reason: {
      en: 'No part shows it, so it is impossible.',
      zh: '一份也没有，所以不可能发生。',
    },
  },
};
const PART_COUNT = 8;
const CHANCE_CASES = [
  { chance: CHANCES.certain, matchCounts: [8] },
  {
    chance: CHANCES.likely,
    matchCounts: [6, 7],
    extremeChance: CHANCES.certain,
  },
  {
    chance: CHANCES.unlikely,
    matchCounts: [1, 2],
    extremeChance: CHANCES.impossible,
  },
  { chance: CHANCES.impossible, matchCounts: [0] },
];

function toOption({ one, zh }: CountableNoun): Sentence {
  return toHeading({ en: one, zh });
}

function askExtremeOutcome(random: Random): Problem {
  const symbols = random.pickMany(SYMBOLS, 3);
  const counts = random.pickMany(createRange(1, 5), 3);
  const isMost = random.pickBoolean();
  const [most, least] = [Math.max(...counts), Math.min(...counts)].map(
    count => symbols[counts.indexOf(count)],
  );
  const [target, opposite] = isMost ? [most, least] : [least, most];
  const tally = joinAsList(
    symbols.map(({ one, zh }, index) => ({
      en: text`${counts[index]} for the ${one}`,
      zh: text`${zh}占${counts[index]}份`,
    })),
  );
  return {
    form: isMost ? 'mostLikely' : 'leastLikely',
    prompt: {
      en: `Which shape is the spinner ${isMost ? 'most' : 'least'} likely to land on?`,
      zh: `转动转盘，指针停在哪种图案上的可能性最${isMost ? '大' : '小'}？`,
    },
    diagram: {
      type: 'spinner',
      sectors: random.shuffleItems(expandCounts(symbols, counts)),
    },
    answer: createChoiceAnswer(toOption(target), symbols.map(toOption)),
    hint: {
      en: 'The parts are equal, so count how many each shape has.',
      zh: '每份一样大，数一数每种图案各占几份。',
    },
    steps: [
      {
        en: text`Count the parts: ${tally.en}.`,
        zh: text`数一数：${tally.zh}。`,
      },
      isMost
        ? {
            en: `The ${target.one} has the most parts, so it is the most likely.`,
            zh: `${target.zh}占的份数最多，可能性最大。`,
          }
        : {
            en: `The ${target.one} has the fewest parts, so it is the least likely.`,
            zh: `${target.zh}占的份数最少，可能性最小。`,
          },
    ],
    slips: { choseOppositeExtreme: toOption(opposite) },
    identity: `${isMost}:${counts}`,
  };
}

function askChanceWord(random: Random): Problem {
  const [target, ...others] = random.pickMany(SYMBOLS, 3);
  const { chance, matchCounts, extremeChance } = random.pickOne(CHANCE_CASES);
  const matchCount = random.pickOne(matchCounts);
  const sectors = createRange(1, PART_COUNT).map(position =>
    position <= matchCount ? target : random.pickOne(others),
  );
  return {
    form: 'chanceWord',
    prompt: {
      en: `How likely is the spinner to land on ${addArticle(target.one)}?`,
      zh: `转动转盘，指针会停在${target.zh}图案上吗？`,
    },
    diagram: { type: 'spinner', sectors: random.shuffleItems(sectors) },
    answer: createChoiceAnswer(
      chance.name,
      Object.values(CHANCES).map(({ name }) => name),
    ),
    hint: {
      en: 'Is that shape on all of the parts, most of them, a few, or none?',
      zh: '这种图案是占了全部、大部分、小部分，还是没有？',
    },
    steps: [
      {
        en: text`The ${target.one} is on ${matchCount} of the ${PART_COUNT} equal parts.`,
        zh: text`转盘平均分成${PART_COUNT}份，${target.zh}占${matchCount}份。`,
      },
      chance.reason,
    ],
    slips: { treatedChanceAsCertainty: extremeChance?.name },
    identity: `chanceWord:${matchCount}`,
  };
}

function askFairSpinner(random: Random): Problem {
  const symbols = random.pickMany(SYMBOLS, 2);
  const [first, second] = pickPeople(random, 2);
  const half = random.pickInteger(2, 4);
  const createSpinner = (counts: number[]): Diagram => {
    // Every option starts with the same shape, so that each shape keeps its color.
    const [leading, ...rest] = expandCounts(symbols, counts);
    return {
      type: 'spinner',
      sectors: [leading, ...random.shuffleItems(rest)],
      isCompact: true,
    };
  };
  const unfairCounts = random
    .pickMany(
      [
        [1, 3],
        [2, 4],
        [3, 5],
        [2, 3],
        [3, 4],
        [2, 6],
      ],
      3,
    )
    .map(counts => random.shuffleItems<number>(counts));
  return {
    form: 'fairSpinner',
    prompt: {
      en: text`${first.name} wins on ${addArticle(symbols[0].one)} and ${second.name} wins on ${addArticle(symbols[1].one)}. Which spinner makes the game fair?`,
      zh: text`指针停在${symbols[0].zh}上，${first.name}赢；停在${symbols[1].zh}上，${second.name}赢。用哪个转盘才公平？`,
    },
    answer: createChoiceAnswer(
      createSpinner([half, half]),
      unfairCounts.map(createSpinner),
    ),
    hint: {
      en: 'Count the parts for each player on every spinner.',
      zh: '数一数每个转盘上两种图案各占几份。',
    },
    steps: [
      {
        en: 'A game is fair when both players are equally likely to win.',
        zh: '两人赢的可能性相等，游戏才公平。',
      },
      {
        en: text`Only one spinner gives both shapes the same number of parts, ${half} each.`,
        zh: text`只有一个转盘上两种图案的份数相同，各占${half}份。`,
      },
    ],
    identity: `fairSpinner:${half}`,
  };
}

export function generateLikelihood(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askExtremeOutcome, askChanceWord],
    [askFairSpinner],
  )(random);
}
