import type { Run } from './typeset';

export interface Size {
  width: number;
  height: number;
}

/** Proportions of typeset maths, relative to the font size. */
export const MATH_METRICS = {
  lineHeight: 1.35,
  fractionScale: 0.86,
  fractionPadding: 0.14,
  scriptScale: 0.64,
  radicalWidth: 0.62,
  braceWidth: 0.6,
  boxWidth: 1.2,
};

/** Approximate advance widths in the bundled fonts, in ems. */
function getCharacterWidth(character: string): number {
  if (" \u00a0.,:;'’|il!′".includes(character)) {
    return 0.31;
  }
  if ('1()[]°²³fjrtI-/'.includes(character)) {
    return 0.45;
  }
  if ('mwMW%'.includes(character)) {
    return 0.93;
  }
  if (/[0A-Z]/.test(character)) {
    return 0.73;
  }
  return character < '\u2200' || '−≠≤≥≈'.includes(character) ? 0.64 : 1;
}

function measureText(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) {
    width += getCharacterWidth(character);
  }
  return width * fontSize;
}

function measureRun(run: Run, fontSize: number): Size {
  switch (run.kind) {
    case 'text':
    case 'accent':
    case 'tallBracket':
      return { width: measureText(run.text, fontSize), height: fontSize };
    case 'fraction': {
      const partSize = fontSize * MATH_METRICS.fractionScale;
      const numerator = measureRuns(run.numerator, partSize);
      const denominator = measureRuns(run.denominator, partSize);
      return {
        width:
          Math.max(numerator.width, denominator.width) +
          3 * MATH_METRICS.fractionPadding * fontSize,
        height: (numerator.height + denominator.height) * 1.25,
      };
    }
    case 'superscript':
    case 'subscript':
      return {
        width: measureRuns(run.content, fontSize * MATH_METRICS.scriptScale)
          .width,
        height: fontSize * 1.2,
      };
    case 'root': {
      const content = measureRuns(run.content, fontSize);
      return {
        width: content.width + MATH_METRICS.radicalWidth * fontSize,
        height: content.height * 1.25,
      };
    }
    case 'system':
      return {
        width:
          Math.max(...run.rows.map(row => measureRuns(row, fontSize).width)) +
          MATH_METRICS.braceWidth * fontSize,
        height: run.rows.length * MATH_METRICS.lineHeight * fontSize,
      };
    case 'box':
      return { width: MATH_METRICS.boxWidth * fontSize, height: fontSize };
  }
}

/** Estimates the inked size of one unbroken line, so that layout needs no measuring pass. */
export function measureRuns(runs: readonly Run[], fontSize: number): Size {
  let width = 0;
  let height = 0;
  for (const run of runs) {
    const size = measureRun(run, fontSize);
    width += size.width;
    height = Math.max(height, size.height);
  }
  return { width, height };
}
