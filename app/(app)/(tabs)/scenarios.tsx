import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { RunList } from '@/components/scenario/RunList';
import { RunListFallback } from '@/components/scenario/RunListFallback';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import type { ListedRun } from '@/domain/scenario/trackedRun';
import { getComposerHref, getRunHref } from '@/hooks/scenario/runHrefs';
import { useRunHistory } from '@/hooks/scenario/useRunHistory';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUserStores } from '@/hooks/useUserStores';

function startScenario(): void {
  router.navigate('/scenario/new');
}

function runAgain(run: ListedRun): void {
  router.navigate(getComposerHref(run));
}

export default function ScenariosScreen(): ReactElement {
  const history = useRunHistory();
  const { trackRun } = useUserStores().runs.getState();
  const isOnline = useIsOnline();
  const refresh = useAsyncAction(history.refresh);

  const openRun = useCallback(
    (run: ListedRun): void => {
      if (run.status === 'cancelled') return runAgain(run);
      if (run.status !== 'succeeded') trackRun(run);
      router.navigate(getRunHref(run));
    },
    [trackRun],
  );

  function renderNotice(): ReactElement | null {
    if (history.runs.length === 0) return null;
    if (!isOnline) {
      return (
        <Banner tone="info" icon="wifi-off" message="Offline. Showing your recent scenarios." />
      );
    }
    if (history.refreshErrorCode === null) return null;
    return (
      <Banner
        tone="warning"
        icon="cloud-off"
        message="We couldn’t check for newer scenarios."
        action={{ label: 'Refresh', onPress: refresh.run }}
      />
    );
  }

  const newButton = (
    <Button
      size="compact"
      icon="plus"
      label="New"
      accessibilityLabel="New scenario"
      onPress={startScenario}
    />
  );

  return (
    <Screen
      kind="tab"
      isScrollable={false}
      header={<TabHeader title="Scenarios" action={newButton} />}
    >
      <RunList
        runs={history.runs}
        notice={renderNotice()}
        emptyState={
          <RunListFallback
            isLoaded={history.isLoaded}
            errorCode={history.refreshErrorCode}
            isOnline={isOnline}
            isRetrying={refresh.isPending}
            onRetry={refresh.run}
            onStartScenario={startScenario}
          />
        }
        nextPageStatus={history.nextPageStatus}
        isRefreshing={refresh.isPending}
        onRefresh={refresh.run}
        onLoadNextPage={history.loadNextPage}
        onOpen={openRun}
        onRunAgain={runAgain}
      />
    </Screen>
  );
}
