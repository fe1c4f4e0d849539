import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useLearner, useLearnerProgress } from '../../hooks/useLearner';
import { recommendTopic } from '../../progress/recommendation';
import type { Topic } from '../../types/curriculum';
import { TopicRow } from './TopicRow';

interface TopicListProps {
  topics: readonly Topic[];
  header: ReactElement;
  showsGrades?: boolean;
}

export function TopicList({ topics, header, showsGrades }: TopicListProps) {
  const { grade } = useLearner();
  const progress = useLearnerProgress();
  const recommended = progress && recommendTopic(grade, progress).topic;
  return (
    <FlatList
      data={topics}
      extraData={progress}
      initialNumToRender={8}
      maxToRenderPerBatch={3}
      windowSize={3}
      ListHeaderComponent={header}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <TopicRow
          topic={item}
          progress={progress?.topics[item.id]}
          isRecommended={item === recommended}
          showsGrade={showsGrades}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
