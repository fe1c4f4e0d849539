// These run on the dev server, which serves each source file separately so that one can be broken.
import { expect, test } from './support/fixtures';
import { readFiles } from './support/storedFiles';

function makeFunctionThrow(page, fileName, functionName) {
  return page.route(`**/${fileName}*`, async route => {
    const source = await (await route.fetch()).text();
    const body = source.replace(
      new RegExp(`function ${functionName}\\([^)]*\\) {`),
      '$& throw new Error("Injected failure");',
    );
    await route.fulfill({ body, contentType: 'text/javascript' });
  });
}

test.use({ expectedConsoleError: /Injected failure/ });

test('a diagram that throws is replaced by its description, and logged', async ({
  app,
  page,
  practice,
}) => {
  await makeFunctionThrow(page, 'figures/diagrams/index.ts', 'drawDiagram');
  await practice.openMatchingQuestion(
    'exterior-angles',
    ({ form }) => form === 'exterior',
  );
  await expect(app.getByTestId('board')).toContainText('Marked in the figure');
  await expect
    .poll(async () => (await readFiles(page))['errors.json'])
    .toContain('Injected failure');
  await practice.answerCorrectly();
});

test('an unexpected error shows a way back, and is logged', async ({
  app,
  page,
}) => {
  await makeFunctionThrow(page, 'SettingsScreen.tsx', 'SettingsScreen');
  await app.openWithLearner();
  await app.tapButton('home.settings');
  await app.tapButton('crash.restart');
  await expect(app.getByTestId('learner')).toContainText('Mia');
  await expect
    .poll(async () => (await readFiles(page))['errors.json'])
    .toContain('Injected failure');
});

test('the gallery shows a topic in both languages', async ({ app, page }) => {
  await page.goto('/gallery.html?topic=add-unlike-fractions&forms=1');
  await expect(app.getByTestId('prompt')).toHaveText([/fraction/, /[算分]/]);
});
