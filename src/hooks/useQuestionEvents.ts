import { createContext, useContext } from 'react';

/** What the parts of a question report to the app that shows them. */
export interface QuestionEvents {
  /** Asks for a few words to be spoken at once, such as a tapped option. */
  onSpeak?: (words: string) => void;
  onTermPress?: (termId: string) => void;
  onDiagramError: (error: unknown) => void;
}

export const QuestionEventsContext = createContext<QuestionEvents>({
  onDiagramError: console.error,
});

export function useQuestionEvents(): QuestionEvents {
  return useContext(QuestionEventsContext);
}
