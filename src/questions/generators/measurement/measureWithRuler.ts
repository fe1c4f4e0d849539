import {
  getObjectName,
  LONG_OBJECT_NAMES,
  type LongObject,
} from '../../../figures/diagrams/measurement/longObjects';
import {
  math,
  pickForLevel,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
} from '../../common/measures/measures';
import {
  createCentimeterRuler,
  createDifferenceTask,
  pickObject,
  pickObjectPair,
  type LengthParams,
} from './measuredObjects';

function askRulerLength(object: LongObject): Problem {
  const { start, end } = object;
  const length = end - start;
  const { en, zh } = LONG_OBJECT_NAMES[object.objectType];
  const measure = toQuantity(length, UNITS.centimeter);
  return {
    form: start === 0 ? 'fromZero' : 'fromOtherMark',
    prompt: { en: `How long is the ${en}?`, zh: `${zh}长多少厘米？` },
    diagram: createCentimeterRuler([object]),
    answer: createMeasureAnswer(length, UNITS.centimeter),
    hint: {
      en: 'Look at both ends. Count the centimeter spaces between them.',
      zh: '看看两端各对着刻度几，中间有几大格就是几厘米。',
    },
    steps: [
      {
        en: text`The ${en} starts at ${start} and ends at ${end}.`,
        zh: text`${zh}的左端对着刻度${start}，右端对着刻度${end}。`,
      },
      start === 0
        ? {
            en: text`It starts at zero, so the end mark is its length: ${measure}.`,
            zh: text`从刻度${0}量起，右端对着几就是几厘米，所以长${measure}。`,
          }
        : {
            en: 'Subtract the start from the end.',
            zh: '用右端的刻度减去左端的刻度。',
            equation: appendResult(math`${end} - ${start}`, UNITS.centimeter),
          },
    ],
    slips: { ignoredStartOfObject: end, countedMarksNotSpaces: length + 1 },
    identity: `${start} ${end}`,
  };
}

function askFromZero(random: Random, { maxLength }: LengthParams): Problem {
  return askRulerLength(
    pickObject(random, 0, random.pickInteger(2, maxLength)),
  );
}

function askFromOtherMark(
  random: Random,
  { maxLength }: LengthParams,
): Problem {
  const start = random.pickInteger(1, 5);
  return askRulerLength(
    pickObject(random, start, random.pickInteger(3, maxLength - start)),
  );
}

function askDifference(random: Random, params: LengthParams): Problem {
  const objects = pickObjectPair(random, params);
  const [longer, shorter] = objects.map(getObjectName);
  return {
    prompt: {
      en: `How much longer is the ${longer.en} than the ${shorter.en}?`,
      zh: `${longer.zh}比${shorter.zh}长多少厘米？`,
    },
    diagram: createCentimeterRuler(objects),
    ...createDifferenceTask(objects, UNITS.centimeter),
  };
}

export function generateMeasureWithRuler(
  random: Random,
  params: LengthParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromZero, askDifference],
    [askFromOtherMark],
  )(random, params);
}
