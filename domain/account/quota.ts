import { getEffectivePlan, PLAN_LIMITS, type Account } from './account';

export interface Quota {
  limit: number;
  usedCount: number;
  remainingCount: number;
  resetAt: string;
}

/** Returns the start of the UTC calendar month after `now`. */
export function getNextQuotaResetAt(now: Date): string {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)).toISOString();
}

/** Returns the analysis quota at `now`, which must be server time. */
export function getQuota(account: Account, now: Date): Quota {
  const limit = PLAN_LIMITS[getEffectivePlan(account, now)].monthlyAnalysisCount;
  const hasReset = account.quotaResetAt <= now.toISOString();
  const usedCount = hasReset ? 0 : account.analysesUsed;
  return {
    limit,
    usedCount,
    remainingCount: Math.max(0, limit - usedCount),
    resetAt: hasReset ? getNextQuotaResetAt(now) : account.quotaResetAt,
  };
}
