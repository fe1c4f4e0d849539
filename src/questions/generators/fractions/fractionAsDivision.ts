import {
  applyColor,
  createBoxesAnswer,
  createNumberAnswer,
  invertRational,
  joinSentences,
  math,
  text,
  toFraction,
  toQuantity,
  UNITS,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
  type Sentence,
  type Unit,
} from '../../authoring';
import { createRepeatedPies } from '../../common/fractions/fractionDiagrams';
import {
  pickNonUnitFraction,
  type DenominatorParams,
} from '../../common/fractions/pickFractions';
import { excludeMixedNumbers } from '../../common/fractions/prompts';

interface SharingStory {
  unit: Unit;
  describeStory: (amount: Expression, shareCount: number) => Sentence;
}

const STORIES: SharingStory[] = [
  {
    unit: UNITS.meter,
    describeStory: (amount, count) => ({
      en: text`A ribbon ${amount} long is cut into ${count} equal pieces. How long is each piece?`,
      zh: text`把${amount}长的彩带平均剪成${count}段，每段长多少米？`,
    }),
  },
  {
    unit: UNITS.liter,
    describeStory: (amount, count) => ({
      en: text`We pour ${amount} of juice equally into ${count} jugs. How much is in each jug?`,
      zh: text`把${amount}果汁平均倒进${count}个壶里，每壶有多少升？`,
    }),
  },
  {
    unit: UNITS.kilogram,
    describeStory: (amount, count) => ({
      en: text`A cook splits ${amount} of rice equally among ${count} bags. How much is in each bag?`,
      zh: text`把${amount}大米平均装在${count}个袋子里，每袋重多少千克？`,
    }),
  },
  {
    unit: { one: 'pancake', other: 'pancakes', zh: '张饼' },
    describeStory: (amount, count) => ({
      en: text`We share ${amount} equally among ${count} children. How much does each child get?`,
      zh: text`把${amount}平均分给${count}个小朋友，每人分得多少张？`,
    }),
  },
];
const RULE = {
  en: 'The dividend is the numerator, and the divisor is the denominator.',
  zh: '被除数相当于分子，除数相当于分母。',
};
const HINT = {
  en: 'A fraction bar means divide. Which number is being shared, and into how many shares?',
  zh: '分数线相当于除号。想一想：分的是哪个数？平均分成几份？',
};

function askQuotient({ numerator, denominator }: Rational): Problem {
  const quotient = toFraction(numerator, denominator);
  return {
    form: 'quotient',
    prompt: excludeMixedNumbers({
      en: 'Write the quotient as a fraction.',
      zh: '用分数表示商。',
    }),
    display: math`${applyColor(numerator, 'sky')} ÷ ${applyColor(denominator, 'coral')} = □`,
    answer: createNumberAnswer(quotient, { form: 'fraction' }),
    hint: HINT,
    steps: [
      {
        en: text`Cut each whole into ${denominator} equal parts. One share takes ${toFraction(1, denominator)} from every whole.`,
        zh: text`把每个${1}都平均分成${denominator}份，各取一份，就是${numerator}个${toFraction(1, denominator)}。`,
        diagram: createRepeatedPies({ numerator: 1, denominator }, numerator),
      },
      { ...RULE, equation: math`${numerator} ÷ ${denominator} = ${quotient}` },
    ],
    slips: { swappedFractionTerms: toFraction(denominator, numerator) },
  };
}

function askShare(
  quotient: Rational,
  { unit, describeStory }: SharingStory,
): Problem {
  const { numerator, denominator } = quotient;
  const { steps, slips } = askQuotient(quotient);
  return {
    form: 'equalShare',
    prompt: joinSentences([
      describeStory(toQuantity(numerator, unit), denominator),
      {
        en: 'Answer with a fraction, not a mixed number.',
        zh: '（用分数表示，不要写成带分数）',
      },
    ]),
    answer: createNumberAnswer(quotient, { unit, form: 'fraction' }),
    hint: HINT,
    steps,
    slips: { ...slips, sharedOneWholeOnly: toFraction(1, denominator) },
    identity: `equalShare ${numerator}/${denominator}`,
  };
}

function askDivision(quotient: Rational): Problem {
  const { numerator, denominator } = quotient;
  return {
    form: 'writeDivision',
    prompt: {
      en: 'Write the fraction as a division of whole numbers.',
      zh: '把分数写成两个整数相除的算式。',
    },
    display: math`${quotient} = □ ÷ □`,
    answer: createBoxesAnswer([numerator, denominator], {
      equivalents: 'accept',
    }),
    hint: HINT,
    steps: [
      {
        en: text`${quotient} is one share when ${numerator} is split into ${denominator} equal shares.`,
        zh: text`${quotient}可以表示把${numerator}平均分成${denominator}份，取其中的一份。`,
      },
      { ...RULE, equation: math`${quotient} = ${numerator} ÷ ${denominator}` },
    ],
    slips: { swappedFractionTerms: [denominator, numerator] },
  };
}

export function generateFractionAsDivision(
  random: Random,
  { maxDenominator }: DenominatorParams,
  { level }: GeneratorContext,
): Problem {
  const proper = pickNonUnitFraction(random, maxDenominator);
  const quotient =
    level === 'full' && random.pickBoolean(0.3)
      ? invertRational(proper)
      : proper;
  if (random.pickBoolean()) {
    return askShare(quotient, random.pickOne(STORIES));
  }
  return random.pickBoolean(0.6)
    ? askQuotient(quotient)
    : askDivision(quotient);
}
