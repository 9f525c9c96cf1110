import { useCallback } from 'react';
import type { ScenarioResult } from '@/domain/result/result';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';
import { useUserStores } from './useUserStores';

export type ResultState =
  | Exclude<AsyncValue<ScenarioResult>, { status: 'ready' }>
  | { status: 'ready'; result: ScenarioResult };

/** Loads a result from memory, the device cache or the server, in that order. */
export function useResult(runId: string): ResultState {
  const { results } = useUserStores();
  const state = useAsyncValue(
    useCallback(() => results.getState().loadResult(runId), [results, runId]),
  );
  if (state.status === 'ready') return { status: 'ready', result: state.value };

  const loadedResult = results.getState().getLoadedResult(runId);
  return loadedResult ? { status: 'ready', result: loadedResult } : state;
}
