import type { AppServices, KeyValueStorage } from '@/lib/services';

/** What a signed-in user's stores are created with. */
export interface UserScope {
  services: AppServices;
  userId: string;
  /** Holds only this user's keys. */
  storage: KeyValueStorage;
  /** Aborts when the user's session ends. A store then stops its timers and listeners. */
  signal: AbortSignal;
}
