import { VoiceQueue } from '../../src/voice/VoiceQueue';
import { RecordingSpeaker } from '../fakes/RecordingSpeaker';

let speaker;
let logError;
let queue;

beforeEach(() => {
  jest.useFakeTimers();
  speaker = new RecordingSpeaker();
  logError = jest.fn();
  queue = new VoiceQueue(speaker, logError);
  ['first', 'second'].forEach(text =>
    queue.enqueue({ text, language: 'en', rate: 1 }),
  );
});

test('a line waits for the one before it', async () => {
  expect(speaker.lines).toEqual(['first']);
  speaker.finishLine();
  await jest.advanceTimersByTimeAsync(0);
  expect(speaker.lines).toEqual(['first', 'second']);
});

test('a line that never reports its end times out', async () => {
  await jest.advanceTimersByTimeAsync(5000);
  expect(speaker.lines).toEqual(['first', 'second']);
});

test('a line that fails is logged, and the next is spoken', async () => {
  speaker.failLine('no_engine');
  await jest.advanceTimersByTimeAsync(0);
  expect([logError.mock.calls, speaker.lines]).toEqual([
    [['no_engine']],
    ['first', 'second'],
  ]);
});

test('a flush stops the current line and drops the rest', async () => {
  queue.flush();
  speaker.finishLine();
  await jest.advanceTimersByTimeAsync(60_000);
  expect([speaker.stopCount, speaker.lines]).toEqual([1, ['first']]);
});

test('praise outlasts its screen, and the lines behind it do not', async () => {
  queue.flush();
  queue.enqueue({
    text: 'praise',
    language: 'en',
    rate: 1,
    outlastsScreen: true,
  });
  queue.enqueue({ text: 'prompt', language: 'en', rate: 1 });
  queue.flushOnLeavingScreen();
  await jest.advanceTimersByTimeAsync(60_000);
  expect([speaker.stopCount, speaker.lines]).toEqual([1, ['first', 'praise']]);
});
