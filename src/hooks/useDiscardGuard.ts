import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Call after saving, before leaving the screen. */
  allowLeaving(): void;
}

/** Intercepts every way of leaving a screen while it has unsaved input. `FormScreen` shows the confirmation. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }
    },
    cancelDiscard: () => setBlockedAction(null),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
      setBlockedAction(null);
    },
  };
}
