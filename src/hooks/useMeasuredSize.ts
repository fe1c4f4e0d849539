import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../wording/measureRuns';

export function useMeasuredSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>();
  const handleLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A screen that another covers can report a zero size.
      if (layout.width > 0) {
        setSize({ width: layout.width, height: layout.height });
      }
    },
    [],
  );
  return [size, handleLayout];
}
