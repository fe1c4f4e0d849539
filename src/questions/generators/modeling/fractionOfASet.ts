import {
  createNumberAnswer,
  createRange,
  exact,
  joinSentences,
  math,
  omitChineseNoun,
  text,
  toQuantity,
  type CountableNoun,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
} from '../../authoring';
import {
  pickFractionUpTo,
  type DenominatorParams,
} from '../../common/fractions/pickFractions';
import { SET_STORIES, type SetStory } from './fractionOfSetStories';

interface Params extends DenominatorParams {
  maxGroupSize: number;
}

const MAX_ROW_LENGTH = 10;

function createGroups(
  noun: CountableNoun,
  groupCount: number,
  groupSize: number,
  markedCount = 0,
): Diagram {
  return {
    type: 'counters',
    groups: createRange(1, groupCount).map(position => ({
      noun,
      count: groupSize,
      columnCount:
        groupSize > 3 || groupCount < 3 ? Math.ceil(groupSize / 2) : 1,
      hasFrame: true,
      color: position <= markedCount ? 'coral' : 'sky',
    })),
  };
}

function askCount(
  { noun, describeStory, partQuestion, remainderQuestion }: SetStory,
  share: Rational,
  groupSize: number,
  isRemainder: boolean,
): Problem {
  const { numerator, denominator } = share;
  const total = denominator * groupSize;
  const part = numerator * groupSize;
  const count = isRemainder ? total - part : part;
  const subtraction = {
    en: 'Subtract that part to find the rest.',
    zh: '从总数里去掉这一部分，就是剩下的。',
    equation: math`${total} - ${part} = ${count}`,
  };
  return {
    form: isRemainder ? 'findRest' : 'findPart',
    prompt: joinSentences([
      describeStory(toQuantity(total, noun), share),
      isRemainder ? remainderQuestion : partQuestion,
    ]),
    diagram: {
      type: 'counters',
      groups: [
        {
          noun,
          count: total,
          columnCount: Math.ceil(total / Math.ceil(total / MAX_ROW_LENGTH)),
        },
      ],
    },
    answer: createNumberAnswer(count, {
      unit: omitChineseNoun(noun),
      form: 'integer',
    }),
    hint: isRemainder
      ? {
          en: 'Make as many equal groups as the bottom number says. The question asks about the groups that the fraction leaves out.',
          zh: '分母是几，就平均分成几份。注意题目问的是剩下的那几份。',
        }
      : {
          en: 'The bottom number tells how many equal groups to make. The top number tells how many groups to take.',
          zh: '分母是几，就平均分成几份；分子是几，就取其中的几份。',
        },
    steps: [
      {
        en: text`Split the ${noun.other} into ${denominator} equal groups.`,
        zh: text`把${toQuantity(total, noun)}平均分成${denominator}份，先求每份是多少。`,
        equation: math`${total} ÷ ${denominator} = ${groupSize}`,
        diagram: createGroups(noun, denominator, groupSize, numerator),
      },
      {
        en: text`${share} means ${numerator} of those groups.`,
        zh: text`${share}表示其中的${numerator}份。`,
        equation: math`${groupSize} × ${numerator} = ${part}`,
      },
      ...(isRemainder ? [subtraction] : []),
    ],
    slips: { gaveTheOtherPart: total - count, stoppedAtOneShare: groupSize },
    identity: [isRemainder, numerator, denominator, total].join(),
  };
}

function askShare(
  noun: CountableNoun,
  share: Rational,
  groupSize: number,
): Problem {
  const { numerator, denominator } = share;
  const part = toQuantity(numerator * groupSize, noun);
  return {
    form: 'findFraction',
    prompt: {
      en: text`The ${noun.other} are in equal groups. What fraction of them is ${part}?`,
      zh: text`把这些${noun.zh}像下面这样平均分，${part}是总数的几分之几？`,
    },
    diagram: createGroups(noun, denominator, groupSize),
    answer: createNumberAnswer(share),
    hint: {
      en: 'How many groups are there in all? How many groups make this amount?',
      zh: '一共平均分成了几份？题目说的数量占其中的几份？',
    },
    steps: [
      {
        en: text`Each group has ${groupSize}. Find how many groups make ${part}.`,
        zh: text`每份有${toQuantity(groupSize, omitChineseNoun(noun))}，先求${part}是几份。`,
        equation: math`${numerator * groupSize} ÷ ${groupSize} = ${numerator}`,
      },
      {
        en: text`That is ${numerator} of the ${denominator} equal groups, or ${share}.`,
        zh: text`${denominator}份中的${numerator}份，就是总数的${share}。`,
      },
    ],
    slips: {
      gaveTheOtherPart: exact`1 - ${share}`,
      gavePartCountOnly: numerator,
    },
    identity: [numerator, denominator, groupSize].join(),
  };
}

export function generateFractionOfASet(
  random: Random,
  { maxDenominator, maxGroupSize }: Params,
  { level }: GeneratorContext,
): Problem {
  const story = random.pickOne(SET_STORIES);
  const share = pickFractionUpTo(random, maxDenominator);
  const groupSize = random.pickInteger(2, maxGroupSize);
  return random.pickBoolean(0.2)
    ? askShare(story.noun, share, groupSize)
    : askCount(
        story,
        share,
        groupSize,
        level === 'full' && random.pickBoolean(0.4),
      );
}
