import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { useRuntime } from '../../hooks/useRuntime';
import { ChalkText } from '../common/ChalkText';
import { RoundButton } from '../common/RoundButton';

/** Storage problems, which stay until they are dismissed. */
export function NoticeBanner() {
  const { translate } = useDisplay();
  const { notices, dismissNotice } = useStore(useRuntime().noticeStore);
  return notices.map(notice => (
    <View key={notice} role="alert" style={styles.banner}>
      <ChalkText size={12} color="coral" style={styles.message}>
        {translate(`notices.${notice}`)}
      </ChalkText>
      <RoundButton
        isBare
        icon="close"
        label={translate('common.ok')}
        onPress={() => dismissNotice(notice)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderWidth: 2,
    borderColor: COLORS.coral,
    borderRadius: RADII.key,
  },
  message: { flex: 1, paddingVertical: 4 },
});
