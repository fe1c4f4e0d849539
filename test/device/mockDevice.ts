import { EventEmitter } from 'node:events';
import { FakeNativeFs } from '../fakes/FakeNativeFs';
import { FakeTts } from '../fakes/FakeTts';

export const PLATFORMS = ['android', 'ios'];

/** Replaces the native modules and globals. Load src/device with `require` after this call. */
export function mockDevice(
  platform,
  { locale, isScreenReaderOn = false, isDevelopment = false } = {},
) {
  const isIos = platform === 'ios';
  const device = {
    tts: new FakeTts(platform),
    nativeFs: new FakeNativeFs(platform),
    accessibilityEvents: new EventEmitter(),
    announce: jest.fn(),
    // iOS calls nothing back when a share is canceled inside its target.
    share: jest.fn(() =>
      isIos
        ? new Promise(() => {})
        : Promise.resolve({ action: 'sharedAction' }),
    ),
    defaultErrorHandler: jest.fn(),
  };

  jest.resetModules();
  jest.doMock('react-native-tts', () => ({
    __esModule: true,
    default: device.tts,
  }));
  jest.doMock('@dr.pogodin/react-native-fs', () =>
    device.nativeFs.createModule(),
  );
  jest.doMock('react-native', () => ({
    Platform: { OS: platform },
    Share: { share: device.share },
    Settings: {
      get: key =>
        isIos && locale && key === 'AppleLanguages' ? [locale] : null,
    },
    I18nManager: {
      getConstants: () => (isIos ? {} : { localeIdentifier: locale }),
    },
    AccessibilityInfo: {
      isScreenReaderEnabled: async () => isScreenReaderOn,
      addEventListener: (eventName, listener) =>
        device.accessibilityEvents.on(eventName, listener),
      announceForAccessibilityWithOptions: device.announce,
    },
  }));
  Object.assign(globalThis, {
    __DEV__: isDevelopment,
    ErrorUtils: {
      getGlobalHandler: () => device.defaultErrorHandler,
      setGlobalHandler: errorHandler => Object.assign(device, { errorHandler }),
    },
    HermesInternal: {
      enablePromiseRejectionTracker: rejectionTracker =>
        Object.assign(device, { rejectionTracker }),
    },
  });
  return device;
}
