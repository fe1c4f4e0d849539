import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

interface LeaveConfirmation {
  isAsking: boolean;
  confirmLeaving: () => void;
  cancelLeaving: () => void;
  /** Lets the next removal through without asking. */
  allowLeaving: () => void;
}

/** Holds back any removal of this screen, including the system's back action, until it is confirmed. */
export function useLeaveConfirmation(isEnabled: boolean): LeaveConfirmation {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  const isAllowed = useRef(false);
  usePreventRemove(isEnabled, ({ data }) =>
    isAllowed.current
      ? navigation.dispatch(data.action)
      : setPendingAction(data.action),
  );
  return {
    isAsking: pendingAction !== undefined,
    confirmLeaving() {
      setPendingAction(undefined);
      if (pendingAction && navigation.isFocused()) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelLeaving: () => setPendingAction(undefined),
    allowLeaving() {
      isAllowed.current = true;
    },
  };
}
