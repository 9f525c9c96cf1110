import { savedResultChangeSchema } from '@/domain/result/savedResult';
import { defineUserCallable } from '../callable';
import { getUserCollection } from '../collections';

const PAGE_SIZE = 100;

export const pullSavedResults = defineUserCallable(
  'pullSavedResults',
  async ({ sinceRevision }, { firestore, user }) => {
    const { docs } = await getUserCollection(firestore, user.id, 'savedResults')
      .where('revision', '>', sinceRevision)
      .orderBy('revision')
      .limit(PAGE_SIZE)
      .get();
    return {
      changes: docs.map((document) => savedResultChangeSchema.parse(document.data())),
      hasMore: docs.length === PAGE_SIZE,
    };
  },
);
