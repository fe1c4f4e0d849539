import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { Point } from '../../figures/vectors';

interface PanSurfaceProps {
  children: ReactNode;
  isEnabled: boolean;
  onStart: (position: Point) => void;
  onMove: (position: Point) => void;
  onEnd?: () => void;
  testID: string;
}

/**
 * Covers its parent and reports one finger, from touch down, in the parent's coordinates.
 * Each render sends the gesture's configuration to the native side, so only its children should follow a drag.
 */
export function PanSurface({
  children,
  isEnabled,
  onStart,
  onMove,
  onEnd,
  testID,
}: PanSurfaceProps) {
  const gesture = usePanGesture({
    disableReanimated: true,
    enabled: isEnabled,
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => onStart([x, y]),
    onUpdate: ({ x, y }) => onMove([x, y]),
    onFinalize: onEnd,
  });
  return (
    <View style={[StyleSheet.absoluteFill, !isEnabled && styles.disabled]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID={testID} style={styles.surface}>
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  disabled: { pointerEvents: 'none' },
});
