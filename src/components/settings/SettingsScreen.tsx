import { useState } from 'react';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearner, useUpdateLearner } from '../../hooks/useLearner';
import { useGateStore } from '../../hooks/useRuntime';
import type { GradeId } from '../../types/curriculum';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { LanguageOptions } from '../common/LanguageOptions';
import { SwitchRow } from '../common/SwitchRow';
import { GateGuard } from '../gate/GateGuard';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenScroll } from '../layout/ScreenScroll';
import { DeleteLearnerDialog } from '../profiles/DeleteLearnerDialog';
import { GradePicker } from '../profiles/GradePicker';
import { VoiceSettings } from './VoiceSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { translate } = useDisplay();
  const learner = useLearner();
  const updateLearner = useUpdateLearner();
  const [gatedAction, setGatedAction] = useState<'grade' | 'delete'>();
  const revokePass = useGateStore(state => state.revokePass);

  function closeGatedAction() {
    setGatedAction(undefined);
    revokePass();
  }

  function changeGrade(grade: GradeId) {
    updateLearner({ grade });
    closeGatedAction();
  }

  const dialogs = {
    grade: (
      <Dialog
        title={translate('settings.changeGrade')}
        onClose={closeGatedAction}
      >
        <GradePicker gradeId={learner.grade} onSelect={changeGrade} />
        <Button label={translate('common.cancel')} onPress={closeGatedAction} />
      </Dialog>
    ),
    delete: <DeleteLearnerDialog onCancel={closeGatedAction} />,
  };

  return (
    <GateGuard
      purpose={gatedAction}
      onCancel={closeGatedAction}
      dialog={gatedAction && dialogs[gatedAction]}
    >
      <Screen>
        <ScreenHeader
          title={translate('home.settings')}
          subtitle={`${learner.name} · ${translate(`grades.${learner.grade}`)}`}
        />
        <ScreenScroll>
          <Card title={translate('form.language')}>
            <LanguageOptions
              language={learner.language}
              onSelect={language => updateLearner({ language })}
            />
            <SwitchRow
              label={translate('settings.bothLanguages')}
              detail={translate('settings.bothLanguagesDetail')}
              isOn={learner.bothLanguages}
              onChange={bothLanguages => updateLearner({ bothLanguages })}
            />
            {learner.language === 'en' && (
              <SwitchRow
                label={translate('settings.numberWords')}
                detail={translate('settings.numberWordsDetail')}
                isOn={learner.numberWords}
                onChange={numberWords => updateLearner({ numberWords })}
              />
            )}
          </Card>
          <VoiceSettings />
          <Card title={translate('settings.grownUps')}>
            <Button
              icon="school-outline"
              label={translate('settings.changeGrade')}
              onPress={() => setGatedAction('grade')}
            />
            <Button
              icon="trash-can-outline"
              label={translate('deletion.action')}
              onPress={() => setGatedAction('delete')}
            />
            <Button
              icon="information-outline"
              label={translate('about.title')}
              onPress={() => navigation.navigate('About')}
            />
          </Card>
        </ScreenScroll>
      </Screen>
    </GateGuard>
  );
}
