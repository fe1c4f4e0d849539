import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, TOUCH_SIZE } from '../../config/theme';
import { ChalkText } from './ChalkText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, detail, isOn, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.text}>
        <ChalkText>{label}</ChalkText>
        {detail !== undefined && (
          <ChalkText size={13} color="dim">
            {detail}
          </ChalkText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_SIZE.standard,
  },
  text: { flex: 1 },
  track: {
    width: 52,
    padding: 3,
    borderWidth: 2,
    borderColor: COLORS.dim,
    borderRadius: RADII.pill,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: COLORS.mint,
    backgroundColor: COLORS.mint,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.dim,
  },
  thumbOn: { backgroundColor: COLORS.room },
});
