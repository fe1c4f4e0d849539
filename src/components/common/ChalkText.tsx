import { StyleSheet, Text, type TextProps } from 'react-native';
import { COLORS, FONTS, type ColorName } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { MATH_METRICS } from '../../wording/measureRuns';
import { FontRuns } from './FontRuns';

interface ChalkTextProps extends Omit<TextProps, 'children'> {
  children: string | number;
  /** In points on a phone; scaled up for tablets and young learners. */
  size?: number;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
}

export function ChalkText({
  children,
  size = 16,
  color = 'chalk',
  isBold,
  isCentered,
  style,
  ...props
}: ChalkTextProps) {
  const fontSize = size * useDisplay().typeScale;
  return (
    <Text
      {...props}
      style={[
        isBold ? styles.bold : styles.regular,
        isCentered && styles.centered,
        {
          fontSize,
          lineHeight: fontSize * MATH_METRICS.lineHeight,
          color: COLORS[color],
        },
        style,
      ]}
    >
      <FontRuns text={String(children)} />
    </Text>
  );
}

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  bold: { fontFamily: FONTS.bold },
  centered: { textAlign: 'center' },
});
