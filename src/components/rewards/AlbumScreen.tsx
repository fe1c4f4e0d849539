import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearnerProgress } from '../../hooks/useLearner';
import {
  countTotalStars,
  listEarnedStickers,
  STICKERS,
} from '../../progress/rewards';
import { BoardScroll } from '../board/BoardScroll';
import { Chalkboard } from '../board/Chalkboard';
import { ChalkText } from '../common/ChalkText';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { StickerTile } from './StickerTile';

export function AlbumScreen() {
  const { translate } = useDisplay();
  const progress = useLearnerProgress();
  const totalStars = progress ? countTotalStars(progress) : 0;
  const earnedCount = listEarnedStickers(totalStars).length;
  const nextSticker = STICKERS.at(earnedCount);
  return (
    <Screen>
      <ScreenHeader
        title={translate('rewards.album')}
        subtitle={translate('rewards.collected', {
          count: earnedCount,
          total: STICKERS.length,
        })}
      />
      <Chalkboard style={styles.board}>
        <BoardScroll>
          <View>
            <ChalkText color="yellow" isCentered>
              {nextSticker
                ? translate('rewards.nextSticker', {
                    count: nextSticker.stars - totalStars,
                  })
                : translate('rewards.complete')}
            </ChalkText>
            <ChalkText size={13} color="dim" isCentered>
              {translate('rewards.howTo')}
            </ChalkText>
          </View>
          <View style={styles.grid}>
            {STICKERS.map((sticker, index) => (
              <StickerTile
                key={sticker.icon}
                sticker={sticker}
                isEarned={index < earnedCount}
              />
            ))}
          </View>
        </BoardScroll>
      </Chalkboard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  grid: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 12,
  },
});
