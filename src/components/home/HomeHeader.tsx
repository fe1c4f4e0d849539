import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useGoBack } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearner } from '../../hooks/useLearner';
import { ChalkText } from '../common/ChalkText';
import { Icon } from '../common/Icon';
import { LanguageButton } from '../common/LanguageButton';
import { Touchable } from '../common/Touchable';
import { Avatar } from '../profiles/Avatar';

interface HomeHeaderProps {
  /** Shown beside the greeting. */
  stats?: ReactNode;
}

export const HomeHeader = memo(function HomeHeader({ stats }: HomeHeaderProps) {
  const { translate } = useDisplay();
  const learner = useLearner();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <Touchable aria-label={translate('home.switchLearner')} onPress={goBack}>
        <Avatar learner={learner} />
        <View style={styles.switchBadge}>
          <Icon name="swap-horizontal" size={14} />
        </View>
      </Touchable>
      <View style={styles.greeting}>
        <ChalkText
          role="heading"
          size={learner.name.length > 12 ? 16 : 21}
          isBold
          maxFontSizeMultiplier={1.5}
        >
          {translate('home.greeting', { name: learner.name })}
        </ChalkText>
        <ChalkText size={13} color="dim" maxFontSizeMultiplier={1.5}>
          {translate(`grades.${learner.grade}`)}
        </ChalkText>
      </View>
      {stats && <View style={styles.stats}>{stats}</View>}
      <LanguageButton />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  greeting: { flex: 1 },
  stats: { flex: 2 },
  switchBadge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.raised,
  },
});
