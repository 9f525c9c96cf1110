import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { initializeDeviceAuth } from '@/lib/deviceAuth';
import { createDeviceServices } from '@/lib/deviceServices';
import { createFirebaseApi, createFirebaseSession } from '@/lib/firebase';
import { readReleaseConfig } from '@/lib/releaseConfig';
import type { AppServices } from '@/lib/services';
import { AppRoot } from './AppRoot';

const config = readReleaseConfig();
const firebaseApp = initializeApp(config.firebase);

const services: AppServices = {
  ...createDeviceServices(),
  session: createFirebaseSession(initializeDeviceAuth(firebaseApp)),
  api: createFirebaseApi(getFunctions(firebaseApp)),
  crashReporter: { reportError: console.error },
  config: config.app,
};

registerRootComponent(() => <AppRoot services={services} />);
