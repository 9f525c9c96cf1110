import { createContext, useEffect, useState } from 'react';
import { createUserStores, type UserStores } from '@/stores/userStores';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

export const UserStoresContext = createContext<UserStores | null>(null);

export function useUserStores(): UserStores {
  return useRequiredContext(UserStoresContext, 'UserStoresContext');
}

/** Runs the stores of `userId` while the caller is mounted. Returns null until they exist. */
export function useUserStoresLifecycle(userId: string | null): UserStores | null {
  const services = useServices();
  const [stores, setStores] = useState<UserStores | null>(null);

  useEffect(() => {
    if (userId === null) return;
    const createdStores = createUserStores(services, userId);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- creating the stores starts I/O
    setStores(createdStores);
    return createdStores.dispose;
  }, [services, userId]);

  return stores?.userId === userId ? stores : null;
}
