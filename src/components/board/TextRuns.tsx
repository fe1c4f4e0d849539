import { StyleSheet, Text, type TextProps } from 'react-native';
import { COLORS, FONTS, type ColorName } from '../../config/theme';
import { useQuestionEvents } from '../../hooks/useQuestionEvents';
import { MATH_METRICS } from '../../wording/measureRuns';
import type { RunOf } from '../../wording/typeset';
import { FontRuns } from '../common/FontRuns';

export interface MathFont {
  /** In points, already scaled. */
  size: number;
  color: ColorName;
  /** Ignores the system's text size, for text that must fit a drawing. */
  isFixedSize?: boolean;
}

interface TextRunsProps extends TextProps {
  runs: readonly RunOf<'text'>[];
  font: MathFont;
}

export function TextRuns({
  runs,
  font: { size, color, isFixedSize },
  style,
  ...props
}: TextRunsProps) {
  const { onTermPress } = useQuestionEvents();
  return (
    <Text
      {...props}
      allowFontScaling={!isFixedSize}
      style={[
        styles.text,
        {
          fontSize: size,
          lineHeight: size * MATH_METRICS.lineHeight,
          color: COLORS[color],
        },
        style,
      ]}
    >
      {runs.map(({ text, color: runColor, isVariable, termId }, index) =>
        runColor || isVariable || termId ? (
          <Text
            key={index}
            role={termId ? 'link' : undefined}
            onPress={termId ? () => onTermPress?.(termId) : undefined}
            style={[
              isVariable && styles.variable,
              runColor && { color: COLORS[runColor] },
              termId !== undefined && styles.term,
            ]}
          >
            <FontRuns text={text} />
          </Text>
        ) : (
          <FontRuns key={index} text={text} />
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONTS.regular },
  variable: { fontFamily: FONTS.variable },
  term: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: COLORS.dim,
  },
});
