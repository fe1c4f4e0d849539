import type { Run } from './typeset';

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
