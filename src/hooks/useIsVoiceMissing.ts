import { useEffect, useState } from 'react';
import type { Language } from '../types/language';
import { useIsAppInForeground } from './useIsScreenActive';
import { useRuntime } from './useRuntime';

/** False until known. Checked again on returning from the system settings, where voices are installed. */
export function useIsVoiceMissing(language: Language): boolean {
  const { speaker, logError } = useRuntime().services;
  const isInForeground = useIsAppInForeground();
  const [availability, setAvailability] = useState({ en: true, zh: true });
  useEffect(() => {
    if (isInForeground) {
      speaker.isAvailable(language).then(isAvailable => {
        setAvailability(known =>
          known[language] === isAvailable
            ? known
            : { ...known, [language]: isAvailable },
        );
      }, logError);
    }
  }, [speaker, logError, language, isInForeground]);
  return !availability[language];
}
