import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';
import { initializeDeviceAuth } from '@/lib/deviceAuth';
import { createDeviceServices } from '@/lib/deviceServices';
import type { AppServices } from '@/lib/services';
import { createBrowserConnectivity } from './browserConnectivity';
import { browserFilePicker } from './browserFilePicker';
import { browserSharing } from './browserSharing';
import { createSwitchableNetwork, modeStore } from './controls/modeStore';
import {
  createEmulatorServices,
  DEV_FIREBASE_OPTIONS,
  type EmulatorAddresses,
} from './emulatorServices';
import { createFakeBilling } from './fakeBilling';

type PlatformServices = ReturnType<typeof createDeviceServices> &
  ReturnType<typeof createEmulatorServices>;

/** The emulators run on the machine that serves the bundle. `npm run dev` supplies the ports. */
function getEmulatorAddresses(metroHost: string | undefined): EmulatorAddresses {
  return {
    host: new URL(`http://${metroHost}`).hostname,
    authPort: Number(process.env.EXPO_PUBLIC_AUTH_EMULATOR_PORT),
    functionsPort: Number(process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT),
  };
}

function createPhoneServices(): PlatformServices {
  const auth = initializeDeviceAuth(initializeApp(DEV_FIREBASE_OPTIONS));
  return {
    ...createDeviceServices(),
    ...createEmulatorServices(auth, getEmulatorAddresses(Constants.expoConfig?.hostUri)),
  };
}

/** Replaces each device adapter that a browser lacks with a browser version. */
function createBrowserServices(): PlatformServices {
  const auth = initializeAuth(initializeApp(DEV_FIREBASE_OPTIONS), {
    persistence: browserLocalPersistence,
  });
  return {
    ...createDeviceServices(),
    ...createEmulatorServices(auth, getEmulatorAddresses(window.location.host)),
    connectivity: createBrowserConnectivity(),
    sharing: browserSharing,
    filePicker: browserFilePicker,
  };
}

export function createDevServices(): AppServices {
  const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();
  return {
    ...services,
    ...createSwitchableNetwork(services),
    billing: createFakeBilling({ ...services, getMode: () => modeStore.getState().billing }),
    crashReporter: { reportError: console.error },
  };
}
