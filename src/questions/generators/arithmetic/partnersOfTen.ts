import {
  applyColor,
  createChoiceAnswer,
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';

function explainComplement(count: number): Step {
  return {
    en: text`Put ${count} in a ten frame. It takes ${10 - count} more to fill it.`,
    zh: text`十格图里放${count}个，再放${10 - count}个就满了。`,
    equation: math`${count} + ${10 - count} = 10`,
    diagram: {
      type: 'tenGrid',
      groups: [{ count }, { count: 10 - count, color: 'coral' }],
    },
  };
}

function askEmptyCells(count: number): Problem {
  return {
    form: 'fillFrame',
    prompt: {
      en: text`How many more dots will make ${10}?`,
      zh: text`再添几个圆片就是${10}个？`,
    },
    diagram: { type: 'tenGrid', groups: [{ count }] },
    answer: createNumberAnswer(10 - count),
    hint: { en: 'Count the empty spaces.', zh: '数一数还有几个空格。' },
    steps: [explainComplement(count)],
    slips: { repeatedKnownPart: count, gaveTotalForPart: 10 },
  };
}

function askMissingComplement(count: number, random: Random): Problem {
  const known = applyColor(count, 'sky');
  return {
    ...askEmptyCells(count),
    form: 'missingPartner',
    prompt: { en: text`Make ${10}.`, zh: text`凑成${10}。` },
    display: random.pickOne([
      math`${known} + □ = 10`,
      math`□ + ${known} = 10`,
      math`10 = ${known} + □`,
    ]),
  };
}

function askFoldedFingers(count: number): Problem {
  return {
    ...askEmptyCells(count),
    form: 'foldedFingers',
    prompt: {
      en: text`Hold up ${10} fingers. Fold ${count} down. How many are still up?`,
      zh: text`伸出${10}根手指，弯下${count}根，还伸着几根？`,
    },
    diagram: undefined,
    hint: { en: 'Try it with your own hands.', zh: '用自己的小手试一试。' },
    steps: [
      {
        ...explainComplement(count),
        en: text`Draw a dot for each finger. With ${count} down and ${10 - count} up, that makes ${10}.`,
        zh: text`一个圆片表示一根手指。弯下${count}根，还伸着${10 - count}根，合起来是${10}根。`,
      },
    ],
  };
}

function askPairThatMakesTen(count: number, random: Random): Problem {
  const distractors = random.pickMany([7, 8, 9, 11, 12], 3).map(total => {
    const first = random.pickInteger(
      Math.max(1, total - 9),
      Math.min(9, total - 1),
    );
    return math`${first} + ${total - first}`;
  });
  return {
    form: 'pickPair',
    identity: `pickPair:${count}`,
    prompt: {
      en: text`Which two numbers make ${10}?`,
      zh: text`哪两个数能凑成${10}？`,
    },
    answer: createChoiceAnswer(math`${count} + ${10 - count}`, distractors),
    hint: {
      en: 'Show both numbers on your fingers. Which pair uses every finger?',
      zh: '用手指摆一摆，哪两个数正好用完所有手指？',
    },
    steps: [explainComplement(count)],
  };
}

export function generatePartnersOfTen(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askEmptyCells, askMissingComplement],
    [askFoldedFingers, askPairThatMakesTen],
  )(random.pickInteger(1, 9), random);
}
