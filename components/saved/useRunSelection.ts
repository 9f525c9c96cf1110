import { useCallback, useState } from 'react';
import type { ResultSummary } from '@/domain/result/savedResult';
import { playSelectionHaptic } from '@/lib/haptics';

export interface RunSelection {
  /** In the order of selection. */
  runIds: string[];
  isFull: boolean;
  toggle(runId: string): void;
  clear(): void;
}

/** Holds a selection among `summaries`. A run that leaves the list leaves the selection too. */
export function useRunSelection(
  summaries: readonly ResultSummary[],
  maxCount: number,
): RunSelection {
  const [toggledRunIds, setToggledRunIds] = useState<string[]>([]);
  const runIds = toggledRunIds
    .filter((runId) => summaries.some((summary) => summary.runId === runId))
    .slice(0, maxCount);

  const toggle = useCallback((runId: string): void => {
    playSelectionHaptic();
    setToggledRunIds((current) =>
      current.includes(runId) ? current.filter((id) => id !== runId) : [...current, runId],
    );
  }, []);
  const clear = useCallback((): void => setToggledRunIds([]), []);

  return { runIds, isFull: runIds.length === maxCount, toggle, clear };
}
