import {
  findNearestGridPoint,
  toScenePoint,
  type CoordPlaneDiagram,
} from '../../figures/diagrams/common/coordPlane/coordPlaneDiagram';
import { drawCircle, drawDot } from '../../figures/draw';
import { fromViewPoint, type Scene } from '../../figures/scene';
import type { Point } from '../../figures/vectors';
import { useResponse } from '../../hooks/useResponse';
import { SceneView } from '../board/SceneView';
import { PanSurface } from './PanSurface';

interface PointMarkerProps {
  plane: CoordPlaneDiagram;
  scene: Scene;
  scale: number;
  isCorrect: boolean;
}

/** Snaps a tap or a drag to the nearest grid point, and draws it. */
export function PointMarker({
  plane,
  scene,
  scale,
  isCorrect,
}: PointMarkerProps) {
  const point = useResponse(state => state.response.point);
  const setResponse = useResponse(state => state.setResponse);

  function selectNearestPoint(position: Point) {
    const nearest = findNearestGridPoint(
      plane,
      fromViewPoint(scene, scale, position),
    );
    if (nearest[0] !== point?.[0] || nearest[1] !== point[1]) {
      setResponse({ point: nearest });
    }
  }

  const color = isCorrect ? 'mint' : 'yellow';
  const center = point && toScenePoint(plane, point);
  const elements = center
    ? [
        drawDot(center, color, 4.5),
        drawCircle(center, 9, { color, weight: 'thin' }),
      ]
    : [];
  return (
    <PanSurface
      testID="grid"
      isEnabled={!isCorrect}
      onStart={selectNearestPoint}
      onMove={selectNearestPoint}
    >
      <SceneView scene={{ bounds: scene.bounds, elements }} scale={scale} />
    </PanSurface>
  );
}
