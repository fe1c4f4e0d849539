import {
  math,
  sumNumbers,
  text,
  type Random,
  type Sentence,
  type Step,
  type Unit,
  type Value,
} from '../../authoring';

/** A situation whose English text gives `Numbers` in order, and whose answer is in `unit`. */
export interface Story<Numbers extends Value[]> {
  unit: Unit;
  describeStory: (...numbers: Numbers) => Sentence;
}

/** An answer's unit: the noun in English, and only its measure word in Chinese. */
export function defineCountUnit(
  one: string,
  measureWord: string,
  other = `${one}s`,
): Unit {
  return { one, other, zh: measureWord };
}

export const CHILD = defineCountUnit('child', '人', 'children');
export const PERSON = defineCountUnit('person', '人', 'people');

/** Two parts of at least 2, whose total is in the upper half of the range up to `maxTotal`. */
export function pickParts(random: Random, maxTotal: number): [number, number] {
  const total = random.pickInteger(maxTotal / 2, maxTotal);
  const first = random.pickInteger(2, total - 2);
  return [first, total - first];
}

export type Addends = [first: number, second: number, third: number];

/** Three one-digit parts of at least 2, whose total is at most `maxTotal`. */
export function pickAddends(random: Random, maxTotal: number): Addends {
  const pickAddend = () => random.pickInteger(2, 9);
  return random.pickWhere<Addends>(
    () => [pickAddend(), pickAddend(), pickAddend()],
    values => sumNumbers(values) <= maxTotal,
  );
}

export function explainGrouping(total: number, groupSize: number): Step {
  return {
    en: text`Find how many groups of ${groupSize} are in ${total}.`,
    zh: text`求${total}里面有几个${groupSize}，用除法。`,
    equation: math`${total} ÷ ${groupSize} = ${total / groupSize}`,
  };
}
