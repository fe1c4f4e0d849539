import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { RoundButton } from '../common/RoundButton';

interface ReplayButtonProps {
  onPress: () => void;
}

/** Goes first on a board of steps. */
export function ReplayButton({ onPress }: ReplayButtonProps) {
  const { translate } = useDisplay();
  return (
    <View style={styles.corner}>
      <RoundButton
        isBare
        icon="volume-high"
        color="yellow"
        label={translate('practice.replay')}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { alignSelf: 'flex-end', marginBottom: -24, zIndex: 1 },
});
