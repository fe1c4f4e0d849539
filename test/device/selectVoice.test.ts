import { selectVoice } from '../../src/device/selectVoice';
import { createVoice } from '../fakes/FakeTts';

test.each([
  [
    'a novelty voice',
    'en',
    createVoice('com.apple.speech.synthesis.voice.Bubbles', 'en-US'),
  ],
  [
    'an Eloquence voice',
    'zh',
    createVoice('com.apple.eloquence.zh-CN.Grandpa', 'zh-CN'),
  ],
  [
    'a Hong Kong voice',
    'zh',
    createVoice('com.apple.voice.compact.zh-HK.Sinji', 'zh-HK'),
  ],
  [
    'a Cantonese voice without a region',
    'zh',
    createVoice('yue-hk-local', 'zh'),
  ],
  [
    'a network voice',
    'zh',
    createVoice('remote', 'zh-CN', { networkConnectionRequired: true }),
  ],
  [
    'a voice that is not installed',
    'en',
    createVoice('missing', 'en-US', { notInstalled: true }),
  ],
  ['a voice of another language', 'en', createVoice('french', 'fr-FR')],
])('never selects %s', (_, language, voice) => {
  expect(selectVoice([voice], language)).toBeUndefined();
});

test('prefers the exact locale to a higher quality', () => {
  const voices = [
    createVoice('british', 'en-GB', { quality: 500 }),
    createVoice('us', 'en-US'),
  ];
  expect(selectVoice(voices, 'en').id).toBe('us');
});

test('prefers the higher quality within a locale', () => {
  const voices = [
    createVoice('compact', 'zh-CN'),
    createVoice('enhanced', 'zh-CN', { quality: 500 }),
  ];
  expect(selectVoice(voices, 'zh').id).toBe('enhanced');
});

test.each([
  ['zh', 'zh-TW'],
  ['zh', 'zh'],
  ['en', 'en-AU'],
])('falls back for %s to %s', (language, locale) => {
  expect(selectVoice([createVoice('fallback', locale)], language).id).toBe(
    'fallback',
  );
});

test('selects the same voice whatever the order of the list', () => {
  const first = createVoice('first', 'en-US');
  const second = createVoice('second', 'en-US');
  expect(selectVoice([first, second], 'en')).toBe(first);
  expect(selectVoice([second, first], 'en')).toBe(first);
});
