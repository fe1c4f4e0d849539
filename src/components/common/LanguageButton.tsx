import { useDisplay } from '../../hooks/useDisplay';
import { useUpdateLearner } from '../../hooks/useLearner';
import { getOtherLanguage } from '../../i18n/translate';
import { RoundButton } from './RoundButton';

export function LanguageButton() {
  const { language, translate } = useDisplay();
  const updateLearner = useUpdateLearner();
  return (
    <RoundButton
      label={translate('common.switchLanguage')}
      mark={translate('common.otherLanguageMark')}
      onPress={() => updateLearner({ language: getOtherLanguage(language) })}
    />
  );
}
