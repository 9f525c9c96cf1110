import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import type { Receipt } from '@/domain/account/billing';
import { getErrorCode } from '@/domain/errors';
import {
  describePurchaseFailure,
  PAYWALL_NOTICES,
  RESTORED_MESSAGE,
  SUBSCRIBED_MESSAGE,
  type PaywallNotice,
} from '@/domain/account/paywallText';
import { showToast } from '@/lib/toast';
import { useAsyncAction } from '../useAsyncAction';
import { useErrorReporter } from '../useErrorReporter';
import { useIsOnline } from '../useIsOnline';
import { useOnlineAction } from '../useOnlineAction';
import { useServices } from '../useServices';
import { useUserStores } from '../useUserStores';

type CheckoutRequest =
  { kind: 'purchase'; planId: string } | { kind: 'verify'; receipt: Receipt } | { kind: 'restore' };

interface Checkout {
  /** The kind of the request in progress. */
  activity: CheckoutRequest['kind'] | null;
  notice: PaywallNotice | null;
  unverifiedReceipt: Receipt | null;
  /** Does nothing while another request is in progress. */
  submitRequest(request: CheckoutRequest): void;
}

/** Runs the paywall's store requests, and calls `onSubscribed` once the server has granted Pro. */
export function useCheckout(onSubscribed: () => void): Checkout {
  const { billing } = useServices();
  const { userId, purchases } = useUserStores();
  const { unverifiedReceipt, submitReceipt, restorePurchase } = useStore(purchases);
  const isOnline = useIsOnline();
  const reportError = useErrorReporter();
  const [lastRequestKind, setLastRequestKind] = useState<Checkout['activity']>(null);
  const [outcomeNotice, setOutcomeNotice] = useState<PaywallNotice | null>(null);

  function showNotice(notice: PaywallNotice): void {
    setOutcomeNotice(notice);
    AccessibilityInfo.announceForAccessibility(notice.message);
  }

  function finishCheckout(message: string): void {
    showToast({ tone: 'success', message });
    onSubscribed();
  }

  async function verifyReceipt(receipt: Receipt): Promise<void> {
    await submitReceipt(receipt);
    finishCheckout(SUBSCRIBED_MESSAGE);
  }

  async function purchasePlan(planId: string): Promise<void> {
    const outcome = await billing.purchase(planId, userId);
    if (outcome.status === 'purchased') await verifyReceipt(outcome.receipt);
    else showNotice(PAYWALL_NOTICES[outcome.status]);
  }

  async function restoreSubscription(): Promise<void> {
    if (await restorePurchase()) finishCheckout(RESTORED_MESSAGE);
    else showNotice(PAYWALL_NOTICES.nothingToRestore);
  }

  function executeRequest(request: CheckoutRequest): Promise<void> {
    setLastRequestKind(request.kind);
    setOutcomeNotice(null);
    switch (request.kind) {
      case 'purchase':
        return purchasePlan(request.planId);
      case 'verify':
        return verifyReceipt(request.receipt);
      case 'restore':
        return restoreSubscription();
    }
  }

  const action = useAsyncAction(executeRequest, (error) => {
    reportError(error);
    if (purchases.getState().unverifiedReceipt) {
      // This notice follows the store's state, which a background resend can change.
      AccessibilityInfo.announceForAccessibility(PAYWALL_NOTICES.unverified.message);
    } else {
      showNotice(describePurchaseFailure(getErrorCode(error)));
    }
  });

  function selectNotice(): PaywallNotice | null {
    if (unverifiedReceipt) return PAYWALL_NOTICES.unverified;
    return isOnline ? outcomeNotice : PAYWALL_NOTICES.offline;
  }

  return {
    activity: action.isPending ? lastRequestKind : null,
    notice: selectNotice(),
    unverifiedReceipt,
    submitRequest: useOnlineAction(action.run),
  };
}
