import { dirname } from 'node:path/posix';

const DIRECTORY = Symbol('directory');

/** @dr.pogodin/react-native-fs in memory, following its Kotlin and Objective-C sources. */
export class FakeNativeFs {
  entries = new Map([['/documents', DIRECTORY]]);
  backupExcludedPaths = new Set();
  callNames = [];
  isFull = false;

  constructor(platform) {
    this.platform = platform;
  }

  /** The library's exports, with each call recorded in `callNames`. */
  createModule() {
    const names = [
      'exists',
      'mkdir',
      'moveFile',
      'readdir',
      'readFile',
      'unlink',
      'writeFile',
    ];
    const functions = names.map(name => [
      name,
      async (...args) => {
        this.callNames.push(name);
        return this[name](...args);
      },
    ]);
    return {
      DocumentDirectoryPath: '/documents',
      ...Object.fromEntries(functions),
    };
  }

  exists(path) {
    return this.entries.has(path);
  }

  mkdir(path, options = {}) {
    if (!this.exists(path)) {
      if (this.isFull) {
        throw new Error('Directory could not be created');
      }
      this.mkdir(dirname(path));
      this.entries.set(path, DIRECTORY);
    }
    if (this.platform === 'ios' && options.NSURLIsExcludedFromBackupKey) {
      this.backupExcludedPaths.add(path);
    }
  }

  /** iOS refuses any existing destination. Android replaces a file, but not a directory. */
  moveFile(fromPath, toPath) {
    this.assertExists(fromPath);
    this.assertExists(dirname(toPath));
    if (
      this.platform === 'ios'
        ? this.exists(toPath)
        : this.entries.get(toPath) === DIRECTORY
    ) {
      throw new Error(`Destination exists: ${toPath}`);
    }
    for (const path of this.listSubtree(fromPath)) {
      this.entries.set(
        toPath + path.slice(fromPath.length),
        this.entries.get(path),
      );
      this.entries.delete(path);
    }
  }

  readdir(directory) {
    this.assertExists(directory);
    return [...this.entries.keys()]
      .filter(path => dirname(path) === directory)
      .map(path => path.slice(directory.length + 1));
  }

  readFile(path) {
    this.assertExists(path);
    if (this.entries.get(path) === DIRECTORY) {
      throw new Error(`EISDIR: ${path}`);
    }
    return this.entries.get(path);
  }

  unlink(rootPath) {
    this.assertExists(rootPath);
    this.listSubtree(rootPath).forEach(path => this.entries.delete(path));
  }

  /** iOS reports every failed write as ENOENT. */
  writeFile(path, text) {
    this.assertExists(dirname(path));
    if (this.isFull) {
      throw new Error(this.platform === 'ios' ? 'ENOENT' : 'ENOSPC');
    }
    this.entries.set(path, text);
  }

  listSubtree(rootPath) {
    return [...this.entries.keys()].filter(
      path => path === rootPath || path.startsWith(`${rootPath}/`),
    );
  }

  assertExists(path) {
    if (!this.exists(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  }
}
