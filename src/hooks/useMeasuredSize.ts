import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { View } from 'react-native';
import type { Size } from '../wording/measureRuns';

interface MeasuredViewProps {
  ref: RefObject<View | null>;
  onLayout: () => void;
}

/** The size of the view that takes the returned props, known before its first paint. */
export function useMeasuredSize(): [Size | undefined, MeasuredViewProps] {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size>();
  const measureView = useCallback(() => {
    const { offsetWidth: width = 0, offsetHeight: height = 0 } =
      ref.current ?? {};
    // A screen that another covers can report a zero size.
    setSize(known =>
      width === 0 || (known?.width === width && known.height === height)
        ? known
        : { width, height },
    );
  }, []);
  useLayoutEffect(measureView, [measureView]);
  return [size, { ref, onLayout: measureView }];
}
