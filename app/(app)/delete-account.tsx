import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyPoint } from '@/components/account/KeyPoint';
import { RequestStatus } from '@/components/account/RequestStatus';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Screen } from '@/components/ui/Screen';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { getErrorCode } from '@/domain/errors';
import { useIsSlow } from '@/hooks/account/useIsSlow';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorReporter } from '@/hooks/useErrorReporter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useServices } from '@/hooks/useServices';
import { useSubscriptionActions } from '@/hooks/useSubscriptionActions';
import { useUserStores } from '@/hooks/useUserStores';
import { showToast } from '@/lib/toast';

export default function DeleteAccountScreen(): ReactElement {
  const { api } = useServices();
  const { userId, signOutAndClear } = useUserStores();
  const email = useAccount()?.account.email;
  const { openSubscriptionSettings } = useSubscriptionActions();
  const isOnline = useIsOnline();
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);
  const showConfirmation = useOnlineAction(() => setIsConfirmVisible(true));

  const deletion = useAsyncAction(async () => {
    await api.call('deleteAccount', { userId });
    await signOutAndClear();
    showToast({ tone: 'success', message: 'Your account has been deleted.' });
  }, useErrorReporter());
  const isSlow = useIsSlow(deletion.isPending);

  return (
    <Screen
      kind="pushed"
      footer={
        <>
          <RequestStatus
            isSlow={isSlow}
            error={deletion.error && ERROR_MESSAGES[getErrorCode(deletion.error)]}
          />
          <Button
            variant="danger"
            label="Delete my account"
            isLoading={deletion.isPending}
            isUnavailable={!isOnline}
            onPress={showConfirmation}
          />
        </>
      }
    >
      <Stack.Screen options={{ title: 'Delete account' }} />
      <View>
        <AppText variant="bodyLarge" tone="secondary">
          This deletes your account permanently.
        </AppText>
        {!!email && <AppText variant="rowTitle">{email}</AppText>}
      </View>
      <Banner
        tone="warning"
        title="Store billing continues"
        message="Deleting your account doesn’t cancel a subscription. Your app store keeps billing you until you cancel it there."
        action={{ label: 'Manage subscription', onPress: openSubscriptionSettings }}
      />
      <KeyPoint
        icon="trash-2"
        tone="loss"
        title="Your data is erased"
        message="Portfolios, scenarios and saved results are removed from Squall and this phone."
      />
      <KeyPoint
        icon="link"
        tone="loss"
        title="Shared links stop working"
        message="Anyone who opens one sees that the result is no longer shared."
      />
      <ConfirmDialog
        isVisible={isConfirmVisible}
        title="Delete your account?"
        message="This can’t be undone."
        confirmLabel="Delete permanently"
        cancelLabel="Keep my account"
        isDestructive
        onConfirm={deletion.run}
        onClose={() => setIsConfirmVisible(false)}
      />
    </Screen>
  );
}
