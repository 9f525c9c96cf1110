import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders, type AppProvidersProps } from './AppProviders';

const routes = require.context('./app');

/** The whole app. `children` are drawn above the routes. */
export function AppRoot({ services, children }: AppProvidersProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
