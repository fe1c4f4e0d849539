import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearnerStore } from '../../hooks/useRuntime';
import { Button } from '../common/Button';
import { LanguageOptions } from '../common/LanguageOptions';
import { Screen } from '../layout/Screen';
import { LearnerList } from './LearnerList';
import { Wordmark } from './Wordmark';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const { language, translate, typeScale, isLandscape } = useDisplay();
  const setGuestLanguage = useLearnerStore(state => state.setGuestLanguage);

  return (
    <Screen isFullWidth={isLandscape}>
      <View style={styles.panes}>
        {isLandscape && (
          <View style={styles.brand}>
            <Wordmark />
          </View>
        )}
        <View style={styles.learners}>
          <View style={[styles.languages, { minWidth: 150 * typeScale }]}>
            <LanguageOptions language={language} onSelect={setGuestLanguage} />
          </View>

          <LearnerList />
          <Button
            variant="main"
            icon="plus"
            label={translate('profiles.add')}
            onPress={() => navigation.navigate('AddLearner')}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: 12 },
  brand: { flex: 4, justifyContent: 'center' },
  learners: { flex: 5, gap: 8 },
  languages: { alignSelf: 'flex-end' },
});
