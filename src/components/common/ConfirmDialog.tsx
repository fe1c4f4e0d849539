import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { Button } from './Button';
import { ChalkText } from './ChalkText';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Makes cancelling the yellow button, with icons for a child who cannot read. */
  favorsCancel?: boolean;
  children?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  favorsCancel,
  children,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { translate } = useDisplay();
  const safeVariant = favorsCancel ? 'quiet' : 'main';
  return (
    <Dialog title={title} onClose={onCancel}>
      <ChalkText color="dim" isCentered>
        {message}
      </ChalkText>
      {children}
      <View style={styles.actions}>
        <Button
          variant={favorsCancel ? 'main' : 'quiet'}
          icon={favorsCancel ? 'play' : undefined}
          label={cancelLabel ?? translate('common.cancel')}
          onPress={onCancel}
          style={styles.action}
        />
        <Button
          variant={isDestructive ? 'destructive' : safeVariant}
          icon={favorsCancel ? 'close' : undefined}
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.action}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
  action: { flexGrow: 1, minWidth: '40%' },
});
