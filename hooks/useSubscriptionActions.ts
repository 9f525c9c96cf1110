import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { NOTHING_TO_RESTORE_MESSAGE, RESTORED_MESSAGE } from '@/domain/account/paywallText';
import { showToast } from '@/lib/toast';
import { useAsyncAction } from './useAsyncAction';
import { useErrorToast } from './useErrorToast';
import { useOnlineAction } from './useOnlineAction';
import { useUserStores } from './useUserStores';

const SUBSCRIPTION_SETTINGS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

interface SubscriptionActions {
  /** Reports its outcome in a toast. */
  restorePurchases(): void;
  isRestoring: boolean;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionSettings(): void;
}

export function useSubscriptionActions(): SubscriptionActions {
  const { purchases } = useUserStores();
  const showErrorToast = useErrorToast();
  const restore = useAsyncAction(async () => {
    const isRestored = await purchases.getState().restorePurchase();
    showToast(
      isRestored
        ? { tone: 'success', message: RESTORED_MESSAGE }
        : { tone: 'info', message: NOTHING_TO_RESTORE_MESSAGE },
    );
  }, showErrorToast);

  return {
    restorePurchases: useOnlineAction(restore.run),
    isRestoring: restore.isPending,
    openSubscriptionSettings: () => void openURL(SUBSCRIPTION_SETTINGS_URL).catch(showErrorToast),
  };
}
