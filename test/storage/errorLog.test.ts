import { createRange } from '../../src/math/integers';
import { createUuid } from '../../src/services/randomValues';
import { createErrorLogger } from '../../src/storage/createErrorLogger';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';

let fileSystem;
let logError;

function readEntries() {
  return JSON.parse(fileSystem.files.get('errors.json')).data;
}

beforeEach(() => {
  fileSystem = new MemoryFileSystem();
  logError = createErrorLogger(fileSystem);
});

test('the log keeps the latest 50 entries', async () => {
  await Promise.all(
    createRange(1, 70).map(index => logError(`Error ${index}`)),
  );
  expect(readEntries()).toHaveLength(50);
  expect(readEntries().at(-1)).toContain('Error 70');
});

test('an entry is cut at 1000 characters', async () => {
  await logError('x'.repeat(5000));
  expect(readEntries()[0]).toHaveLength(1000);
});

test('an entry holds no id', async () => {
  await logError(new Error(`ENOSPC: learners/${createUuid()}/profile.json`));
  expect(readEntries()[0]).toContain('learners/<id>/profile.json');
});

test('an error logged on a full disk is saved with the next one', async () => {
  fileSystem.isFull = true;
  await logError('first');
  fileSystem.isFull = false;
  await logError('second');
  expect(readEntries()).toEqual([
    expect.stringContaining('first'),
    expect.stringContaining('second'),
  ]);
});
