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
import { DifficultyDots } from '../topics/DifficultyDots';

interface TopicTileProps {
  heading: string;
  topic: Topic;
  note: string;
  isHighlighted?: boolean;
}

export function TopicTile({
  heading,
  topic,
  note,
  isHighlighted,
}: TopicTileProps) {
  const {
    language,
    translate,
    isYoung,
    isShort,
    isLandscape,
    isTablet,
    typeScale,
  } = useDisplay();
  const startPractice = useStartPractice();
  const title = getTitle(topic, language);
  const isCompact = isShort || (isLandscape && !isTablet);
  return (
    <PressableCard
      isHighlighted={isHighlighted}
      onPress={() => startPractice(topic)}
      style={isLandscape ? styles.beside : styles.stacked}
      accessory={
        isYoung && (
          <View style={styles.listen}>
            <ListenButton
              text={translate('common.labeled', {
                label: heading,
                value: title,
              })}
            />
          </View>
        )
      }
    >
      <View style={styles.content}>
        <ChalkText size={15} color={isHighlighted ? 'yellow' : 'dim'} isBold>
          {heading}
        </ChalkText>
        <View style={styles.row}>
          <RingedIcon {...MODE_STYLES[topic.mode]} size={isCompact ? 48 : 76} />
          <View style={styles.text}>
            <ChalkText size={isCompact ? 17 : 21} isBold>
              {title}
            </ChalkText>
            <DifficultyDots difficulty={topic.difficulty} />
          </View>
        </View>
        <View style={styles.row}>
          <ChalkText size={13} color="dim" style={styles.text}>
            {note}
          </ChalkText>
          <Icon
            name="play-circle"
            size={(isCompact ? 30 : 42) * typeScale}
            color={isHighlighted ? 'yellow' : 'chalk'}
          />
        </View>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  stacked: { flexGrow: 1 },
  beside: { flex: 1 },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: 2,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 6 },
  listen: { position: 'absolute', top: 0, right: 0 },
});
