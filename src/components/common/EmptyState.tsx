import { ScrollView, StyleSheet } from 'react-native';
import type { IconName } from '../../types/chalk';
import { Button } from './Button';
import { ChalkText } from './ChalkText';
import { RingedIcon } from './RingedIcon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <RingedIcon icon={icon} color="sky" size={80} />
      <ChalkText size={21} isBold isCentered>
        {title}
      </ChalkText>
      <ChalkText color="dim" isCentered>
        {message}
      </ChalkText>
      {action && <Button variant="main" {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 16,
  },
  action: { minWidth: 200, marginTop: 8, paddingHorizontal: 24 },
});
