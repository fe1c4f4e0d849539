import {
  createNumberAnswer,
  createRange,
  joinSentences,
  math,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Unit,
} from '../../authoring';
import {
  createKnownAmount,
  createPartWholeModel,
  createUnknownAmount,
} from './barModels';
import { CHILD, defineCountUnit, pickParts } from './story';

interface Params {
  maxTotal: number;
}

interface Situation {
  unit: Unit;
  describeIrrelevantFact: (count: number) => Sentence;
  describeParts: (first: number, second: number) => Sentence;
  describeWhole: (whole: number, part: number) => Sentence;
}

const SITUATIONS: Situation[] = [
  {
    unit: CHILD,
    describeIrrelevantFact: count => ({
      en: text`${count} teachers lead a class trip.`,
      zh: text`${count}位老师带小朋友去春游。`,
    }),
    describeParts: (first, second) => ({
      en: text`${first} children wear hats and ${second} do not. How many children are there?`,
      zh: text`戴帽子的小朋友有${first}人，没戴的有${second}人。一共有多少人？`,
    }),
    describeWhole: (whole, part) => ({
      en: text`Of ${whole} children, ${part} wear hats. How many do not?`,
      zh: text`一共有${whole}个小朋友，其中${part}人戴着帽子。没戴帽子的有几人？`,
    }),
  },
  {
    unit: defineCountUnit('fish', '条', 'fish'),
    describeIrrelevantFact: count => ({
      en: text`I have had pet fish for ${count} months.`,
      zh: text`我养金鱼已经${count}个月了。`,
    }),
    describeParts: (first, second) => ({
      en: text`A tank has ${first} red fish and ${second} black fish. How many fish is that in all?`,
      zh: text`鱼缸里有${first}条红金鱼和${second}条黑金鱼。一共有多少条金鱼？`,
    }),
    describeWhole: (whole, part) => ({
      en: text`A tank has ${whole} fish. ${part} are red and the rest are black. How many are black?`,
      zh: text`鱼缸里有${whole}条金鱼，${part}条是红的，其余是黑的。黑金鱼有几条？`,
    }),
  },
  {
    unit: defineCountUnit('page', '页'),
    describeIrrelevantFact: count => ({
      en: text`I went to the library ${count} days ago.`,
      zh: text`我${count}天前去了图书馆。`,
    }),
    describeParts: (first, second) => ({
      en: text`I have read ${first} pages of my book and have ${second} to go. How many pages does it have?`,
      zh: text`一本书，我已经看了${first}页，还有${second}页没看。这本书有多少页？`,
    }),
    describeWhole: (whole, part) => ({
      en: text`My book has ${whole} pages. I have read ${part}. How many are left to read?`,
      zh: text`一本书有${whole}页，我已经看了${part}页。还有几页没看？`,
    }),
  },
  {
    unit: defineCountUnit('chick', '只'),
    describeIrrelevantFact: count => ({
      en: text`There are ${count} ducks in the yard.`,
      zh: text`院子里有${count}只鸭子。`,
    }),
    describeParts: (first, second) => ({
      en: text`${first} chicks are in the coop and ${second} are outside. How many chicks are there?`,
      zh: text`鸡窝里有${first}只小鸡，外面有${second}只。一共有多少只小鸡？`,
    }),
    describeWhole: (whole, part) => ({
      en: text`A hen has ${whole} chicks. ${part} are outside the coop. How many are inside?`,
      zh: text`鸡妈妈有${whole}只小鸡，${part}只在鸡窝外面。鸡窝里面有几只？`,
    }),
  },
  {
    unit: defineCountUnit('dumpling', '个'),
    describeIrrelevantFact: count => ({
      en: text`We have ${count} plates on the table.`,
      zh: text`桌上摆着${count}个盘子。`,
    }),
    describeParts: (first, second) => ({
      en: text`Mom made ${first} dumplings and I made ${second}. How many did we make together?`,
      zh: text`妈妈包了${first}个饺子，我包了${second}个。我们一共包了多少个？`,
    }),
    describeWhole: (whole, part) => ({
      en: text`Mom and I made ${whole} dumplings. Mom made ${part}. How many did I make?`,
      zh: text`我和妈妈一共包了${whole}个饺子，妈妈包了${part}个。我包了几个？`,
    }),
  },
  {
    unit: defineCountUnit('seat', '个'),
    describeIrrelevantFact: count => ({
      en: text`A ride at the fair lasts ${count} minutes.`,
      zh: text`小火车开一圈要${count}分钟。`,
    }),
    describeParts: (first, second) => ({
      en: text`On a ride, ${first} seats are taken and ${second} are empty. How many seats are there?`,
      zh: text`小火车上有${first}个座位坐了人，${second}个空着。一共有多少个座位？`,
    }),
    describeWhole: (whole, part) => ({
      en: text`The ride has ${whole} seats, and ${part} are taken. How many are empty?`,
      zh: text`小火车上有${whole}个座位，${part}个坐了人。空着的有几个？`,
    }),
  },
];

function askWhole(
  { unit, describeParts }: Situation,
  first: number,
  second: number,
): Problem {
  return {
    form: 'whole',
    prompt: describeParts(first, second),
    diagram: createPartWholeModel(
      [createKnownAmount(first), createKnownAmount(second)],
      math`?`,
    ),
    answer: createNumberAnswer(first + second, { unit }),
    hint: {
      en: 'You know both parts. The question asks for the whole.',
      zh: '知道了两个部分，要求的是总数。',
    },
    steps: [
      {
        en: 'Add the parts to get the whole.',
        zh: '把两部分合起来，用加法。',
        equation: math`${first} + ${second} = ${first + second}`,
      },
    ],
    slips: { choseOppositeStoryOperation: Math.abs(first - second) },
  };
}

function askPart(
  { unit, describeWhole }: Situation,
  known: number,
  missing: number,
): Problem {
  const whole = known + missing;
  return {
    form: 'part',
    prompt: describeWhole(whole, known),
    diagram: createPartWholeModel(
      [createKnownAmount(known), createUnknownAmount(missing)],
      whole,
    ),
    answer: createNumberAnswer(missing, { unit }),
    hint: {
      en: 'You know the whole and one part. The question asks for the other part.',
      zh: '知道了总数和其中一部分，要求的是另一部分。',
    },
    steps: [
      {
        en: 'Take the part you know away from the whole.',
        zh: '从总数里去掉知道的一部分，用减法。',
        equation: math`${whole} - ${known} = ${missing}`,
      },
      {
        en: 'Check that the parts make the whole.',
        zh: '检查：两部分合起来正好是总数。',
        equation: math`${known} + ${missing} = ${whole}`,
      },
    ],
    slips: {
      choseOppositeStoryOperation: whole + known,
      repeatedStoryNumber: known,
    },
  };
}

function askPartWithIrrelevantFact(
  random: Random,
  situation: Situation,
  known: number,
  missing: number,
): Problem {
  const whole = known + missing;
  const irrelevant = random.pickOne(
    createRange(2, 6).filter(count => count !== known && count !== missing),
  );
  const problem = askPart(situation, known, missing);
  return {
    ...problem,
    form: 'partWithIrrelevantFact',
    prompt: joinSentences([
      situation.describeIrrelevantFact(irrelevant),
      problem.prompt,
    ]),
    hint: {
      en: 'One number is not needed. Find the whole and the part you know.',
      zh: '有一个条件是多余的。先找出总数和知道的那一部分。',
    },
    steps: [
      {
        en: text`The ${irrelevant} in the first sentence does not help to answer the question.`,
        zh: text`第一句话里的${irrelevant}和问题无关，是多余的条件。`,
      },
      ...problem.steps,
    ],
    slips: { ...problem.slips, usedIrrelevantNumber: whole - irrelevant },
  };
}

export function generatePartWholeStories(
  random: Random,
  { maxTotal }: Params,
  { level }: GeneratorContext,
): Problem {
  const situation = random.pickOne(SITUATIONS);
  const [first, second] = pickParts(random, maxTotal);
  const problem =
    level === 'full' && random.pickBoolean(0.25)
      ? askPartWithIrrelevantFact(random, situation, first, second)
      : random.pickOne([askWhole, askPart])(situation, first, second);
  return { ...problem, identity: `${problem.form}:${first}:${second}` };
}
