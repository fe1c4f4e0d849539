import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { toViewPoint, type Glyph, type Scene } from '../../figures/scene';
import { useDisplay } from '../../hooks/useDisplay';
import { useQuestionEvents } from '../../hooks/useQuestionEvents';
import { spellInteger } from '../../wording/numerals';
import { ChalkText } from '../common/ChalkText';

interface CountingOverlayProps {
  scene: Scene;
  scale: number;
}

/** Lets a young learner tap the things in a picture to count them aloud. */
export function CountingOverlay({ scene, scale }: CountingOverlayProps) {
  const { language } = useDisplay();
  const { onSpeak } = useQuestionEvents();
  const [countedIndexes, setCountedIndexes] = useState<number[]>([]);
  const glyphs = scene.elements.filter(
    (element): element is Glyph =>
      element.kind === 'glyph' && element.countGroup !== undefined,
  );

  function countGlyph(index: number) {
    const { countGroup } = glyphs[index];
    const counted = countedIndexes.filter(
      countedIndex => glyphs[countedIndex].countGroup === countGroup,
    );
    const isGroupCounted =
      counted.length ===
      glyphs.filter(glyph => glyph.countGroup === countGroup).length;
    const nextCounted = isGroupCounted
      ? [index]
      : [...new Set([...counted, index])];
    setCountedIndexes(nextCounted);
    onSpeak?.(spellInteger(nextCounted.indexOf(index) + 1, language));
  }

  return glyphs.map((glyph, index) => {
    const [x, y] = toViewPoint(scene, scale, glyph.center);
    const size = glyph.size * scale * 1.15;
    const count = countedIndexes.indexOf(index) + 1;
    return (
      <Pressable
        key={index}
        testID="countable"
        accessible={false}
        tabIndex={-1}
        onPress={() => countGlyph(index)}
        style={[
          styles.target,
          { left: x - size / 2, top: y - size / 2, width: size, height: size },
        ]}
      >
        {count > 0 && (
          <View style={styles.badge}>
            <ChalkText
              size={12}
              color="room"
              isBold
              isCentered
              allowFontScaling={false}
            >
              {count}
            </ChalkText>
          </View>
        )}
      </Pressable>
    );
  });
}

const styles = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'flex-end' },
  badge: {
    minWidth: 20,
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.chalk,
  },
});
