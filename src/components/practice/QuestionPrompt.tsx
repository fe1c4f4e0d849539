import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPromptTerms } from '../../glossary/glossary';
import { useDisplay } from '../../hooks/useDisplay';
import { useQuestionEvents } from '../../hooks/useQuestionEvents';
import { getOtherLanguage } from '../../i18n/translate';
import type { Question } from '../../questions/question';
import { measureRuns } from '../../wording/measureRuns';
import { typesetLine } from '../../wording/typeset';
import { MathText } from '../board/MathText';
import { getBoardContentWidth } from '../layout/boardMetrics';

interface QuestionPromptProps {
  question: Question;
  showsBothLanguages?: boolean;
}

/** Longer prompts get smaller type, so that a story leaves room for its picture. */
function getPromptSize(widthInEms: number, isCompact: boolean): number {
  if (widthInEms <= 26) {
    return isCompact ? 19 : 21;
  }
  if (widthInEms <= 52) {
    return isCompact ? 16 : 19;
  }
  return isCompact ? 15 : 17;
}

/** A width in ems that evens out the lines, so that no word or character is left alone on the last. */
function balanceLineWidth(textWidth: number, availableWidth: number): number {
  const slack = 3.5;
  return textWidth / Math.ceil(textWidth / availableWidth) + slack;
}

export function QuestionPrompt({
  question,
  showsBothLanguages,
}: QuestionPromptProps) {
  const display = useDisplay();
  const { language, isShort, isPhoneLandscape, typeScale, fontScale } = display;

  const { onTermPress } = useQuestionEvents();
  const terms = useMemo(
    () => (onTermPress ? findPromptTerms(question.prompt) : []),
    [onTermPress, question],
  );
  const otherLanguage = getOtherLanguage(language);
  const line = question.prompt[language];
  const widthInEms = measureRuns(typesetLine(line, language), 1).width;
  const hasSpareRoom = !question.diagram && question.answer.kind === 'keypad';
  const size = getPromptSize(
    widthInEms,
    isPhoneLandscape || (isShort && !hasSpareRoom),
  );
  const fontSize = size * typeScale;
  const maxWidth =
    balanceLineWidth(widthInEms, getBoardContentWidth(display) / fontSize) *
    fontSize *
    fontScale;
  return (
    <>
      <View style={styles.row}>
        <View style={[styles.prompt, { maxWidth }]}>
          <MathText
            testID="prompt"
            line={line}
            size={size}
            isCentered
            terms={terms}
          />
        </View>
      </View>
      {showsBothLanguages && (
        <MathText
          testID="other-prompt"
          line={question.prompt[otherLanguage]}
          language={otherLanguage}
          size={12}
          color="dim"
          isCentered
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center' },
  prompt: { flexShrink: 1 },
});
