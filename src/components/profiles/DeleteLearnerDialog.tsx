import { useDisplay } from '../../hooks/useDisplay';
import { useLearner } from '../../hooks/useLearner';
import { useLearnerStore } from '../../hooks/useRuntime';
import { sumNumbers } from '../../math/integers';
import { ConfirmDialog } from '../common/ConfirmDialog';

interface DeleteLearnerDialogProps {
  onCancel: () => void;
}

export function DeleteLearnerDialog({ onCancel }: DeleteLearnerDialogProps) {
  const { translate } = useDisplay();
  const { id, name } = useLearner();
  const progress = useLearnerStore(state => state.progressByLearnerId[id]);
  const deleteLearner = useLearnerStore(state => state.deleteLearner);
  const message =
    typeof progress === 'object'
      ? translate('deletion.message', {
          name,
          count: sumNumbers(
            Object.values(progress.topics).map(({ attempts }) => attempts),
          ),
        })
      : translate('deletion.messageWithoutCount', { name });
  return (
    <ConfirmDialog
      isDestructive
      title={translate('deletion.title', { name })}
      message={message}
      confirmLabel={translate('deletion.confirm')}
      onConfirm={() => deleteLearner(id)}
      onCancel={onCancel}
    />
  );
}
