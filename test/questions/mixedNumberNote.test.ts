import { buildSeededQuestion } from '../../dev/gallery/formSamples';
import FRACTION_TOPICS from '../../src/curriculum/topics/fractions.json';
import MODELING_TOPICS from '../../src/curriculum/topics/modeling.json';
import REAL_NUMBER_TOPICS from '../../src/curriculum/topics/realNumbers.json';
import { formatLine } from '../../src/wording/plainText';
import { collectNodes, evaluate } from '../solvers/evaluate';
import { listIntegers } from '../solvers/search';

const QUESTIONS = [
  ...FRACTION_TOPICS,
  ...REAL_NUMBER_TOPICS,
  ...MODELING_TOPICS,
].flatMap(topic =>
  listIntegers(1, 100).map(seed => buildSeededQuestion(topic, seed)),
);

function hasImproperAnswer({ answer }) {
  return collectNodes(answer.values).some(
    node => node.kind === 'fraction' && evaluate(node) > 1,
  );
}

function hasMixedNumberNote({ prompt }) {
  return (
    formatLine(prompt.en, 'en').includes('mixed number') &&
    formatLine(prompt.zh, 'zh').includes('带分数')
  );
}

function listForms(questions) {
  return [
    ...new Set(questions.map(({ topicId, form }) => `${topicId}/${form}`)),
  ];
}

test('a form whose answer can be an improper fraction rules out mixed numbers on every question', () => {
  const improperForms = listForms(QUESTIONS.filter(hasImproperAnswer));
  const formsWithoutNote = listForms(
    QUESTIONS.filter(question => !hasMixedNumberNote(question)),
  );

  expect(improperForms).toContain('add-unlike-fractions/add');
  expect(improperForms.filter(form => formsWithoutNote.includes(form))).toEqual(
    [],
  );
});
