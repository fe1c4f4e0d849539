import { createCorrectResponse } from '../../dev/sample/responses';
import { expect, test } from './support/fixtures';
import { waitForStoredSessions } from './support/storedFiles';

test('an unfinished entry gets a nudge and spends no try', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('add-unlike-fractions');
  await app.tapKeys('3/');
  await app.tapButton('practice.check');
  await expect(app.getByTestId('feedback')).toHaveText(
    app.translate('nudge.incompleteNumber'),
  );
  await app.tapButton('keypad.backspace');
  await app.tapButton('keypad.backspace');
  await practice.answerCorrectly();
  await waitForStoredSessions(page, [
    { attempts: [{ correct: true, tries: 1 }] },
  ]);
});

test('a double tap on Check spends one try', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('add-unlike-fractions');
  await app.tapKeys('99');
  await practice.checkWithClockPaused();
  await app.tapButton('practice.check');
  await practice.answerCorrectly();
  await waitForStoredSessions(page, [
    { attempts: [{ correct: true, tries: 2 }] },
  ]);
});

test('a double tap neither skips the steps nor checks the next question', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('add-unlike-fractions');
  await practice.missOnce();
  await practice.checkWithClockPaused();
  await app.tapButton('practice.next');
  await expect(app.getByTestId('revealed-answer')).toBeVisible();

  await page.clock.fastForward(1000);
  await app.tapButton('practice.next');
  await app.tapButton('practice.check');
  await practice.expectPosition(2);
  await expect(app.getByTestId('feedback')).toHaveCount(0);
});

test('the keypad stops at its stated length', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('add-unlike-fractions');
  await page.keyboard.type('1234567890123456789');
  await expect(app.getByTestId('answer-box')).toHaveText('12345678901234');
  await expect(app.getByTestId('feedback')).toHaveText(
    'A box holds up to 14 characters.',
  );
});

test('a hardware keyboard fills two roots in either order', async ({
  page,
  practice,
}) => {
  await practice.openMatchingQuestion(
    'quadratics-by-factoring',
    ({ answer }) => answer.isAnyOrder,
  );
  const [firstRoot, secondRoot] = createCorrectResponse(
    practice.question.answer,
  ).entries;
  await page.keyboard.type(`${secondRoot}\n${firstRoot}\n`);
  await practice.expectStreak(1);
});

test('a coin can be taken back', async ({ app, practice }) => {
  await practice.openMatchingQuestion(
    'pay-exact-amount',
    ({ answer }) => answer.kind === 'money',
  );
  await app.getByTestId('money-tray').getByRole('button').last().tap();
  await app.getByTestId('paid-money').getByRole('button').tap();
  await practice.answerCorrectly();
});

test('the minute hand can be set before the hour hand', async ({
  app,
  practice,
}) => {
  await practice.openMatchingQuestion(
    'half-hour',
    ({ answer }) => answer.hour === 3 && answer.minute === 30,
  );
  await practice.dragClockHand(
    'minute',
    [0, 10, 20, 30].map(minute => ({ hour: 9, minute })),
  );
  await practice.dragClockHand(
    'hour',
    [9.5, 11, 1, 3].map(hour => ({ hour, minute: 0 })),
  );
  await app.tapButton('practice.check');
  await practice.expectStreak(1);
});

test('a grid point can be tapped', async ({ app, practice }) => {
  await practice.openMatchingQuestion(
    'four-quadrants',
    ({ answer }) => answer.point?.join() === '-3,2',
  );
  await practice.answerCorrectly();
  await expect(app.getByTestId('chosen-point')).toHaveText('(−3, 2)');
});

test('switching language and rotating keep the question, entry and tries', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('add-unlike-fractions');
  await app.tapKeys('99');
  await app.tapButton('practice.check');
  const display = await app.getByTestId('display').textContent();
  await app.switchLanguage();
  await page.setViewportSize({ width: 640, height: 360 });
  await expect(app.getByTestId('display')).toHaveText(display);
  await practice.answerCorrectly();
  await waitForStoredSessions(page, [
    { currency: 'USD', attempts: [{ tries: 2 }] },
  ]);
});

test('the next question waits while the app is in the background', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('count-to-5');
  await practice.answerCorrectly();
  await app.setInBackground(true);
  await page.clock.fastForward(10_000);
  await practice.expectPosition(1);
  await app.setInBackground(false);
  await practice.advance();
});

test('quitting saves the finished questions and not the open one', async ({
  page,
  practice,
}) => {
  await practice.open('count-to-5');
  await practice.play(1);
  await practice.missOnce();
  await practice.quit();
  await waitForStoredSessions(page, [{ status: 'quit', total: 1 }]);
});

test('typing after a nudge about the form replaces the entry', async ({
  app,
  page,
  practice,
}) => {
  await practice.openMatchingQuestion(
    'simplify-fractions',
    ({ answer }) =>
      answer.form === 'lowestTerms' && answer.values[0].kind === 'fraction',
  );
  const [entry] = createCorrectResponse(practice.question.answer).entries;
  await page.keyboard.type(`${entry.replace('/', '0/')}0\n`);
  await expect(app.getByTestId('feedback')).toHaveText(
    app.translate('nudge.lowestTerms'),
  );
  await practice.answerCorrectly();
});

test('leaving after the tenth question opens the summary', async ({
  app,
  practice,
}) => {
  await practice.open('count-to-5');
  await practice.play(9);
  await practice.missTwice();
  await app.tapButton('practice.quit');
  await expect(app.getButton('summary.retry')).toBeVisible();
});

test('the clock’s hands point at the time that is set', async ({
  app,
  practice,
}) => {
  await practice.openMatchingQuestion(
    'time-to-the-minute',
    ({ answer }) => answer.kind === 'time',
  );
  await practice.enterResponse({ time: { hour: 3, minute: 30 } });
  const hands = app.getByTestId('clock').locator('> div');
  await expect(hands.first()).toHaveAttribute('style', /rotate\(180deg\)/);
  await expect(hands.last()).toHaveAttribute('style', /rotate\(105deg\)/);
});
