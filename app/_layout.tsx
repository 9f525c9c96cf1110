import { Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ToastHost } from '@/components/ui/ToastHost';
import { navigationTheme, stackScreenOptions } from '@/constants/navigation';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

void SplashScreen.preventAutoHideAsync();

/** Replaces the whole app when a route throws while rendering. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  return (
    <Screen kind="headerless">
      <StatusBar style="light" />
      <ErrorState
        message="Squall hit an unexpected problem. Your portfolios and saved results are safe."
        onRetry={retry}
      />
    </Screen>
  );
}

/** Holds the disclaimer and sign-in guards. Only the shared-link route is outside them. */
export default function RootLayout(): ReactElement | null {
  const { isHydrated, disclaimerAcceptedAt, userId } = useSession();
  const hasAcceptedDisclaimer = disclaimerAcceptedAt !== null;

  useEffect(() => {
    if (isHydrated) SplashScreen.hide();
  }, [isHydrated]);

  if (!isHydrated) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <Stack screenOptions={stackScreenOptions}>
        <Stack.Protected guard={!hasAcceptedDisclaimer}>
          <Stack.Screen name="disclaimer" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Protected guard={hasAcceptedDisclaimer && userId === null}>
          <Stack.Screen name="sign-in" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Protected guard={hasAcceptedDisclaimer && userId !== null}>
          <Stack.Screen name="(app)" options={{ headerShown: false }} />
        </Stack.Protected>
        <Stack.Screen name="s/[token]" />
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
