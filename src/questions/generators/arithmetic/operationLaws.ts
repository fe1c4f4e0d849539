import {
  BOX,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  math,
  text,
  toRational,
  type Bilingual,
  type Expression,
  type Problem,
  type Random,
  type Value,
} from '../../authoring';
import {
  pickShortcut,
  type Shortcut,
  type ShortcutKind,
} from './methods/shortcuts';

interface Params {
  shortcutKinds: ShortcutKind[];
}

interface Law {
  name: Bilingual;
  statement: Bilingual;
  createSides: (
    a: Value,
    b: Value,
    c: Value,
  ) => [left: Expression, right: Expression];
}

const LAWS: Law[] = [
  {
    name: { en: 'Commutative property of addition', zh: '加法交换律' },
    statement: {
      en: 'Swapping two addends does not change the sum.',
      zh: '交换两个加数的位置，和不变。',
    },
    createSides: (a, b) => [math`${a} + ${b}`, math`${b} + ${a}`],
  },
  {
    name: { en: 'Associative property of addition', zh: '加法结合律' },
    statement: {
      en: 'Grouping the addends differently does not change the sum.',
      zh: '三个数相加，先加前两个数，或者先加后两个数，和不变。',
    },
    createSides: (a, b, c) => [
      math`(${a} + ${b}) + ${c}`,
      math`${a} + (${b} + ${c})`,
    ],
  },
  {
    name: { en: 'Commutative property of multiplication', zh: '乘法交换律' },
    statement: {
      en: 'Swapping two factors does not change the product.',
      zh: '交换两个因数的位置，积不变。',
    },
    createSides: (a, b) => [math`${a} × ${b}`, math`${b} × ${a}`],
  },
  {
    name: { en: 'Associative property of multiplication', zh: '乘法结合律' },
    statement: {
      en: 'Grouping the factors differently does not change the product.',
      zh: '三个数相乘，先乘前两个数，或者先乘后两个数，积不变。',
    },
    createSides: (a, b, c) => [
      math`(${a} × ${b}) × ${c}`,
      math`${a} × (${b} × ${c})`,
    ],
  },
  {
    name: { en: 'Distributive property', zh: '乘法分配律' },
    statement: {
      en: 'To multiply a sum, you can multiply each addend and then add.',
      zh: '两个数的和与一个数相乘，可以先把它们分别与这个数相乘，再相加。',
    },
    createSides: (a, b, c) => [
      math`(${a} + ${b}) × ${c}`,
      math`${a} × ${c} + ${b} × ${c}`,
    ],
  },
];

function pickLawOperands(random: Random): [number, number, number] {
  const [first, second] = random.pickMany(createRange(11, 49), 2);
  return [first, second, random.pickInteger(3, 9)];
}

function askShortcut({
  expression,
  hint,
  reason,
  rewritten,
  simplified,
  slips,
}: Shortcut): Problem {
  const result = toRational(expression);
  return {
    form: 'shortcut',
    prompt: { en: 'Use a shortcut.', zh: '用简便方法计算。' },
    display: math`${expression} = □`,
    answer: createNumberAnswer(result),
    hint,
    steps: [
      { ...reason, equation: rewritten },
      {
        en: 'Now it can be done in your head.',
        zh: '这样就可以口算了。',
        equation: math`${simplified} = ${result}`,
      },
    ],
    slips,
  };
}

function askLawName(random: Random): Problem {
  const [law, ...otherLaws] = random.shuffleItems(LAWS);
  const [left, right] = law.createSides(...pickLawOperands(random));
  return {
    form: 'nameLaw',
    identity: law.name.en,
    prompt: {
      en: 'Which property does this show?',
      zh: '下面的等式运用了什么运算定律？',
    },
    display: math`${left} = ${right}`,
    answer: createChoiceAnswer(
      law.name,
      otherLaws.map(({ name }) => name),
    ),
    hint: {
      en: 'Compare the sides. Did the order change, did the grouping change, or was each addend multiplied?',
      zh: '比一比等号两边：是数的位置变了，运算顺序变了，还是分别去乘了？',
    },
    steps: [
      law.statement,
      {
        en: `That is the ${law.name.en.toLowerCase()}.`,
        zh: `这是${law.name.zh}。`,
      },
    ],
  };
}

function askLawCompletion(random: Random): Problem {
  const law = random.pickOne(LAWS);
  const [first, hidden, third] = pickLawOperands(random);
  const [left, right] = law.createSides(first, hidden, third);
  const [, rightWithBox] = law.createSides(first, BOX, third);
  return {
    form: 'completeLaw',
    prompt: {
      en: 'Fill in the box without working out either side.',
      zh: '根据运算定律填空。',
    },
    display: math`${left} = ${rightWithBox}`,
    answer: createNumberAnswer(hidden),
    hint: {
      en: 'Both sides use the same numbers. Match them up.',
      zh: '等号两边用到的数相同，一个一个对着看。',
    },
    steps: [
      law.statement,
      {
        en: text`Both sides use the same numbers, so the right side needs ${hidden}.`,
        zh: text`根据${law.name.zh}，方框里填${hidden}。`,
        equation: right,
      },
    ],
    slips: { gaveTotalForPart: toRational(left) },
  };
}

export function generateOperationLaws(
  random: Random,
  { shortcutKinds }: Params,
): Problem {
  const askAnyShortcut = () => askShortcut(pickShortcut(random, shortcutKinds));
  return random.pickOne([
    askAnyShortcut,
    askAnyShortcut,
    askAnyShortcut,
    askAnyShortcut,
    () => askLawName(random),
    () => askLawCompletion(random),
  ])();
}
