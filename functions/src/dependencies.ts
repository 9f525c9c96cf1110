import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from './auth/mailer';
import type { StoreVerifiers } from './billing/storeVerifier';
import type { FxFeed } from './fx/fxFeed';
import type { ScenarioModel } from './scenarios/model/scenarioModel';
import type { SiteSettings } from './web/siteSettings';

/** Everything that differs between the release functions, the dev functions and tests. */
export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  getCurrentTime(): Date;
  fxFeed: FxFeed;
  siteSettings: SiteSettings;
  mailer: Mailer;
  /** The HMAC key for sign-in codes, and for the addresses in sign-in records. */
  signInSecret: string;
  scenarioModel: ScenarioModel;
  storeVerifiers: StoreVerifiers;
}

/** What signing in and deleting an account need. */
export type AuthDependencies = Pick<
  FunctionDependencies,
  'firestore' | 'auth' | 'getCurrentTime' | 'signInSecret'
>;
