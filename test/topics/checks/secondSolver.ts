import { SOLVERS } from '../../solvers';
import { isClose } from '../../solvers/evaluate';
import { sortAscending } from '../../solvers/lists';
import { createLearnerView } from '../learnerView';
import { listAnswerNumbers } from './answerNumbers';

function toChoicePredicate(solution) {
  if (typeof solution === 'function') {
    return solution;
  }
  return choice =>
    typeof solution === 'string'
      ? choice.text === solution
      : isClose(choice.value, solution);
}

function normalizeNumbers(answer, numbers) {
  if (answer.kind === 'time') {
    return [(((numbers[0] * 60 + numbers[1]) % 720) + 720) % 720];
  }
  return answer.isAnyOrder ? sortAscending(numbers) : numbers;
}

export function* checkSecondSolver(question) {
  const { answer, topicId } = question;
  if (!SOLVERS[topicId]) {
    yield 'the topic has no second solver';
    return;
  }
  const view = createLearnerView(question);
  const solution = SOLVERS[topicId](view);
  if (answer.kind === 'choice') {
    const matches = view.choices.filter(toChoicePredicate(solution));
    if (
      matches.length !== 1 ||
      matches[0] !== view.choices[answer.correctIndex]
    ) {
      yield `the solver accepts [${matches.map(({ text }) => text).join(' | ')}], the key is ${view.choices[answer.correctIndex].text}`;
    }
    return;
  }
  const actual = normalizeNumbers(answer, [solution].flat());
  const expected = normalizeNumbers(answer, listAnswerNumbers(answer));
  if (
    actual.length !== expected.length ||
    !actual.every((value, index) => isClose(value, expected[index]))
  ) {
    yield `the solver gives ${actual}, the key is ${expected}`;
  }
}
