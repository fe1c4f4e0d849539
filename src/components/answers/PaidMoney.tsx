import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { useResponse } from '../../hooks/useResponse';
import { toMoney } from '../../math/values';
import type { Currency } from '../../types/language';
import { speakLine } from '../../wording/speakLine';
import { ChalkText } from '../common/ChalkText';
import { MoneyPiece } from './MoneyPiece';

interface PaidMoneyProps {
  currency: Currency;
  isCorrect: boolean;
}

/** More pieces than this are stacked by value. */
const MAX_LOOSE_PIECES = 10;

/** What has been paid so far. A tap takes a piece back. */
export function PaidMoney({ currency, isCorrect }: PaidMoneyProps) {
  const { language, translate, typeScale } = useDisplay();
  const pieces = useResponse(state => state.response.pieces) ?? [];
  const setResponse = useResponse(state => state.setResponse);
  const isStacked = pieces.length > MAX_LOOSE_PIECES;

  function takeBackPiece(pieceIndex: number) {
    setResponse({ pieces: pieces.filter((_, index) => index !== pieceIndex) });
  }

  return (
    <View
      testID="paid-money"
      style={[
        styles.area,
        isCorrect && styles.correct,
        { minHeight: 64 * typeScale },
      ]}
    >
      {pieces.length === 0 && (
        <ChalkText size={14} color="dim" isCentered>
          {translate('money.instruction')}
        </ChalkText>
      )}
      {(isStacked ? [...new Set(pieces)] : pieces).map((cents, index) => {
        const count = pieces.filter(piece => piece === cents).length;
        return (
          <MoneyPiece
            key={index}
            cents={cents}
            currency={currency}
            scale={0.8 * typeScale}
            count={isStacked ? count : 1}
            label={translate('money.takeBack', {
              amount: speakLine(toMoney(cents, currency), language),
              count,
            })}
            onPress={() =>
              takeBackPiece(isStacked ? pieces.lastIndexOf(cents) : index)
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.yellow,
    borderRadius: RADII.key,
  },
  correct: {
    borderColor: COLORS.mint,
    borderStyle: 'solid',
    pointerEvents: 'none',
  },
});
