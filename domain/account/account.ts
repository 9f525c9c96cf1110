import { z } from 'zod';
import { timestampSchema } from '../time';

const planSchema = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof planSchema>;

/** The part of the user record that the app receives. Only the server writes it. */
export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** As last verified. Read it through `getEffectivePlan`, which applies `planExpiresAt`. */
  plan: planSchema,
  planExpiresAt: timestampSchema.nullable(),
  /** Succeeded runs before `quotaResetAt`. Read it through `getQuota`. */
  analysesUsed: z.number().int(),
  quotaResetAt: timestampSchema,
  /** Incremented by every server write; devices pull changes by it. */
  revision: z.number().int(),
  /** The `revision` of the last change to a saved result. */
  savedResultsRevision: z.number().int(),
});

export type Account = z.infer<typeof accountSchema>;

export const userRecordSchema = accountSchema.extend({
  schemaVersion: z.literal(1),
  disclaimerAcceptedAt: timestampSchema,
  createdAt: timestampSchema,
  deletionStartedAt: timestampSchema.nullable(),
});

export type UserRecord = z.infer<typeof userRecordSchema>;

export const PLAN_LIMITS = {
  free: { portfolioCount: 1, monthlyAnalysisCount: 3 },
  pro: { portfolioCount: Infinity, monthlyAnalysisCount: 100 },
} as const;

export function getEffectivePlan(
  account: Pick<Account, 'plan' | 'planExpiresAt'>,
  now: Date,
): Plan {
  const isActive = account.planExpiresAt !== null && account.planExpiresAt > now.toISOString();
  return isActive ? account.plan : 'free';
}
