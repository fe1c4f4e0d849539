import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { getSceneSize, toViewPoint, type Scene } from '../../figures/scene';
import { Icon } from '../common/Icon';
import { ChalkStrokes } from './ChalkStrokes';
import { SceneLabel } from './SceneLabel';

interface SceneViewProps {
  scene: Scene;
  scale: number;
}

/** Paints any scene in chalk. It takes no touches and is hidden from screen readers. */
export const SceneView = memo(function SceneView({
  scene,
  scale,
}: SceneViewProps) {
  const { width, height } = getSceneSize(scene);
  const size = { width: width * scale, height: height * scale };
  return (
    <View aria-hidden style={[styles.scene, size]}>
      <Svg
        {...size}
        viewBox={`${scene.bounds.left} ${scene.bounds.top} ${width} ${height}`}
      >
        <ChalkStrokes elements={scene.elements} />
      </Svg>
      {scene.elements.map((element, index): ReactNode => {
        if (element.kind === 'stroke' || element.kind === 'fill') {
          return null;
        }
        const position = toViewPoint(scene, scale, element.center);
        if (element.kind === 'label') {
          return (
            <SceneLabel
              key={index}
              label={element}
              position={position}
              scale={scale}
            />
          );
        }
        const glyphSize = element.size * scale;
        const placement = {
          left: position[0] - glyphSize / 2,
          top: position[1] - glyphSize / 2,
          transform: [
            { rotate: `${element.rotation ?? 0}deg` },
            { scaleX: element.isMirrored ? -1 : 1 },
          ],
        };
        return (
          <Icon
            key={index}
            name={element.icon}
            size={glyphSize}
            color={element.color}
            style={[styles.glyph, placement]}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { pointerEvents: 'none' },
  glyph: { position: 'absolute' },
});
