import { useDisplay } from '../../hooks/useDisplay';
import {
  getAccuracyPercent,
  getFirstTryPercent,
  type Totals,
} from '../../progress/overview';
import { StatTiles } from '../common/StatTiles';

interface TotalsTilesProps {
  totals: Totals;
}

export function TotalsTiles({ totals }: TotalsTilesProps) {
  const { translate } = useDisplay();
  return (
    <StatTiles
      stats={[
        {
          value: totals.attempts,
          label: translate('progress.questions', { count: totals.attempts }),
        },
        {
          value: `${getAccuracyPercent(totals)}%`,
          label: translate('summary.accuracy'),
          color: 'mint',
        },
        {
          value: `${getFirstTryPercent(totals)}%`,
          label: translate('progress.firstTry'),
          color: 'sky',
        },
      ]}
    />
  );
}
