// Run with `npm run screenshots`. Writes every screen into build/screenshots.
import { describeInBothLanguages, test } from './support/fixtures';
import { TOURS } from './support/tourScreens';

const VIEWPORTS = {
  'small-phone': { width: 360, height: 640 },
  'large-phone': { width: 390, height: 820 },
  'phone-landscape': { width: 740, height: 360 },
  'tablet-portrait': { width: 768, height: 1024 },
  'tablet-landscape': { width: 1180, height: 760 },
  desktop: { width: 1600, height: 900 },
};
const ANIMATION_MS = 700;

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(device, { tag: '@screenshots' }, () => {
    test.use({ viewport, reducedMotion: 'reduce' });
    describeInBothLanguages(language => {
      for (const [tourName, runTour] of Object.entries(TOURS)) {
        test(tourName, async ({ app, page, practice }) => {
          test.slow();
          await runTour({ app, page, practice }, async screenName => {
            await page.clock.runFor(ANIMATION_MS);
            await page.screenshot({
              path: `build/screenshots/${device}-${language}/${screenName}.png`,
            });
          });
        });
      }
    });
  });
}
