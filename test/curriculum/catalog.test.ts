import { readFileSync } from 'node:fs';
import {
  createCurriculumPage,
  CURRICULUM_PAGE_PATH,
} from '../../scripts/support/curriculumPage';
import { listTopics, TOPICS } from '../../src/curriculum/catalog';
import { searchTopics } from '../../src/curriculum/searchTopics';
import { listPepUnitTitles } from '../../src/curriculum/standards';
import { GRADE_IDS, MODES } from '../../src/types/curriculum';

test('there are 380 topics with distinct ids', () => {
  expect([TOPICS.length, new Set(TOPICS.map(({ id }) => id)).size]).toEqual([
    380, 380,
  ]);
});

test('the topics cover exactly the eleven modes', () => {
  expect(new Set(TOPICS.map(({ mode }) => mode))).toEqual(new Set(MODES));
});

test.each(GRADE_IDS)('difficulty climbs from 1 to 5 through %s', gradeId => {
  expect(
    listTopics(gradeId)
      .map(({ difficulty }) => difficulty)
      .join(''),
  ).toMatch(/^1+2+3+4+5+$/);
});

test('every 人教版 tag has a unit title', () => {
  expect(
    TOPICS.flatMap(listPepUnitTitles).filter(title =>
      title.includes('undefined'),
    ),
  ).toEqual([]);
});

test('the curriculum page is current', () => {
  expect(readFileSync(CURRICULUM_PAGE_PATH, 'utf8')).toBe(
    createCurriculumPage(),
  );
});

describe('search', () => {
  test.each([
    'FRACTIONS',
    '  fractions\u3000',
    'ｆｒａｃｔｉｏｎｓ',
    'frac tions',
  ])('finds the same topics for %j as for "fractions"', query => {
    expect(searchTopics(query)).toEqual(searchTopics('fractions'));
  });

  test.each([
    ['add fractions', 'add-unlike-fractions'],
    ['o’clock', 'oclock'],
    ['multiplication', 'multiply-decimals'],
    ['一元二次方程', 'discriminant'],
    ['异分母 fractions', 'add-unlike-fractions'],
  ])('for %j finds %s', (query, topicId) => {
    expect(searchTopics(query).map(({ id }) => id)).toContain(topicId);
  });
});
