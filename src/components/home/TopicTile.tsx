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
  /** The only tile on Home, which stacks its icon over its title to fill the space. */
  isAlone?: boolean;
}

export function TopicTile({
  heading,
  topic,
  note,
  isHighlighted,
  isAlone,
}: TopicTileProps) {
  const {
    language,
    translate,
    isYoung,
    isShort,
    isTablet,
    isLandscape,
    isPhoneLandscape,
    typeScale,
  } = useDisplay();
  const startPractice = useStartPractice();
  const title = getTitle(topic, language);

  const isStacked = (isAlone || isLandscape) && !isPhoneLandscape;
  const isCompact = !isStacked && (isShort || isPhoneLandscape);
  const roomyIconSize = isStacked ? 104 : 76;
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
      <View style={[styles.content, isTablet && styles.roomy]}>
        <ChalkText size={15} color={isHighlighted ? 'yellow' : 'dim'} isBold>
          {heading}
        </ChalkText>
        <View style={isStacked ? styles.column : styles.row}>
          <RingedIcon
            {...MODE_STYLES[topic.mode]}
            size={isCompact ? 48 : roomyIconSize}
          />
          <View style={isStacked ? styles.column : styles.text}>
            <ChalkText size={isCompact ? 17 : 21} isBold isCentered={isStacked}>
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
  roomy: { padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  column: { alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 6 },
  listen: { position: 'absolute', top: 0, right: 0 },
});
