import { describeDiagram } from '../../../src/figures/diagrams';
import { getChoiceWords } from '../../../src/questions/questionText';
import { formatLine } from '../../../src/wording/plainText';
import { collectNumbers } from '../../solvers/evaluate';
import { includesNumber, listAnswerNumbers } from './answerNumbers';
import { getScene } from './content';

const MIN_SAMPLE_COUNT = 8;
const MAX_COINCIDENCE_RATE = 0.9;

function listDiagramNumbers(diagram) {
  if (!diagram) {
    return [];
  }
  const labelNumbers = getScene(diagram, 'zh')
    .elements.filter(({ kind }) => kind === 'label')
    .map(({ runs }) =>
      parseFloat(
        runs
          .map(run => run.text ?? ' ')
          .join('')
          .replace('−', '-'),
      ),
    );
  return [...labelNumbers, ...collectNumbers(describeDiagram(diagram).en)];
}

function containsAnswer(numbers, answer) {
  const answerNumbers = listAnswerNumbers(answer);
  return (
    answerNumbers.length > 0 &&
    answerNumbers.every(number => includesNumber(numbers, number))
  );
}

export function* checkHint({ prompt, display, diagram, answer, hint }) {
  if (!containsAnswer(collectNumbers([hint.en, hint.zh]), answer)) {
    return;
  }
  const givenNumbers = [
    ...collectNumbers([prompt.en, prompt.zh, display, answer.layout]),
    ...listDiagramNumbers(diagram),
  ];
  if (
    !containsAnswer(
      givenNumbers.flatMap(number => [number, -number]),
      answer,
    )
  ) {
    yield `the hint gives the answer: ${formatLine(hint.en, 'en')}`;
  }
}

function isAnswerNamedInPrompt(question) {
  const { answer, prompt } = question;
  const words =
    answer.kind === 'choice'
      ? getChoiceWords(question, answer.choices[answer.correctIndex])
      : '';
  return words !== '' && formatLine(prompt.en, 'en').includes(words);
}

/** A picture may hold the answer by coincidence, so a form fails only if it nearly always does. */
export function* checkSystematicGiveaways(questions, { readsDiagram }) {
  for (const form of new Set(questions.map(question => question.form))) {
    const samples = questions.filter(question => question.form === form);
    const isSystematic = predicate =>
      samples.length >= MIN_SAMPLE_COUNT &&
      samples.filter(predicate).length > samples.length * MAX_COINCIDENCE_RATE;
    const isAnswerInDiagram = ({ diagram, answer }) =>
      answer.kind !== 'point' &&
      containsAnswer(listDiagramNumbers(diagram), answer);
    if (!readsDiagram && isSystematic(isAnswerInDiagram)) {
      yield `form ${form}: the diagram or its description states the answer`;
    }
    if (isSystematic(isAnswerNamedInPrompt)) {
      yield `form ${form}: the number words under the right option repeat the prompt`;
    }
  }
}
