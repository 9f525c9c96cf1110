import { useStore } from 'zustand';
import type { ErrorCode } from '@/domain/errors';
import type { SavedResult } from '@/domain/result/savedResult';
import { useUserStores } from '../useUserStores';

/** Returns the saved results that are on the device, most recently saved first. */
export function useSavedResults(): SavedResult[] {
  return useStore(useUserStores().results, (state) => state.savedResults);
}

interface SavedResultsStatus {
  /** Whether the device has every change that the account is known to have. */
  isCurrent: boolean;
  errorCode: ErrorCode | null;
}

export function useSavedResultsStatus(): SavedResultsStatus {
  const { results, sync } = useUserStores();
  const { isHydrated, revision, syncErrorCode } = useStore(results);
  const serverRevision = useStore(sync, (state) => state.account?.savedResultsRevision);
  const accountErrorCode = useStore(sync, (state) => (state.account ? null : state.syncErrorCode));
  return {
    isCurrent: isHydrated && serverRevision !== undefined && revision >= serverRevision,
    errorCode: syncErrorCode ?? accountErrorCode,
  };
}
