import { createCorrectResponse } from '../../dev/sample/responses';
import { HESITATION_DELAY_MS } from '../../src/config/practice';
import { getTitle, getTopic } from '../../src/curriculum/catalog';
import { findPromptTerms, getTerm } from '../../src/glossary/glossary';
import { getOtherLanguage } from '../../src/i18n/translate';
import { listExampleFrames } from '../../src/practice/example';
import { pickSimilarQuestion } from '../../src/questions/pickQuestion';
import { getFullStep, speakPrompt } from '../../src/questions/questionText';
import { describeSlip } from '../../src/questions/slips';
import { formatLine } from '../../src/wording/plainText';
import { speakLine } from '../../src/wording/speakLine';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import { readSessions } from './support/storedFiles';

function hasTerm(question, termId) {
  return findPromptTerms(question.prompt).includes(getTerm(termId));
}

async function countInkStrokes(app) {
  const pathData = await app
    .getByTestId('scratchpad')
    .locator('path')
    .evaluateAll(paths => paths.map(path => path.getAttribute('d')));
  return pathData.join('').split('M').length - 1;
}

function declareTests(language) {
  test('an example is worked step by step, and returns to the untouched question', async ({
    app,
    page,
    practice,
  }) => {
    await practice.open('add-unlike-fractions');
    await app.tapKeys('12');
    await app.tapButton('practice.example');
    const example = pickSimilarQuestion(
      practice.source.topic,
      practice.question,
      app.seed,
    );
    await app.expectSpoken(speakPrompt(example, language));
    for (const { challenge } of listExampleFrames(example, true).slice(0, -1)) {
      if (challenge) {
        await app.tapKeys(createCorrectResponse(challenge).entries[0]);
      }
      await app.getByTestId('controls').getByRole('button').last().tap();
      await expect(app.getText('example.matched')).toHaveCount(
        challenge ? 1 : 0,
      );
    }
    await app.expectSpoken(
      speakLine(
        getFullStep(listExampleFrames(example, true)[1].steps[0])[language],
        language,
      ),
    );
    await app.tapButton('example.return');
    await expect(app.getByTestId('answer-box')).toHaveText('12');
    expect(await readSessions(page)).toMatchObject([{ total: 0 }]);
  });

  test('the scratchpad draws, undoes, wipes and clears with the question', async ({
    app,
    practice,
  }) => {
    await practice.open('add-unlike-fractions');
    await app.tapButton('scratchpad.open');
    const drawStroke = y =>
      app.dragFinger([
        [60, y],
        [120, y + 20],
        [200, y],
      ]);
    await drawStroke(150);
    await drawStroke(200);
    await expect.poll(() => countInkStrokes(app)).toBe(2);
    await app.tapButton('scratchpad.undo');
    await expect.poll(() => countInkStrokes(app)).toBe(1);
    await app.tapButton('scratchpad.wipe');
    await expect.poll(() => countInkStrokes(app)).toBe(0);
    await drawStroke(150);
    await practice.play(1);
    await expect(app.getByTestId('scratchpad')).toHaveCount(0);
  });

  test('a missed question is reviewed, and one like it is not scored', async ({
    app,
    page,
    practice,
  }) => {
    await practice.open('add-unlike-fractions');
    const missed = practice.question;
    await practice.play(0, 1);
    await practice.play(9);
    await app.tapButton('summary.review', { count: 1 });
    await expect
      .poll(() => app.readText('feedback'))
      .toContain(describeSlip(missed.slips[0].id).feedback[language]);
    await expect(app.getByTestId('step')).toHaveCount(missed.steps.length);
    await app.tapButton('review.trySimilar');
    await practice.answerCorrectly(
      pickSimilarQuestion(practice.source.topic, missed, app.seed),
    );
    expect(await readSessions(page)).toMatchObject([
      { total: 10, correctCount: 9 },
    ]);
  });

  test('a term shows and speaks both languages', async ({
    app,
    page,
    practice,
  }) => {
    await practice.openMatchingQuestion(
      'perimeter',
      question =>
        hasTerm(question, 'perimeter') && question.answer.kind === 'keypad',
    );
    const term = getTerm('perimeter');
    await app
      .getByTestId('prompt')
      .getByRole('link', { name: term[language] })
      .tap();
    await expect(page.getByRole('dialog')).toContainText(
      'perimeter周长zhōucháng',
    );
    await expect(page.getByRole('dialog')).toContainText(
      term.meaning[language],
    );
    await app.expectSpoken('perimeter');
    await app.expectSpoken('周长');
  });

  test('a meaning that would give the answer away waits until the question is over', async ({
    app,
    page,
    practice,
  }) => {
    await practice.openMatchingQuestion('name-basic-shapes', question =>
      hasTerm(question, 'triangle'),
    );
    const term = getTerm('triangle');
    const termButton = app
      .getByTestId('prompt')
      .getByRole('link', { name: term[language] });
    await termButton.tap();
    await expect(app.getText('glossary.later')).toBeVisible();
    await app.tapButton('common.ok');
    await practice.missTwice();
    await termButton.tap();
    await expect(page.getByRole('dialog')).toContainText(
      term.meaning[language],
    );
  });

  test('"Show both languages" adds the other prompt', async ({
    app,
    page,
    practice,
  }) => {
    await app.openWithLearner({ grade: 'PreK' });
    await app.tapButton('home.settings');
    const setting = page.getByRole('switch', {
      name: app.translate('settings.bothLanguages'),
    });
    await expect(setting).not.toBeChecked();
    await setting.tap();
    await app.tapButton('common.back');
    await practice.start('count-to-5');
    const otherLanguage = getOtherLanguage(language);
    await expect
      .poll(() => app.readText('other-prompt'))
      .toBe(formatLine(practice.question.prompt[otherLanguage], otherLanguage));
  });

  test('search covers all grades and both languages', async ({ app, page }) => {
    await app.openWithLearner();
    await app.tapButton('home.browse');
    await app.tapButton('search.title');
    for (const query of ['  ＰＹＴＨＡＧＯＲＥＡＮ ', '勾股 定理']) {
      await page.getByRole('textbox').fill('zzz');
      await expect(
        app.getText('search.emptyTitle', { query: 'zzz' }),
      ).toBeVisible();
      await page.getByRole('textbox').fill(query);
      await expect(app.getByTestId('topic-pythagorean-theorem')).toBeVisible();
    }
  });

  test('a young learner can hear a Home tile and a topic title', async ({
    app,
    page,
  }) => {
    await app.openWithLearner({ grade: 'PreK' });
    await page
      .getByRole('button', {
        name: app.translate('common.listen', { text: '' }),
      })
      .tap();
    await expect
      .poll(async () => (await app.listSpokenLines())[0]?.text)
      .toContain(app.translate('home.recommended'));
    await app.tapButton('home.browse');
    const title = getTitle(getTopic('match-shapes'), language);
    await app.tapButton('common.listen', { text: title });
    await app.expectSpoken(title);
  });

  test('things can be tapped to count them aloud', async ({
    app,
    practice,
  }) => {
    await practice.openMatchingQuestion(
      'count-to-5',
      ({ diagram }) =>
        diagram?.groups?.length === 1 && diagram.groups[0].count === 3,
    );
    for (const index of [2, 0, 1]) {
      await app.getByTestId('countable').nth(index).tap();
    }
    const spoken = (await app.listSpokenLines())
      .slice(-3)
      .map(({ text }) => text);
    expect(spoken).toEqual(
      { en: ['one', 'two', 'three'], zh: ['一', '二', '三'] }[language],
    );
  });

  test('a young learner who hesitates hears the prompt once more and sees a pointer', async ({
    app,
    page,
    practice,
  }) => {
    await practice.open('count-to-5');
    await page.clock.fastForward(HESITATION_DELAY_MS);
    await expect(app.getByTestId('pointer')).toBeVisible();
    await page.clock.fastForward(3 * HESITATION_DELAY_MS);
    const prompt = speakPrompt(practice.question, language);
    expect((await app.listSpokenLines()).map(({ text }) => text)).toEqual([
      prompt,
      prompt,
    ]);
  });
}

// The Chinese run belongs to `npm run sweep`, which keeps `npm test` within five minutes on two cores.
describeInBothLanguages(declareTests, ['@sweep']);
