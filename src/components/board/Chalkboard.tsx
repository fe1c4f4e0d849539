import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII } from '../../config/theme';

interface ChalkboardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Chalkboard({ children, style }: ChalkboardProps) {
  return <View style={[styles.board, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  board: {
    overflow: 'hidden',
    backgroundColor: COLORS.board,
    borderColor: COLORS.wood,
    borderWidth: 3,
    borderBottomWidth: 9,
    borderRadius: RADII.board,
  },
});
