import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { drawCoins } from '../../figures/diagrams/common/coins';
import type { Currency } from '../../types/language';
import { SceneView } from '../board/SceneView';
import { ChalkText } from '../common/ChalkText';
import { Touchable } from '../common/Touchable';

interface MoneyPieceProps {
  cents: number;
  currency: Currency;
  scale: number;
  label: string;
  /** Shown under the piece when it stands for a stack. */
  count?: number;
  onPress: () => void;
}

export function MoneyPiece({
  cents,
  currency,
  scale,
  label,
  count = 1,
  onPress,
}: MoneyPieceProps) {
  const scene = useMemo(
    () => drawCoins({ type: 'coins', currency, pieces: [cents] }),
    [cents, currency],
  );
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.piece}>
      <SceneView scene={scene} scale={scale} />
      {count > 1 && <ChalkText size={14}>{`× ${count}`}</ChalkText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  piece: { alignItems: 'center', justifyContent: 'center' },
});
