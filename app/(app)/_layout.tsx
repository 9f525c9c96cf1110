import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { stackScreenOptions } from '@/constants/navigation';
import { useRunNotifications } from '@/hooks/scenario/useRunNotifications';
import { useSession } from '@/hooks/useSession';
import { UserStoresContext, useUserStoresLifecycle } from '@/hooks/useUserStores';

/** Keeps the tabs beneath a screen that a link opened, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement | null {
  const stores = useUserStoresLifecycle(useSession().userId);
  useRunNotifications(stores?.runs);
  // iOS applies Reduce Motion to its default transition only.
  const isMotionReduced = useReducedMotion();
  if (!stores) return null;
  return (
    <UserStoresContext value={stores}>
      <Stack screenOptions={stackScreenOptions}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen
          name="paywall"
          options={{
            headerShown: false,
            animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          }}
        />
        <Stack.Screen name="result/[runId]/index" options={{ title: 'Result' }} />
        <Stack.Screen name="result/[runId]/history" options={{ title: 'Past episodes' }} />
        <Stack.Screen name="result/[runId]/episode" options={{ title: 'Past episode' }} />
        <Stack.Screen
          name="result/[runId]/mix"
          // A full-screen back swipe would compete with the sliders.
          options={{ title: 'Try a different mix', fullScreenGestureEnabled: false }}
        />
      </Stack>
    </UserStoresContext>
  );
}
