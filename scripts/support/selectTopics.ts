import { readFileSync } from 'node:fs';
import { getTopic, TOPICS } from '../../src/curriculum/catalog';
import {
  GRADE_IDS,
  type GradeId,
  type Topic,
} from '../../src/types/curriculum';

export const TOPIC_OPTIONS = {
  topic: { type: 'string' },
  grade: { type: 'string' },
  family: { type: 'string' },
} as const;

/** Accepts "G3", "3", "k" and "Pre-K". */
function parseGrade(text: string): GradeId {
  const name = text.replace(/[\s-]/g, '').toLowerCase();
  const gradeId = GRADE_IDS.find(id =>
    [name, `g${name}`].includes(id.toLowerCase()),
  );
  if (!gradeId) {
    throw new Error(
      `Unknown --grade "${text}". Expected one of ${GRADE_IDS.join(', ')}.`,
    );
  }
  return gradeId;
}

function readFamily(family: string): Topic[] {
  return JSON.parse(
    readFileSync(`src/curriculum/topics/${family}.json`, 'utf8'),
  );
}

/** `topic` and `family` are comma-separated lists. With no option, selects every topic. */
export function selectTopics({
  topic,
  grade,
  family,
}: {
  topic?: string;
  grade?: string;
  family?: string;
}): Topic[] {
  const topics =
    topic?.split(',').map(id => getTopic(id.trim())) ??
    family?.split(',').flatMap(readFamily) ??
    TOPICS;
  return topics.filter(
    ({ gradeId }) => grade === undefined || gradeId === parseGrade(grade),
  );
}
