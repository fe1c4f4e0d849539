import { useMemo, type ReactNode } from 'react';
import {
  describeDiagram,
  drawDiagram,
  type Diagram,
} from '../../figures/diagrams';
import type { Scene } from '../../figures/scene';
import { useDisplay } from '../../hooks/useDisplay';
import { speakLine } from '../../wording/speakLine';
import { FittedScene } from './FittedScene';

export interface DiagramSceneProps {
  diagram: Diagram;
  isFlexible?: boolean;
  renderOverlay?: (scene: Scene, scale: number) => ReactNode;
}

export function DiagramScene({ diagram, ...props }: DiagramSceneProps) {
  const { language } = useDisplay();
  const drawing = useMemo(
    () => ({
      scene: drawDiagram(diagram, language),
      description: speakLine(describeDiagram(diagram)[language], language),
    }),
    [diagram, language],
  );
  return <FittedScene {...drawing} {...props} />;
}
