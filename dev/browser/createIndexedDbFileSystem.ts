import { openDB } from 'idb';
import type { FileSystem } from '../../src/storage/FileSystem';

const STORE_NAME = 'files';
const KEYS_PER_PAGE = 100;

function getDescendantRange(directory: string): IDBKeyRange {
  const prefix = directory === '' ? '' : `${directory}/`;
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

/** Files as IndexedDB records keyed by path. A directory exists while it holds a file. */
export function createIndexedDbFileSystem(databaseName: string): FileSystem {
  const database = openDB<{ files: { key: string; value: string } }>(
    databaseName,
    1,
    {
      upgrade(created) {
        created.createObjectStore(STORE_NAME);
      },
    },
  );

  async function startReading() {
    return (await database).transaction(STORE_NAME).store;
  }

  async function startWriting() {
    return (await database).transaction(STORE_NAME, 'readwrite');
  }

  return {
    async exists(path) {
      const store = await startReading();
      const key =
        (await store.getKey(path)) ??
        (await store.getKey(getDescendantRange(path)));
      return key !== undefined;
    },

    async read(path) {
      const store = await startReading();
      return (await store.get(path)) ?? null;
    },

    async write(path, text) {
      await (await database).put(STORE_NAME, text, path);
    },

    async move(fromPath, toPath) {
      const { store, done } = await startWriting();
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
      const { store, done } = await startWriting();
      await Promise.all([
        store.delete(path),
        store.delete(getDescendantRange(path)),
        done,
      ]);
    },

    /** Skips the rest of a subdirectory after each page, since a real listing does not read it. */
    async list(directory) {
      const store = await startReading();
      const { lower: prefix, upper } = getDescendantRange(directory);
      const getName = (path: string) =>
        path.slice(prefix.length).split('/', 1)[0];
      const names = new Set<string>();
      let lastKey: string = prefix;
      while (true) {
        const paths = await store.getAllKeys(
          IDBKeyRange.bound(lastKey, upper, true),
          KEYS_PER_PAGE,
        );
        paths.forEach(path => names.add(getName(path)));
        if (paths.length < KEYS_PER_PAGE) {
          return [...names];
        }
        const lastPath = paths[KEYS_PER_PAGE - 1];
        const childPath = prefix + getName(lastPath);
        lastKey =
          childPath === lastPath
            ? lastPath
            : getDescendantRange(childPath).upper;
      }
    },
  };
}
