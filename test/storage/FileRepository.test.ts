import { createRange } from '../../src/math/integers';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { MemoryRepository } from '../fakes/MemoryRepository';
import {
  createTestAttempt,
  createTestLearner,
  createTestSession,
} from '../fakes/records';
import {
  applyCalls,
  createFilesFromCalls,
  createHistoryCalls,
  createRandomCalls,
  getExpectedState,
  launchRepository,
  readState,
} from './repositoryCalls';

test.each(createRange(1, 20))(
  'random calls with relaunches give the same results as in memory (seed %i)',
  async seed => {
    const calls = createRandomCalls(seed, 240);
    const fileSystem = new MemoryFileSystem();
    const reference = new MemoryRepository();
    for (const start of createRange(0, calls.length - 1, 20)) {
      const batch = [
        ['markActiveSessionsQuit'],
        ...calls.slice(start, start + 20),
      ];
      const repository = await applyCalls(
        await launchRepository(fileSystem),
        batch,
      );
      expect(await readState(repository)).toEqual(
        await readState(await applyCalls(reference, batch)),
      );
    }
  },
);

test.each(createRange(1, 10))(
  'calls made on a full disk are all stored by the first write with space (seed %i)',
  async seed => {
    const calls = [
      ...createRandomCalls(seed, 150),
      ['saveLearner', createTestLearner({ id: 'last' })],
    ];
    const fileSystem = new MemoryFileSystem();
    const repository = await applyCalls(
      await launchRepository(fileSystem),
      calls.slice(0, 50),
    );
    fileSystem.isFull = true;
    await Promise.allSettled(
      calls.slice(50, -1).map(call => applyCalls(repository, [call])),
    );
    expect(await readState(repository)).toEqual(
      await getExpectedState(calls.slice(0, -1)),
    );

    fileSystem.isFull = false;
    await applyCalls(repository, calls.slice(-1));
    expect(await readState(await launchRepository(fileSystem))).toEqual(
      await getExpectedState(calls),
    );
  },
);

test('launching reads no history', async () => {
  const fileSystem = new MemoryFileSystem(
    await createFilesFromCalls(createHistoryCalls(35)),
  );
  await launchRepository(fileSystem);
  expect(fileSystem.readPaths).toEqual(['learners/learner-1/profile.json']);
});

test('saving an answer reads no full segment and rewrites only the open one', async () => {
  const fileSystem = new MemoryFileSystem(
    await createFilesFromCalls(createHistoryCalls(35)),
  );
  const repository = await launchRepository(fileSystem);
  const session = createTestSession({ id: 'latest' });
  await repository.startSession(session);
  fileSystem.writtenPaths = [];
  await repository.recordAttempt(createTestAttempt(session, 1));
  expect(fileSystem.writtenPaths).toEqual([
    'learners/learner-1/sessions-3.json.tmp',
  ]);
  expect(
    fileSystem.readPaths.filter(path => /sessions-[012]/.test(path)),
  ).toEqual([]);
});

test('recording an attempt twice counts it once', async () => {
  const [saveLearner, startSession, recordAttempt] = createHistoryCalls(1);
  const repository = await launchRepository(new MemoryFileSystem());
  await applyCalls(repository, [
    saveLearner,
    startSession,
    recordAttempt,
    recordAttempt,
  ]);
  expect(
    (await repository.progressFor({ id: 'learner-1' })).topics.perimeter
      .attempts,
  ).toBe(1);
});

test('after a learner is deleted, no file holds their name or id', async () => {
  const files = await createFilesFromCalls([
    ...createHistoryCalls(12),
    ...createHistoryCalls(1, createTestLearner({ id: 'other', name: 'Kai' })),
  ]);
  const fileSystem = new MemoryFileSystem({
    ...files,
    'learners/learner-1/profile.json.damaged-1': '{"name":"Mia',
  });
  await (await launchRepository(fileSystem)).deleteLearner('learner-1');
  expect(JSON.stringify(fileSystem.snapshotFiles())).not.toMatch(
    /Mia|learner-1/,
  );
});

test('after a topic is reset, no backup or damaged copy holds it', async () => {
  const files = await createFilesFromCalls(createHistoryCalls(25));
  const fileSystem = new MemoryFileSystem({
    ...files,
    'learners/learner-1/sessions-0.json.damaged-1': '{"topicId":"slope",',
  });
  await (await launchRepository(fileSystem)).resetTopic('learner-1', 'slope');
  expect(JSON.stringify(fileSystem.snapshotFiles())).not.toContain('slope');
});

/** Fifty sessions, of which only the 16th is on "discounts" and has `attemptCount` attempts. */
function createCallsWithOneDiscountsSession(attemptCount) {
  const calls = createHistoryCalls(49);
  const session = createTestSession({ id: 'other', topicId: 'discounts' });
  const callIndex = calls.findIndex(([, { id }]) => id === 'session-15');
  return [
    ...calls.slice(0, callIndex),
    ['startSession', session],
    ...createRange(1, attemptCount).map(position => [
      'recordAttempt',
      createTestAttempt(session, position),
    ]),
    ...calls.slice(callIndex),
  ];
}

test('resetting a topic reads only the segments from its first session to its last', async () => {
  const fileSystem = new MemoryFileSystem(
    await createFilesFromCalls(createCallsWithOneDiscountsSession(3)),
  );
  const repository = await launchRepository(fileSystem);
  await repository.progressFor({ id: 'learner-1' });
  fileSystem.readPaths = [];
  await repository.resetTopic('learner-1', 'discounts');
  expect(fileSystem.readPaths).toEqual(['learners/learner-1/sessions-1.json']);
});

test('resetting a topic removes its sessions without attempts', async () => {
  const fileSystem = new MemoryFileSystem(
    await createFilesFromCalls(createCallsWithOneDiscountsSession(0)),
  );
  await (
    await launchRepository(fileSystem)
  ).resetTopic('learner-1', 'discounts');
  expect(JSON.stringify(fileSystem.snapshotFiles())).not.toContain('discounts');
});
