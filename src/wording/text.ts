import type { Expression, Value } from '../math/expression';
import { toExpression } from '../math/values';
import type { Bilingual } from '../types/language';

export type LinePart = string | Expression;

/** Text in one language whose holes are values, so that it can be typeset and spoken. */
export type Line = string | readonly LinePart[];

export type Sentence = Bilingual<Line>;

function isLine(hole: Line | Value): hole is Line {
  return typeof hole === 'string' || Array.isArray(hole);
}

export function listParts(content: Line | Value): readonly LinePart[] {
  if (typeof content === 'string') {
    return [content];
  }
  return isLine(content) ? content : [toExpression(content)];
}

function mergeStrings(parts: readonly LinePart[]): LinePart[] {
  const merged: LinePart[] = [];
  for (const part of parts) {
    const previous = merged[merged.length - 1];
    if (typeof part === 'string' && typeof previous === 'string') {
      merged[merged.length - 1] = previous + part;
    } else if (part !== '') {
      merged.push(part);
    }
  }
  return merged;
}

export function text(
  literals: readonly string[],
  ...holes: (Line | Value)[]
): Line {
  const parts = holes.flatMap((hole, index) => [
    ...listParts(hole),
    literals[index + 1],
  ]);
  return mergeStrings([literals[0], ...parts]);
}

export function joinLines(
  items: readonly (Line | Value)[],
  separator: string,
): Line {
  return mergeStrings(
    items.flatMap((item, index) => [
      index === 0 ? '' : separator,
      ...listParts(item),
    ]),
  );
}

export function toSentence(content: Sentence | Value): Sentence {
  if (typeof content === 'object' && 'en' in content) {
    return content;
  }
  const line = listParts(content);
  return { en: line, zh: line };
}

function joinWithSeparator(
  items: readonly (Sentence | Value)[],
  separator: Bilingual,
): Sentence {
  const sentences = items.map(toSentence);
  return {
    en: joinLines(
      sentences.map(({ en }) => en),
      separator.en,
    ),
    zh: joinLines(
      sentences.map(({ zh }) => zh),
      separator.zh,
    ),
  };
}

/** "a, b, c" and "a、b、c". */
export function joinAsList(items: readonly (Sentence | Value)[]): Sentence {
  return joinWithSeparator(items, { en: ', ', zh: '、' });
}

/** Joins sentences that each carry their own closing punctuation. */
export function joinSentences(
  sentences: readonly (Sentence | Value)[],
): Sentence {
  return joinWithSeparator(sentences, { en: ' ', zh: '' });
}

export function capitalizeText(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "a circle", "an oval". */
export function addArticle(noun: string): string {
  return /^(?!uni|one)[aeiou]|^hour/i.test(noun) ? `an ${noun}` : `a ${noun}`;
}
