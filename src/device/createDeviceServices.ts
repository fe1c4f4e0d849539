import { AccessibilityInfo, Share } from 'react-native';
import { createRandomSeed } from '../services/randomValues';
import type { ScreenReader, Services } from '../services/Services';
import { createErrorLogger } from '../storage/createErrorLogger';
import { FileRepository } from '../storage/FileRepository';
import { deviceFileSystem } from './deviceFileSystem';
import { DeviceSpeaker } from './DeviceSpeaker';

function createScreenReader(): ScreenReader {
  let isEnabled = false;
  function setEnabled(value: boolean) {
    isEnabled = value;
  }
  AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
  return {
    isEnabled: () => isEnabled,
    announce: text =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      }),
  };
}

export function createDeviceServices(): Services {
  return {
    repository: new FileRepository(deviceFileSystem),
    speaker: new DeviceSpeaker(),
    screenReader: createScreenReader(),
    deviceLanguage: Intl.DateTimeFormat()
      .resolvedOptions()
      .locale.startsWith('zh')
      ? 'zh'
      : 'en',
    async shareText(message) {
      await Share.share({ message });
    },
    logError: createErrorLogger(deviceFileSystem),
    createSeed: createRandomSeed,
  };
}
