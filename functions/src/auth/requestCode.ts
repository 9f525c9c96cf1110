import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { definePublicCallable } from '../callable';
import { createSignInCode } from './signInCodes';
import { countCodeRequest } from './signInLimits';

/** The fields of a mail error that are safe to log. Its message can quote the address. */
const mailErrorSchema = z.object({ code: z.string(), responseCode: z.number() }).partial();

/** Reads no user record, so neither the response nor its timing reveals whether one exists. */
export const requestCode = definePublicCallable('requestCode', async ({ email }, context) => {
  await countCodeRequest(email, context.caller.clientAddress, context);
  const code = await createSignInCode(email, context);
  await context.mailer.sendSignInCode(email, code).catch((error: unknown) => {
    logger.error('The sign-in email was not sent', mailErrorSchema.safeParse(error).data);
    throw new AppError('mail_unavailable', 'The mail server did not accept the sign-in email');
  });
  return {};
});
