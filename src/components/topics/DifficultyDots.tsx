import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';

interface DifficultyDotsProps {
  difficulty: number;
}

const LEVELS = [1, 2, 3, 4, 5];

export function DifficultyDots({ difficulty }: DifficultyDotsProps) {
  const { translate, typeScale } = useDisplay();
  const size = 8 * typeScale;
  return (
    <View
      role="img"
      aria-label={translate('topics.difficulty', { count: difficulty })}
      style={styles.dots}
    >
      {LEVELS.map(level => (
        <View
          key={level}
          style={[
            styles.dot,
            level <= difficulty && styles.filled,
            { width: size, height: size },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 4 },
  dot: { borderWidth: 1, borderColor: COLORS.dim, borderRadius: RADII.pill },
  filled: { borderColor: COLORS.chalk, backgroundColor: COLORS.chalk },
});
