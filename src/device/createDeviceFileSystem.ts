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
  return path === '' ? DATA_DIRECTORY : `${DATA_DIRECTORY}/${path}`;
}

/** The option applies to iOS. On Android the manifest turns backups off. */
function createDirectory(absolutePath: string): Promise<void> {
  return mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
}

/** Checks for the parent directory only after a failure, so that a usual write is one native call. */
async function writeWithParent(
  absolutePath: string,
  text: string,
): Promise<void> {
  try {
    await writeFile(absolutePath, text, 'utf8');
  } catch (error) {
    const parentPath = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
    if (await exists(parentPath)) {
      throw error;
    }
    await createDirectory(parentPath);
    await writeFile(absolutePath, text, 'utf8');
  }
}

/** The library's error codes do not tell a missing path from an I/O error, so `exists` decides. */
export function createDeviceFileSystem(): FileSystem {
  let isBackupExclusionSet = false;

  return {
    exists: path => exists(resolvePath(path)),

    read: async path =>
      (await exists(resolvePath(path)))
        ? readFile(resolvePath(path), 'utf8')
        : null,

    async write(path, text) {
      // Repeated on every launch: `mkdir` creates and excludes in two steps, which a kill can separate.
      if (!isBackupExclusionSet) {
        await createDirectory(DATA_DIRECTORY);
        isBackupExclusionSet = true;
      }
      await writeWithParent(resolvePath(path), text);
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
}
