import { useDisplay } from '../../hooks/useDisplay';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../layout/Screen';

interface CrashScreenProps {
  onRestart: () => void;
}

export function CrashScreen({ onRestart }: CrashScreenProps) {
  const { translate } = useDisplay();
  return (
    <Screen>
      <EmptyState
        icon="emoticon-confused-outline"
        title={translate('crash.title')}
        message={translate('crash.message')}
        action={{ label: translate('crash.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
