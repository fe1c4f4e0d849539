import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { ChalkText } from '../common/ChalkText';
import { Icon } from '../common/Icon';
import { PressableCard } from '../common/PressableCard';

const ITEMS = [
  { routeName: 'Browser', icon: 'book-open-variant', labelKey: 'home.browse' },
  { routeName: 'Progress', icon: 'chart-bar', labelKey: 'home.progress' },
  { routeName: 'Settings', icon: 'cog', labelKey: 'home.settings' },
] as const;

export const HomeMenu = memo(function HomeMenu() {
  const { translate, typeScale, isLandscape } = useDisplay();
  const navigation = useAppNavigation();
  return (
    <View style={styles.menu}>
      {ITEMS.map(({ routeName, icon, labelKey }) => (
        <PressableCard
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.card}
        >
          <View style={[styles.item, isLandscape && styles.inline]}>
            <Icon name={icon} size={26 * typeScale} />
            <ChalkText size={14} isCentered maxFontSizeMultiplier={1.4}>
              {translate(labelKey)}
            </ChalkText>
          </View>
        </PressableCard>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  menu: { flexDirection: 'row', gap: 8 },
  card: { flex: 1 },
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
    marginHorizontal: -10,
  },
  inline: { flexDirection: 'row' },
});
