import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { CompareButton } from '@/components/saved/CompareButton';
import { ResultSummaryList } from '@/components/saved/ResultSummaryList';
import { SavedHeader } from '@/components/saved/SavedHeader';
import { SavedListNotice } from '@/components/saved/SavedListNotice';
import { SavedListPlaceholder } from '@/components/saved/SavedListPlaceholder';
import { SavedResultMenu } from '@/components/saved/SavedResultMenu';
import { useRunSelection } from '@/components/saved/useRunSelection';
import { ListRefreshControl } from '@/components/ui/ListRefreshControl';
import { Screen } from '@/components/ui/Screen';
import { screenStyles } from '@/components/ui/screenStyles';
import { MAX_COMPARED_COUNT } from '@/domain/result/comparison';
import { useAndroidBack } from '@/hooks/account/useAndroidBack';
import { useSavedResults, useSavedResultsStatus } from '@/hooks/saved/useSavedResults';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useUserStores } from '@/hooks/useUserStores';
import { showToast } from '@/lib/toast';

function openResult(runId: string): void {
  router.navigate(`/result/${runId}`);
}

export default function SavedScreen(): ReactElement {
  const { results, sync } = useUserStores();
  const savedResults = useSavedResults();
  const status = useSavedResultsStatus();
  const isOnline = useIsOnline();
  const showErrorToast = useErrorToast();
  const runOnline = useOnlineAction((action: () => void) => action());
  const selection = useRunSelection(savedResults, MAX_COMPARED_COUNT);
  const [isSelecting, setIsSelecting] = useState(false);
  const [menuRunId, setMenuRunId] = useState<string | null>(null);

  const refresh = useAsyncAction(async (): Promise<void> => {
    await sync.getState().synchronise();
    await results.getState().synchronise();
  }, showErrorToast);

  const { toggle } = selection;
  const startSelectingWith = useCallback(
    (runId: string): void => {
      setIsSelecting(true);
      toggle(runId);
    },
    [toggle],
  );

  function stopSelecting(): void {
    setIsSelecting(false);
    selection.clear();
  }
  useAndroidBack(isSelecting ? stopSelecting : null);

  function deleteSavedResult(runId: string): void {
    results
      .getState()
      .deleteSavedResult(runId)
      .then(() => showToast({ tone: 'success', message: 'Deleted from Saved' }), showErrorToast);
  }

  return (
    <Screen
      kind="tab"
      isScrollable={false}
      header={
        <SavedHeader
          resultCount={savedResults.length}
          isSelecting={isSelecting}
          onStartSelecting={() => setIsSelecting(true)}
          onStopSelecting={stopSelecting}
          onOpenLinks={() => router.navigate('/links')}
        />
      }
      footer={
        isSelecting && (
          <CompareButton
            resultCount={selection.runIds.length}
            onPress={() => router.navigate(`/compare?runIds=${selection.runIds.join()}`)}
          />
        )
      }
    >
      <ResultSummaryList
        summaries={savedResults}
        {...(isSelecting
          ? { selection, onPress: toggle }
          : { onPress: openResult, onLongPress: startSelectingWith, onOpenMenu: setMenuRunId })}
        contentContainerStyle={screenStyles.content}
        refreshControl={
          <ListRefreshControl refreshing={refresh.isPending} onRefresh={refresh.run} />
        }
        ListHeaderComponent={
          savedResults.length > 0 ? (
            <SavedListNotice
              isOnline={isOnline}
              errorCode={status.errorCode}
              onRetry={refresh.run}
            />
          ) : null
        }
        ListEmptyComponent={
          <SavedListPlaceholder
            {...status}
            isOnline={isOnline}
            isRetrying={refresh.isPending}
            onRetry={refresh.run}
            onOpenScenarios={() => router.navigate('/scenarios')}
          />
        }
      />
      <SavedResultMenu
        savedResult={savedResults.find(({ runId }) => runId === menuRunId)}
        runOnline={runOnline}
        onRename={results.getState().renameSavedResult}
        onDelete={deleteSavedResult}
        onClose={() => setMenuRunId(null)}
      />
    </Screen>
  );
}
