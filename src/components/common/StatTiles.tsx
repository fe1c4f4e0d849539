import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import type { ChalkColor, IconName } from '../../types/chalk';
import { ChalkText } from './ChalkText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Stat {
  value: string | number;
  label: string;
  color?: ChalkColor;
  icon?: IconName;
  onPress?: () => void;
}

interface StatTilesProps {
  stats: Stat[];
}

export function StatTiles({ stats }: StatTilesProps) {
  const { typeScale } = useDisplay();
  return (
    <View style={styles.tiles}>
      {stats.map(({ value, label, color, icon, onPress }) => {
        const Tile = onPress ? Touchable : View;
        return (
          <Tile
            key={label}
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={`${value} ${label}`}
            onPress={onPress}
            style={styles.tile}
          >
            <View style={styles.value}>
              {icon && <Icon name={icon} size={19 * typeScale} color={color} />}
              <ChalkText size={20} color={color} isBold>
                {value}
              </ChalkText>
            </View>
            <ChalkText
              size={12}
              color="dim"
              isCentered
              maxFontSizeMultiplier={1.6}
            >
              {label}
            </ChalkText>
          </Tile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    borderWidth: 2,
    borderColor: COLORS.raised,
    borderRadius: RADII.card,
    backgroundColor: COLORS.board,
  },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
  },
});
