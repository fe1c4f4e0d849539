import type { Expression } from '../math/expression';
import type { Language } from '../types/language';
import type { Line } from './text';
import { NO_BREAK_SPACE, typesetLine, type Run } from './typeset';

function formatOperand(runs: readonly Run[]): string {
  const content = formatRuns(runs);
  return /^([\d.,]+|[A-Z]+|[a-zπ□?]|√\d+)$/.test(content)
    ? content
    : `(${content})`;
}

function formatRun(run: Run, nextRun: Run | undefined): string {
  switch (run.kind) {
    case 'text':
      return run.text.split(NO_BREAK_SPACE).join(' ');
    case 'fraction': {
      const fraction = `${formatOperand(run.numerator)}/${formatOperand(run.denominator)}`;
      const isCoefficient =
        nextRun?.kind === 'root' ||
        (nextRun?.kind === 'tallBracket' && nextRun.text === '(') ||
        (nextRun?.kind === 'text' && /^[a-zA-Zπ(]/.test(nextRun.text));
      if (run.isMixed) {
        return ` ${fraction}`;
      }
      return isCoefficient ? `(${fraction})` : fraction;
    }
    case 'superscript':
      return `^${formatOperand(run.content)}`;
    case 'subscript':
      return `_${formatOperand(run.content)}`;
    case 'root':
      return (run.degree === 2 ? '√' : '³√') + formatOperand(run.content);
    case 'accent':
      return {
        arc: `⌒${run.text}`,
        tilde: '≅',
        bar: `(${run.text})`,
        dots: `(${run.text})`,
      }[run.mark];
    case 'tallBracket':
      return run.text;
    case 'system':
      return `{ ${run.rows.map(formatRuns).join('; ')} }`;
    case 'box':
      return '□';
  }
}

export function formatRuns(runs: readonly Run[]): string {
  return runs.map((run, index) => formatRun(run, runs[index + 1])).join('');
}

export function formatLine(
  line: Line | Expression,
  language: Language,
): string {
  return formatRuns(typesetLine(line, language));
}
