import {
  createChoiceAnswer,
  createDecimal,
  createPercentAnswer,
  decimal,
  exact,
  joinSentences,
  math,
  text,
  toPercent,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { createAmountAnswer, toAmount } from './amounts';
import { pickYearlyChange, type YearlyChange } from './growthStories';

function explainFactor({ percent, operator, factor }: YearlyChange): Step {
  return {
    en: 'Each year multiplies the amount by the same factor.',
    zh: '每过一年，都是在上一年的基础上乘同一个数。',
    equation: math`1 ${operator} ${percent}% = ${factor}`,
  };
}

function describeEndpoints({
  subject,
  start,
  end,
  verb,
  currency,
}: YearlyChange): Sentence {
  const [before, after] = [toAmount(start, currency), toAmount(end, currency)];
  return {
    en: text`${subject.en} ${verb.en} from ${before} to ${after} in two years, by the same percent each year.`,
    zh: text`${subject.zh}经过两年从${before}${verb.zh}到${after}，每年的${verb.zh}率相同。`,
  };
}

function askEndValue(change: YearlyChange): Problem {
  const { subject, start, end, percent, operator, factor, verb, currency } =
    change;
  const [before, rate] = [toAmount(start, currency), toPercent(percent)];
  return {
    form: 'findEndValue',
    prompt: {
      en: text`${subject.en} is ${before}. Each year it ${verb.en} by ${rate} from the year before. What is it after two years?`,
      zh: text`${subject.zh}是${before}，以后每年都比上一年${verb.zh}${rate}。两年后是多少？`,
    },
    answer: createAmountAnswer(end, currency),
    hint: {
      en: 'The second change is a percent of the amount after one year.',
      zh: '第二年的变化，要以一年后的数为基础来算。',
    },
    steps: [
      explainFactor(change),
      {
        en: 'Apply the factor once for each year.',
        zh: '经过两年，就要连乘两次。',
        equation: math`${start} × ${factor}^2 = ${start} × ${decimal`${factor}^2`} = ${toAmount(end, currency)}`,
      },
    ],
    slips: {
      addedSuccessivePercents: exact`${start} × (1 ${operator} ${2 * percent}%)`,
      ignoredNumberOfYears: exact`${start} × ${factor}`,
    },
  };
}

function askStartValue(change: YearlyChange): Problem {
  const { subject, start, end, percent, factor, verb, currency } = change;
  const [after, rate] = [toAmount(end, currency), toPercent(percent)];
  return {
    form: 'findStartValue',
    prompt: {
      en: text`${subject.en} ${verb.en} each year by ${rate} from the year before. It is now ${after}. What was it two years ago?`,
      zh: text`${subject.zh}每年都比上一年${verb.zh}${rate}，现在是${after}。两年前是多少？`,
    },
    answer: createAmountAnswer(start, currency),
    hint: {
      en: 'Find the yearly factor, then undo it once for each year.',
      zh: '先想每年的数是上一年的百分之几，再用除法倒推两次。',
    },
    steps: [
      explainFactor(change),
      {
        en: 'Divide by the factor once for each year.',
        zh: '倒推两年，就要除以它的平方。',
        equation: math`${end} ÷ ${factor}^2 = ${end} ÷ ${decimal`${factor}^2`} = ${toAmount(start, currency)}`,
      },
    ],
    slips: { ignoredNumberOfYears: exact`${end} ÷ ${factor}` },
  };
}

function createRateEquation({
  start,
  end,
  operator,
}: YearlyChange): Expression {
  return math`${start}(1 ${operator} x)^2 = ${end}`;
}

function askRate(change: YearlyChange): Problem {
  const { percent, operator, factor, verb } = change;
  const totalPercent = exact`abs(${factor}^2 - 1) × 100`;
  return {
    form: 'findRate',
    prompt: joinSentences([
      describeEndpoints(change),
      { en: 'What is that percent?', zh: `求每年的${verb.zh}率。` },
    ]),
    answer: createPercentAnswer(percent),
    hint: {
      en: 'The starting amount is multiplied by the same factor twice. Find that factor with a square root.',
      zh: '原来的数连乘两次同一个数，得到现在的数。列方程，再开平方。',
    },
    steps: [
      {
        en: text`Let the yearly rate be ${math`x`}.`,
        zh: text`设每年的${verb.zh}率为${math`x`}，列方程。`,
        equation: createRateEquation(change),
      },
      {
        en: 'Divide by the starting amount.',
        zh: '两边同除以原来的数。',
        equation: math`(1 ${operator} x)^2 = ${decimal`${factor}^2`}`,
      },
      {
        en: 'Take the square root. A negative factor makes no sense here.',
        zh: '开平方，负值不合题意，舍去。',
        equation: math`1 ${operator} x = ${factor}`,
      },
      {
        en: text`Solve. The rate is ${toPercent(percent)}.`,
        zh: text`所以每年的${verb.zh}率是${toPercent(percent)}。`,
        equation: math`x = ${createDecimal(percent, 2)}`,
      },
    ],
    slips: {
      ignoredNumberOfYears: totalPercent,
      addedSuccessivePercents: exact`${totalPercent} ÷ 2`,
    },
  };
}

function askEquation(change: YearlyChange): Problem {
  const { start, end, operator, verb } = change;
  return {
    form: 'findEquation',
    prompt: joinSentences([
      describeEndpoints(change),
      {
        en: text`Which equation gives that rate, ${math`x`}?`,
        zh: text`设这个${verb.zh}率为${math`x`}，哪个方程是正确的？`,
      },
    ]),
    answer: createChoiceAnswer(createRateEquation(change), [
      math`${end}(1 ${operator} x)^2 = ${start}`,
    ]),
    hint: {
      en: 'Write the amount after one year first. The second year starts from there.',
      zh: '先表示出一年后的数，第二年是在它的基础上变化的。',
    },
    steps: [
      {
        en: 'Write the amount after one year.',
        zh: '先表示出一年后的数。',
        equation: math`${start}(1 ${operator} x)`,
      },
      {
        en: 'The second year multiplies that by the same factor again.',
        zh: '第二年在这个基础上再乘一次。',
        equation: createRateEquation(change),
      },
    ],
    slips: {
      addedSuccessivePercents: math`${start}(1 ${operator} 2x) = ${end}`,
      ignoredNumberOfYears: math`${start}(1 ${operator} x) = ${end}`,
    },
  };
}

export function generateCompoundGrowth(
  random: Random,
  _params: object,
  { currency, level }: GeneratorContext,
): Problem {
  const ask = random.pickOne(
    level === 'easy'
      ? [askEndValue, askEndValue, askEquation]
      : [askEndValue, askStartValue, askRate, askRate, askEquation],
  );
  // Working backward by hand is only fair for a factor with one decimal place.
  const worksBackward = ask === askRate || ask === askStartValue;
  return ask(
    random.pickWhere(
      () => pickYearlyChange(random, currency),
      ({ percent }) => !worksBackward || percent % 10 === 0,
    ),
  );
}
