// Run with `npm run sweep`. SWEEP_SEED picks other questions.
import { findOverflow } from '../../scripts/support/findOverflow';
import { listTopics } from '../../src/curriculum/catalog';
import { GRADE_IDS } from '../../src/types/curriculum';
import { describeInBothLanguages, expect, test } from './support/fixtures';

describeInBothLanguages(language => {
  for (const grade of GRADE_IDS) {
    test(
      `a question of every ${grade} topic fits a small phone and accepts its answer`,
      { tag: '@sweep' },
      async ({ app, page, practice }) => {
        test.setTimeout(600_000);
        app.seed =
          Number(process.env.SWEEP_SEED ?? 1) * 2 + (language === 'zh' ? 1 : 0);
        await app.openWithLearner({ grade });
        await page.evaluate(() =>
          Promise.all([...document.fonts].map(font => font.load())),
        );
        await app.tapButton('home.browse');
        await app.tapButton('search.title');
        for (const { id } of listTopics(grade)) {
          await test.step(id, async () => {
            await practice.startFromSearch(id);
            await expect
              .configure({ soft: true, timeout: 2000 })
              .poll(
                () => page.locator('body').evaluate(findOverflow),
                `${id} / ${practice.question.form}`,
              )
              .toBe('');
            await practice.answerCorrectly();
            await practice.quit();
            await page.clock.resume();
          });
        }
      },
    );
  }
});
