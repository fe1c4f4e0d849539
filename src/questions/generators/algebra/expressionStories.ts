import {
  createChoiceAnswer,
  text,
  type Expression,
  type Problem,
  type Sentence,
  type Step,
} from '../../authoring';

/** A situation and the expression, in one variable, that models it. */
export interface Story {
  form: string;
  situation: Sentence;
  /** A noun phrase for the modeled quantity, with its unit. */
  quantity: Sentence;
  expression: Expression;
  distractors: Expression[];
  slips: Problem['slips'];
  /** The first step finds a part or states the relationship; the second gives `expression`. */
  reasoning: [Step, Sentence];
}

const STORY_HINT = {
  en: 'Pretend the letter is a number you know. What calculation would you do?',
  zh: '把字母当成一个具体的数，想一想应该怎样列式。',
};

export function explainStory({
  reasoning: [opening, conclusion],
  expression,
}: Story): Step[] {
  return [opening, { ...conclusion, equation: expression }];
}

export function askStoryExpression(story: Story): Problem {
  const { form, situation, quantity, expression, distractors, slips } = story;
  return {
    form,
    prompt: {
      en: text`${situation.en} Which expression gives ${quantity.en}?`,
      zh: text`${situation.zh}哪个式子表示${quantity.zh}？`,
    },
    answer: createChoiceAnswer(expression, distractors),
    hint: STORY_HINT,
    steps: explainStory(story),
    slips,
  };
}
