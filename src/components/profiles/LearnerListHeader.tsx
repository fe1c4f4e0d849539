import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearnerStore } from '../../hooks/useRuntime';
import { ChalkText } from '../common/ChalkText';
import { Wordmark } from './Wordmark';

export const LearnerListHeader = memo(function LearnerListHeader() {
  const { translate, isLandscape } = useDisplay();
  const isEmpty = useLearnerStore(state => state.learners.length === 0);
  return (
    <>
      {!isLandscape && <Wordmark />}
      <ChalkText size={19} isCentered>
        {translate(isEmpty ? 'profiles.emptyTitle' : 'profiles.question')}
      </ChalkText>
      {isEmpty && (
        <ChalkText size={15} color="dim" isCentered style={styles.message}>
          {translate('profiles.emptyMessage')}
        </ChalkText>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  message: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 32 },
});
