import { FieldPath } from 'firebase-admin/firestore';
import { shareLinkSchema } from '@/domain/result/shareLink';
import { defineUserCallable } from '../callable';
import { queryActiveLinks } from './shareLinks';

const PAGE_SIZE = 50;

export const listShares = defineUserCallable(
  'listShares',
  async ({ after }, { firestore, user }) => {
    const query = queryActiveLinks(firestore, user.id)
      .orderBy('createdAt', 'desc')
      .orderBy(FieldPath.documentId(), 'desc')
      .limit(PAGE_SIZE);
    const { docs } = await (after ? query.startAfter(after.createdAt, after.token) : query).get();
    return {
      links: docs.map((document) => shareLinkSchema.parse(document.data())),
      hasMore: docs.length === PAGE_SIZE,
    };
  },
);
