import { listFormSamples } from '../../dev/gallery/formSamples';
import { getTopic } from '../../src/curriculum/catalog';
import { math } from '../../src/math/notation';
import { createNumberAnswer } from '../../src/questions/answers';
import { text } from '../../src/wording/text';
import { checkQuestion } from './checkTopic';

const QUESTION = listFormSamples(getTopic('exterior-angles'), 1).find(
  ({ form }) => form === 'exterior',
);
const { answer, diagram, steps } = QUESTION;

function addStep(equation) {
  return { steps: [...steps, { en: 'Check.', zh: '检验。', equation }] };
}

test('the unmodified question passes', () => {
  expect(checkQuestion(QUESTION)).toEqual([]);
});

test.each([
  ['solver', 'a wrong key', { answer: createNumberAnswer(1) }],
  ['steps', 'a false sum', addStep(math`40 + 60 = 110`)],
  ['steps', 'a false identity', addStep(math`2(x + 3) = 2x + 3`)],
  [
    'steps',
    'a line that its solution does not satisfy',
    addStep([math`3x = 15`, math`x = 4`]),
  ],
  [
    'input',
    'more boxes than values',
    { answer: { ...answer, layout: math`□ + □` } },
  ],
  [
    'hint',
    'the answer in the hint',
    { hint: { en: text`Try ${answer.values[0]}.`, zh: '想一想。' } },
  ],
  ['wording', '1x', { display: math`1x + 2` }],
  ['wording', '1 apples', { prompt: { en: 'Take 1 apples.', zh: '拿一个。' } }],
  [
    'wording',
    'English in Chinese',
    { prompt: { en: 'Find it.', zh: '求angle。' } },
  ],
  [
    'wording',
    'a symbol in speech',
    { prompt: { en: 'Find a + b.', zh: '求和。' } },
  ],
  [
    'wording',
    'a character outside the fonts',
    { prompt: { en: 'Find it.', zh: '求龘。' } },
  ],
  [
    'figures',
    'an angle drawn at another size',
    {
      diagram: { ...diagram, angles: [{ vertices: 'ABC', label: math`130°` }] },
    },
  ],
  [
    'figures',
    'overlapping labels',
    { diagram: { type: 'numberLine', minimum: 1000, maximum: 1020 } },
  ],
])('the %s check catches %s', (expectedCheck, _, changes) => {
  expect(
    checkQuestion({ ...QUESTION, ...changes }).map(({ check }) => check),
  ).toContain(expectedCheck);
});
