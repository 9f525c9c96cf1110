import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a function that leaves this screen, unless it has already lost focus. `router.back` is
 * queued and pops whichever screen is on top, so a double tap would pop two.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
