import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's back action with `onBack` while the screen has focus, unless it is null. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return (): void => subscription.remove();
    }, [onBack]),
  );
}
