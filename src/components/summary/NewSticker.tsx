import { StyleSheet } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import type { Sticker } from '../../progress/rewards';
import { ChalkText } from '../common/ChalkText';
import { RingedIcon } from '../common/RingedIcon';
import { PopIn } from '../feedback/PopIn';

interface NewStickerProps {
  sticker: Sticker;
}

/** After the stars have landed. */
const DELAY_MS = 1100;

export function NewSticker({
  sticker: { icon, color, name },
}: NewStickerProps) {
  const { language, translate } = useDisplay();
  return (
    <PopIn delayMs={DELAY_MS} style={styles.sticker}>
      <RingedIcon icon={icon} color={color} size={38} />
      <ChalkText size={15} color={color} style={styles.name}>
        {translate('rewards.newSticker', { name: name[language] })}
      </ChalkText>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  sticker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
});
