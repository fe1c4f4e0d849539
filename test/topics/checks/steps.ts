import { compareGrades, getTopic } from '../../../src/curriculum/catalog';
import { formatLine } from '../../../src/wording/plainText';
import { collectNodes, evaluate } from '../../solvers/evaluate';
import { evaluateInBaseUnits } from '../../solvers/units';
import { includesNumber, listAnswerNumbers } from './answerNumbers';
import { findFalseEquations } from './equations';

/** Magnitudes, because x − 3 writes the coefficient −3 as an operator and a 3. */
function listMagnitudes(steps) {
  const nodes = collectNodes(steps.map(step => [step.en, step.equation]));
  const unwrittenCoefficients = nodes.some(
    ({ kind }) => kind === 'variable' || kind === 'root',
  )
    ? [0, 1]
    : [];
  return [
    ...unwrittenCoefficients,
    ...nodes
      .flatMap(node => [evaluate(node), evaluateInBaseUnits(node)])
      .map(Math.abs),
  ];
}

function doStepsReachAnswer({ steps, answer }) {
  if (answer.kind === 'time') {
    const times = [
      ...collectNodes(steps.map(step => [step.en, step.equation])),
      ...steps.map(step => step.diagram),
    ];
    return times.some(
      time =>
        time?.hour % 12 === answer.hour % 12 && time.minute === answer.minute,
    );
  }
  const magnitudes = listMagnitudes(steps);
  return listAnswerNumbers(answer).every(number =>
    includesNumber(magnitudes, Math.abs(number)),
  );
}

export function* checkSteps(question) {
  const minStepCount =
    compareGrades(getTopic(question.topicId).gradeId, 'G2') >= 0 ? 2 : 1;
  if (question.steps.length < minStepCount) {
    yield `expected at least ${minStepCount} steps, got ${question.steps.length}`;
  }
  for (const equation of findFalseEquations(question)) {
    yield `false equation: ${formatLine(equation, 'en')}`;
  }
  if (!doStepsReachAnswer(question)) {
    yield `the steps never reach the answer ${listAnswerNumbers(question.answer)}`;
  }
}
