import { memo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { getTitle } from '../../curriculum/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../progress/formatDate';
import type { Overview } from '../../progress/overview';
import type { Learner } from '../../types/records';
import { ChalkText } from '../common/ChalkText';
import { PressableCard } from '../common/PressableCard';
import { AccuracyBar } from './AccuracyBar';
import { OverviewCards } from './OverviewCards';

interface OverviewListProps {
  overview: Overview;
  learner: Learner;
}

export const OverviewList = memo(function OverviewList({
  overview,
  learner,
}: OverviewListProps) {
  const { language, translate } = useDisplay();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <SectionList
      sections={overview.grades.map(({ gradeId, topics }) => ({
        key: gradeId,
        data: topics,
      }))}
      keyExtractor={({ topicId }) => topicId}
      initialNumToRender={4}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <OverviewCards overview={overview} learner={learner} />
      }
      renderSectionHeader={({ section }) => (
        <ChalkText role="heading" aria-level={2} size={17} isBold>
          {translate(`grades.${section.key}`)}
        </ChalkText>
      )}
      renderItem={({ item }) => (
        <PressableCard
          testID={`progress-${item.topicId}`}
          onPress={() =>
            navigation.navigate('TopicProgress', {
              learnerId: learner.id,
              topicId: item.topicId,
            })
          }
        >
          <AccuracyBar
            title={getTitle(item.topic, language)}
            totals={item}
            note={formatRelativeDate(item.lastPracticedDate, today, translate)}
          />
        </PressableCard>
      )}
      ListFooterComponent={
        <ChalkText size={12} color="dim" isCentered>
          {`${translate('progress.accuracyNote')}\n${translate('progress.privacy')}`}
        </ChalkText>
      }
    />
  );
});

const styles = StyleSheet.create({
  list: { gap: 8 },
});
