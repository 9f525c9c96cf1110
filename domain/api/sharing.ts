import { z } from 'zod';
import { sharedResultSchema } from '../result/sharedResult';
import { shareLinkSchema, shareTokenSchema } from '../result/shareLink';

export const sharingContracts = {
  /** Returns the run's active link when it already has one. */
  createShare: {
    input: z.object({ runId: z.uuid() }),
    output: z.object({ link: shareLinkSchema }),
  },
  /** Repeating the call succeeds. */
  revokeShare: { input: z.object({ token: shareTokenSchema }), output: z.object({}) },
  /** Returns one page of active links, newest first. `after` is the previous page's last link. */
  listShares: {
    input: z.object({ after: shareLinkSchema.pick({ createdAt: true, token: true }).nullable() }),
    output: z.object({ links: z.array(shareLinkSchema), hasMore: z.boolean() }),
  },
  /** Needs no sign-in. Rejects with `share_revoked`, or `not_found` for any other token. */
  getShared: {
    input: z.object({ token: z.string() }),
    output: z.object({ sharedResult: sharedResultSchema }),
  },
};
