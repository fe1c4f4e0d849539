import {
  createChoiceAnswer,
  joinAsList,
  joinSentences,
  pickPeople,
  text,
  type Bilingual,
  type Expression,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';

/** One direction of a scale, such as "is taller" and "is the tallest". */
interface Direction {
  comparative: Bilingual;
  superlative: Bilingual;
}

const SCALES: [Direction, Direction][] = [
  [
    {
      comparative: { en: 'is taller', zh: '高' },
      superlative: { en: 'is the tallest', zh: '最高' },
    },
    {
      comparative: { en: 'is shorter', zh: '矮' },
      superlative: { en: 'is the shortest', zh: '最矮' },
    },
  ],
  [
    {
      comparative: { en: 'runs faster', zh: '跑得快' },
      superlative: { en: 'runs the fastest', zh: '跑得最快' },
    },
    {
      comparative: { en: 'runs slower', zh: '跑得慢' },
      superlative: { en: 'runs the slowest', zh: '跑得最慢' },
    },
  ],
  [
    {
      comparative: { en: 'is older', zh: '年龄大' },
      superlative: { en: 'is the oldest', zh: '年龄最大' },
    },
    {
      comparative: { en: 'is younger', zh: '年龄小' },
      superlative: { en: 'is the youngest', zh: '年龄最小' },
    },
  ],
  [
    {
      comparative: { en: 'arrived earlier', zh: '到得早' },
      superlative: { en: 'arrived first', zh: '到得最早' },
    },
    {
      comparative: { en: 'arrived later', zh: '到得晚' },
      superlative: { en: 'arrived last', zh: '到得最晚' },
    },
  ],
];

function describeComparison(
  subject: Expression,
  { comparative }: Direction,
  other: Expression,
): Sentence {
  return {
    en: text`${subject} ${comparative.en} than ${other}.`,
    zh: text`${subject}比${other}${comparative.zh}。`,
  };
}

export function askRanking(random: Random): Problem {
  const [direction, opposite] = random.shuffleItems(random.pickOne(SCALES));
  const names = pickPeople(random, 3).map(({ name }) => name);
  const [first, middle, last] = names;
  const describeClue = (higher: Expression, lower: Expression) =>
    random.pickBoolean()
      ? describeComparison(higher, direction, lower)
      : describeComparison(lower, opposite, higher);
  const { superlative } = direction;
  const order = joinAsList(names);
  return {
    form: 'ranking',
    prompt: joinSentences([
      ...random.shuffleItems([
        describeClue(first, middle),
        describeClue(middle, last),
      ]),
      { en: `Who ${superlative.en}?`, zh: `三人中谁${superlative.zh}？` },
    ]),
    answer: createChoiceAnswer(first, names),
    hint: {
      en: 'One child is in both clues. Compare each of the others with that child.',
      zh: '两条信息里都有同一个人，把另外两人分别和这个人比一比。',
    },
    steps: [
      joinSentences([
        {
          en: text`Compare both of the others with ${middle}.`,
          zh: text`把另外两人都和${middle}比。`,
        },
        describeComparison(first, direction, middle),
        describeComparison(last, opposite, middle),
      ]),
      {
        en: text`The order is ${order.en}, so ${first} ${superlative.en}.`,
        zh: text`按顺序排是${order.zh}，所以${first}${superlative.zh}。`,
      },
    ],
    slips: { usedOnlyOneClue: middle, choseOppositeEndOfRanking: last },
  };
}
