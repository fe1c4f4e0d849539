import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSceneSize, type Scene } from '../../figures/scene';
import { useDisplay } from '../../hooks/useDisplay';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { getBoardContentWidth } from '../layout/boardMetrics';
import { SceneView } from './SceneView';

interface FittedSceneProps {
  scene: Scene;
  description: string;
  /** Shrinks and grows with the height left in its column, instead of taking its natural height. */
  isFlexible?: boolean;
  renderOverlay?: (scene: Scene, scale: number) => ReactNode;
}

/** Below this scale, labels are too small to read and the board scrolls instead. */
const MIN_SCALE = 0.72;
const MAX_SCALES = { phone: 1.45, tablet: 2.3 };

export function FittedScene({
  scene,
  description,
  isFlexible,
  renderOverlay,
}: FittedSceneProps) {
  const display = useDisplay();
  const { isTablet, typeScale } = display;
  const [area, measuredViewProps] = useMeasuredSize();
  const { width, height } = getSceneSize(scene);
  const scaleLimit = isFlexible
    ? MAX_SCALES[isTablet ? 'tablet' : 'phone']
    : typeScale;
  const maxHeight =
    height *
    Math.min(
      scaleLimit,
      (area?.width ?? getBoardContentWidth(display)) / width,
    );
  const sizing = isFlexible
    ? { minHeight: Math.min(maxHeight, height * MIN_SCALE), maxHeight }
    : { height: maxHeight };
  const scale = area && Math.min(area.width / width, area.height / height);
  return (
    <View
      testID="diagram-area"
      {...measuredViewProps}
      style={[styles.area, isFlexible && styles.flexible, sizing]}
    >
      {scale !== undefined && (
        <View
          accessible
          role="img"
          aria-label={description}
          testID="diagram"
          style={styles.picture}
        >
          <SceneView scene={scene} scale={scale} />
          {renderOverlay?.(scene, scale)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  flexible: { flexGrow: 1 },
  picture: { position: 'absolute' },
});
