import { StyleSheet, View } from 'react-native';
import { drawGlyph, drawLine } from '../../figures/draw';
import { createScene } from '../../figures/scene';
import { useDisplay } from '../../hooks/useDisplay';
import { SceneView } from '../board/SceneView';
import { ChalkText } from '../common/ChalkText';

const MARK = createScene([
  drawLine(
    [
      [0, 36],
      [32, 36],
      [32, 18],
      [64, 18],
      [64, 0],
      [100, 0],
    ],
    { weight: 'bold' },
  ),
  drawGlyph('star', [82, -17], 26),
]);

export function Wordmark() {
  const { typeScale } = useDisplay();
  return (
    <View style={styles.wordmark}>
      <SceneView scene={MARK} scale={1.2 * typeScale} />
      <ChalkText role="heading" size={36} isBold maxFontSizeMultiplier={1.4}>
        Chalktrail
      </ChalkText>
      <ChalkText size={20} color="dim">
        一步一算
      </ChalkText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', paddingBottom: 16 },
});
