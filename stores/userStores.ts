import type { AppServices, KeyValueStorage } from '@/lib/services';
import { createUserStorage } from '@/lib/userStorage';
import type { UserScope } from './userScope';

export interface UserStores {
  userId: string;
  storage: KeyValueStorage;
  /** Stops every store. The user's stored keys remain. */
  dispose(): void;
}

/** Creates and starts the stores of one signed-in user. */
export function createUserStores(services: AppServices, userId: string): UserStores {
  const controller = new AbortController();
  const { signal } = controller;
  const storage = createUserStorage(services.storage, userId, signal);
  const scope: UserScope = { services, userId, storage, signal };

  return {
    userId,
    storage: scope.storage,
    dispose: () => controller.abort(),
  };
}
