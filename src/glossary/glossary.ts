import { LANGUAGES, type Bilingual, type Language } from '../types/language';
import { formatLine } from '../wording/plainText';
import type { Sentence } from '../wording/text';
import type { Run } from '../wording/typeset';
import terms from './terms.json';

/** The English name is also the term's id. */
export interface Term extends Bilingual {
  pinyin: string;
  meaning: Bilingual;
  /** Other ways that a prompt writes the term. */
  aliases?: Partial<Record<Language, string[]>>;
}

interface Span {
  start: number;
  end: number;
}

export const TERMS: readonly Term[] = terms;

export function getTerm(termId: string): Term {
  const term = TERMS.find(({ en }) => en === termId);
  if (!term) {
    throw new Error(`Unknown termId "${termId}"`);
  }
  return term;
}

function findName(
  text: string,
  name: string,
  language: Language,
): Span | undefined {
  if (language === 'zh') {
    // In 3和5的和, only the 和 after 的 is the term.
    const start = text.includes(`的${name}`)
      ? text.indexOf(`的${name}`) + 1
      : text.indexOf(name);
    return start === -1 ? undefined : { start, end: start + name.length };
  }
  const match =
    text.toLowerCase().includes(name.toLowerCase()) &&
    new RegExp(`\\b${name}(e?s)?\\b`, 'i').exec(text);
  return match
    ? { start: match.index, end: match.index + match[0].length }
    : undefined;
}

function findTerm(
  text: string,
  term: Term,
  language: Language,
): Span | undefined {
  return [term[language], ...(term.aliases?.[language] ?? [])]
    .map(name => findName(text, name, language))
    .find(Boolean);
}

/** A term counts only when both languages use it, which tells "the mean" from "they mean". */
export function findPromptTerms(prompt: Sentence): Term[] {
  const texts = {
    en: formatLine(prompt.en, 'en'),
    zh: formatLine(prompt.zh, 'zh'),
  };
  return TERMS.filter(term =>
    LANGUAGES.every(language => findTerm(texts[language], term, language)),
  );
}

function markTerm(runs: readonly Run[], term: Term, language: Language): Run[] {
  let isMarked = false;
  return runs.flatMap(run => {
    if (isMarked || run.kind !== 'text' || !run.isProse || run.termId) {
      return [run];
    }
    const span = findTerm(run.text, term, language);
    isMarked = span !== undefined;
    return span
      ? [
          { ...run, text: run.text.slice(0, span.start) },
          {
            ...run,
            text: run.text.slice(span.start, span.end),
            termId: term.en,
          },
          { ...run, text: run.text.slice(span.end) },
        ].filter(({ text }) => text !== '')
      : [run];
  });
}

/** Marks the first use of each term, longer terms first, so that "right triangle" wins over "triangle". */
export function markTerms(
  runs: Run[],
  promptTerms: readonly Term[],
  language: Language,
): Run[] {
  return [...promptTerms]
    .sort((left, right) => right[language].length - left[language].length)
    .reduce((marked, term) => markTerm(marked, term, language), runs);
}
