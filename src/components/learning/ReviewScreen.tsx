import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useSession } from '../../hooks/useSession';
import { selectTryToExplain } from '../../practice/round';
import type { Question } from '../../questions/question';
import { Button } from '../common/Button';
import { LanguageButton } from '../common/LanguageButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { QuestionScope } from '../practice/QuestionScope';
import { SolutionCard } from './SolutionCard';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const { translate } = useDisplay();
  const missedRounds = useSession().rounds.filter(
    ({ status }) => status === 'revealed',
  );
  const [openTermId, setOpenTermId] = useState<string>();

  function showSimilarQuestion({ topicId, seed, level, currency }: Question) {
    navigation.navigate('SimilarQuestion', { topicId, seed, level, currency });
  }

  return (
    <Screen>
      <ScreenHeader title={translate('review.title')}>
        <LanguageButton />
      </ScreenHeader>
      <QuestionScope openTermId={openTermId} onOpenTerm={setOpenTermId}>
        <FlatList
          data={missedRounds}
          keyExtractor={({ question }) => question.id}
          initialNumToRender={2}
          contentContainerStyle={styles.list}
          renderItem={({ item: round }) => (
            <SolutionCard
              question={round.question}
              wrongTry={selectTryToExplain(round)}
            >
              <Button
                icon="pencil-outline"
                label={translate('review.trySimilar')}
                onPress={() => showSimilarQuestion(round.question)}
                style={styles.button}
              />
            </SolutionCard>
          )}
        />
      </QuestionScope>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  button: { alignSelf: 'stretch' },
});
