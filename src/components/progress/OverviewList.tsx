import { memo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import type { Overview } from '../../progress/overview';
import type { Learner } from '../../types/records';
import { ChalkText } from '../common/ChalkText';
import { OverviewCards } from './OverviewCards';
import { TopicAccuracyRow } from './TopicAccuracyRow';

interface OverviewListProps {
  overview: Overview;
  learner: Learner;
}

export const OverviewList = memo(function OverviewList({
  overview,
  learner,
}: OverviewListProps) {
  const { translate } = useDisplay();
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
      renderItem={({ item }) => <TopicAccuracyRow practicedTopic={item} />}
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
