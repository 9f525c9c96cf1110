import { definePublicCallable } from '../callable';
import { loadSharedResult } from './shareLinks';

export const getShared = definePublicCallable('getShared', async ({ token }, { firestore }) => ({
  sharedResult: await loadSharedResult(firestore, token),
}));
