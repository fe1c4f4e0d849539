import { DAMAGED_SUFFIX, DocumentFiles, type Validator } from './DocumentFiles';
import type { FileSystem } from './FileSystem';
import type { StorageProblem } from './Repository';

interface PendingChange {
  /** The file name and data of a pending save, so that a load sees it. */
  name?: string;
  data?: unknown;
  apply: () => Promise<void>;
}

export const DELETED_SUFFIX = '.deleted';

/** One learner's files. Changes are queued, and reach the disk strictly in order on `flush`. */
export class LearnerDirectory {
  hasFoundDamage = false;
  private pendingChanges: PendingChange[] = [];
  private readonly documents: DocumentFiles;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly path: string,
    reportProblem: (problem: StorageProblem) => void,
  ) {
    this.documents = new DocumentFiles(fileSystem, problem => {
      this.hasFoundDamage ||= problem === 'damaged';
      reportProblem(problem);
    });
  }

  listNames(): Promise<string[]> {
    return this.fileSystem.list(this.path);
  }

  async load<Data>(
    name: string,
    isValid: Validator<Data>,
  ): Promise<Data | undefined> {
    const pendingSave = this.pendingChanges
      .filter(change => change.name === name)
      .at(-1);
    return pendingSave
      ? (pendingSave.data as Data)
      : this.documents.load(`${this.path}/${name}`, isValid);
  }

  queueSave(name: string, data: unknown): void {
    this.pendingChanges.push({
      name,
      data,
      apply: () => this.documents.save(`${this.path}/${name}`, data),
    });
  }

  /** Like `queueSave`, but keeps no backup of the earlier data. */
  queueOverwrite(name: string, data: unknown): void {
    this.pendingChanges.push({
      name,
      data,
      apply: () => this.documents.overwrite(`${this.path}/${name}`, data),
    });
  }

  queueRemovalOfDamagedCopies(containedText: string): void {
    const apply = async () => {
      for (const name of await this.listNames()) {
        const path = `${this.path}/${name}`;
        if (
          name.includes(DAMAGED_SUFFIX) &&
          (await this.fileSystem.read(path))?.includes(containedText)
        ) {
          await this.fileSystem.remove(path);
        }
      }
    };
    this.pendingChanges.push({ apply });
  }

  /** The rename is the atomic step. A launch removes a renamed directory that a kill left behind. */
  queueDeletion(): void {
    const apply = async () => {
      if (await this.fileSystem.exists(this.path)) {
        await this.fileSystem.move(this.path, this.path + DELETED_SUFFIX);
      }
      await this.fileSystem.remove(this.path + DELETED_SUFFIX);
    };
    this.pendingChanges = [{ apply }];
  }

  /** Stops at the first failure, leaving that change and the later ones queued. */
  async flush(): Promise<void> {
    while (this.pendingChanges.length > 0) {
      await this.pendingChanges[0].apply();
      this.pendingChanges.shift();
    }
  }
}
