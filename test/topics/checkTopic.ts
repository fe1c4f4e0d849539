import { buildSeededQuestion } from '../../dev/gallery/formSamples';
import { checkFigures } from './checks/figures';
import { checkHint, checkSystematicGiveaways } from './checks/giveaways';
import { checkInput } from './checks/input';
import { checkSecondSolver } from './checks/secondSolver';
import { checkSteps } from './checks/steps';
import { checkChoicePositions, checkPoolSize } from './checks/variety';
import { checkWording } from './checks/wording';
import { EXEMPTIONS } from './exemptions';

const QUESTION_CHECKS = {
  solver: checkSecondSolver,
  steps: checkSteps,
  input: checkInput,
  hint: checkHint,
  wording: checkWording,
  figures: checkFigures,
};

function describeError(error) {
  return `threw ${error.stack.split('\n').slice(0, 7).join('\n')}`;
}

function collectFaults(check, listMessages) {
  try {
    return [...listMessages()].map(message => ({ check, message }));
  } catch (error) {
    return [{ check, message: describeError(error) }];
  }
}

export function checkQuestion(question) {
  return Object.entries(QUESTION_CHECKS)
    .flatMap(([name, check]) =>
      collectFaults(name, () =>
        check(question, EXEMPTIONS[question.topicId] ?? {}),
      ),
    )
    .map(fault => ({ ...fault, form: question.form, seed: question.seed }));
}

/** Every fault in `seedCount` questions of `topic`. */
export function checkTopic(topic, seedCount, firstSeed = 1) {
  const exemptions = EXEMPTIONS[topic.id] ?? {};
  const questions = [];
  const buildFaults = [];
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    try {
      questions.push(buildSeededQuestion(topic, seed));
    } catch (error) {
      buildFaults.push({ check: 'build', seed, message: describeError(error) });
    }
  }
  return [
    ...buildFaults,
    ...questions.flatMap(checkQuestion),
    ...collectFaults('giveaway', () =>
      checkSystematicGiveaways(questions, exemptions),
    ),
    ...collectFaults('positions', () => checkChoicePositions(questions)),
    ...(buildFaults.length === 0
      ? collectFaults('pool', () => checkPoolSize(topic, exemptions))
      : []),
  ];
}
