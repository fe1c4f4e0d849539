import { Random } from '../../src/math/random';
import { addDays } from '../../src/progress/dates';
import { FileRepository } from '../../src/storage/FileRepository';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { MemoryRepository } from '../fakes/MemoryRepository';
import {
  createTestAttempt,
  createTestLearner,
  createTestSession,
} from '../fakes/records';

export const TOPIC_IDS = ['perimeter', 'slope', 'discounts'];

/** A seeded sequence of Repository calls, each as [methodName, ...arguments]. */
export function createRandomCalls(seed, callCount) {
  const random = new Random(seed);
  const learners = [];
  const calls = [];
  let session;

  function pickCall(index) {
    const roll = random.pickInteger(1, 100);
    if (learners.length === 0 || (roll <= 2 && learners.length < 3)) {
      learners.push(
        createTestLearner({
          id: `learner-${index}`,
          name: `Name ${index}.`,
          createdAt: new Date(index).toISOString(),
        }),
      );
      return ['saveLearner', learners.at(-1)];
    }
    const learner = random.pickBoolean(0.7)
      ? learners[0]
      : random.pickOne(learners);
    if (!session || roll <= 32) {
      session = createTestSession({
        id: `session-${index}`,
        learnerId: learner.id,
        topicId: random.pickOne(TOPIC_IDS),
      });
      return ['startSession', session];
    }
    if (roll <= 82) {
      const miss = random.pickBoolean(0.3) && {
        correct: false,
        tries: 2,
        slipIds: ['swappedCoordinates'],
      };
      return [
        'recordAttempt',
        createTestAttempt(session, index, {
          localDate: addDays('2026-12-27', Math.floor(index / 20)),
          ...miss,
        }),
      ];
    }
    if (roll <= 94) {
      return [
        'completeSession',
        {
          ...session,
          status: random.pickOne(['completed', 'quit']),
          endedAt: new Date(index).toISOString(),
        },
      ];
    }
    if (roll <= 97) {
      return ['resetTopic', learner.id, random.pickOne(TOPIC_IDS)];
    }
    return roll <= 98 || learners.length === 1
      ? ['saveLearner', { ...learner, speechRate: 1.5 }]
      : ['deleteLearner', learners.pop().id];
  }

  while (calls.length < callCount) {
    calls.push(pickCall(calls.length));
  }
  return calls;
}

export async function applyCalls(repository, calls) {
  for (const [methodName, ...callArguments] of calls) {
    await repository[methodName](...callArguments);
  }
  return repository;
}

/** Everything that a repository reports. */
export async function readState(repository) {
  const state = [];
  for (const learner of await repository.listLearners()) {
    const histories = await Promise.all(
      TOPIC_IDS.map(topicId =>
        repository.loadTopicHistory(learner.id, topicId),
      ),
    );
    state.push({
      learner,
      progress: await repository.progressFor(learner),
      histories,
    });
  }
  return state;
}

export async function getExpectedState(calls) {
  return readState(await applyCalls(new MemoryRepository(), calls));
}

export async function launchRepository(fileSystem) {
  const repository = new FileRepository(fileSystem);
  await repository.markActiveSessionsQuit();
  return repository;
}

export async function createFilesFromCalls(calls) {
  const fileSystem = new MemoryFileSystem();
  await applyCalls(new FileRepository(fileSystem), calls);
  return fileSystem.snapshotFiles();
}

/** One learner with `sessionCount` finished sessions of one attempt each, on alternating topics. */
export function createHistoryCalls(
  sessionCount,
  learner = createTestLearner(),
) {
  const sessions = Array.from({ length: sessionCount }, (_, index) =>
    createTestSession({
      id: `session-${index}`,
      learnerId: learner.id,
      topicId: TOPIC_IDS[index % 2],
    }),
  );
  return [
    ['saveLearner', learner],
    ...sessions.flatMap(session => [
      ['startSession', session],
      [
        'recordAttempt',
        createTestAttempt(session, 1, { correct: false, tries: 2 }),
      ],
      [
        'completeSession',
        { ...session, status: 'quit', endedAt: session.startedAt },
      ],
    ]),
  ];
}
