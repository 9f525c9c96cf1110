import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo } from 'react';
import type { ScenarioResult } from '@/domain/result/result';
import { createResultView, type ResultView } from '@/domain/result/resultView';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import { useIsOnline } from './useIsOnline';
import { useUserStores } from './useUserStores';

type RouteResult =
  | { isReady: true; result: ScenarioResult; view: ResultView }
  | {
      isReady: false;
      /** Spread onto `ResultFallback`. */
      fallbackProps: {
        state: Exclude<AsyncValue<ScenarioResult>, { status: 'ready' }>;
        isOnline: boolean;
        onLeave(): void;
      };
    };

/** Loads the result of the route's `runId` from memory, the device cache or the server. */
export function useRouteResult(): RouteResult {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const { results } = useUserStores();
  const isOnline = useIsOnline();
  const state = useAsyncValue(
    useCallback(() => results.getState().loadResult(runId), [results, runId]),
  );
  const result = state.status === 'ready' ? state.value : results.getState().getLoadedResult(runId);
  const view = useMemo(() => result && createResultView(result), [result]);

  if (result && view) return { isReady: true, result, view };
  return {
    isReady: false,
    fallbackProps: {
      state: state.status === 'failed' ? state : { status: 'loading' },
      isOnline,
      onLeave: () => router.dismissTo('/scenarios'),
    },
  };
}
