import { StyleSheet } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { useResponse } from '../../hooks/useResponse';
import { findNextEmptyBox } from '../../stores/responseStore';
import { Button } from '../common/Button';

interface CheckButtonProps {
  onPress: () => void;
  isDisabled?: boolean;
}

export function CheckButton({ onPress, isDisabled }: CheckButtonProps) {
  const { translate, isYoung, isLandscape } = useDisplay();
  const hasNextBox = useResponse(state => findNextEmptyBox(state) !== -1);
  const icon = hasNextBox ? 'arrow-right-bold' : 'check-bold';
  return (
    <Button
      variant="main"
      icon={isYoung && !isLandscape ? icon : undefined}
      label={translate(hasNextBox ? 'practice.nextBox' : 'practice.check')}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 4 },
});
