import { useMemo, type ReactNode } from 'react';
import { getTerm } from '../../glossary/glossary';
import { doesMeaningRevealAnswer } from '../../glossary/giveaways';
import { QuestionEventsContext } from '../../hooks/useQuestionEvents';
import { useRuntime } from '../../hooks/useRuntime';
import { useSpeech } from '../../hooks/useSpeech';
import type { Question } from '../../questions/question';
import { TermDialog } from '../glossary/TermDialog';

interface QuestionScopeProps {
  children: ReactNode;
  /** The question that is still being answered, whose answer a term's meaning must not reveal. */
  openQuestion?: Question;
  openTermId: string | undefined;
  onOpenTerm: (termId: string | undefined) => void;
}

/** Connects the questions inside it to speech, the glossary and the error log. */
export function QuestionScope({
  children,
  openQuestion,
  openTermId,
  onOpenTerm,
}: QuestionScopeProps) {
  const { logError } = useRuntime().services;
  const { speakNow } = useSpeech();
  const events = useMemo(
    () => ({
      onSpeak: speakNow,
      onTermPress: onOpenTerm,
      onDiagramError: logError,
    }),
    [speakNow, onOpenTerm, logError],
  );
  const term = openTermId === undefined ? undefined : getTerm(openTermId);
  return (
    <QuestionEventsContext value={events}>
      {children}
      {term && (
        <TermDialog
          term={term}
          isMeaningWithheld={
            openQuestion !== undefined &&
            doesMeaningRevealAnswer(term, openQuestion)
          }
          onClose={() => onOpenTerm(undefined)}
        />
      )}
    </QuestionEventsContext>
  );
}
