import { toCoordinates } from '../figures/diagrams/common/coordPlane/describeCoordPlane';
import { countBoxes, isNumeral } from '../math/expression';
import { fillBoxes } from '../math/fillBoxes';
import { applyColor, toMoney, toTime } from '../math/values';
import type { Language } from '../types/language';
import { speakLine } from '../wording/speakLine';
import {
  joinSentences,
  text,
  toSentence,
  type Sentence,
} from '../wording/text';
import { createWordLine } from '../wording/wordLine';
import type { Choice } from './answers';
import { describeChoice, readChoiceExpression } from './choices';
import { listEquations, type Step } from './problem';
import type { Question } from './question';

/** The prompt followed by its large maths. */
export function getFullPrompt({ prompt, display }: Question): Sentence {
  return display ? joinSentences([prompt, display]) : prompt;
}

export function speakPrompt(
  { prompt, display }: Question,
  language: Language,
): string {
  if (!display) {
    return speakLine(prompt[language], language);
  }
  const ending =
    countBoxes(display) > 0 ? { en: '?', zh: '？' } : { en: '.', zh: '。' };
  return speakLine(
    text`${prompt[language]} ${display}${ending[language]}`,
    language,
  );
}

export function getWordLine(question: Question): string {
  return question.hidesNumberWords
    ? ''
    : createWordLine(getFullPrompt(question).en);
}

/** The English words under an option. All options get them or none does, so that none stands out. */
export function getChoiceWords(
  { answer, hidesNumberWords }: Question,
  choice: Choice,
): string {
  const expression = readChoiceExpression(choice);
  const areAllNumerals =
    answer.kind === 'choice' &&
    answer.choices
      .map(readChoiceExpression)
      .every(option => option && isNumeral(option));
  return expression && areAllNumerals && !hidesNumberWords
    ? createWordLine(expression)
    : '';
}

/** The step's sentence followed by its equations. */
export function getFullStep(step: Step): Sentence {
  const equations = listEquations(step).map(equation => ({
    en: text`${equation}.`,
    zh: text`${equation}。`,
  }));
  return joinSentences([step, ...equations]);
}

export function describeAnswer({ answer }: Pick<Question, 'answer'>): Sentence {
  switch (answer.kind) {
    case 'keypad':
      return toSentence(
        fillBoxes(
          answer.layout,
          answer.values.map(value => applyColor(value, 'mint')),
        ),
      );
    case 'choice':
      return describeChoice(answer.choices[answer.correctIndex]);
    case 'time':
      return toSentence(toTime(answer.hour % 12 || 12, answer.minute));
    case 'money':
      return toSentence(toMoney(answer.cents, answer.currency));
    case 'point':
      return toSentence(toCoordinates(answer.point));
  }
}
