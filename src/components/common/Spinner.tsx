import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';

export function Spinner() {
  const { translate } = useDisplay();
  return (
    <ActivityIndicator
      aria-label={translate('common.loading')}
      size="large"
      color={COLORS.dim}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 24 },
});
