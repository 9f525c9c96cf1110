import { createContext } from 'react';
import { useStore } from 'zustand';
import type { SessionState, SessionStore } from '@/stores/sessionStore';
import { useRequiredContext } from './useRequiredContext';

export const SessionStoreContext = createContext<SessionStore | null>(null);

export function useSession(): SessionState {
  return useStore(useRequiredContext(SessionStoreContext, 'SessionStoreContext'));
}
