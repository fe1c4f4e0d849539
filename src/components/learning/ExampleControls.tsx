import { useGoBack } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useResponse } from '../../hooks/useResponse';
import { readWholeNumber } from '../../math/expression';
import type { ExampleFrame } from '../../practice/example';
import { Keypad } from '../answers/Keypad';
import { Button } from '../common/Button';

interface ExampleControlsProps {
  frame: ExampleFrame;
  nextFrame: ExampleFrame | undefined;
  onCheck: () => void;
  onNext: () => void;
}

export function ExampleControls({
  frame,
  nextFrame,
  onCheck,
  onNext,
}: ExampleControlsProps) {
  const { translate, isYoung } = useDisplay();
  const goBack = useGoBack();
  const pressKey = useResponse(state => state.pressKey);
  const hasEntry = useResponse(state => Boolean(state.response.entries?.[0]));
  if (frame.challenge) {
    return (
      <Keypad
        isDigitsOnly={
          isYoung && readWholeNumber(frame.challenge.values[0]) !== null
        }
        onKeyPress={pressKey}
        action={
          <Button
            isInKeypad
            variant="main"
            label={translate(hasEntry ? 'practice.check' : 'example.reveal')}
            onPress={onCheck}
          />
        }
      />
    );
  }
  if (!nextFrame) {
    return (
      <Button
        variant="main"
        icon="arrow-u-left-top"
        label={translate('example.return')}
        onPress={goBack}
      />
    );
  }
  const stepKey =
    frame.steps.length === 0 ? 'example.firstStep' : 'example.nextStep';
  return (
    <Button
      variant="main"
      icon="arrow-down"
      label={translate(nextFrame.showsAnswer ? 'example.showAnswer' : stepKey)}
      onPress={onNext}
    />
  );
}
