import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { Language } from '../types/language';
import type { Speaker } from '../voice/Speaker';

const LOCALES: Record<Language, string> = { zh: 'zh-CN', en: 'en-US' };
const IOS_NORMAL_RATE = 0.5;

async function findOfflineVoiceId(
  language: Language,
): Promise<string | undefined> {
  await Tts.getInitStatus();
  const voices = await Tts.voices();
  return voices.find(
    voice =>
      voice.language === LOCALES[language] &&
      !voice.networkConnectionRequired &&
      !voice.notInstalled,
  )?.id;
}

function waitForEndOfSpeech(): Promise<void> {
  return new Promise(resolve => {
    const subscriptions = ['tts-finish', 'tts-cancel'].map(eventName =>
      Tts.addListener(eventName, () => {
        subscriptions.forEach(subscription => subscription.remove());
        resolve();
      }),
    );
  });
}

export class DeviceSpeaker implements Speaker {
  async speak(text: string, language: Language, rate: number): Promise<void> {
    const voiceId = await findOfflineVoiceId(language);
    if (voiceId) {
      await Tts.setIgnoreSilentSwitch('ignore');
      await Tts.setDefaultVoice(voiceId);
      await Tts.setDefaultRate(
        Platform.OS === 'ios' ? rate * IOS_NORMAL_RATE : rate,
        true,
      );
      await Promise.all([waitForEndOfSpeech(), Tts.speak(text)]);
    }
  }

  stop(): void {
    Tts.stop(false);
  }

  isAvailable(language: Language): Promise<boolean> {
    return findOfflineVoiceId(language).then(Boolean, () => false);
  }
}
