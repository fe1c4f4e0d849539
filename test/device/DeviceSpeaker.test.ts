import { SPEECH_RATES } from '../../src/voice/Speaker';
import { VoiceQueue } from '../../src/voice/VoiceQueue';
import { createVoice } from '../fakes/FakeTts';
import { mockDevice, PLATFORMS } from './mockDevice';

let tts;
let speaker;
let logError;

jest.useFakeTimers();

function setUpSpeaker(platform) {
  ({ tts } = mockDevice(platform));
  const { DeviceSpeaker } = require('../../src/device/DeviceSpeaker');
  logError = jest.fn();
  speaker = new DeviceSpeaker(logError);
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listSpoken = field => tts.utterances.map(utterance => utterance[field]);

/** Returns an object whose `state` follows the promise of `speak`. */
async function startSpeech(text, language = 'en', rate = 1) {
  const speech = { state: 'pending' };
  speaker.speak(text, language, rate).then(
    () => (speech.state = 'resolved'),
    () => (speech.state = 'rejected'),
  );
  await flushPromises();
  return speech;
}

async function emitEnd(eventName, utterance) {
  tts.emitEnd(eventName, utterance);
  await flushPromises();
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setUpSpeaker(platform));

  test('changes the voice with the language', async () => {
    await startSpeech('one', 'en');
    await startSpeech('二', 'zh');
    expect(listSpoken('voice')).toEqual(['english', 'mandarin']);
  });

  test('maps every speech rate to the scale of the platform', async () => {
    const expectedRates = {
      android: SPEECH_RATES,
      ios: [0.25, 0.375, 0.5, expect.closeTo(0.54), expect.closeTo(0.58)],
    };
    for (const rate of SPEECH_RATES) {
      await startSpeech('one', 'en', rate);
    }
    expect(listSpoken('rate')).toEqual(expectedRates[platform]);
  });

  test('logs a rejected rate and still speaks', async () => {
    tts.rejectsRate = true;
    await startSpeech('one');
    expect(listSpoken('text')).toEqual(['one']);
    expect(logError).toHaveBeenCalledTimes(1);
  });

  test.each(['tts-finish', 'tts-cancel'])('resolves on %s', async eventName => {
    const speech = await startSpeech('one');
    expect(speech.state).toBe('pending');
    await emitEnd(eventName);
    expect(speech.state).toBe('resolved');
  });

  test('resolves on an end event that arrives before the utterance id', async () => {
    tts.events.on('tts-start', () =>
      Promise.resolve().then(() => tts.emitEnd('tts-finish')),
    );
    expect((await startSpeech('one')).state).toBe('resolved');
  });

  test('a replay ignores the late cancel event of the stopped utterance', async () => {
    await startSpeech('one');
    speaker.stop();
    const replay = await startSpeech('one');
    await emitEnd('tts-cancel', tts.utterances[0]);
    expect(replay.state).toBe('pending');
  });

  test('stop ends the utterance without waiting for an event', async () => {
    const speech = await startSpeech('one');
    speaker.stop();
    await flushPromises();
    expect(tts.stopCount).toBe(1);
    expect(speech.state).toBe('resolved');
  });

  test('stop cancels an utterance that is still being set up', async () => {
    speaker.speak('canceled', 'en', 1);
    speaker.stop();
    await startSpeech('next');
    expect(listSpoken('text')).toEqual(['next']);
  });

  test('a concurrent availability check does not change the voice of an utterance', async () => {
    await Promise.all([startSpeech('one', 'en'), speaker.isAvailable('zh')]);
    await startSpeech('two', 'en');
    expect(listSpoken('voice')).toEqual(['english', 'english']);
  });

  test('the queue moves on when speech never reports its end', async () => {
    const queue = new VoiceQueue(speaker, logError);
    queue.enqueue({ text: 'one', language: 'en', rate: 1 });
    queue.enqueue({ text: 'two', language: 'en', rate: 1 });
    await jest.runAllTimersAsync();
    expect(listSpoken('text')).toEqual(['one', 'two']);
  });

  test('utterances that never end leave no listeners behind', async () => {
    await startSpeech('one');
    await startSpeech('two');
    expect(tts.events.listenerCount('tts-finish')).toBe(1);
  });

  test('skips a language that has no voice', async () => {
    tts.installedVoices = [createVoice('english', 'en-US')];
    expect((await startSpeech('一', 'zh')).state).toBe('resolved');
    expect(tts.utterances).toEqual([]);
  });

  test('finds a voice that is installed while the app runs', async () => {
    tts.installedVoices = [createVoice('english', 'en-US')];
    expect(await speaker.isAvailable('zh')).toBe(false);
    tts.installedVoices.push(createVoice('mandarin', 'zh-CN'));
    expect(await speaker.isAvailable('zh')).toBe(true);
  });
});

test('iOS speaks with the silent switch on', async () => {
  setUpSpeaker('ios');
  await startSpeech('one');
  expect(listSpoken('silentSwitch')).toEqual(['ignore']);
});

describe('Android engines', () => {
  beforeEach(() => setUpSpeaker('android'));

  test('no engine means no voice', async () => {
    tts.status = 'no_engine';
    expect(await speaker.isAvailable('en')).toBe(false);
  });

  test('speak and stop report no error without an engine', async () => {
    tts.status = 'no_engine';
    speaker.stop();
    expect((await startSpeech('one')).state).toBe('resolved');
    expect(logError).not.toHaveBeenCalled();
  });

  test('an engine that misses the timeout is unavailable until it starts', async () => {
    tts.status = 'not_ready';
    const availability = speaker.isAvailable('en');
    await jest.runAllTimersAsync();
    expect(await availability).toBe(false);
    tts.finishInitialization();
    expect(await speaker.isAvailable('en')).toBe(true);
  });

  test('a slow engine speaks only the latest request', async () => {
    tts.status = 'not_ready';
    await startSpeech('stale');
    await startSpeech('latest');
    tts.finishInitialization();
    await flushPromises();
    expect(listSpoken('text')).toEqual(['latest']);
  });

  test('an engine that lists no voices speaks by locale', async () => {
    tts.installedVoices = [];
    tts.unlistedLocales = ['zh-CN'];
    await startSpeech('一', 'zh');
    expect(listSpoken('voice')).toEqual(['default zh-CN']);
  });

  test('a language with only a network voice is unavailable', async () => {
    tts.installedVoices = [
      createVoice('remote', 'zh-CN', { networkConnectionRequired: true }),
    ];
    expect(await speaker.isAvailable('zh')).toBe(false);
  });

  test('a synthesis error rejects', async () => {
    const speech = await startSpeech('one');
    await emitEnd('tts-error');
    expect(speech.state).toBe('rejected');
  });

  test('the voice is selected again after a synthesis error', async () => {
    await startSpeech('one');
    tts.installedVoices = [createVoice('replacement', 'en-US')];
    await emitEnd('tts-error');
    await startSpeech('two');
    expect(listSpoken('voice')).toEqual(['english', 'replacement']);
  });
});
