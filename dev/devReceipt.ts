import { z } from 'zod';
import type { Receipt } from '@/domain/account/billing';
import { timestampSchema } from '@/domain/time';

const devPurchaseSchema = z.object({
  id: z.string(),
  userId: z.uuid(),
  purchasedAt: timestampSchema,
  expiresAt: timestampSchema,
});

type DevPurchase = z.infer<typeof devPurchaseSchema>;

/** The token is unsigned JSON, so only the dev functions' verifier accepts it. */
export function createDevReceipt(purchase: DevPurchase): Receipt {
  return { store: 'app_store', token: JSON.stringify(purchase) };
}

/** Returns null when `token` did not come from `createDevReceipt`. */
export function parseDevToken(token: string): DevPurchase | null {
  try {
    return devPurchaseSchema.parse(JSON.parse(token));
  } catch {
    return null;
  }
}
