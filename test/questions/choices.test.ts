import { Random } from '../../src/math/random';
import { createChoiceAnswer, OBJECTS } from '../../src/questions/authoring';
import {
  buildChoiceAnswer,
  keepRepeatedDistractors,
} from '../../src/questions/choices';

const [APPLE, CAR, PEAR] = [OBJECTS.apple, OBJECTS.car, OBJECTS.pear].map(
  noun => ({ type: 'picture', noun }),
);

function listOfferedNouns(draft, slips = []) {
  return buildChoiceAnswer(draft, slips, new Random(1))
    .choices.map(({ diagram }) => diagram.noun.one)
    .sort();
}

test('identical distractors are merged by default', () => {
  const draft = createChoiceAnswer(APPLE, [CAR, CAR, PEAR]);
  expect(listOfferedNouns(draft)).toEqual(['apple', 'car', 'pear']);
});

describe('keepRepeatedDistractors', () => {
  const draft = keepRepeatedDistractors(createChoiceAnswer(APPLE, [CAR, CAR]));

  test('offers every copy of a distractor', () => {
    expect(listOfferedNouns(draft)).toEqual(['apple', 'car', 'car']);
  });

  test('merges a slip that equals a distractor', () => {
    expect(listOfferedNouns(draft, [CAR])).toEqual(['apple', 'car', 'car']);
  });

  test('offers a slip that equals no distractor', () => {
    expect(listOfferedNouns(draft, [PEAR])).toContain('pear');
  });

  test('never repeats the correct option', () => {
    const overlappingDraft = keepRepeatedDistractors(
      createChoiceAnswer(APPLE, [APPLE, APPLE, CAR]),
    );
    expect(listOfferedNouns(overlappingDraft)).toEqual(['apple', 'car']);
  });
});
