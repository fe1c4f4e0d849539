import type { FileSystem } from './FileSystem';
import { FORMAT_VERSION, migrateData } from './migrations';
import type { StorageProblem } from './Repository';

export type Validator<Data> = (value: unknown) => value is Data;

export const DAMAGED_SUFFIX = '.damaged-';

class NewerFormatError extends Error {}

/** Undefined when `text` is damaged. */
function parseDocument<Data>(
  path: string,
  text: string,
  isValid: Validator<Data>,
): Data | undefined {
  let envelope: { formatVersion?: unknown; data?: unknown } | null;
  try {
    envelope = JSON.parse(text);
  } catch {
    return undefined;
  }
  const { formatVersion, data } = envelope ?? {};
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `formatVersion ${formatVersion} is newer than ${FORMAT_VERSION}`,
    );
  }
  const migrated = migrateData(path, formatVersion, data);
  return isValid(migrated) ? migrated : undefined;
}

/** Versioned JSON files that survive a kill at any point. Calls on one path must not overlap. */
export class DocumentFiles {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly reportProblem: (
      problem: StorageProblem,
    ) => void = () => {},
  ) {}

  /** Undefined when no whole copy exists. Rejects when a copy is unreadable or of a newer format. */
  async load<Data>(
    path: string,
    isValid: Validator<Data>,
  ): Promise<Data | undefined> {
    try {
      return await this.recover(path, isValid);
    } catch (error) {
      this.reportProblem(
        error instanceof NewerFormatError ? 'newerFormat' : 'unreadable',
      );
      throw error;
    }
  }

  /** Moves only onto free names, because iOS refuses to replace a file. */
  async save(path: string, data: unknown): Promise<void> {
    const { fileSystem } = this;
    await this.writeCopy(`${path}.tmp`, data);
    if (await fileSystem.exists(path)) {
      await fileSystem.remove(`${path}.bak`);
      await fileSystem.move(path, `${path}.bak`);
    }
    await fileSystem.move(`${path}.tmp`, path);
  }

  /** Saves `data` as the backup too. No earlier data is left from the moment that a load returns `data`. */
  async overwrite(path: string, data: unknown): Promise<void> {
    await this.writeCopy(`${path}.bak`, data);
    await this.writeCopy(`${path}.tmp`, data);
    await this.fileSystem.remove(path);
    await this.fileSystem.move(`${path}.tmp`, path);
  }

  private async writeCopy(copyPath: string, data: unknown): Promise<void> {
    await this.fileSystem.remove(copyPath);
    await this.fileSystem.write(
      copyPath,
      JSON.stringify({ formatVersion: FORMAT_VERSION, data }),
    );
  }

  private async recover<Data>(
    path: string,
    isValid: Validator<Data>,
  ): Promise<Data | undefined> {
    for (const copyPath of [path, `${path}.tmp`, `${path}.bak`]) {
      const text = await this.fileSystem.read(copyPath);
      const data =
        text === null ? undefined : parseDocument(path, text, isValid);
      if (data !== undefined) {
        if (copyPath !== path) {
          await this.fileSystem.move(copyPath, path);
        }
        return data;
      }
      // A torn temporary file is a save that was never confirmed, not damage.
      if (text !== null && !copyPath.endsWith('.tmp')) {
        await this.quarantine(copyPath);
      }
    }
    return undefined;
  }

  private async quarantine(path: string): Promise<void> {
    let copyNumber = 1;
    while (await this.fileSystem.exists(path + DAMAGED_SUFFIX + copyNumber)) {
      copyNumber++;
    }
    await this.fileSystem.move(path, path + DAMAGED_SUFFIX + copyNumber);
    this.reportProblem('damaged');
  }
}
