import { measureRuns } from './measureRuns';
import { NO_BREAK_SPACE, type Run, type RunOf } from './typeset';

const WORD_JOINER = '\u2060';
/** Maths up to this wide, in ems, stays on one line of a sentence. */
const MAX_UNBROKEN_WIDTH = 9;
/** One side of an equation up to this wide stays whole, so that the line breaks at the sign. */
const MAX_UNBROKEN_SIDE_WIDTH = 7;
const MAX_UNBROKEN_WORD_LENGTH = 4;

const INSIDE_CHINESE_VALUE = /[\u4e00-\u9fff](?=.)|[\d/](?=[\u4e00-\u9fff])/g;
/** Split, these mislead: a line that starts after 不 says the opposite. */
const UNBREAKABLE_WORD =
  /[不没][\u4e00-\u9fff]|[多至最]少|[至最]多|一共|[角方边]形/g;
const LAST_IDEOGRAPH = /[\u4e00-\u9fff][。？！：”）]+$/;

function isProse(run: Run): boolean {
  return run.kind === 'text' && run.isProse === true;
}

/** True for prose, and for the space before a relation sign. */
function isSideBoundary(run: Run): boolean {
  return isProse(run) || (run.kind === 'text' && run.text === ' ');
}

/** The width, in ems, of the runs around `index`, up to a boundary on each side. */
function measureBetween(
  runs: readonly Run[],
  index: number,
  isBoundary: (run: Run) => boolean,
): number {
  const boundaryFlags = [...runs.map(isBoundary), true];
  return measureRuns(
    runs.slice(
      boundaryFlags.lastIndexOf(true, index) + 1,
      boundaryFlags.indexOf(true, index),
    ),
    1,
  ).width;
}

function isInShortMaths(runs: readonly Run[], index: number): boolean {
  if (
    runs.some(isProse) &&
    measureBetween(runs, index, isProse) <= MAX_UNBROKEN_WIDTH
  ) {
    return true;
  }
  return (
    !isSideBoundary(runs[index]) &&
    measureBetween(runs, index, isSideBoundary) <= MAX_UNBROKEN_SIDE_WIDTH
  );
}

/** Whether `run` continues the value before it, as in 6厘米, 3元5角, 12月2日, x轴 and (x + 5)°. */
function continuesValue(
  previous: Run | undefined,
  run: RunOf<'text'>,
): boolean {
  if (previous === undefined) {
    return false;
  }
  if (previous.kind !== 'text') {
    return !run.isProse && /^[\u4e00-\u9fff]/.test(run.text);
  }
  const boundary = previous.text.slice(-1) + run.text[0];
  if (previous.isProse) {
    return /[月加减乘]\d|点[A-Z]/.test(boundary);
  }
  return (
    /\d[\u4e00-\u9fff]|\)[°%]|[xy]轴/.test(boundary) ||
    (!run.isProse && /[\u4e00-\u9fff]\d/.test(boundary))
  );
}

function joinChineseCharacters(run: RunOf<'text'>): string {
  const { text, isWord } = run;
  const staysWhole =
    !run.isProse || (isWord && text.length <= MAX_UNBROKEN_WORD_LENGTH);
  return staysWhole
    ? text.replace(INSIDE_CHINESE_VALUE, `$&${WORD_JOINER}`)
    : text.replace(UNBREAKABLE_WORD, word => [...word].join(WORD_JOINER));
}

/** Stops a line from wrapping inside short maths, a value or a name, or before its last Chinese character. */
export function preventBreaks(runs: readonly Run[]): Run[] {
  return runs.flatMap<Run>((run, index) => {
    if (run.kind !== 'text') {
      return run;
    }
    const prefix = continuesValue(runs[index - 1], run) ? WORD_JOINER : '';
    if (run.termId) {
      // A term is a link, and its text is its accessible name.
      return prefix ? [{ kind: 'text', text: prefix }, run] : run;
    }
    let text = joinChineseCharacters(run);
    if (!run.isProse && text.includes(' ') && isInShortMaths(runs, index)) {
      text = text.replace(/ /g, NO_BREAK_SPACE);
    }
    text = text.replace(/^-(?=axis)/, `-${WORD_JOINER}`);
    if (index === runs.length - 1) {
      text = text.replace(LAST_IDEOGRAPH, `${WORD_JOINER}$&`);
    }
    return { ...run, text: prefix + text };
  });
}
