import { StyleSheet } from 'react-native';
import { COLORS, RADII, TOUCH_SIZE } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { useResponse } from '../../hooks/useResponse';
import type { Choice } from '../../questions/answers';
import { describeChoice } from '../../questions/choices';
import { speakLine } from '../../wording/speakLine';
import { MathText } from '../board/MathText';
import { SceneView } from '../board/SceneView';
import { ChalkText } from '../common/ChalkText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { TILE_INSET, type ChoiceLayout } from './choiceLayout';

interface ChoiceTileProps {
  choice: Choice;
  index: number;
  layout: ChoiceLayout;
  numberWords: string;
  /** Keeps the numerals of a row on one line, however many lines their words take. */
  isTopAligned: boolean;
  isAnswered: boolean;
  onSelect: (index: number, spokenName: string) => void;
}

export function ChoiceTile({
  choice,
  index,
  layout,
  numberWords,
  isTopAligned,
  isAnswered,
  onSelect,
}: ChoiceTileProps) {
  const { language, touchSize, isShort, isPhoneLandscape, isTablet } =
    useDisplay();
  const isSelected = useResponse(state => state.response.choiceIndex === index);
  const line = describeChoice(choice)[language];
  const spokenName = speakLine(line, language);
  const scene = layout.scenes[index];
  const isCrowded = layout.columnCount === 1 && (isShort || isPhoneLandscape);
  const listHeight = isCrowded ? TOUCH_SIZE.standard : touchSize;
  const textHeight =
    layout.fontSize > 20 ? touchSize * (isTablet ? 2 : 1.3) : listHeight;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={spokenName}
      disabled={isAnswered}
      onPress={() => onSelect(index, spokenName)}
      style={[
        styles.tile,
        isTopAligned && styles.topAligned,
        isSelected && (isAnswered ? styles.correct : styles.selected),
        {
          minHeight: Math.max(
            textHeight,
            (layout.pictureHeight ?? 0) * layout.pictureScale + TILE_INSET,
          ),
        },
      ]}
    >
      {scene ? (
        <SceneView scene={scene} scale={layout.pictureScale} />
      ) : (
        <MathText line={line} size={layout.fontSize} isCentered />
      )}
      {numberWords !== '' && (
        <ChalkText size={11} color="dim" isCentered>
          {numberWords}
        </ChalkText>
      )}
      {isSelected && (
        <Icon
          name={isAnswered ? 'check-circle' : 'record-circle'}
          size={14}
          color={isAnswered ? 'mint' : 'yellow'}
          style={styles.marker}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 3,
    borderWidth: 3,
    borderColor: COLORS.raised,
    borderRadius: RADII.button,
    backgroundColor: COLORS.raised,
  },
  topAligned: { justifyContent: 'flex-start' },
  selected: { borderColor: COLORS.yellow, backgroundColor: COLORS.board },
  correct: { borderColor: COLORS.mint, backgroundColor: COLORS.board },
  marker: { position: 'absolute', top: 3, left: 3 },
});
