import { router } from 'expo-router';
import { useEffect } from 'react';
import { getRunTitle, NO_CHARGE_NOTE } from '@/domain/scenario/runText';
import type { TrackedRun } from '@/domain/scenario/trackedRun';
import { showToast } from '@/lib/toast';
import type { RunState, RunStore } from '@/stores/runs/runStore';
import { getRunHref } from './runHrefs';

export function showOutcomeToast(run: TrackedRun): void {
  const action = { label: 'Open', onPress: () => router.navigate(getRunHref(run)) };
  if (run.status === 'succeeded') {
    showToast({ tone: 'success', message: `“${getRunTitle(run)}” is ready`, action });
  } else if (run.status === 'failed') {
    showToast({ tone: 'error', message: `Your scenario didn’t finish. ${NO_CHARGE_NOTE}`, action });
  } else {
    showToast({ tone: 'info', message: `Cancelled. ${NO_CHARGE_NOTE}` });
  }
}

function announceFinishedRun({ runs, visibleRunId, acknowledgeRun }: RunState): void {
  const finishedRun = runs.find(
    ({ id, status, isAcknowledged }) =>
      status !== 'running' && !isAcknowledged && id !== visibleRunId,
  );
  if (!finishedRun) return;
  showOutcomeToast(finishedRun);
  acknowledgeRun(finishedRun.id);
}

/** Announces each run that ends while the Running screen is not showing it. */
export function useRunNotifications(runStore: RunStore | undefined): void {
  useEffect(() => {
    if (!runStore) return;
    const unsubscribe = runStore.subscribe(announceFinishedRun);
    announceFinishedRun(runStore.getState());
    return unsubscribe;
  }, [runStore]);
}
