import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../storage/FileSystem';

const DATA_DIRECTORY = `${DocumentDirectoryPath}/chalktrail`;

function resolvePath(path: string): string {
  return `${DATA_DIRECTORY}/${path}`;
}

export const deviceFileSystem: FileSystem = {
  exists: path => exists(resolvePath(path)),

  // The library's error codes do not tell a missing file from a failure, so `exists` decides.
  read: async path =>
    (await exists(resolvePath(path)))
      ? readFile(resolvePath(path), 'utf8')
      : null,

  async write(path, text) {
    await mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await mkdir(resolvePath(path).replace(/\/[^/]*$/, ''));
    await writeFile(resolvePath(path), text, 'utf8');
  },

  move: (fromPath, toPath) =>
    moveFile(resolvePath(fromPath), resolvePath(toPath)),

  async remove(path) {
    if (await exists(resolvePath(path))) {
      await unlink(resolvePath(path));
    }
  },

  list: async directory =>
    (await exists(resolvePath(directory)))
      ? readdir(resolvePath(directory))
      : [],
};
