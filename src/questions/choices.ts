import { describeDiagram } from '../figures/diagrams';
import { haveEqualValue } from '../math/equivalence';
import type { Expression } from '../math/expression';
import type { Random } from '../math/random';
import { LANGUAGES } from '../types/language';
import { formatLine } from '../wording/plainText';
import { listParts, toSentence, type Sentence } from '../wording/text';
import type {
  Choice,
  ChoiceAnswer,
  ChoiceAnswerDraft,
  ChoiceContent,
} from './answers';

function toChoice(content: ChoiceContent): Choice {
  return typeof content === 'object' && 'type' in content
    ? { kind: 'picture', diagram: content }
    : { kind: 'text', sentence: toSentence(content) };
}

export function describeChoice(choice: Choice): Sentence {
  return choice.kind === 'text'
    ? choice.sentence
    : describeDiagram(choice.diagram);
}

/** The option's maths, when it holds nothing else. */
export function readChoiceExpression(choice: Choice): Expression | undefined {
  const parts = choice.kind === 'text' ? listParts(choice.sentence.en) : [];
  return parts.length === 1 && typeof parts[0] !== 'string'
    ? parts[0]
    : undefined;
}

function areChoicesAlike(left: Choice, right: Choice): boolean {
  if (left.kind === 'picture' || right.kind === 'picture') {
    return JSON.stringify(left) === JSON.stringify(right);
  }
  const leftExpression = readChoiceExpression(left);
  const rightExpression = readChoiceExpression(right);
  if (
    leftExpression &&
    rightExpression &&
    haveEqualValue(leftExpression, rightExpression)
  ) {
    return true;
  }
  return LANGUAGES.some(
    language =>
      formatLine(left.sentence[language], language) ===
      formatLine(right.sentence[language], language),
  );
}

export function findChoiceIndex(
  choices: readonly Choice[],
  content: ChoiceContent,
): number {
  const target = toChoice(content);
  return choices.findIndex(choice => areChoicesAlike(choice, target));
}

export function buildChoiceAnswer(
  { correct, distractors, maxChoiceCount }: ChoiceAnswerDraft,
  slipContents: readonly ChoiceContent[],
  random: Random,
): ChoiceAnswer {
  const distinctChoices: Choice[] = [];
  for (const content of [correct, ...slipContents, ...distractors]) {
    if (
      distinctChoices.length < maxChoiceCount &&
      findChoiceIndex(distinctChoices, content) === -1
    ) {
      distinctChoices.push(toChoice(content));
    }
  }
  const choices = random.shuffleItems(distinctChoices);
  return {
    kind: 'choice',
    choices,
    correctIndex: choices.indexOf(distinctChoices[0]),
  };
}
