import { useState } from 'react';
import { useDisplay } from '../../hooks/useDisplay';
import { useRuntime } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import type { Overview } from '../../progress/overview';
import { createReport } from '../../progress/report';
import type { Learner } from '../../types/records';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SwitchRow } from '../common/SwitchRow';

interface ExportDialogProps {
  overview: Overview;
  learner: Learner;
  onClose: () => void;
}

/** Stays open under the share sheet: iOS dismisses a sheet together with the modal that presented it. */
export function ExportDialog({
  overview,
  learner,
  onClose,
}: ExportDialogProps) {
  const { translate } = useDisplay();
  const { shareText, logError } = useRuntime().services;
  const today = useToday();
  const [includesName, setIncludesName] = useState(false);
  return (
    <ConfirmDialog
      title={translate('export.action')}
      message={translate('export.message')}
      confirmLabel={translate('export.share')}
      cancelLabel={translate('common.close')}
      onConfirm={() =>
        shareText(
          createReport(overview, { learner, today, includesName }),
        ).catch(logError)
      }
      onCancel={onClose}
    >
      <SwitchRow
        label={translate('export.includeName')}
        isOn={includesName}
        onChange={setIncludesName}
      />
    </ConfirmDialog>
  );
}
