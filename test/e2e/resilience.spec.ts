import { createRange } from '../../src/math/integers';
import { expect, test } from './support/fixtures';
import {
  readFiles,
  setDiskFull,
  waitForStoredSessions,
  writeFiles,
} from './support/storedFiles';

test('a reload in mid-session marks it quit and keeps its attempts', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('count-to-5');
  await practice.play(2, 1);
  await waitForStoredSessions(page, [{ status: 'active', total: 3 }]);
  await page.reload();
  await waitForStoredSessions(page, [{ status: 'quit', total: 3 }]);
  await app.selectLearner();
  await app.openProgress();
  await expect(app.getByTestId('progress-count-to-5')).toContainText(
    '67%3 attempts · Too early to tell',
  );
});

test('a failed write is reported, and the next write stores everything', async ({
  page,
  practice,
}) => {
  await practice.open('count-to-5');
  await waitForStoredSessions(page, [{ total: 0 }]);
  await setDiskFull(page, true);
  await practice.play(1);
  await expect(page.getByRole('alert')).toContainText('Could not save');

  await setDiskFull(page, false);
  await practice.play(1);
  await waitForStoredSessions(page, [{ total: 2 }]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a damaged file is set aside, the parent is told, and the backup takes over', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('count-to-5');
  await practice.play(2);
  await waitForStoredSessions(page, [{ total: 2 }]);
  const path = Object.keys(await readFiles(page)).find(name =>
    name.endsWith('sessions-0.json'),
  );
  await writeFiles(page, { [path]: '{"formatVersion":1,"da' });
  await page.reload();

  await expect(app.getText('notices.damaged')).toBeVisible();
  expect((await readFiles(page))[`${path}.damaged-1`]).toBe(
    '{"formatVersion":1,"da',
  );
  await waitForStoredSessions(page, [{ total: 1 }]);
});

test('a learner is listed after a directory of many files', async ({
  app,
  page,
}) => {
  await app.openWithLearner();
  await expect
    .poll(async () =>
      Object.keys(await readFiles(page)).filter(path =>
        /profile\.json(\.bak)?$/.test(path),
      ),
    )
    .toHaveLength(2);
  const paths = createRange(1, 250).map(index => `learners/0/${index}.json`);
  await writeFiles(page, Object.fromEntries(paths.map(path => [path, ''])));
  await page.reload();
  await expect(app.getByTestId('learner')).toContainText('Mia');
});

test('the gate stays locked across a relaunch', async ({ app, page }) => {
  await app.openWithLearner();
  await app.tapButton('home.progress');
  await page.keyboard.type('11\n11\n11\n');
  await expect
    .poll(async () => (await readFiles(page))['gate.json'])
    .toMatch(/"lockedAt":\d+/);
  await page.reload();
  await app.selectLearner();
  await app.tapButton('home.progress');
  await expect(page.getByRole('timer')).toContainText('Locked');
});

test.describe('with no Chinese voice', () => {
  test.use({ voiceLocales: ['en-US'] });

  test('"voice unavailable" shows once a session, in that language only', async ({
    app,
    practice,
  }) => {
    await practice.open('count-to-5');
    await expect(app.getText('practice.voiceUnavailable')).toHaveCount(0);
    await app.switchLanguage();
    await expect(app.getText('practice.voiceUnavailable')).toBeVisible();
    await practice.play(1);
    await expect(app.getText('practice.voiceUnavailable')).toHaveCount(0);
  });

  test('Settings says how to add the voice', async ({ app }) => {
    await app.openWithLearner();
    await app.switchLanguage();
    await app.tapButton('home.settings');
    await expect(app.getText('settings.voiceHelpAndroid')).toBeVisible();
  });
});

test.describe('an error outside rendering', () => {
  test.use({ expectedConsoleError: /Injected failure/ });

  test('shows a way back', async ({ app, page }) => {
    await app.openWithLearner();
    await page.evaluate(() =>
      window.reportError(new Error('Injected failure')),
    );
    await app.tapButton('crash.restart');
    await expect(app.getByTestId('learner')).toContainText('Mia');
  });
});
