import type { Firestore, Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { createSharedResult, type SharedResult } from '@/domain/result/sharedResult';
import { shareLinkSchema, shareTokenSchema } from '@/domain/result/shareLink';
import { getRootCollection } from '../collections';
import { loadResult } from '../scenarios/runRecords';

/** Replaces a link's whole document, so that a revoked link identifies no user and no run. */
export const REVOKED_LINK_RECORD = { schemaVersion: 1, revoked: true } as const;

const linkRecordSchema = z.discriminatedUnion('revoked', [
  shareLinkSchema.extend({ revoked: z.literal(false), userId: z.string() }),
  z.object({ revoked: z.literal(true) }),
]);

/** Only an active link has a `userId`. */
export function queryActiveLinks(firestore: Firestore, userId: string): Query {
  return getRootCollection(firestore, 'shareLinks').where('userId', '==', userId);
}

/** Rejects with `not_found` for a malformed or unknown token. Messages omit it: it is a secret. */
export async function loadLinkRecord(
  firestore: Firestore,
  token: string,
): Promise<z.infer<typeof linkRecordSchema>> {
  if (!shareTokenSchema.safeParse(token).success) {
    throw new AppError('not_found', 'token is malformed');
  }
  const snapshot = await getRootCollection(firestore, 'shareLinks').doc(token).get();
  if (!snapshot.exists) throw new AppError('not_found', 'token matches no share link');
  return linkRecordSchema.parse(snapshot.data());
}

/** Rejects with `share_revoked` or `not_found`. */
export async function loadSharedResult(firestore: Firestore, token: string): Promise<SharedResult> {
  const link = await loadLinkRecord(firestore, token);
  if (link.revoked) throw new AppError('share_revoked', 'The share link is revoked');
  return createSharedResult(await loadResult(firestore, link.userId, link.runId));
}

export async function revokeUserLinks(firestore: Firestore, userId: string): Promise<void> {
  const { docs } = await queryActiveLinks(firestore, userId).select().get();
  const batch = firestore.batch();
  for (const { ref } of docs) batch.set(ref, REVOKED_LINK_RECORD);
  await batch.commit();
}
