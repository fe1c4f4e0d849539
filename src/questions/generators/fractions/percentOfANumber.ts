import {
  COUNT_UNITS,
  createNumberAnswer,
  createPercentAnswer,
  createRange,
  createRational,
  math,
  text,
  toDecimal,
  toPercent,
  toQuantity,
  toRational,
  UNITS,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Unit,
} from '../../authoring';
import { createShareBar } from '../../common/fractions/fractionDiagrams';

interface Params {
  percents: number[];
  maxWhole: number;
}

interface Portion {
  percent: number;
  whole: number;
  part: number;
}

interface Story {
  unit: Unit;
  describeStory: (whole: number, percent: Expression) => Sentence;
}

const STORIES: Story[] = [
  {
    unit: COUNT_UNITS.page,
    describeStory: (whole, percent) => ({
      en: text`A book has ${whole} pages, and ${percent} of them have pictures. How many pages have pictures?`,
      zh: text`一本书有${whole}页，其中${percent}有插图。有插图的有多少页？`,
    }),
  },
  {
    unit: COUNT_UNITS.student,
    describeStory: (whole, percent) => ({
      en: text`Of ${whole} students, ${percent} walk to school. How many walk to school?`,
      zh: text`${whole}名学生中，有${percent}步行上学。步行上学的有多少人？`,
    }),
  },
  {
    unit: UNITS.liter,
    describeStory: (whole, percent) => ({
      en: text`A tank holds ${toQuantity(whole, UNITS.liter)} when full. It is ${percent} full. How much water is in it?`,
      zh: text`一个水箱能装${whole}升水，现在装了${percent}。水箱里有多少升水？`,
    }),
  },
];

function askPart({ percent, whole, part }: Portion): Problem {
  const rate = toPercent(percent);
  return {
    form: 'findPart',
    prompt: {
      en: text`What is ${rate} of ${whole}?`,
      zh: text`${whole}的${rate}是多少？`,
    },
    diagram: createShareBar(toRational(rate), whole, rate),
    answer: createNumberAnswer(part, { form: 'integer' }),
    hint: {
      en: 'Write the percent as a decimal or a fraction, then multiply.',
      zh: '求一个数的百分之几，用乘法。先把百分数化成小数或分数。',
    },
    steps: [
      {
        en: 'Write the percent as a decimal.',
        zh: '把百分数化成小数。',
        equation: math`${rate} = ${toDecimal(rate)}`,
      },
      {
        en: 'Multiply the whole by it.',
        zh: '求一个数的百分之几，用乘法。',
        equation: math`${whole} × ${toDecimal(rate)} = ${part}`,
      },
    ],
    slips: {
      confusedPercentWithDecimal: whole * percent,
      miscountedPointShift: part * 10,
      gaveTheOtherPart: whole - part,
    },
    identity: `${percent}% of ${whole}`,
  };
}

function askPartInStory(
  portion: Portion,
  { unit, describeStory }: Story,
): Problem {
  return {
    ...askPart(portion),
    form: 'findPartInStory',
    prompt: describeStory(portion.whole, toPercent(portion.percent)),
    answer: createNumberAnswer(portion.part, { unit, form: 'integer' }),
  };
}

function askPercent({ percent, whole, part }: Portion): Problem {
  const share = createRational(percent, 100);
  return {
    form: 'findPercent',
    prompt: {
      en: text`What percent of ${whole} is ${part}?`,
      zh: text`${part}是${whole}的百分之几？`,
    },
    // Equal parts would let the percent be read from the bar.
    diagram: createShareBar(share, whole, part, { isDivided: false }),
    answer: createPercentAnswer(percent, { form: 'integer' }),
    hint: {
      en: 'Divide the part by the whole, then write the result as a percent.',
      zh: '用部分除以整体，再把结果化成百分数。',
    },
    steps: [
      {
        en: 'Divide the part by the whole.',
        zh: '求一个数是另一个数的百分之几，用除法。',
        equation: math`${part} ÷ ${whole} = ${toDecimal(share)}`,
      },
      {
        en: 'Write the decimal as a percent.',
        zh: '把小数化成百分数。',
        equation: math`${toDecimal(share)} = ${percent}%`,
      },
    ],
    slips: {
      confusedPercentWithDecimal: share,
      gaveTheOtherPart: 100 - percent,
    },
  };
}

export function generatePercentOfANumber(
  random: Random,
  { percents, maxWhole }: Params,
  { level }: GeneratorContext,
): Problem {
  const percent = random.pickOne(percents);
  const whole = random.pickOne(
    createRange(20, maxWhole, 10).filter(
      candidate => candidate !== 100 && (candidate * percent) % 100 === 0,
    ),
  );
  const portion = { percent, whole, part: (whole * percent) / 100 };
  if (level === 'full' && random.pickBoolean(0.2)) {
    return askPercent(portion);
  }
  return random.pickBoolean(0.6)
    ? askPart(portion)
    : askPartInStory(portion, random.pickOne(STORIES));
}
