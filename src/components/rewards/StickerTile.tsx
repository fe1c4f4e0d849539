import { StyleSheet, View } from 'react-native';
import { drawCircle, drawGlyph, fillPolygon } from '../../figures/draw';
import { createScene, type Scene } from '../../figures/scene';
import { listArcPoints } from '../../figures/vectors';
import { useDisplay } from '../../hooks/useDisplay';
import type { Sticker } from '../../progress/rewards';
import { SceneView } from '../board/SceneView';
import { ChalkText } from '../common/ChalkText';
import { Icon } from '../common/Icon';

interface StickerTileProps {
  sticker: Sticker;
  isEarned: boolean;
}

const RADIUS = 30;

function drawSticker({ icon, color }: Sticker, isEarned: boolean): Scene {
  return createScene(
    isEarned
      ? [
          fillPolygon(listArcPoints([0, 0], RADIUS), color, 'tint'),
          drawCircle([0, 0], RADIUS, { color }),
          drawGlyph(icon, [0, 0], 38, { color }),
        ]
      : [
          drawCircle([0, 0], RADIUS, {
            color: 'dim',
            weight: 'thin',
            isDashed: true,
          }),
          drawGlyph(icon, [0, 0], 30, { color: 'dim' }),
        ],
  );
}

export function StickerTile({ sticker, isEarned }: StickerTileProps) {
  const { language, translate, typeScale } = useDisplay();
  const name = sticker.name[language];
  return (
    <View
      accessible
      role="img"
      aria-label={
        isEarned
          ? name
          : translate('rewards.needs', { name, count: sticker.stars })
      }
      style={[styles.tile, { width: 76 * typeScale }]}
    >
      <View style={!isEarned && styles.faded}>
        <SceneView scene={drawSticker(sticker, isEarned)} scale={typeScale} />
      </View>
      <View style={styles.caption}>
        {!isEarned && <Icon name="star" size={12 * typeScale} color="dim" />}
        <ChalkText
          size={12}
          color={isEarned ? 'chalk' : 'dim'}
          isCentered
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {isEarned ? name : sticker.stars}
        </ChalkText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center' },
  faded: { opacity: 0.35 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
});
