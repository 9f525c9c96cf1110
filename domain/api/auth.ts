import { z } from 'zod';
import { codeSchema, emailSchema } from '../account/signIn';
import { timestampSchema } from '../time';

export const authContracts = {
  requestCode: { input: z.object({ email: emailSchema }), output: z.object({}) },
  verifyCode: {
    input: z.object({
      email: emailSchema,
      code: codeSchema,
      disclaimerAcceptedAt: timestampSchema,
    }),
    output: z.object({ customToken: z.string() }),
  },
  /** `userId` must be the user of the ID token, so a late call cannot delete the next user. */
  deleteAccount: {
    input: z.object({ userId: z.string() }),
    output: z.object({}),
    timeoutMs: 60_000,
  },
};
