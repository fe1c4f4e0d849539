import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import type { Choice } from '../../questions/answers';
import { DiagramView } from '../board/DiagramView';
import { MathText } from '../board/MathText';

interface ChoiceListProps {
  choices: readonly Choice[];
}

export function getPictureWidth(choices: readonly Choice[]): `${number}%` {
  return choices.length === 3 ? '31%' : '47%';
}

/** A question's options, for reading only. */
export function ChoiceList({ choices }: ChoiceListProps) {
  const { language } = useDisplay();
  const pictureWidth = getPictureWidth(choices);
  return (
    <View style={styles.choices}>
      {choices.map((choice, index) =>
        choice.kind === 'text' ? (
          <View key={index} style={[styles.choice, styles.textChoice]}>
            <MathText line={choice.sentence[language]} size={15} isCentered />
          </View>
        ) : (
          <View key={index} style={[styles.choice, { width: pictureWidth }]}>
            <DiagramView diagram={choice.diagram} />
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  choice: {
    justifyContent: 'center',
    padding: 4,
    borderWidth: 2,
    borderColor: COLORS.raised,
    borderRadius: RADII.key,
  },
  textChoice: { maxWidth: '100%', paddingHorizontal: 12 },
});
