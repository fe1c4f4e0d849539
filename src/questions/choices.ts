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

interface RepeatableDraft extends ChoiceAnswerDraft {
  keepsRepeats?: boolean;
}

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

function areChoicesEquivalent(left: Choice, right: Choice): boolean {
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
  return choices.findIndex(choice => areChoicesEquivalent(choice, target));
}

/** Offers a distractor as many times as `draft` lists it, as in "find the odd one out". */
export function keepRepeatedDistractors(
  draft: ChoiceAnswerDraft,
): RepeatableDraft {
  return { ...draft, keepsRepeats: true };
}

function countEquivalentChoices(
  choices: readonly Choice[],
  target: Choice,
): number {
  return choices.filter(choice => areChoicesEquivalent(choice, target)).length;
}

function getMaxCopyCount(
  { correct, distractors, keepsRepeats }: RepeatableDraft,
  choice: Choice,
): number {
  if (!keepsRepeats || areChoicesEquivalent(toChoice(correct), choice)) {
    return 1;
  }
  return Math.max(1, countEquivalentChoices(distractors.map(toChoice), choice));
}

/** Options that only name lettered parts of the figure read best in order: "A", "B" or "Point A", "Point B". */
function sortIfLettered(choices: Choice[]): Choice[] {
  const getName = (choice: Choice) =>
    choice.kind === 'text' ? formatLine(choice.sentence.en, 'en') : '';
  return choices.every(choice =>
    /^([A-Z][a-z]+\s)?[A-Z]$/.test(getName(choice)),
  )
    ? [...choices].sort((left, right) =>
        getName(left) < getName(right) ? -1 : 1,
      )
    : choices;
}

export function buildChoiceAnswer(
  draft: RepeatableDraft,
  slipContents: readonly ChoiceContent[],
  random: Random,
): ChoiceAnswer {
  const { correct, distractors, maxChoiceCount } = draft;
  const offeredChoices: Choice[] = [];
  for (const content of [correct, ...slipContents, ...distractors]) {
    const choice = toChoice(content);
    if (
      offeredChoices.length < maxChoiceCount &&
      countEquivalentChoices(offeredChoices, choice) <
        getMaxCopyCount(draft, choice)
    ) {
      offeredChoices.push(choice);
    }
  }
  const choices = sortIfLettered(random.shuffleItems(offeredChoices));
  return {
    kind: 'choice',
    choices,
    correctIndex: choices.indexOf(offeredChoices[0]),
  };
}
