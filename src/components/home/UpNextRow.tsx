import { StyleSheet, View } from 'react-native';
import { MODE_STYLES } from '../../config/modes';
import { getTitle } from '../../curriculum/catalog';
import { useStartPractice } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import type { Topic } from '../../types/curriculum';
import { ChalkText } from '../common/ChalkText';
import { Icon } from '../common/Icon';
import { ListenButton } from '../common/ListenButton';
import { PressableCard } from '../common/PressableCard';
import { RingedIcon } from '../common/RingedIcon';

interface UpNextRowProps {
  topic: Topic;
}

export function UpNextRow({ topic }: UpNextRowProps) {
  const { language, translate, isYoung } = useDisplay();
  const startPractice = useStartPractice();
  const heading = translate('home.upNext');
  const title = getTitle(topic, language);
  return (
    <PressableCard
      onPress={() => startPractice(topic)}
      accessory={
        isYoung && (
          <ListenButton
            text={translate('common.labeled', { label: heading, value: title })}
          />
        )
      }
    >
      <RingedIcon {...MODE_STYLES[topic.mode]} size={34} />
      <View style={styles.text}>
        <ChalkText size={12} color="dim" isBold>
          {heading}
        </ChalkText>
        <ChalkText size={15}>{title}</ChalkText>
      </View>
      {!isYoung && <Icon name="chevron-right" size={24} color="dim" />}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
