import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { ChalkText } from '../common/ChalkText';
import { RoundButton } from '../common/RoundButton';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps) {
  const { translate } = useDisplay();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <RoundButton
        icon="arrow-left"
        label={translate('common.back')}
        onPress={goBack}
      />
      {title !== undefined && (
        <View style={styles.titles}>
          <ChalkText
            role="heading"
            size={subtitle || title.length > 18 ? 17 : 22}
            isBold
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </ChalkText>
          {subtitle !== undefined && (
            <ChalkText size={12} color="dim" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </ChalkText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
