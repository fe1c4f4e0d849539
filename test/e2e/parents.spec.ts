import { describeSlip } from '../../src/questions/slips';
import { expect, test } from './support/fixtures';
import { readFiles, waitForStoredSessions } from './support/storedFiles';

/** Three right and two missed, then Progress. */
async function openProgressAfterPractice({ app, page, practice }) {
  await practice.open('add-unlike-fractions');
  await practice.play(3, 2);
  await waitForStoredSessions(page, [{ total: 5 }]);
  await page.reload();
  await app.selectLearner();
  await app.openProgress();
}

test('Progress names the most frequent slip, with a tip and a way to practice', async ({
  app,
  page,
  practice,
}) => {
  await openProgressAfterPractice({ app, page, practice });
  await expect(app.getByTestId('slips')).toContainText(
    'Adds or subtracts the denominators, 2 times',
  );
  await expect(app.getByTestId('slips')).toContainText(
    describeSlip('combinedDenominators').tip.en,
  );
  await app.getByTestId('slips').getByRole('button').tap();
  await practice.expectPosition(1);
});

test('a topic page rebuilds the missed questions and names the standards', async ({
  app,
  page,
  practice,
}) => {
  await openProgressAfterPractice({ app, page, practice });
  await app.getByTestId('progress-add-unlike-fractions').tap();
  await expect(app.getByTestId('revealed-answer')).toHaveCount(2);
  await expect(page.getByText('Common Core: 5.NF.A.1')).toBeVisible();
  await expect(page.getByText('五年级下册《分数的加法和减法》')).toBeVisible();
});

test('Reset names whose records go and how many, then clears them', async ({
  app,
  page,
  practice,
}) => {
  await openProgressAfterPractice({ app, page, practice });
  await app.getByTestId('progress-add-unlike-fractions').tap();
  await app.tapButton('progress.reset');
  await expect(page.getByRole('dialog')).toContainText("Mia's 5 answers");
  await app.tapButton('progress.resetConfirm');
  await expect(app.getText('progress.emptyTitle')).toBeVisible();
});

test('the export has the figures of the screen, and no name unless asked', async ({
  app,
  page,
  practice,
}) => {
  await openProgressAfterPractice({ app, page, practice });
  await expect(page.getByLabel('60% accuracy')).toBeVisible();
  await app.tapButton('export.action');
  await app.tapButton('export.share');
  await expect(page.locator('pre')).toContainText(
    '5 questions, 60% accuracy, 60% first try',
  );
  await expect(page.locator('pre')).not.toContainText('Mia');
});

test('the sample family is stored apart, and one pass covers all its learners', async ({
  app,
  page,
}) => {
  await app.open('&sample');
  await app.selectLearner('Mia');
  await app.openProgress();
  await app.getOption('Kai').tap();
  await expect(
    page.getByRole('heading', { name: "Kai's progress" }),
  ).toBeVisible();
  await expect(app.getByTestId('areas')).toContainText('Strongest');
  await app.open();
  await expect(app.getText('profiles.emptyTitle')).toBeVisible();
});

test('a pass ends when the adult leaves', async ({ app }) => {
  await app.openWithLearner();
  await app.openProgress();
  await app.tapButton('common.back');
  await app.tapButton('home.progress');
  await expect(app.getByTestId('gate-question')).toBeVisible();
});

test('a pass ends in the background, and typed text survives it', async ({
  app,
  page,
}) => {
  await app.openWithLearner();
  await app.tapButton('home.switchLearner');
  await app.getByTestId('learner').click({ delay: 1000 });
  await app.passGate();
  await page.getByRole('textbox').fill('Mia-Rose');
  await app.setInBackground(true);
  await app.setInBackground(false);
  await app.passGate();
  await app.tapButton('common.save');
  await expect(app.getByTestId('learner')).toContainText('Mia-Rose');
});

test('a learner can be deleted from a form with unsaved edits', async ({
  app,
  page,
}) => {
  await app.openWithLearner();
  await app.tapButton('home.switchLearner');
  await app.tapButton('profiles.edit', { name: 'Mia' });
  await app.passGate();
  await page.getByRole('textbox').fill('Mia-Rose');
  await app.tapButton('deletion.action');
  await app.tapButton('deletion.confirm');
  await expect(app.getText('profiles.emptyTitle')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await readFiles(page)))
    .not.toContain('Mia');
});

test('changing the grade needs the gate', async ({ app }) => {
  await app.openWithLearner();
  await app.tapButton('home.settings');
  await app.tapButton('settings.changeGrade');
  await app.passGate();
  await app.getOption('Grade 7').tap();
  await app.tapButton('common.back');
  await expect(app.getText('grades.G7')).toBeVisible();
});

test('Test voice speaks at the chosen rate', async ({ app }) => {
  await app.openWithLearner();
  await app.tapButton('home.settings');
  await app.getOption('0.75×').tap();
  await app.tapButton('settings.testVoice');
  await expect
    .poll(() => app.listSpokenLines())
    .toEqual([
      { text: 'Three plus four equals seven.', lang: 'en-US', rate: 0.75 },
    ]);
});

test('with the voice off, Practice is silent and says so', async ({
  app,
  page,
  practice,
}) => {
  await app.openWithLearner({ grade: 'PreK' });
  await app.tapButton('home.settings');
  await page.getByRole('switch', { name: 'Read aloud' }).tap();
  await app.tapButton('common.back');
  await practice.start('count-to-5');
  await expect(app.getText('practice.voiceUnavailable')).toBeVisible();
  expect(await app.listSpokenLines()).toEqual([]);
});

test('a finished session earns stars, a sticker and a day in a row', async ({
  app,
  page,
  practice,
}) => {
  await practice.open('count-to-5');
  await practice.play(10);
  await expect(page.getByRole('img', { name: '3 of 3 stars' })).toBeVisible();
  await expect(
    app.getText('rewards.newSticker', { name: 'Duck' }),
  ).toBeVisible();
  await app.tapButton('summary.nextTopic');
  await practice.followSession('big-and-small');
  await practice.quit();
  await expect(
    app.getByTestId('topic-count-to-5').getByLabel('3 of 3 stars'),
  ).toBeVisible();
  await app.tapButton('common.back');
  await app.tapButton('common.back');
  await expect(page.getByLabel('1 day in a row')).toBeVisible();
  await page.getByLabel('1 sticker').tap();
  await expect(
    page.getByRole('img', { name: 'Duck', exact: true }),
  ).toBeVisible();
});
