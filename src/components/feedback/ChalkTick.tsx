import { drawLine } from '../../figures/draw';
import { createScene } from '../../figures/scene';
import { useDisplay } from '../../hooks/useDisplay';
import { SceneView } from '../board/SceneView';

const TICK_SCENE = createScene([
  drawLine(
    [
      [0, 16],
      [10, 26],
      [32, 0],
    ],
    { color: 'mint', weight: 'bold' },
  ),
]);

export function ChalkTick() {
  return <SceneView scene={TICK_SCENE} scale={1.7 * useDisplay().typeScale} />;
}
