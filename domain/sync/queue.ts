import { z } from 'zod';
import { errorCodeSchema, type ErrorCode } from '../errors';
import { portfolioEditSchema } from '../portfolio/portfolioEdit';
import { getMutationId, mutationSchema, type Rejection } from './mutation';

export const queueEntrySchema = mutationSchema.extend({
  schemaVersion: z.literal(1),
  id: z.string(),
  edit: portfolioEditSchema,
  /** As it was when the edit was made, because the portfolio may be gone when it is rejected. */
  portfolioName: z.string(),
  /** Null while the edit is pending. */
  errorCode: errorCodeSchema.nullable(),
});

export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type RejectedEdit = QueueEntry & { errorCode: ErrorCode };

export function isRejected(entry: QueueEntry): entry is RejectedEdit {
  return entry.errorCode !== null;
}

/** Returns the first of `pendingEntries` and, if it creates a portfolio, that portfolio's edits. */
export function listFirstEntryWithDependants(pendingEntries: readonly QueueEntry[]): QueueEntry[] {
  const firstEdit = pendingEntries[0]?.edit;
  return firstEdit?.kind === 'createPortfolio'
    ? pendingEntries.filter(({ edit }) => edit.portfolioId === firstEdit.portfolioId)
    : pendingEntries.slice(0, 1);
}

/**
 * Returns the entries of `batch` that the server rejected. An edit of a portfolio whose creation
 * was rejected takes the creation's reason, since that portfolio was never deleted.
 */
export function collectRejectedEdits(
  batch: readonly QueueEntry[],
  rejections: readonly Rejection[],
  earlierRejectedEdits: readonly RejectedEdit[],
): RejectedEdit[] {
  const errorCodes = new Map(rejections.map((item) => [getMutationId(item), item.errorCode]));
  const rejectedEdits = batch
    .map((entry): QueueEntry => ({ ...entry, errorCode: errorCodes.get(entry.id) ?? null }))
    .filter(isRejected);
  const rejectedCreations = [...earlierRejectedEdits, ...rejectedEdits].filter(
    ({ edit }) => edit.kind === 'createPortfolio',
  );

  return rejectedEdits.map((entry) => {
    const creation = rejectedCreations.find(
      ({ edit }) => edit.portfolioId === entry.edit.portfolioId,
    );
    return creation && entry.errorCode === 'portfolio_deleted'
      ? { ...entry, errorCode: creation.errorCode }
      : entry;
  });
}
