import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { Chalkboard } from '../board/Chalkboard';
import { getControlsWidth, KEY_GAP, SCREEN_PADDING } from './boardMetrics';

interface BoardLayoutProps {
  board: ReactNode;
  controls: ReactNode;
}

/** A chalkboard with its controls below, or beside it in landscape. Rotating remounts nothing. */
export function BoardLayout({ board, controls }: BoardLayoutProps) {
  const display = useDisplay();
  return (
    <View style={[styles.layout, display.isLandscape && styles.sideBySide]}>
      <Chalkboard style={styles.board}>{board}</Chalkboard>
      <ScrollView
        testID="controls"
        alwaysBounceVertical={false}
        style={[
          styles.controls,
          display.isLandscape
            ? { width: getControlsWidth(display) }
            : styles.controlsBelow,
        ]}
        contentContainerStyle={styles.controlsContent}
      >
        {controls}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: 8 },
  sideBySide: { flexDirection: 'row', gap: SCREEN_PADDING },
  board: { flex: 1 },
  controls: { flexGrow: 0, flexShrink: 0 },
  controlsBelow: { maxHeight: '68%' },
  controlsContent: { flexGrow: 1, justifyContent: 'flex-end', gap: KEY_GAP },
});
