import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import type { ChalkColor } from '../../types/chalk';
import { MAX_NOTE_WIDTH } from '../layout/boardMetrics';

interface FeedbackNoteProps {
  children: ReactNode;
  color: ChalkColor;
}

export function FeedbackNote({ children, color }: FeedbackNoteProps) {
  return (
    <View
      testID="feedback"
      style={[styles.note, { borderColor: COLORS[color] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_NOTE_WIDTH,
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.key,
  },
});
