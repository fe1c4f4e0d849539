import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearnerStore } from '../../hooks/useRuntime';
import type { LearnerDetails } from '../../progress/learners';
import { LearnerForm } from './LearnerForm';

export function AddLearnerScreen({ navigation }: ScreenProps<'AddLearner'>) {
  const { language, translate } = useDisplay();
  const addLearner = useLearnerStore(state => state.addLearner);

  function saveLearner(details: LearnerDetails) {
    // The second tap of a double tap arrives after this screen has lost focus.
    if (navigation.isFocused()) {
      addLearner(details);
      navigation.replace('Home');
    }
  }

  return (
    <LearnerForm
      title={translate('profiles.add')}
      initialValues={{ name: '', language }}
      onSave={saveLearner}
    />
  );
}
