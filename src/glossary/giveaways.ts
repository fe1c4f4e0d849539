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
  { answer }: Question,
): boolean {
  const statedNumbers: string[] =
    `${meaning.en} ${meaning.zh}`.match(/\d+/g) ?? [];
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
