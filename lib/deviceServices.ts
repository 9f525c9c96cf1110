import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { selectLocale } from '@/domain/locale';
import { createDeviceConnectivity } from './connectivity';
import { deviceSharing } from './deviceSharing';
import { deviceFilePicker } from './filePicker';
import { subscribeToForeground } from './foreground';
import type { AppServices } from './services';

type DeviceServices = Omit<AppServices, 'api' | 'session' | 'billing' | 'crashReporter' | 'config'>;

/** Creates the adapters that need no configuration. */
export function createDeviceServices(): DeviceServices {
  return {
    storage: AsyncStorage,
    connectivity: createDeviceConnectivity(),
    sharing: deviceSharing,
    filePicker: deviceFilePicker,
    locale: selectLocale(getLocales()[0]),
    createId: randomUUID,
    subscribeToForeground,
  };
}
