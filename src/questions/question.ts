import { countBoxes, type Value } from '../math/expression';
import { hashText } from '../math/hashText';
import { Random } from '../math/random';
import type { Rational } from '../math/rational';
import type { Topic } from '../types/curriculum';
import type { Answer, ChoiceContent } from './answers';
import {
  areValueListsEqual,
  areValuesCorrect,
  normalizeValues,
} from './answerValues';
import { buildChoiceAnswer, findChoiceIndex } from './choices';
import { getGenerator } from './generators';
import type { GeneratorContext, Problem, SlipResult } from './problem';
import type { SlipId } from './slips';

/** With the topic, all that is needed to build the same question again. */
export interface QuestionRecipe extends GeneratorContext {
  seed: number;
}

interface Slip {
  id: SlipId;
  values: Rational[];
}

export interface Question
  extends Omit<Problem, 'answer' | 'slips'>, QuestionRecipe {
  id: string;
  topicId: string;
  answer: Answer;
  slips: Slip[];
}

export type AnswerType =
  'number' | 'fraction' | 'choice' | 'time' | 'money' | 'point';

type SlipEntry = [id: SlipId, result: SlipResult];

function buildAnswer(
  { answer, display }: Problem,
  slipEntries: SlipEntry[],
  random: Random,
): Answer {
  if (answer.kind === 'choice') {
    return buildChoiceAnswer(
      answer,
      slipEntries.map(([, result]) => result as ChoiceContent),
      random,
    );
  }
  return answer.kind === 'keypad' && display && countBoxes(display) > 0
    ? { ...answer, layout: display }
    : answer;
}

/** Drops the slips that equal the answer or an earlier slip, or that are not among the options. */
function buildSlips(answer: Answer, slipEntries: SlipEntry[]): Slip[] {
  const slips: Slip[] = [];
  for (const [id, result] of slipEntries) {
    const rawValues =
      answer.kind === 'choice'
        ? [findChoiceIndex(answer.choices, result as ChoiceContent)]
        : ([result].flat() as Value[]);
    const values = normalizeValues(answer, rawValues);
    const isOffered = answer.kind !== 'choice' || rawValues[0] !== -1;
    if (
      isOffered &&
      !areValuesCorrect(answer, values) &&
      !slips.some(slip => areValueListsEqual(slip.values, values))
    ) {
      slips.push({ id, values });
    }
  }
  return slips;
}

export function buildQuestion(
  topic: Topic,
  { seed, level, currency }: QuestionRecipe,
): Question {
  const random = new Random(seed);
  const params =
    level === 'easy' ? { ...topic.params, ...topic.easyParams } : topic.params;
  const problem = getGenerator(topic.generatorKey)(random, params, {
    level,
    currency,
  });
  const slipEntries = Object.entries(problem.slips ?? {}).filter(
    ([, result]) => result !== undefined,
  ) as SlipEntry[];
  const answer = buildAnswer(problem, slipEntries, random);
  return {
    ...problem,
    id: `${topic.id}:${level}:${seed}`,
    topicId: topic.id,
    seed,
    level,
    currency,
    answer,
    slips: buildSlips(answer, slipEntries),
  };
}

/** True when the learner types straight into the large maths under the prompt. */
export function isAnsweredInDisplay({ answer, display }: Question): boolean {
  return answer.kind === 'keypad' && answer.layout === display;
}

export function getAnswerType({ answer }: Question): AnswerType {
  if (answer.kind !== 'keypad') {
    return answer.kind;
  }
  const hasFraction = answer.values.some(
    value =>
      (value.kind === 'signed' ? value.operand : value).kind === 'fraction',
  );
  return hasFraction ? 'fraction' : 'number';
}

function isName(value: unknown): boolean {
  return typeof value === 'object' && value !== null && 'isName' in value;
}

/** Equal for questions that differ only in a person's name or in their wrong options. */
export function getIdentity({
  identity,
  prompt,
  display,
  diagram,
  answer,
}: Question): string {
  if (identity !== undefined) {
    return String(identity);
  }
  const expected =
    answer.kind === 'choice' ? answer.choices[answer.correctIndex] : answer;
  return JSON.stringify(
    [prompt.en, display, diagram, expected],
    (key, value) =>
      isName(value) || key === 'rotation' || key === 'isMirrored'
        ? undefined
        : value,
  );
}

/** Changes when a release would show or grade this question differently. */
export function getFingerprint({
  prompt,
  display,
  diagram,
  answer,
}: Question): string {
  // Coordinates are rounded, because engines differ in the last digits of Math.sin.
  return hashText(
    JSON.stringify([prompt, display, diagram, answer], (_, value) =>
      typeof value === 'number' ? Math.round(value * 1000) : value,
    ),
  );
}
