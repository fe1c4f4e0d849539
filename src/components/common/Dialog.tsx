import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { ChalkText } from './ChalkText';

interface DialogProps {
  title: string;
  children: ReactNode;
  onClose: () => void;
}

const MAX_WIDTH = 380;

/** Shown for as long as it is mounted. */
export function Dialog({ title, children, onClose }: DialogProps) {
  const { typeScale } = useDisplay();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centered}
      >
        <View
          style={[
            styles.dialog,
            {
              maxWidth: MAX_WIDTH * typeScale,
              padding: 16 * typeScale,
              marginTop: top,
              marginBottom: bottom,
            },
          ]}
        >
          <ChalkText role="heading" size={21} isBold isCentered>
            {title}
          </ChalkText>
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: COLORS.scrim },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 12,
  },
  dialog: {
    width: '100%',
    gap: 12,
    borderWidth: 2,
    borderColor: COLORS.dim,
    borderRadius: RADII.board,
    backgroundColor: COLORS.board,
  },
});
