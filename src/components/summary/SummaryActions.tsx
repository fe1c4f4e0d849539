import { StyleSheet, View } from 'react-native';
import {
  useAppNavigation,
  useStartPractice,
} from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { findNextTopic } from '../../progress/recommendation';
import type { Topic } from '../../types/curriculum';
import { Button } from '../common/Button';
import { ChalkText } from '../common/ChalkText';
import { Icon } from '../common/Icon';
import { PressableCard } from '../common/PressableCard';
import { KEY_GAP } from '../layout/boardMetrics';

interface SummaryActionsProps {
  topic: Topic;
  missedCount: number;
}

export function SummaryActions({ topic, missedCount }: SummaryActionsProps) {
  const { translate, typeScale } = useDisplay();
  const navigation = useAppNavigation();
  const startPractice = useStartPractice();
  const nextTopic = findNextTopic(topic);
  const isSecondTap = useDoubleTapGuard();
  const guardAction = (action: () => void) => () => isSecondTap() || action();
  return (
    <View style={styles.actions}>
      {missedCount > 0 && (
        <PressableCard
          onPress={guardAction(() => navigation.navigate('Review'))}
        >
          <Icon
            name="lightbulb-on-outline"
            size={22 * typeScale}
            color="coral"
          />
          <ChalkText size={14} style={styles.flexible}>
            {translate('summary.review', { count: missedCount })}
          </ChalkText>
          <Icon name="chevron-right" size={22 * typeScale} color="dim" />
        </PressableCard>
      )}
      {nextTopic && (
        <Button
          variant="main"
          icon="arrow-right"
          label={translate('summary.nextTopic')}
          onPress={guardAction(() => startPractice(nextTopic))}
        />
      )}
      <View style={styles.row}>
        <Button
          icon="refresh"
          label={translate('summary.retry')}
          onPress={guardAction(() => startPractice(topic))}
          style={styles.half}
        />
        <Button
          icon="home"
          label={translate('summary.home')}
          onPress={guardAction(() => navigation.popTo('Home'))}
          style={styles.half}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: KEY_GAP },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP },
  flexible: { flex: 1 },
  half: { flexGrow: 1, minWidth: '40%' },
});
