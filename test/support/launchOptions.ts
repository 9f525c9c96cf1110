import type { UserRecord } from '@/domain/account/account';
import { SESSION_STORAGE_KEY } from '@/stores/sessionStore';
import { TEST_TIMESTAMP } from '../builders';

export interface LaunchOptions {
  /** A user from `seedUser` to start signed in as. By default the app starts signed out. */
  user?: UserRecord;
  /** Defaults to true with a `user`, and to false (a first launch) without one. */
  hasAcceptedDisclaimer?: boolean;
  /** The route to open, as a link would. */
  path?: string;
}

/** Returns the storage entries with which a device starts. */
export function buildStorageEntries({
  user,
  hasAcceptedDisclaimer = user !== undefined,
}: LaunchOptions): [string, string][] {
  if (!user && !hasAcceptedDisclaimer) return [];
  const session = {
    schemaVersion: 1,
    disclaimerAcceptedAt: hasAcceptedDisclaimer ? TEST_TIMESTAMP : null,
    userId: user?.id ?? null,
  };
  return [[SESSION_STORAGE_KEY, JSON.stringify(session)]];
}
