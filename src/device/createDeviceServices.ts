import { Share } from 'react-native';
import { createRandomSeed } from '../services/randomValues';
import type { Services } from '../services/Services';
import { createErrorLogger } from '../storage/createErrorLogger';
import { FileRepository } from '../storage/FileRepository';
import { createDeviceFileSystem } from './createDeviceFileSystem';
import { createScreenReader } from './createScreenReader';
import { DeviceSpeaker } from './DeviceSpeaker';
import { getDeviceLanguage } from './getDeviceLanguage';
import { handleUncaughtErrors } from './handleUncaughtErrors';

/** Call once: it installs listeners and error handlers that last as long as the process. */
export function createDeviceServices(): Services {
  const fileSystem = createDeviceFileSystem();
  const logError = createErrorLogger(fileSystem);
  return {
    repository: new FileRepository(fileSystem),
    speaker: new DeviceSpeaker(logError),
    screenReader: createScreenReader(logError),
    deviceLanguage: getDeviceLanguage(),
    async shareText(message) {
      // Without an `anchor`, an iPad centers the popover over the dialog that opened it.
      await Share.share({ message });
    },
    logError,
    subscribeToFatalErrors: handleUncaughtErrors(logError),
    createSeed: createRandomSeed,
  };
}
