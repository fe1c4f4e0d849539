import { FlatList, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearnerStore } from '../../hooks/useRuntime';
import { Button } from '../common/Button';
import { ChalkText } from '../common/ChalkText';
import { LanguageOptions } from '../common/LanguageOptions';
import { Screen } from '../layout/Screen';
import { LearnerCard } from './LearnerCard';
import { Wordmark } from './Wordmark';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const { language, translate, typeScale, isLandscape } = useDisplay();
  const isLoading = useLearnerStore(state => state.status === 'loading');
  const learners = useLearnerStore(state => state.learners);
  const selectLearner = useLearnerStore(state => state.selectLearner);
  const setGuestLanguage = useLearnerStore(state => state.setGuestLanguage);

  function openLearner(learnerId: string, routeName: 'Home' | 'EditLearner') {
    // A second finger on another card must not change the learner under the screen that is opening.
    if (navigation.isFocused()) {
      selectLearner(learnerId);
      navigation.navigate(routeName);
    }
  }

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
          {!isLoading && (
            <>
              <FlatList
                data={learners}
                initialNumToRender={4}
                windowSize={3}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                  <>
                    {!isLandscape && <Wordmark />}
                    <ChalkText size={19} isCentered>
                      {translate(
                        learners.length > 0
                          ? 'profiles.question'
                          : 'profiles.emptyTitle',
                      )}
                    </ChalkText>
                  </>
                }
                ListEmptyComponent={
                  <ChalkText
                    size={15}
                    color="dim"
                    isCentered
                    style={styles.message}
                  >
                    {translate('profiles.emptyMessage')}
                  </ChalkText>
                }
                renderItem={({ item }) => (
                  <LearnerCard
                    learner={item}
                    onOpen={() => openLearner(item.id, 'Home')}
                    onEdit={() => openLearner(item.id, 'EditLearner')}
                  />
                )}
              />
              <Button
                variant="main"
                icon="plus"
                label={translate('profiles.add')}
                onPress={() => navigation.navigate('AddLearner')}
              />
            </>
          )}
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
  list: { flexGrow: 1, justifyContent: 'center', gap: 8 },
  message: { paddingHorizontal: 16, paddingBottom: 32 },
});
