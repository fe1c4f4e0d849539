import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { translateMessage } from '../../i18n/translate';
import type { Learner } from '../../types/records';
import { ChalkText } from '../common/ChalkText';
import { PressableCard } from '../common/PressableCard';
import { RoundButton } from '../common/RoundButton';
import { Avatar } from './Avatar';

interface LearnerCardProps {
  learner: Learner;
  onOpen: () => void;
  onEdit: () => void;
}

export function LearnerCard({ learner, onOpen, onEdit }: LearnerCardProps) {
  const { translate } = useDisplay();
  return (
    <PressableCard
      testID="learner"
      onPress={onOpen}
      onLongPress={onEdit}
      accessory={
        <RoundButton
          isBare
          icon="pencil-outline"
          color="dim"
          label={translate('profiles.edit', { name: learner.name })}
          onPress={onEdit}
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
}

const styles = StyleSheet.create({
  card: { minHeight: 80, paddingRight: 4 },
  details: { flex: 1 },
});
