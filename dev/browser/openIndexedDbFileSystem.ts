import { openDB } from 'idb';
import type { FileSystem } from '../../src/storage/FileSystem';

const STORE_NAME = 'files';

function getDescendantRange(directory: string): IDBKeyRange {
  const prefix = directory === '' ? '' : `${directory}/`;
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

/** Files as IndexedDB records keyed by path. A directory exists while it holds a file. */
export async function openIndexedDbFileSystem(
  databaseName: string,
): Promise<FileSystem> {
  const database = await openDB<{ files: { key: string; value: string } }>(
    databaseName,
    1,
    {
      upgrade(created) {
        created.createObjectStore(STORE_NAME);
      },
    },
  );

  return {
    exists: async path =>
      ((await database.getKey(STORE_NAME, path)) ??
        (await database.getKey(STORE_NAME, getDescendantRange(path)))) !==
      undefined,

    read: async path => (await database.get(STORE_NAME, path)) ?? null,

    async write(path, text) {
      await database.put(STORE_NAME, text, path);
    },

    async move(fromPath, toPath) {
      const { store, done } = database.transaction(STORE_NAME, 'readwrite');
      for (const path of [
        fromPath,
        ...(await store.getAllKeys(getDescendantRange(fromPath))),
      ]) {
        const text = await store.get(path);
        if (text !== undefined) {
          await store.add(text, toPath + path.slice(fromPath.length));
          await store.delete(path);
        }
      }
      await done;
    },

    async remove(path) {
      const { store, done } = database.transaction(STORE_NAME, 'readwrite');
      await Promise.all([
        store.delete(path),
        store.delete(getDescendantRange(path)),
        done,
      ]);
    },

    async list(directory) {
      const range = getDescendantRange(directory);
      const paths = await database.getAllKeys(STORE_NAME, range);
      const prefixLength = range.lower.length;
      return [
        ...new Set(
          paths.map(path => path.slice(prefixLength).split('/', 1)[0]),
        ),
      ];
    },
  };
}
