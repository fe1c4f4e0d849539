import { describeInBothLanguages, expect, test } from './support/fixtures';
import { doubleTextSize, findClippedText } from './support/largeText';
import { TOURS } from './support/tourScreens';

describeInBothLanguages(language => {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(
      `at 200% text nothing is cut off on the ${tourName} tour`,
      { tag: '@sweep' },
      async ({ app, page, practice }) => {
        test.slow();
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await runTour({ app, page, practice }, async screenName => {
          await page.evaluate(doubleTextSize);
          await page.screenshot({
            path: `build/screenshots/large-text-${language}/${screenName}.png`,
          });
          expect
            .soft(await page.evaluate(findClippedText), screenName)
            .toEqual([]);
        });
      },
    );
  }
});
