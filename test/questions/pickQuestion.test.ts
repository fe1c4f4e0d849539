import { getTopic, TOPICS } from '../../src/curriculum/catalog';
import { createCorrectResponse } from '../../dev/sample/responses';
import { listExampleFrames } from '../../src/practice/example';
import { gradeResponse } from '../../src/practice/grading';
import {
  pickNextQuestion,
  pickSimilarQuestion,
} from '../../src/questions/pickQuestion';
import { getIdentity } from '../../src/questions/question';
import { EXEMPTIONS } from '../topics/exemptions';

function pickSession(topic, seed, learnerGrade = topic.gradeId) {
  const questions = [];
  while (questions.length < 10) {
    questions.push(
      pickNextQuestion(
        { topic, seed, learnerGrade, currency: 'USD' },
        questions,
      ),
    );
  }
  return questions;
}

function countEasyQuestions(learnerGrade) {
  return pickSession(getTopic('add-unlike-fractions'), 1, learnerGrade).filter(
    ({ level }) => level === 'easy',
  ).length;
}

test.each([
  ['G3', 10],
  ['G5', 4],
  ['G7', 2],
])(
  'a %s learner gets %i easy questions of a grade 5 topic',
  (learnerGrade, expected) => {
    expect(countEasyQuestions(learnerGrade)).toBe(expected);
  },
);

describe('in every topic', () => {
  const sessions = TOPICS.map(topic => ({
    topic,
    questions: pickSession(topic, 3),
  }));
  const findFailingTopicIds = isValid =>
    sessions.filter(session => !isValid(session)).map(({ topic }) => topic.id);

  test('no question repeats until the pool runs out', () => {
    const failing = findFailingTopicIds(({ topic, questions }) => {
      const identities = questions
        .slice(0, EXEMPTIONS[topic.id]?.poolSize)
        .map(getIdentity);
      return new Set(identities).size === identities.length;
    });
    expect(failing).toEqual([]);
  });

  test('no question comes twice running', () => {
    const failing = findFailingTopicIds(({ questions }) =>
      questions
        .slice(1)
        .every(
          (question, index) =>
            getIdentity(question) !== getIdentity(questions[index]),
        ),
    );
    expect(failing).toEqual([]);
  });

  test('an example is a different question', () => {
    const failing = findFailingTopicIds(({ topic, questions }) =>
      questions.every(
        question =>
          getIdentity(pickSimilarQuestion(topic, question, 5)) !==
          getIdentity(question),
      ),
    );
    expect(failing).toEqual([]);
  });

  test('the result of each example step can be typed', () => {
    const failing = findFailingTopicIds(({ questions }) =>
      questions
        .flatMap(question => listExampleFrames(question, true))
        .flatMap(frame => frame.challenge ?? [])
        .every(
          answer =>
            gradeResponse({ answer, slips: [] }, createCorrectResponse(answer))
              .kind === 'correct',
        ),
    );
    expect(failing).toEqual([]);
  });
});
