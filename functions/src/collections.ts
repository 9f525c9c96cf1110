import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

export const ROOT_COLLECTIONS = [
  'users',
  'shareLinks',
  'reports',
  'signInCodes',
  'purchases',
  'fxCache',
  'rateLimits',
] as const;

/** The subcollections of `users/{userId}`. */
export const USER_COLLECTIONS = [
  'portfolios',
  'devices',
  'runs',
  'savedResults',
  'runCancellations',
  'rateLimits',
] as const;

export function getRootCollection(
  firestore: Firestore,
  name: (typeof ROOT_COLLECTIONS)[number],
): CollectionReference {
  return firestore.collection(name);
}

export function getUserReference(firestore: Firestore, userId: string): DocumentReference {
  return getRootCollection(firestore, 'users').doc(userId);
}

export function getUserCollection(
  firestore: Firestore,
  userId: string,
  name: (typeof USER_COLLECTIONS)[number],
): CollectionReference {
  return getUserReference(firestore, userId).collection(name);
}
