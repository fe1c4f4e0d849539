import { readChoiceExpression } from '../questions/choices';
import type { Question } from '../questions/question';
import { formatLine } from '../wording/plainText';
import type { Term } from './glossary';

/**
 * Choosing among pictures or words tests what the prompt's terms mean, so those meanings wait.
 * Otherwise a meaning waits only if it states a number of the answer.
 */
export function doesMeaningRevealAnswer(
  { meaning }: Term,
  { answer, prompt }: Question,
): boolean {
  const statedNumbers: string[] =
    `${meaning.en} ${meaning.zh}`.match(/\d+/g) ?? [];
  // With no number in the prompt, a meaning's number is the very fact being asked for.
  if (statedNumbers.length > 0 && !/\d/.test(formatLine(prompt.en, 'en'))) {
    return true;
  }
  if (answer.kind === 'choice') {
    const expression = readChoiceExpression(
      answer.choices[answer.correctIndex],
    );
    return (
      !expression ||
      ['word', 'geometry'].includes(expression.kind) ||
      statedNumbers.includes(formatLine(expression, 'zh').replace('°', ''))
    );
  }
  return (
    answer.kind === 'keypad' &&
    answer.values.some(value => statedNumbers.includes(formatLine(value, 'zh')))
  );
}
