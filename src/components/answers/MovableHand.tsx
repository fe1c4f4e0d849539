import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  drawUprightHand,
  getHandTurn,
  type ClockHand,
} from '../../figures/diagrams/common/clock';
import { useResponse } from '../../hooks/useResponse';
import { getInitialTime } from '../../practice/clockHands';
import type { TimeAnswer } from '../../questions/answers';
import { SceneView } from '../board/SceneView';

interface MovableHandProps {
  hand: ClockHand;
  answer: TimeAnswer;
  scale: number;
}

/** Drawn once and rotated, because Android rasterizes a whole Svg again when a path changes. */
export function MovableHand({ hand, answer, scale }: MovableHandProps) {
  const turn = useResponse(({ response }) =>
    getHandTurn(response.time ?? getInitialTime(answer), hand),
  );
  const scene = useMemo(
    () => drawUprightHand(hand, answer.minuteStep),
    [hand, answer.minuteStep],
  );
  return (
    <View
      style={[styles.hand, { transform: [{ rotate: `${turn * 360}deg` }] }]}
    >
      <SceneView scene={scene} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  hand: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignSelf: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
