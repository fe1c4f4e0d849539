import { useMemo, useRef, useState } from 'react';
import {
  describeClock,
  drawClockFace,
} from '../../figures/diagrams/common/clock';
import { createScene, fromViewPoint } from '../../figures/scene';
import type { Point } from '../../figures/vectors';
import { useDisplay } from '../../hooks/useDisplay';
import { useResponse, useResponseStore } from '../../hooks/useResponse';
import {
  getInitialTime,
  moveHandDrag,
  readDraggedTime,
  startHandDrag,
  type HandDrag,
} from '../../practice/clockHands';
import type { TimeAnswer } from '../../questions/answers';
import { speakLine } from '../../wording/speakLine';
import { FittedScene } from '../board/FittedScene';
import { ChalkText } from '../common/ChalkText';
import { MovableHand } from './MovableHand';
import { PanSurface } from './PanSurface';

interface ClockInputProps {
  answer: TimeAnswer;
  isEnabled: boolean;
}

export function ClockInput({ answer, isEnabled }: ClockInputProps) {
  const { language, translate } = useDisplay();
  const responseStore = useResponseStore();
  const face = useMemo(() => createScene(drawClockFace()), []);
  const drag = useRef<HandDrag>(undefined);
  const [isDragging, setDragging] = useState(false);
  // The description catches up when the drag ends.
  const describedTime =
    useResponse(({ response }) => (isDragging ? undefined : response.time)) ??
    getInitialTime(answer);

  function getTime() {
    return responseStore.getState().response.time ?? getInitialTime(answer);
  }

  function grabHand(point: Point) {
    drag.current = startHandDrag(getTime(), point);
    setDragging(true);
  }

  function moveHand(point: Point) {
    if (!drag.current) {
      return;
    }
    drag.current = moveHandDrag(drag.current, point);
    const { hour, minute } = getTime();
    const time = readDraggedTime(drag.current, answer.minuteStep);
    if (time.hour !== hour || time.minute !== minute) {
      responseStore.getState().setResponse({ time });
    }
  }

  return (
    <>
      <FittedScene
        scene={face}
        description={speakLine(
          describeClock(describedTime)[language],
          language,
        )}
        isFlexible
        renderOverlay={(_, scale) => (
          <PanSurface
            testID="clock"
            isEnabled={isEnabled}
            onStart={position => grabHand(fromViewPoint(face, scale, position))}
            onMove={position => moveHand(fromViewPoint(face, scale, position))}
            onEnd={() => setDragging(false)}
          >
            <MovableHand hand="minute" answer={answer} scale={scale} />
            <MovableHand hand="hour" answer={answer} scale={scale} />
          </PanSurface>
        )}
      />
      <ChalkText size={13} color="dim" isCentered>
        {translate('clock.instruction')}
      </ChalkText>
    </>
  );
}
