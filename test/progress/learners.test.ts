import {
  countNameCharacters,
  createLearner,
  findNameProblem,
} from '../../src/progress/learners';

test.each([
  ['乐乐', 2],
  ['Jose\u0301', 4],
  ['𠮷', 1],
  ['\u3000Mia \n', 3],
])('%j has %i characters', (name, expected) => {
  expect(countNameCharacters(name)).toBe(expected);
});

test.each([
  [' \u200b ', 'empty'],
  ['𠮷'.repeat(20), undefined],
  ['a'.repeat(21), 'tooLong'],
])('the problem with the name %j is %s', (name, expected) => {
  expect(findNameProblem(name)).toBe(expected);
});

test('a new learner gets the least used color', () => {
  const others = [{ avatarColor: 'sky' }, { avatarColor: 'lilac' }];
  expect(
    createLearner('id', { name: 'Kai' }, others, new Date()).avatarColor,
  ).toBe('coral');
});
