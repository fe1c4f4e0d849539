/**
 * Files in a map. `platform` selects the move rule: iOS refuses an existing destination, and
 * Android falls back from a rename to a copy and a delete, which a kill can interrupt.
 */
export class MemoryFileSystem {
  /** Every change after this many rejects, as if the process had been killed. */
  changeLimit = Infinity;
  changeCount = 0;
  isFull = false;
  unreadablePaths = new Set();
  readPaths = [];
  writtenPaths = [];

  constructor(files = {}, platform = 'ios') {
    this.files = new Map(Object.entries(files));
    this.platform = platform;
  }

  get isKilled() {
    return this.changeCount > this.changeLimit;
  }

  snapshotFiles() {
    return Object.fromEntries(this.files);
  }

  async exists(path) {
    return this.listPathsUnder(path).length > 0;
  }

  async read(path) {
    if (this.unreadablePaths.has(path)) {
      throw new Error(`EIO: ${path}`);
    }
    this.readPaths.push(path);
    return this.files.get(path) ?? null;
  }

  async write(path, text) {
    this.applyChange(() =>
      this.files.set(path, text.slice(0, text.length / 2)),
    );
    if (this.isFull) {
      throw new Error(`ENOSPC: ${path}`);
    }
    this.applyChange(() => this.files.set(path, text));
    this.writtenPaths.push(path);
  }

  async move(fromPath, toPath) {
    if (
      !(await this.exists(fromPath)) ||
      (this.platform === 'ios' && (await this.exists(toPath)))
    ) {
      throw new Error(`Cannot move ${fromPath} to ${toPath}`);
    }
    if (this.platform === 'android' && this.files.has(fromPath)) {
      await this.write(toPath, this.files.get(fromPath));
      await this.remove(fromPath);
      return;
    }
    this.applyChange(() => {
      for (const path of this.listPathsUnder(fromPath)) {
        this.files.set(
          toPath + path.slice(fromPath.length),
          this.files.get(path),
        );
        this.files.delete(path);
      }
    });
  }

  async remove(path) {
    for (const removedPath of this.listPathsUnder(path)) {
      this.applyChange(() => this.files.delete(removedPath));
    }
  }

  async list(directory) {
    return [
      ...new Set(
        this.listPathsUnder(directory).map(
          path => path.slice(directory.length + 1).split('/')[0],
        ),
      ),
    ];
  }

  listPathsUnder(path) {
    return [...this.files.keys()].filter(
      candidate => candidate === path || candidate.startsWith(`${path}/`),
    );
  }

  applyChange(change) {
    this.changeCount++;
    if (this.isKilled) {
      throw new Error('The process was killed');
    }
    change();
  }
}
