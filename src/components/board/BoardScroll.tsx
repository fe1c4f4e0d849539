import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { getBoardPadding } from '../layout/boardMetrics';

interface BoardScrollProps {
  children: ReactNode;
  /** Tight spacing, so that an open question fits without scrolling. */
  isCompact?: boolean;
  /** Keeps the newest content in view as the content grows. */
  followsEnd?: boolean;
  minContentHeight?: number;
}

export function BoardScroll({
  children,
  isCompact,
  followsEnd,
  minContentHeight,
}: BoardScrollProps) {
  const display = useDisplay();
  const { isShort, isPhoneLandscape, typeScale } = display;
  const scrollView = useRef<ScrollView>(null);
  const isTight = isCompact && (isShort || isPhoneLandscape);
  const gap = isTight ? 4 : 12 * typeScale;
  const scrollToEnd = followsEnd
    ? () => scrollView.current?.scrollToEnd({ animated: false })
    : undefined;
  return (
    <ScrollView
      ref={scrollView}
      testID="board"
      tabIndex={0}
      alwaysBounceVertical={false}
      persistentScrollbar
      onLayout={() => scrollToEnd?.()}
      onContentSizeChange={() => scrollToEnd?.()}
      contentContainerStyle={[
        styles.content,
        isCompact ? styles.spread : styles.padded,
        {
          gap,
          minHeight: minContentHeight,
          paddingHorizontal: getBoardPadding(display),
        },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 6,
  },
  spread: { justifyContent: 'space-evenly' },
  padded: { paddingTop: 16, paddingBottom: 16 },
});
