import AxeBuilder from '@axe-core/playwright';
import { createCorrectResponse } from '../../dev/sample/responses';
import { speakPrompt } from '../../src/questions/questionText';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import { TOURS } from './support/tourScreens';

async function tabTo(page, locator) {
  await expect(locator).toBeVisible();
  for (
    let tabCount = 0;
    tabCount < 60 &&
    !(await locator.evaluate(element => element === document.activeElement));
    tabCount++
  ) {
    await page.keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

async function pressWithKeyboard(page, locator) {
  await tabTo(page, locator);
  await page.keyboard.press('Enter');
}

describeInBothLanguages(() => {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(
      `axe finds no serious or critical fault on the ${tourName} tour`,
      { tag: '@sweep' },
      async ({ app, page, practice }) => {
        test.slow();
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await runTour({ app, page, practice }, async screenName => {
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .analyze();
          const faults = violations.filter(
            ({ impact }) => impact === 'serious' || impact === 'critical',
          );
          expect
            .soft(
              faults.map(
                ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`,
              ),
              screenName,
            )
            .toEqual([]);
        });
      },
    );
  }
});

test('a screen reader gets the prompt and the feedback, and the voice stays silent', async ({
  app,
  page,
  practice,
}) => {
  await app.open('&screenReader');
  await app.addLearner();
  await practice.start('perimeter');
  await practice.answerCorrectly();
  await expect(page.locator('#announcements p')).toHaveText([
    speakPrompt(practice.question, 'en'),
    await app.getByTestId('praise').innerText(),
  ]);
  expect(await app.listSpokenLines()).toEqual([]);
});

test('the clock can be set without dragging', async ({ app, practice }) => {
  await practice.openMatchingQuestion(
    'half-hour',
    ({ answer }) => answer.hour === 8 && answer.minute === 30,
  );
  for (const key of [
    'clock.hourBack',
    'clock.minuteForward',
    'practice.check',
  ]) {
    await app.tapButton(key);
  }
  await practice.expectStreak(1);
});

test('a grid point can be chosen without touching the grid', async ({
  app,
  practice,
}) => {
  await practice.openMatchingQuestion(
    'four-quadrants',
    ({ answer }) => answer.point?.join() === '-1,2',
  );
  for (const key of ['point.left', 'point.up', 'point.up', 'practice.check']) {
    await app.tapButton(key);
  }
  await practice.expectStreak(1);
});

test('a whole session can be done from a keyboard', async ({
  app,
  page,
  practice,
}) => {
  await app.open();
  await pressWithKeyboard(page, app.getButton('profiles.add'));
  await tabTo(page, page.getByRole('textbox'));
  await page.keyboard.type('Mia');
  await pressWithKeyboard(page, app.getOption('Grade 1'));
  await pressWithKeyboard(page, app.getButton('common.save'));
  await pressWithKeyboard(
    page,
    page.getByRole('button', { name: /^Recommended/ }),
  );
  await practice.followSession('add-within-10');
  for (let index = 0; index < 10; index++) {
    const { entries, choiceIndex } = createCorrectResponse(
      practice.question.answer,
    );
    await app.pauseClock();
    await page.keyboard.type(`${entries?.join('\n') ?? choiceIndex + 1}\n`);
    await practice.expectStreak(index + 1);
    await practice.advance();
  }
  await expect(page.getByLabel('10 out of 10')).toBeVisible();
});
