import { DocumentFiles } from '../../src/storage/DocumentFiles';
import { FileRepository } from '../../src/storage/FileRepository';
import {
  createTestAttempt,
  createTestLearner,
  createTestSession,
} from '../fakes/records';
import { mockDevice, PLATFORMS } from './mockDevice';

const LEARNER = createTestLearner({ name: '乐乐' });
const SESSION = createTestSession();

/** Each call stands for a new launch on the same disk. */
function openFileSystem() {
  return require('../../src/device/createDeviceFileSystem').createDeviceFileSystem();
}

const openRepository = () => new FileRepository(openFileSystem());

async function recordAttempts(attemptCount) {
  const repository = openRepository();
  await repository.saveLearner(LEARNER);
  await repository.startSession(SESSION);
  for (let index = 0; index < attemptCount; index++) {
    await repository.recordAttempt(createTestAttempt(SESSION, index));
  }
  return repository;
}

async function countStoredAttempts() {
  const progress = await openRepository().progressFor(LEARNER);
  return progress.topics[SESSION.topicId].attempts;
}

describe.each(PLATFORMS)('on %s', platform => {
  let nativeFs;
  beforeEach(() => {
    ({ nativeFs } = mockDevice(platform));
  });

  test('a missing path is not an error', async () => {
    const fileSystem = openFileSystem();
    expect(await fileSystem.read('missing')).toBeNull();
    expect(await fileSystem.list('missing')).toEqual([]);
    await expect(fileSystem.remove('missing')).resolves.toBeUndefined();
  });

  test('a write creates its parent directories', async () => {
    const fileSystem = openFileSystem();
    await fileSystem.write('outer/inner/file', 'text');
    expect(await fileSystem.list('')).toEqual(['outer']);
    expect(await fileSystem.read('outer/inner/file')).toBe('text');
  });

  test('a write creates a directory again after it was moved', async () => {
    const fileSystem = openFileSystem();
    await fileSystem.write('source/first', 'text');
    await fileSystem.move('source', 'target');
    await fileSystem.write('source/second', 'text');
    expect(await fileSystem.list('target')).toEqual(['first']);
    expect(await fileSystem.list('source')).toEqual(['second']);
  });

  test('a failed read rejects instead of returning null', async () => {
    const fileSystem = openFileSystem();
    await fileSystem.write('directory/file', 'text');
    await expect(fileSystem.read('directory')).rejects.toThrow('EISDIR');
  });

  test('replacing a document takes at most seven native calls', async () => {
    const documents = new DocumentFiles(openFileSystem());
    await documents.save('directory/file', 1);
    await documents.save('directory/file', 2);
    nativeFs.callNames = [];
    await documents.save('directory/file', 3);
    expect(nativeFs.callNames.length).toBeLessThanOrEqual(7);
  });

  test('a learner and the attempts survive a relaunch', async () => {
    await recordAttempts(3);
    expect(await openRepository().listLearners()).toMatchObject([
      { name: '乐乐' },
    ]);
    expect(await countStoredAttempts()).toBe(3);
  });

  test('an attempt that met a full disk is stored by the next save', async () => {
    const repository = await recordAttempts(1);
    nativeFs.isFull = true;
    await expect(
      repository.recordAttempt(createTestAttempt(SESSION, 1)),
    ).rejects.toThrow();
    nativeFs.isFull = false;
    await repository.recordAttempt(createTestAttempt(SESSION, 2));
    expect(await countStoredAttempts()).toBe(3);
  });

  test('a damaged profile is restored from its backup', async () => {
    await recordAttempts(1);
    const profilePath = [...nativeFs.entries.keys()].find(path =>
      path.endsWith('/profile.json'),
    );
    nativeFs.writeFile(profilePath, '{"format');
    expect(await openRepository().listLearners()).toMatchObject([
      { id: LEARNER.id },
    ]);
  });

  test('deleting a learner leaves none of the files', async () => {
    const repository = await recordAttempts(2);
    await repository.deleteLearner(LEARNER.id);
    expect(nativeFs.readdir('/documents/chalktrail/learners')).toEqual([]);
  });
});

describe('iOS backup exclusion', () => {
  test('is set on a data directory that already exists', async () => {
    const { nativeFs } = mockDevice('ios');
    nativeFs.mkdir('/documents/chalktrail');
    await openFileSystem().write('file', 'text');
    expect(nativeFs.backupExcludedPaths).toContain('/documents/chalktrail');
  });

  test('is retried after a failure', async () => {
    const { nativeFs } = mockDevice('ios');
    const fileSystem = openFileSystem();
    nativeFs.isFull = true;
    await expect(fileSystem.write('directory/file', 'text')).rejects.toThrow();
    nativeFs.isFull = false;
    await fileSystem.write('directory/file', 'text');
    expect(nativeFs.backupExcludedPaths).toContain('/documents/chalktrail');
  });
});
