import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../config/theme';
import { markTerms, type Term } from '../../glossary/glossary';
import { useDisplay } from '../../hooks/useDisplay';
import type { Expression } from '../../math/expression';
import type { Language } from '../../types/language';
import { breakRuns } from '../../wording/breakRuns';
import { preventBreaks } from '../../wording/preventBreaks';
import { speakLine } from '../../wording/speakLine';
import type { Line } from '../../wording/text';
import { areTextRuns, typesetLine } from '../../wording/typeset';
import { MathRow, type BoxRenderer } from './MathRow';
import { TextRuns } from './TextRuns';

interface MathTextProps {
  line: Line | Expression;
  size: number;
  color?: ColorName;
  isCentered?: boolean;
  /** The display's language by default. */
  language?: Language;
  renderBox?: BoxRenderer;
  /** Glossary terms to underline. */
  terms?: readonly Term[];
  testID?: string;
}

/** A line of words and typeset maths that wraps, labelled with its spoken form. */
export const MathText = memo(function MathText({
  line,
  size,
  color = 'chalk',
  isCentered,
  language,
  renderBox,
  terms = [],
  testID,
}: MathTextProps) {
  const display = useDisplay();
  const lineLanguage = language ?? display.language;
  const runs = preventBreaks(
    markTerms(typesetLine(line, lineLanguage), terms, lineLanguage),
  );
  const font = { size: size * display.typeScale, color };
  const labeling = {
    accessible: !renderBox,
    role: 'group',
    'aria-label': speakLine(line, lineLanguage),
    testID,
  } as const;
  if (areTextRuns(runs)) {
    return (
      <TextRuns
        {...labeling}
        runs={runs}
        font={font}
        style={[styles.block, isCentered && styles.centeredText]}
      />
    );
  }
  return (
    <View
      {...labeling}
      style={[styles.block, styles.chunks, isCentered && styles.centeredChunks]}
    >
      {breakRuns(runs).map((chunk, index) => (
        <MathRow key={index} runs={chunk} font={font} renderBox={renderBox} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { maxWidth: '100%' },
  chunks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 2,
  },
  centeredChunks: { justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
});
