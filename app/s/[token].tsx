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
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

export default function SharedResultScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { api } = useServices();
  const { disclaimerAcceptedAt, userId } = useSession();
  const isOnline = useIsOnline();
  const shared = useAsyncValue(useCallback(() => api.call('getShared', { token }), [api, token]));
  const view = shared.status === 'ready' ? shared.value.sharedResult : null;

  /** The router ignores navigation to a guarded route, so this picks the one that is open. */
  function enterApp(): void {
    if (disclaimerAcceptedAt === null) router.dismissTo('/disclaimer');
    else router.dismissTo(userId === null ? '/sign-in' : '/');
  }

  return (
    <Screen
      kind="pushed"
      isScrollable={view === null}
      header={view && <DisclaimerBanner />}
      footer={<Button label="Get the app" onPress={enterApp} />}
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
