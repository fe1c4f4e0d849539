import { memo } from 'react';
import { getTitle } from '../../curriculum/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../progress/formatDate';
import type { PracticedTopic } from '../../progress/overview';
import { PressableCard } from '../common/PressableCard';
import { AccuracyBar } from './AccuracyBar';

interface TopicAccuracyRowProps {
  practicedTopic: PracticedTopic;
}

export const TopicAccuracyRow = memo(function TopicAccuracyRow({
  practicedTopic,
}: TopicAccuracyRowProps) {
  const { learnerId, topicId, topic, lastPracticedDate } = practicedTopic;
  const { language, translate } = useDisplay();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <PressableCard
      testID={`progress-${topicId}`}
      onPress={() =>
        navigation.navigate('TopicProgress', { learnerId, topicId })
      }
    >
      <AccuracyBar
        title={getTitle(topic, language)}
        totals={practicedTopic}
        note={formatRelativeDate(lastPracticedDate, today, translate)}
      />
    </PressableCard>
  );
});
