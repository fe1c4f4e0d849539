import { useEffect, useState } from 'react';
import type { Language } from '../types/language';
import { useIsAppInForeground } from './useIsScreenActive';
import { useRuntime } from './useRuntime';

/** Undefined until known. Checked again on returning from the system settings, where voices are installed. */
export function useVoiceAvailability(language: Language): boolean | undefined {
  const { speaker, logError } = useRuntime().services;
  const isInForeground = useIsAppInForeground();
  const [availability, setAvailability] = useState<
    Partial<Record<Language, boolean>>
  >({});
  useEffect(() => {
    if (isInForeground) {
      speaker
        .isAvailable(language)
        .then(
          isAvailable =>
            setAvailability(known => ({ ...known, [language]: isAvailable })),
          logError,
        );
    }
  }, [speaker, logError, language, isInForeground]);
  return availability[language];
}
