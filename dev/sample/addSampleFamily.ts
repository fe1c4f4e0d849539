import { listTopics } from '../../src/curriculum/catalog';
import { createRange } from '../../src/math/integers';
import { MAX_SEED, Random } from '../../src/math/random';
import {
  advanceSession,
  createAttemptRecord,
  createSession,
  createSessionRecord,
  getCurrentRound,
  isSessionFinished,
  submitToSession,
} from '../../src/practice/session';
import {
  createLearner,
  type LearnerDetails,
} from '../../src/progress/learners';
import { createUuid } from '../../src/services/randomValues';
import { FileRepository } from '../../src/storage/FileRepository';
import type { FileSystem } from '../../src/storage/FileSystem';
import type { Repository } from '../../src/storage/Repository';
import type { Topic } from '../../src/types/curriculum';
import type { Learner } from '../../src/types/records';
import { createCorrectResponse, createWrongResponse } from './responses';
import { StagingFileSystem } from './StagingFileSystem';

const FAMILY: LearnerDetails[] = [
  { name: 'Mia', grade: 'G3', language: 'en' },
  { name: '乐乐', grade: 'K', language: 'zh' },
  { name: 'Kai', grade: 'G9', language: 'en' },
];
const MS_PER_DAY = 86_400_000;
const MS_PER_TRY = 20_000;

/** Plays a whole session through the real engine, so that its misses can be rebuilt. */
async function playSession(
  repository: Repository,
  learner: Learner,
  topic: Topic,
  startTime: number,
  random: Random,
) {
  let session = createSession(
    createUuid(),
    learner,
    topic,
    random.pickInteger(0, MAX_SEED),
  );
  let time = startTime;
  const successRate = 0.4 + 0.11 * ((topic.order * 7) % 6);
  await repository.startSession(createSessionRecord(session, new Date(time)));
  while (!isSessionFinished(session)) {
    session = advanceSession(session);
    time += MS_PER_TRY;
    const { question } = getCurrentRound(session);
    const response = random.pickBoolean(successRate)
      ? createCorrectResponse(question.answer)
      : createWrongResponse(question);
    session = submitToSession(session, response, time);
    if (getCurrentRound(session).status !== 'answering') {
      await repository.recordAttempt(
        createAttemptRecord(session, new Date(time)),
      );
    }
  }
  await repository.completeSession({
    id: session.id,
    learnerId: learner.id,
    status: 'completed',
    endedAt: new Date(time).toISOString(),
  });
}

/** Three learners with a month of practice, ending today. */
export async function addSampleFamily(fileSystem: FileSystem): Promise<void> {
  const staging = new StagingFileSystem();
  const repository = new FileRepository(staging);
  const random = new Random(7);
  for (const details of FAMILY) {
    const learner = createLearner(
      createUuid(),
      details,
      await repository.listLearners(),
      new Date(),
    );
    const topics = listTopics(learner.grade);
    const practiceDays = createRange(0, 29)
      .filter(daysAgo => daysAgo < 4 || random.pickBoolean(0.5))
      .reverse();
    for (const [index, daysAgo] of practiceDays.entries()) {
      const topic = topics[Math.floor(index * 0.7)];
      await repository.saveLearner({ ...learner, lastTopicId: topic.id });
      await playSession(
        repository,
        learner,
        topic,
        Date.now() - daysAgo * MS_PER_DAY - 20 * MS_PER_TRY,
        random,
      );
    }
  }
  await staging.copyTo(fileSystem);
}
