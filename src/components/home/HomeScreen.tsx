import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useGoBack } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearner, useLearnerProgress } from '../../hooks/useLearner';
import { ChalkText } from '../common/ChalkText';
import { Icon } from '../common/Icon';
import { LanguageButton } from '../common/LanguageButton';
import { Spinner } from '../common/Spinner';
import { Touchable } from '../common/Touchable';
import { Screen } from '../layout/Screen';
import { ScreenScroll } from '../layout/ScreenScroll';
import { Avatar } from '../profiles/Avatar';
import { HomeMenu } from './HomeMenu';
import { HomeSuggestions } from './HomeSuggestions';
import { RewardStats } from './RewardStats';

export function HomeScreen() {
  const { translate, isLandscape, isPhoneLandscape } = useDisplay();
  const learner = useLearner();
  const progress = useLearnerProgress();
  const goBack = useGoBack();
  return (
    <Screen isFullWidth={isLandscape}>
      <View style={styles.header}>
        <Touchable
          aria-label={translate('home.switchLearner')}
          onPress={goBack}
        >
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
        {progress && isPhoneLandscape && (
          <View style={styles.stats}>
            <RewardStats progress={progress} />
          </View>
        )}
        <LanguageButton />
      </View>
      {progress ? (
        <ScreenScroll>
          {!isPhoneLandscape && <RewardStats progress={progress} />}
          <HomeSuggestions progress={progress} />
        </ScreenScroll>
      ) : (
        <Spinner />
      )}
      <HomeMenu />
    </Screen>
  );
}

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
