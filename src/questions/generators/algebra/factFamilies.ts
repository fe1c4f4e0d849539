import {
  COUNTABLE_NOUNS,
  createBoxesAnswer,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  joinAsList,
  math,
  pickForLevel,
  text,
  type ChalkColor,
  type Diagram,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';

interface Params {
  maxPart: number;
}

interface Family {
  first: number;
  second: number;
  whole: number;
}

const HINT = {
  en: 'A fact family uses the same three numbers: two parts and their whole.',
  zh: '这几道算式用的是同样的三个数：两个部分和一个总数。',
};

function createPicture(random: Random, { first, second }: Family): Diagram {
  const noun = random.pickOne(COUNTABLE_NOUNS);
  const createGroup = (count: number, color: ChalkColor) => ({
    noun,
    count,
    color,
    columnCount: Math.ceil(count / 2),
  });
  return {
    type: 'counters',
    groups: [createGroup(first, 'sky'), createGroup(second, 'coral')],
  };
}

function sortParts({
  first,
  second,
}: Family): [larger: number, smaller: number] {
  return [Math.max(first, second), Math.min(first, second)];
}

function listFacts({ first, second, whole }: Family): Expression[] {
  return [
    math`${first} + ${second} = ${whole}`,
    math`${second} + ${first} = ${whole}`,
    math`${whole} - ${first} = ${second}`,
    math`${whole} - ${second} = ${first}`,
  ];
}

function explainFamily(family: Family): Step[] {
  const { first, second, whole } = family;
  const facts = listFacts(family);
  return [
    {
      en: text`The parts ${first} and ${second} make the whole, ${whole}.`,
      zh: text`${first}和${second}这两部分合起来是${whole}。`,
      equation: facts.slice(0, 2),
    },
    {
      en: 'Take one part from the whole, and the other part is left.',
      zh: '从总数里去掉一部分，就剩下另一部分。',
      equation: facts.slice(2),
    },
  ];
}

function describeKnownFact(fact: Expression): Sentence {
  return {
    en: text`You know ${fact}. Use it to fill the box.`,
    zh: text`根据${fact}，填一填。`,
  };
}

function askRelatedSubtraction(random: Random, family: Family): Problem {
  const { first, second, whole } = family;
  const [removed, remaining] = random.shuffleItems([first, second]);
  return {
    form: 'relatedSubtraction',
    prompt: describeKnownFact(math`${first} + ${second} = ${whole}`),
    display: math`${whole} - ${removed} = □`,
    diagram: createPicture(random, family),
    answer: createNumberAnswer(remaining),
    hint: HINT,
    steps: explainFamily(family),
    slips: {
      usedNumberOutsideFamily: whole + removed,
      repeatedPartOfFactFamily: removed,
    },
  };
}

function askRelatedAddition(random: Random, family: Family): Problem {
  const { first, second, whole } = family;
  return {
    form: 'relatedAddition',
    prompt: describeKnownFact(math`${whole} - ${second} = ${first}`),
    display: math`${first} + □ = ${whole}`,
    diagram: createPicture(random, family),
    answer: createNumberAnswer(second),
    hint: HINT,
    steps: explainFamily(family),
    slips: {
      usedNumberOutsideFamily: whole + first,
      repeatedPartOfFactFamily: first,
    },
  };
}

function askWholeFact(random: Random, family: Family): Problem {
  const { first, second, whole } = family;
  const numbers = joinAsList(random.shuffleItems([first, second, whole]));
  const [larger, smaller] = sortParts(family);
  const isAddition = random.pickBoolean();
  const listTerms = (parts: number[]) =>
    isAddition ? [...parts, whole] : [whole, ...parts];
  return {
    form: isAddition ? 'writeAddition' : 'writeSubtraction',
    prompt: {
      en: text`Make ${isAddition ? 'an addition' : 'a subtraction'} fact with all three numbers: ${numbers.en}.`,
      zh: text`用${numbers.zh}这三个数写一道${isAddition ? '加' : '减'}法算式。`,
    },
    display: math`□ ${isAddition ? '+' : '-'} □ = □`,
    answer: createBoxesAnswer(listTerms([larger, smaller]), {
      alternatives: [listTerms([smaller, larger])],
      equivalents: 'reject',
    }),
    hint: {
      en: 'The biggest number is the whole. First decide where it goes.',
      zh: '最大的数是总数，先想一想它应该放在哪里。',
    },
    steps: explainFamily(family),
  };
}

function askUnrelatedFact(random: Random, family: Family): Problem {
  const { first, second, whole } = family;
  const numbers = joinAsList([first, second, whole]);
  const [larger, smaller] = sortParts(family);
  const difference = larger - smaller;
  const [unrelatedNumber, unrelatedFact] =
    difference !== smaller && (whole + smaller > 20 || random.pickBoolean())
      ? [difference, math`${larger} - ${smaller} = ${difference}`]
      : [whole + smaller, math`${whole} + ${smaller} = ${whole + smaller}`];
  return {
    form: 'notInFamily',
    prompt: {
      en: text`Which fact is not in the family of ${numbers.en}?`,
      zh: text`哪道算式不是用${numbers.zh}这三个数写成的？`,
    },
    answer: createChoiceAnswer(
      unrelatedFact,
      random.shuffleItems(listFacts(family)),
    ),
    hint: {
      en: 'Read the three numbers in each fact. Look for a new number.',
      zh: '看一看每道算式里的三个数，哪一道里有别的数？',
    },
    steps: [
      ...explainFamily(family),
      {
        en: text`This fact uses ${unrelatedNumber}, which is not in the family.`,
        zh: text`这道算式里的${unrelatedNumber}不在这三个数中。`,
        equation: unrelatedFact,
      },
    ],
  };
}

export function generateFactFamilies(
  random: Random,
  { maxPart }: Params,
  { level }: GeneratorContext,
): Problem {
  const [first, second] = random.pickMany(createRange(1, maxPart), 2);
  const askForm = pickForLevel(
    random,
    level,
    [askRelatedSubtraction, askRelatedAddition],
    [askWholeFact, askUnrelatedFact],
  );
  return {
    ...askForm(random, { first, second, whole: first + second }),
    identity: `${first},${second}`,
  };
}
