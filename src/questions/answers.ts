import type { Diagram } from '../figures/diagrams';
import type { ClockTime } from '../figures/diagrams/common/clock';
import type { Point } from '../figures/vectors';
import type { Expression, Unit, Value } from '../math/expression';
import { math } from '../math/notation';
import { BOX, toDecimal, toExpression, toQuantity } from '../math/values';
import type { Currency } from '../types/language';
import type { Sentence } from '../wording/text';

export type NumberForm = 'integer' | 'decimal' | 'fraction' | 'lowestTerms';

export type ChoiceContent = Value | Sentence | Diagram;

export type Choice =
  { kind: 'text'; sentence: Sentence } | { kind: 'picture'; diagram: Diagram };

interface KeypadOptions {
  /** Maths with one box for each expected value. Ignored when the problem's `display` has boxes. */
  layout?: Expression;
  /** Where the form is the skill, an equal value in another form gets a nudge. */
  form?: NumberForm;
  /** Only where the prompt states places: the entry is rounded to them before it is compared. */
  places?: number;
  isAnyOrder?: boolean;
  /** Other fillings of the boxes that are also right. */
  alternatives?: readonly (readonly Value[])[];
  /** How to grade another filling of equal value, as 6 : 8 for 3 : 4. The default is a nudge. */
  equivalents?: 'accept' | 'nudge' | 'reject';
}

export interface KeypadAnswer extends KeypadOptions {
  kind: 'keypad';
  layout: Expression;
  values: Expression[];
}

export interface ChoiceAnswerDraft {
  kind: 'choice';
  correct: ChoiceContent;
  distractors: readonly ChoiceContent[];
  maxChoiceCount: number;
}

export interface ChoiceAnswer {
  kind: 'choice';
  choices: Choice[];
  correctIndex: number;
}

export interface TimeAnswer extends ClockTime {
  kind: 'time';
  minuteStep: number;
}

export interface MoneyAnswer {
  kind: 'money';
  cents: number;
  currency: Currency;
  denominations: readonly number[];
}

export interface PointAnswer {
  kind: 'point';
  point: Point;
}

export type Answer =
  KeypadAnswer | ChoiceAnswer | TimeAnswer | MoneyAnswer | PointAnswer;

export type AnswerDraft = Exclude<Answer, ChoiceAnswer> | ChoiceAnswerDraft;

export function createBoxesAnswer(
  values: readonly Value[],
  options: KeypadOptions = {},
): KeypadAnswer {
  return {
    kind: 'keypad',
    ...options,
    layout: options.layout ?? BOX,
    values: values.map(toExpression),
  };
}

export function createNumberAnswer(
  value: Value,
  { unit, ...options }: KeypadOptions & { unit?: Unit } = {},
): KeypadAnswer {
  const layout = options.layout ?? BOX;
  return createBoxesAnswer(
    [options.places === undefined ? value : toDecimal(value, options.places)],
    {
      ...options,
      layout: unit ? toQuantity(layout, unit) : layout,
    },
  );
}

/** `percent` is the number before the sign: 45 for 45%. */
export function createPercentAnswer(
  percent: Value,
  options?: Pick<KeypadOptions, 'form'>,
): KeypadAnswer {
  return createNumberAnswer(percent, { layout: math`□%`, ...options });
}

/** The problem's slips become options first, then `distractors` in order. Duplicates are dropped. */
export function createChoiceAnswer(
  correct: ChoiceContent,
  distractors: readonly ChoiceContent[],
  maxChoiceCount = 4,
): ChoiceAnswerDraft {
  return { kind: 'choice', correct, distractors, maxChoiceCount };
}

export function createTimeAnswer(
  hour: number,
  minute: number,
  minuteStep: number,
): TimeAnswer {
  return { kind: 'time', hour, minute, minuteStep };
}

export function createMoneyAnswer(
  cents: number,
  currency: Currency,
  denominations: readonly number[],
): MoneyAnswer {
  return { kind: 'money', cents, currency, denominations };
}

/** The learner taps the point on the problem's diagram, which must be a `coordPlane`. */
export function createPointAnswer(point: Point): PointAnswer {
  return { kind: 'point', point };
}
