import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { createRange } from '../../math/integers';
import { MAX_STARS } from '../../progress/sessionLog';
import { Icon } from '../common/Icon';
import { PopIn } from '../feedback/PopIn';

interface StarRowProps {
  count: number;
  size: number;
  /** The earned stars land one by one. */
  isAnimated?: boolean;
}

const LANDING_INTERVAL_MS = 260;

export function StarRow({ count, size, isAnimated }: StarRowProps) {
  const { translate, typeScale } = useDisplay();
  return (
    <View
      accessible={isAnimated}
      role="img"
      aria-label={translate('rewards.starCount', { count })}
      style={styles.stars}
    >
      {createRange(1, MAX_STARS).map(position => {
        const isEarned = position <= count;
        const star = (
          <Icon
            key={position}
            name={isEarned ? 'star' : 'star-outline'}
            size={size * typeScale}
            color={isEarned ? 'yellow' : 'dim'}
          />
        );
        return isAnimated && isEarned ? (
          <PopIn key={position} delayMs={position * LANDING_INTERVAL_MS}>
            {star}
          </PopIn>
        ) : (
          star
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 2 },
});
