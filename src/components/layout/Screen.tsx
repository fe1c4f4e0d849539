import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, MAX_CONTENT_WIDTH } from '../../config/theme';
import { SCREEN_PADDING } from './boardMetrics';
import { NoticeBanner } from './NoticeBanner';

interface ScreenProps {
  children: ReactNode;
  isFullWidth?: boolean;
}

export function Screen({ children, isFullWidth }: ScreenProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top + 8,
    paddingRight: right + SCREEN_PADDING,
    paddingBottom: Math.max(bottom + 4, SCREEN_PADDING),
    paddingLeft: left + SCREEN_PADDING,
  };
  return (
    <View style={[styles.screen, padding]}>
      <View style={[styles.content, !isFullWidth && styles.column]}>
        <NoticeBanner />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: COLORS.room },
  content: { flex: 1, width: '100%', gap: 8 },
  column: { maxWidth: MAX_CONTENT_WIDTH },
});
