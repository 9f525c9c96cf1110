import {
  Timestamp,
  type CollectionReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Account } from '@/domain/account/account';
import { portfolioSchema, type Portfolio } from '@/domain/portfolio/portfolio';
import { portfolioEditSchema } from '@/domain/portfolio/portfolioEdit';
import { SYNC_RETENTION_MS } from '@/domain/sync/cursor';
import { deviceRecordSchema, mergeBatch } from '@/domain/sync/mergeBatch';
import { upsertPortfolio } from '@/domain/sync/mergeEdit';
import type { Mutation, Rejection } from '@/domain/sync/mutation';
import { addMilliseconds } from '@/domain/time';
import type { UserContext } from '../callable';
import { getUserCollection, getUserReference } from '../collections';
import { runUserTransaction } from '../users';
import { createActivePortfoliosQuery, parsePortfolios } from './portfolioQueries';

export interface CommitResult {
  /** The account after the batch. */
  account: Account;
  /** The account's `revision` before the batch. */
  previousRevision: number;
  changedPortfolios: Portfolio[];
  rejections: Rejection[];
}

async function readExistingDocuments<T>(
  transaction: Transaction,
  collection: CollectionReference,
  ids: readonly string[],
  schema: z.ZodType<T>,
): Promise<T[]> {
  if (ids.length === 0) return [];
  const documents = await transaction.getAll(...[...new Set(ids)].map((id) => collection.doc(id)));
  return documents.filter(({ exists }) => exists).map((document) => schema.parse(document.data()));
}

/** Reads the edited portfolios and, only when the batch creates one, all that the plan counts. */
async function readPortfolios(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
  mutations: readonly Mutation[],
): Promise<Portfolio[]> {
  const edits = mutations.flatMap(({ edit }) => portfolioEditSchema.safeParse(edit).data ?? []);
  const [editedPortfolios, activePortfolios] = await Promise.all([
    readExistingDocuments(
      transaction,
      getUserCollection(firestore, userId, 'portfolios'),
      edits.map(({ portfolioId }) => portfolioId),
      portfolioSchema,
    ),
    edits.some(({ kind }) => kind === 'createPortfolio')
      ? transaction.get(createActivePortfoliosQuery(firestore, userId)).then(parsePortfolios)
      : [],
  ]);
  return editedPortfolios.reduce(upsertPortfolio, activePortfolios);
}

/** Merges a batch in one transaction. An empty batch needs none. */
export async function commitMutations(
  mutations: readonly Mutation[],
  { firestore, user, getCurrentTime }: UserContext,
): Promise<CommitResult> {
  if (mutations.length === 0) {
    return {
      account: user,
      previousRevision: user.revision,
      changedPortfolios: [],
      rejections: [],
    };
  }

  const userId = user.id;
  const portfolioCollection = getUserCollection(firestore, userId, 'portfolios');
  const deviceCollection = getUserCollection(firestore, userId, 'devices');
  const deviceIds = mutations.map(({ deviceId }) => deviceId);

  return runUserTransaction(firestore, userId, async (transaction, account) => {
    const [portfolios, devices] = await Promise.all([
      readPortfolios(transaction, firestore, userId, mutations),
      readExistingDocuments(transaction, deviceCollection, deviceIds, deviceRecordSchema),
    ]);
    const now = getCurrentTime();
    const result = mergeBatch({ account, portfolios, devices }, mutations, now);
    const { revision, changedPortfolios, rejections } = result;
    const expiresAt = Timestamp.fromDate(addMilliseconds(now, SYNC_RETENTION_MS));

    for (const portfolio of changedPortfolios) {
      const document = portfolio.deletedAt === null ? portfolio : { ...portfolio, expiresAt };
      transaction.set(portfolioCollection.doc(portfolio.id), document);
    }
    for (const device of result.changedDevices) {
      transaction.set(deviceCollection.doc(device.id), { ...device, expiresAt });
    }
    if (revision !== account.revision) {
      transaction.update(getUserReference(firestore, userId), { revision });
    }
    const previousRevision = account.revision;
    return { account: { ...account, revision }, previousRevision, changedPortfolios, rejections };
  });
}
