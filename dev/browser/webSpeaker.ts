import type { Language } from '../../src/types/language';
import type { Speaker } from '../../src/voice/Speaker';

const LOCALES: Record<Language, string> = { zh: 'zh-CN', en: 'en-US' };
const VOICE_LIST_TIMEOUT_MS = 1000;

/** Browsers load their voices after the first request for them. */
const voicesLoaded = new Promise(resolve => {
  speechSynthesis.addEventListener('voiceschanged', resolve);
  setTimeout(
    resolve,
    speechSynthesis.getVoices().length > 0 ? 0 : VOICE_LIST_TIMEOUT_MS,
  );
});

function findLocalVoice(language: Language): SpeechSynthesisVoice | undefined {
  return speechSynthesis
    .getVoices()
    .find(
      ({ lang, localService }) => localService && lang === LOCALES[language],
    );
}

export const webSpeaker: Speaker = {
  async speak(text, language, rate) {
    const voice = findLocalVoice(language);
    if (voice) {
      await new Promise(resolve => {
        const utterance = new SpeechSynthesisUtterance(text);
        speechSynthesis.speak(
          Object.assign(utterance, {
            voice,
            lang: voice.lang,
            rate,
            onend: resolve,
            onerror: resolve,
          }),
        );
      });
    }
  },

  stop: () => speechSynthesis.cancel(),

  async isAvailable(language) {
    await voicesLoaded;
    return findLocalVoice(language) !== undefined;
  },
};
