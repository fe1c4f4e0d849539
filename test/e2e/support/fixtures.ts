import { test as baseTest, expect } from '@playwright/test';
import { installFakeSpeechSynthesis } from '../../fakes/installFakeSpeechSynthesis';
import { AppDriver } from './AppDriver';
import { PracticeDriver } from './PracticeDriver';

/** Every test also fails on a console error or a request for anything but the app's own files. */
export const test = baseTest.extend({
  voiceLocales: [['en-US', 'zh-CN'], { option: true }],
  expectedConsoleError: [undefined, { option: true }],

  app: async (
    { page, baseURL, locale, voiceLocales, expectedConsoleError },
    provide,
  ) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && faults.push(message.text()),
    );
    page.on(
      'request',
      request =>
        !request.url().startsWith(baseURL) &&
        faults.push(`Requested ${request.url()}`),
    );
    await page.addInitScript(installFakeSpeechSynthesis, voiceLocales);
    await page.clock.install();
    await provide(new AppDriver(page, locale.slice(0, 2)));
    expect(faults.filter(fault => !expectedConsoleError?.test(fault))).toEqual(
      [],
    );
  },

  practice: ({ app }, provide) => provide(new PracticeDriver(app)),
});

/** Declares the tests once for an English device and once for a Chinese one. */
export function describeInBothLanguages(declareTests, chineseTags = []) {
  for (const locale of ['en-US', 'zh-CN']) {
    test.describe(
      locale,
      { tag: locale === 'zh-CN' ? chineseTags : [] },
      () => {
        test.use({ locale });
        declareTests(locale.slice(0, 2));
      },
    );
  }
}

export { expect };
