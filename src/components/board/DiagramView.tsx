import { describeDiagram } from '../../figures/diagrams';
import { useDisplay } from '../../hooks/useDisplay';
import { useQuestionEvents } from '../../hooks/useQuestionEvents';
import { RenderGuard } from '../common/RenderGuard';
import { DiagramScene, type DiagramSceneProps } from './DiagramScene';
import { MathText } from './MathText';

/** A diagram, or its text description if drawing it fails. */
export function DiagramView(props: DiagramSceneProps) {
  const { language } = useDisplay();
  const { onDiagramError } = useQuestionEvents();
  return (
    <RenderGuard
      onError={onDiagramError}
      fallback={
        <MathText
          line={describeDiagram(props.diagram)[language]}
          size={15}
          color="dim"
          isCentered
        />
      }
    >
      <DiagramScene {...props} />
    </RenderGuard>
  );
}
