import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { getRetryFeedback, listSolutionSentences } from '../practice/feedback';
import type { Round } from '../practice/round';
import { speakPrompt } from '../questions/questionText';
import { speakLine } from '../wording/speakLine';
import { useDisplay } from './useDisplay';
import { useRuntime } from './useRuntime';
import { useSpeech } from './useSpeech';

/**
 * Speaks a round when it appears, returns to view or changes language, and the feedback on each check.
 * Returns the function that speaks it again.
 */
export function useRoundSpeech(round: Round, praise: string): () => void {
  const { language } = useDisplay();
  const { voiceQueue } = useRuntime();
  const { queueSpeech } = useSpeech();
  const isFocused = useIsFocused();
  const spokenLanguage = useRef(language);

  function queueFeedback() {
    const sentences =
      round.status === 'revealed'
        ? listSolutionSentences(round.question)
        : [getRetryFeedback(round) ?? []].flat();
    sentences.forEach(sentence =>
      queueSpeech(speakLine(sentence[language], language)),
    );
    if (round.status === 'correct') {
      queueSpeech(speakLine(praise, language), { outlastsScreen: true });
    }
  }

  function queueRound() {
    if (round.status === 'answering') {
      queueSpeech(speakPrompt(round.question, language));
    }
    queueFeedback();
  }

  const speakOnShowing = useEffectEvent(() => {
    // A new question waits behind the praise for the last one; a language switch interrupts.
    if (spokenLanguage.current !== language) {
      spokenLanguage.current = language;
      voiceQueue.flush();
    }
    if (isFocused) {
      queueRound();
    }
  });
  const speakOnCheck = useEffectEvent(() => {
    if (round.lastCheck) {
      voiceQueue.flush();
      queueFeedback();
    }
  });
  useEffect(() => speakOnShowing(), [round.question, language, isFocused]);
  useEffect(() => speakOnCheck(), [round.lastCheck]);

  return () => {
    voiceQueue.flush();
    queueRound();
  };
}
