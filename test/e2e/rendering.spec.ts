import { expect, test } from './support/fixtures';
import { countRenderedElements } from './support/renderedElements';

const COVERED_BUTTONS = '[aria-hidden=true] button';

async function expectRendersOnlyIn(page, testId, action) {
  const { inside, outside } = await countRenderedElements(
    page,
    `[data-testid=${testId}]`,
    action,
  );
  expect(inside).toBeGreaterThan(0);
  expect(outside).toBe(0);
}

async function expectNoCoveredRenders(page, action) {
  const { inside, outside } = await countRenderedElements(
    page,
    COVERED_BUTTONS,
    action,
  );
  expect(inside).toBe(0);
  expect(outside).toBeGreaterThan(0);
}

/** Returns the function that continues the drag. */
async function startDrag(app, testId) {
  const { x, y, width, height } = await app.getByTestId(testId).boundingBox();
  const { mouse } = app.page;
  await mouse.move(x + width / 2, y + height / 5);
  await mouse.down();
  return () => mouse.move(x + width * 0.8, y + height / 2, { steps: 5 });
}

test('a key press renders only the answer box', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('add-unlike-fractions');
  await expectRendersOnlyIn(page, 'answer-box', async () => {
    await page.keyboard.press('7');
    await expect(app.getByTestId('answer-box')).toHaveText('7');
  });
});

test('dragging a clock hand renders only the hands', async ({
  app,
  page,
  practice,
}) => {
  await practice.openMatchingQuestion(
    'time-to-the-minute',
    ({ answer }) => answer.kind === 'time',
  );
  await expectRendersOnlyIn(page, 'clock', await startDrag(app, 'clock'));
});

test('drawing on the scratchpad renders only the ink', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('add-unlike-fractions');
  await app.tapButton('scratchpad.open');
  await expectRendersOnlyIn(
    page,
    'scratchpad',
    await startDrag(app, 'scratchpad'),
  );
});

test('starting a topic renders no covered screen', async ({ app, page }) => {
  await app.openWithLearner();
  await expectNoCoveredRenders(page, async () => {
    await app.getText('home.recommended').dispatchEvent('click');
    await expect(app.getByTestId('prompt')).toBeVisible();
  });
});

test('a language switch renders no covered screen', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('add-unlike-fractions');
  await expectNoCoveredRenders(page, async () => {
    await app.switchLanguage();
    await expect(app.getButton('practice.check')).toBeVisible();
  });
});

test('rotating renders no covered screen', async ({ app, page, practice }) => {
  await practice.open('add-unlike-fractions');
  await expectNoCoveredRenders(page, async () => {
    await page.setViewportSize({ width: 640, height: 360 });
    await expect
      .poll(async () => (await app.getByTestId('controls').boundingBox()).x)
      .toBeGreaterThan(300);
  });
});

test('a covered screen shows the new language once it is uncovered', async ({
  app,
  practice,
}) => {
  await practice.open('add-unlike-fractions');
  await app.switchLanguage();
  await practice.quit();
  await app.tapButton('common.back');
  await app.tapButton('common.back');
  await expect(app.getText('home.greeting', { name: 'Mia' })).toBeVisible();
});
