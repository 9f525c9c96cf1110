import { z } from 'zod';
import { accountSchema } from '../account/account';
import { receiptSchema } from '../account/billing';

export const billingContracts = {
  /** Sets the caller's plan from a store receipt. Repeating the call changes nothing. */
  verifyPurchase: {
    input: z.object({ receipt: receiptSchema }),
    output: z.object({ account: accountSchema }),
  },
};
