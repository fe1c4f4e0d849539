import { StyleSheet, View } from 'react-native';
import { SESSION_LENGTH } from '../../config/practice';
import { COLORS, RADII } from '../../config/theme';
import { useGoBack } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { createRange } from '../../math/integers';
import type { Round } from '../../practice/round';
import { ChalkText } from '../common/ChalkText';
import { Icon } from '../common/Icon';
import { LanguageButton } from '../common/LanguageButton';
import { RoundButton } from '../common/RoundButton';

interface PracticeHeaderProps {
  rounds: readonly Round[];
  streak: number;
}

const SEGMENT_COLORS = {
  answering: COLORS.chalk,
  correct: COLORS.mint,
  revealed: COLORS.coral,
  unasked: COLORS.raised,
};

export function PracticeHeader({ rounds, streak }: PracticeHeaderProps) {
  const { translate, typeScale } = useDisplay();
  const goBack = useGoBack();
  const streakColor = streak > 0 ? 'yellow' : 'dim';
  return (
    <View style={styles.header}>
      <RoundButton
        icon="close"
        label={translate('practice.quit')}
        onPress={goBack}
      />
      <View
        accessible
        role="img"
        aria-label={translate('practice.position', {
          position: rounds.length,
          total: SESSION_LENGTH,
        })}
        style={styles.segments}
      >
        {createRange(0, SESSION_LENGTH - 1).map(index => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                backgroundColor:
                  SEGMENT_COLORS[rounds.at(index)?.status ?? 'unasked'],
              },
            ]}
          />
        ))}
      </View>
      <View
        accessible
        role="img"
        aria-label={translate('practice.streak', { count: streak })}
        style={styles.streak}
      >
        <Icon name="fire" size={22 * typeScale} color={streakColor} />
        <ChalkText size={18} color={streakColor} maxFontSizeMultiplier={1.4}>
          {streak}
        </ChalkText>
      </View>
      <LanguageButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  segments: { flex: 1, flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 8, borderRadius: RADII.pill },
  streak: { flexDirection: 'row', alignItems: 'center' },
});
