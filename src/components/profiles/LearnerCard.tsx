import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearnerStore } from '../../hooks/useRuntime';
import { translateMessage } from '../../i18n/translate';
import type { Learner } from '../../types/records';
import { ChalkText } from '../common/ChalkText';
import { PressableCard } from '../common/PressableCard';
import { RoundButton } from '../common/RoundButton';
import { Avatar } from './Avatar';

interface LearnerCardProps {
  learner: Learner;
}

export const LearnerCard = memo(function LearnerCard({
  learner,
}: LearnerCardProps) {
  const { translate } = useDisplay();
  const navigation = useAppNavigation();
  const selectLearner = useLearnerStore(state => state.selectLearner);

  function openScreen(routeName: 'Home' | 'EditLearner') {
    // A second finger on another card must not change the learner under the screen that is opening.
    if (navigation.isFocused()) {
      selectLearner(learner.id);
      navigation.navigate(routeName);
    }
  }

  return (
    <PressableCard
      testID="learner"
      onPress={() => openScreen('Home')}
      onLongPress={() => openScreen('EditLearner')}
      accessory={
        <RoundButton
          isBare
          icon="pencil-outline"
          color="dim"
          label={translate('profiles.edit', { name: learner.name })}
          onPress={() => openScreen('EditLearner')}
        />
      }
      style={styles.card}
    >
      <Avatar learner={learner} />
      <View style={styles.details}>
        <ChalkText size={20} isBold>
          {learner.name}
        </ChalkText>
        <ChalkText size={14} color="dim">
          {translateMessage(learner.language, `grades.${learner.grade}`)}
        </ChalkText>
      </View>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { minHeight: 80, paddingRight: 4 },
  details: { flex: 1 },
});
