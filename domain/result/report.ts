import { z } from 'zod';

export const MAX_REPORT_COMMENT_LENGTH = 500;

/** A user's report of AI content. Messages are shown to users. */
export const reportSchema = z.object({
  reason: z.enum(['offensive', 'misleading', 'advice', 'other'], 'Choose a reason.'),
  comment: z
    .string()
    .trim()
    .max(MAX_REPORT_COMMENT_LENGTH, `Use at most ${MAX_REPORT_COMMENT_LENGTH} characters.`),
});

export type Report = z.infer<typeof reportSchema>;
