import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { createStore } from 'zustand';
import { AppError } from '@/domain/errors';
import { readJson } from '@/lib/jsonStorage';
import type { AppServices } from '@/lib/services';
import { FX_STORAGE_KEY } from '@/stores/fxStore';
import { DEFAULT_MODES, MODES_STORAGE_KEY, modesSchema, type Modes } from './modes';

export const modeStore = createStore<Modes>(() => DEFAULT_MODES);

export async function restoreModes(): Promise<void> {
  const { value } = await readJson(AsyncStorage, MODES_STORAGE_KEY, modesSchema);
  if (value) modeStore.setState(value);
}

async function restartWithoutCachedRates(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.endsWith(`/${FX_STORAGE_KEY}`)));
  await reloadAppAsync();
}

/** Applies `modes` on this device and in the dev functions. */
export async function applyModes(modes: Modes): Promise<void> {
  const hasFxChanged = modes.fx !== modeStore.getState().fx;
  modeStore.setState(modes);
  await AsyncStorage.setItem(MODES_STORAGE_KEY, JSON.stringify(modes));
  await httpsCallable(getFunctions(), 'setDevModes')(modes);
  if (hasFxChanged) await restartWithoutCachedRates();
}

/** Wraps the two services that the `network` mode controls. */
export function createSwitchableNetwork({
  api,
  connectivity,
}: Pick<AppServices, 'api' | 'connectivity'>): Pick<AppServices, 'api' | 'connectivity'> {
  const isSwitchedOff = (): boolean => modeStore.getState().network === 'offline';
  return {
    api: {
      call: (name, input) =>
        isSwitchedOff()
          ? Promise.reject(new AppError('network', 'The network mode is offline'))
          : api.call(name, input),
    },
    connectivity: {
      isOnline: () => connectivity.isOnline() && !isSwitchedOff(),
      subscribe(listener): () => void {
        const unsubscribers = [connectivity.subscribe(listener), modeStore.subscribe(listener)];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    },
  };
}
