import {
  applyColor,
  createNumberAnswer,
  createRange,
  decimal,
  exact,
  joinValues,
  math,
  sortAscending,
  sumNumbers,
  text,
  toNumber,
  toQuantity,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Value,
} from '../../authoring';
import {
  createCalculation,
  equateToValue,
  type SumOperator,
} from '../../common/fractions/calculations';
import { CALCULATE_PROMPT } from '../../common/fractions/prompts';
import {
  DEGREE_CELSIUS,
  negateNumber,
  pickMagnitudes,
  pickSigns,
  toMagnitude,
  type SignedParams,
} from './signedNumbers';

const MAX_PICTURED_SPAN = 20;
const SUBTRACTION_RULE = {
  en: 'Subtracting a number is the same as adding its opposite.',
  zh: '减去一个数，等于加这个数的相反数。',
};

function createJumpLine(start: number, change: number): Diagram | undefined {
  const end = start + change;
  const [minimum, maximum] = [
    Math.min(0, start, end) - 1,
    Math.max(0, start, end) + 1,
  ];
  if (!Number.isInteger(start) || maximum - minimum > MAX_PICTURED_SPAN) {
    return undefined;
  }
  // Labels on neighboring ticks would touch.
  const labeled = [end, start, 0].filter((at, index, all) =>
    all.slice(0, index).every(other => Math.abs(other - at) > 2),
  );
  return {
    type: 'numberLine',
    minimum,
    maximum,
    labels: sortAscending(labeled).map(at => ({ at, label: at })),
    marks: [{ at: end }],
    jumps: [
      {
        from: start,
        to: end,
        label: change > 0 ? math`+${change}` : change,
        color: 'coral',
      },
    ],
  };
}

/** The two absolute values must differ. */
function explainSignedSum(left: Value, right: Value): Step[] {
  const sum = decimal`${left} + ${right}`;
  const result = {
    equation: math`${left} + ${right} = ${sum}`,
    diagram: createJumpLine(toNumber(left), toNumber(right)),
  };
  if (toNumber(left) > 0 && toNumber(right) > 0) {
    return [
      {
        en: 'Add the two positive numbers.',
        zh: '再把两个正数相加。',
        ...result,
      },
    ];
  }
  const [smaller, larger] = sortAscending([left, right].map(toMagnitude));
  const method =
    toNumber(left) * toNumber(right) > 0
      ? {
          operator: '+',
          size: {
            en: 'The signs are the same, so add the absolute values.',
            zh: '同号两数相加，把绝对值相加。',
          },
          sign: { en: 'Keep the sign they share.', zh: '和取相同的符号。' },
        }
      : {
          operator: '-',
          size: {
            en: 'The signs differ, so subtract the smaller absolute value from the larger.',
            zh: '异号两数相加，用较大的绝对值减去较小的绝对值。',
          },
          sign: {
            en: 'Take the sign of the number with the larger absolute value.',
            zh: '和取绝对值较大的加数的符号。',
          },
        };
  return [
    {
      ...method.size,
      equation: math`${larger} ${method.operator} ${smaller} = ${toMagnitude(sum)}`,
    },
    {
      ...method.sign,
      ...result,
    },
  ];
}

function askResult(left: Value, operator: SumOperator, right: Value): Problem {
  const isSum = operator === '+';
  const addend = isSum ? right : negateNumber(right);
  const result = decimal`${left} + ${addend}`;
  const otherResult = exact`${left} - ${addend}`;
  return {
    form: isSum ? 'add' : 'subtract',
    prompt: CALCULATE_PROMPT,
    display: math`${applyColor(left, 'sky')} ${operator} ${applyColor(right, 'coral')} = □`,
    answer: createNumberAnswer(result),
    hint: isSum
      ? {
          en: 'Decide the sign first. Then decide whether to add or subtract the absolute values.',
          zh: '先确定和的符号，再看绝对值应该相加还是相减。',
        }
      : SUBTRACTION_RULE,
    steps: [
      ...(isSum
        ? []
        : [
            {
              ...SUBTRACTION_RULE,
              equation: math`${left} - ${right} = ${left} + ${addend}`,
            },
          ]),
      ...explainSignedSum(left, addend),
    ],
    slips: {
      lostTrackOfSign: negateNumber(result),
      movedWrongWayOnLine: otherResult,
    },
  };
}

function askChain(random: Random, limit: number): Problem {
  const [first, second, third] = random.pickMany(createRange(2, limit), 3);
  const start = first * random.pickSign();
  const terms = [start, second, -third];
  const [positiveSum, negativeSum] = [1, -1].map(sign =>
    sumNumbers(terms.filter(term => Math.sign(term) === sign)),
  );
  const expression = random.pickOne([
    math`${start} - ${-second} + ${-third}`,
    math`${start} - ${-second} - ${third}`,
  ]);
  const likeTerms = terms.filter(term => Math.sign(term) === Math.sign(start));
  return {
    ...createCalculation('chain', expression),
    hint: {
      en: 'Turn every subtraction into an addition, then group the numbers by sign.',
      zh: '先把减法都变成加法，再把正数和负数分别相加。',
    },
    steps: [
      { ...SUBTRACTION_RULE, equation: joinValues(terms, '+') },
      {
        en: 'Add the two numbers that have the same sign.',
        zh: '先把同号的两个数相加。',
        equation: equateToValue(joinValues(likeTerms, '+')),
      },
      {
        en: 'Combine the positive and the negative.',
        zh: '再把正数和负数相加。',
        equation: equateToValue(math`${positiveSum} + ${negativeSum}`),
      },
    ],
    slips: {
      movedWrongWayOnLine: start - second - third,
      lostTrackOfSign: -sumNumbers(terms),
    },
  };
}

function askTemperatureDifference(random: Random): Problem {
  const low = -random.pickInteger(3, 15);
  const high = random.pickWhere(
    () => low + random.pickInteger(4, 16),
    candidate => candidate !== 0 && candidate !== -low,
  );
  const [highReading, lowReading] = [high, low].map(degrees =>
    toQuantity(degrees, DEGREE_CELSIUS),
  );
  const subtraction = askResult(high, '-', low);
  return {
    ...subtraction,
    form: 'temperatureDifference',
    prompt: {
      en: text`One winter day the high was ${highReading} and the low was ${lowReading}. How much warmer was the high than the low?`,
      zh: text`冬季某天的最高气温是${highReading}，最低气温是${lowReading}。最高气温比最低气温高多少？`,
    },
    display: undefined,
    answer: createNumberAnswer(high - low, { unit: DEGREE_CELSIUS }),
    hint: {
      en: 'Subtract the low from the high. Take care with the minus sign of the low.',
      zh: '用最高气温减去最低气温，注意减数是负数。',
    },
    steps: [
      {
        en: 'The rise from the low to the high is the high minus the low.',
        zh: '求高多少，用最高气温减去最低气温。',
        equation: math`${high} - ${low}`,
        diagram: createJumpLine(low, high - low),
      },
      // The subtraction's own number line would show readings that are not in the story.
      ...subtraction.steps.map(step => ({ ...step, diagram: undefined })),
    ],
  };
}

export function generateAddSubtractSigned(
  random: Random,
  params: SignedParams,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.4)) {
    return random.pickBoolean(0.6)
      ? askChain(random, params.limit)
      : askTemperatureDifference(random);
  }
  const [left, right] = pickSigns(random, pickMagnitudes(random, params, 2));
  return askResult(left, random.pickOne(['+', '-']), right);
}
