import { setImmediate as flushPromises } from 'node:timers/promises';
import { createStore } from 'zustand';
import type { Receipt } from '@/domain/account/billing';
import { AppError } from '@/domain/errors';
import { unavailableBilling } from '@/lib/billing';
import { buildUser } from '@/test/builders';
import { createMemoryStorage } from '@/test/support/memoryStorage';
import { createTestScope } from '@/test/support/testScope';
import { createPurchaseStore } from './purchaseStore';
import type { SyncStore } from './sync/syncState';

const RECEIPT: Receipt = { store: 'play_store', token: 'token' };
const account = buildUser({ plan: 'pro' });

async function launchStore(entitlement: Receipt | null) {
  const call = jest.fn().mockResolvedValue({ account });
  const currentEntitlement = jest.fn().mockResolvedValue(entitlement);
  const applyAccount = jest.fn();
  const device = createTestScope({
    userId: account.id,
    api: { call },
    storage: createMemoryStorage(),
  });
  device.scope.services.billing = { ...unavailableBilling, currentEntitlement };
  const sync = createStore(() => ({ applyAccount })) as unknown as SyncStore;
  const store = createPurchaseStore(device.scope, sync);
  await flushPromises();
  return { ...device, store, call, currentEntitlement, applyAccount };
}

it('applies a pending purchase that completed while the app was in the background', async () => {
  const { currentEntitlement, enterForeground, applyAccount } = await launchStore(null);
  currentEntitlement.mockResolvedValue(RECEIPT);
  enterForeground();
  await flushPromises();
  expect(applyAccount).toHaveBeenCalledWith(account);
});

it('does not resend an accepted receipt on foreground', async () => {
  const { enterForeground, call } = await launchStore(RECEIPT);
  enterForeground();
  await flushPromises();
  expect(call).toHaveBeenCalledTimes(1);
});

it('sends no receipt after the session has ended', async () => {
  const { store, endSession, call } = await launchStore(null);
  endSession();
  await expect(store.getState().submitReceipt(RECEIPT)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(call).not.toHaveBeenCalled();
});

it.each([
  ['network', RECEIPT],
  ['store_unavailable', RECEIPT],
  ['receipt_invalid', null],
  ['receipt_other_account', null],
] as const)('sets unverifiedReceipt after error %s to %j', async (code, expected) => {
  const { store, call } = await launchStore(null);
  call.mockRejectedValue(new AppError(code, 'Simulated failure'));
  await expect(store.getState().submitReceipt(RECEIPT)).rejects.toMatchObject({ code });
  expect(store.getState().unverifiedReceipt).toEqual(expected);
});
