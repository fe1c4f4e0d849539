import type { NumberLineDiagram } from '../../../figures/diagrams/common/numberLine';
import {
  createChoiceAnswer,
  createDecimal,
  exact,
  getDigit,
  getPlaceName,
  joinValues,
  math,
  sortAscending,
  text,
  toDecimal,
  type Expression,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  createExtremeQuestion,
  createSignQuestion,
  findExtreme,
  toComparison,
  toSignOption,
} from '../../common/comparisons';
import { pickSignificantDigits } from '../../common/fractions/pickFractions';

interface Params {
  maxPlaces: number;
  maxWhole: number;
}

interface WrittenDecimal {
  value: Expression;
  /** The digits after the point, read as an integer. */
  fractionDigits: number;
  places: number;
}

const HINT = {
  en: 'Line up the decimal points, then compare place by place from the left.',
  zh: '把小数点对齐，从高位起一位一位地比。',
};

function createWrittenDecimal(
  whole: number,
  fractionDigits: number,
  places: number,
): WrittenDecimal {
  return {
    value: toDecimal(
      exact`${whole} + ${fractionDigits}/${10 ** places}`,
      places,
    ),
    fractionDigits,
    places,
  };
}

function pickDecimal(
  random: Random,
  whole: number,
  places: number,
): WrittenDecimal {
  return createWrittenDecimal(
    whole,
    pickSignificantDigits(random, 1, 10 ** places - 1),
    places,
  );
}

function findMaxPlaces(decimals: WrittenDecimal[]): number {
  return Math.max(...decimals.map(({ places }) => places));
}

function explainPadding(decimals: WrittenDecimal[]): Step {
  const maxPlaces = findMaxPlaces(decimals);
  return {
    en: 'Zeros at the end of a decimal do not change its value. Use them to match the number of places.',
    zh: text`小数的末尾添上${0}，大小不变。先把小数位数变得同样多。`,
    equation: decimals
      .filter(({ places }) => places < maxPlaces)
      .map(({ value }) => math`${value} = ${toDecimal(value, maxPlaces)}`),
  };
}

function getDecimalDigit(
  { fractionDigits, places }: WrittenDecimal,
  place: number,
): number {
  return place > places ? 0 : getDigit(fractionDigits, places - place);
}

function explainDecidingPlace(
  left: WrittenDecimal,
  right: WrittenDecimal,
): Step {
  const equation = toComparison(left.value, right.value);
  const place = [1, 2, 3].find(
    candidate =>
      getDecimalDigit(left, candidate) !== getDecimalDigit(right, candidate),
  );
  if (place === undefined) {
    return {
      en: 'Every place matches, so the numbers are equal.',
      zh: '每个数位上的数都相同，两个数相等。',
      equation,
    };
  }
  const digits = toComparison(
    getDecimalDigit(left, place),
    getDecimalDigit(right, place),
  );
  const name = getPlaceName(-place);
  return {
    en: text`From the left, the digits first differ in the ${name.en} place: ${digits}.`,
    zh: text`从高位比起，到${name.zh}才不同：${digits}。`,
    equation,
  };
}

function askSign([left, right]: WrittenDecimal[]): Problem {
  return {
    form: 'sign',
    ...createSignQuestion(left.value, right.value),
    hint: HINT,
    steps: [explainPadding([left, right]), explainDecidingPlace(left, right)],
    slips: {
      judgedDecimalByLength: toSignOption(
        left.fractionDigits,
        right.fractionDigits,
      ),
    },
  };
}

function askExtreme(random: Random, whole: number, maxPlaces: number): Problem {
  const decimals = random.pickWhere(
    () =>
      [1, 2, maxPlaces, random.pickInteger(1, maxPlaces)].map(places =>
        pickDecimal(random, whole, places),
      ),
    candidates =>
      new Set(candidates.map(({ fractionDigits }) => fractionDigits)).size ===
      candidates.length,
  );
  const isGreatest = random.pickBoolean();
  const values = decimals.map(({ value }) => value);
  const question = createExtremeQuestion(
    values,
    isGreatest,
    explainPadding(decimals),
  );
  const [padding, ordering] = question.steps;
  const padded = values.map(value => toDecimal(value, findMaxPlaces(decimals)));
  return {
    ...question,
    hint: HINT,
    steps: [
      padding,
      { ...ordering, equation: joinValues(sortAscending(padded), '<') },
    ],
    slips: {
      judgedDecimalByLength: findExtreme(
        decimals,
        isGreatest,
        ({ fractionDigits }) => fractionDigits,
      ).value,
    },
  };
}

function askNumberBetween(random: Random, whole: number): Problem {
  const tenths = whole * 10 + random.pickInteger(3, 8);
  const [lower, upper] = [tenths, tenths + 1].map(count =>
    createDecimal(count, 1),
  );
  const pickAboveTenths = (offset: number) =>
    createDecimal((tenths + offset) * 10 + random.pickInteger(1, 9), 2);
  const between = pickAboveTenths(0);
  const line: NumberLineDiagram = {
    type: 'numberLine',
    minimum: lower,
    maximum: upper,
    step: createDecimal(1, 2),
    labelInterval: 10,
  };
  return {
    form: 'between',
    prompt: {
      en: text`Which number is between ${lower} and ${upper}?`,
      zh: text`下面哪个数在${lower}和${upper}之间？`,
    },
    diagram: line,
    answer: createChoiceAnswer(
      between,
      random.pickMany([-3, -2, -1, 1, 2, 10], 3).map(pickAboveTenths),
    ),
    hint: {
      en: 'Write both ends with two decimal places.',
      zh: '先把两端的数都写成两位小数。',
    },
    steps: [
      {
        en: 'Write both ends as hundredths.',
        zh: '把两端的数写成两位小数。',
        equation: [lower, upper].map(
          end => math`${end} = ${toDecimal(end, 2)}`,
        ),
      },
      {
        en: text`Only ${between} lies between them.`,
        zh: text`只有${between}在它们之间。`,
        equation: math`${toDecimal(lower, 2)} < ${between} < ${toDecimal(upper, 2)}`,
        diagram: { ...line, marks: [{ at: between, label: between }] },
      },
    ],
    identity: `between ${tenths}`,
  };
}

export function generateCompareDecimals(
  random: Random,
  { maxPlaces, maxWhole }: Params,
): Problem {
  const whole = random.pickInteger(0, maxWhole);
  if (random.pickBoolean(0.45)) {
    return random.pickBoolean(0.6)
      ? askExtreme(random, whole, maxPlaces)
      : askNumberBetween(random, whole);
  }
  const shorter = pickDecimal(
    random,
    whole,
    random.pickInteger(1, maxPlaces - 1),
  );
  const offset = random.pickBoolean(0.15) ? 0 : random.pickNonZero(9);
  const longer = createWrittenDecimal(
    whole,
    shorter.fractionDigits * 10 + offset,
    shorter.places + 1,
  );
  return askSign(random.shuffleItems([shorter, longer]));
}
