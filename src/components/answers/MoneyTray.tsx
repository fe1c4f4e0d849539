import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { useResponse } from '../../hooks/useResponse';
import { toMoney } from '../../math/values';
import type { MoneyAnswer } from '../../questions/answers';
import { speakLine } from '../../wording/speakLine';
import { MoneyPiece } from './MoneyPiece';

interface MoneyTrayProps {
  answer: MoneyAnswer;
}

/** The coins and notes that the learner can pay with. */
export function MoneyTray({
  answer: { denominations, currency },
}: MoneyTrayProps) {
  const { language, translate, typeScale } = useDisplay();
  const pieces = useResponse(state => state.response.pieces) ?? [];
  const setResponse = useResponse(state => state.setResponse);
  return (
    <View testID="money-tray" style={styles.tray}>
      {denominations.map(cents => (
        <MoneyPiece
          key={cents}
          cents={cents}
          currency={currency}
          scale={denominations.length > 4 ? typeScale * 0.85 : typeScale}
          label={translate('money.pay', {
            amount: speakLine(toMoney(cents, currency), language),
          })}
          onPress={() => setResponse({ pieces: [...pieces, cents] })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingVertical: 4,
    borderRadius: RADII.button,
    backgroundColor: COLORS.raised,
  },
});
