import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getEffectivePlan, type Account, type Plan } from '@/domain/account/account';
import { getQuota, type Quota } from '@/domain/account/quota';
import { useUserStores } from './useUserStores';

export interface AccountSummary {
  account: Account;
  plan: Plan;
  quota: Quota;
}

/** Returns the account with its plan and quota at server time, or null before the first sync. */
export function useAccount(): AccountSummary | null {
  const { sync } = useUserStores();
  const account = useStore(sync, (state) => state.account);
  return useMemo(() => {
    if (!account) return null;
    const now = sync.getState().getServerTime();
    return { account, plan: getEffectivePlan(account, now), quota: getQuota(account, now) };
  }, [account, sync]);
}
