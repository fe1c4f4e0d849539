import { areFillingsEquivalent, haveEqualValue } from '../math/equivalence';
import { countBoxes, listNodes, type Value } from '../math/expression';
import { substituteBoxes } from '../math/fillBoxes';
import { createRange, sumNumbers } from '../math/integers';
import { parseNumber } from '../math/parseNumber';
import { areRationalsEqual, type Rational } from '../math/rational';
import { toExpression, toRational } from '../math/values';
import type { Answer, KeypadAnswer, NumberForm } from '../questions/answers';
import {
  areValueListsEqual,
  areValuesCorrect,
  normalizeValues,
} from '../questions/answerValues';
import type { Question } from '../questions/question';
import type { SlipId } from '../questions/slips';
import type { Response } from '../types/records';

type NudgeReason =
  | NumberForm
  | 'emptyBox'
  | 'incompleteNumber'
  | 'zeroDenominator'
  | 'missingNumberOnly'
  | 'mixedNumber'
  | 'equivalentForm'
  | 'noChoice'
  | 'noTime'
  | 'noMoney'
  | 'noPoint';

/** A nudge spends no try: the response is neither right nor wrong. */
export type Verdict =
  | { kind: 'correct' }
  | { kind: 'wrong'; slipId?: SlipId }
  | { kind: 'nudge'; reason: NudgeReason };

function readEntries(
  answer: KeypadAnswer,
  entries: readonly string[],
): Rational[] | NudgeReason {
  const values: Rational[] = [];
  for (let index = 0; index < answer.values.length; index++) {
    if (!entries[index]) {
      return 'emptyBox';
    }
    const value = parseNumber(entries[index]);
    if (!value) {
      return /\/0+\.?0*$/.test(entries[index])
        ? 'zeroDenominator'
        : 'incompleteNumber';
    }
    values.push(value);
  }
  return values;
}

function readResponse(
  answer: Answer,
  response: Response,
): readonly Value[] | NudgeReason {
  const { entries = [], choiceIndex, time, pieces = [], point } = response;
  switch (answer.kind) {
    case 'keypad':
      return readEntries(answer, entries);
    case 'choice':
      return choiceIndex === undefined ? 'noChoice' : [choiceIndex];
    case 'time':
      return time ? [time.hour, time.minute] : 'noTime';
    case 'money':
      return pieces.length > 0 ? [sumNumbers(pieces)] : 'noMoney';
    case 'point':
      return point ?? 'noPoint';
  }
}

/** A whole number satisfies every form. */
function isInForm(entry: string, form: NumberForm): boolean {
  if (/^-?\d+\.?0*$/.test(entry)) {
    return true;
  }
  if (form === 'integer' || form === 'decimal') {
    return !entry.includes('/');
  }
  const denominator = /^-?\d+\/(\d+)$/.exec(entry)?.[1];
  return (
    denominator !== undefined &&
    (form === 'fraction' ||
      Number(denominator) === parseNumber(entry)?.denominator)
  );
}

/** True for 2/6 typed into the box of 1/3 = □/6. */
function isWholeFractionInBox(
  { layout, values }: KeypadAnswer,
  entries: readonly string[],
  entered: Value,
): boolean {
  return (
    entries.length === 1 &&
    entries[0].includes('/') &&
    listNodes(layout).some(
      node =>
        node.kind === 'fraction' &&
        countBoxes(node) === 1 &&
        haveEqualValue(substituteBoxes(node, values), toExpression(entered)),
    )
  );
}

/** True for 11/12 typed to mean 1 1/12, which one box cannot hold. */
function isRunTogetherMixedNumber(
  { values }: KeypadAnswer,
  entries: readonly string[],
): boolean {
  const [, sign, digits = '', denominator] =
    /^(-?)(\d+)\/(\d+)$/.exec(entries[0]) ?? [];
  return (
    entries.length === 1 &&
    createRange(1, digits.length - 1).some(wholeLength => {
      const numerator = digits.slice(wholeLength);
      const value = parseNumber(
        `${sign}${digits.slice(0, wholeLength)} ${numerator}/${denominator}`,
      );
      const isProper =
        Number(numerator) > 0 && Number(numerator) < Number(denominator);
      return (
        isProper &&
        value !== null &&
        areRationalsEqual(value, toRational(values[0]))
      );
    })
  );
}

/** The verdict on entries whose values differ from the expected ones but that are not wrong. */
function gradeEquivalentEntries(
  answer: KeypadAnswer,
  entries: readonly string[],
  values: readonly Value[],
): Verdict | undefined {
  const { layout, equivalents = 'nudge' } = answer;
  if (isWholeFractionInBox(answer, entries, values[0])) {
    return { kind: 'nudge', reason: 'missingNumberOnly' };
  }
  if (isRunTogetherMixedNumber(answer, entries)) {
    return { kind: 'nudge', reason: 'mixedNumber' };
  }
  const isEquivalent =
    equivalents !== 'reject' &&
    areFillingsEquivalent(
      substituteBoxes(layout, answer.values),
      substituteBoxes(layout, values.map(toExpression)),
    );
  if (!isEquivalent) {
    return undefined;
  }
  return equivalents === 'accept'
    ? { kind: 'correct' }
    : { kind: 'nudge', reason: 'equivalentForm' };
}

export function gradeResponse(
  { answer, slips }: Pick<Question, 'answer' | 'slips'>,
  response: Response,
): Verdict {
  const rawValues = readResponse(answer, response);
  if (typeof rawValues === 'string') {
    return { kind: 'nudge', reason: rawValues };
  }
  const { entries = [] } = response;
  const values = normalizeValues(answer, rawValues);
  if (areValuesCorrect(answer, values)) {
    const form = answer.kind === 'keypad' ? answer.form : undefined;
    return form && !entries.every(entry => isInForm(entry, form))
      ? { kind: 'nudge', reason: form }
      : { kind: 'correct' };
  }
  const equivalentVerdict =
    answer.kind === 'keypad'
      ? gradeEquivalentEntries(answer, entries, rawValues)
      : undefined;
  return (
    equivalentVerdict ?? {
      kind: 'wrong',
      slipId: slips.find(slip => areValueListsEqual(slip.values, values))?.id,
    }
  );
}
