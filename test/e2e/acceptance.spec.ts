import { listSolutionSentences } from '../../src/practice/feedback';
import { getWordLine, speakPrompt } from '../../src/questions/questionText';
import { speakLine } from '../../src/wording/speakLine';
import { expect, test } from './support/fixtures';
import {
  readFiles,
  readSessions,
  waitForStoredSessions,
} from './support/storedFiles';

test('Fresh install', async ({ app, page }) => {
  await app.open();
  await expect(app.getText('profiles.emptyTitle')).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName('Add learner');
});

test('Name limit', async ({ app, page }) => {
  await app.open();
  await app.tapButton('profiles.add');
  await app.getOption('Grade 3').tap();
  await page.getByRole('textbox').fill('a'.repeat(21));
  await app.tapButton('common.save');
  await expect(page.getByRole('alert')).toHaveText(
    'A name can have up to 20 characters. This one has 21.',
  );

  await page.getByRole('textbox').fill('a'.repeat(20));
  await app.tapButton('common.save');
  await expect(page.getByRole('heading')).toHaveText(`Hi, ${'a'.repeat(20)}!`);
});

test('Default grade in browser', async ({ app }) => {
  await app.openWithLearner({ grade: 'G3' });
  await app.tapButton('home.browse');
  await expect(app.getOption('Elementary')).toBeChecked();
  await expect(app.getOption('Grade 3')).toBeChecked();
  await expect(app.getByTestId('topic-time-to-the-minute')).toBeVisible();
  // One snapshot, because the list drops rows once it has measured them.
  const rows = await app
    .getByTestId(/^topic-/)
    .evaluateAll(elements => elements.map(({ innerHTML }) => innerHTML));
  for (const row of rows) {
    expect(row).toMatch(/aria-label="Difficulty [1-5] of 5"/);
    expect(row).toContain('>–<');
  }
});

test('Correct answer', async ({ app, page, practice }) => {
  await practice.open('add-unlike-fractions');
  await app.expectSpoken(speakPrompt(practice.question, 'en'));
  await practice.answerCorrectly();
  await app.expectSpoken(await app.getByTestId('praise').innerText());
  await practice.expectStreak(1);
  await page.clock.runFor(1100);
  await practice.expectPosition(1);

  await practice.advance();
  await app.expectSpoken(speakPrompt(practice.question, 'en'));
});

test('Two wrong tries', async ({ app, page, practice }) => {
  await practice.open('exterior-angles');
  await app.tapKeys('1');
  await app.tapButton('practice.check');
  await app.expectSpoken(
    `Not quite. ${speakLine(practice.question.hint.en, 'en')}`,
  );
  await expect(app.getByTestId('answer-box')).toHaveText('1');

  await app.tapKeys('2');
  await app.tapButton('practice.check');
  await expect(app.getByTestId('revealed-answer')).toContainText(
    String(practice.question.answer.values[0].value.numerator),
  );
  await app.expectSpoken(
    speakLine(listSolutionSentences(practice.question)[0].en, 'en'),
  );
  await waitForStoredSessions(page, [
    { attempts: [{ correct: false, tries: 2, response: { entries: ['2'] } }] },
  ]);
});

test('Streak tiers', async ({ app, practice }) => {
  await practice.open('count-to-5');
  await practice.play(4);
  await practice.answerCorrectly();
  await app.expectSpoken('Wow! five in a row!');
  await practice.expectStreak(5);

  await practice.advance();
  await practice.missOnce();
  await practice.expectStreak(0);
});

test('Progress figures', async ({ app, page, practice }) => {
  await practice.open('count-to-5');
  await practice.play(7, 3);
  await expect(page.getByLabel('7 out of 10')).toBeVisible();
  await waitForStoredSessions(page, [{ status: 'completed' }]);
  await page.reload();
  await app.selectLearner();
  await app.openProgress();
  await expect(app.getByTestId('progress-count-to-5')).toContainText(
    '70%10 attempts',
  );
});

test('Number words', async ({ app, page, practice }) => {
  await practice.open('add-unlike-fractions');
  await expect(app.getByTestId('word-line')).toHaveText(
    getWordLine(practice.question),
  );
  await expect(app.getByTestId('word-line')).toHaveText(
    /^[a-z]+ [a-z]+ · [a-z]+ [a-z]+$/,
  );

  await app.switchLanguage();
  await expect(app.getByTestId('word-line')).toHaveCount(0);
  await expect(page.getByRole('button', { name: '检查' })).toBeVisible();
  await expect
    .poll(() => app.listSpokenLines())
    .toContainEqual({
      text: speakPrompt(practice.question, 'zh'),
      lang: 'zh-CN',
      rate: 1,
    });
});

test('Offline', async ({ app, page, context, practice }) => {
  await app.open();
  await page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())),
  );
  await context.setOffline(true);
  await app.addLearner({ grade: 'PreK' });
  await practice.start('count-to-5');
  await practice.play(10);
  await waitForStoredSessions(page, [
    { status: 'completed', correctCount: 10, bestStreak: 10 },
  ]);
});

test('Clock input', async ({ app, practice }) => {
  await practice.openMatchingQuestion(
    'half-hour',
    ({ answer }) => answer.hour === 3 && answer.minute === 30,
  );
  await practice.dragClockTo({ hour: 3, minute: 30 }, 9);
  await practice.checkWithClockPaused();
  await expect(app.getByTestId('tick')).toBeVisible();
});

test('Parent Gate', async ({ app, page }) => {
  await app.openWithLearner();
  await app.tapButton('home.progress');
  await app.pauseClock();
  for (let tryCount = 0; tryCount < 3; tryCount++) {
    await app.tapKeys('11');
    await app.tapButton('gate.open');
  }
  await expect(page.getByRole('timer')).toHaveText(
    'Locked. Try again in 60 seconds.',
  );
  await expect(app.getButton('gate.open')).toBeDisabled();
  await page.clock.fastForward(59_000);
  await expect(page.getByRole('timer')).toHaveText(
    'Locked. Try again in 1 second.',
  );

  await page.clock.fastForward(1000);
  await app.passGate();
  await expect(app.getText('progress.emptyTitle')).toBeVisible();
});

test('Delete learner', async ({ app, page, practice }) => {
  for (const name of ['Kai', 'Mia']) {
    await app.openWithLearner({ name, grade: 'PreK' });
    await practice.start('count-to-5');
    await practice.play(2);
    await practice.quit();
    await expect
      .poll(async () =>
        (await readSessions(page)).every(({ status }) => status === 'quit'),
      )
      .toBe(true);
  }
  await page.reload();
  await app.selectLearner('Mia');
  await app.tapButton('home.settings');
  await app.tapButton('deletion.action');
  await app.passGate();
  await expect(
    app.getText('deletion.message', { name: 'Mia', count: 2 }),
  ).toBeVisible();
  await app.tapButton('deletion.confirm');

  await expect(app.getByTestId('learner')).toHaveText([/Kai/]);
  await waitForStoredSessions(page, [{ total: 2 }]);
  expect(JSON.stringify(await readFiles(page))).not.toContain('Mia');
  await app.selectLearner('Kai');
  await app.openProgress();
  await expect(app.getByTestId('progress-count-to-5')).toContainText(
    '100%2 attempts',
  );
});
