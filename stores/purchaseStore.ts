import { createStore, type StoreApi } from 'zustand';
import type { Receipt } from '@/domain/account/billing';
import { getErrorCode, type ErrorCode } from '@/domain/errors';
import { subscribeToRefreshTriggers } from './refreshTriggers';
import type { SyncStore } from './sync/syncState';
import type { UserScope } from './userScope';

interface PurchaseState {
  /** A receipt that the server has neither accepted nor refused, because the call failed. */
  unverifiedReceipt: Receipt | null;
  /** Has the server set the plan from `receipt`. Rejects with an `AppError`. */
  submitReceipt(receipt: Receipt): Promise<void>;
  /** Submits the store account's subscription, and returns false when it has none. */
  restorePurchase(): Promise<boolean>;
}

export type PurchaseStore = StoreApi<PurchaseState>;

const REFUSAL_CODES: readonly ErrorCode[] = ['receipt_invalid', 'receipt_other_account'];

/**
 * Resends the store's current entitlement at launch, on foreground and on reconnect, so that
 * neither an interrupted verification nor a purchase that completes later is lost.
 */
export function createPurchaseStore(scope: UserScope, sync: SyncStore): PurchaseStore {
  const { api, reportError } = scope;
  const { billing } = scope.services;
  const store = createStore<PurchaseState>(() => ({
    unverifiedReceipt: null,
    submitReceipt,
    restorePurchase,
  }));
  let acceptedToken: string | null = null;

  async function submitReceipt(receipt: Receipt): Promise<void> {
    try {
      const { account } = await api.call('verifyPurchase', { receipt });
      sync.getState().applyAccount(account);
      acceptedToken = receipt.token;
      store.setState({ unverifiedReceipt: null });
    } catch (error) {
      const isRefused = REFUSAL_CODES.includes(getErrorCode(error));
      store.setState({ unverifiedReceipt: isRefused ? null : receipt });
      throw error;
    }
  }

  async function restorePurchase(): Promise<boolean> {
    const receipt = await billing.restore();
    if (receipt) await submitReceipt(receipt);
    return receipt !== null;
  }

  async function resendEntitlement(): Promise<void> {
    try {
      const receipt = await billing.currentEntitlement();
      if (receipt && receipt.token !== acceptedToken) await submitReceipt(receipt);
    } catch (error) {
      reportError(error);
    }
  }

  void resendEntitlement();
  subscribeToRefreshTriggers(scope, resendEntitlement);
  return store;
}
