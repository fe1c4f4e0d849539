import { FlatList, StyleSheet } from 'react-native';
import { useFrozenWhileCovered } from '../../hooks/useFrozenWhileCovered';
import { useLearnerStore } from '../../hooks/useRuntime';
import type { Learner } from '../../types/records';
import { LearnerCard } from './LearnerCard';
import { LearnerListHeader } from './LearnerListHeader';

function renderLearnerCard({ item }: { item: Learner }) {
  return <LearnerCard learner={item} />;
}

/** The list's props keep their identity, so that it does not render again under other screens. */
export function LearnerList() {
  const learners = useFrozenWhileCovered(
    useLearnerStore(state => state.learners),
  );
  return (
    <FlatList
      data={learners}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={3}
      contentContainerStyle={styles.list}
      ListHeaderComponent={LearnerListHeader}
      renderItem={renderLearnerCard}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'center', gap: 8 },
});
