import {
  createChoiceAnswer,
  createDecimal,
  createNumberAnswer,
  createRange,
  getPlaceName,
  joinValues,
  listDigits,
  math,
  text,
  toDecimal,
  toFraction,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { pickSignificantDigits } from '../../common/fractions/pickFractions';
import { createDecimalPlaceTable } from './decimalDiagrams';

interface Params {
  maxPlaces: number;
}

const HINT = {
  en: 'After the decimal point come tenths, then hundredths, then thousandths.',
  zh: '小数点右边依次是十分位、百分位、千分位。',
};

function explainWriting(digits: number, places: number): Step {
  const place = getPlaceName(-places);
  return {
    en: text`The last digit goes in the ${place.en} place. Write ${0} in any empty place.`,
    zh: text`最后一个数字写在${place.zh}上，空着的数位用${0}占位。`,
    equation: math`${digits}/${10 ** places} = ${createDecimal(digits, places)}`,
    diagram: createDecimalPlaceTable([{ digits, exponent: -places }]),
  };
}

function askShadedDecimal(random: Random): Problem {
  const shadedCount = pickSignificantDigits(
    random,
    2,
    random.pickOne([9, 99, 99]),
  );
  return {
    form: 'readGrid',
    prompt: {
      en: 'The big square is one whole. Write the shaded part as a decimal.',
      zh: text`大正方形表示${1}，用小数表示涂色部分。`,
    },
    diagram: { type: 'hundredthsGrid', shadedCount },
    answer: createNumberAnswer(createDecimal(shadedCount, 2), {
      form: 'decimal',
    }),
    hint: {
      en: 'A full column is one tenth. A small square is one hundredth.',
      zh: '一整列是十分之一，一小格是百分之一。',
    },
    steps: [
      {
        en: text`${shadedCount} of the ${100} small squares are shaded. That is ${toFraction(shadedCount, 100)}.`,
        zh: text`${100}个小格中涂了${shadedCount}个，是${toFraction(shadedCount, 100)}。`,
      },
      explainWriting(shadedCount, 2),
    ],
    slips: {
      usedWrongDecimalPlace: createDecimal(shadedCount, 1),
      gavePartCountOnly: shadedCount,
    },
  };
}

function askFractionAsDecimal(random: Random, places: number): Problem {
  const digits = pickSignificantDigits(
    random,
    2,
    10 ** random.pickInteger(1, places) - 1,
  );
  const fraction = toFraction(digits, 10 ** places);
  return {
    form: 'fractionToDecimal',
    prompt: { en: 'Write the fraction as a decimal.', zh: '把分数写成小数。' },
    display: math`${fraction} = □`,
    answer: createNumberAnswer(toDecimal(fraction), { form: 'decimal' }),
    hint: HINT,
    steps: [
      {
        en: text`${fraction} is ${digits} ${getPlaceName(-places).en}, and each is ${createDecimal(1, places)}.`,
        zh: text`${fraction}里面有${digits}个${createDecimal(1, places)}。`,
      },
      explainWriting(digits, places),
    ],
    slips: {
      usedWrongDecimalPlace: createDecimal(
        digits,
        listDigits(digits).length < places
          ? listDigits(digits).length
          : places + 1,
      ),
    },
  };
}

function askExpandedForm(random: Random, maxPlaces: number): Problem {
  const places = Math.max(2, maxPlaces);
  const skippedPlace = random.pickInteger(0, places - 1);
  const parts = createRange(0, places)
    .filter(place => place !== skippedPlace)
    .map(place => ({ place, digit: random.pickInteger(1, 9) }));
  const terms = parts.map(({ place, digit }) =>
    place === 0 ? digit : toFraction(digit, 10 ** place),
  );
  const sum = joinValues(terms, '+');
  return {
    form: 'expandedForm',
    prompt: { en: 'Write the sum as a decimal.', zh: '把结果写成小数。' },
    display: math`${sum} = □`,
    answer: createNumberAnswer(toDecimal(sum), { form: 'decimal' }),
    hint: HINT,
    steps: [
      {
        en: 'Write each fraction as a decimal.',
        zh: '先把每个分数写成小数。',
        equation: terms
          .filter(term => typeof term !== 'number')
          .map(term => math`${term} = ${toDecimal(term)}`),
      },
      {
        en: text`Put each digit in its place, with ${0} in the ${getPlaceName(-skippedPlace).en} place.`,
        zh: text`把各个数字写在对应的数位上，${getPlaceName(-skippedPlace).zh}上写${0}。`,
        equation: math`${joinValues(
          terms.map(term => toDecimal(term)),
          '+',
        )} = ${toDecimal(sum)}`,
      },
    ],
    slips: {
      usedWrongDecimalPlace: createDecimal(
        Number(parts.map(({ digit }) => digit).join('')),
        places - 1,
      ),
    },
  };
}

function askDigitValue(random: Random, place: number): Problem {
  const places = Math.max(2, place);
  const digitList = random.pickMany(createRange(2, 9), places + 1);
  const digits = Number(digitList.join(''));
  const digit = digitList[place];
  const name = getPlaceName(-place);
  return {
    form: 'digitValue',
    prompt: {
      en: text`What is the value of the digit ${digit} in ${createDecimal(digits, places)}?`,
      zh: text`${createDecimal(digits, places)}中的数字${digit}表示多少？`,
    },
    answer: createChoiceAnswer(
      createDecimal(digit, place),
      createRange(0, 3).map(other => createDecimal(digit, other)),
    ),
    hint: HINT,
    steps: [
      {
        en: text`The ${digit} is in the ${name.en} place.`,
        zh: text`${digit}在${name.zh}上。`,
        diagram: createDecimalPlaceTable([{ digits, exponent: -places }]),
      },
      {
        en: text`It stands for ${digit} ${name.en}.`,
        zh: text`它表示${digit}个${createDecimal(1, place)}。`,
        equation: math`${digit}/${10 ** place} = ${createDecimal(digit, place)}`,
      },
    ],
    slips: { usedWrongDecimalPlace: createDecimal(digit, place - 1) },
  };
}

export function generateDecimalPlaceValue(
  random: Random,
  { maxPlaces }: Params,
): Problem {
  const askForm = random.pickOne([
    askShadedDecimal,
    askFractionAsDecimal,
    askExpandedForm,
    askDigitValue,
  ]);
  return askForm(random, random.pickInteger(1, maxPlaces));
}
