import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import {
  getAccuracyPercent,
  getFirstTryPercent,
  isSignificant,
  type Totals,
} from '../../progress/overview';
import type { ChalkColor } from '../../types/chalk';
import { ChalkText } from '../common/ChalkText';

interface AccuracyBarProps {
  title: string;
  totals: Totals;
  /** Added to the line of details. */
  note?: string;
}

function getAccuracyColor(percent: number): ChalkColor {
  if (percent >= 80) {
    return 'mint';
  }
  return percent >= 60 ? 'yellow' : 'coral';
}

export function AccuracyBar({ title, totals, note }: AccuracyBarProps) {
  const { translate } = useDisplay();
  const percent = getAccuracyPercent(totals);
  const color = isSignificant(totals) ? getAccuracyColor(percent) : 'dim';
  const details = [
    translate('progress.attempts', { count: totals.attempts }),
    isSignificant(totals)
      ? translate('progress.firstTryPercent', {
          percent: getFirstTryPercent(totals),
        })
      : translate('progress.tooEarly'),
    note,
  ];
  return (
    <View style={styles.bar}>
      <View style={styles.heading}>
        <ChalkText size={15} style={styles.title}>
          {title}
        </ChalkText>
        <ChalkText size={17} color={color} isBold>{`${percent}%`}</ChalkText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            { width: `${percent}%`, backgroundColor: COLORS[color] },
          ]}
        />
      </View>
      <ChalkText size={12} color="dim">
        {details.filter(Boolean).join(' · ')}
      </ChalkText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  track: { borderRadius: RADII.pill, backgroundColor: COLORS.room },
  fill: { height: 7, borderRadius: RADII.pill },
});
