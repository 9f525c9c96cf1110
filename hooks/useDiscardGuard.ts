import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useState } from 'react';

const DIALOG_CONTENT = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export type DiscardGuard = {
  /** Spread onto a `ConfirmDialog` in the guarded screen. */
  dialogProps: typeof DIALOG_CONTENT & {
    isVisible: boolean;
    onClose: () => void;
    onConfirm: () => void;
  };
  /** Disables the guard, then calls `navigate`. Use it after a save. */
  leaveScreen: (navigate: () => void) => void;
};

/** Intercepts header back, Android back and the iOS swipe while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasChanges && exit === null, ({ data }) => setBlockedAction(data.action));

  // Navigation must follow the render that disables the guard.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  const leaveScreen = useCallback((navigate: () => void): void => setExit({ navigate }), []);

  return {
    leaveScreen,
    dialogProps: {
      ...DIALOG_CONTENT,
      isVisible: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: () => {
        if (blockedAction) navigation.dispatch(blockedAction);
      },
    },
  };
}
