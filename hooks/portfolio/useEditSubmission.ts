import { useState } from 'react';
import type { PortfolioEdit } from '@/domain/portfolio/portfolioEdit';
import { playSuccessHaptic } from '@/lib/haptics';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';
import { useErrorReporter } from '../useErrorReporter';
import { useUserStores } from '../useUserStores';

interface EditSubmission {
  /** Saves `edit`, then calls `navigate`. After a failure the form stays, with `error` set. */
  submitEdit: (edit: PortfolioEdit, navigate: () => void) => void;
  isSaving: boolean;
  error: Error | null;
  discardDialogProps: DiscardGuard['dialogProps'];
  leaveScreen: DiscardGuard['leaveScreen'];
}

/** Submits a form's edit once, and asks before the user leaves while `hasChanges` is true. */
export function useEditSubmission(hasChanges: boolean): EditSubmission {
  const { sync } = useUserStores();
  const guard = useDiscardGuard(hasChanges);
  // A save takes milliseconds, so the second tap of a double tap can arrive after it.
  const [isSaved, setIsSaved] = useState(false);
  const save = useAsyncAction(async (edit: PortfolioEdit, navigate: () => void) => {
    await sync.getState().submitEdit(edit);
    setIsSaved(true);
    playSuccessHaptic();
    guard.leaveScreen(navigate);
  }, useErrorReporter());

  return {
    submitEdit: (edit, navigate) => void save.run(edit, navigate),
    isSaving: save.isPending || isSaved,
    error: save.error,
    discardDialogProps: guard.dialogProps,
    leaveScreen: guard.leaveScreen,
  };
}
