import type { CollectionItem } from '../../../figures/diagrams/statistics/collection';
import {
  addArticle,
  ANIMALS,
  COUNTABLE_NOUNS,
  createChoiceAnswer,
  OBJECTS,
  pickForLevel,
  type ChalkColor,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { keepRepeatedDistractors } from '../../choices';
import {
  CATEGORIES,
  ITEM_COLORS,
  SIZE_NAMES_ZH,
  SIZED_NOUNS,
  SYMBOLS,
} from './sortingProps';

interface Puzzle {
  form: string;
  odd: CollectionItem;
  others: CollectionItem[];
  hint: Sentence;
  reason: Sentence;
}

const UPRIGHT_NOUNS = [
  ANIMALS.duck,
  ANIMALS.dog,
  ANIMALS.rabbit,
  ANIMALS.elephant,
  OBJECTS.car,
  OBJECTS.boat,
  OBJECTS.umbrella,
  OBJECTS.flower,
];

function repeatItem(item: CollectionItem): CollectionItem[] {
  return [item, item, item];
}

function pickKindPuzzle(random: Random, color: ChalkColor): Puzzle {
  const [oddNoun, noun] = random.pickMany(
    random.pickOne([SYMBOLS, COUNTABLE_NOUNS]),
    2,
  );
  return {
    form: 'differentKind',
    odd: { noun: oddNoun, color },
    others: repeatItem({ noun, color }),
    hint: { en: 'Say the name of each picture.', zh: '说一说每幅图上是什么。' },
    reason: {
      en: `Three are ${noun.other}. Only one is ${addArticle(oddNoun.one)}.`,
      zh: `其他的都是${noun.zh}，只有${oddNoun.zh}不一样。`,
    },
  };
}

function pickSizePuzzle(random: Random, color: ChalkColor): Puzzle {
  const noun = random.pickOne(SIZED_NOUNS);
  const [oddSize, size] = random.shuffleItems(['big', 'small'] as const);
  return {
    form: 'differentSize',
    odd: { noun, color, size: oddSize },
    others: repeatItem({ noun, color, size }),
    hint: { en: 'Look at how big each one is.', zh: '比一比它们的大小。' },
    reason: {
      en: `Three are ${size}. Only one is ${oddSize}.`,
      zh: `其他的都${SIZE_NAMES_ZH[size]}，只有一个${SIZE_NAMES_ZH[oddSize]}。`,
    },
  };
}

function pickDirectionPuzzle(random: Random, color: ChalkColor): Puzzle {
  const noun = random.pickOne(UPRIGHT_NOUNS);
  return {
    form: 'differentDirection',
    odd: { noun, color, isUpsideDown: true },
    others: repeatItem({ noun, color }),
    hint: { en: 'Look at the top of each picture.', zh: '看一看它们的方向。' },
    reason: {
      en: 'Three are right side up. Only one is upside down.',
      zh: '其他的都是正着的，只有一个倒过来了。',
    },
  };
}

function pickCategoryPuzzle(random: Random, color: ChalkColor): Puzzle {
  const [oddCategory, { name, members }] = random.pickMany(CATEGORIES, 2);
  const oddNoun = random.pickOne(oddCategory.members);
  return {
    form: 'differentCategory',
    odd: { noun: oddNoun, color },
    others: random.pickMany(members, 3).map(noun => ({ noun, color })),
    hint: {
      en: 'Is each one an animal, a fruit, or something to ride in?',
      zh: '想一想：哪些是动物，哪些是水果，哪些是交通工具？',
    },
    reason: {
      en: `Three are ${name.en}. The ${oddNoun.one} is not.`,
      zh: `其他的都是${name.zh}，${oddNoun.zh}不是。`,
    },
  };
}

function toPicture(item: CollectionItem): Diagram {
  return { type: 'collection', items: [item] };
}

export function generateOddOneOut(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  const pickPuzzle = pickForLevel(
    random,
    level,
    [pickKindPuzzle, pickSizePuzzle],
    [pickDirectionPuzzle, pickCategoryPuzzle],
  );
  const { form, odd, others, hint, reason } = pickPuzzle(
    random,
    random.pickOne(ITEM_COLORS),
  );
  return {
    form,
    prompt:
      form === 'differentCategory'
        ? {
            en: 'Tap the one that does not belong with the others.',
            zh: '哪个和其他的不是一类？点一点。',
          }
        : {
            en: 'Tap the one that is different.',
            zh: '哪个和其他的不一样？点一点。',
          },
    answer: keepRepeatedDistractors(
      createChoiceAnswer(toPicture(odd), others.map(toPicture)),
    ),
    hint,
    steps: [
      { ...reason, diagram: { type: 'collection', items: [...others, odd] } },
    ],
    slips: { choseOneThatBelongs: toPicture(others[0]) },
    identity: `${form}:${odd.noun.one}:${others[0].noun.one}`,
  };
}
