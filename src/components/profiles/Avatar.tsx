import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import type { Learner } from '../../types/records';
import { ChalkText } from '../common/ChalkText';

interface AvatarProps {
  learner: Learner;
}

export function Avatar({ learner: { name, avatarColor } }: AvatarProps) {
  const size = 50 * useDisplay().typeScale;
  const [initial] = [...name];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: COLORS[avatarColor] },
      ]}
    >
      <ChalkText size={23} color="room" isBold allowFontScaling={false}>
        {initial.toUpperCase()}
      </ChalkText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
