import {
  BOX,
  createBoxesAnswer,
  createMixedNumber,
  createNumberAnswer,
  math,
  text,
  toFraction,
  toRemainder,
  type Diagram,
  type KeypadAnswer,
  type Problem,
  type Random,
} from '../../authoring';
import { createImproperModel } from '../../common/fractions/fractionDiagrams';
import {
  pickFractionUpTo,
  type DenominatorParams,
  type FractionTerms,
} from '../../common/fractions/pickFractions';

interface Params extends DenominatorParams {
  maxWhole: number;
}

interface MixedTerms extends FractionTerms {
  whole: number;
}

const MAX_PICTURED_WHOLE = 3;

function countParts({ whole, numerator, denominator }: MixedTerms): number {
  return whole * denominator + numerator;
}

function createPies(terms: MixedTerms): Diagram | undefined {
  return terms.whole <= MAX_PICTURED_WHOLE
    ? createImproperModel('pie', {
        numerator: countParts(terms),
        denominator: terms.denominator,
      })
    : undefined;
}

function createMixedAnswer({
  whole,
  numerator,
  denominator,
}: MixedTerms): KeypadAnswer {
  return createBoxesAnswer([whole, numerator, denominator], {
    layout: createMixedNumber(BOX, BOX, BOX),
    form: 'integer',
  });
}

function askImproperFraction(terms: MixedTerms): Problem {
  const { whole, numerator, denominator } = terms;
  const mixed = createMixedNumber(whole, numerator, denominator);
  const partCount = countParts(terms);
  return {
    form: 'toImproper',
    prompt: {
      en: 'Write the mixed number as an improper fraction.',
      zh: '把带分数化成假分数。',
    },
    display: math`${mixed} = □`,
    answer: createNumberAnswer(toFraction(partCount, denominator), {
      form: 'fraction',
    }),
    hint: {
      en: 'Cut every whole into parts of the same size, then count all the parts.',
      zh: '用整数部分乘分母，再加上分子，分母不变。',
    },
    steps: [
      {
        en: text`Each whole has ${denominator} parts. Count those, then add the extra ${numerator}.`,
        zh: '整数部分乘分母，再加上原来的分子。',
        equation: math`${whole} × ${denominator} + ${numerator} = ${partCount}`,
        diagram: createPies(terms),
      },
      {
        en: 'That is the new numerator. The denominator stays the same.',
        zh: '得数作分子，分母不变。',
        equation: math`${mixed} = ${partCount}/${denominator}`,
      },
    ],
    slips: {
      addedWholeToNumerator: toFraction(whole + numerator, denominator),
      droppedFractionPart: whole,
    },
  };
}

function askMixedNumber(terms: MixedTerms): Problem {
  const { whole, numerator, denominator } = terms;
  const improper = toFraction(countParts(terms), denominator);
  return {
    form: 'toMixed',
    prompt: {
      en: 'Write the improper fraction as a mixed number.',
      zh: '把假分数化成带分数。',
    },
    display: math`${improper} = ${createMixedNumber(BOX, BOX, BOX)}`,
    answer: createMixedAnswer(terms),
    hint: {
      en: 'How many wholes can the parts make, and how many parts are left over?',
      zh: '用分子除以分母，看看商和余数各是多少。',
    },
    steps: [
      {
        en: 'Divide the numerator by the denominator.',
        zh: '用分子除以分母。',
        equation: math`${countParts(terms)} ÷ ${denominator} = ${toRemainder(whole, numerator)}`,
        diagram: createPies(terms),
      },
      {
        en: 'The quotient is the whole number, and the remainder is the new numerator.',
        zh: '商是整数部分，余数是分子，分母不变。',
        equation: math`${improper} = ${createMixedNumber(whole, numerator, denominator)}`,
      },
    ],
    slips: { swappedWholeAndNumerator: [numerator, whole, denominator] },
  };
}

function askPicturedNumber(terms: MixedTerms): Problem {
  const { whole, numerator, denominator } = terms;
  const fraction = toFraction(numerator, denominator);
  return {
    form: 'readPicture',
    prompt: {
      en: 'Each circle is one whole. Write the shaded amount as a mixed number.',
      zh: text`每个圆表示${1}，用带分数表示涂色部分。`,
    },
    diagram: createPies(terms),
    answer: createMixedAnswer(terms),
    hint: {
      en: 'Count the full circles first. Then name the fraction of the last circle.',
      zh: '先数涂满的圆，再看最后一个圆涂了几分之几。',
    },
    steps: [
      {
        en: text`The fully shaded circles count as ${whole}. The last circle has ${fraction} shaded.`,
        zh: text`涂满的圆表示${whole}，最后一个圆涂了${fraction}。`,
      },
      {
        en: 'Put the whole number and the fraction together.',
        zh: '把整数和分数合起来。',
        equation: math`${whole} + ${fraction} = ${createMixedNumber(whole, numerator, denominator)}`,
      },
    ],
    slips: {
      gaveTheOtherPart: [whole, denominator - numerator, denominator],
      countedPartsOfAllWholes: [whole, numerator, denominator * (whole + 1)],
    },
  };
}

export function generateMixedNumbers(
  random: Random,
  { maxDenominator, maxWhole }: Params,
): Problem {
  const terms = {
    whole: random.pickInteger(1, maxWhole),
    ...pickFractionUpTo(random, maxDenominator),
  };
  if (terms.whole <= MAX_PICTURED_WHOLE && random.pickBoolean(0.35)) {
    return askPicturedNumber(terms);
  }
  return random.pickBoolean()
    ? askImproperFraction(terms)
    : askMixedNumber(terms);
}
