import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { ScenarioResult } from '@/domain/result/result';
import { createResultView, type ResultView } from '@/domain/result/resultView';
import { useIsOnline } from './useIsOnline';
import { useResult, type ResultState } from './useResult';

type RouteResult =
  | { isReady: true; result: ScenarioResult; view: ResultView }
  | {
      isReady: false;
      /** Spread onto `ResultFallback`. */
      fallbackProps: {
        state: Exclude<ResultState, { status: 'ready' }>;
        isOnline: boolean;
        onLeave(): void;
      };
    };

/** Loads the result that the route's `runId` parameter names. */
export function useRouteResult(): RouteResult {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const state = useResult(runId);
  const isOnline = useIsOnline();
  const result = state.status === 'ready' ? state.result : null;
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
