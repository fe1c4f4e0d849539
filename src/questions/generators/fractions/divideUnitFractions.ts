import {
  applyColor,
  COUNT_UNITS,
  createNumberAnswer,
  createRational,
  exact,
  math,
  text,
  toQuantity,
  UNITS,
  type Problem,
  type Random,
  type Rational,
} from '../../authoring';
import {
  createFractionModel,
  createImproperModel,
} from '../../common/fractions/fractionDiagrams';
import type { DenominatorParams } from '../../common/fractions/pickFractions';

interface Params extends DenominatorParams {
  maxWhole: number;
}

const MAX_PICTURED_WHOLE = 4;
const MAX_STORY_DENOMINATOR = 5;

function askSharedUnitFraction(unit: Rational, whole: number): Problem {
  const partCount = unit.denominator * whole;
  const quotient = createRational(1, partCount);
  return {
    form: 'fractionByWhole',
    prompt: { en: 'Divide.', zh: '算一算。' },
    display: math`${applyColor(unit, 'sky')} ÷ ${applyColor(whole, 'coral')} = □`,
    answer: createNumberAnswer(quotient),
    hint: {
      en: 'Cut the part into equal pieces. How many pieces of that size would fill the whole?',
      zh: '把这一份再平均分，想一想整体里有多少个这样的小份。',
    },
    steps: [
      {
        en: text`Cut each ${unit} into ${whole} equal pieces, and count the pieces in the whole.`,
        zh: text`把每个${unit}都平均分成${whole}小份，算出整体一共有几小份。`,
        equation: math`${unit.denominator} × ${whole} = ${partCount}`,
        diagram: {
          type: 'fractionArea',
          columns: unit,
          rows: createRational(1, whole),
        },
      },
      {
        en: 'One share is one of those pieces.',
        zh: '要求的就是其中的一小份。',
        equation: math`${unit} ÷ ${whole} = ${unit} × 1/${whole} = ${quotient}`,
      },
    ],
    slips: {
      multipliedInsteadOfDividing: exact`${unit} × ${whole}`,
      swappedDividendAndDivisor: partCount,
    },
  };
}

function askUnitFractionCount(unit: Rational, whole: number): Problem {
  const quotient = whole * unit.denominator;
  return {
    form: 'wholeByFraction',
    prompt: { en: 'Divide.', zh: '算一算。' },
    display: math`${applyColor(whole, 'sky')} ÷ ${applyColor(unit, 'coral')} = □`,
    answer: createNumberAnswer(quotient),
    hint: {
      en: 'How many of these parts fit in one whole? Then think of all the wholes.',
      zh: text`先想${1}里面有几个这样的分数单位，再想一共有几个。`,
    },
    steps: [
      {
        en: text`${unit} fits into one whole ${unit.denominator} times.`,
        zh: text`${1}里面有${unit.denominator}个${unit}。`,
        diagram:
          whole <= MAX_PICTURED_WHOLE
            ? createImproperModel('pie', {
                numerator: quotient,
                denominator: unit.denominator,
              })
            : undefined,
      },
      {
        en: text`There are ${whole} wholes, so multiply.`,
        zh: text`${whole}里面有${whole}个${1}，每个${1}里面都有${unit.denominator}个${unit}，用乘法。`,
        equation: math`${whole} ÷ ${unit} = ${whole} × ${unit.denominator} = ${quotient}`,
      },
    ],
    slips: {
      multipliedInsteadOfDividing: exact`${whole} × ${unit}`,
      swappedDividendAndDivisor: createRational(1, quotient),
    },
  };
}

function askSharingStory(unit: Rational, whole: number): Problem {
  return {
    ...askSharedUnitFraction(unit, whole),
    form: 'sharingStory',
    prompt: {
      en: text`There is ${unit} of a cake left, and ${whole} friends share it equally. What fraction of the whole cake does each get?`,
      zh: text`一个蛋糕还剩${unit}，平均分给${whole}个小朋友，每人分得整个蛋糕的几分之几？`,
    },
    display: undefined,
    diagram: createFractionModel('bar', [unit]),
  };
}

function askPackingStory(unit: Rational, whole: number): Problem {
  const [total, portion] = [whole, unit].map(amount =>
    toQuantity(amount, UNITS.kilogram),
  );
  return {
    ...askUnitFractionCount(unit, whole),
    form: 'packingStory',
    prompt: {
      en: text`A shop packs ${total} of tea into bags of ${portion} each. How many bags does it fill?`,
      zh: text`把${total}茶叶装袋，每袋装${portion}，可以装多少袋？`,
    },
    display: undefined,
    answer: createNumberAnswer(whole * unit.denominator, {
      unit: COUNT_UNITS.bag,
    }),
  };
}

export function generateDivideUnitFractions(
  random: Random,
  { maxDenominator, maxWhole }: Params,
): Problem {
  const unit = createRational(1, random.pickInteger(2, maxDenominator));
  const whole = random.pickInteger(2, maxWhole);
  const isStory =
    unit.denominator <= MAX_STORY_DENOMINATOR && random.pickBoolean();
  const askForm = random.pickOne(
    isStory
      ? [askSharingStory, askPackingStory]
      : [askSharedUnitFraction, askUnitFractionCount],
  );
  return askForm(unit, whole);
}
