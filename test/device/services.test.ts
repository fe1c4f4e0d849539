import { mockDevice, PLATFORMS } from './mockDevice';

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchDevice(platform, options) {
  const device = mockDevice(platform, options);
  const {
    createDeviceServices,
  } = require('../../src/device/createDeviceServices');
  const services = createDeviceServices();
  await flushPromises();
  const readErrorLog = () =>
    device.nativeFs.entries.get('/documents/chalktrail/errors.json');
  return { ...device, services, readErrorLog };
}

test.each([
  ['ios', 'zh-Hans-US', 'zh'],
  ['ios', 'zh-Hant-TW', 'zh'],
  ['ios', 'yue-Hant-HK', 'zh'],
  ['ios', 'en-CN', 'en'],
  ['ios', undefined, 'en'],
  ['android', 'zh_CN_#Hans', 'zh'],
  ['android', 'zh', 'zh'],
  ['android', 'ar_EG', 'en'],
])('on %s the locale %s gives %s', async (platform, locale, expected) => {
  const { services } = await launchDevice(platform, { locale });
  expect(services.deviceLanguage).toBe(expected);
});

test.each(PLATFORMS)(
  'on %s a share does not wait for the previous one',
  async platform => {
    const { services, share } = await launchDevice(platform);
    services.shareText('first');
    services.shareText('second');
    expect(share.mock.calls).toEqual([
      [{ message: 'first' }],
      [{ message: 'second' }],
    ]);
  },
);

describe('screen reader', () => {
  test('is detected at launch', async () => {
    const { services } = await launchDevice('ios', { isScreenReaderOn: true });
    expect(services.screenReader.isEnabled()).toBe(true);
  });

  test('is detected when it is turned on later', async () => {
    const { services, accessibilityEvents } = await launchDevice('android');
    expect(services.screenReader.isEnabled()).toBe(false);
    accessibilityEvents.emit('screenReaderChanged', true);
    expect(services.screenReader.isEnabled()).toBe(true);
  });

  test('queues an announcement behind the current one', async () => {
    const { services, announce } = await launchDevice('ios');
    services.screenReader.announce('Correct');
    expect(announce).toHaveBeenCalledWith('Correct', { queue: true });
  });
});

describe('uncaught errors', () => {
  const error = new Error('Uncaught test error');

  test('a fatal error is on disk before the default handler runs', async () => {
    const { errorHandler, defaultErrorHandler, readErrorLog } =
      await launchDevice('android');
    defaultErrorHandler.mockImplementation(readErrorLog);
    errorHandler(error, true);
    await flushPromises();
    expect(defaultErrorHandler).toHaveReturnedWith(
      expect.stringContaining(error.message),
    );
  });

  test('a fatal error goes to the app once it has subscribed, and the process lives', async () => {
    const { services, errorHandler, defaultErrorHandler } =
      await launchDevice('android');
    const listener = jest.fn();
    services.subscribeToFatalErrors(listener);
    errorHandler(error, true);
    await flushPromises();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(defaultErrorHandler).not.toHaveBeenCalled();
  });

  test('the default handler runs even if the log write hangs', async () => {
    const { errorHandler, defaultErrorHandler, nativeFs } =
      await launchDevice('ios');
    nativeFs.writeFile = () => new Promise(() => {});
    errorHandler(error, true);
    await jest.runAllTimersAsync();
    expect(defaultErrorHandler.mock.calls).toEqual([[error, true]]);
  });

  test('a release logs an unhandled rejection', async () => {
    const { rejectionTracker, readErrorLog } = await launchDevice('android');
    rejectionTracker.onUnhandled(1, error);
    await flushPromises();
    expect(readErrorLog()).toContain(error.message);
  });

  test('a development build leaves rejections to LogBox', async () => {
    const { rejectionTracker } = await launchDevice('android', {
      isDevelopment: true,
    });
    expect(rejectionTracker).toBeUndefined();
  });
});
