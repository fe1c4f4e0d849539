import { FORMAT_VERSION } from '../../src/storage/migrations';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import {
  createTestAttempt,
  createTestLearner,
  createTestSession,
} from '../fakes/records';
import {
  applyCalls,
  createFilesFromCalls,
  createHistoryCalls,
  getExpectedState,
  launchRepository,
  readState,
} from './repositoryCalls';

const CALLS = [
  ...createHistoryCalls(25),
  ...createHistoryCalls(2, createTestLearner({ id: 'other' })),
];
const SESSION = createTestSession({ id: 'latest' });
const NEW_CALLS = [
  ['startSession', SESSION],
  ['recordAttempt', createTestAttempt(SESSION, 1)],
  ['resetTopic', 'learner-1', 'slope'],
];
const DAMAGES = {
  empty: () => '',
  'cut short': text => text.slice(0, -20),
  'of the wrong shape': () =>
    `{"formatVersion":${FORMAT_VERSION},"data":[{"id":3}]}`,
  null: () => 'null',
};

function tryNewCalls(repository) {
  return Promise.allSettled(
    NEW_CALLS.map(call => applyCalls(repository, [call])),
  );
}

describe.each([
  'profile.json',
  'summary.json',
  'sessions-1.json',
  'sessions-2.json',
])('%s', name => {
  const path = `learners/learner-1/${name}`;
  let files;
  beforeAll(async () => {
    files = await createFilesFromCalls(CALLS);
  });

  test.each(Object.keys(DAMAGES))(
    'that is %s is set aside and reported, and its backup takes over',
    async damage => {
      const damagedText = DAMAGES[damage](files[path]);
      const fileSystem = new MemoryFileSystem({
        ...files,
        [path]: damagedText,
      });
      const repository = await launchRepository(fileSystem);
      expect(await readState(repository)).toEqual(
        await getExpectedState(CALLS),
      );
      expect(repository.takeProblems()).toEqual(['damaged']);
      expect(fileSystem.files.get(`${path}.damaged-1`)).toBe(damagedText);
    },
  );

  test('damaged together with its backup costs no other learner anything', async () => {
    const repository = await launchRepository(
      new MemoryFileSystem({ ...files, [path]: '', [`${path}.bak`]: '' }),
    );
    expect((await readState(repository)).at(-1)).toEqual(
      (await getExpectedState(CALLS)).at(-1),
    );
  });

  test('from a newer version is reported and never replaced', async () => {
    const newerText = `{"formatVersion":${FORMAT_VERSION + 1},"data":{}}`;
    const fileSystem = new MemoryFileSystem({ ...files, [path]: newerText });
    const repository = await launchRepository(fileSystem);
    await tryNewCalls(repository);
    expect(repository.takeProblems()).toEqual(['newerFormat']);
    expect(fileSystem.files.get(path)).toBe(newerText);
  });

  test('that cannot be read is reported and never replaced', async () => {
    const fileSystem = new MemoryFileSystem(files);
    fileSystem.unreadablePaths.add(path);
    const repository = await launchRepository(fileSystem);
    await tryNewCalls(repository);
    expect(repository.takeProblems()).toEqual(['unreadable']);
    expect(fileSystem.files.get(path)).toBe(files[path]);
  });
});

test('answers given while the history is unreadable are stored once it can be read', async () => {
  const fileSystem = new MemoryFileSystem(await createFilesFromCalls(CALLS));
  fileSystem.unreadablePaths.add('learners/learner-1/sessions-2.json');
  const repository = await launchRepository(fileSystem);
  await tryNewCalls(repository);
  fileSystem.unreadablePaths.clear();
  await repository.saveLearner(createTestLearner());
  expect(await readState(await launchRepository(fileSystem))).toEqual(
    await getExpectedState([...CALLS, ...NEW_CALLS]),
  );
});

test('the cache, rebuilt from the sessions alone, gives the same progress', async () => {
  const files = Object.entries(await createFilesFromCalls(CALLS)).filter(
    ([path]) => !path.includes('summary'),
  );
  const repository = await launchRepository(
    new MemoryFileSystem(Object.fromEntries(files)),
  );
  expect(await readState(repository)).toEqual(await getExpectedState(CALLS));
});
