import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { Chalkboard } from '../board/Chalkboard';
import { getControlsWidth, KEY_GAP, SCREEN_PADDING } from './boardMetrics';

interface BoardLayoutProps {
  /** On a phone on its side, this stands over the controls, so that the board has the full height. */
  header?: ReactNode;
  board: ReactNode;
  controls: ReactNode;
}

/** A chalkboard with its controls below, or beside it in landscape. Rotating remounts neither. */
export function BoardLayout({ header, board, controls }: BoardLayoutProps) {
  const display = useDisplay();
  const { isLandscape, isPhoneLandscape } = display;
  return (
    <>
      {!isPhoneLandscape && header}
      <View style={[styles.layout, isLandscape && styles.sideBySide]}>
        <Chalkboard style={styles.board}>{board}</Chalkboard>
        <View
          style={[
            styles.controls,
            isLandscape
              ? { width: getControlsWidth(display) }
              : styles.controlsBelow,
          ]}
        >
          {isPhoneLandscape && header}
          <ScrollView
            testID="controls"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.controlsContent}
            style={!isLandscape && styles.contentSized}
          >
            {controls}
          </ScrollView>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: 8 },
  sideBySide: { flexDirection: 'row', gap: SCREEN_PADDING },
  board: { flex: 1 },
  controls: { gap: 8 },
  controlsBelow: { maxHeight: '68%' },
  contentSized: { flexGrow: 0 },
  controlsContent: { flexGrow: 1, justifyContent: 'flex-end', gap: KEY_GAP },
});
