import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { timestampSchema } from '@/domain/time';
import { readJson, writeCachedJson } from '@/lib/jsonStorage';
import type { AppServices } from '@/lib/services';
import { removeOtherUsersKeys } from '@/lib/userStorage';
import { QUEUE_KEY_PREFIX } from './sync/queueStorage';

export const SESSION_STORAGE_KEY = 'session';

const storedSessionSchema = z.object({
  schemaVersion: z.literal(1),
  disclaimerAcceptedAt: timestampSchema.nullable(),
  userId: z.string().nullable(),
});

export interface SessionState {
  isHydrated: boolean;
  disclaimerAcceptedAt: string | null;
  userId: string | null;
  acceptDisclaimer(): void;
}

export type SessionStore = StoreApi<SessionState>;

/**
 * Firebase Auth contacts its server before it reports the restored user. The last user's id is
 * therefore stored here too, so that the app opens to cached data without waiting for the network.
 */
export function createSessionStore({
  storage,
  session,
  crashReporter,
}: Pick<AppServices, 'storage' | 'session' | 'crashReporter'>): SessionStore {
  const store = createStore<SessionState>((set) => ({
    isHydrated: false,
    disclaimerAcceptedAt: null,
    userId: null,
    acceptDisclaimer: () => set({ disclaimerAcceptedAt: new Date().toISOString() }),
  }));

  /**
   * Auth can end a session without a sign-out, which leaves that user's keys. Their cache is removed
   * when another user signs in. Their unsent edits stay, and are sent if they sign in again.
   */
  function handleUserChange(userId: string | null): void {
    store.setState({ userId });
    if (userId === null) return;
    removeOtherUsersKeys(storage, userId, QUEUE_KEY_PREFIX).catch(crashReporter.reportError);
  }

  void readJson(storage, SESSION_STORAGE_KEY, storedSessionSchema).then(({ value }) => {
    store.setState({
      isHydrated: true,
      disclaimerAcceptedAt: value?.disclaimerAcceptedAt ?? null,
      userId: value?.userId ?? null,
    });
    store.subscribe(({ disclaimerAcceptedAt, userId }) => {
      const storedSession = { schemaVersion: 1, disclaimerAcceptedAt, userId };
      void writeCachedJson(storage, SESSION_STORAGE_KEY, storedSession);
    });
    session.subscribe(handleUserChange);
  });

  return store;
}
