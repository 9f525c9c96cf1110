import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { runSummarySchema, type RunSummary } from '@/domain/scenario/run';
import { timestampSchema } from '@/domain/time';
import { defineUserCallable } from '../callable';
import { getUserCollection } from '../collections';
import { isOverdue, TIMEOUT_OUTCOME } from './runRecords';

const PAGE_SIZE = 20;
const CURSOR_SEPARATOR = '_';
const cursorValuesSchema = z.tuple([timestampSchema, z.uuid()]);

function formatCursor({ createdAt, id }: RunSummary): string {
  return [createdAt, id].join(CURSOR_SEPARATOR);
}

function parseCursor(cursor: string): [createdAt: string, id: string] {
  const values = cursorValuesSchema.safeParse(cursor.split(CURSOR_SEPARATOR)).data;
  if (!values) throw new AppError('invalid_input', `cursor is malformed: ${cursor}`);
  return values;
}

export const listRuns = defineUserCallable('listRuns', async ({ cursor }, context) => {
  const { firestore, user, getCurrentTime } = context;
  // select() leaves the results in the database. The extra document shows that a next page exists.
  const query = getUserCollection(firestore, user.id, 'runs')
    .select(...runSummarySchema.keyof().options)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(PAGE_SIZE + 1);
  const { docs } = await (cursor === null ? query : query.startAfter(...parseCursor(cursor))).get();

  const now = getCurrentTime();
  const runs = docs
    .slice(0, PAGE_SIZE)
    .map((document) => runSummarySchema.parse(document.data()))
    .map((run) => (isOverdue(run, now) ? { ...run, ...TIMEOUT_OUTCOME } : run));
  const lastRun = runs.at(-1);
  return { runs, nextCursor: lastRun && docs.length > PAGE_SIZE ? formatCursor(lastRun) : null };
});
