import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import type { RunOf } from '../../wording/typeset';
import { StretchedMark } from './StretchedMark';
import { TextRuns, type MathFont } from './TextRuns';

interface AccentedTextProps {
  run: RunOf<'accent'>;
  font: MathFont;
  ruleWidth: number;
}

/** An arc's name, the sign ≅, or a repeating decimal's cycle: a bar in English, a dot at each end in Chinese. */
export function AccentedText({
  run: { mark, text },
  font,
  ruleWidth,
}: AccentedTextProps) {
  const backgroundColor = COLORS[font.color];
  const pieces = mark === 'dots' ? [...text] : [text];
  return pieces.map((piece, index) => (
    <View key={index} style={styles.piece}>
      <TextRuns runs={[{ kind: 'text', text: piece }]} font={font} />
      {mark === 'bar' && (
        <View
          style={[
            styles.accent,
            styles.wide,
            { height: ruleWidth, backgroundColor },
          ]}
        />
      )}
      {(mark === 'arc' || mark === 'tilde') && (
        <StretchedMark
          mark={mark}
          color={font.color}
          strokeWidth={ruleWidth}
          style={[
            styles.accent,
            styles.wide,
            { height: font.size / 5 },
            mark === 'tilde' && { top: font.size / 4 },
          ]}
        />
      )}
      {mark === 'dots' && (index === 0 || index === pieces.length - 1) && (
        <View
          style={[
            styles.accent,
            styles.dot,
            { width: 2.2 * ruleWidth, backgroundColor },
          ]}
        />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  piece: { alignItems: 'center' },
  accent: { position: 'absolute', top: 0 },
  wide: { left: 0, right: 0 },
  dot: { aspectRatio: 1, borderRadius: RADII.pill },
});
