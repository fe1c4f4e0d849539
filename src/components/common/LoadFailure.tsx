import { useDisplay } from '../../hooks/useDisplay';
import { EmptyState } from './EmptyState';

interface LoadFailureProps {
  onRetry: () => void;
}

export function LoadFailure({ onRetry }: LoadFailureProps) {
  const { translate } = useDisplay();
  return (
    <EmptyState
      icon="folder-alert-outline"
      title={translate('launch.failedTitle')}
      message={translate('launch.failedMessage')}
      action={{ label: translate('common.tryAgain'), onPress: onRetry }}
    />
  );
}
