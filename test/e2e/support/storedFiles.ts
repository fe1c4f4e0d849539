import { expect } from '@playwright/test';

/** Runs in the browser. Writes `changes` into the file store, then returns every file by path. */
async function accessFiles(changes) {
  const awaitRequest = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const database = await awaitRequest(indexedDB.open('chalktrail'));
  const store = database.transaction('files', 'readwrite').objectStore('files');
  Object.entries(changes).forEach(([path, text]) => store.put(text, path));
  const [paths, texts] = await Promise.all([
    awaitRequest(store.getAllKeys()),
    awaitRequest(store.getAll()),
  ]);
  await new Promise(resolve => (store.transaction.oncomplete = resolve));
  return Object.fromEntries(paths.map((path, index) => [path, texts[index]]));
}

export function readFiles(page) {
  return page.evaluate(accessFiles, {});
}

export function writeFiles(page, changes) {
  return page.evaluate(accessFiles, changes);
}

export function setDiskFull(page, isFull) {
  return page.evaluate(shouldFail => {
    window.originalPut ??= IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = shouldFail
      ? () => {
          throw new DOMException('No space left', 'QuotaExceededError');
        }
      : window.originalPut;
  }, isFull);
}

export async function readSessions(page) {
  return Object.entries(await readFiles(page))
    .filter(([path]) => /sessions-\d+\.json$/.test(path))
    .flatMap(([, text]) => JSON.parse(text).data);
}

export async function waitForStoredSessions(page, expectedSessions) {
  await expect.poll(() => readSessions(page)).toMatchObject(expectedSessions);
}
