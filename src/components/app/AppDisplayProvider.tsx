import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { createDisplay, DisplayContext } from '../../hooks/useDisplay';
import type { Language } from '../../types/language';

interface AppDisplayProviderProps {
  children: ReactNode;
  language: Language;
}

export function AppDisplayProvider({
  children,
  language,
}: AppDisplayProviderProps) {
  const { fontScale } = useWindowDimensions();
  // The measured frame follows an iPad split view, which the window dimensions can miss.
  const frame = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const width = frame.width - left - right;
  const height = frame.height - top - bottom;
  const display = useMemo(
    () => createDisplay({ width, height, fontScale }, language, false),
    [width, height, fontScale, language],
  );
  return <DisplayContext value={display}>{children}</DisplayContext>;
}
