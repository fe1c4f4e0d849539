import { useDisplay } from '../../hooks/useDisplay';
import { useLearnerProgress } from '../../hooks/useLearner';
import { Spinner } from '../common/Spinner';
import { Screen } from '../layout/Screen';
import { ScreenScroll } from '../layout/ScreenScroll';
import { HomeHeader } from './HomeHeader';
import { HomeMenu } from './HomeMenu';
import { HomeSuggestions } from './HomeSuggestions';
import { RewardStats } from './RewardStats';

export function HomeScreen() {
  const { isLandscape, isPhoneLandscape } = useDisplay();
  const progress = useLearnerProgress();
  const stats = progress && <RewardStats progress={progress} />;
  return (
    <Screen isFullWidth={isLandscape}>
      <HomeHeader stats={isPhoneLandscape && stats} />
      {progress ? (
        <ScreenScroll>
          {!isPhoneLandscape && stats}
          <HomeSuggestions progress={progress} />
        </ScreenScroll>
      ) : (
        <Spinner />
      )}
      <HomeMenu />
    </Screen>
  );
}
