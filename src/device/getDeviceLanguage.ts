import { I18nManager, Platform, Settings } from 'react-native';
import type { Language } from '../types/language';

/** `Intl` is not used: on iOS its default locale is limited to the languages that the app declares. */
function getPreferredLocale(): string {
  const locale: string | null | undefined =
    Platform.OS === 'ios'
      ? Settings.get('AppleLanguages')?.[0]
      : I18nManager.getConstants().localeIdentifier;
  return locale ?? '';
}

export function getDeviceLanguage(): Language {
  return /^(zh|yue)([-_]|$)/.test(getPreferredLocale()) ? 'zh' : 'en';
}
