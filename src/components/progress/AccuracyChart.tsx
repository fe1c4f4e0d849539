import { useDisplay } from '../../hooks/useDisplay';
import { useToday } from '../../hooks/useToday';
import { drawAccuracyChart } from '../../progress/accuracyChart';
import { formatRelativeDate } from '../../progress/formatDate';
import { getAccuracyPercent, type Overview } from '../../progress/overview';
import { FittedScene } from '../board/FittedScene';
import { Card } from '../common/Card';
import { ChalkText } from '../common/ChalkText';

interface AccuracyChartProps {
  title: string;
  entries: Overview['days'];
}

export function AccuracyChart({ title, entries }: AccuracyChartProps) {
  const { translate } = useDisplay();
  const today = useToday();
  const dates = entries.map(({ date }) =>
    formatRelativeDate(date, today, translate),
  );
  const percents = entries.map(
    ({ tally }) => tally && getAccuracyPercent(tally),
  );
  const description = percents
    .flatMap((percent, index) =>
      percent === undefined ? [] : `${dates[index]} ${percent}%`,
    )
    .join('; ');
  return (
    <Card title={title}>
      {description === '' ? (
        <ChalkText color="dim">{translate('progress.chartEmpty')}</ChalkText>
      ) : (
        <FittedScene
          scene={drawAccuracyChart(percents, dates[0], dates[dates.length - 1])}
          description={description}
        />
      )}
    </Card>
  );
}
