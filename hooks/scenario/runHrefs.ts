import type { Href } from 'expo-router';
import type { ListedRun } from '@/domain/scenario/trackedRun';

/** Opens the composer with the scenario and portfolio of `run`. */
export function getComposerHref({ portfolioId, prompt }: ListedRun): Href {
  return { pathname: '/scenario/new', params: { portfolioId, prompt } };
}

/** Opens the result of a succeeded run, and the progress or failure of a tracked one. */
export function getRunHref({ id, status }: ListedRun): Href {
  return status === 'succeeded' ? `/result/${id}` : `/scenario/running?runId=${id}`;
}
