import type { Run } from '@/domain/scenario/run';
import { buildResult, buildSucceededRun } from './builders';

/** Builds a run without a result, by default one that the model has not yet interpreted. */
export function buildUnfinishedRun(overrides: Partial<Run> = {}): Run {
  return {
    ...buildSucceededRun(buildResult()),
    status: 'running',
    title: null,
    projectedCount: 0,
    overallPct: null,
    result: null,
    ...overrides,
  };
}
