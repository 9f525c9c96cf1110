import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LocaleContext } from '@/hooks/useLocale';
import { ServicesContext } from '@/hooks/useServices';
import { SessionStoreContext } from '@/hooks/useSession';
import type { AppServices } from '@/lib/services';
import { createSessionStore } from '@/stores/sessionStore';

export interface AppProvidersProps {
  services: AppServices;
  children?: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(services));
  return (
    <ServicesContext value={services}>
      <LocaleContext value={services.locale}>
        <SessionStoreContext value={sessionStore}>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </SessionStoreContext>
      </LocaleContext>
    </ServicesContext>
  );
}
