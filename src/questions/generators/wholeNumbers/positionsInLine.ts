import type { LineUpDiagram } from '../../../figures/diagrams/wholeNumbers/lineUp';
import {
  ANIMALS,
  createChoiceAnswer,
  defineNoun,
  text,
  toOrdinal,
  toQuantity,
  type CountableNoun,
  type Diagram,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { pickNearbyCounts } from '../../common/countOptions';
import { COUNTER_COLORS } from './counting';

interface Params {
  minLength: number;
  maxLength: number;
  flagSides: LineUpDiagram['flagSide'][];
}

/** These glyphs face the viewer, so that only the flag tells where the line starts. */
const LINE_ANIMALS: CountableNoun[] = [
  ANIMALS.cat,
  ANIMALS.penguin,
  ANIMALS.butterfly,
  { ...defineNoun('panda', '只', '熊猫'), icon: 'panda' },
  { ...defineNoun('pig', '只', '小猪'), icon: 'pig' },
  { ...defineNoun('cow', '头', '奶牛'), icon: 'cow' },
  { ...defineNoun('owl', '只', '猫头鹰'), icon: 'owl' },
];
const ANIMAL = defineNoun('animal', '只', '小动物');
const COUNTING_HINT = {
  en: 'Start next to the flag and count: first, second, and so on.',
  zh: '从小旗旁边开始，第一、第二，这样数下去。',
};
const NAMED_POSITIONS = {
  first: {
    name: { en: 'first', zh: '最前面' },
    clue: { en: 'is closest to the flag', zh: '离小旗最近' },
    ratio: 0,
  },
  middle: {
    name: { en: 'right in the middle', zh: '正中间' },
    clue: {
      en: 'has just as many animals in front as behind',
      zh: '前面和后面的小动物同样多',
    },
    ratio: 0.5,
  },
  last: {
    name: { en: 'last', zh: '最后面' },
    clue: { en: 'is farthest from the flag', zh: '离小旗最远' },
    ratio: 1,
  },
};

function pickLine(
  random: Random,
  length: number,
  { flagSides }: Params,
): LineUpDiagram {
  const colors = random.shuffleItems(COUNTER_COLORS);
  return {
    type: 'lineUp',
    members: random
      .pickMany(LINE_ANIMALS, length)
      .map((noun, index) => ({ noun, color: colors[index % colors.length] })),
    flagSide: random.pickOne(flagSides),
  };
}

function pickMemberOptions(
  random: Random,
  { members }: LineUpDiagram,
  index: number,
): Pick<Problem, 'answer' | 'slips'> {
  const pictures = members.map<Diagram>(member => ({
    type: 'picture',
    ...member,
  }));
  return {
    answer: createChoiceAnswer(pictures[index], random.shuffleItems(pictures)),
    slips: { countedFromWrongEndOfLine: pictures[members.length - 1 - index] },
  };
}

export function generateFirstMiddleLast(
  random: Random,
  params: Params,
): Problem {
  const [form, { name, clue, ratio }] = random.pickOne(
    Object.entries(NAMED_POSITIONS),
  );
  const length = random.pickWhere(
    () => random.pickInteger(params.minLength, params.maxLength),
    candidate => Number.isInteger((candidate - 1) * ratio),
  );
  const line = pickLine(random, length, params);
  const index = (length - 1) * ratio;
  const { noun } = line.members[index];
  return {
    form,
    prompt: {
      en: `The line starts at the flag. Who is ${name.en}?`,
      zh: `小动物在小旗后面排队，谁排在${name.zh}？`,
    },
    diagram: line,
    ...pickMemberOptions(random, line, index),
    hint: { en: `Find the one who ${clue.en}.`, zh: `找一找，谁${clue.zh}？` },
    steps: [
      {
        en: `The ${noun.one} ${clue.en}, so it is ${name.en}.`,
        zh: `${noun.zh}${clue.zh}，所以它排在${name.zh}。`,
      },
    ],
  };
}

function explainPosition(line: LineUpDiagram, position: number): Step[] {
  const { noun } = line.members[position - 1];
  return [
    {
      en: 'Count from the flag.',
      zh: '从小旗这边数起。',
      diagram: { ...line, showsOrdinals: true },
    },
    {
      en: text`The ${noun.one} is ${toOrdinal(position)}.`,
      zh: text`${noun.zh}排${toOrdinal(position)}。`,
    },
  ];
}

function askMember(
  random: Random,
  line: LineUpDiagram,
  position: number,
): Problem {
  return {
    form: 'findAtPosition',
    prompt: {
      en: text`The line starts at the flag. Who is ${toOrdinal(position)}?`,
      zh: text`小动物在小旗后面排队，谁排${toOrdinal(position)}？`,
    },
    diagram: line,
    ...pickMemberOptions(random, line, position - 1),
    hint: COUNTING_HINT,
    steps: explainPosition(line, position),
  };
}

function askPosition(
  random: Random,
  line: LineUpDiagram,
  position: number,
): Problem {
  const { length } = line.members;
  const { noun } = line.members[position - 1];
  return {
    form: 'namePosition',
    prompt: {
      en: `The line starts at the flag. In which place is the ${noun.one}?`,
      zh: `小动物在小旗后面排队，${noun.zh}排第几？`,
    },
    diagram: line,
    answer: createChoiceAnswer(
      toOrdinal(position),
      pickNearbyCounts(random, position, length).map(toOrdinal),
    ),
    hint: COUNTING_HINT,
    steps: explainPosition(line, position),
    slips: { countedFromWrongEndOfLine: toOrdinal(length + 1 - position) },
  };
}

function askCountAhead(
  random: Random,
  line: LineUpDiagram,
  position: number,
): Problem {
  const { length } = line.members;
  const { noun } = line.members[position - 1];
  const aheadCount = position - 1;
  return {
    form: 'countAhead',
    prompt: {
      en: `The line starts at the flag. How many animals are ahead of the ${noun.one}?`,
      zh: `小动物在小旗后面排队，${noun.zh}前面有几只小动物？`,
    },
    diagram: line,
    answer: createChoiceAnswer(
      aheadCount,
      pickNearbyCounts(random, aheadCount, length),
    ),
    hint: {
      en: `Count only the animals between the flag and the ${noun.one}.`,
      zh: `只数小旗和${noun.zh}之间的小动物。`,
    },
    steps: [
      ...explainPosition(line, position),
      {
        en: text`Leave out the ${noun.one}. It has ${toQuantity(aheadCount, ANIMAL)} ahead of it.`,
        zh: text`不算它自己，前面有${toQuantity(aheadCount, ANIMAL)}。`,
      },
    ],
    slips: {
      confusedPositionWithCount: position,
      countedFromWrongEndOfLine: length - position,
    },
  };
}

export function generateOrdinalNumbers(
  random: Random,
  params: Params,
): Problem {
  const length = random.pickInteger(params.minLength, params.maxLength);
  const ask = random.pickOne([
    askMember,
    askMember,
    askPosition,
    askPosition,
    askCountAhead,
  ]);
  return ask(
    random,
    pickLine(random, length, params),
    random.pickInteger(2, length),
  );
}
