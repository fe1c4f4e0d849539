import { DocumentFiles } from './DocumentFiles';
import type { FileSystem } from './FileSystem';
import { isStringList } from './schemas';
import { TaskQueue } from './TaskQueue';

const LOG_PATH = 'errors.json';
const MAX_ENTRY_COUNT = 50;
const MAX_ENTRY_LENGTH = 1000;
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Ids are removed, because a file error names a learner's directory and the log outlives a deletion. */
function formatEntry(error: unknown): string {
  const detail =
    error instanceof Error ? (error.stack ?? error.message) : String(error);
  return `${new Date().toISOString()} ${detail.replace(UUID, '<id>')}`.slice(
    0,
    MAX_ENTRY_LENGTH,
  );
}

/** Appends to a local log of bounded size. The returned function never rejects. */
export function createErrorLogger(
  fileSystem: FileSystem,
): (error: unknown) => Promise<void> {
  const documents = new DocumentFiles(fileSystem);
  const tasks = new TaskQueue();
  let unsavedEntries: string[] = [];

  async function appendEntry(entry: string) {
    unsavedEntries = [...unsavedEntries, entry].slice(-MAX_ENTRY_COUNT);
    const savedEntries = (await documents.load(LOG_PATH, isStringList)) ?? [];
    await documents.save(
      LOG_PATH,
      [...savedEntries, ...unsavedEntries].slice(-MAX_ENTRY_COUNT),
    );
    unsavedEntries = [];
  }

  // A failure to log has nowhere to be reported; the entry is saved with the next one.
  return error =>
    tasks.run(() => appendEntry(formatEntry(error))).catch(() => {});
}
