import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { ChalkText } from './ChalkText';

interface CardProps {
  children: ReactNode;
  title?: string;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  title,
  isHighlighted,
  style,
  testID,
}: CardProps) {
  return (
    <View
      testID={testID}
      style={[styles.card, isHighlighted && styles.highlighted, style]}
    >
      {title !== undefined && (
        <ChalkText
          role="heading"
          aria-level={2}
          size={15}
          color={isHighlighted ? 'yellow' : 'dim'}
          isBold
        >
          {title}
        </ChalkText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: 12,
    borderWidth: 2,
    borderColor: COLORS.raised,
    borderRadius: RADII.card,
    backgroundColor: COLORS.board,
  },
  highlighted: { borderColor: COLORS.yellow },
});
