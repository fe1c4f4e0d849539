import { StyleSheet, View } from 'react-native';
import type { Label } from '../../figures/scene';
import type { Point } from '../../figures/vectors';
import { MATH_METRICS } from '../../wording/measureRuns';
import { areTextRuns } from '../../wording/typeset';
import { MathRow } from './MathRow';
import { TextRuns } from './TextRuns';

interface SceneLabelProps {
  label: Label;
  /** The label's center within the scene's view. */
  position: Point;
  scale: number;
}

/** Label widths are estimates, so the box around the text is wider than it needs to be. */
const WIDTH_ALLOWANCE = 1.3;

export function SceneLabel({
  label,
  position: [x, y],
  scale,
}: SceneLabelProps) {
  const font = {
    size: label.fontSize * scale,
    color: label.color,
    isFixedSize: true,
  };
  const width = label.width * scale * WIDTH_ALLOWANCE + font.size / 2;
  const left = x - width / 2;
  if (areTextRuns(label.runs)) {
    const top = y - (font.size * MATH_METRICS.lineHeight) / 2;
    return (
      <TextRuns
        runs={label.runs}
        font={font}
        style={[styles.label, styles.text, { left, top, width }]}
      />
    );
  }
  return (
    <View
      style={[
        styles.label,
        styles.math,
        {
          left,
          top: y - label.height * scale,
          width,
          height: 2 * label.height * scale,
        },
      ]}
    >
      <MathRow runs={label.runs} font={font} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', pointerEvents: 'none' },
  text: { textAlign: 'center' },
  math: { alignItems: 'center', justifyContent: 'center' },
});
