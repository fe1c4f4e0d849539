import { SESSION_LENGTH } from '../../config/practice';
import { drawCircle, drawLabel, drawLine } from '../../figures/draw';
import { createScene } from '../../figures/scene';
import { listArcPoints } from '../../figures/vectors';
import { useDisplay } from '../../hooks/useDisplay';
import { FittedScene } from '../board/FittedScene';

interface ScoreRingProps {
  correctCount: number;
}

const RADIUS = 56;

export function ScoreRing({ correctCount }: ScoreRingProps) {
  const { language, translate } = useDisplay();
  const arc = listArcPoints(
    [0, 0],
    RADIUS,
    -90,
    (360 * correctCount) / SESSION_LENGTH - 90,
  );
  const scene = createScene([
    drawCircle([0, 0], RADIUS, {
      color: 'dim',
      weight: 'thin',
      isDashed: true,
    }),
    drawLine(arc, { color: 'mint', weight: 'bold' }),
    drawLabel(correctCount, [0, -10], language, { fontSize: 44 }),
    drawLabel(
      translate('summary.outOf', { total: SESSION_LENGTH }),
      [0, 25],
      language,
      { color: 'dim', fontSize: 13 },
    ),
  ]);
  return (
    <FittedScene
      isFlexible
      scene={scene}
      description={translate('summary.score', {
        correct: correctCount,
        total: SESSION_LENGTH,
      })}
    />
  );
}
