import {
  COUNT_UNITS,
  createDecimal,
  createNumberAnswer,
  createPercentAnswer,
  decimal,
  defineNoun,
  exact,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  askCornerCut,
  askLawnWidth,
  askPenDepth,
} from './quadraticAreaStories';
import {
  createQuadraticStoryHint,
  explainQuadraticStory,
} from './quadraticStorySteps';

const NEGATIVE_COUNT = {
  en: 'A count cannot be negative',
  zh: '数量不能是负数',
};

function askTeamCount(random: Random): Problem {
  const teamCount = random.pickInteger(5, 16);
  const gameCount = (teamCount * (teamCount - 1)) / 2;
  return {
    form: 'roundRobin',
    prompt: {
      en: text`In a soccer league, every team plays every other team once. There are ${gameCount} games in all. How many teams are there?`,
      zh: text`足球联赛中，每两队之间都赛一场，一共赛了${gameCount}场。有多少支球队参赛？`,
    },
    answer: createNumberAnswer(teamCount, {
      unit: defineNoun('team', '支', ''),
    }),
    hint: createQuadraticStoryHint({
      en: text`Count the games for ${math`x`} teams, each game only once.`,
      zh: text`设有${math`x`}支球队，每队赛几场？同一场比赛不能算两次。`,
    }),
    steps: explainQuadraticStory({
      setup: {
        en: text`Each of ${math`x`} teams plays ${math`x - 1`} others. That counts every game twice.`,
        zh: text`设有${math`x`}支球队，每队赛${math`(x - 1)`}场，这样每场比赛都算了两次。`,
        equation: math`(x(x - 1))/2 = ${gameCount}`,
      },
      root: teamCount,
      rejectedRoot: 1 - teamCount,
      rejection: NEGATIVE_COUNT,
    }),
    slips: {
      keptImpossibleRoot: 1 - teamCount,
      answeredForOtherUnknown: teamCount - 1,
    },
  };
}

function askRowCount(random: Random): Problem {
  const rowCount = random.pickInteger(6, 15);
  const excess = random.pickInteger(2, 8);
  const rowLength = rowCount + excess;
  return {
    form: 'rowsOfChairs',
    prompt: {
      en: text`A hall has ${rowCount * rowLength} chairs in equal rows. The number of chairs in a row is ${excess} more than the number of rows. How many rows are there?`,
      zh: text`礼堂里有${rowCount * rowLength}把椅子，每排同样多，每排的椅子数比排数多${excess}。一共有多少排？`,
    },
    answer: createNumberAnswer(rowCount, { unit: COUNT_UNITS.row }),
    hint: createQuadraticStoryHint({
      en: text`With ${math`x`} rows, how many chairs are in each?`,
      zh: text`设有${math`x`}排，每排有多少把椅子？`,
    }),
    steps: explainQuadraticStory({
      setup: {
        en: text`With ${math`x`} rows, each row has ${math`x + ${excess}`} chairs.`,
        zh: text`设有${math`x`}排，则每排有${math`(x + ${excess})`}把椅子。`,
        equation: math`x(x + ${excess}) = ${rowCount * rowLength}`,
      },
      root: rowCount,
      rejectedRoot: -rowLength,
      rejection: NEGATIVE_COUNT,
    }),
    slips: {
      keptImpossibleRoot: -rowLength,
      answeredForOtherUnknown: rowLength,
    },
  };
}

function askGrowthRate(random: Random): Problem {
  const percent = random.pickInteger(10, 50, 10);
  const start = random.pickInteger(200, 900, 100);
  const factor = decimal`1 + ${percent}%`;
  const end = exact`${start} × ${factor}^2`;
  return {
    form: 'growthRate',
    prompt: {
      en: text`A town had ${start} charging stations for electric cars. Two years later it has ${end}. The number grew by the same percent each year. What percent?`,
      zh: text`某市原有充电桩${start}个，两年后增加到${end}个。每年的增长率相同，求这个增长率。`,
    },
    answer: createPercentAnswer(percent),
    hint: {
      en: 'Each year multiplies the number by the same factor, so two years multiply it by the square.',
      zh: '第二年是在第一年的基础上增长的，要连续乘两次相同的倍数。',
    },
    steps: [
      {
        en: text`With a growth rate of ${math`x`}, each year multiplies the number by ${math`1 + x`}.`,
        zh: text`设年增长率为${math`x`}，每年的数量是上一年的${math`(1 + x)`}倍。`,
        equation: math`${start}(1 + x)^2 = ${end}`,
      },
      {
        en: text`Divide both sides by ${start}.`,
        zh: text`两边同时除以${start}。`,
        equation: math`(1 + x)^2 = ${decimal`${factor}^2`}`,
      },
      {
        en: 'Take square roots. The factor cannot be negative.',
        zh: '两边开平方，负值不合题意，舍去。',
        equation: math`1 + x = ${factor}`,
      },
      {
        en: text`Subtract ${1}, and write the rate as a percent.`,
        zh: text`两边同时减去${1}，再化成百分数。`,
        equation: math`x = ${createDecimal(percent, 2)} = ${percent}%`,
      },
    ],
    slips: {
      halvedTwoYearGrowth: exact`(${factor}^2 - 1) × 50`,
      answeredForOtherUnknown: 100 + percent,
    },
  };
}

export function generateQuadraticEquationStories(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askLawnWidth, askRowCount, askTeamCount],
    [askGrowthRate, askPenDepth, askCornerCut],
  );
  return askForm(random);
}
