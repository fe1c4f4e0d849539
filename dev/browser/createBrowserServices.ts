import { createRandomSeed } from '../../src/services/randomValues';
import type { Services } from '../../src/services/Services';
import { createErrorLogger } from '../../src/storage/createErrorLogger';
import { FileRepository } from '../../src/storage/FileRepository';
import type { FileSystem } from '../../src/storage/FileSystem';
import { showSharedText } from './showSharedText';
import { subscribeToKeys } from './subscribeToKeys';
import { webSpeaker } from './webSpeaker';

function announceText(text: string): void {
  document
    .getElementById('announcements')
    ?.append(Object.assign(document.createElement('p'), { textContent: text }));
}

/** `?seed=N` fixes the questions. `?screenReader` stands in for detecting one, which a browser cannot. */
export function createBrowserServices(
  fileSystem: FileSystem,
  query: URLSearchParams,
): Services {
  const logError = createErrorLogger(fileSystem);
  addEventListener('error', ({ error }) => logError(error));
  return {
    repository: new FileRepository(fileSystem),
    speaker: webSpeaker,
    screenReader: {
      isEnabled: () => query.has('screenReader'),
      announce: announceText,
    },
    deviceLanguage: navigator.language.startsWith('zh') ? 'zh' : 'en',
    shareText: showSharedText,
    logError,
    subscribeToFatalErrors(listener) {
      // A ResizeObserver notice arrives as an error event without an error.
      const handleError = ({ error }: ErrorEvent) => error && listener();
      addEventListener('error', handleError);
      return () => removeEventListener('error', handleError);
    },
    createSeed: query.has('seed')
      ? () => Number(query.get('seed'))
      : createRandomSeed,
    subscribeToKeys,
  };
}
