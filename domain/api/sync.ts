import { z } from 'zod';
import { accountSchema } from '../account/account';
import { portfolioSchema } from '../portfolio/portfolio';
import { cursorSchema } from '../sync/cursor';
import { MAX_BATCH_SIZE, mutationSchema, rejectionSchema } from '../sync/mutation';
import { timestampSchema } from '../time';

export const syncContracts = {
  /** Merges `mutations`, then returns the changes since `cursor`. Success acknowledges them all. */
  sync: {
    input: z.object({
      /** The owner of the queue. It must be the user of the ID token. */
      userId: z.string(),
      cursor: cursorSchema.nullable(),
      mutations: z.array(mutationSchema).max(MAX_BATCH_SIZE),
    }),
    output: z.object({
      account: accountSchema,
      serverTime: timestampSchema,
      /** Whether `portfolios` is every active portfolio, or only the changes and tombstones. */
      isFullPull: z.boolean(),
      portfolios: z.array(portfolioSchema),
      rejections: z.array(rejectionSchema),
    }),
  },
};
