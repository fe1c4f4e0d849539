import { listFormSamples } from '../../dev/gallery/formSamples';
import { TOPICS } from '../../src/curriculum/catalog';
import { evaluate } from '../solvers/evaluate';
import { checkSecondSolver } from './checks/secondSolver';

/** One copy of `values` for each index, with the value at that index increased by 1. */
function listIncrementedCopies(values) {
  return values.map((value, index) => values.with(index, evaluate(value) + 1));
}

// By answer kind: the field overrides that each make the key wrong.
const KEY_MUTATIONS = {
  choice: ({ choices, correctIndex }) =>
    [...choices.keys()]
      .filter(index => index !== correctIndex)
      .map(index => ({ correctIndex: index })),
  keypad: answer =>
    listIncrementedCopies(answer.values).map(values => ({ values })),
  money: ({ cents }) => [{ cents: cents + 1 }],
  point: answer =>
    listIncrementedCopies(answer.point).map(point => ({ point })),
  time: ({ hour, minute }) => [
    { hour: hour + 1 },
    { minute: (minute + 1) % 60 },
  ],
};

function passesSolverCheck(question) {
  return [...checkSecondSolver(question)].length === 0;
}

function listUndetectedMutations(question) {
  const { answer, form, seed } = question;
  return KEY_MUTATIONS[answer.kind](answer)
    .filter(mutation =>
      passesSolverCheck({ ...question, answer: { ...answer, ...mutation } }),
    )
    .map(mutation => ({ form, seed, mutation }));
}

test.each(TOPICS)(
  'the solver check rejects a wrong key in every form of $id',
  topic => {
    expect(listFormSamples(topic, 1).flatMap(listUndetectedMutations)).toEqual(
      [],
    );
  },
);
