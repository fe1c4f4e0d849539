import {
  drawClockHands,
  HAND_COLORS,
  locateHandTip,
} from '../../figures/diagrams/common/clock';
import { drawDot } from '../../figures/draw';
import type { Scene } from '../../figures/scene';
import { useResponse } from '../../hooks/useResponse';
import { getInitialTime } from '../../practice/clockHands';
import type { TimeAnswer } from '../../questions/answers';
import { SceneView } from '../board/SceneView';

interface ClockHandsProps {
  answer: TimeAnswer;
  face: Scene;
  scale: number;
}

const KNOB_RADIUS = 7;

/** The only part that a drag renders again. It has its own Svg, so that the face is not repainted. */
export function ClockHands({ answer, face, scale }: ClockHandsProps) {
  const time =
    useResponse(state => state.response.time) ?? getInitialTime(answer);
  const knobs = (['hour', 'minute'] as const).map(hand =>
    drawDot(locateHandTip(time, hand), HAND_COLORS[hand], KNOB_RADIUS),
  );
  return (
    <SceneView
      scene={{
        bounds: face.bounds,
        elements: [...drawClockHands(time), ...knobs],
      }}
      scale={scale}
    />
  );
}
