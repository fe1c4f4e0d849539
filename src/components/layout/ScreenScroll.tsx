import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface ScreenScrollProps {
  children: ReactNode;
}

export function ScreenScroll({ children }: ScreenScrollProps) {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8 },
});
