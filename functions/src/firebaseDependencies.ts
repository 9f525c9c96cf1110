import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { FunctionDependencies } from './dependencies';

/** Connects to the Firebase project in which the functions run. */
export function createFirebaseDependencies(): Pick<
  FunctionDependencies,
  'firestore' | 'auth' | 'getCurrentTime'
> {
  const app = initializeApp();
  return { firestore: getFirestore(app), auth: getAuth(app), getCurrentTime: () => new Date() };
}
