import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearner, useUpdateLearner } from '../../hooks/useLearner';
import type { Learner } from '../../types/records';
import { Button } from '../common/Button';
import { GateGuard } from '../gate/GateGuard';
import { DeleteLearnerDialog } from './DeleteLearnerDialog';
import { LearnerForm } from './LearnerForm';

export function EditLearnerScreen() {
  const { translate } = useDisplay();
  const { name, grade, language, avatarColor } = useLearner();
  const updateLearner = useUpdateLearner();
  const goBack = useGoBack();
  const [isConfirmingDeletion, setConfirmingDeletion] = useState(false);

  function saveLearner(changes: Partial<Learner>) {
    updateLearner(changes);
    goBack();
  }

  return (
    <GateGuard
      purpose="edit"
      dialog={
        isConfirmingDeletion && (
          <DeleteLearnerDialog onCancel={() => setConfirmingDeletion(false)} />
        )
      }
    >
      <LearnerForm
        title={translate('form.editTitle')}
        initialValues={{ name, grade, language, avatarColor }}
        onSave={saveLearner}
      >
        <Button
          icon="trash-can-outline"
          label={translate('deletion.action')}
          onPress={() => setConfirmingDeletion(true)}
          style={styles.deleteButton}
        />
      </LearnerForm>
    </GateGuard>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginTop: 16 },
});
