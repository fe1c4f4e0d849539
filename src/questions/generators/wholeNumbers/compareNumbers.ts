import {
  applyColor,
  createChoiceAnswer,
  createRange,
  joinLines,
  joinValues,
  math,
  sortAscending,
  text,
  toSymbol,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import {
  createSignAnswer,
  findComparisonSign,
  SIGN_PROMPT,
} from '../../common/comparisons';
import {
  askExtremeNumber,
  describeComparingMethod,
  explainComparison,
} from './comparisons';
import { concatenateNumbers, getDigitValue, listPlaces } from './places';

interface Params {
  digitCounts: number[];
}

/** Numbers built from the same few digits, so that only place value tells them apart. */
function pickSimilarNumbers(
  random: Random,
  { digitCounts }: Params,
  count: number,
): number[] {
  const digits = random.pickMany(
    createRange(0, 9),
    Math.max(3, ...digitCounts),
  );
  const pickNumber = () => {
    const digitCount = random.pickOne(digitCounts);
    return concatenateNumbers(
      random.pickWhere(
        () => random.pickMany(digits, digitCount),
        ([leading]) => leading > 0,
      ),
    );
  };
  return random.pickWhere(
    () => createRange(1, count).map(pickNumber),
    values => new Set(values).size === count,
  );
}

function askSign(random: Random, params: Params): Problem {
  const [left, right] = pickSimilarNumbers(random, params, 2);
  return {
    form: 'chooseSign',
    prompt: SIGN_PROMPT,
    display: math`${applyColor(left, 'sky')} ○ ${applyColor(right, 'coral')}`,
    answer: createSignAnswer(left, right),
    hint: describeComparingMethod([left, right]),
    steps: [
      explainComparison(left, right),
      {
        en: text`The open side of the sign faces the greater number, ${Math.max(left, right)}.`,
        zh: text`符号的开口朝着较大的数${Math.max(left, right)}。`,
      },
    ],
    slips: {
      reversedComparisonSign: toSymbol(findComparisonSign(right, left)),
    },
  };
}

function askSignWithSum(random: Random, params: Params): Problem {
  const [left, other] = random.pickWhere(
    () => pickSimilarNumbers(random, params, 2),
    ([first]) => first % 10 > 0,
  );
  const right = random.pickBoolean(0.4) ? left : other;
  const leadingValue = getDigitValue(listPlaces(left)[0]);
  const sum = math`${leadingValue} + ${left - leadingValue}`;
  return {
    form: 'chooseSignWithSum',
    prompt: SIGN_PROMPT,
    display: math`${applyColor(sum, 'sky')} ○ ${applyColor(right, 'coral')}`,
    answer: createSignAnswer(left, right),
    hint: {
      en: 'Put the left side together into one number, then compare.',
      zh: '先把左边合成一个数，再比较。',
    },
    steps: [
      {
        en: 'Put the left side together.',
        zh: '先算出左边的数。',
        equation: math`${sum} = ${left}`,
      },
      explainComparison(left, right),
    ],
    slips: {
      reversedComparisonSign: toSymbol(findComparisonSign(right, left)),
    },
  };
}

function askExtreme(random: Random, params: Params): Problem {
  return askExtremeNumber(random, pickSimilarNumbers(random, params, 4));
}

/** English switches to semicolons once a number has a comma of its own. */
function toListOption(values: readonly number[]): Sentence {
  const separator = Math.max(...values) >= 1000 ? '; ' : ', ';
  return { en: joinLines(values, separator), zh: joinLines(values, '、') };
}

function askOrder(random: Random, params: Params): Problem {
  const ascending = sortAscending(pickSimilarNumbers(random, params, 3));
  const isAscending = random.pickBoolean();
  const ordered = isAscending ? ascending : ascending.reverse();
  const [first, second, third] = ordered;
  const unordered = [
    [first, third, second],
    [second, first, third],
    [second, third, first],
    [third, first, second],
  ];
  const direction = isAscending
    ? { en: 'least to greatest', zh: '从小到大' }
    : { en: 'greatest to least', zh: '从大到小' };
  return {
    form: isAscending ? 'orderAscending' : 'orderDescending',
    prompt: {
      en: `Which list goes from ${direction.en}?`,
      zh: `哪一组数是按${direction.zh}的顺序排列的？`,
    },
    answer: createChoiceAnswer(
      toListOption(ordered),
      random.shuffleItems(unordered).map(toListOption),
    ),
    hint: describeComparingMethod(ordered),
    steps: [
      explainComparison(first, second),
      explainComparison(second, third),
      {
        en: `Write them from ${direction.en}.`,
        zh: `${direction.zh}排列。`,
        equation: joinValues(ordered, isAscending ? '<' : '>'),
      },
    ],
    slips: { confusedGreaterAndLess: toListOption([third, second, first]) },
  };
}

export function generateCompareNumbers(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const forms =
    level === 'easy'
      ? [askSign, askExtreme]
      : [askSign, askSignWithSum, askExtreme, askOrder];
  return random.pickOne(forms)(random, params);
}
