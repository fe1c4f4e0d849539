import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MODE_STYLES } from '../../config/modes';
import {
  getGrade,
  getTitle,
  listGradeIds,
  listTopics,
  STAGES,
} from '../../curriculum/catalog';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearner } from '../../hooks/useLearner';
import { MODES, type Mode, type StageId } from '../../types/curriculum';
import { OptionGroup } from '../common/OptionGroup';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { GradePicker } from '../profiles/GradePicker';
import { TopicList } from './TopicList';

type ModeFilter = Mode | 'all';

export function BrowserScreen({ navigation }: ScreenProps<'Browser'>) {
  const { language, translate, isPhoneLandscape } = useDisplay();
  const learner = useLearner();
  const [gradeId, setGradeId] = useState(learner.grade);
  const [chosenMode, setChosenMode] = useState<ModeFilter>('all');
  const { stageId } = getGrade(gradeId);
  const topics = listTopics(gradeId);
  const modes = MODES.filter(mode => topics.some(topic => topic.mode === mode));
  const modeFilter = modes.find(mode => mode === chosenMode) ?? 'all';

  function selectStage(selectedStageId: StageId) {
    const gradeIds = listGradeIds(selectedStageId);
    setGradeId(gradeIds.includes(learner.grade) ? learner.grade : gradeIds[0]);
  }

  return (
    <Screen>
      <ScreenHeader
        title={translate('topics.title')}
        subtitle={translate(`grades.${gradeId}`)}
      >
        <RoundButton
          icon="magnify"
          label={translate('search.title')}
          onPress={() => navigation.navigate('Search')}
        />
      </ScreenHeader>
      <TopicList
        topics={topics.filter(
          ({ mode }) => modeFilter === 'all' || mode === modeFilter,
        )}
        header={
          <View style={styles.filters}>
            <View style={[styles.filters, isPhoneLandscape && styles.row]}>
              <View style={isPhoneLandscape && styles.half}>
                <OptionGroup
                  label={translate('topics.stage')}
                  options={STAGES.map(stage => ({
                    value: stage.id,
                    label: getTitle(stage, language),
                  }))}
                  selectedValue={stageId}
                  onSelect={selectStage}
                />
              </View>
              <View style={isPhoneLandscape && styles.half}>
                <GradePicker
                  stages={STAGES.filter(({ id }) => id === stageId)}
                  gradeId={gradeId}
                  onSelect={setGradeId}
                />
              </View>
            </View>
            <OptionGroup<ModeFilter>
              variant="chips"
              label={translate('topics.mode')}
              options={[
                { value: 'all', label: translate('topics.all') },
                ...modes.map(mode => ({
                  value: mode,
                  label: translate(`modes.${mode}`),
                  icon: MODE_STYLES[mode].icon,
                })),
              ]}
              selectedValue={modeFilter}
              onSelect={setChosenMode}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 8 },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
