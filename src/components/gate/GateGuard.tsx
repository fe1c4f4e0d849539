import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useAppNavigation';
import { useGateStore } from '../../hooks/useRuntime';
import { GateScreen, type GatePurpose } from './GateScreen';

interface GateGuardProps {
  /** What needs a pass. Undefined while nothing does. */
  purpose: GatePurpose | undefined;
  /** Goes back by default. */
  onCancel?: () => void;
  /** Shown only with a pass. A dialog among the children would stay on top of the gate. */
  dialog?: ReactNode;
  children: ReactNode;
}

/** Shows the parent gate in place of its children until an adult has passed it. */
export function GateGuard({
  purpose,
  onCancel,
  dialog,
  children,
}: GateGuardProps) {
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const hasPass = useGateStore(state => state.hasPass);
  const isBlocked = purpose !== undefined && !hasPass;
  // Once opened, the children stay mounted behind the gate, so that typed text survives a revoked pass.
  const [wasOpened, setOpened] = useState(!isBlocked);
  if (!isBlocked && !wasOpened) {
    setOpened(true);
  }
  return (
    <>
      {wasOpened && (
        <View style={isBlocked ? styles.hidden : styles.shown}>{children}</View>
      )}
      {isBlocked && isFocused && (
        <GateScreen purpose={purpose} onCancel={onCancel ?? goBack} />
      )}
      {hasPass && dialog}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
