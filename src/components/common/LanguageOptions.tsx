import { useDisplay } from '../../hooks/useDisplay';
import type { Language } from '../../types/language';
import { OptionGroup, type Option } from './OptionGroup';

interface LanguageOptionsProps {
  language: Language;
  onSelect: (language: Language) => void;
}

/** Each language is named in itself, so that its readers can always find it. */
const OPTIONS: Option<Language>[] = [
  { value: 'zh', label: '中文' },
  { value: 'en', label: 'English' },
];

export function LanguageOptions({ language, onSelect }: LanguageOptionsProps) {
  const { translate } = useDisplay();
  return (
    <OptionGroup
      label={translate('form.language')}
      options={OPTIONS}
      selectedValue={language}
      onSelect={onSelect}
    />
  );
}
