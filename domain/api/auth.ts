import { z } from 'zod';
import { codeSchema, emailSchema } from '../signIn';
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
  deleteAccount: { input: z.object({}), output: z.object({}), timeoutMs: 60_000 },
};
