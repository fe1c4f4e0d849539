import { translateMessage } from '../../src/i18n/translate';
import { getPraiseKey } from '../../src/voice/praise';

test.each([
  [1, 'short'],
  [2, 'short'],
  [3, 'stronger'],
  [4, 'stronger'],
  [5, 'enthusiastic'],
  [9, 'enthusiastic'],
  [10, 'top'],
])('a streak of %i gets %s praise', (streak, tier) => {
  expect(getPraiseKey(streak, 'G3', 0)).toContain(`.${tier}.`);
});

test.each(['en', 'zh'])(
  '%s has three different phrases for each tier and each age',
  language => {
    const phrases = ['K', 'G9'].flatMap(grade =>
      [1, 3, 5, 10].flatMap(streak =>
        [0, 1, 2].map(variant =>
          translateMessage(language, getPraiseKey(streak, grade, variant), {
            streak: 0,
          }),
        ),
      ),
    );
    expect(new Set(phrases).size).toBe(24);
  },
);
