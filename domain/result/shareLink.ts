import { z } from 'zod';
import { resultSummarySchema } from './savedResult';
import { timestampSchema } from '../time';

export const SHARE_TOKEN_LENGTH = 22;

export const shareTokenSchema = z
  .string()
  .regex(new RegExp(`^[A-Za-z0-9]{${SHARE_TOKEN_LENGTH}}$`));

/** An active link, as its owner sees it. */
export const shareLinkSchema = resultSummarySchema.extend({
  token: shareTokenSchema,
  createdAt: timestampSchema,
});

export type ShareLink = z.infer<typeof shareLinkSchema>;

export function getShareUrl(publicBaseUrl: string, token: string): string {
  return `${publicBaseUrl}/s/${token}`;
}
