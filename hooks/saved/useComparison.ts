import { useCallback } from 'react';
import { createComparison, parseComparedRunIds, type Comparison } from '@/domain/result/comparison';
import { AppError } from '@/domain/errors';
import { useAsyncValue, type AsyncValue } from '../useAsyncValue';
import { useUserStores } from '../useUserStores';

/** `runIdsParameter` is the route's comma-separated list. */
export function useComparison(runIdsParameter: string): AsyncValue<Comparison> {
  const { results } = useUserStores();

  const loadComparison = useCallback(async (): Promise<Comparison> => {
    const runIds = parseComparedRunIds(runIdsParameter);
    if (!runIds) throw new AppError('invalid_input', 'runIds must have 2 to 4 distinct ids');

    const loadedResults = await Promise.all(runIds.map(results.getState().loadResult));
    const { savedResults } = results.getState();
    return createComparison(
      loadedResults.map((result) => {
        const savedResult = savedResults.find(({ runId }) => runId === result.runId);
        return { result, name: savedResult?.name ?? result.assumptions.title };
      }),
    );
  }, [results, runIdsParameter]);

  return useAsyncValue(loadComparison);
}
