import { EventEmitter } from 'node:events';

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

export function createVoice(id, language, fields = {}) {
  return { id, language, quality: 300, ...fields };
}

/** The patched react-native-tts, following its Java and Objective-C sources. */
export class FakeTts {
  installedVoices = [
    createVoice('english', 'en-US'),
    createVoice('mandarin', 'zh-CN'),
  ];
  /** Locales that an Android engine speaks without listing a voice. */
  unlistedLocales = [];
  /** Android only: 'ready', 'not_ready' or 'no_engine'. */
  status = 'ready';
  rejectsRate = false;
  /** Everything passed to `speak`. An utterance ends only when a test calls `emitEnd`. */
  utterances = [];
  stopCount = 0;
  events = new EventEmitter();
  settings = { silentSwitch: 'inherit' };

  constructor(platform) {
    this.platform = platform;
  }

  finishInitialization() {
    this.status = 'ready';
    this.events.emit('initialized');
  }

  emitEnd(eventName, { utteranceId } = this.utterances.at(-1)) {
    this.events.emit(eventName, { utteranceId });
  }

  addListener(eventName, listener) {
    if (this.platform === 'ios' && eventName === 'tts-error') {
      throw new Error('`tts-error` is not a supported event type');
    }
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  async getInitStatus() {
    if (this.status === 'not_ready') {
      await new Promise(resolve => this.events.once('initialized', resolve));
    }
    this.assertReady();
  }

  async setIgnoreSilentSwitch(silentSwitch) {
    this.settings.silentSwitch = silentSwitch;
  }

  async voices() {
    this.assertReady();
    return this.installedVoices;
  }

  async setDefaultVoice(voiceId) {
    this.assertReady();
    if (!this.installedVoices.some(({ id }) => id === voiceId)) {
      throw createNativeError('not_found');
    }
    this.settings.voice = voiceId;
  }

  async setDefaultLanguage(locale) {
    this.assertReady();
    const listedLocales = this.installedVoices.map(({ language }) => language);
    if (![...listedLocales, ...this.unlistedLocales].includes(locale)) {
      throw createNativeError(
        this.platform === 'ios' ? 'not_found' : 'lang_not_supported',
      );
    }
    this.settings.voice = `default ${locale}`;
  }

  async setDefaultRate(rate, skipTransform) {
    this.assertReady();
    const isIos = this.platform === 'ios';
    if (this.rejectsRate || (isIos && (rate <= 0 || rate >= 1))) {
      throw createNativeError(isIos ? 'bad_rate' : 'error');
    }
    const transformedRate = rate < 0.5 ? rate * 2 : rate * 4 - 1;
    this.settings.rate = isIos || skipTransform ? rate : transformedRate;
  }

  async speak(text) {
    this.assertReady();
    const index = this.utterances.length;
    const utteranceId = this.platform === 'ios' ? index : `uuid-${index}`;
    this.utterances.push({ text, utteranceId, ...this.settings });
    this.events.emit('tts-start', { utteranceId });
    return utteranceId;
  }

  async stop(onWordBoundary) {
    this.assertReady();
    if (this.platform === 'ios' && typeof onWordBoundary !== 'boolean') {
      throw new Error('onWordBoundary must be a boolean');
    }
    this.stopCount++;
  }

  assertReady() {
    if (this.status !== 'ready') {
      throw createNativeError(this.status);
    }
  }
}
