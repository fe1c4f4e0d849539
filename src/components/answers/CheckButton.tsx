import { useDisplay } from '../../hooks/useDisplay';
import { useResponse } from '../../hooks/useResponse';
import { findNextEmptyBox } from '../../stores/responseStore';
import { Button } from '../common/Button';

interface CheckButtonProps {
  onPress: () => void;
  isDisabled?: boolean;
  isInKeypad: boolean;
}

export function CheckButton({
  onPress,
  isDisabled,
  isInKeypad,
}: CheckButtonProps) {
  const { translate, isYoung, isLandscape } = useDisplay();
  const hasNextBox = useResponse(state => findNextEmptyBox(state) !== -1);
  const icon = hasNextBox ? 'arrow-right-bold' : 'check-bold';
  const hasRoomForIcon = !(isInKeypad && isLandscape);
  return (
    <Button
      variant="main"
      icon={isYoung && hasRoomForIcon ? icon : undefined}
      label={translate(hasNextBox ? 'practice.nextBox' : 'practice.check')}
      isDisabled={isDisabled}
      onPress={onPress}
      isInKeypad={isInKeypad}
    />
  );
}
