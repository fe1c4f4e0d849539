import {
  COUNT_UNITS,
  createBoxesAnswer,
  createChoiceAnswer,
  createRange,
  joinSentences,
  math,
  pickForLevel,
  pickPeople,
  text,
  toQuantity,
  UNITS,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { substituteInto } from './equationSteps';
import { createValueTable, formatLinear } from './graphs';

interface Params {
  maxConstant: number;
}

interface Story {
  situation: Sentence;
  relation: Sentence;
  rule: Expression;
  reversed: Expression;
}

function listStories(random: Random, constant: number): Story[] {
  const [{ name }, { name: otherName }] = pickPeople(random, 2);
  const [sum, difference, product, quotient] = [
    math`y = x + ${constant}`,
    math`y = x - ${constant}`,
    math`y = ${constant}x`,
    math`y = x ÷ ${constant}`,
  ];
  return [
    {
      situation: {
        en: text`${name} reads ${toQuantity(constant, COUNT_UNITS.page)} a day. That is ${math`y`} pages in ${math`x`} days.`,
        zh: text`${name}每天读${toQuantity(constant, COUNT_UNITS.page)}书，${math`x`}天一共读${math`y`}页。`,
      },
      relation: {
        en: 'The total is the pages a day times the number of days.',
        zh: '总页数等于每天读的页数乘天数。',
      },
      rule: product,
      reversed: quotient,
    },
    {
      situation: {
        en: text`A faucet pours ${constant} liters a minute. It pours ${math`y`} liters in ${math`x`} minutes.`,
        zh: text`水龙头每分钟出水${toQuantity(constant, UNITS.liter)}，${math`x`}分钟出水${math`y`}升。`,
      },
      relation: {
        en: 'The amount is the liters a minute times the number of minutes.',
        zh: '出水量等于每分钟的出水量乘时间。',
      },
      rule: product,
      reversed: quotient,
    },
    {
      situation: {
        en: text`${name} is ${toQuantity(constant, UNITS.year)} older than ${otherName}. When ${otherName} is ${math`x`}, ${name} is ${math`y`}.`,
        zh: text`${name}比${otherName}大${constant}岁。${otherName}${math`x`}岁时，${name}${math`y`}岁。`,
      },
      relation: {
        en: 'The older age is the younger age plus the difference.',
        zh: '较大的年龄等于较小的年龄加年龄差。',
      },
      rule: sum,
      reversed: difference,
    },
    {
      situation: {
        en: text`A rope is ${math`x`} meters long. Cutting off ${constant} meters leaves ${math`y`} meters.`,
        zh: text`一根绳子长${math`x`}米，剪去${toQuantity(constant, UNITS.meter)}后还剩${math`y`}米。`,
      },
      relation: {
        en: 'What is left is the whole length minus the part cut off.',
        zh: '剩下的长度等于全长减剪去的长度。',
      },
      rule: difference,
      reversed: sum,
    },
    {
      situation: {
        en: text`A group of ${constant} friends shares ${math`x`} stickers equally. Each friend gets ${math`y`} stickers.`,
        zh: text`把${math`x`}张贴纸平均分给${constant}个人，每人分到${math`y`}张。`,
      },
      relation: {
        en: 'Each share is the total divided by the number of friends.',
        zh: '每人分到的张数等于总张数除以人数。',
      },
      rule: quotient,
      reversed: product,
    },
    {
      situation: {
        en: text`An empty crate weighs ${constant} kilograms. With ${math`x`} kilograms of pears inside, it weighs ${math`y`} kilograms.`,
        zh: text`空木箱重${toQuantity(constant, UNITS.kilogram)}，装入${math`x`}千克梨后共重${math`y`}千克。`,
      },
      relation: {
        en: 'The total weight is the pears plus the crate.',
        zh: '总质量等于梨的质量加木箱的质量。',
      },
      rule: sum,
      reversed: difference,
    },
  ];
}

function askStoryRule(random: Random, { maxConstant }: Params): Problem {
  const constant = random.pickInteger(3, maxConstant);
  const stories = listStories(random, constant);
  const { situation, relation, rule, reversed } = random.pickOne(stories);
  return {
    form: 'story',
    prompt: joinSentences([
      situation,
      { en: 'Which rule fits?', zh: '哪个关系式是正确的？' },
    ]),
    answer: createChoiceAnswer(
      rule,
      stories.map(story => story.rule),
    ),
    hint: {
      en: text`Pick an easy number for ${math`x`} and work out ${math`y`}. What did you do to it?`,
      zh: text`给${math`x`}取一个具体的数，算出${math`y`}，想想你是怎样算的。`,
    },
    steps: [
      relation,
      {
        en: 'Write that with letters.',
        zh: '用字母表示这个关系。',
        equation: rule,
      },
    ],
    slips: { swappedInputAndOutput: reversed },
  };
}

function askTableRule(random: Random, { maxConstant }: Params): Problem {
  const slope = random.pickInteger(2, maxConstant);
  const start = random.pickInteger(1, 3);
  // All three rules agree on the first column, so one column cannot decide.
  const [line, ...others] = random.shuffleItems(
    [slope, 1, slope + 1].map(candidate => ({
      slope: candidate,
      intercept: (slope + 1 - candidate) * start,
    })),
  );
  const xValues = createRange(start, start + 3);
  const yValues = xValues.map(x => line.slope * x + line.intercept);
  const checks = xValues.map(
    (x, index) =>
      math`${substituteInto([line.slope, line.intercept], x)} = ${yValues[index]}`,
  );
  return {
    form: 'table',
    prompt: {
      en: 'Which rule fits every column of the table?',
      zh: '哪个关系式对表中每一列都成立？',
    },
    diagram: createValueTable(xValues, yValues),
    answer: createChoiceAnswer(
      formatLinear(line),
      [...others, { slope: slope + 1, intercept: start }].map(formatLinear),
    ),
    hint: {
      en: 'Test each rule on at least two columns.',
      zh: '每个关系式至少用两列数来检验。',
    },
    steps: [
      {
        en: text`Try ${formatLinear(line)} on the first column.`,
        zh: text`用第一列检验${formatLinear(line)}。`,
        equation: checks[0],
      },
      {
        en: 'Only this rule fits the other columns too.',
        zh: '只有它对其余各列也成立。',
        equation: checks.slice(1),
      },
    ],
    slips: { testedRuleOnOnePair: formatLinear(others[0]) },
  };
}

function askCompletedRule(random: Random, { maxConstant }: Params): Problem {
  const slope = random.pickInteger(2, 6);
  const intercept = random.pickInteger(1, maxConstant);
  const xValues = createRange(0, 3);
  return {
    form: 'completeRule',
    prompt: {
      en: 'Complete the rule for this table.',
      zh: '根据表格，把关系式补充完整。',
    },
    diagram: createValueTable(
      xValues,
      xValues.map(x => slope * x + intercept),
    ),
    answer: createBoxesAnswer([slope, intercept], { layout: math`y = □x + □` }),
    hint: {
      en: text`Where does ${math`y`} start, and how much does it grow each time?`,
      zh: text`${math`y`}从几开始？每次增加多少？`,
    },
    steps: [
      {
        en: text`Each time ${math`x`} goes up by ${1}, ${math`y`} goes up by the same amount.`,
        zh: text`${math`x`}每增加${1}，${math`y`}都增加相同的数。`,
        equation: math`${slope + intercept} - ${intercept} = ${slope}`,
      },
      {
        en: text`When ${math`x`} is ${0}, ${math`y`} is already ${intercept}, so add that.`,
        zh: text`${math`x`}是${0}时，${math`y`}已经是${intercept}，所以还要加上它。`,
        equation: formatLinear({ slope, intercept }),
      },
    ],
    slips: { swappedSlopeAndIntercept: [intercept, slope] },
  };
}

export function generateTwoVariableRules(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askStoryRule, askTableRule],
    [askCompletedRule],
  )(random, params);
}
