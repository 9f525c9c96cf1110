import { router, useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { isDisconnected, type TrackedRun } from '@/domain/scenario/trackedRun';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { useGoBack } from '../useGoBack';
import { useOnlineAction } from '../useOnlineAction';
import { useUserStores } from '../useUserStores';
import { getComposerHref, getRunHref } from './runHrefs';
import { showOutcomeToast } from './useRunNotifications';

interface VisibleRun {
  isHydrated: boolean;
  run: TrackedRun | undefined;
  cancel(): void;
  retry(): void;
  editScenario(): void;
}

function showResult(run: TrackedRun, hasComposerBeneath: boolean): void {
  if (run.isCancelRequested) {
    showToast({
      tone: 'info',
      message: 'It finished before it could be cancelled, so it used one analysis.',
    });
  }
  playSuccessHaptic();
  // The result replaces the composer too, so that Back returns to where the user began.
  if (hasComposerBeneath) router.dismiss();
  router.replace(getRunHref(run));
}

/** Follows the run in the route's `runId`, and leaves the screen when it succeeds or is cancelled. */
export function useVisibleRun(): VisibleRun {
  const { runId, origin } = useLocalSearchParams<{ runId: string; origin?: 'composer' }>();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const runStore = useUserStores().runs;
  const { cancelRun, retryRun, acknowledgeRun, setVisibleRun } = runStore.getState();
  const isHydrated = useStore(runStore, (state) => state.isHydrated);
  const run = useStore(runStore, ({ runs }) => runs.find(({ id }) => id === runId));
  const previousRouteName = navigation.getState()?.routes.at(-2)?.name;
  const hasComposerBeneath = origin === 'composer' && previousRouteName === 'scenario/new';
  const isProgressing = run?.status === 'running' && !run.isCancelRequested && !isDisconnected(run);

  useFocusEffect(
    useCallback(() => {
      setVisibleRun(runId);
      return () => {
        if (runStore.getState().visibleRunId === runId) setVisibleRun(null);
      };
    }, [runId, runStore, setVisibleRun]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!run || run.status === 'running' || run.isAcknowledged) return;
      acknowledgeRun(run.id);
      if (run.status === 'succeeded') showResult(run, hasComposerBeneath);
      if (run.status === 'failed') playErrorHaptic();
      if (run.status === 'cancelled') {
        showOutcomeToast(run);
        goBack();
      }
    }, [acknowledgeRun, goBack, hasComposerBeneath, run]),
  );

  useEffect(() => {
    if (!isProgressing) return;
    return navigation.addListener('beforeRemove', () =>
      showToast({ tone: 'info', message: 'Still running. We’ll tell you when it’s ready.' }),
    );
  }, [isProgressing, navigation]);

  return {
    isHydrated,
    run,
    cancel: () => cancelRun(runId),
    retry: useOnlineAction(() => router.setParams({ runId: retryRun(runId) })),
    editScenario(): void {
      if (hasComposerBeneath) goBack();
      else if (run) router.replace(getComposerHref(run));
    },
  };
}
