import { useRef } from 'react';
import {
  drawClockHands,
  HAND_COLORS,
  locateHandTip,
} from '../../figures/diagrams/common/clock';
import { drawDot } from '../../figures/draw';
import { fromViewPoint, type Scene } from '../../figures/scene';
import type { Point } from '../../figures/vectors';
import { useResponse } from '../../hooks/useResponse';
import {
  getInitialTime,
  moveHandDrag,
  readDraggedTime,
  startHandDrag,
  type HandDrag,
} from '../../practice/clockHands';
import type { TimeAnswer } from '../../questions/answers';
import { SceneView } from '../board/SceneView';
import { PanSurface } from './PanSurface';

interface ClockHandsProps {
  answer: TimeAnswer;
  face: Scene;
  scale: number;
  isEnabled: boolean;
}

const KNOB_RADIUS = 7;

/** The hands have their own Svg, so that a drag does not redraw the face. */
export function ClockHands({
  answer,
  face,
  scale,
  isEnabled,
}: ClockHandsProps) {
  const time =
    useResponse(state => state.response.time) ?? getInitialTime(answer);
  const setResponse = useResponse(state => state.setResponse);
  const drag = useRef<HandDrag>(undefined);

  function grabHand(position: Point) {
    drag.current = startHandDrag(time, fromViewPoint(face, scale, position));
  }

  function moveHand(position: Point) {
    if (!drag.current) {
      return;
    }
    drag.current = moveHandDrag(
      drag.current,
      fromViewPoint(face, scale, position),
    );
    const nextTime = readDraggedTime(drag.current, answer.minuteStep);
    if (nextTime.hour !== time.hour || nextTime.minute !== time.minute) {
      setResponse({ time: nextTime });
    }
  }

  const knobs = (['hour', 'minute'] as const).map(hand =>
    drawDot(locateHandTip(time, hand), HAND_COLORS[hand], KNOB_RADIUS),
  );
  return (
    <PanSurface
      testID="clock"
      isEnabled={isEnabled}
      onStart={grabHand}
      onMove={moveHand}
    >
      <SceneView
        scene={{
          bounds: face.bounds,
          elements: [...drawClockHands(time), ...knobs],
        }}
        scale={scale}
      />
    </PanSurface>
  );
}
