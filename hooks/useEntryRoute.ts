import { useSession } from './useSession';

/** Returns the first screen that the guards allow. The router ignores navigation to any other. */
export function useEntryRoute(): '/disclaimer' | '/sign-in' | '/' {
  const { disclaimerAcceptedAt, userId } = useSession();
  if (disclaimerAcceptedAt === null) return '/disclaimer';
  return userId === null ? '/sign-in' : '/';
}
