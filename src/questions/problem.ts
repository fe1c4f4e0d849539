import type { Diagram } from '../figures/diagrams';
import type { Expression, Value } from '../math/expression';
import type { Random } from '../math/random';
import type { Level } from '../types/curriculum';
import type { Currency } from '../types/language';
import type { Sentence } from '../wording/text';
import type { AnswerDraft, ChoiceContent } from './answers';
import type { SlipId } from './slips';

export interface Step extends Sentence {
  /** Ends on the step's result. Several equations are shown one under another. */
  equation?: Expression | Expression[];
  diagram?: Diagram;
}

/** An option, a number, a total in cents, or a list: box values, [hour, minute] or [x, y]. */
export type SlipResult = ChoiceContent | readonly Value[];

/** What a generator returns. */
export interface Problem {
  /** Names which of the topic's question forms this is. */
  form: string;
  prompt: Sentence;
  /** Large maths under the prompt. If it has boxes, a keypad answer is typed into them. */
  display?: Expression;
  diagram?: Diagram;
  answer: AnswerDraft;
  hint: Sentence;
  steps: Step[];
  /** The answer that each misconception leads to. Undefined where it does not apply. */
  slips?: Partial<Record<SlipId, SlipResult>>;
  /** Problems with equal identities count as repeats. The default is the whole content. */
  identity?: string | number;
  /** Set where number words or spoken options would give the answer away. */
  hidesNumberWords?: boolean;
}

export interface GeneratorContext {
  level: Level;
  currency: Currency;
}

export type Generator<Params> = (
  random: Random,
  params: Params,
  context: GeneratorContext,
) => Problem;

export function listEquations({ equation = [] }: Step): Expression[] {
  return Array.isArray(equation) ? equation : [equation];
}
