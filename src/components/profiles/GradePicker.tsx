import { StyleSheet, View } from 'react-native';
import { getTitle, listGradeIds, STAGES } from '../../curriculum/catalog';
import { useDisplay } from '../../hooks/useDisplay';
import type { GradeId, Stage } from '../../types/curriculum';
import { OptionGroup } from '../common/OptionGroup';

interface GradePickerProps {
  gradeId: GradeId | undefined;
  onSelect: (gradeId: GradeId) => void;
  stages?: readonly Stage[];
}

/** A row of grades for each stage. */
export function GradePicker({
  gradeId,
  onSelect,
  stages = STAGES,
}: GradePickerProps) {
  const { language, translate } = useDisplay();
  return (
    <View style={styles.rows}>
      {stages.map(stage => (
        <OptionGroup
          key={stage.id}
          variant="keys"
          label={getTitle(stage, language)}
          options={listGradeIds(stage.id).map(value => {
            const fullLabel = translate(`grades.${value}`);
            return {
              value,
              fullLabel,
              label: stage.id === 'preschool' ? fullLabel : value.slice(1),
            };
          })}
          selectedValue={gradeId}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
});
