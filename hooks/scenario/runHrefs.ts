import type { Href } from 'expo-router';
import type { ListedRun } from '@/domain/scenario/trackedRun';

/** Opens the composer with a run's scenario and portfolio. */
export function getComposerHref({
  portfolioId,
  prompt,
}: Pick<ListedRun, 'portfolioId' | 'prompt'>): Href {
  return { pathname: '/scenario/new', params: { portfolioId, prompt } };
}

/** Opens the result of a succeeded run, and the progress or failure of a tracked one. */
export function getRunHref({ id, status }: ListedRun): Href {
  return status === 'succeeded' ? `/result/${id}` : `/scenario/running?runId=${id}`;
}
