import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useEntryRoute } from '@/hooks/useEntryRoute';

export default function NotFoundScreen(): ReactElement {
  const entryRoute = useEntryRoute();
  return (
    <Screen kind="headerless">
      <Stack.Screen options={{ headerShown: false }} />
      <EmptyState
        icon="compass"
        title="Page not found"
        message="That link may be incomplete or out of date."
        action={{ label: 'Go to Squall', onPress: () => router.dismissTo(entryRoute) }}
      />
    </Screen>
  );
}
