import type { FileSystem } from '../../src/storage/FileSystem';

/** Collects new files in memory, so that a made-up history is written out once instead of once an answer. */
export class StagingFileSystem implements FileSystem {
  readonly files = new Map<string, string>();

  async exists(path: string) {
    return this.files.has(path);
  }

  async read(path: string) {
    return this.files.get(path) ?? null;
  }

  async write(path: string, text: string) {
    this.files.set(path, text);
  }

  async move(fromPath: string, toPath: string) {
    this.files.set(toPath, this.files.get(fromPath) ?? '');
    this.files.delete(fromPath);
  }

  async remove(path: string) {
    this.files.delete(path);
  }

  async list(directory: string) {
    const paths = [...this.files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
    return [
      ...new Set(
        paths.map(path => path.slice(directory.length + 1).split('/')[0]),
      ),
    ];
  }

  async copyTo(destination: FileSystem): Promise<void> {
    await Promise.all(
      [...this.files].map(([path, text]) => destination.write(path, text)),
    );
  }
}
