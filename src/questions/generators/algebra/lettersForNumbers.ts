import { substituteVariables } from '../../../math/substituteVariables';
import {
  createChoiceAnswer,
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  toDecimal,
  type Currency,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { askStoryExpression, explainStory } from './expressionStories';
import { pickLetterStory } from './letterStories';

function askExpression(random: Random, currency: Currency): Problem {
  return askStoryExpression(pickLetterStory(random, currency));
}

function askStoryValue(random: Random, currency: Currency): Problem {
  const story = pickLetterStory(random, currency);
  const x = random.pickInteger(6, 12);
  const calculation = substituteVariables(story.expression, { x });
  const value = toDecimal(calculation);
  return {
    form: `${story.form}Value`,
    prompt: {
      en: text`${story.situation.en} When ${math`x = ${x}`}, ${story.question.en}`,
      zh: text`${story.situation.zh}当${math`x = ${x}`}时，${story.question.zh}`,
    },
    answer: createNumberAnswer(value, { unit: story.unit, form: 'decimal' }),
    hint: {
      en: 'Write an expression with the letter first. Then put the number in its place.',
      zh: '先写出含有字母的式子，再把字母换成数来计算。',
    },
    steps: [
      ...explainStory(story),
      {
        en: text`Put ${x} in place of ${math`x`}.`,
        zh: text`把${math`x = ${x}`}代入式子。`,
        equation: math`${calculation} = ${value}`,
      },
    ],
  };
}

function askShorthand(random: Random): Problem {
  const letter = math`${random.pickOne(['a', 'b', 'm', 'n'])}`;
  const coefficient = random.pickInteger(3, 9);
  const isSquare = random.pickBoolean();
  const repeated = math`${letter} ${isSquare ? '×' : '+'} ${letter}`;
  const forms = [math`${letter}^2`, math`2${letter}`];
  const [short, confused] = isSquare ? forms : forms.reverse();
  const result = math`${short} + ${coefficient}y`;
  return {
    form: 'shorthand',
    prompt: {
      en: 'Which is a shorter way to write this?',
      zh: '这个式子可以简写成什么？',
    },
    display: math`${repeated} + y × ${coefficient}`,
    answer: createChoiceAnswer(
      result,
      [short, confused].map(term => math`${term} + y + ${coefficient}`),
    ),
    hint: {
      en: 'Only a multiplication sign can be left out. Is the first letter added to itself, or multiplied by itself?',
      zh: '只有乘号可以省略。看清两个相同的字母是相加还是相乘。',
    },
    steps: [
      {
        en: isSquare
          ? 'A letter times itself is that letter squared.'
          : 'A letter plus itself is twice that letter.',
        zh: isSquare
          ? '两个相同的字母相乘，写成它的平方。'
          : '两个相同的字母相加，就是它的两倍。',
        equation: math`${repeated} = ${short}`,
      },
      {
        en: 'Leave out the multiplication sign, and write the number before the letter.',
        zh: '数与字母相乘，省略乘号，把数写在字母前面。',
        equation: math`${short} + y × ${coefficient} = ${result}`,
      },
    ],
    slips: {
      confusedLetterSquareAndDouble: math`${confused} + ${coefficient}y`,
    },
  };
}

export function generateLettersForNumbers(
  random: Random,
  _params: unknown,
  { level, currency }: GeneratorContext,
): Problem {
  return random.pickBoolean(0.2)
    ? askShorthand(random)
    : pickForLevel(
        random,
        level,
        [askExpression],
        [askStoryValue],
      )(random, currency);
}
