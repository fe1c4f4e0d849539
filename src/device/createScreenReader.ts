import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../services/Services';

export function createScreenReader(
  logError: (error: unknown) => void,
): ScreenReader {
  let isEnabled = false;
  function setEnabled(value: boolean) {
    isEnabled = value;
  }
  AccessibilityInfo.isScreenReaderEnabled().then(setEnabled, logError);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
  return {
    isEnabled: () => isEnabled,
    announce: text =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      }),
  };
}
