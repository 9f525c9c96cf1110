import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { mergeTrackedRuns, type ListedRun } from '@/domain/scenario/trackedRun';
import type { RunHistoryState } from '@/stores/runs/runHistoryStore';
import { useServices } from '../useServices';
import { useUserStores } from '../useUserStores';

type RunHistory = Omit<RunHistoryState, 'runs'> & { runs: ListedRun[] };

/** Returns the history with this device's live runs. It refreshes while the screen is focused. */
export function useRunHistory(): RunHistory {
  const { connectivity, subscribeToForeground } = useServices();
  const stores = useUserStores();
  const history = useStore(stores.runHistory);
  const trackedRuns = useStore(stores.runs, ({ runs }) => runs);
  const runs = useMemo(
    () => mergeTrackedRuns(history.runs, trackedRuns),
    [history.runs, trackedRuns],
  );
  const { refresh } = history;

  useFocusEffect(
    useCallback(() => {
      void refresh();
      const unsubscribers = [subscribeToForeground(refresh), connectivity.subscribe(refresh)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [connectivity, refresh, subscribeToForeground]),
  );

  return { ...history, runs };
}
