import { StyleSheet, View } from 'react-native';
import { getTitle } from '../../curriculum/catalog';
import { useStartPractice } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import type { FrequentSlip } from '../../progress/overview';
import { describeSlip } from '../../questions/slips';
import type { Learner } from '../../types/records';
import { capitalizeText } from '../../wording/text';
import { Card } from '../common/Card';
import { ChalkText } from '../common/ChalkText';
import { RoundButton } from '../common/RoundButton';

interface SlipsCardProps {
  slips: readonly FrequentSlip[];
  learner: Learner;
}

export function SlipsCard({ slips, learner }: SlipsCardProps) {
  const { language, translate } = useDisplay();
  const startPractice = useStartPractice();
  return (
    slips.length > 0 && (
      <Card testID="slips" title={translate('progress.slips')}>
        {slips.map(({ slipId, count, topic }) => {
          const { summary, tip } = describeSlip(slipId);
          return (
            <View key={slipId} style={styles.slip}>
              <View style={styles.text}>
                <ChalkText size={15}>
                  {translate('progress.slipCount', {
                    slip: capitalizeText(summary[language]),
                    count,
                  })}
                </ChalkText>
                <ChalkText size={13} color="dim">
                  {translate('progress.tip', { tip: tip[language] })}
                </ChalkText>
              </View>
              <RoundButton
                icon="play"
                label={translate('common.labeled', {
                  label: translate('progress.practice'),
                  value: getTitle(topic, language),
                })}
                onPress={() => startPractice(topic, learner)}
              />
            </View>
          );
        })}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  slip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingBottom: 4,
  },
  text: { flex: 1, gap: 2 },
});
