import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Returns `value`, or its last value on screen while another screen covers this one. */
export function useFrozenWhileCovered<Value>(value: Value): Value {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [frozenValue, setFrozenValue] = useState(value);
  if (isFocused && frozenValue !== value) {
    setFrozenValue(value);
  }
  // On iOS, a swipe back shows this screen before it gains focus.
  useEffect(
    () =>
      navigation.addListener('transitionStart', ({ data }) => {
        if (!data.closing) {
          setFrozenValue(value);
        }
      }),
    [navigation, value],
  );
  return isFocused ? value : frozenValue;
}
