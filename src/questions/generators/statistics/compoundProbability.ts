import {
  applyColor,
  createNumberAnswer,
  createRange,
  createRational,
  defineNoun,
  math,
  text,
  toQuantity,
  toWord,
  type Bilingual,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Value,
} from '../../authoring';
import { expandCounts } from './dataSets';
import { explainMatches, explainProbability } from './probability';

const HINT = {
  en: 'List every equally likely outcome in a table or a tree, then count those that fit.',
  zh: '用列表或画树状图的方法列出所有等可能的结果，再数符合条件的。',
};
const DIE_FACES = [1, 2, 3, 4, 5, 6];
const RED = { en: 'R', zh: '红' };
const WHITE = { en: 'W', zh: '白' };
const WHITE_BALL = defineNoun('white ball', '个', '白球');
const YES = { en: 'yes', zh: '是' };
const NO = { en: 'no', zh: '否' };
const HEADS = { en: 'H', zh: '正' };
const COIN_SIDES = [HEADS, { en: 'T', zh: '反' }];
const SUM_EVENTS = [
  {
    form: 'diceSumEquals',
    en: 'exactly',
    zh: '等于',
    isMatch: (sum: number, target: number) => sum === target,
  },
  {
    form: 'diceSumGreater',
    en: 'greater than',
    zh: '大于',
    isMatch: (sum: number, target: number) => sum > target,
  },
  {
    form: 'diceSumLess',
    en: 'less than',
    zh: '小于',
    isMatch: (sum: number, target: number) => sum < target,
  },
];
const DRAW_EVENTS = [
  { form: 'bothRed', en: 'both are red', zh: '两次都摸到红球', redCounts: [2] },
  {
    form: 'sameColor',
    en: 'the colors match',
    zh: '两次颜色相同',
    redCounts: [0, 2],
  },
  {
    form: 'differentColors',
    en: 'the colors differ',
    zh: '两次颜色不同',
    redCounts: [1],
  },
];

function solveByListing(
  favorableCount: number,
  outcomeCount: number,
  diagram: Diagram,
  legend: Sentence,
  matches?: Value[],
): Pick<Problem, 'answer' | 'hint' | 'steps'> {
  return {
    answer: createNumberAnswer(createRational(favorableCount, outcomeCount)),
    hint: HINT,
    steps: [
      {
        en: text`List all ${outcomeCount} equally likely outcomes. ${legend.en}`,
        zh: text`列出所有等可能的结果，共${outcomeCount}种。${legend.zh}`,
        diagram,
      },
      explainMatches(favorableCount, matches),
      explainProbability(favorableCount, outcomeCount),
    ],
  };
}

function createOutcomeTable(
  headings: (Sentence | Value)[],
  cells: (Sentence | Value | string)[][],
): Diagram {
  return {
    type: 'table',
    headers: 'both',
    rows: [
      ['', ...headings],
      ...cells.map((row, index) => [headings[index], ...row]),
    ],
  };
}

function askDiceSum(random: Random): Problem {
  const { form, en, zh, isMatch } = random.pickOne(SUM_EVENTS);
  const target = random.pickInteger(3, 11);
  const sums = DIE_FACES.map(first => DIE_FACES.map(second => first + second));
  const countMatches = (values: number[]) =>
    values.filter(sum => isMatch(sum, target)).length;
  const cells = sums.map(row =>
    row.map(sum =>
      isMatch(sum, target) ? applyColor(math`(${sum})`, 'yellow') : sum,
    ),
  );
  return {
    form,
    prompt: {
      en: text`Two fair dice are rolled. What is the probability that their total is ${en} ${target}? Give a fraction.`,
      zh: text`同时掷两枚质地均匀的骰子，点数之和${zh}${target}的概率是多少？用分数表示。`,
    },
    ...solveByListing(
      countMatches(sums.flat()),
      sums.flat().length,
      createOutcomeTable(DIE_FACES, cells),
      {
        en: 'The totals that fit are in parentheses.',
        zh: '符合条件的和加了括号。',
      },
    ),
    slips: {
      assumedEquallyLikely: createRational(
        countMatches(createRange(2, 12)),
        11,
      ),
    },
  };
}

/** "HT" or "正反". */
function nameCoinOutcome(sides: Bilingual[]): Value {
  return toWord({
    en: sides.map(({ en }) => en).join(''),
    zh: sides.map(({ zh }) => zh).join(''),
  });
}

function askCoins(random: Random): Problem {
  const coinCount = random.pickInteger(2, 3);
  const isExact = random.pickBoolean();
  const target = random.pickInteger(1, isExact ? coinCount : coinCount - 1);
  const stages = createRange(1, coinCount).map(() => COIN_SIDES);
  const outcomes = stages.reduce<Bilingual[][]>(
    (paths, sides) => paths.flatMap(path => sides.map(side => [...path, side])),
    [[]],
  );
  const isMatch = (headCount: number) =>
    isExact ? headCount === target : headCount >= target;
  const matches = outcomes.filter(sides =>
    isMatch(sides.filter(side => side === HEADS).length),
  );
  return {
    form: isExact ? 'coinsExactly' : 'coinsAtLeast',
    prompt: {
      en: text`${coinCount} fair coins are tossed. What is the probability of heads on ${isExact ? 'exactly' : 'at least'} ${target} of them? Give a fraction.`,
      zh: text`抛掷${coinCount}枚质地均匀的硬币，${isExact ? '恰好' : '至少'}有${target}枚正面朝上的概率是多少？用分数表示。`,
    },
    ...solveByListing(
      matches.length,
      outcomes.length,
      {
        type: 'outcomeTree',
        stages,
      },
      {
        en: 'Each path down the tree is one way for the coins to land.',
        zh: '从上到下的每条路径是一种结果。',
      },
      matches.map(nameCoinOutcome),
    ),
    slips: {
      assumedEquallyLikely: createRational(
        createRange(0, coinCount).filter(isMatch).length,
        coinCount + 1,
      ),
    },
  };
}

/** Whether each ordered pair of draws fits the event; `null` where the same ball cannot be drawn twice. */
function listDrawResults(
  balls: Sentence[],
  redCounts: number[],
  isReplaced: boolean,
): (boolean | null)[][] {
  return balls.map((first, firstIndex) =>
    balls.map((second, secondIndex) =>
      !isReplaced && firstIndex === secondIndex
        ? null
        : redCounts.includes(
            [first, second].filter(ball => ball === RED).length,
          ),
    ),
  );
}

function countDrawResults(
  results: (boolean | null)[][],
): [favorableCount: number, outcomeCount: number] {
  const outcomes = results.flat().filter(result => result !== null);
  return [outcomes.filter(Boolean).length, outcomes.length];
}

function markDrawResult(result: boolean | null): Sentence | Value | string {
  if (result === null) {
    return '';
  }
  return result ? applyColor(toWord(YES), 'yellow') : NO;
}

function askTwoDraws(random: Random, isReplaced: boolean): Problem {
  const redCount = random.pickInteger(2, 4);
  const whiteCount = random.pickInteger(1, 5 - redCount);
  const balls = expandCounts([RED, WHITE], [redCount, whiteCount]);
  const { form, en, zh, redCounts } = random.pickOne(DRAW_EVENTS);
  const results = listDrawResults(balls, redCounts, isReplaced);
  const cells = results.map(row => row.map(markDrawResult));
  return {
    form: `${form}${isReplaced ? 'With' : 'Without'}Replacement`,
    prompt: {
      en: text`A bag holds ${redCount} red balls and ${toQuantity(whiteCount, WHITE_BALL)}. You draw one at random, ${isReplaced ? 'put it back' : 'keep it out'}, and draw again. What is the probability that ${en}? Give a fraction.`,
      zh: text`袋中有${redCount}个红球和${toQuantity(whiteCount, WHITE_BALL)}，除颜色外都相同。随机摸出一个，${isReplaced ? '放回摇匀' : '不放回'}，再摸出一个。${zh}的概率是多少？用分数表示。`,
    },
    ...solveByListing(
      ...countDrawResults(results),
      createOutcomeTable(balls, cells),
      {
        en: `Rows are the first ball and columns the second. ${isReplaced ? '' : 'No ball can be drawn twice. '}Mark the pairs that fit.`,
        zh: `每行表示第一个球，每列表示第二个球，${isReplaced ? '' : '同一个球不会摸到两次。'}标出是否符合条件。`,
      },
    ),
    slips: {
      misreadReplacement: createRational(
        ...countDrawResults(listDrawResults(balls, redCounts, !isReplaced)),
      ),
    },
  };
}

export function generateCompoundProbability(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  if (random.pickBoolean(0.45)) {
    return askTwoDraws(random, level === 'easy' || random.pickBoolean(0.3));
  }
  return random.pickBoolean(0.65) ? askDiceSum(random) : askCoins(random);
}
