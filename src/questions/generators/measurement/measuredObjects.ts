import {
  getObjectName,
  type LongObject,
  type LongObjectType,
} from '../../../figures/diagrams/measurement/longObjects';
import {
  math,
  text,
  toQuantity,
  type Diagram,
  type Problem,
  type Random,
  type Unit,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
  pickColor,
  pickColors,
} from '../../common/measures/measures';

export interface LengthParams {
  maxLength: number;
}

/** A shorter pencil or crayon would be little more than its tip. */
const MIN_PENCIL_LENGTH = 3;

export function pickObjectType(random: Random): LongObjectType {
  return random.pickOne(['pencil', 'crayon', 'ribbon']);
}

export function pickObject(
  random: Random,
  start: number,
  length: number,
): LongObject {
  return {
    objectType: length < MIN_PENCIL_LENGTH ? 'ribbon' : pickObjectType(random),
    start,
    end: start + length,
    color: pickColor(random),
  };
}

/** Two objects that start at 0, the longer one first. */
export function pickObjectPair(
  random: Random,
  { maxLength }: LengthParams,
): LongObject[] {
  const objectType = pickObjectType(random);
  const longer = random.pickInteger(5, maxLength);
  const colors = pickColors(random, 2);
  return [longer, random.pickInteger(3, longer - 1)].map((end, index) => ({
    objectType,
    start: 0,
    end,
    color: colors[index],
  }));
}

/** The answer, steps and slips for how much longer the first of two objects is. */
export function createDifferenceTask(
  objects: LongObject[],
  unit: Unit,
): Omit<Problem, 'prompt'> {
  const [longer, shorter] = objects;
  const difference = math`${longer.end} - ${shorter.end}`;
  return {
    form: 'difference',
    answer: createMeasureAnswer(difference, unit),
    hint: {
      en: 'Measure each one. Then find the difference.',
      zh: '先分别量出长度，再算相差多少。',
    },
    steps: [
      ...objects.map(object => {
        const [name, length] = [
          getObjectName(object),
          toQuantity(object.end, unit),
        ];
        return {
          en: text`The ${name.en} is ${length} long.`,
          zh: text`${name.zh}长${length}。`,
        };
      }),
      {
        en: 'Subtract to compare.',
        zh: '求长多少，用减法。',
        equation: appendResult(difference, unit),
      },
    ],
    slips: { gaveAmountNotDifference: longer.end },
    identity: `difference ${longer.end} ${shorter.end}`,
  };
}

export function createCentimeterRuler(objects: LongObject[]): Diagram {
  return {
    type: 'ruler',
    unit: 'centimeter',
    unitCount: 10,
    ticksPerUnit: 1,
    objects,
  };
}
