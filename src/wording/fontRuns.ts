export interface FontRun {
  text: string;
  isChineseFont: boolean;
}

/** CJK text and the symbols that the Latin font lacks. */
const CHINESE_FONT_CHARACTER = String.raw`(?![−≠≤≥≈])[Δ\u2190-\uffff]`;
/** Punctuation that both fonts have goes with the Chinese text that it touches. */
const SHARED_PUNCTUATION = '[“”‘’…—]*';
const CHINESE_FONT_RUN = new RegExp(
  `((?:${SHARED_PUNCTUATION}${CHINESE_FONT_CHARACTER})+${SHARED_PUNCTUATION}|……)`,
);

/** Phones take one font family for each text node and never fall back to a second bundled font. */
export function splitFontRuns(text: string): FontRun[] {
  return text
    .split(CHINESE_FONT_RUN)
    .map((part, index) => ({ text: part, isChineseFont: index % 2 === 1 }))
    .filter(run => run.text !== '');
}
