import { useMemo } from 'react';
import type { Utterance } from '../voice/VoiceQueue';
import { useLearner } from './useLearner';
import { useRuntime } from './useRuntime';

export interface Speech {
  /** Speaks after whatever is being spoken. */
  queueSpeech: (text: string, options?: Partial<Utterance>) => void;
  /** Interrupts whatever is being spoken. */
  speakNow: (text: string) => void;
}

/** Speech with the learner's settings. A screen reader gets the lines instead, so nothing talks over it. */
export function useSpeech(): Speech {
  const { voiceQueue, services } = useRuntime();
  const { language, voiceOn, speechRate } = useLearner();
  return useMemo(() => {
    function queueSpeech(text: string, options?: Partial<Utterance>) {
      if (services.screenReader.isEnabled()) {
        services.screenReader.announce(text);
      } else if (voiceOn) {
        voiceQueue.enqueue({ text, language, rate: speechRate, ...options });
      }
    }
    function speakNow(text: string) {
      voiceQueue.flush();
      queueSpeech(text);
    }
    return { queueSpeech, speakNow };
  }, [voiceQueue, services, language, voiceOn, speechRate]);
}
