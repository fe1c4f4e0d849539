import {
  getObjectName,
  LONG_OBJECT_NAMES,
  type LongObject,
} from '../../../figures/diagrams/measurement/longObjects';
import {
  createRange,
  defineNoun,
  joinAsList,
  pickForLevel,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { createMeasureAnswer } from '../../common/measures/measures';
import {
  createDifferenceTask,
  pickObject,
  pickObjectPair,
  type LengthParams,
} from './measuredObjects';

const BLOCK = defineNoun('block', '个', '方块');

function askBlockLength(
  form: string,
  object: LongObject,
  blockCount: number,
): Problem {
  const length = object.end - object.start;
  const { en, zh } = LONG_OBJECT_NAMES[object.objectType];
  const counting = joinAsList(createRange(1, length));
  return {
    form,
    prompt: {
      en: `How many blocks long is the ${en}?`,
      zh: `${zh}有几个方块那么长？`,
    },
    diagram: { type: 'blockRow', blockCount, objects: [object] },
    answer: createMeasureAnswer(length, BLOCK),
    hint: {
      en: `Count the blocks from one end of the ${en} to the other.`,
      zh: `从${zh}的一头数到另一头，一个方块数一次。`,
    },
    steps: [
      {
        en: text`Count the blocks under the ${en}: ${counting.en}.`,
        zh: text`数一数${zh}正下方的方块：${counting.zh}。`,
      },
      {
        en: text`It is ${toQuantity(length, BLOCK)} long.`,
        zh: text`它有${toQuantity(length, BLOCK)}那么长。`,
      },
    ],
    slips: {
      countedBlocksPastObject: blockCount,
      ignoredStartOfObject: object.end,
      countedMarksNotSpaces: length + 1,
    },
    identity: `${form} ${object.start} ${length}`,
  };
}

function askMatchingRow(random: Random, { maxLength }: LengthParams): Problem {
  const length = random.pickInteger(2, maxLength);
  return askBlockLength('matchingRow', pickObject(random, 0, length), length);
}

function askLongerRow(random: Random, { maxLength }: LengthParams): Problem {
  const length = random.pickInteger(3, maxLength - 1);
  return askBlockLength(
    'longerRow',
    pickObject(random, random.pickInteger(0, maxLength - length), length),
    maxLength,
  );
}

function askDifference(random: Random, params: LengthParams): Problem {
  const objects = pickObjectPair(random, params);
  const [longer, shorter] = objects.map(getObjectName);
  return {
    prompt: {
      en: `How many blocks longer is the ${longer.en} than the ${shorter.en}?`,
      zh: `${longer.zh}比${shorter.zh}长几个方块？`,
    },
    diagram: { type: 'blockRow', blockCount: objects[0].end, objects },
    ...createDifferenceTask(objects, BLOCK),
  };
}

export function generateMeasureWithUnits(
  random: Random,
  params: LengthParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askMatchingRow, askLongerRow],
    [askDifference],
  )(random, params);
}
