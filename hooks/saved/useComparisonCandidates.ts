import { useCallback, useMemo } from 'react';
import type { RunSummary } from '@/domain/scenario/run';
import type { ResultSummary } from '@/domain/result/savedResult';
import { useAsyncValue } from '../useAsyncValue';
import { useServices } from '../useServices';
import { useSavedResults } from './useSavedResults';

function summariseSucceededRun(run: RunSummary): ResultSummary[] {
  const { id, title, portfolioName, presetKey, overallPct, createdAt } = run;
  if (title === null || overallPct === null) return [];
  return [{ runId: id, name: title, portfolioName, presetKey, overallPct, analysedAt: createdAt }];
}

/**
 * Returns the results to offer beside `runId`: the saved ones, then the latest unsaved ones. The
 * latter are fetched while `isEnabled`, and left out when the server cannot be reached.
 */
export function useComparisonCandidates(
  runId: string,
  isEnabled: boolean,
): { candidates: ResultSummary[]; isLoading: boolean } {
  const { api } = useServices();
  const savedResults = useSavedResults();
  const latestRuns = useAsyncValue(
    useCallback(
      async () => (isEnabled ? (await api.call('listRuns', { cursor: null })).runs : []),
      [api, isEnabled],
    ),
  );

  const candidates = useMemo(() => {
    const savedRunIds = new Set(savedResults.map((savedResult) => savedResult.runId));
    const unsavedResults = (latestRuns.status === 'ready' ? latestRuns.value : [])
      .filter(({ id }) => !savedRunIds.has(id))
      .flatMap(summariseSucceededRun);
    return [...savedResults, ...unsavedResults].filter((summary) => summary.runId !== runId);
  }, [latestRuns, runId, savedResults]);

  return { candidates, isLoading: latestRuns.status === 'loading' };
}
