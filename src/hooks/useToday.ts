import { toLocalDate } from '../progress/dates';
import { useIsAppInForeground } from './useIsScreenActive';

/** The local date, read again whenever the app returns to the foreground. */
export function useToday(): string {
  useIsAppInForeground();
  return toLocalDate(new Date());
}
