import { useEffect, useEffectEvent, useRef } from 'react';
import { getRetryFeedback, listSolutionSentences } from '../practice/feedback';
import type { Round } from '../practice/round';
import { speakPrompt } from '../questions/questionText';
import { speakLine } from '../wording/speakLine';
import { useDisplay } from './useDisplay';
import { useSpeech } from './useSpeech';

/** Speaks a round's prompt when it appears or the language changes, and the feedback on each check. */
export function useRoundSpeech(round: Round, praise: string): void {
  const { language } = useDisplay();
  const { queueSpeech, speakNow } = useSpeech();
  const spokenLanguage = useRef(language);

  const speakFeedback = useEffectEvent(() => {
    const retryFeedback = getRetryFeedback(round);
    if (retryFeedback) {
      speakNow(speakLine(retryFeedback[language], language));
    } else if (round.status === 'correct') {
      speakNow(speakLine(praise, language));
    } else if (round.status === 'revealed') {
      const [answer, ...steps] = listSolutionSentences(round.question).map(
        sentence => speakLine(sentence[language], language),
      );
      speakNow(answer);
      steps.forEach(step => queueSpeech(step));
    }
  });

  const speakQuestion = useEffectEvent(() => {
    // A new question waits behind the praise for the last one; a language switch interrupts.
    const speak = spokenLanguage.current === language ? queueSpeech : speakNow;
    spokenLanguage.current = language;
    if (round.status === 'answering') {
      speak(speakPrompt(round.question, language));
    } else {
      speakFeedback();
    }
  });

  useEffect(() => speakQuestion(), [round.question, language]);
  useEffect(() => speakFeedback(), [round.lastCheck]);
}
