import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '../../config/theme';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface PressableCardProps {
  children: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  /** A second control at the card's end. It sits beside the main one, because buttons must not nest. */
  accessory?: ReactNode;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function PressableCard({
  children,
  accessory,
  isHighlighted,
  style,
  ...props
}: PressableCardProps) {
  return (
    <Card isHighlighted={isHighlighted} style={[styles.card, style]}>
      <Touchable {...props} style={styles.content}>
        {children}
      </Touchable>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_SIZE.standard,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
