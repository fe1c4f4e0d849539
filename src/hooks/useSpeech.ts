import { useMemo } from 'react';
import type { Language } from '../types/language';
import { useLearner } from './useLearner';
import { useRuntime } from './useRuntime';

export interface Speech {
  /** Speaks after whatever is being spoken. */
  queueSpeech: (text: string, language?: Language) => void;
  /** Interrupts whatever is being spoken. */
  speakNow: (text: string, language?: Language) => void;
}

/** Speech with the learner's settings. A screen reader gets the lines instead, so nothing talks over it. */
export function useSpeech(): Speech {
  const { voiceQueue, services } = useRuntime();
  const { language: learnerLanguage, voiceOn, speechRate } = useLearner();
  return useMemo(() => {
    function queueSpeech(text: string, language = learnerLanguage) {
      if (services.screenReader.isEnabled()) {
        services.screenReader.announce(text);
      } else if (voiceOn) {
        voiceQueue.enqueue({ text, language, rate: speechRate });
      }
    }
    function speakNow(text: string, language?: Language) {
      voiceQueue.flush();
      queueSpeech(text, language);
    }
    return { queueSpeech, speakNow };
  }, [voiceQueue, services, learnerLanguage, voiceOn, speechRate]);
}
