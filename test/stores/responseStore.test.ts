import { createNumberAnswer } from '../../src/questions/answers';
import { createResponseStore } from '../../src/stores/responseStore';

test.each([
  ['13', '14', '14'],
  ['-4', '5', '5'],
  ['4', '-', '-4'],
  ['4', '-5', '-5'],
  ['-4', '-5', '-5'],
  ['3', '/4', '3/4'],
])('with %s selected, typing %s gives %s', (selectedEntry, keys, expected) => {
  const store = createResponseStore(createNumberAnswer(1));
  const { pressKey, selectBox } = store.getState();
  [...selectedEntry].forEach(pressKey);
  selectBox(0);
  [...keys].forEach(pressKey);
  expect(store.getState().response.entries).toEqual([expected]);
});
