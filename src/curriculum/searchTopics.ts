import { translateMessage } from '../i18n/translate';
import type { Topic } from '../types/curriculum';
import { LANGUAGES } from '../types/language';
import { TOPICS } from './catalog';
import { listPepUnitTitles } from './standards';

let searchIndex: { topic: Topic; text: string }[] | undefined;

/** Drops case, width, spaces and punctuation, so that "o’ clock" finds "o'clock". */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’‘"“”,、.。()\-\u200b]/g, '');
}

/** So that "multiplication" finds "multiply", and "adding" finds "addition". */
function removeSuffix(word: string): string {
  return word.replace(/^(.{3,}?)(ication|ition|sion|ion|ing|ies|s|y)$/, '$1');
}

function createSearchIndex() {
  return TOPICS.map(topic => {
    const modeNames = LANGUAGES.map(language =>
      translateMessage(language, `modes.${topic.mode}`),
    );
    return {
      topic,
      text: normalizeText(
        [
          topic.titleEn,
          topic.titleZh,
          topic.id,
          ...modeNames,
          ...listPepUnitTitles(topic),
        ].join('|'),
      ),
    };
  });
}

function findTopics(terms: string[]): Topic[] {
  const stems = terms.map(term => removeSuffix(normalizeText(term)));
  searchIndex ??= createSearchIndex();
  return searchIndex
    .filter(({ text }) => stems.every(stem => text.includes(stem)))
    .map(({ topic }) => topic);
}

/** Searches titles, mode names and textbook units in both languages: for the whole query, or else for all of its words. */
export function searchTopics(query: string): Topic[] {
  const phraseMatches = findTopics([query]);
  return phraseMatches.length > 0
    ? phraseMatches
    : findTopics(query.split(/\s+/));
}
