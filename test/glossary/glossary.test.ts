import { pinyin } from 'pinyin-pro';
import { doesMeaningRevealAnswer } from '../../src/glossary/giveaways';
import {
  findPromptTerms,
  getTerm,
  markTerms,
  TERMS,
} from '../../src/glossary/glossary';
import { createNumberAnswer } from '../../src/questions/answers';
import { typesetLine } from '../../src/wording/typeset';

/** Where the library picks the wrong reading of a character that has several. */
const READING_CORRECTIONS = {
  差: 'chā',
  极差: 'jíchā',
  方差: 'fāngchā',
  四舍五入: 'sìshěwǔrù',
  倒数: 'dàoshù',
  切线: 'qiēxiàn',
  散点图: 'sǎndiǎntú',
};

function formatMarks(prompt, language) {
  const runs = markTerms(
    typesetLine(prompt[language], language),
    findPromptTerms(prompt),
    language,
  );
  return runs.map(({ text, termId }) => (termId ? `[${text}]` : text)).join('');
}

test('there are at least 200 terms, each with its own id', () => {
  expect(new Set(TERMS.map(({ en }) => en)).size).toBe(TERMS.length);
  expect(TERMS.length).toBeGreaterThanOrEqual(200);
});

test('the pinyin agrees with pinyin-pro', () => {
  const removeSeparators = syllables => syllables.replace(/[ '-]/g, '');
  const expected = TERMS.map(
    ({ zh }) =>
      `${zh} ${removeSeparators(READING_CORRECTIONS[zh] ?? pinyin(zh, { toneSandhi: false }))}`,
  );
  expect(
    TERMS.map(term => `${term.zh} ${removeSeparators(term.pinyin)}`),
  ).toEqual(expected);
});

test('the longest term is marked', () => {
  expect(
    formatMarks({ en: 'Two right triangles.', zh: '两个直角三角形。' }, 'en'),
  ).toBe('Two [right triangles].');
});

test('和 is marked as a sum and not as "and"', () => {
  expect(
    formatMarks({ en: 'Find the sum of 3 and 5.', zh: '求3和5的和。' }, 'zh'),
  ).toBe('求3和5的[和]。');
});

test('a word is not marked in its everyday sense', () => {
  expect(
    formatMarks({ en: 'What does it mean?', zh: '它表示什么？' }, 'en'),
  ).toBe('What does it mean?');
});

test.each([
  [6, true],
  [720, false],
])(
  'for the answer %i, it is %s that the meaning of "hexagon" reveals it',
  (value, expected) => {
    expect(
      doesMeaningRevealAnswer(getTerm('hexagon'), {
        answer: createNumberAnswer(value),
        prompt: { en: 'A hexagon has sides of 5 cm.' },
      }),
    ).toBe(expected);
  },
);
