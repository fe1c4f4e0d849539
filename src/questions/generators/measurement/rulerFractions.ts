import { LONG_OBJECT_NAMES } from '../../../figures/diagrams/measurement/longObjects';
import type { RulerDiagram } from '../../../figures/diagrams/measurement/ruler';
import {
  BOX,
  createBoxesAnswer,
  createMixedNumber,
  createNumberAnswer,
  defineNoun,
  math,
  pickForLevel,
  text,
  toFraction,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
  pickColor,
} from '../../common/measures/measures';
import type { LengthParams } from './measuredObjects';

const HINT = {
  en: 'Count the equal spaces in one inch. That tells you what fraction each space is.',
  zh: '先数一英寸平均分成了几小格，就知道每小格是几分之一英寸。',
};

const SMALL_SPACE = defineNoun('small space', '个', '小格');

function pickRuler(
  random: Random,
  ticksPerUnit: number,
  start: number,
  length: number,
): RulerDiagram {
  const end = start + length;
  return {
    type: 'ruler',
    unit: 'inch',
    unitCount: Math.max(2, Math.ceil(end / ticksPerUnit)),
    ticksPerUnit,
    objects: [
      {
        objectType: random.pickOne(['nail', 'ribbon']),
        start,
        end,
        color: pickColor(random),
      },
    ],
  };
}

function explainDivisions(ticksPerUnit: number): Step {
  const space = toQuantity(toFraction(1, ticksPerUnit), UNITS.inch);
  return {
    en: text`Each inch has ${ticksPerUnit} equal spaces, so one space is ${space}.`,
    zh: text`每英寸平均分成${ticksPerUnit}小格，每小格是${space}。`,
  };
}

function explainReading({ objects, ticksPerUnit }: RulerDiagram): Step {
  const [{ objectType, start, end }] = objects;
  const startInch = start / ticksPerUnit;
  const endInch = Math.floor(end / ticksPerUnit);
  const inches = toQuantity(endInch - startInch, UNITS.inch);
  const extra = end % ticksPerUnit;
  return {
    en: text`The part from mark ${startInch} to mark ${endInch} is ${inches} long. The ${LONG_OBJECT_NAMES[objectType].en} goes ${toQuantity(extra, SMALL_SPACE)} past that.`,
    zh: text`从刻度${startInch}到刻度${endInch}是${inches}，还多出${extra}小格。`,
  };
}

/** Empty unless the reading is two quarters. */
function explainHalfInch(spaceCount: number, ticksPerUnit: number): Step[] {
  const [quarters, half] = [toFraction(2, 4), toFraction(1, 2)];
  return spaceCount === 2 && ticksPerUnit === 4
    ? [
        {
          en: text`You can also write ${quarters} as ${half}.`,
          zh: text`其中${quarters}也可以写成${half}。`,
        },
      ]
    : [];
}

function askPartOfInch(random: Random, { maxLength }: LengthParams): Problem {
  const ticksPerUnit = random.pickOne([2, 4, 4]);
  const length = random.pickInteger(1, ticksPerUnit - 1);
  const start = random.pickInteger(0, maxLength - 3) * ticksPerUnit;
  const diagram = pickRuler(random, ticksPerUnit, start, length);
  const { en, zh } = LONG_OBJECT_NAMES[diagram.objects[0].objectType];
  const fraction = toFraction(length, ticksPerUnit);
  return {
    form: 'partOfInch',
    prompt: {
      en: `How long is the ${en}? Give a fraction of an inch.`,
      zh: `${zh}长几分之几英寸？`,
    },
    diagram,
    answer: createNumberAnswer(fraction, { unit: UNITS.inch }),
    hint: HINT,
    steps: [
      explainDivisions(ticksPerUnit),
      {
        en: text`The ${en} covers ${length} of those spaces.`,
        zh: text`${zh}占了${length}小格。`,
        equation: toQuantity(fraction, UNITS.inch),
      },
      ...explainHalfInch(length, ticksPerUnit),
    ],
    slips: {
      countedMarksNotSpaces: toFraction(length + 1, ticksPerUnit),
      ignoredStartOfObject: toFraction(start + length, ticksPerUnit),
    },
    identity: `part ${start} ${length}/${ticksPerUnit}`,
  };
}

function askMixedNumber(random: Random, { maxLength }: LengthParams): Problem {
  const ticksPerUnit = random.pickOne([2, 4, 4]);
  const startInch = random.pickBoolean(0.7)
    ? 0
    : random.pickInteger(0, maxLength - 3);
  const whole = random.pickInteger(1, maxLength - startInch - 1);
  const extra = random.pickInteger(1, ticksPerUnit - 1);
  const diagram = pickRuler(
    random,
    ticksPerUnit,
    startInch * ticksPerUnit,
    whole * ticksPerUnit + extra,
  );
  const { en, zh } = LONG_OBJECT_NAMES[diagram.objects[0].objectType];

  return {
    form: 'mixedNumber',
    prompt: {
      en: `How long is the ${en}? Give whole inches and a fraction.`,
      zh: `${zh}有多长？先填整英寸数，再填几分之几。`,
    },
    diagram,
    answer: createBoxesAnswer([whole, extra, ticksPerUnit], {
      layout: toQuantity(createMixedNumber(BOX, BOX, BOX), UNITS.inch),
      equivalents: 'accept',
    }),
    hint: HINT,
    steps: [
      explainDivisions(ticksPerUnit),
      {
        ...explainReading(diagram),
        equation: toQuantity(
          createMixedNumber(whole, extra, ticksPerUnit),
          UNITS.inch,
        ),
      },
      ...explainHalfInch(extra, ticksPerUnit),
    ],
    slips: {
      ignoredStartOfObject: [startInch + whole, extra, ticksPerUnit],
      countedMarksNotSpaces: [whole, extra + 1, ticksPerUnit],
    },
    identity: `mixed ${startInch} ${whole} ${extra}/${ticksPerUnit}`,
  };
}

function askSpaceCount(random: Random): Problem {
  const ticksPerUnit = random.pickOne([2, 4]);
  const [whole, extra] = [
    random.pickInteger(1, 4),
    random.pickInteger(1, ticksPerUnit - 1),
  ];
  const diagram = pickRuler(
    random,
    ticksPerUnit,
    0,
    whole * ticksPerUnit + extra,
  );
  const { en, zh } = LONG_OBJECT_NAMES[diagram.objects[0].objectType];
  const count = math`${whole} × ${ticksPerUnit} + ${extra}`;
  return {
    form: 'spaceCount',
    prompt: {
      en: `How many ${ticksPerUnit === 2 ? 'half' : 'quarter'} inches long is the ${en}?`,
      zh: text`${zh}的长度是几个${toQuantity(toFraction(1, ticksPerUnit), UNITS.inch)}？`,
    },
    diagram,
    answer: createMeasureAnswer(count),
    hint: HINT,
    steps: [
      explainDivisions(ticksPerUnit),
      explainReading(diagram),
      {
        en: 'Count the spaces in the whole inches, then the extra ones.',
        zh: '先算整英寸里有几小格，再加上多出的小格。',
        equation: appendResult(count),
      },
    ],
    slips: { countedMarksNotSpaces: math`${count} + 1` },
    identity: `count ${whole} ${extra}/${ticksPerUnit}`,
  };
}

export function generateRulerFractions(
  random: Random,
  params: LengthParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPartOfInch, askMixedNumber],
    [askSpaceCount],
  )(random, params);
}
