import { Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ToastHost } from '@/components/ui/ToastHost';
import { navigationTheme, stackScreenOptions } from '@/constants/navigation';
import { useSession } from '@/hooks/useSession';

void SplashScreen.preventAutoHideAsync();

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
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
