import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { Language } from '../types/language';
import { selectVoice } from './selectVoice';
import { waitWithTimeout } from './waitWithTimeout';

const INIT_TIMEOUT_MS = 5000;
const LOCALES: Record<Language, string> = { zh: 'zh-CN', en: 'en-US' };
const IOS_NORMAL_RATE = 0.5;
/** The iOS scale is steeper above normal: its maximum, 1, is about four times normal speed. */
const IOS_FAST_RATE_SLOPE = 1 / 6;

/** False when the device has no engine, or the engine has not started within the timeout. */
export async function initializeEngine(): Promise<boolean> {
  try {
    await waitWithTimeout(Tts.getInitStatus(), INIT_TIMEOUT_MS);
  } catch {
    return false;
  }
  await Tts.setIgnoreSilentSwitch('ignore');
  return true;
}

/** Switches the engine to an offline voice for `language`. False when it has none. */
export async function setEngineVoice(language: Language): Promise<boolean> {
  const voices = await Tts.voices();
  const voice = selectVoice(voices, language);
  const isLanguageListed = voices.some(listedVoice =>
    listedVoice.language.startsWith(language),
  );
  // Some Android engines, common on Chinese phones, speak a language without listing a voice for it.
  if (!voice && (isLanguageListed || Platform.OS !== 'android')) {
    return false;
  }
  try {
    await (voice
      ? Tts.setDefaultVoice(voice.id)
      : Tts.setDefaultLanguage(LOCALES[language]));
    return true;
  } catch {
    return false;
  }
}

function toIosRate(rate: number): number {
  return rate <= 1
    ? rate * IOS_NORMAL_RATE
    : IOS_NORMAL_RATE + (rate - 1) * IOS_FAST_RATE_SLOPE;
}

/** `rate` is a multiple of normal speed, which is Android's own scale. */
export async function setEngineRate(rate: number): Promise<void> {
  const skipTransform = true;
  await Tts.setDefaultRate(
    Platform.OS === 'ios' ? toIosRate(rate) : rate,
    skipTransform,
  );
}
