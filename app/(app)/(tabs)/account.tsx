import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AccountRow } from '@/components/account/AccountRow';
import { PlanSummary } from '@/components/account/PlanSummary';
import { SignOutDialog } from '@/components/account/SignOutDialog';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { GroupedList } from '@/components/ui/GroupedList';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { TabHeader } from '@/components/ui/TabHeader';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorReporter } from '@/hooks/useErrorReporter';
import { usePublicPages } from '@/hooks/usePublicPages';
import { useServices } from '@/hooks/useServices';
import { useSubscriptionActions } from '@/hooks/useSubscriptionActions';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useUserStores } from '@/hooks/useUserStores';

export default function AccountScreen(): ReactElement {
  const { appVersion } = useServices().config;
  const { sync, signOutAndClear } = useUserStores();
  const summary = useAccount();
  const { pendingEdits, syncErrorCode } = useSyncStatus();
  const { restorePurchases, isRestoring, openSubscriptionSettings } = useSubscriptionActions();
  const { openTerms, openPrivacy } = usePublicPages();
  const reportError = useErrorReporter();
  const reload = useAsyncAction(() => sync.getState().synchronise());
  const signOut = useAsyncAction(signOutAndClear, reportError);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  function renderPlan(): ReactElement {
    if (summary) {
      return (
        <PlanSummary
          plan={summary.plan}
          quota={summary.quota}
          now={sync.getState().getServerTime()}
          onUpgrade={() => router.navigate('/paywall?reason=upgrade')}
        />
      );
    }
    if (syncErrorCode === null || reload.isPending) {
      return <SkeletonList label="Loading your plan" rowCount={2} />;
    }
    return (
      <Banner
        tone="error"
        title="Couldn’t load your plan"
        message={ERROR_MESSAGES[syncErrorCode]}
        action={{ label: 'Try again', onPress: reload.run }}
      />
    );
  }

  return (
    <Screen kind="tab" header={<TabHeader title="Account" subtitle={summary?.account.email} />}>
      {renderPlan()}
      <GroupedList>
        <AccountRow
          icon="link"
          title="Shared links"
          destination="screen"
          onPress={() => router.navigate('/links')}
        />
        <AccountRow
          icon="refresh-cw"
          title="Restore purchases"
          isLoading={isRestoring}
          onPress={restorePurchases}
        />
        <AccountRow
          icon="credit-card"
          title="Manage subscription"
          destination="external"
          onPress={openSubscriptionSettings}
        />
      </GroupedList>
      <GroupedList>
        <AccountRow
          icon="file-text"
          title="Terms of use"
          destination="external"
          onPress={openTerms}
        />
        <AccountRow
          icon="shield"
          title="Privacy policy"
          destination="external"
          onPress={openPrivacy}
        />
      </GroupedList>
      <GroupedList>
        <AccountRow
          icon="log-out"
          title="Sign out"
          isLoading={signOut.isPending}
          onPress={() => setIsSignOutVisible(true)}
        />
        <AccountRow
          icon="trash-2"
          title="Delete account"
          destination="screen"
          isDestructive
          onPress={() => router.navigate('/delete-account')}
        />
      </GroupedList>
      <AppText variant="caption" tone="secondary" align="center">
        {`Squall version ${appVersion}`}
      </AppText>
      <SignOutDialog
        isVisible={isSignOutVisible}
        unsentEditCount={pendingEdits.length}
        onConfirm={signOut.run}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}
