import { StyleSheet, View } from 'react-native';
import { getTitle } from '../../curriculum/catalog';
import { useStartPractice } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import type { ModeTotals, Overview } from '../../progress/overview';
import type { Learner } from '../../types/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ChalkText } from '../common/ChalkText';
import { AccuracyBar } from './AccuracyBar';
import { AccuracyChart } from './AccuracyChart';
import { SlipsCard } from './SlipsCard';
import { TotalsTiles } from './TotalsTiles';

interface OverviewCardsProps {
  overview: Overview;
  learner: Learner;
}

export function OverviewCards({ overview, learner }: OverviewCardsProps) {
  const { language, translate } = useDisplay();
  const startPractice = useStartPractice();
  const { totals, focusTopic, slips, days, modes, strongestMode, weakestMode } =
    overview;
  const formatRank = (rank: 'strongest' | 'weakest', { mode }: ModeTotals) =>
    translate('common.labeled', {
      label: translate(`progress.${rank}`),
      value: translate(`modes.${mode}`),
    });
  return (
    <View style={styles.cards}>
      <TotalsTiles totals={totals} />
      {focusTopic && (
        <Card isHighlighted testID="focus" title={translate('progress.focus')}>
          <AccuracyBar
            title={getTitle(focusTopic.topic, language)}
            totals={focusTopic}
          />
          <Button
            variant="main"
            icon="play"
            label={translate('progress.practice')}
            onPress={() => startPractice(focusTopic.topic, learner)}
          />
        </Card>
      )}
      <SlipsCard slips={slips} learner={learner} />
      <AccuracyChart title={translate('progress.chart')} entries={days} />
      <Card testID="areas" title={translate('progress.areas')}>
        {strongestMode && weakestMode && (
          <View>
            <ChalkText size={15} color="mint">
              {formatRank('strongest', strongestMode)}
            </ChalkText>
            <ChalkText size={15} color="coral">
              {formatRank('weakest', weakestMode)}
            </ChalkText>
          </View>
        )}
        {modes.map(modeTotals => (
          <AccuracyBar
            key={modeTotals.mode}
            title={translate(`modes.${modeTotals.mode}`)}
            totals={modeTotals}
          />
        ))}
      </Card>
      <ChalkText size={13} color="dim" isCentered>
        {translate('report.topicCount', { count: overview.topicCount })}
      </ChalkText>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
});
