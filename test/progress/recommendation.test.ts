import { listTopics, TOPICS } from '../../src/curriculum/catalog';
import {
  accumulateProgress,
  EMPTY_PROGRESS,
} from '../../src/progress/accumulateProgress';
import {
  findNextTopic,
  recommendTopic,
} from '../../src/progress/recommendation';
import { createTestSessionLog } from '../fakes/records';

const GRADE_TOPICS = listTopics('G3');

/** `outcomesByIndex` gives the history of the grade's topics, in catalog order. */
function getRecommendedIndex(outcomesByIndex) {
  const sessions = outcomesByIndex.map((outcomes, index) =>
    createTestSessionLog(GRADE_TOPICS[index].id, outcomes),
  );
  return GRADE_TOPICS.indexOf(
    recommendTopic('G3', accumulateProgress(EMPTY_PROGRESS, sessions)).topic,
  );
}

test('the least accurate topic with five attempts is recommended', () => {
  expect(getRecommendedIndex(['11111', 'xxxx', '111xx'])).toBe(2);
});

test('ties go to catalog order', () => {
  expect(getRecommendedIndex(['11111', '111xx', '111xx'])).toBe(1);
});

test('with no topic at five attempts, the next unpracticed one is recommended', () => {
  expect(getRecommendedIndex(['xx', '1'])).toBe(2);
});

test('with every topic practiced but none five times, the least practiced is recommended', () => {
  expect(
    getRecommendedIndex(
      GRADE_TOPICS.map((_, index) => (index === 7 ? '1' : '11')),
    ),
  ).toBe(7);
});

test("the next topic after a grade's last is the next grade's first", () => {
  expect(findNextTopic(GRADE_TOPICS.at(-1))).toBe(listTopics('G4')[0]);
});

test('there is no topic after the last of grade 9', () => {
  expect(findNextTopic(TOPICS.at(-1))).toBeUndefined();
});
