import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChalkText } from '../common/ChalkText';

interface FormFieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

export function FormField({ label, error, children }: FormFieldProps) {
  return (
    <View style={styles.field}>
      <ChalkText size={15} color="dim" isBold>
        {label}
      </ChalkText>
      {children}
      {error !== undefined && (
        <ChalkText role="alert" size={14} color="coral">
          {error}
        </ChalkText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingTop: 8 },
});
