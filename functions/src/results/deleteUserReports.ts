import type { Firestore } from 'firebase-admin/firestore';
import { getRootCollection } from '../collections';

export async function deleteUserReports(firestore: Firestore, userId: string): Promise<void> {
  const reports = getRootCollection(firestore, 'reports').where('userId', '==', userId);
  const { docs } = await reports.select().get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
