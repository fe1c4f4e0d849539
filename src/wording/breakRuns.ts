import { measureRuns } from './measureRuns';
import { NO_BREAK_SPACE, type Run, type RunOf } from './typeset';

const WORD_JOINER = '\u2060';
/** Maths up to this wide, in ems, stays on one line of a sentence. */
const MAX_UNBROKEN_WIDTH = 9;

const WORD_OR_IDEOGRAPH =
  /[\u3000-\u9fff\uff00-\uffef] *|[^ \u3000-\u9fff\uff00-\uffef]+ *| +/g;
const ENDS_WITH_BREAK = /[ \u3000-\u9fff\uff00-\uffef]$/;
const STARTS_WITH_IDEOGRAPH = /^[\u3400-\u9fff（《]/;
const NO_BREAK_AFTER = /[（《“(\u2060]$/;
const NO_BREAK_BEFORE = /^[ ，。、；：？！）》”\u2060]/;

function canBreakBetween(previous: Run, next: Run): boolean {
  const previousText = previous.kind === 'text' ? previous.text : '';
  const nextText = next.kind === 'text' ? next.text : '';
  if (NO_BREAK_AFTER.test(previousText) || NO_BREAK_BEFORE.test(nextText)) {
    return false;
  }

  return (
    ENDS_WITH_BREAK.test(previousText) || STARTS_WITH_IDEOGRAPH.test(nextText)
  );
}

/** Groups runs into the unbreakable chunks between which a line may wrap. */
export function breakRuns(runs: readonly Run[]): Run[][] {
  const pieces = runs.flatMap(run =>
    run.kind === 'text' && !run.termId
      ? (run.text.match(WORD_OR_IDEOGRAPH) ?? []).map(text => ({
          ...run,
          text,
        }))
      : [run],
  );
  const chunks: Run[][] = [];
  pieces.forEach((piece, index) => {
    if (index === 0 || canBreakBetween(pieces[index - 1], piece)) {
      chunks.push([]);
    }
    chunks[chunks.length - 1].push(piece);
  });
  return chunks;
}

function isProse(run: Run): boolean {
  return run.kind === 'text' && run.isProse === true;
}

/** The width, in ems, of the stretch of maths that the run at `index` belongs to. */
function measureSurroundingMaths(runs: readonly Run[], index: number): number {
  const proseFlags = [...runs.map(isProse), true];
  return measureRuns(
    runs.slice(
      proseFlags.lastIndexOf(true, index) + 1,
      proseFlags.indexOf(true, index),
    ),
    1,
  ).width;
}

/** Whether `run` continues the value before it, as a unit does a number, or 5角 does 3元. */
function continuesValue(
  previous: Run | undefined,
  run: RunOf<'text'>,
): boolean {
  if (previous?.kind !== 'text' || previous.isProse) {
    return false;
  }
  const boundary = previous.text.slice(-1) + run.text[0];
  return (
    /\d[\u4e00-\u9fff]/.test(boundary) ||
    (!run.isProse && /[\u4e00-\u9fff]\d/.test(boundary))
  );
}

/** Stops a line from wrapping inside short maths, or between a number and its Chinese unit. */
export function preventBreaksInValues(runs: readonly Run[]): Run[] {
  const isSentence = runs.some(isProse);
  return runs.map((run, index) => {
    if (run.kind !== 'text') {
      return run;
    }
    const prefix = continuesValue(runs[index - 1], run) ? WORD_JOINER : '';
    if (run.isProse) {
      return { ...run, text: prefix + run.text };
    }
    const joined =
      prefix +
      run.text.replace(
        /[\u4e00-\u9fff](?=.)|\d(?=[\u4e00-\u9fff])/g,
        `$&${WORD_JOINER}`,
      );
    const isShort =
      isSentence && measureSurroundingMaths(runs, index) <= MAX_UNBROKEN_WIDTH;
    return {
      ...run,
      text: isShort ? joined.replace(/ /g, NO_BREAK_SPACE) : joined,
    };
  });
}
