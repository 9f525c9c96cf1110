import { openURL } from 'expo-linking';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { ResultContent } from '@/components/result/ResultContent';
import { ResultSkeleton } from '@/components/result/ResultSkeleton';
import { SharedViewFailure } from '@/components/saved/SharedViewFailure';
import { Button } from '@/components/ui/Button';
import { DisclaimerBanner } from '@/components/ui/DisclaimerBanner';
import { Screen } from '@/components/ui/Screen';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useEntryRoute } from '@/hooks/useEntryRoute';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';

export default function SharedResultScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { api } = useServices();
  const entryRoute = useEntryRoute();
  const isOnline = useIsOnline();
  const shared = useAsyncValue(useCallback(() => api.call('getShared', { token }), [api, token]));
  const view = shared.status === 'ready' ? shared.value.sharedResult : null;

  return (
    <Screen
      kind="pushed"
      isScrollable={view === null}
      header={view && <DisclaimerBanner />}
      footer={
        <Button
          variant={shared.status === 'failed' ? 'secondary' : 'primary'}
          label="Get the app"
          onPress={() => router.dismissTo(entryRoute)}
        />
      }
    >
      <Stack.Screen options={{ title: view?.assumptions.title ?? 'Shared result' }} />
      {shared.status === 'loading' && <ResultSkeleton />}
      {shared.status === 'failed' && (
        <SharedViewFailure
          errorCode={shared.errorCode}
          isOnline={isOnline}
          onRetry={shared.retry}
        />
      )}
      {view && (
        <ResultContent view={view} caption="Shared result" onOpenUrl={(url) => void openURL(url)} />
      )}
    </Screen>
  );
}
