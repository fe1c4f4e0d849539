import { expect } from '@playwright/test';
import { createCorrectResponse } from '../../../dev/sample/responses';
import { HESITATION_DELAY_MS } from '../../../src/config/practice';
import { FORMAT_VERSION } from '../../../src/storage/migrations';
import {
  readFiles,
  setDiskFull,
  waitForStoredSessions,
  writeFiles,
} from './storedFiles';

async function tourFirstLaunch({ app, page }, visit) {
  await app.open();
  await expect(app.getText('profiles.emptyTitle')).toBeVisible();
  await visit('profiles-empty');
  await app.tapButton('profiles.add');
  await app.tapButton('common.save');
  await visit('form-errors');
  await page.getByRole('textbox').fill('Alexandria-Josephine');
  await app.tapButton('common.back');
  await visit('form-discard');
  await app.tapButton('form.discard');
  await app.addLearner({ name: 'Alexandria-Josephine', grade: 'PreK' });
  await visit('home-young');
  await app.tapButton('home.progress');
  await visit('gate');
  await app.passGate();
  await visit('progress-empty');
  await app.tapButton('home.browse');
  await visit('browser-young');
}

async function tourInputs({ app, practice }, visit) {
  await app.tapButton('search.title');
  await visit('search-empty');
  for (const [topicId, answerKind] of [
    ['count-to-5', 'choice'],
    ['name-basic-shapes', 'choice'],
    ['half-hour', 'time'],
    ['pay-exact-amount', 'money'],
    ['four-quadrants', 'point'],
  ]) {
    await practice.startFromSearch(topicId);
    while (practice.question.answer.kind !== answerKind) {
      await practice.play(1);
    }
    await practice.enterResponse(
      createCorrectResponse(practice.question.answer),
    );
    await visit(`practice-${topicId}`);
    await practice.quit();
  }
}

async function tourParentScreens({ app }, visit) {
  await app.open('&sample');
  await expect(app.getByTestId('learner')).toHaveCount(3, { timeout: 60_000 });
  await visit('profiles');
  const { language } = app;
  await app.selectLearner('Mia');
  Object.assign(app, { language: 'en', grade: 'G3' });
  if (language === 'zh') {
    await app.switchLanguage();
  }
  await expect(app.getText('home.recommended')).toBeVisible();
  await visit('home');
  await app.page
    .getByRole('button', { name: app.translate('rewards.stickers') })
    .tap();
  await visit('album');
  await app.tapButton('common.back');
  await app.openProgress();
  await visit('progress');
  await app.tapButton('export.action');
  await visit('export');
  await app.tapButton('common.close');
  await app
    .getByTestId(/^progress-/)
    .first()
    .scrollIntoViewIfNeeded();
  await visit('progress-areas');
  await app
    .getByTestId(/^progress-/)
    .first()
    .tap();
  await visit('progress-topic');
  await app.tapButton('progress.reset');
  await visit('reset');
  await app.tapButton('common.cancel');
  await app.tapButton('common.back');
  await app.tapButton('common.back');
  await app.tapButton('home.settings');
  await visit('settings');
  await app.tapButton('settings.changeGrade');
  await app.passGate();
  await visit('change-grade');
  await app.tapButton('common.cancel');
  await app.tapButton('deletion.action');
  await app.passGate();
  await visit('delete');
  await app.tapButton('common.cancel');
  await app.tapButton('about.title');
  await visit('about');
  await app.tapButton('common.back');
  await app.tapButton('common.back');
}

async function tourSession({ app, practice }, visit) {
  await app.tapButton('home.browse');
  await visit('browser');
  await app.tapButton('search.title');
  await practice.startFromSearch('parabola-vertex');
  await practice.missOnce();
  await visit('practice-hint-algebra');
  await app.getByTestId('prompt').getByRole('link').first().tap();
  await visit('glossary');
  await app.tapButton('common.ok');
  await practice.quit();
  await visit('search');
  await practice.startFromSearch('add-unlike-fractions');
  await app.tapButton('practice.example');
  await app.tapButton('example.firstStep');
  await visit('example');
  await app.tapButton('common.back');
  await app.tapButton('practice.quit');
  await visit('quit');
  await app.tapButton('practice.keepGoing');
  await practice.play(3);
  await visit('practice-keypad');
  await practice.missTwice();
  await visit('practice-steps');
  await practice.advance();
  await practice.play(5, 1);
  await visit('summary');
  await app.tapButton('summary.review', { count: 2 });
  await visit('review');
  await app.getText('review.trySimilar').first().tap();
  await visit('similar-question');
}

async function tourTransientStates({ app, page, practice }, visit) {
  await app.openWithLearner({ grade: 'K' });
  await app.tapButton('home.settings');
  await page
    .getByRole('switch', { name: app.translate('settings.bothLanguages') })
    .tap();
  await app.tapButton('common.back');
  await app.tapButton('home.browse');
  await app.tapButton('search.title');
  await page.getByRole('textbox').fill('calculus');
  await expect(app.getText('search.emptyMessage')).toBeVisible();
  await visit('search-no-results');
  await practice.startFromSearch('count-to-5');
  await page.clock.fastForward(HESITATION_DELAY_MS);
  await app.getByTestId('countable').first().tap();
  await visit('practice-hesitation');
  await app.tapButton('scratchpad.open');
  const { x, y } = await app.getByTestId('scratchpad').boundingBox();
  await app.dragFinger([
    [x + 30, y + 110],
    [x + 60, y + 150],
    [x + 110, y + 90],
  ]);
  await visit('practice-scratchpad');
  await setDiskFull(page, true);
  await practice.missOnce();
  await visit('practice-hint');
  await practice.answerCorrectly();
  await practice.advance();
  await visit('save-failed');
  await setDiskFull(page, false);
  await practice.quit();
  await waitForStoredSessions(page, [{ status: 'quit' }]);
}

async function tourFailures({ app, page }, visit) {
  const path = Object.keys(await readFiles(page)).find(name =>
    name.endsWith('sessions-0.json'),
  );
  await writeFiles(page, {
    [path]: JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }),
  });
  await page.reload();
  await app.selectLearner();
  await app.openProgress();
  await visit('progress-failed');
  await app.tapButton('common.ok');
  await page.evaluate(() =>
    dispatchEvent(
      new ErrorEvent('error', { error: new Error('Injected failure') }),
    ),
  );
  await visit('crash');
  await app.tapButton('crash.restart');
  await app.tapButton('profiles.edit', { name: 'Mia' });
  await app.passGate();
  await visit('form-edit');
  await app.tapButton('common.back');
  await app.tapButton('profiles.edit', { name: 'Mia' });
  await expect(app.getByTestId('gate-question')).toBeVisible();
  await page.keyboard.type('11\n11\n11\n');
  await visit('gate-locked');
}

/** Between them, these open every screen, dialog and empty state, calling `visit(name)` on each. */
export const TOURS = {
  'first launch': async (fixtures, visit) => {
    await tourFirstLaunch(fixtures, visit);
    await tourInputs(fixtures, visit);
  },
  'sample family': async (fixtures, visit) => {
    await tourParentScreens(fixtures, visit);
    await tourSession(fixtures, visit);
  },
  'rare states': async (fixtures, visit) => {
    await tourTransientStates(fixtures, visit);
    await tourFailures(fixtures, visit);
  },
};
