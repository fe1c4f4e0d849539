import { useMemo, type ReactNode } from 'react';
import {
  createDisplay,
  DisplayContext,
  useDisplay,
} from '../../hooks/useDisplay';
import { useFrozenWhileCovered } from '../../hooks/useFrozenWhileCovered';
import type { Language } from '../../types/language';

interface ScreenDisplayProviderProps {
  children: ReactNode;
  /** The app's language by default. */
  language?: Language;
  isYoung?: boolean;
}

/** One screen's language and sizes. Rotating the device renders only the screen on top. */
export function ScreenDisplayProvider({
  children,
  language,
  isYoung = false,
}: ScreenDisplayProviderProps) {
  const appDisplay = useFrozenWhileCovered(useDisplay());
  const display = useMemo(
    () => createDisplay(appDisplay, language ?? appDisplay.language, isYoung),
    [appDisplay, language, isYoung],
  );
  return <DisplayContext value={display}>{children}</DisplayContext>;
}
