import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { FxFeed } from './fx/fxFeed';

/** Everything that differs between the release functions, the dev functions and tests. */
export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  getCurrentTime(): Date;
  fxFeed: FxFeed;
}
