import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { KeyListener } from '../services/Services';
import { useRuntime } from './useRuntime';

/** Listens to a hardware keyboard while this screen is on top. */
export function useHardwareKeys(listener: KeyListener): void {
  const { services } = useRuntime();
  const isFocused = useIsFocused();
  const handleKey = useEffectEvent(listener);
  useEffect(
    () =>
      isFocused ? services.subscribeToKeys?.(key => handleKey(key)) : undefined,
    [services, isFocused],
  );
}
