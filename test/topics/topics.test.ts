import { TOPICS } from '../../src/curriculum/catalog';
import { checkTopic } from './checkTopic';

const SEED_COUNT = 50;

test.each(TOPICS)(
  '$id passes every check of its maths, wording and figures',
  topic => {
    expect(checkTopic(topic, SEED_COUNT).slice(0, 5)).toEqual([]);
  },
);
