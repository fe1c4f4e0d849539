import type { BalanceDiagram } from '../../../figures/diagrams/common/balance';
import type { PicturedNoun } from '../../../figures/diagrams/common/counters';
import type { PictureDiagram } from '../../../figures/diagrams/common/picture';
import {
  ANIMALS,
  createChoiceAnswer,
  defineNoun,
  joinSentences,
  OBJECTS,
  pickForLevel,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { pickColors } from '../../common/measures/measures';
import { askExtremePicture } from './comparePictures';

const FEATHER: PicturedNoun = {
  ...defineNoun('feather', '根', '羽毛'),
  icon: 'feather',
};
const BUS: PicturedNoun = {
  ...defineNoun('bus', '辆', '公共汽车', 'buses'),
  icon: 'bus-side',
};

/** Everything in a class is far heavier in real life than anything in the class before it. */
const WEIGHT_CLASSES: PicturedNoun[][] = [
  [OBJECTS.leaf, ANIMALS.butterfly, FEATHER],
  [OBJECTS.apple, OBJECTS.pear, OBJECTS.carrot],
  [ANIMALS.cat, ANIMALS.dog, ANIMALS.rabbit, ANIMALS.penguin],
  [ANIMALS.elephant, OBJECTS.car, BUS],
];

const BALANCE_HINT = {
  en: 'A balance is like a seesaw. The heavy side goes down.',
  zh: '天平就像跷跷板，重的一边会往下沉。',
};

function pickPictures(
  random: Random,
  classes: PicturedNoun[][],
): PictureDiagram[] {
  const colors = pickColors(random, classes.length);
  return classes.map((nouns, index) => ({
    type: 'picture',
    noun: random.pickOne(nouns),
    color: colors[index],
  }));
}

function askFromBalance(random: Random): Problem {
  const classIndexes = random.pickOne([
    [0, 1],
    [0, 2],
    [1, 2],
  ]);
  const [light, heavy] = pickPictures(
    random,
    classIndexes.map(index => WEIGHT_CLASSES[index]),
  );
  const [left, right] = random
    .shuffleItems([light, heavy])
    .map(({ noun, color }) => ({ noun, color }));
  const isHeavier = random.pickBoolean();
  const [correct, other] = isHeavier ? [heavy, light] : [light, heavy];
  const { one, zh } = correct.noun;
  const form = isHeavier ? 'heavier' : 'lighter';
  return {
    form,
    prompt: {
      en: `Look at the balance. Which is ${form}?`,
      zh: `看看天平，哪个更${isHeavier ? '重' : '轻'}？`,
    },
    diagram: {
      type: 'balance',
      left: [left],
      right: [right],
      lowerSide: left.noun === heavy.noun ? 'left' : 'right',
    },
    answer: createChoiceAnswer(correct, [other]),
    hint: BALANCE_HINT,
    steps: [
      isHeavier
        ? {
            en: `The side with the ${one} goes down, so the ${one} is heavier.`,
            zh: `${zh}这边沉下去了，所以${zh}更重。`,
          }
        : {
            en: `The side with the ${one} goes up, so the ${one} is lighter.`,
            zh: `${zh}这边翘起来了，所以${zh}更轻。`,
          },
    ],
    slips: { readBalanceBackward: other },
    identity: `${light.noun.one} ${heavy.noun.one}`,
  };
}

function askLevelBalance(random: Random): Problem {
  const noun = { ...defineNoun('gift', '个', '礼物'), icon: 'gift' } as const;
  const [left, right] = pickColors(random, 2).map(color => [{ noun, color }]);
  const level: BalanceDiagram = { type: 'balance', left, right };
  return {
    form: 'sameWeight',
    prompt: {
      en: 'Which two gifts weigh the same?',
      zh: '哪架天平上的两个礼物一样重？',
    },
    answer: createChoiceAnswer(level, [
      { ...level, lowerSide: 'left' },
      { ...level, lowerSide: 'right' },
    ]),
    hint: BALANCE_HINT,
    steps: [
      {
        en: 'When two things weigh the same, neither side goes down.',
        zh: '两边一样重时，天平是平的，哪边都不往下沉。',
      },
    ],
    identity: 'sameWeight',
    hidesNumberWords: true,
  };
}

function askRealWeight(random: Random): Problem {
  const pictures = pickPictures(random, WEIGHT_CLASSES);
  const [lightest, heaviest] = [pictures[0].noun, pictures[3].noun];
  const problem = askExtremePicture(random, {
    pictures,
    least: {
      form: 'lightestInLife',
      en: 'lightest one',
      zh: '最轻的',
    },
    greatest: {
      form: 'heaviestInLife',
      en: 'heaviest one',
      zh: '最重的',
    },
    hint: {
      en: 'Imagine picking each one up. How hard would it be?',
      zh: '想一想：把它们一个一个拿起来，费不费力？',
    },
    reasons: [
      {
        en: `You would hardly feel the ${lightest.one} on your hand. It is the lightest.`,
        zh: `${lightest.zh}落在手上几乎感觉不到，它最轻。`,
      },
      {
        en: `Even a grown-up cannot lift the ${heaviest.one}. It is the heaviest.`,
        zh: `${heaviest.zh}连大人也抬不动，它最重。`,
      },
    ],
  });
  return {
    ...problem,
    prompt: joinSentences([
      { en: 'Think how heavy they really are.', zh: '想一想它们实际有多重。' },
      problem.prompt,
    ]),
    identity: `${lightest.one} ${heaviest.one} ${problem.form}`,
    hidesNumberWords: false,
  };
}

export function generateHeavyAndLight(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromBalance],
    [askLevelBalance, askRealWeight],
  )(random);
}
