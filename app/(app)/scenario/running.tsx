import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RunFailure } from '@/components/scenario/RunFailure';
import { RunProgress } from '@/components/scenario/RunProgress';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { isDisconnected } from '@/domain/scenario/trackedRun';
import { useVisibleRun } from '@/hooks/scenario/useVisibleRun';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';

export default function RunningScreen(): ReactElement {
  const { isHydrated, run, cancel, retry, editScenario } = useVisibleRun();
  const isOnline = useIsOnline();
  const account = useAccount();
  const canUpgrade =
    run?.errorCode === 'quota_exceeded' &&
    account?.plan === 'free' &&
    account.quota.remainingCount === 0;
  const hasProblem = run !== undefined && (run.status === 'failed' || isDisconnected(run));

  return (
    <>
      <Stack.Screen options={{ title: 'Analysis' }} />
      {run && !hasProblem && <RunProgress run={run} onCancel={cancel} />}
      {hasProblem && (
        <RunFailure
          run={run}
          isOnline={isOnline}
          onRetry={retry}
          onEditScenario={editScenario}
          onUpgrade={
            canUpgrade ? () => router.navigate('/paywall?reason=quota_exceeded') : undefined
          }
        />
      )}
      {!run && isHydrated && (
        <Screen kind="pushed">
          <EmptyState
            icon="zap"
            tone="ai"
            title="Nothing is running"
            message="Finished analyses are in Scenarios."
            action={{ label: 'Go to Scenarios', onPress: () => router.dismissTo('/scenarios') }}
          />
        </Screen>
      )}
    </>
  );
}
