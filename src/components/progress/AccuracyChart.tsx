import { MAX_CONTENT_WIDTH } from '../../config/theme';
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

/** The screen's and the card's padding, on both sides. */
const CHART_INSET = 56;

export function AccuracyChart({ title, entries }: AccuracyChartProps) {
  const { translate, width, typeScale } = useDisplay();
  const chartWidth =
    (Math.min(width, MAX_CONTENT_WIDTH) - CHART_INSET) / typeScale;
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
          scene={drawAccuracyChart(
            percents,
            [dates[0], dates[dates.length - 1]],
            chartWidth,
          )}
          description={description}
        />
      )}
    </Card>
  );
}
