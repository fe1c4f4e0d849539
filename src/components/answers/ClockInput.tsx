import { useMemo } from 'react';
import {
  describeClock,
  drawClockFace,
} from '../../figures/diagrams/common/clock';
import { createScene } from '../../figures/scene';
import { useDisplay } from '../../hooks/useDisplay';
import { useResponse } from '../../hooks/useResponse';
import { getInitialTime } from '../../practice/clockHands';
import type { TimeAnswer } from '../../questions/answers';
import { speakLine } from '../../wording/speakLine';
import { FittedScene } from '../board/FittedScene';
import { ChalkText } from '../common/ChalkText';
import { ClockHands } from './ClockHands';

interface ClockInputProps {
  answer: TimeAnswer;
  isEnabled: boolean;
}

export function ClockInput({ answer, isEnabled }: ClockInputProps) {
  const { language, translate } = useDisplay();
  const time =
    useResponse(state => state.response.time) ?? getInitialTime(answer);
  const face = useMemo(() => createScene(drawClockFace()), []);
  return (
    <>
      <FittedScene
        scene={face}
        description={speakLine(describeClock(time)[language], language)}
        isFlexible
        renderOverlay={(_, scale) => (
          <ClockHands
            answer={answer}
            face={face}
            scale={scale}
            isEnabled={isEnabled}
          />
        )}
      />
      <ChalkText size={13} color="dim" isCentered>
        {translate('clock.instruction')}
      </ChalkText>
    </>
  );
}
