import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MODE_STYLES } from '../../config/modes';
import { getTitle } from '../../curriculum/catalog';
import { useStartPractice } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { getAccuracyPercent } from '../../progress/overview';
import type { Topic } from '../../types/curriculum';
import type { TopicProgress } from '../../types/records';
import { ChalkText } from '../common/ChalkText';
import { ListenButton } from '../common/ListenButton';
import { PressableCard } from '../common/PressableCard';
import { RingedIcon } from '../common/RingedIcon';
import { StarRow } from '../rewards/StarRow';
import { DifficultyDots } from './DifficultyDots';

interface TopicRowProps {
  topic: Topic;
  progress: TopicProgress | undefined;
  isRecommended: boolean;
  showsGrade?: boolean;
}

export const TopicRow = memo(function TopicRow({
  topic,
  progress,
  isRecommended,
  showsGrade,
}: TopicRowProps) {
  const { language, translate, isYoung } = useDisplay();
  const startPractice = useStartPractice();
  const title = getTitle(topic, language);
  return (
    <PressableCard
      testID={`topic-${topic.id}`}
      isHighlighted={isRecommended}
      onPress={() => startPractice(topic)}
      accessory={isYoung && <ListenButton text={title} />}
    >
      <RingedIcon {...MODE_STYLES[topic.mode]} size={42} />
      <View style={styles.details}>
        <ChalkText size={15}>{title}</ChalkText>
        <View style={styles.badges}>
          <DifficultyDots difficulty={topic.difficulty} />
          {progress && <StarRow count={progress.stars} size={14} />}
          {showsGrade && (
            <ChalkText size={12} color="dim">
              {translate(`grades.${topic.gradeId}`)}
            </ChalkText>
          )}
        </View>
      </View>
      {progress ? (
        <View style={styles.figures}>
          <ChalkText
            size={17}
            isBold
          >{`${getAccuracyPercent(progress)}%`}</ChalkText>
          <ChalkText size={12} color="dim">
            {translate('topics.done', { count: progress.attempts })}
          </ChalkText>
        </View>
      ) : (
        <ChalkText
          role="img"
          aria-label={translate('topics.notPracticed')}
          size={17}
          color="dim"
        >
          –
        </ChalkText>
      )}
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  details: { flex: 1, gap: 4, paddingVertical: 4 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
  },
  figures: { alignItems: 'flex-end' },
});
