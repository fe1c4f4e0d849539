import type { Voice } from 'react-native-tts';
import type { Language } from '../types/language';

/** In order of preference. zh-HK and zh-MO are left out, because those voices speak Cantonese. */
const LOCALE_PATTERNS: Record<Language, RegExp[]> = {
  zh: [/^zh-CN$/, /^zh(-SG|-TW)?$/],
  en: [/^en-US$/, /^en(-|$)/],
};

/** Apple's novelty voices (Bubbles, Zarvox) and robotic Eloquence voices, and Chinese dialects. */
const UNSUITABLE_VOICE_ID =
  /^com\.apple\.(speech\.synthesis|eloquence)\.|-u-sd-|\byue-|cantonese/i;

function isVoiceUsable(voice: Voice): boolean {
  return (
    !voice.networkConnectionRequired &&
    !voice.notInstalled &&
    !UNSUITABLE_VOICE_ID.test(voice.id)
  );
}

/** Ties go by id, because Android lists voices in no fixed order. */
function compareVoices(left: Voice, right: Voice): number {
  return right.quality - left.quality || (left.id < right.id ? -1 : 1);
}

/** The best installed, offline voice for `language`. */
export function selectVoice(
  voices: readonly Voice[],
  language: Language,
): Voice | undefined {
  const usableVoices = voices.filter(isVoiceUsable).sort(compareVoices);
  return LOCALE_PATTERNS[language]
    .flatMap(pattern =>
      usableVoices.filter(voice => pattern.test(voice.language)),
    )
    .at(0);
}
